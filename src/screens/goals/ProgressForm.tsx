import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/FormTextField';
import {goalSchema} from '../../domain/goalFields';
import {formatGoalAmount, listQuickAmounts} from '../../domain/goalProgress';
import type {GoalRecord} from '../../domain/goalTree';

const totalSchema = goalSchema.pick({currentValue: true});

interface ProgressFormProps {
  goal: GoalRecord;
  /** Names the ancestors that the progress can also count toward. */
  ancestorTitles: string[];
  onAdd: (amount: number, includesAncestors: boolean) => Promise<void>;
}

export function ProgressForm({goal, ancestorTitles, onAdd}: ProgressFormProps): ReactElement {
  const {t} = useTranslation();
  const [includesAncestors, setIncludesAncestors] = useState(true);
  const [isSaving, setIsSaving] = useState(false);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(totalSchema),
    defaultValues: {currentValue: String(goal.currentValue)},
  });

  async function addAmount(amount: number): Promise<void> {
    setIsSaving(true);
    await onAdd(amount, includesAncestors);
    setIsSaving(false);
  }
  const saveTotal = handleSubmit(({currentValue}) => addAmount(currentValue - goal.currentValue));

  return (
    <>
      <Field label={t('goals.update.quickAdd')}>
        <View className="flex-row gap-2">
          {listQuickAmounts(goal).map(amount => (
            <Button
              key={amount}
              label={`+${formatGoalAmount(amount)}`}
              aria-label={t('goals.update.add', {amount})}
              isDisabled={isSaving}
              onPress={() => addAmount(amount)}
              className="grow"
            />
          ))}
        </View>
      </Field>
      {ancestorTitles.length > 0 && (
        <Checkbox
          label={t('goals.update.countToward', {count: ancestorTitles.length})}
          description={ancestorTitles.join(' · ')}
          isChecked={includesAncestors}
          onChange={setIncludesAncestors}
        />
      )}
      <FormTextField
        control={control}
        name="currentValue"
        label={t('goals.update.total')}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={saveTotal}
      />
      <Button
        variant="secondary"
        label={t('goals.update.saveTotal')}
        isDisabled={isSaving}
        onPress={saveTotal}
      />
    </>
  );
}
