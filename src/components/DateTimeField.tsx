import {clsx} from 'clsx';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {type ComponentType, createContext, type ReactElement, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable} from 'react-native';
import {formatDate} from '../domain/dateFormats';
import type {DateTimePickerProps} from '../models/picker';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Field, type FieldProps, getFieldBorderClass} from './Field';
import {Icon} from './Icon';

export const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps> | null>(null);

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'value' | 'minimum' | 'maximum'> {
  onChange: (value: string) => void;
}

/** The iOS picker otherwise offers years that the server rejects. */
const DEFAULT_BOUNDS = {date: {minimum: '2000-01-01', maximum: '2099-12-31'}, time: undefined};

export function formatPickerValue(mode: DateTimePickerProps['mode'], value: string): string {
  return mode === 'date'
    ? formatDate(value, 'shortWithWeekdayAndYear')
    : format(parseISO(`2000-01-01T${value}`), 'h:mm a');
}

/** Opens the platform's picker. `value` is a LocalDate or a LocalTime, depending on `mode`. */
export function DateTimeField({
  mode,
  value,
  minimum = DEFAULT_BOUNDS[mode]?.minimum,
  maximum = DEFAULT_BOUNDS[mode]?.maximum,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const DateTimePicker = useContext(DateTimePickerContext);
  const [isOpen, setIsOpen] = useState(false);
  if (!DateTimePicker) {
    throw new Error('DateTimeField must be rendered inside OverlayProvider.');
  }
  const valueText = formatPickerValue(mode, value);

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${valueText}`}
        accessibilityHint={t(mode === 'date' ? 'common.chooseDate' : 'common.chooseTime')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        className={clsx(
          'min-h-12 flex-row items-center gap-2 rounded-2xl border px-4 py-2 active:opacity-70',
          getFieldBorderClass(Boolean(fieldProps.error), isOpen),
        )}>
        <AppText className="flex-1">{valueText}</AppText>
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} color="secondary" />
      </Pressable>
      <DateTimePicker
        {...{mode, value, minimum, maximum, isDark}}
        label={fieldProps.label}
        isVisible={isOpen}
        onConfirm={pickedValue => {
          setIsOpen(false);
          onChange(pickedValue);
        }}
        onCancel={() => setIsOpen(false)}
      />
    </Field>
  );
}
