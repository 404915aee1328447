import {act, fireEvent, renderHook, screen} from '@testing-library/react-native';
import {OverlayProvider} from './OverlayProvider';
import {showToast} from './showToast';
import {useConfirm} from './useConfirm';

function NoPicker() {
  return null;
}

function renderProvider() {
  return renderHook(useConfirm, {
    wrapper: ({children}) => (
      <OverlayProvider DateTimePicker={NoPicker}>{children}</OverlayProvider>
    ),
  }).result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation on pressing %s to %s', async (name, expected) => {
  const confirm = renderProvider().current;
  let answer;
  act(() => {
    answer = confirm({title: 'Delete this goal?', confirmLabel: 'Delete'});
  });
  fireEvent.press(screen.getByRole('button', {name}));
  await expect(answer).resolves.toBe(expected);
});

it('runs the action of a toast', () => {
  const onPress = jest.fn();
  renderProvider();
  act(() => showToast({message: 'Goal deleted', action: {label: 'Undo', onPress}}));
  fireEvent.press(screen.getByRole('button', {name: 'Undo'}));
  expect(onPress).toHaveBeenCalledTimes(1);
});
