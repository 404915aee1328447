import {getDueSchedule, isItemDue} from '../../domain/schedule';
import type {LocalDate} from '../../models/calendar';
import {getLogId, type TrainingItem} from '../../models/records';
import {useRecords} from '../records/useRecords';

interface DayRoutine {
  id: string;
  title: string;
  isDone: boolean;
}

interface DayTraining extends Pick<TrainingItem, 'name' | 'unit'> {
  id: string;
  amount: number;
  dailyTarget: number;
}

/** Lists the routine items that were due on `date`, the morning's first. */
export function useDayRoutines(date: LocalDate): DayRoutine[] {
  return useRecords(records =>
    records
      .list('routineItems')
      .filter(item => isItemDue(item, date))
      .sort((first, second) => first.slot.localeCompare(second.slot) || first.order - second.order)
      .map(({id, title}) => ({
        id,
        title,
        isDone: records.get('routineLogs', getLogId(id, date))?.done ?? false,
      })),
  );
}

/** Lists the training items that were due on `date`, each with the target that applied then. */
export function useDayTraining(date: LocalDate): DayTraining[] {
  return useRecords(records =>
    [...records.list('trainingItems')]
      .sort((first, second) => first.order - second.order)
      .flatMap(item => {
        const {id, name, unit} = item;
        const schedule = getDueSchedule(item, date);
        const amount = records.get('trainingLogs', getLogId(id, date))?.amount ?? 0;
        return schedule ? {id, name, unit, amount, dailyTarget: schedule.dailyTarget} : [];
      }),
  );
}
