import {act, screen, userEvent} from '@testing-library/react-native';

/** React Navigation updates the tab view from a 32 ms timer after each change of tab. */
const TAB_TRANSITION_MS = 100;

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', {name}));
}

/** Selects a tab and lets its transition end inside `act`. */
export async function openTab(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('tab', {name}));
  await act(() => new Promise<void>(resolve => setTimeout(resolve, TAB_TRANSITION_MS)));
}
