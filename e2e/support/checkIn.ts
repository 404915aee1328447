import type {Page} from '@playwright/test';

export const AREA_NAMES = ['Physical', 'Mental', 'Spiritual', 'Emotional', 'Future'];

/** Gives every area `rating` and saves, which opens the completion screen. */
export async function saveCheckIn(page: Page, rating = 4): Promise<void> {
  for (const areaName of AREA_NAMES) {
    await page.getByRole('radio', {name: `${areaName} ${rating} of 5`}).click();
  }
  await page.getByRole('button', {name: 'Save check-in'}).click();
}

/** Saves the check-in and returns to Today. */
export async function completeCheckIn(page: Page, rating = 4): Promise<void> {
  await saveCheckIn(page, rating);
  await page.getByRole('button', {name: 'Done', exact: true}).click();
}
