import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {createGoal} from '../test/factories';
import {expect, test} from './support/fixtures';
import {createAthlete, fetchServerRecords, seedRecords, signInUser} from './support/users';

async function openGoalsTab(page: Page) {
  await page.getByRole('tab', {name: 'Goals'}).click();
}

async function addCourse(page: Page, name: string, grade: string, type: string) {
  await page.getByRole('button', {name: 'Add a course'}).click();
  await page.getByRole('textbox', {name: 'Course name'}).fill(name);
  await page.getByRole('radio', {name: grade, exact: true}).click();
  await page.getByRole('radio', {name: type, exact: true}).click();
  await page.getByRole('textbox', {name: 'Credits'}).fill('1');
  await page.getByRole('button', {name: 'Save course'}).click();
}

test(
  'an AP A and a regular B give 3.5 unweighted and 4.0 weighted',
  {tag: '@check-8'},
  async ({server, openApp}) => {
    const page = await openApp(await createAthlete(server));
    await openGoalsTab(page);
    await page.getByRole('button', {name: 'GPA calculator'}).click();

    await addCourse(page, 'Biology', 'A', 'AP');
    await addCourse(page, 'English', 'B', 'Regular');

    await expect(page.getByRole('heading', {name: '2 courses'})).toBeVisible();
    await expect(page.getByRole('group', {name: 'Unweighted: 3.50', exact: true})).toBeVisible();
    await expect(page.getByRole('group', {name: 'Weighted: 4.00', exact: true})).toBeVisible();
  },
);

test(
  'a 30-day goal at 3 of 10 on day 15 is behind',
  {tag: '@check-9'},
  async ({server, openApp}) => {
    const page = await openApp(await createAthlete(server));
    await openGoalsTab(page);

    await page.getByRole('button', {name: 'Add a goal'}).click();
    await page.getByRole('radio', {name: '30 days'}).click();
    await page.getByRole('textbox', {name: 'Goal name'}).fill('Extra sessions');
    await page.getByRole('textbox', {name: 'Target'}).fill('10');
    await page.getByRole('textbox', {name: 'Progress so far'}).fill('3');
    await page.getByRole('button', {name: 'Start date'}).click();
    await page.getByLabel('Pick Start date').fill('2026-12-31');
    await page.getByRole('button', {name: 'OK', exact: true}).click();
    await page.getByRole('button', {name: 'Save goal'}).click();

    const card = page.getByRole('group', {name: 'Extra sessions'});
    await expect(card).toContainText('30-day goal · Due Jan 30');
    await expect(card).toContainText('Today’s mark: 5');
    await expect(card).toContainText('Behind');
  },
);

test('the Goal Finder leads to four linked goals and a goal on Today', async ({
  server,
  openApp,
}) => {
  const athlete = await createAthlete(server);
  const page = await openApp(athlete);
  await openGoalsTab(page);

  await page.getByRole('button', {name: 'Find my goal'}).click();
  await page.getByRole('radio', {name: 'Mental'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Become a reader'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('textbox', {name: 'Why it matters'}).fill('To think faster');
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Set my goal'}).click();
  const weekStep = page.getByRole('group', {name: 'Weekly goal'});
  await weekStep.getByRole('textbox', {name: 'Target'}).fill('60');
  await page.getByRole('button', {name: 'Add 3 goals'}).click();

  await expect(page.getByRole('group', {name: 'Become a reader'})).toContainText('To think faster');
  await expect.poll(() => fetchServerRecords(athlete, 'goals')).toHaveLength(4);
  const parentGoalId = expect.any(String);
  expect(await fetchServerRecords(athlete, 'goals')).toMatchObject([
    {horizon: 'year', targetValue: 3000, dueDate: '2028-01-15', parentGoalId: null},
    {horizon: 'q90', targetValue: 740, dueDate: '2027-04-15', parentGoalId},
    {horizon: 'd30', targetValue: 247, dueDate: '2027-02-14', parentGoalId},
    {horizon: 'week', targetValue: 60, dueDate: '2027-01-22', parentGoalId},
  ]);
  await page.getByRole('tab', {name: 'Today'}).click();
  await expect(page.getByRole('button', {name: /This week’s goal.*60 pages/})).toBeVisible();
});

test('the due date picker cannot pass the parent’s due date', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await seedRecords(athlete, [{type: 'goals', id: randomUUID(), data: createGoal()}]);
  const page = await openApp(athlete);

  await page.getByRole('button', {name: 'Set this week’s goal'}).click();
  await page.getByRole('button', {name: 'Due date'}).click();

  await expect(page.getByLabel('Pick Due date')).toHaveAttribute('max', '2027-01-31');
});

test('the children of a deleted goal stay on a second phone', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parentGoalId = randomUUID();
  await seedRecords(athlete, [
    {type: 'goals', id: parentGoalId, data: createGoal({horizon: 'year', title: 'Make varsity'})},
    {type: 'goals', id: randomUUID(), data: createGoal({title: 'January runs', parentGoalId})},
  ]);
  const firstPhone = await openApp(athlete);
  const secondPhone = await openApp(await signInUser(server, athlete.email));
  await openGoalsTab(secondPhone);
  await secondPhone.getByRole('button', {name: /^30-day goal.*January runs/}).click();
  await expect(secondPhone.getByRole('button', {name: 'Part of Make varsity'})).toBeVisible();

  await openGoalsTab(firstPhone);
  await firstPhone.getByRole('button', {name: /1-year goal.*Make varsity/}).click();
  await firstPhone.getByRole('button', {name: 'Delete goal'}).click();
  await firstPhone.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(secondPhone.getByRole('button', {name: 'Part of Make varsity'})).toBeHidden();
  await secondPhone.getByRole('button', {name: 'Back'}).click();
  await expect(secondPhone.getByRole('group', {name: 'January runs'})).toBeVisible();
  expect(await fetchServerRecords(athlete, 'goals')).toMatchObject([
    {title: 'January runs', parentGoalId: null},
  ]);
});
