import {act, screen, userEvent} from '@testing-library/react-native';

/** Longer than the timers from which the tab view (32 ms) and FlatList (50 ms) update. */
const DEFERRED_UPDATE_MS = 100;

/** Lets the deferred updates of the tab view and of lists run inside `act`. */
export function flushDeferredUpdates(): Promise<void> {
  return act(() => new Promise<void>(resolve => setTimeout(resolve, DEFERRED_UPDATE_MS)));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('tab', {name}));
  await flushDeferredUpdates();
}
