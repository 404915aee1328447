import {setServerClock} from '../dev/devApi';
import {createCheckInRecords} from '../test/checkInRecords';
import {NOW} from '../test/factories';
import {completeCheckIn} from './support/checkIn';
import {expect, test} from './support/fixtures';
import {createAthlete, fetchServerRecords, seedRecords} from './support/users';

const MONDAY_NOON = '2027-01-18T17:00:00Z';

test('a game day and a weekend away keep the score and the streak', async ({server, openApp}) => {
  await setServerClock(server.client, '2027-01-14T17:00:00Z');
  const athlete = await createAthlete(server);
  await setServerClock(server.client, NOW);
  await seedRecords(athlete, createCheckInRecords(['2027-01-14']));
  const page = await openApp(athlete);

  await test.step('a game day counts training as met', async () => {
    await completeCheckIn(page, 5);
    await page.getByRole('checkbox', {name: 'Game day'}).click();

    await expect(page.getByRole('button', {name: 'Today’s score: 62.5 out of 100'})).toBeVisible();
  });

  await test.step('the athlete plans the weekend away', async () => {
    await page.getByRole('button', {name: /^Time away/}).click();
    await page.getByRole('button', {name: 'Plan time away'}).click();
    for (const [label, date] of Object.entries({
      'First day': '2027-01-16',
      'Last day': '2027-01-17',
    })) {
      await page.getByRole('button', {name: label}).click();
      await page.getByLabel(`Pick ${label}`).fill(date);
      await page.getByRole('button', {name: 'OK'}).click();
    }
    await page.getByRole('button', {name: 'Save time away'}).click();

    await expect(page.getByText('Coming up · 2 days')).toBeVisible();
    await expect
      .poll(() => fetchServerRecords(athlete, 'awayPeriods'))
      .toEqual([{startDate: '2027-01-16', endDate: '2027-01-17'}]);
  });

  await test.step('on Monday the streak stands, and the review leaves the weekend out', async () => {
    await setServerClock(server.client, MONDAY_NOON);
    await page.reload();

    await expect(page.getByLabel('2-day streak')).toBeVisible();
    await page.getByRole('button', {name: 'See your review'}).click();
    await expect(page.getByRole('heading', {name: 'Jan 11 – Jan 17'})).toBeVisible();
    // The mean of Thursday's 25 and Friday's 62.5.
    await expect(page.getByRole('img', {name: 'Weekly score: 43.8'})).toBeVisible();
  });
});
