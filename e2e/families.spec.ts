import {createChildCode, fetchChildren, fetchFamily} from '../src/services/api/families';
import {fetchReceivedNotes, sendNote} from '../src/services/api/notes';
import {createRecordId} from '../src/services/recordId';
import {clickButton} from './support/actions';
import {completeCheckIn} from './support/checkIn';
import {addChild, enterChildCode, enterInviteCode} from './support/families';
import {expect, test} from './support/fixtures';
import {linkAdult} from './support/links';
import {createAdult, createAthlete, fetchServerRecords} from './support/users';

test('a parent adds a child and signs in their phone', async ({server, openApp}) => {
  const parentPage = await openApp(await createAdult(server));
  await clickButton(parentPage, /^Add a child/);
  await parentPage.getByRole('textbox', {name: 'Child’s name'}).fill('Nina');
  await clickButton(parentPage, 'Continue');
  await parentPage.getByRole('textbox', {name: 'Birth year'}).fill('2018');
  await clickButton(parentPage, 'Continue');
  await parentPage.getByRole('radio', {name: 'Soccer'}).click();
  await clickButton(parentPage, 'Continue');
  await parentPage.getByRole('radio', {name: /^Rookie/}).click();
  await clickButton(parentPage, 'Continue');
  await expect(parentPage.getByText('Set their reminders')).toBeVisible();
  await clickButton(parentPage, 'Continue');
  await parentPage.getByRole('checkbox', {name: /parent or legal guardian/}).click();
  await clickButton(parentPage, 'Agree and add child');
  await clickButton(parentPage, 'Make a sign-in code');
  await expect(parentPage.getByText('10 minutes left')).toBeVisible();

  const childPage = await openApp();
  await enterChildCode(childPage, await parentPage.getByTestId('child-code').innerText());
  await clickButton(childPage, 'Set up my phone');

  await expect(childPage.getByRole('textbox', {name: 'One thing I’m grateful for'})).toBeVisible();
  await expect(parentPage.getByText('Nina is signed in')).toBeVisible();
  await clickButton(parentPage, 'Done');
  await expect(parentPage.getByRole('button', {name: /^Nina/})).toBeVisible();
});

test('a parent signs a child’s phone out', async ({server, openApp}) => {
  const parent = await createAdult(server);
  const {athleteId} = await addChild(parent);
  const childPage = await openApp();
  await enterChildCode(childPage, (await createChildCode(parent.client, athleteId)).code);
  await expect(childPage.getByText('Hi, Nina!')).toBeVisible();

  const parentPage = await openApp(parent);
  await clickButton(parentPage, 'Settings');
  await clickButton(parentPage, /^Nina’s account/);
  await clickButton(parentPage, /^Sign out ./);
  await clickButton(parentPage, 'Sign phone out');

  await expect(childPage.getByRole('button', {name: 'I have a code from my parent'})).toBeVisible();
});

test('a child’s queue uploads as soon as a parent consents', async ({server, openApp}) => {
  const child = await createAthlete(server, {birthYear: 2015});
  const childPage = await openApp(child);
  await completeCheckIn(childPage);
  await clickButton(childPage, 'Invite a parent');
  await clickButton(childPage, 'Make a code');

  const parentPage = await openApp(await createAdult(server));
  await enterInviteCode(parentPage, await childPage.getByTestId('invite-code').innerText());
  await parentPage.getByRole('checkbox', {name: /parent or legal guardian/}).click();
  expect(await fetchServerRecords(child, 'checkIns')).toEqual([]);
  await clickButton(parentPage, 'Give consent');

  await expect.poll(() => fetchServerRecords(child, 'checkIns')).toHaveLength(1);
  await clickButton(childPage, 'Back');
  await expect(childPage.getByText('Dana R linked as your parent')).toBeVisible();
  await expect(childPage.getByText('Ask a parent to say yes')).toBeHidden();
});

test('a child’s only way to sign in hands over before unlinking', async ({server, openApp}) => {
  const parent = await createAdult(server);
  const otherParent = await createAdult(server, {displayName: 'Sam R'});
  const {athleteId} = await addChild(parent);
  const page = await openApp(parent);
  await clickButton(page, /^Nina/);
  await expect(page.getByRole('button', {name: /^Nina’s account/})).toBeVisible();
  await clickButton(page, 'Unlink athlete');
  await clickButton(page, /^Hand to another parent/);
  await clickButton(page, 'Invite another parent');
  const otherPage = await openApp(otherParent);
  await enterInviteCode(otherPage, await page.getByTestId('invite-code').innerText());
  await otherPage.getByRole('checkbox', {name: /parent or legal guardian/}).click();
  await clickButton(otherPage, 'Give consent');
  await clickButton(page, /Sam R/);
  await clickButton(page, 'Hand over');
  await expect(page.getByText('Sam R now manages Nina’s account.')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Nina’s account/})).toBeHidden();

  await clickButton(page, 'Unlink athlete');
  await clickButton(page, 'Unlink');

  await expect(page.getByText('You’re no longer linked with Nina.')).toBeVisible();
  expect(await fetchChildren(otherParent.client)).toMatchObject([{athleteId, adults: []}]);
});

test('a parent stops a coach’s notes', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server);
  const {athleteId} = await linkAdult(athlete, parent);
  await linkAdult(athlete, await createAdult(server, {displayName: 'Coach Diaz', role: 'coach'}));
  const page = await openApp(parent);

  await clickButton(page, /^Jordan R/);
  await page.getByRole('switch', {name: /Allow notes from Coach Diaz/}).click();

  await expect
    .poll(async () => (await fetchFamily(parent.client, athleteId)).adults)
    .toMatchObject([{notesStopped: true}]);
});

test('a note opened offline is marked read when the connection returns', async ({
  server,
  openApp,
}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server);
  const {athleteId} = await linkAdult(athlete, parent);
  await sendNote(parent.client, {id: createRecordId(), athleteId, body: 'Proud of you.'});
  const page = await openApp(athlete);
  await expect(page.getByText('New note from Dana R')).toBeVisible();

  await page.context().setOffline(true);
  await clickButton(page, 'New note from Dana R');
  await expect(page.getByText('Proud of you.')).toBeVisible();
  expect((await fetchReceivedNotes(athlete.client)).unreadCount).toBe(1);
  await page.context().setOffline(false);

  await expect.poll(async () => (await fetchReceivedNotes(athlete.client)).unreadCount).toBe(0);
});
