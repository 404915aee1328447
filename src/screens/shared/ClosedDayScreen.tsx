import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatDate} from '../../domain/dateFormats';
import type {LocalDate} from '../../models/calendar';

/** Replaces a screen whose `date` closed to editing while the screen was open. */
export function ClosedDayScreen({title, date}: {title: string; date: LocalDate}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen isCentered header={<ScreenHeader title={title} />}>
      <EmptyState
        illustration="routines"
        title={t('checkIn.yesterday.closedTitle', {weekday: formatDate(date, 'weekday')})}
        message={t('checkIn.yesterday.closedMessage')}
        action={{
          label: t('checkIn.yesterday.closedAction'),
          onPress: () => navigation.navigate('AthleteTabs', {screen: 'Today'}, {pop: true}),
        }}
      />
    </Screen>
  );
}
