import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';
import {runAlertJob, setServerClock} from '../dev/devApi';
import {fetchLinks, removeLink} from '../src/services/api/links';
import {fetchReceivedNotes} from '../src/services/api/notes';
import {createCheckIn, TODAY} from '../test/factories';
import {createEntryChange} from '../test/journalEntries';
import {completeCheckIn} from './support/checkIn';
import {expect, test} from './support/fixtures';
import {linkAdult} from './support/links';
import {createAdult, createAthlete, fetchServerRecords, seedRecords} from './support/users';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

async function openConnections(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Connections/).click();
}

async function enterInviteCode(page: Page, code: string): Promise<void> {
  await getButton(page, 'Link an athlete').click();
  await page.getByRole('textbox', {name: 'Invite code'}).fill(code);
}

/** Reloads first, so that the registration cannot complete before the wait starts. */
async function waitForDeviceRegistration(page: Page): Promise<void> {
  await expect(getButton(page, 'Settings')).toBeVisible();
  await Promise.all([
    page.waitForResponse(response => response.url().endsWith('/device') && response.ok()),
    page.reload(),
  ]);
}

test('an invite code links a parent once', {tag: '@check-4'}, async ({server, openApp}) => {
  const athletePage = await openApp(await createAthlete(server));
  const parentPage = await openApp(await createAdult(server));
  await openConnections(athletePage);
  await getButton(athletePage, 'Make a code').click();
  const code = await athletePage.getByTestId('invite-code').innerText();

  await enterInviteCode(parentPage, code);

  await expect(getButton(parentPage, /^Jordan R/)).toBeVisible();
  await expect(getButton(athletePage, 'Remove Dana R')).toBeVisible();

  await expect(parentPage.getByRole('dialog')).toBeHidden();
  await enterInviteCode(parentPage, code);
  await expect(parentPage.getByText('Code expired or already used')).toBeVisible();
});

test('a missed day alerts the parent at 10:00', {tag: '@check-5'}, async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server);
  await linkAdult(athlete, parent);
  await setServerClock(server.client, '2027-01-16T09:30:00-05:00');
  const page = await openApp(parent);
  await waitForDeviceRegistration(page);
  await runAlertJob(server.client);
  await getButton(page, /^Jordan R\. No check-in yet today/).click();

  await setServerClock(server.client, '2027-01-16T10:00:00-05:00');
  await runAlertJob(server.client);

  await expect(page.getByRole('alert')).toContainText('No check-in yesterday');
  await getButton(page, 'Push: No check-in from Jordan R').click();
  await expect(getButton(page, /^Jordan R\. No check-in yesterday/)).toBeVisible();
});

test('the dev menu triggers an alert’s push', async ({server, openApp}) => {
  const parent = await createAdult(server);
  await linkAdult(await createAthlete(server), parent);
  const page = await openApp(parent, {isMenuVisible: true});
  await waitForDeviceRegistration(page);

  await getButton(page, 'Open the dev menu').click();
  await getButton(page, 'Trigger an alert').click();

  await expect(getButton(page, 'Push: No check-in from Jordan R')).toBeVisible();
});

test('a note is unread until it is opened', {tag: '@check-6'}, async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server);
  await linkAdult(athlete, parent);
  const athletePage = await openApp(athlete);
  const parentPage = await openApp(parent);
  const notes = parentPage.getByRole('group', {name: 'Sent notes'});

  await getButton(parentPage, /^Jordan R/).click();
  await parentPage.getByRole('textbox', {name: 'Note to Jordan R'}).fill('Proud of your week.');
  await getButton(parentPage, 'Send note').click();
  await expect(notes).toContainText('Not read yet');
  await getButton(athletePage, /New note from Dana R/).click();

  await expect(athletePage.getByRole('dialog')).toContainText('Proud of your week.');
  await expect(notes.getByText('Read', {exact: true})).toBeVisible();
  expect((await fetchReceivedNotes(athlete.client)).notes).toMatchObject([
    {readAt: expect.any(String)},
  ]);
});

