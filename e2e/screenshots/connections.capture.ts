import {sendNote} from '../../src/services/api/notes';
import {createTeam} from '../../src/services/api/teams';
import {createRecordId} from '../../src/services/recordId';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {linkAdult} from '../support/links';
import {createAdult, createAthlete} from '../support/users';

const COACH_NAME = 'Coach Alexandria Montgomery-Fitzgerald';

test('notes, links and teams', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server, {displayName: 'Mom'});
  const coach = await createAdult(server, {displayName: COACH_NAME, role: 'coach'});
  const {athleteId} = await linkAdult(athlete, parent);
  await linkAdult(athlete, coach);
  await sendNote(parent.client, {id: createRecordId(), athleteId, body: 'Proud of you, always.'});
  const body = 'You stayed late to help with the cones. That is what a captain does.';
  await sendNote(coach.client, {id: createRecordId(), athleteId, body});
  const team = await createTeam(coach.client, 'Riverside Hawks Varsity');

  const page = await openApp(athlete);
  await expect(page.getByText('New note from Mom')).toBeVisible();
  await captureScreen(page, 'connections-today');
  await clickButton(page, /^New note from Coach/);
  await captureScreen(page, 'connections-note');
  await clickButton(page, 'See all notes');
  await captureScreen(page, 'connections-notes');
  await clickButton(page, 'Back');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Connections/);
  await clickButton(page, /^What they see/);
  await captureScreen(page, 'connections-what-they-see');
  await clickButton(page, 'Back');
  await clickButton(page, /^Join a team/);
  await page.getByRole('textbox', {name: 'Team code'}).fill('WWWWWWWW');
  await expect(page.getByText(/team code isn’t valid/)).toBeVisible();
  await captureScreen(page, 'connections-join-refused');
  await page.getByRole('textbox', {name: 'Team code'}).fill(team.joinCode);
  await expect(page.getByText(team.name)).toBeVisible();
  await captureScreen(page, 'connections-join-preview');
  await clickButton(page, 'Ask to join');
  await clickButton(page, 'Make a code');
  await expect(page.getByTestId('invite-code')).toBeVisible();
  await captureScreen(page, 'connections-linked');
});

test('under 13 with no parent', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server, {birthYear: 2017, level: 'rookie'}));
  await clickButton(page, 'Invite a parent');
  await expect(page.getByRole('button', {name: 'Make a code'})).toBeVisible();
  await captureScreen(page, 'connections-under-13');
});

test('Pro', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server, {birthYear: 2005, level: 'pro'}));
  await clickButton(page, 'Settings');
  await clickButton(page, /^Connections/);
  await captureScreen(page, 'connections-pro');
});
