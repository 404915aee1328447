import type {Page} from '@playwright/test';
import {setServerClock} from '../../dev/devApi';
import type {RecordWrite} from '../../src/services/api/records';
import {createCheckInRecords} from '../../test/checkInRecords';
import {createDailyContent, NOW, TODAY} from '../../test/factories';
import {clickButton} from '../support/actions';
import {createExpiredAthlete} from '../support/billing';
import {captureScreen} from '../support/captureScreen';
import {completeCheckIn} from '../support/checkIn';
import {expect, test} from '../support/fixtures';
import {createAdult, createAthlete, seedRecords} from '../support/users';

const CONTENT_URL = '**/content?*';

/** Leaves requests to `url` pending. The page must not have loaded yet. */
async function holdRequests(page: Page, url: string): Promise<void> {
  await page.route(url, () => {});
  // A capture can take longer than the API client's timeout.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {configurable: true, set() {}});
  });
}

test('a first download', async ({server, openApp}) => {
  await setServerClock(server.client, '2027-01-13T17:00:00Z');
  const athlete = await createAthlete(server);
  await seedRecords(athlete, createCheckInRecords(['2027-01-13', '2027-01-14']));
  await setServerClock(server.client, NOW);

  const page = await openApp(athlete, {}, async newPage => {
    await holdRequests(newPage, CONTENT_URL);
    await holdRequests(newPage, '**/records/checkIns?since=0');
  });
  await expect(page.getByText('Bringing your history')).toBeVisible();
  await captureScreen(page, 'today-downloading');
});

test('a rejected record', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server));
  await page.route('**/records/checkIns', route => {
    const {records} = route.request().postDataJSON() as {records: RecordWrite[]};
    const invalidRecords = records.map(write => ({...write, data: {...write.data, physical: 9}}));
    return route.continue({postData: {records: invalidRecords}});
  });
  await completeCheckIn(page);
  await expect(page.getByRole('button', {name: 'Retry backup'})).toBeVisible();
  await captureScreen(page, 'today-rejected');
});

test('the paywall of a release', async ({server, openApp}) => {
  const page = await openApp(await createExpiredAthlete(server), {hasFakeStore: false});
  await clickButton(page, /See plans/);
  await expect(page.getByText('Annual plan')).toBeVisible();
  await captureScreen(page, 'billing-release');
});

test('a roster that cannot load', async ({server, openApp}) => {
  const page = await openApp(await createAdult(server, {role: 'coach'}), {}, newPage =>
    holdRequests(newPage, '**/athletes'),
  );
  await expect(page.getByRole('button', {name: 'Settings'})).toBeVisible();
  await captureScreen(page, 'roster-loading');

  await page.route('**/athletes', route => route.fulfill({status: 500}));
  await page.reload();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'roster-error');
});

test('a screen that throws', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server), {}, async newPage => {
    // React logs the expected error, which would otherwise fail the test.
    newPage.removeAllListeners('console');
    // React throws when it renders an object as text.
    const json = {days: [{...createDailyContent(TODAY), verse: {}}]};
    await newPage.route(CONTENT_URL, route => route.fulfill({json}));
  });
  await expect(page.getByRole('button', {name: 'Reopen Fivefold'})).toBeVisible();
  await captureScreen(page, 'crash');
});
