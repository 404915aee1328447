import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Field} from '../../components/Field';
import {ALL_WEEKDAYS} from '../../domain/calendar';
import {formatWeekday} from './weekdays';

/** Where seven targets do not fit on one line, the weekend wraps as a whole. */
const WEEKDAY_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7],
];

interface WeekdayFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, number[]>;
}

export function WeekdayField<Values extends FieldValues, Output>({
  control,
  name,
}: WeekdayFieldProps<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const value: number[] = field.value;

  function toggleWeekday(toggledDay: number): void {
    field.onChange(
      ALL_WEEKDAYS.filter(day => (day === toggledDay ? !value.includes(day) : value.includes(day))),
    );
  }

  return (
    <Field label={t('habits.days')} hint={t('habits.daysHint')} error={fieldState.error?.message}>
      <View
        role="group"
        aria-label={t('habits.days')}
        className="-mx-3 flex-row flex-wrap justify-center">
        {WEEKDAY_ROWS.map(row => (
          <View key={row.join()} className="shrink flex-row flex-wrap">
            {row.map(weekday => {
              const isSelected = value.includes(weekday);
              return (
                <Pressable
                  key={weekday}
                  role="checkbox"
                  aria-label={formatWeekday(weekday, 'weekday')}
                  aria-checked={isSelected}
                  onPress={() => toggleWeekday(weekday)}
                  className="min-h-11 min-w-11 p-0.5 active:opacity-70">
                  <View
                    className={clsx(
                      'grow items-center justify-center rounded-full border px-2',
                      isSelected ? 'border-primary bg-primary' : 'border-control',
                    )}>
                    <AppText variant="label" tone={isSelected ? 'onPrimary' : 'secondary'}>
                      {formatWeekday(weekday, 'weekdayInitial')}
                    </AppText>
                  </View>
                </Pressable>
              );
            })}
          </View>
        ))}
      </View>
    </Field>
  );
}
