import {clampValue} from '../../domain/decimal';
import {FUEL_RANGES, type FuelField, getFuelLog} from '../../domain/fuel';
import type {LocalDate} from '../../models/calendar';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';

/** `update` receives the latest stored amount, so that taps in quick succession all count. */
type LogFuel = (
  date: LocalDate,
  field: FuelField,
  update: (amount: number) => number,
) => Promise<boolean>;

export function useLogFuel(): LogFuel {
  const {haptics} = useServices();
  const writeRecords = useWriteRecords();
  return (date, field, update) => {
    haptics.playTap();
    return writeRecords(records => {
      const log = getFuelLog(records, date);
      const amount = clampValue(update(log[field]), FUEL_RANGES[field]);
      return [{type: 'fuelLogs', id: date, data: {...log, [field]: amount}}];
    });
  };
}
