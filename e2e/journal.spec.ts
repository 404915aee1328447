import {execFileSync} from 'node:child_process';
import type {Page} from '@playwright/test';
import {formatRecoveryCode} from '../src/services/journal/recoveryCode';
import {createEntryChange} from '../test/journalEntries';
import {expect, test} from './support/fixtures';
import {createAthlete, fetchServerRecords, seedRecords} from './support/users';

const MARKER = 'marmalade';

async function openJournal(page: Page) {
  await page.getByRole('tab', {name: 'Mindset'}).click();
  await page.getByRole('button', {name: /^Journal/}).click();
}

async function typeEntry(page: Page, text: string) {
  await page.getByRole('button', {name: 'New Daily Download'}).click();
  await page.getByRole('textbox', {name: /^Your entry/}).fill(text);
}

async function enterCode(page: Page, code: string) {
  await page.getByRole('button', {name: 'Enter recovery code'}).click();
  await page.getByRole('textbox', {name: 'Recovery code'}).fill(code);
  await page.getByRole('button', {name: 'Unlock'}).click();
}

async function dumpBrowserStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({indexedDB: true}));
}

function dumpDatabase(databaseName: string) {
  const url = (process.env.DATABASE_URL ?? 'postgresql:///fivefold_dev')
    .replace(/^[^:]+/, 'postgresql')
    .replace(/(\/\/[^/?]*)(\/[^?]*)?/, `$1/${databaseName}`);
  return execFileSync('pg_dump', ['--data-only', url], {encoding: 'utf8', maxBuffer: Infinity});
}

/** Lists `text` as it would appear in the clear, in hexadecimal and at each base64 alignment. */
function listEncodings(text: string) {
  const bytes = Buffer.from(text);
  const base64Forms = [0, 1, 2].map(offset =>
    bytes.subarray(offset, offset + 6).toString('base64'),
  );
  return [text, bytes.toString('hex'), ...base64Forms];
}

test('an entry’s text is in no request, database row, log or storage', async ({
  server,
  openApp,
}) => {
  const athlete = await createAthlete(server);
  const page = await openApp(athlete);
  const traffic: string[] = [];
  page.on('request', request => traffic.push(`${request.url()} ${request.postData()}`));
  page.on('websocket', socket => socket.on('framesent', ({payload}) => traffic.push(`${payload}`)));
  await page.reload();

  await page
    .getByRole('textbox', {name: 'One thing I’m grateful for'})
    .fill(`Toast with ${MARKER}`);
  await page.getByRole('button', {name: 'Save gratitude'}).click();
  await expect(page.getByRole('button', {name: /^Edit gratitude: Toast/})).toBeVisible();
  await openJournal(page);
  await typeEntry(page, `My secret is ${MARKER}`);
  await expect.poll(() => dumpBrowserStorage(page)).toContain('journalDrafts/download');
  const storageWithDraft = await dumpBrowserStorage(page);
  await page.getByRole('button', {name: 'Save entry'}).click();
  await page.getByRole('textbox', {name: 'Search your journal'}).fill(MARKER);
  await expect(page.getByRole('button', {name: /My secret is/})).toBeVisible();
  await expect.poll(() => fetchServerRecords(athlete, 'journalEntries')).toHaveLength(2);

  const dumps = {
    requests: traffic.join('\n'),
    database: dumpDatabase(server.databaseName),
    storage: await dumpBrowserStorage(page),
  };
  // Each dump holds the ciphertext, which shows that it covers the entries.
  for (const {ciphertext} of await fetchServerRecords(athlete, 'journalEntries')) {
    for (const [name, dump] of Object.entries(dumps)) {
      expect(dump.includes(ciphertext), `ciphertext in ${name}`).toBe(true);
    }
  }
  for (const [name, dump] of Object.entries({...dumps, storageWithDraft, log: server.getLog()})) {
    const leaks = listEncodings(MARKER).filter(encoding => dump.includes(encoding));
    expect(leaks, `plaintext in ${name}`).toEqual([]);
  }
});

test('a second phone reads an entry only after the recovery code', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const firstPhone = await openApp(athlete);
  await openJournal(firstPhone);
  await typeEntry(firstPhone, 'Written on the first phone');
  await firstPhone.getByRole('button', {name: 'Save entry'}).click();
  await firstPhone.getByRole('button', {name: 'Show my code'}).click();
  const code = await firstPhone.getByRole('img', {name: /^Your code/}).innerText();

  const secondPhone = await openApp({...athlete, journalSecret: undefined});
  await secondPhone.getByRole('tab', {name: 'Mindset'}).click();
  await secondPhone.getByRole('button', {name: /^Journal 1 entry/}).click();
  await expect(secondPhone.getByRole('heading', {name: 'Your journal is locked'})).toBeVisible();
  await expect(secondPhone.getByText('Written on the first phone')).toHaveCount(0);

  await enterCode(secondPhone, code.toLowerCase());

  await expect(secondPhone.getByText('Written on the first phone')).toBeVisible();
});

test('a new journal keeps the earlier entries for the earlier code', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const earlierSecret = athlete.journalSecret!;
  await seedRecords(athlete, [createEntryChange(earlierSecret, 'From the lost phone')]);
  const page = await openApp({...athlete, journalSecret: undefined});
  await openJournal(page);
  await page.getByRole('button', {name: 'Enter recovery code'}).click();
  await page.getByRole('button', {name: 'Start a new journal'}).click();
  await page.getByRole('button', {name: 'Start new'}).click();
  await expect(page.getByRole('button', {name: 'New Daily Download'})).toBeVisible();

  await page.getByRole('button', {name: /Locked entry/}).click();
  await enterCode(page, formatRecoveryCode(earlierSecret));

  await expect(page.getByText('From the lost phone').filter({visible: true})).toBeVisible();
});
