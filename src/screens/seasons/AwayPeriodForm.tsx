import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DateTimeField} from '../../components/DateTimeField';
import {showToast} from '../../components/showToast';
import {
  countAwayDays,
  findOverlappingPeriod,
  suggestAwayPeriod,
  validateAwayPeriod,
} from '../../domain/away';
import {MAX_AWAY_DAY_COUNT} from '../../domain/limits';
import {useToday} from '../../hooks/clock/useClock';
import {useRecordReader} from '../../hooks/records/useRecords';
import {useAwayPeriods} from '../../hooks/seasons/useAwayPeriods';
import type {AwayPeriod} from '../../models/records';
import {formatDateRange} from './formatDates';

interface FieldError {
  field: keyof AwayPeriod;
  message: string;
}

function usePeriodError(period: AwayPeriod): FieldError | null {
  const {t} = useTranslation();
  const code = validateAwayPeriod(period, useToday());
  const overlap = findOverlappingPeriod(useRecordReader(), period);
  if (code) {
    return {
      field: code === 'starts_in_past' ? 'startDate' : 'endDate',
      message: t(`seasons.away.errors.${code}`, {
        count: countAwayDays(period),
        maxCount: MAX_AWAY_DAY_COUNT,
      }),
    };
  }
  if (overlap) {
    return {
      field: overlap.startDate <= period.startDate ? 'startDate' : 'endDate',
      message: t('seasons.away.errors.overlaps', {dates: formatDateRange(overlap)}),
    };
  }
  return null;
}

export function AwayPeriodForm({onSaved}: {onSaved: () => void}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const records = useRecordReader();
  const {addPeriod} = useAwayPeriods();
  const [period, setPeriod] = useState(() => suggestAwayPeriod(records, today));
  const [isSaving, setIsSaving] = useState(false);
  const periodError = usePeriodError(period);
  // Once stored, the period overlaps itself until the sheet closes.
  const error = isSaving ? null : periodError;

  async function savePeriod(): Promise<void> {
    setIsSaving(true);
    if (await addPeriod(period)) {
      showToast({message: t('seasons.away.saved'), tone: 'success'});
      onSaved();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('seasons.away.firstDay')}
        value={period.startDate}
        minimum={today}
        error={error?.field === 'startDate' ? error.message : undefined}
        onChange={startDate =>
          setPeriod({startDate, endDate: startDate > period.endDate ? startDate : period.endDate})
        }
      />
      <DateTimeField
        mode="date"
        label={t('seasons.away.lastDay')}
        value={period.endDate}
        minimum={period.startDate}
        hint={t('common.dayCount', {count: countAwayDays(period)})}
        error={error?.field === 'endDate' ? error.message : undefined}
        onChange={endDate => setPeriod({...period, endDate})}
      />
      <Button
        label={t('seasons.away.save')}
        isDisabled={error !== null}
        isLoading={isSaving}
        onPress={savePeriod}
      />
    </>
  );
}
