import {render} from '@testing-library/react-native';
import {DateTimeField, DateTimePickerContext} from './DateTimeField';

it('limits a date without bounds to years that the server accepts', () => {
  const DateTimePicker = jest.fn(() => null);

  render(
    <DateTimePickerContext value={DateTimePicker}>
      <DateTimeField mode="date" label="Due date" value="2027-01-15" onChange={jest.fn()} />
    </DateTimePickerContext>,
  );

  expect(DateTimePicker).toHaveBeenCalledWith(
    expect.objectContaining({minimum: '2000-01-01', maximum: '2099-12-31'}),
    undefined,
  );
});
