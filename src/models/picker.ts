/** Props of the date and time picker that the entry point hands in. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** Accessible name of the value being picked. */
  label: string;
  /** A LocalDate in `date` mode and a LocalTime in `time` mode, as are the bounds and the result. */
  value: string;
  minimum?: string;
  maximum?: string;
  isDark: boolean;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
