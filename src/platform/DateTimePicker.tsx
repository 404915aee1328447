import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DateTimePickerProps} from '../models/picker';

const VALUE_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Converts a LocalDate, or a LocalTime on today's date, to a Date in the phone's time zone. */
function parseValue(value: string, mode: DateTimePickerProps['mode']): Date {
  const today = lightFormat(new Date(), VALUE_FORMATS.date);
  return parseISO(mode === 'date' ? value : `${today}T${value}`);
}

/** Both value formats sort chronologically as strings. */
function clampValue(value: string, minimum?: string, maximum?: string): string {
  if (minimum && value < minimum) {
    return minimum;
  }
  return maximum && value > maximum ? maximum : value;
}

export function DateTimePicker({
  isVisible,
  mode,
  label,
  value,
  minimum,
  maximum,
  isDark,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const {t} = useTranslation();

  function confirmDate(date: Date): void {
    // Android's time picker ignores the bounds.
    onConfirm(clampValue(lightFormat(date, VALUE_FORMATS[mode]), minimum, maximum));
  }

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      accessibilityLabel={label}
      date={parseValue(clampValue(value, minimum, maximum), mode)}
      minimumDate={minimum ? parseValue(minimum, mode) : undefined}
      maximumDate={maximum ? parseValue(maximum, mode) : undefined}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={t('phone.picker.confirm')}
      cancelTextIOS={t('phone.picker.cancel')}
      onConfirm={confirmDate}
      onCancel={onCancel}
    />
  );
}
