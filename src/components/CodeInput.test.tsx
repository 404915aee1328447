import {fireEvent, render, screen} from '@testing-library/react-native';
import {CodeInput} from './CodeInput';

function enterText(text: string, props = {}) {
  const handlers = {onChange: jest.fn(), onComplete: jest.fn()};
  render(<CodeInput label="Code" value="" {...handlers} {...props} />);
  fireEvent(screen.getByLabelText('Code'), 'focus', {nativeEvent: {target: 1}});
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return handlers;
}

it.each(['123 456', '123-456', ' 123456\n', '١٢٣٤٥٦'])('completes when %j is pasted', text => {
  expect(enterText(text).onComplete).toHaveBeenCalledWith('123456');
});

it('converts letters to capitals in alphanumeric mode', () => {
  expect(enterText('abc-d23', {mode: 'alphanumeric'}).onChange).toHaveBeenCalledWith('ABCD23');
});

it('replaces partial input with a pasted code', () => {
  expect(enterText('99123456', {value: '99'}).onComplete).toHaveBeenCalledWith('123456');
});

it('does not complete a partial code', () => {
  expect(enterText('12345').onComplete).not.toHaveBeenCalled();
});

it('does not complete again when a seventh digit is typed', () => {
  expect(enterText('1234567', {value: '123456'}).onComplete).not.toHaveBeenCalled();
});
