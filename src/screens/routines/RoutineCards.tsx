import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {listItemsOnDate} from '../../domain/items';
import {listSlotsByTime} from '../../domain/routines';
import {useCurrentMinute, useToday} from '../../hooks/clock/useClock';
import {useRecords} from '../../hooks/records/useRecords';
import type {LocalDate} from '../../models/calendar';
import {RoutineCard} from './RoutineCard';

/** The routines of `date`, today by default. The routine for this time of day comes first. */
export function RoutineCards({date: requestedDate}: {date?: LocalDate}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {localTime} = useCurrentMinute();
  const date = requestedDate ?? today;
  const hasItems = useRecords(records => listItemsOnDate(records, 'routineItems', date).length > 0);

  if (hasItems) {
    return (
      <>
        {listSlotsByTime(localTime).map(slot => (
          <RoutineCard key={slot} slot={slot} date={date} />
        ))}
      </>
    );
  }
  // A new item starts today, so a past date has nothing to offer.
  if (date !== today) {
    return null;
  }
  return (
    <Card aria-label={t('routines.title')}>
      <EmptyState
        isCompact
        illustration="routines"
        title={t('routines.empty.title')}
        message={t('routines.empty.message')}
        action={{label: t('routines.setUp'), onPress: () => navigation.navigate('Routines')}}
      />
    </Card>
  );
}
