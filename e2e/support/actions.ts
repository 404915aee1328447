import type {Page} from '@playwright/test';

/** A string `name` must match whole. */
export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await clickButton(page, name);
  }
}
