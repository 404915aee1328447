import {randomUUID} from 'node:crypto';
import {expireEntitlement, runAlertJob, setServerClock} from '../../dev/devApi';
import {sendNote} from '../../src/services/api/notes';
import {NOW} from '../../test/factories';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {linkAdult} from '../support/links';
import {createAdult, createAthlete} from '../support/users';

const LONG_NAME = 'Maximiliana Fernández-Oyelaran de la Cruz';

test('a new coach', async ({server, openApp}) => {
  const page = await openApp(await createAdult(server, {role: 'coach'}), {
    pushPermission: 'denied',
  });
  await expect(page.getByText('Bring your athletes in')).toBeVisible();
  await captureScreen(page, 'roster-empty');
  await clickButton(page, 'Link an athlete');
  await page.getByRole('textbox', {name: 'Invite code'}).fill('ABC234');
  await expect(page.getByText('Code expired or already used')).toBeVisible();
  await captureScreen(page, 'roster-code-error');
  await clickButton(page, 'Close');
  await clickButton(page, /Set up a team/);
  await captureScreen(page, 'teams-empty');
  await clickButton(page, 'New team');
  await page.getByRole('textbox', {name: 'Team name'}).fill('Riverside Under-17 Development Squad');
  await captureScreen(page, 'teams-new');
  await clickButton(page, 'Create team');
  await expect(page.getByText('Join code')).toBeVisible();
  await captureScreen(page, 'teams-team-empty');
});

test('a parent of one with an alert', async ({server, openApp}) => {
  await setServerClock(server.client, '2027-01-12T17:00:00Z');
  const athlete = await createAthlete(server, {displayName: LONG_NAME});
  const parent = await createAdult(server);
  const {athleteId} = await linkAdult(athlete, parent);
  for (const body of ['Good luck!', 'Love you.', 'Big week.', 'So proud of you. '.repeat(16)]) {
    await sendNote(parent.client, {id: randomUUID(), athleteId, body});
  }
  await setServerClock(server.client, NOW);
  await runAlertJob(server.client);

  const page = await openApp(parent);
  await expect(page.getByText('Ask tonight')).toBeVisible();
  await captureScreen(page, 'roster-parent-of-one');
  await clickButton(page, /^Maximiliana/);
  await clickButton(page, 'See all notes');
  await captureScreen(page, 'athlete-notes');
  await clickButton(page, 'Back');
  await expireEntitlement(athlete.client);
  await expect(page.getByRole('button', {name: 'How it works'})).toBeVisible();
  await page.getByRole('textbox', {name: /^Note to/}).fill('Thinking of you today.');
  await page.context().setOffline(true);
  await captureScreen(page, 'athlete-detail-offline-read-only');
});
