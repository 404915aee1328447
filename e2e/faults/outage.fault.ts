import {fetchRecordPage} from '../../src/services/api/records';
import {createRecordId} from '../../src/services/recordId';
import {createCourse} from '../../test/factories';
import {createAthlete, seedRecords, type TestUser} from '../support/users';
import type {ConnectedPhone} from './ConnectedPhone';
import {expect, test} from './fixtures';

const PHONE_COUNT = 200;
const COURSE_NAMES = [
  'Before the kill',
  'Without the server',
  'Before the crash',
  'Without PostgreSQL',
];

function createCourseChange(name: string) {
  return {type: 'courses', id: createRecordId(), data: createCourse({name})} as const;
}

function countUploadingPhones(phones: ConnectedPhone[]): number {
  return phones.filter(phone => phone.countQueuedWrites() > 0).length;
}

test('200 phones lose no write when the server is killed and PostgreSQL crashes', async ({
  cluster,
  startServer,
  startPhone,
}) => {
  const databaseUrl = await cluster.createDatabase('fivefold');
  let server = await startServer(databaseUrl);
  const athletes: TestUser[] = [];
  for (let index = 0; index < PHONE_COUNT; index++) {
    athletes.push(await createAthlete(server));
  }
  const phones = await Promise.all(athletes.map(({session}) => startPhone(server, session)));

  const writeOnEveryPhone = (name: string) =>
    Promise.all(phones.map(phone => phone.write(createCourseChange(name))));
  const waitForFirstAcknowledgements = () =>
    expect
      .poll(() => countUploadingPhones(phones), {intervals: [50]})
      .toBeLessThan(PHONE_COUNT - 20);

  await test.step('kill the server during the uploads', async () => {
    await writeOnEveryPhone('Before the kill');
    await waitForFirstAcknowledgements();
    await server.stop('SIGKILL');
    expect(countUploadingPhones(phones), 'uploads cut off').toBeGreaterThan(0);
    await writeOnEveryPhone('Without the server');
    server = await startServer(databaseUrl);
  });

  await test.step('crash PostgreSQL during the uploads', async () => {
    await writeOnEveryPhone('Before the crash');
    await waitForFirstAcknowledgements();
    await cluster.crashServer();
    await writeOnEveryPhone('Without PostgreSQL');
    await expect.poll(() => server.getLog()).toContain('Database unavailable');
    await cluster.startServer();
  });

  await test.step('the queues drain unaided', async () => {
    await expect.poll(() => countUploadingPhones(phones)).toBe(0);
    expect(server.getLog()).not.toContain('Unhandled exception');
  });

  await test.step('the server holds each write once', async () => {
    for (const athlete of athletes) {
      const {records} = await fetchRecordPage(athlete.client, 'courses', {since: 0});
      // A write that was applied twice would have taken a second version.
      expect(records).toMatchObject(
        COURSE_NAMES.map((name, index) => ({version: index + 1, data: {name}})),
      );
    }
  });

  await test.step('live events reach every phone again', async () => {
    for (const athlete of athletes) {
      await seedRecords(athlete, [createCourseChange('From another phone')]);
    }
    const isUpToDate = (phone: ConnectedPhone) =>
      phone.listRecords('courses').length === COURSE_NAMES.length + 1;
    await expect.poll(() => phones.filter(isUpToDate).length).toBe(PHONE_COUNT);
  });
});
