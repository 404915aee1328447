import {format} from 'date-fns/format';
import {toDisplayDate} from '../../domain/calendar';
import type {LocalDate} from '../../models/calendar';

export function formatWeekday(date: LocalDate): string {
  return format(toDisplayDate(date), 'EEEE');
}
