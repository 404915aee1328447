import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn, useWatch} from 'react-hook-form';
import {type GoalFields, type GoalInput, goalSchema} from '../../domain/goalFields';

export interface GoalForm extends UseFormReturn<GoalInput, unknown, GoalFields> {
  values: GoalInput;
  changeValues(changes: Partial<GoalInput>): void;
}

export function useGoalForm(defaultValues: GoalInput): GoalForm {
  const form = useForm({resolver: zodResolver(goalSchema), defaultValues, mode: 'onChange'});
  const values = useWatch({control: form.control}) as GoalInput;

  function changeValues(changes: Partial<GoalInput>): void {
    for (const [name, value] of Object.entries(changes) as [keyof GoalInput, string | null][]) {
      const hasError = form.getFieldState(name).invalid;
      form.setValue(name, value, {shouldDirty: true, shouldValidate: hasError});
    }
  }
  return {...form, values, changeValues};
}
