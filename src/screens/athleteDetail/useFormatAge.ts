import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {useTranslation} from 'react-i18next';
import {useCurrentMinute} from '../../hooks/clock/useClock';

const MINUTE_MS = 60_000;

/** Returns a function that words a past instant as "just now" or "3 hours ago". */
export function useFormatAge(): (instant: string) => string {
  const {t} = useTranslation();
  const {now} = useCurrentMinute();
  return instant =>
    now.getTime() - Date.parse(instant) < MINUTE_MS
      ? t('roster.justNow')
      : formatDistanceStrict(instant, now, {addSuffix: true});
}