test('a linked adult gets no journal data', {tag: '@check-7'}, async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server);
  await linkAdult(athlete, parent);
  const entry = createEntryChange(athlete.journalSecret!, 'Nervous about tryouts.');
  await seedRecords(athlete, [entry]);
  const athletePage = await openApp(athlete);
  await athletePage.getByRole('tab', {name: 'Mindset'}).click();
  await getButton(athletePage, /^Journal/).click();
  await expect(athletePage.getByText('Nervous about tryouts.').last()).toBeVisible();

  const page = await openApp(parent);
  const detailResponse = page.waitForResponse(
    response => /\/athletes\/[^/]+$/.test(response.url()) && response.request().method() === 'GET',
  );
  await getButton(page, /^Jordan R/).click();

  await expect(page.getByText('Last 14 days')).toBeVisible();
  await expect(page.getByRole('heading', {name: /journal|gratitude|download/i})).toHaveCount(0);
  await expect(page.getByText('Nervous about tryouts.')).toHaveCount(0);
  const detailText = await (await detailResponse).text();
  expect(detailText).not.toMatch(/"[a-z]*(journal|gratitude|ciphertext)[a-z]*":/i);
  expect(detailText).not.toContain(entry.data.ciphertext);
  await expect(fetchServerRecords(parent, 'journalEntries')).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('an offline check-in reaches the parent', {tag: '@check-10'}, async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const parent = await createAdult(server);
  await linkAdult(athlete, parent);
  const athletePage = await openApp(athlete);
  const parentPage = await openApp(parent);
  await expect(getButton(athletePage, 'Save check-in')).toBeVisible();

  await athletePage.context().setOffline(true);
  await completeCheckIn(athletePage, 5);
  await expect(getButton(parentPage, /^Jordan R\. No check-in yet today/)).toBeVisible();
  expect(await fetchServerRecords(athlete, 'checkIns')).toEqual([]);
  await athletePage.context().setOffline(false);

  await expect(getButton(parentPage, /Checked in today\. 1-day streak.*: 50$/)).toBeVisible();
});

test('the open roster turns the day at midnight', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const coach = await createAdult(server, {role: 'coach'});
  await linkAdult(athlete, coach);
  await seedRecords(athlete, [{type: 'checkIns', id: TODAY, data: createCheckIn()}]);
  const page = await openApp(coach);
  await expect(getButton(page, /^Jordan R/)).toBeVisible();
  // The reload restarts the app's timers on the installed clock.
  await page.clock.install();
  await page.reload();
  await expect(page.getByRole('group', {name: '1 of 1 checked in today'})).toBeVisible();

  await setServerClock(server.client, '2027-01-16T00:05:00-05:00');
  await page.clock.fastForward('12:05:00');

  await expect(page.getByRole('group', {name: '0 of 1 checked in today'})).toBeVisible();
});

test('an open detail closes when the athlete unlinks', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const coach = await createAdult(server, {role: 'coach'});
  const link = await linkAdult(athlete, coach);
  const page = await openApp(coach);
  await getButton(page, /^Jordan R/).click();
  await expect(page.getByText('Last 14 days')).toBeVisible();

  await removeLink(athlete.client, link.id);

  await expect(page.getByText('No longer linked')).toBeVisible();
});

test('a coach runs a team from its code to the end of the season', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const page = await openApp(await createAdult(server, {role: 'coach', displayName: 'Coach D'}));
  const athletePage = await openApp(athlete);
  const joinCode = page.getByText(/^\w{4}-\w{4}$/).last();

  await test.step('make a team and replace its code', async () => {
    await getButton(page, /^Set up a team/).click();
    await getButton(page, 'New team').click();
    await page.getByRole('textbox', {name: 'Team name'}).fill('Varsity');
    await getButton(page, 'Create team').click();
    await getButton(page, 'New code').click();
    const firstCode = await joinCode.innerText();
    await getButton(page, 'Replace code').click();
    await expect(joinCode).not.toHaveText(firstCode);
  });

  await test.step('approve the athlete’s request', async () => {
    await openConnections(athletePage);
    await getButton(athletePage, /^Join a team/).click();
    await athletePage.getByRole('textbox', {name: 'Team code'}).fill(await joinCode.innerText());
    await getButton(athletePage, 'Ask to join').click();
    await getButton(page, 'Approve Jordan R').click();
    await expect(athletePage.getByText('Coached by Coach D')).toBeVisible();
  });

  await test.step('send a note to the team', async () => {
    await getButton(page, 'Team note').click();
    await page.getByRole('textbox', {name: 'Note to Varsity'}).fill('Great effort today.');
    await getButton(page, 'Send note').click();
    await expect(page.getByText('Note sent to 1 athlete.')).toBeVisible();
    expect((await fetchReceivedNotes(athlete.client)).notes).toMatchObject([
      {body: 'Great effort today.'},
    ]);
  });

  await test.step('export the scores', async () => {
    const download = page.waitForEvent('download');
    await getButton(page, 'Export scores').click();
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toContain('Jordan R,Soccer,Varsity,Varsity');
  });

  await test.step('close the season', async () => {
    await getButton(page, 'Team options').click();
    await getButton(page, /^Close the season/).click();
    await getButton(page, 'Close season').click();
    await expect(page.getByText('One code, the whole team')).toBeVisible();
    expect(await fetchLinks(athlete.client)).toEqual([]);
  });
});
