import {setServerClock} from '../../dev/devApi';
import {createCheckInRecords} from '../../test/checkInRecords';
import {captureScreen} from '../support/captureScreen';
import {saveCheckIn} from '../support/checkIn';
import {expect, test} from '../support/fixtures';
import {createAthlete, seedRecords} from '../support/users';

test('check-in', async ({server, openApp}) => {
  await setServerClock(server.client, '2027-01-13T17:00:00Z');
  const athlete = await createAthlete(server);
  await seedRecords(athlete, createCheckInRecords(['2027-01-13', '2027-01-14']));
  await setServerClock(server.client, '2027-01-15T17:00:00Z');
  const page = await openApp(athlete);
  for (const name of ['Physical 4 of 5', 'Mental 5 of 5', 'Spiritual 4 of 5', 'Emotional 3 of 5']) {
    await page.getByRole('radio', {name}).click();
  }
  await page.getByRole('button', {name: 'Add a note to Emotional'}).click();
  await page.getByRole('textbox', {name: 'Emotional note'}).fill('Nervous about tryouts');
  await captureScreen(page, 'today-in-progress');

  await page.getByRole('textbox', {name: 'One thing I’m grateful for'}).fill('A ride to practice');
  await page.getByRole('button', {name: 'Save gratitude'}).click();
  await saveCheckIn(page);
  await expect(page.getByRole('heading', {name: 'Standard set.'})).toBeVisible();
  await expect(page.getByText('New badge: 3-day streak')).toBeVisible();
  await captureScreen(page, 'today-complete');

  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'today-folded-offline');
});

test('banners and yesterday', async ({server, openApp}) => {
  const athlete = await createAthlete(server, {timezone: 'America/Los_Angeles'});
  await setServerClock(server.client, '2027-01-16T16:00:00Z');
  const page = await openApp(athlete, {pushPermission: 'denied'});
  await page.getByRole('button', {name: 'Fold Morning Start'}).click();
  await captureScreen(page, 'today-banners');

  await page.getByRole('button', {name: /^Finish yesterday/}).click();
  await captureScreen(page, 'today-finish-yesterday');
});

test('Rookie check-in', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server, {level: 'rookie', birthYear: 2017}));
  await page.getByRole('button', {name: 'Fold Morning Start'}).click();
  await page.getByRole('radio', {name: 'Body: Great'}).click();
  await captureScreen(page, 'today-rookie-step');

  for (const name of ['Mind: Good', 'Faith: Okay', 'Feelings: Low', 'Dreams: Great']) {
    await page.getByRole('radio', {name}).click();
  }
  await captureScreen(page, 'today-rookie-review');
});

test('Morning Start without a connection', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server));
  await expect(page.getByText('Prayer', {exact: true})).toBeVisible();
  await page.route('**/content?*', route => route.abort());
  await setServerClock(server.client, '2027-02-05T17:00:00Z');
  await page.reload();
  await expect(page.getByText('Earlier · January 29')).toBeVisible();
  await captureScreen(page, 'today-earlier');
});
