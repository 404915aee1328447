import {revokeSession} from '../src/services/api/auth';
import {TODAY} from '../test/factories';
import {completeCheckIn, saveCheckIn} from './support/checkIn';
import {expect, test} from './support/fixtures';
import {signInByEmail} from './support/signIn';
import {createAthlete, fetchServerRecords, signInUser} from './support/users';

test('a check-in made offline uploads on reconnect', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const page = await openApp(athlete);
  await expect(page.getByText('Prayer', {exact: true})).toBeVisible();
  await page.context().setOffline(true);

  await saveCheckIn(page, 4);
  await expect(page.getByRole('heading', {name: 'Standard set.'})).toBeVisible();
  await page.getByRole('button', {name: 'Done', exact: true}).click();
  await expect(page.getByText('1 change is waiting to back up')).toBeVisible();
  expect(await fetchServerRecords(athlete, 'checkIns')).toEqual([]);
  await page.context().setOffline(false);

  await expect
    .poll(() => fetchServerRecords(athlete, 'checkIns'))
    .toMatchObject([{date: TODAY, physical: 4, future: 4}]);
  await expect(page.getByText('waiting to back up')).toBeHidden();
});

test('a check-in queued before the session ended uploads after signing in', async ({
  server,
  openApp,
}) => {
  const athlete = await createAthlete(server);
  const page = await openApp(athlete);
  await expect(page.getByText('Prayer', {exact: true})).toBeVisible();
  await page.context().setOffline(true);
  await completeCheckIn(page, 5);
  await revokeSession(athlete.client);
  await page.context().setOffline(false);
  await expect(page.getByText('You’ve been signed out')).toBeVisible();

  await signInByEmail(page, server, athlete.email);

  const otherSession = await signInUser(server, athlete.email);
  await expect
    .poll(() => fetchServerRecords(otherSession, 'checkIns'))
    .toMatchObject([{date: TODAY, mental: 5}]);
});
