import type {LocalDate} from '../src/models/calendar';
import type {CheckIn, RecordChange} from '../src/models/records';
import {createCheckIn} from './factories';

export function createCheckInRecords(
  dates: LocalDate[],
  overrides: Partial<CheckIn> = {},
): RecordChange[] {
  return dates.map(date => ({
    type: 'checkIns',
    id: date,
    data: createCheckIn({...overrides, date}),
  }));
}
