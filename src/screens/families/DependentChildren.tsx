import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useDependentChildren} from '../../hooks/families/useFamily';

/** Names each child who keeps this parent from deleting their account, and leads to the options. */
export function DependentChildren(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {useDependentChildren().map(({athleteId, displayName: name}) => (
        <Banner
          key={athleteId}
          tone="warning"
          title={t('families.dependent.title', {name})}
          message={t('families.dependent.deletion')}
          action={{
            label: t('families.dependent.action', {name}),
            onPress: () => navigation.navigate('DependentChild', {athleteId}),
          }}
        />
      ))}
    </>
  );
}
