import type {Page} from '@playwright/test';
import {createClubCode, setServerClock} from '../dev/devApi';
import {fetchEntitlement} from '../src/services/api/entitlements';
import {createExpiredAthlete} from './support/billing';
import {completeCheckIn} from './support/checkIn';
import {expect, test} from './support/fixtures';
import {createAthlete, fetchServerRecords} from './support/users';

async function tryToAddHabit(page: Page): Promise<void> {
  await expect(page.getByText('Your free trial has ended')).toBeVisible();
  await page.getByRole('button', {name: 'Build my routines'}).click();
  await page.getByRole('button', {name: 'Add a habit'}).click();
}

async function pressInDevMenu(page: Page, role: 'button' | 'radio', name: string): Promise<void> {
  await page.getByRole('button', {name: 'Open the dev menu'}).click();
  await page.getByRole(role, {name}).click();
  await page.getByRole('button', {name: 'Close the dev menu'}).click();
}

test(
  'an expired trial gates routines, and the check-in still works',
  {tag: '@check-11'},
  async ({server, openApp}) => {
    const athlete = await createExpiredAthlete(server);
    const page = await openApp(athlete);

    await tryToAddHabit(page);
    await expect(page.getByRole('heading', {name: 'Keep building your routines'})).toBeVisible();
    await expect(page.getByRole('radio', {name: /Monthly plan/})).toBeVisible();
    await page.getByRole('button', {name: 'Close', exact: true}).click();
    await page.getByRole('button', {name: 'Back', exact: true}).click();

    await completeCheckIn(page);
    await expect.poll(() => fetchServerRecords(athlete, 'checkIns')).toHaveLength(1);
    expect(await fetchServerRecords(athlete, 'routineItems')).toEqual([]);
  },
);

test('a club code activates a club entitlement', {tag: '@check-12'}, async ({server, openApp}) => {
  const code = await createClubCode(server.client, 'Riverside Athletic Club');
  const athlete = await createExpiredAthlete(server);
  const page = await openApp(athlete);

  await page.getByRole('button', {name: 'See plans'}).click();
  await page.getByRole('button', {name: 'Club member code'}).click();
  await page.getByRole('textbox', {name: 'Code'}).fill('WRONG-CODE');
  await page.getByRole('button', {name: 'Use code'}).click();
  await expect(page.getByText('That code isn’t valid.')).toBeVisible();

  await page.getByRole('textbox', {name: 'Code'}).fill(` ${code.toLowerCase()} `);
  await page.getByRole('button', {name: 'Use code'}).click();
  await expect(page.getByText('Member through Riverside Athletic Club')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByRole('button', {name: 'Build my routines'})).toBeVisible();
  await expect(page.getByText('Your free trial has ended')).toBeHidden();
  expect(await fetchEntitlement(athlete.client)).toMatchObject({source: 'club', active: true});
});

test('a pending purchase resumes the gated action once it is approved', async ({
  server,
  openApp,
}) => {
  const athlete = await createExpiredAthlete(server);
  const page = await openApp(athlete, {isMenuVisible: true});
  await pressInDevMenu(page, 'radio', 'Stay pending');

  await tryToAddHabit(page);
  await page.getByRole('radio', {name: /Monthly plan/}).click();
  await page.getByRole('button', {name: 'Subscribe for $7.99 a month'}).click();
  await expect(page.getByText('Your purchase is waiting for approval.')).toBeVisible();

  await pressInDevMenu(page, 'button', 'Approve the pending purchase');
  await page.getByRole('button', {name: 'Continue'}).click();
  await expect(page.getByRole('heading', {name: 'New habit'})).toBeVisible();
  expect(await fetchEntitlement(athlete.client)).toMatchObject({
    source: 'store',
    planId: 'monthly',
  });
});

test('an expiry reaches the open app', async ({server, openApp}) => {
  await setServerClock(server.client, '2027-01-13T12:00:00Z');
  const athlete = await createAthlete(server);
  await setServerClock(server.client, '2027-01-15T17:00:00Z');
  const page = await openApp(athlete, {isMenuVisible: true});
  await expect(page.getByText('Free trial: 5 days left')).toBeVisible();

  await pressInDevMenu(page, 'button', 'Expire the trial or membership');
  await expect(page.getByText('Your free trial has ended')).toBeVisible();
});
