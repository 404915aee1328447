import {listItemsOnDate} from '../../domain/items';
import type {RoutineSlot} from '../../domain/routines';
import {isItemDue} from '../../domain/schedule';
import {countCurrentHabitStreak} from '../../domain/streak';
import type {LocalDate} from '../../models/calendar';
import {getLogId, type Identified, type RoutineItem} from '../../models/records';
import {useRecords} from '../records/useRecords';

interface RoutineDay {
  dueHabits: {id: string; title: string; isDone: boolean; streak: number}[];
  unscheduledItems: Identified<RoutineItem>[];
}

export function useRoutineDay(slot: RoutineSlot, date: LocalDate): RoutineDay {
  return useRecords(records => {
    const items = listItemsOnDate(records, 'routineItems', date).filter(item => item.slot === slot);
    return {
      dueHabits: items
        .filter(item => isItemDue(item, date))
        .map(item => ({
          id: item.id,
          title: item.title,
          isDone: records.get('routineLogs', getLogId(item.id, date))?.done ?? false,
          streak: countCurrentHabitStreak(records, item, date),
        })),
      unscheduledItems: items.filter(item => !isItemDue(item, date)),
    };
  });
}
