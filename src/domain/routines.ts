import type {LocalDate, LocalTime} from '../models/calendar';
import type {RecordReader, RoutineItem} from '../models/records';
import {getNextOrder, type ItemChange} from './items';
import {applyScheduleChange} from './schedule';

export type RoutineSlot = RoutineItem['slot'];
export const ROUTINE_SLOTS = ['morning', 'night'] as const satisfies RoutineSlot[];

const NIGHT_START_TIME: LocalTime = '17:00';

export interface RoutineDraft {
  title: string;
  slot: RoutineSlot;
  weekdays: number[];
}

export function isNightTime(localTime: LocalTime): boolean {
  return localTime >= NIGHT_START_TIME;
}

/** Lists both slots, starting with the one that is current at `localTime`. */
export function listSlotsByTime(localTime: LocalTime): RoutineSlot[] {
  return isNightTime(localTime) ? ['night', 'morning'] : ['morning', 'night'];
}

/** Creates or updates the item `id` from `today` on. A new or moved item goes last in its slot. */
export function createRoutineChange(
  reader: RecordReader,
  id: string,
  {title, slot, weekdays}: RoutineDraft,
  today: LocalDate,
): ItemChange {
  const item = reader.get('routineItems', id);
  return {
    type: 'routineItems',
    id,
    data: {
      title,
      slot,
      order: item?.slot === slot ? item.order : getNextOrder(reader, 'routineItems'),
      archivedOn: null,
      schedules: applyScheduleChange(item?.schedules ?? [], {effectiveFrom: today, weekdays}),
    },
  };
}
