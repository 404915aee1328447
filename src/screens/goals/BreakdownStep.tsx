import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DateTimeField} from '../../components/DateTimeField';
import {FormTextField} from '../../components/FormTextField';
import {SwitchRow} from '../../components/SwitchRow';
import type {LocalDate} from '../../models/calendar';
import type {Goal} from '../../models/records';
import type {BreakdownFields, BreakdownInput} from './breakdownForm';

interface BreakdownStepProps {
  control: Control<BreakdownInput, unknown, BreakdownFields>;
  index: number;
  horizon: Goal['horizon'];
  unit: string;
  /** The title that the goal gets unless the athlete types one. */
  defaultTitle: string;
  parentDueDate: LocalDate;
  dueDateError?: string;
}

export function BreakdownStep({
  control,
  index,
  horizon,
  unit,
  defaultTitle,
  parentDueDate,
  dueDateError,
}: BreakdownStepProps): ReactElement {
  const {t} = useTranslation();
  const isIncluded = useController({control, name: `steps.${index}.isIncluded`}).field;
  const dueDate = useController({control, name: `steps.${index}.child.dueDate`}).field;
  const name = t(`goals.horizonGoals.${horizon}`);

  return (
    <Card aria-label={name} spacing="rows" className="gap-3">
      <SwitchRow
        label={name}
        description={t(`goals.breakdown.purposes.${horizon}`)}
        isChecked={isIncluded.value}
        onChange={isIncluded.onChange}
      />
      {isIncluded.value && (
        <>
          <FormTextField
            control={control}
            name={`steps.${index}.child.targetValue`}
            label={unit ? t('goals.breakdown.target', {unit}) : t('goals.fields.target')}
            inputMode="decimal"
            className="-mt-2"
          />
          <DateTimeField
            mode="date"
            label={t('goals.fields.dueDate')}
            value={dueDate.value}
            maximum={parentDueDate}
            error={dueDateError}
            onChange={dueDate.onChange}
          />
          <FormTextField
            control={control}
            name={`steps.${index}.child.title`}
            label={t('goals.breakdown.name')}
            placeholder={defaultTitle}
            className="pb-2"
          />
        </>
      )}
    </Card>
  );
}
