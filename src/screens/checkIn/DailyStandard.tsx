import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {addDaysToDate} from '../../domain/calendar';
import {hasDraftChanges} from '../../domain/checkIn';
import {formatDate} from '../../domain/dateFormats';
import {useCheckInDraft} from '../../hooks/checkIn/useCheckInDraft';
import {useEditableYesterday} from '../../hooks/checkIn/useEditableYesterday';
import {useToday} from '../../hooks/clock/useClock';
import {useRecord} from '../../hooks/records/useRecords';
import type {LocalDate} from '../../models/calendar';
import {CheckInCard} from './CheckInCard';

/** Today's check-in, unless one that was in progress at midnight still holds yesterday's date. */
export function DailyStandard(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const yesterday = useEditableYesterday();
  const [todayDraft] = useCheckInDraft(today);
  const todayCheckIn = useRecord('checkIns', today);
  const [yesterdayDraft] = useCheckInDraft(addDaysToDate(today, -1));
  const yesterdayCheckIn = useRecord('checkIns', addDaysToDate(today, -1));
  const [skippedDate, setSkippedDate] = useState<LocalDate | null>(null);
  // Reopening a saved check-in also stores a draft, which holds nothing to continue until it differs.
  const isYesterdayUnsaved =
    yesterdayDraft && (!yesterdayCheckIn || hasDraftChanges(yesterdayDraft, yesterdayCheckIn));
  const isTodayStarted = todayDraft || todayCheckIn;
  const isContinuing =
    yesterday && isYesterdayUnsaved && !isTodayStarted && skippedDate !== yesterday;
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
