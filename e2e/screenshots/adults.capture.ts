import {randomUUID} from 'node:crypto';
import {expireEntitlement, runAlertJob, setServerClock} from '../../dev/devApi';
import {sendNote} from '../../src/services/api/notes';
import {NOW} from '../../test/factories';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {startDevServer} from '../support/devServer';
import {expect, test} from '../support/fixtures';
import {linkAdult} from '../support/links';
import {getApiPort} from '../support/ports';
import {createAdult, createAthlete, signInUser} from '../support/users';

const LONG_NAME = 'Maximiliana Fernández-Oyelaran de la Cruz';

test('the demo coach and parent', async ({openApp}, {config}) => {
  const server = await startDevServer(getApiPort(config.workers), {hasDemoData: true});
  try {
    const options = {apiUrl: server.url};
    const parentPage = await openApp(await signInUser(server, 'parent@example.com'), options);
    await expect(parentPage.getByRole('button', {name: /^Maya/})).toBeVisible();
    await captureScreen(parentPage, 'roster-parent');
    await clickButton(parentPage, /^Maya/);
    await expect(parentPage.getByText('Sent notes')).toBeVisible();
    await captureScreen(parentPage, 'athlete-detail');
    await parentPage.close();

    const page = await openApp(await signInUser(server, 'coach@example.com'), options);
    await expect(page.getByText('Needs attention')).toBeVisible();
    await captureScreen(page, 'roster-coach');
    await clickButton(page, 'Teams');
    await captureScreen(page, 'teams-list');
    await clickButton(page, /Junior Varsity/);
    await captureScreen(page, 'teams-team');
    await clickButton(page, 'Team note');
    await captureScreen(page, 'teams-note');
    await clickButton(page, 'Close');
    await clickButton(page, 'Team options');
    await captureScreen(page, 'teams-options');
    await clickButton(page, /Close the season/);
    await captureScreen(page, 'teams-close-season');
    await page.close();
  } finally {
    await server.stop();
  }
});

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
