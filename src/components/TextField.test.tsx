import {render, screen, userEvent} from '@testing-library/react-native';
import {TextField} from './TextField';

it('counts an emoji as one character', () => {
  render(<TextField label="Note" value="Go 🏀" characterLimit={280} />);
  expect(screen.getByText('4/280')).toBeOnTheScreen();
});

it('accepts text beyond characterLimit', async () => {
  const onChangeText = jest.fn();
  render(<TextField label="Note" value="" characterLimit={3} onChangeText={onChangeText} />);
  await userEvent.paste(screen.getByLabelText('Note'), 'Great game');
  expect(onChangeText).toHaveBeenCalledWith('Great game');
});

it('shows the error as an alert', () => {
  render(<TextField label="Name" value="" error="Enter your name." />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter your name.');
});
