import {fireEvent, render, screen} from '@testing-library/react-native';
import {Stepper} from './Stepper';

it('adds a fractional step without floating-point residue', () => {
  const onChange = jest.fn();
  render(<Stepper label="miles" value={0.2} step={0.1} maximum={1} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', {name: 'Increase miles'}));
  expect(onChange).toHaveBeenCalledWith(0.3);
});

it('disables the increase button at the maximum', () => {
  render(<Stepper label="meals" value={6} maximum={6} onChange={jest.fn()} />);
  expect(screen.getByRole('button', {name: 'Increase meals'})).toBeDisabled();
});
