import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/FormTextField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ALL_WEEKDAYS} from '../../domain/calendar';
import {createDecimalSchema, createTextSchema} from '../../domain/fields';
import {getLatestSchedule} from '../../domain/items';
import {MAX_TRAINING_NAME_LENGTH, TRAINING_TARGET_RANGE} from '../../domain/limits';
import {TRAINING_UNITS} from '../../domain/training';
import {useRecordList} from '../../hooks/records/useRecords';
import {useSaveTrainingItem} from '../../hooks/training/useSaveTrainingItem';
import {ItemFormScreen} from '../habits/ItemFormScreen';
import {WeekdayField} from '../habits/WeekdayField';
import {weekdaysSchema} from '../habits/weekdays';

const trainingSchema = z.object({
  name: createTextSchema({maxLength: MAX_TRAINING_NAME_LENGTH}),
  unit: z.enum(TRAINING_UNITS),
  dailyTarget: createDecimalSchema(TRAINING_TARGET_RANGE),
  weekdays: weekdaysSchema,
});

/** Edits the training item `id`, or adds one. */
export function TrainingItemScreen({route}: StaticScreenProps<{id?: string}>): ReactElement {
  const {t} = useTranslation();
  const item = useRecordList('trainingItems').find(({id}) => id === route.params.id);
  const schedule = item && getLatestSchedule(item);
  const saveItem = useSaveTrainingItem();
  const form = useForm({
    resolver: zodResolver(trainingSchema),
    defaultValues: {
      name: item?.name ?? '',
      unit: item?.unit ?? 'reps',
      dailyTarget: String(schedule?.dailyTarget ?? ''),
      weekdays: schedule?.weekdays ?? [...ALL_WEEKDAYS],
    },
  });
  const {field: unitField} = useController({control: form.control, name: 'unit'});
  const isUnitChanged = item !== undefined && item.unit !== unitField.value;

  return (
    <ItemFormScreen
      type="trainingItems"
      title={t(item ? 'training.form.editTitle' : 'training.form.newTitle')}
      item={item}
      form={form}
      onSave={draft => saveItem(draft, item?.id)}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t('training.form.name')}
          placeholder={t('training.form.namePlaceholder')}
          autoFocus={!item}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('dailyTarget')}
        />
        <Field
          label={t('training.form.unit')}
          hint={isUnitChanged ? t('training.form.unitHint') : undefined}>
          <SegmentedControl
            label={t('training.form.unit')}
            options={TRAINING_UNITS.map(unit => ({
              value: unit,
              label: t(`training.units.${unit}`),
            }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        </Field>
        <FormTextField
          control={form.control}
          name="dailyTarget"
          label={t('training.form.target')}
          hint={item && t('training.form.targetHint')}
          suffix={t(`training.suffixes.${unitField.value}`)}
          inputMode="decimal"
        />
        <WeekdayField control={form.control} name="weekdays" />
      </Card>
    </ItemFormScreen>
  );
}
