import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/FormTextField';
import {ALL_WEEKDAYS} from '../../domain/calendar';
import {createTextSchema} from '../../domain/fields';
import {getLatestSchedule} from '../../domain/items';
import {MAX_ROUTINE_TITLE_LENGTH} from '../../domain/limits';
import {ROUTINE_SLOTS, type RoutineSlot} from '../../domain/routines';
import {useRecordList} from '../../hooks/records/useRecords';
import {useSaveRoutineItem} from '../../hooks/routines/useSaveRoutineItem';
import {ItemFormScreen} from '../habits/ItemFormScreen';
import {WeekdayField} from '../habits/WeekdayField';
import {weekdaysSchema} from '../habits/weekdays';
import {HabitStats} from './HabitStats';
import {SlotControl} from './SlotControl';

const routineSchema = z.object({
  title: createTextSchema({maxLength: MAX_ROUTINE_TITLE_LENGTH}),
  slot: z.enum(ROUTINE_SLOTS),
  weekdays: weekdaysSchema,
});

/** Edits the habit `id`, or adds one to `slot`. */
export function RoutineItemScreen({
  route,
}: StaticScreenProps<{id?: string; slot: RoutineSlot}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const item = useRecordList('routineItems').find(({id}) => id === route.params.id);
  const saveItem = useSaveRoutineItem();
  const form = useForm({
    resolver: zodResolver(routineSchema),
    defaultValues: {
      title: item?.title ?? '',
      slot: route.params.slot,
      weekdays: item ? getLatestSchedule(item).weekdays : [...ALL_WEEKDAYS],
    },
  });

  return (
    <ItemFormScreen
      type="routineItems"
      title={t(item ? 'routines.form.editTitle' : 'routines.form.newTitle')}
      item={item}
      form={form}
      onSave={draft => saveItem(draft, item?.id)}
      onSaved={({slot}) => navigation.dispatch(StackActions.popTo('Routines', {slot}))}>
      <Card>
        <FormTextField
          control={form.control}
          name="title"
          label={t('routines.form.name')}
          placeholder={t('routines.form.namePlaceholder')}
          autoFocus={!item}
          returnKeyType="done"
        />
        <Field label={t('routines.slotLabel')}>
          <Controller
            control={form.control}
            name="slot"
            render={({field}) => <SlotControl value={field.value} onChange={field.onChange} />}
          />
        </Field>
        <WeekdayField control={form.control} name="weekdays" />
      </Card>
      {item && <HabitStats item={item} />}
    </ItemFormScreen>
  );
}
