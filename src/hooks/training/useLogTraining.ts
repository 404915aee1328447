import {clampValue, roundToMillionths} from '../../domain/decimal';
import {TRAINING_AMOUNT_RANGE} from '../../domain/limits';
import {getLogId, type TrainingLog} from '../../models/records';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';

/** `update` receives the latest stored amount, so that taps in quick succession all count. */
type LogTraining = (
  log: Pick<TrainingLog, 'itemId' | 'date'>,
  update: (amount: number) => number,
) => Promise<boolean>;

export function useLogTraining(): LogTraining {
  const {haptics} = useServices();
  const writeRecords = useWriteRecords();
  return ({itemId, date}, update) => {
    haptics.playTap();
    const id = getLogId(itemId, date);
    return writeRecords(records => {
      const updatedAmount = update(records.get('trainingLogs', id)?.amount ?? 0);
      const amount = clampValue(roundToMillionths(updatedAmount), TRAINING_AMOUNT_RANGE);
      return [{type: 'trainingLogs', id, data: {itemId, date, amount}}];
    });
  };
}
