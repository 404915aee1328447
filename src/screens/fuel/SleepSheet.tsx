import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SLEEP_HOURS_RANGE} from '../../domain/limits';
import {useLogFuel} from '../../hooks/fuel/useLogFuel';
import type {FuelLog} from '../../models/records';
import {AmountSheet} from '../habits/AmountSheet';

const PRESET_HOURS = [6, 6.5, 7, 7.5, 8, 8.5, 9, 10];

/** `log` is the log from when the sheet opened, so the sheet keeps its date across midnight. */
export function SleepSheet({log, onClose}: {log: FuelLog; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const logFuel = useLogFuel();
  return (
    <AmountSheet
      title={t('fuel.sleep.title')}
      date={log.date}
      label={t('fuel.sleep.label')}
      hint={t('fuel.sleep.hint')}
      suffix={t('fuel.sleep.suffix')}
      range={SLEEP_HOURS_RANGE}
      initialAmount={log.sleepHours}
      presets={PRESET_HOURS.map(amount => ({
        amount,
        label: t('fuel.amounts.sleepHours', {count: amount}),
      }))}
      onSave={hours => logFuel(log.date, 'sleepHours', () => hours)}
      onClose={onClose}
    />
  );
}
