import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {fetchSentMail} from '../dev/devApi';
import {fetchLinks} from '../src/services/api/links';
import {sendNote} from '../src/services/api/notes';
import {createRecordId} from '../src/services/recordId';
import {createCheckIn, TODAY} from '../test/factories';
import {clickButtons} from './support/actions';
import {completeCheckIn} from './support/checkIn';
import type {DevServer} from './support/devServer';
import {expect, test} from './support/fixtures';
import {linkAdult} from './support/links';
import {
  createAdult,
  createAthlete,
  fetchServerRecords,
  seedRecords,
  signInUser,
} from './support/users';

async function signIn(page: Page, server: DevServer, email: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await clickButtons(page, 'Send my code');
  await expect(page.getByText('Check your email')).toBeVisible();
  const [mail] = await fetchSentMail(server.client, email);
  await page.getByLabel('Sign-in code').fill(mail?.text.match(/\d{6}/)?.[0] ?? '');
}

/** Returns the whole of the preview's storage and keystore as text. */
async function dumpStorage(page: Page): Promise<string> {
  const {origins} = await page.context().storageState({indexedDB: true});
  return JSON.stringify(origins);
}

test('deleting an account leaves another account on the same phone intact', async ({
  server,
  openApp,
}) => {
  const sibling = await createAthlete(server, {displayName: 'Casey R'});
  const athlete = await createAthlete(server);
  await seedRecords(athlete, [{type: 'checkIns', id: TODAY, data: createCheckIn()}]);

  const page = await openApp(sibling);
  await page.route('**/records/checkIns', route => route.abort());
  await completeCheckIn(page);
  await clickButtons(page, 'Settings', 'Sign out');
  await expect(page.getByText('1 change isn’t backed up yet.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('button', {name: 'Send my code'})).toBeVisible();
  await page.unrouteAll();

  await signIn(page, server, athlete.email);
  await expect(page.getByRole('button', {name: /^Edit check-in/})).toBeVisible();
  await clickButtons(page, 'Settings', 'Delete account', 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText('cancel it separately');
  await clickButtons(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();

  const storageDump = await dumpStorage(page);
  expect(storageDump).not.toContain(athlete.session.account.id);
  expect(storageDump).toContain(`users/${sibling.session.account.id}/journalSecrets`);
  expect((await signInUser(server, athlete.email)).session.account.role).toBeNull();

  const siblingOnAnotherPhone = await signInUser(server, sibling.email);
  expect(await fetchServerRecords(siblingOnAnotherPhone, 'checkIns')).toEqual([]);
  await signIn(page, server, sibling.email);
  await expect.poll(() => fetchServerRecords(siblingOnAnotherPhone, 'checkIns')).toHaveLength(1);
});

test('changing to Pro removes the links', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await linkAdult(athlete, await createAdult(server));
  const page = await openApp(athlete);

  await clickButtons(page, 'Settings', /^Level/);
  await page.getByRole('radio', {name: /^Pro/}).click();
  await clickButtons(page, 'Save', 'Remove and go Pro');
  await expect(page.getByRole('button', {name: /^Level/})).toContainText('Pro');
  expect(await fetchLinks(athlete.client)).toEqual([]);
});

test('the export holds records, links and notes', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server);
  await linkAdult(athlete, parent);
  await sendNote(parent.client, {
    id: createRecordId(),
    athleteId: athlete.session.account.id,
    body: 'Proud of you',
  });
  const page = await openApp(athlete);
  await completeCheckIn(page, 5);

  const download = page.waitForEvent('download');
  await clickButtons(page, 'Settings', 'Export your data', 'Share everything');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    checkIns: [{date: TODAY, physical: 5}],
    links: [{adultName: 'Dana R'}],
    notes: [{body: 'Proud of you'}],
    journal: null,
  });
});
