import type {Locator, Page} from '@playwright/test';
import {createRoutineRecords} from '../test/habitRecords';
import {clickButton} from './support/actions';
import {completeCheckIn} from './support/checkIn';
import {expect, test} from './support/fixtures';
import {createAthlete, fetchServerRecords, seedRecords, type TestUser} from './support/users';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

async function seedHabits(athlete: TestUser, titles: string[]) {
  await seedRecords(
    athlete,
    titles.flatMap((title, order) => createRoutineRecords({title, order})),
  );
}

async function fetchOrderedTitles(athlete: TestUser) {
  const items = await fetchServerRecords(athlete, 'routineItems');
  return items.sort((first, second) => first.order - second.order).map(item => item.title);
}

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`Expected a visible element for ${locator}.`);
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/** Picks the first row up, and waits until the list has answered by dimming the second. */
async function startDrag(page: Page) {
  const handles = page.getByTestId('drag-handle');
  const dimmedRow = page.locator('[style*="opacity: 0.5"]').filter({has: handles}).first();
  // The list ignores a press until it has measured its rows, some frames after it appears.
  await expect(async () => {
    await page.mouse.up();
    await handles.first().hover();
    await page.mouse.down();
    await expect(dimmedRow).toBeVisible({timeout: 5_000});
  }).toPass({timeout: 30_000});
  return getCenter(handles.first());
}

test(
  'a full check-in, half the routines, training and fuel score 87.5',
  {tag: '@check-3'},
  async ({server, openApp}) => {
    test.slow(true, 'It builds a whole day through five screens.');
    const page = await openApp(await createAthlete(server));
    await completeCheckIn(page, 5);

    await clickButton(page, 'Build my routines');
    await clickButton(page, 'Add Make my bed');
    await clickButton(page, 'Add Drink a glass of water');
    await page.getByRole('radio', {name: 'Night'}).click();
    await clickButton(page, 'Add Pray or reflect');
    await clickButton(page, 'Add a habit');
    await page.getByRole('textbox', {name: 'Habit'}).fill('Read a chapter');
    await clickButton(page, 'Save');
    await expect(page.getByText('4 of 40 habits')).toBeVisible();
    await clickButton(page, 'Back');
    await page.getByRole('checkbox', {name: 'Make my bed'}).click();
    await page.getByRole('checkbox', {name: 'Read a chapter'}).click();

    await clickButton(page, 'Set my standard');
    await clickButton(page, 'Add Weak-foot passes');
    await clickButton(page, 'Back');
    await clickButton(page, /^Log Weak-foot passes/);
    await page.getByRole('textbox', {name: 'Total so far'}).fill('40');
    await clickButton(page, 'Save');
    await clickButton(page, 'Add 10 reps to Weak-foot passes');

    await clickButton(page, 'Edit fuel');
    for (const [name, count] of [
      ['Water', 8],
      ['Meals', 3],
    ] as const) {
      for (let index = 0; index < count; index += 1) {
        await clickButton(page, `Increase ${name}`);
      }
    }
    await clickButton(page, 'Enter hours');
    await clickButton(page, '8 h');
    await clickButton(page, 'Back');

    await expect(getButton(page, /^Today’s score: 87\.5 out of 100/)).toBeVisible();
  },
);

test('dragging a habit reorders the routine', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await seedHabits(athlete, ['Stretch', 'Read', 'Pray']);
  const page = await openApp(athlete);
  await clickButton(page, 'Edit morning routine');

  const {x} = await startDrag(page);
  const lastRow = await getCenter(getButton(page, /^Pray/));
  await page.mouse.move(x, lastRow.y + 20, {steps: 20});
  await expect
    .poll(async () => (await getCenter(getButton(page, /^Pray/))).y)
    .toBeLessThan(lastRow.y - 40);
  await page.mouse.up();

  await expect.poll(() => fetchOrderedTitles(athlete)).toEqual(['Read', 'Pray', 'Stretch']);
  await clickButton(page, 'Back');
  await expect(page.getByRole('group', {name: 'Morning routine'}).getByRole('checkbox')).toHaveText(
    ['Read', 'Pray', 'Stretch'],
  );
});

test('dragging a habit to the edge scrolls a long routine', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const titles = Array.from({length: 14}, (_, index) => `Habit ${index + 1}`);
  await seedHabits(athlete, titles);
  const page = await openApp(athlete);
  await expect(page.getByRole('checkbox', {name: 'Habit 14'})).toBeAttached();
  await clickButton(page, 'Edit morning routine');
  await expect(getButton(page, /^Habit 14/)).not.toBeInViewport();

  const {x} = await startDrag(page);
  const footer = await getCenter(getButton(page, 'Add a habit'));
  await page.mouse.move(x, footer.y - 40, {steps: 20});

  await expect(getButton(page, /^Habit 14/)).toBeInViewport();
  await page.mouse.up();
  await expect
    .poll(async () => (await fetchOrderedTitles(athlete)).indexOf('Habit 1'))
    .toBeGreaterThan(9);
});
