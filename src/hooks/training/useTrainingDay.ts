import {listItemsOnDate} from '../../domain/items';
import {getDueSchedule, isItemDue} from '../../domain/schedule';
import type {TrainingUnit} from '../../domain/training';
import type {LocalDate} from '../../models/calendar';
import {type DayStatus, getLogId, type Identified, type TrainingItem} from '../../models/records';
import {useRecords} from '../records/useRecords';

/** An item's progress on a date when it is due. */
export interface TrainingProgress {
  itemId: string;
  date: LocalDate;
  name: string;
  unit: TrainingUnit;
  dailyTarget: number;
  amount: number;
}

interface TrainingDay {
  dueItems: TrainingProgress[];
  unscheduledItems: Identified<TrainingItem>[];
  status: DayStatus['status'] | undefined;
}

export function useTrainingDay(date: LocalDate): TrainingDay {
  return useRecords(records => {
    const items = listItemsOnDate(records, 'trainingItems', date);
    return {
      dueItems: items.flatMap(item => {
        const {id: itemId, name, unit} = item;
        const dailyTarget = getDueSchedule(item, date)?.dailyTarget;
        const amount = records.get('trainingLogs', getLogId(itemId, date))?.amount ?? 0;
        return dailyTarget ? [{itemId, date, name, unit, dailyTarget, amount}] : [];
      }),
      unscheduledItems: items.filter(item => !isItemDue(item, date)),
      status: records.get('dayStatuses', date)?.status,
    };
  });
}
