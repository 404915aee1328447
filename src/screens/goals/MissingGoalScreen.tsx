import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';

/** Replaces a screen whose goal was deleted while the screen was open. */
export function MissingGoalScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen glow="turquoise" header={<ScreenHeader />} isCentered>
      <EmptyState
        illustration="goals"
        message={t('goals.missing')}
        action={{label: t('common.done'), onPress: () => navigation.goBack()}}
      />
    </Screen>
  );
}
