import {t} from 'i18next';
import type {IconName} from '../../components/Icon';
import {countDaysBetween} from '../../domain/calendar';
import {formatDate} from '../../domain/dateFormats';
import type {LocalDate} from '../../models/calendar';
import type {JournalEntry} from '../../models/records';
import type {FillName} from '../../theme/colors';

export const ENTRY_ICONS: Record<JournalEntry['type'], {icon: IconName; iconColor: FillName}> = {
  gratitude: {icon: 'sun', iconColor: 'yellow'},
  download: {icon: 'moon', iconColor: 'lavender'},
};

/** Keeps private text away from autofill services. */
export const PRIVATE_INPUT_PROPS = {autoComplete: 'off', importantForAutofill: 'no'} as const;

export function formatEntryDate(date: LocalDate, today: LocalDate): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0 || ageInDays === 1) {
    return t(ageInDays === 0 ? 'common.today' : 'common.yesterday');
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'shortWithWeekday' : 'shortWithYear');
}
