import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {addDaysToDate} from '../../domain/calendar';
import {formatDate} from '../../domain/dateFormats';
import {useCheckInDraft} from '../../hooks/checkIn/useCheckInDraft';
import {useEditableYesterday} from '../../hooks/checkIn/useEditableYesterday';
import {useToday} from '../../hooks/clock/useClock';
import type {LocalDate} from '../../models/calendar';
import {CheckInCard} from './CheckInCard';

/** Today's check-in, unless one that was in progress at midnight still holds yesterday's date. */
export function DailyStandard(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const yesterday = useEditableYesterday();
  const [todayDraft] = useCheckInDraft(today);
  const [yesterdayDraft] = useCheckInDraft(addDaysToDate(today, -1));
  const [skippedDate, setSkippedDate] = useState<LocalDate | null>(null);
  const isContinuing = yesterday && yesterdayDraft && !todayDraft && skippedDate !== yesterday;
  const date = isContinuing ? yesterday : today;

  return (
    <>
      {isContinuing && (
        <Banner
          icon="moon"
          message={t('checkIn.continuing.message', {weekday: formatDate(date, 'weekday')})}
          action={{label: t('checkIn.continuing.switch'), onPress: () => setSkippedDate(date)}}
        />
      )}
      <CheckInCard key={date} date={date} />
    </>
  );
}
