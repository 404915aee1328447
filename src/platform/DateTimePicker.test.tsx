import {render, screen} from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DateTimePickerProps} from '../models/picker';
import {DateTimePicker} from './DateTimePicker';

// Stops the modal's opening animation from updating state after a test.
jest.useFakeTimers();

function renderPicker(props: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimum' | 'maximum'>) {
  const onConfirm = jest.fn();
  render(
    <DateTimePicker
      isVisible
      isDark={false}
      label="Due"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  return {onConfirm, modalProps: screen.UNSAFE_getByType(DateTimePickerModal).props};
}

it('shows a date and its bounds in the time zone of the phone', () => {
  const {modalProps} = renderPicker({
    mode: 'date',
    value: '2027-03-14',
    minimum: '2027-03-01',
    maximum: '2027-04-01',
  });

  expect(modalProps).toMatchObject({
    date: new Date(2027, 2, 14),
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 3, 1),
  });
});

it('confirms a date as a LocalDate', () => {
  const {modalProps, onConfirm} = renderPicker({mode: 'date', value: '2027-03-14'});

  modalProps.onConfirm(new Date(2027, 11, 31, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-12-31');
});

it('confirms an unchanged time as the same LocalTime', () => {
  const {modalProps, onConfirm} = renderPicker({mode: 'time', value: '20:05'});

  modalProps.onConfirm(modalProps.date);

  expect(onConfirm).toHaveBeenCalledWith('20:05');
});

it.each([
  [4, '05:00'],
  [13, '11:00'],
])('clamps the hour %i to the bound %s', (hour, expected) => {
  const bounds = {minimum: '05:00', maximum: '11:00'};
  const {modalProps, onConfirm} = renderPicker({mode: 'time', value: '07:00', ...bounds});

  modalProps.onConfirm(new Date(2027, 0, 10, hour));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});
