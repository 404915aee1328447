import {screen, userEvent} from '@testing-library/react-native';

const AREA_NAMES = ['Physical', 'Mental', 'Spiritual', 'Emotional', 'Future'];

export async function rateAllAreas(rating: number): Promise<void> {
  for (const areaName of AREA_NAMES) {
    await userEvent.press(screen.getByLabelText(`${areaName} ${rating} of 5`));
  }
}

/** Rates every area and saves, which opens the completion screen. */
export async function saveCheckIn(rating: number): Promise<void> {
  await rateAllAreas(rating);
  await userEvent.press(screen.getByRole('button', {name: 'Save check-in'}));
  await screen.findByText('Standard set.');
}
