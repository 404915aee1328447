import {execFileSync} from 'node:child_process';
import type {RecordChange} from '../../src/models/records';
import {replaceJournalKey} from '../../src/services/api/journal';
import {generateJournalSecret} from '../../src/services/journal/cipher';
import {decryptEntry} from '../../src/services/journal/entries';
import {createFuelLog} from '../../test/factories';
import {createEntryChange} from '../../test/journalEntries';
import {type DevServer, RUN_PYTHON} from '../support/devServer';
import {createAthlete, fetchServerRecords, signInUser} from '../support/users';
import type {ConnectedPhone} from './ConnectedPhone';
import {test as base, expect} from './fixtures';

interface Deployment {
  server: DevServer;
  /** These two follow "Backup and restore" in docs/server.md. */
  backUp(): Promise<void>;
  restore(): Promise<void>;
}

const test = base.extend<{deployment: Deployment}>({
  async deployment({cluster, startServer}, provide) {
    const originalUrl = await cluster.createDatabase('fivefold');
    const server = await startServer(originalUrl);
    await provide({
      server,
      backUp: () => cluster.run('pg_dump', '--format=custom', '--file=fivefold.dump', originalUrl),
      async restore() {
        await server.stop();
        const url = await cluster.createDatabase('restored');
        const restoreOptions = ['--no-owner', '--exit-on-error', `--dbname=${url}`];
        await cluster.run('pg_restore', ...restoreOptions, 'fivefold.dump');
        const env = {...process.env, DATABASE_URL: url};
        execFileSync('bash', [RUN_PYTHON, '-m', 'alembic', 'upgrade', 'head'], {env});
        execFileSync('bash', [RUN_PYTHON, '-m', 'app.cli', 'rotate-sync-epoch'], {env});
        await startServer(url);
      },
    });
  },
});

function logWater(date: string, waterCups: number): RecordChange {
  return {type: 'fuelLogs', id: date, data: createFuelLog({date, waterCups})};
}

async function writeAndUpload(phone: ConnectedPhone, ...changes: RecordChange[]) {
  await phone.write(...changes);
  await expect.poll(() => phone.countQueuedWrites()).toBe(0);
}

/** Skips the retry delay that built up during the restore, as opening the app does. */
function bringToForeground(phone: ConnectedPhone) {
  return phone.scope.connection.refresh();
}

test('phones put back the additions, edits and deletions that a backup lacks', async ({
  deployment: {server, backUp, restore},
  startPhone,
}) => {
  const athlete = await createAthlete(server);
  const phone = await startPhone(server, athlete.session);
  const stalePhone = await startPhone(server, (await signInUser(server, athlete.email)).session);
  const staleSession = stalePhone.sessionStore.getState().session!;
  await writeAndUpload(phone, logWater('2027-01-01', 1), logWater('2027-01-02', 1));
  await backUp();
  // This phone's cursor ends up ahead of the backup, and it misses the changes that follow.
  for (const waterCups of [2, 3, 4, 5]) {
    await writeAndUpload(phone, logWater('2027-01-01', waterCups));
  }
  await expect.poll(() => stalePhone.listRecords('fuelLogs')[0]?.waterCups).toBe(5);
  stalePhone.stop();
  await writeAndUpload(
    phone,
    logWater('2027-01-01', 6),
    {type: 'fuelLogs', id: '2027-01-02', data: null},
    logWater('2027-01-03', 1),
  );

  await restore();
  await bringToForeground(phone);

  const expected = [
    {date: '2027-01-01', waterCups: 6},
    {date: '2027-01-03', waterCups: 1},
  ];
  await expect.poll(() => fetchServerRecords(athlete, 'fuelLogs')).toMatchObject(expected);
  await stalePhone.signIn(staleSession);
  await expect.poll(() => stalePhone.listRecords('fuelLogs')).toMatchObject(expected);
  expect(await fetchServerRecords(athlete, 'fuelLogs')).toMatchObject(expected);
});

test('a session and a journal key that are newer than the backup lose no entry', async ({
  deployment: {server, backUp, restore},
  startPhone,
}) => {
  const athlete = await createAthlete(server);
  await backUp();
  const phone = await startPhone(server, (await signInUser(server, athlete.email)).session);
  const key = await phone.scope.journalKeyStore.getState().addSecret(generateJournalSecret());
  const previousKeyId = athlete.session.account.profile!.journalKeyId;
  await replaceJournalKey(phone.scope.apiClient, {keyId: key.id, previousKeyId});
  const entry = createEntryChange(key.secret, 'Written after the backup');
  await writeAndUpload(phone, entry);

  await restore();
  await bringToForeground(phone);
  await expect.poll(() => phone.sessionStore.getState().hasExpired).toBe(true);
  await phone.signIn((await signInUser(server, athlete.email)).session);

  await expect.poll(() => fetchServerRecords(athlete, 'journalEntries')).toEqual([entry.data]);
  const {keys} = phone.scope.journalKeyStore.getState();
  expect(decryptEntry(keys, {...entry.data, id: entry.id}).text).toBe('Written after the backup');
});
