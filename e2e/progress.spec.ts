import {setServerClock} from '../dev/devApi';
import {createCheckInRecords} from '../test/checkInRecords';
import {NOW} from '../test/factories';
import {saveCheckIn} from './support/checkIn';
import {expect, test} from './support/fixtures';
import {createAthlete, fetchServerRecords, seedRecords} from './support/users';

test(
  'a third check-in in a row shows a streak of 3 and a badge',
  {tag: '@check-2'},
  async ({server, openApp}) => {
    await setServerClock(server.client, '2027-01-13T17:00:00Z');
    const athlete = await createAthlete(server);
    await setServerClock(server.client, NOW);
    await seedRecords(athlete, createCheckInRecords(['2027-01-13', '2027-01-14']));
    const page = await openApp(athlete);
    await expect(page.getByLabel('2-day streak')).toBeVisible();

    await saveCheckIn(page);

    await expect(page.getByRole('img', {name: '3-day streak'})).toBeVisible();
    await expect(page.getByText('New badge: 3-day streak')).toBeVisible();
    await expect(page.getByText('4 more days to the next one')).toBeVisible();

    await page.getByRole('button', {name: 'Done', exact: true}).click();
    await page.getByRole('button', {name: 'Open Progress'}).click();

    await expect(page.getByRole('group', {name: 'Streak: 3'})).toBeVisible();
    await expect(page.getByRole('img', {name: '3-day badge, earned'})).toBeVisible();
    await expect
      .poll(() => fetchServerRecords(athlete, 'badges'))
      .toMatchObject([{kind: 'checkIn:3'}]);
  },
);
