import fc from 'fast-check';
import {RECORD_TYPES, type RecordChange} from '../src/models/records';
import {fetchRecordPage} from '../src/services/api/records';
import {listAllRecords} from '../src/store/recordTables';
import {createCourse, createFuelLog} from '../test/factories';
import type {DevServer} from './support/devServer';
import {expect, test} from './support/fixtures';
import {SimulatedPhone} from './support/SimulatedPhone';
import {createAthlete, signInUser, type TestUser} from './support/users';

const HOUR_MS = 3_600_000;
const FUEL_DATES = ['2026-12-31', '2027-01-15'];

const phoneIndex = fc.constantFrom(0, 1);
const recordIndex = fc.nat(3);
const operationArbitrary = fc.oneof(
  {weight: 4, arbitrary: fc.record({kind: fc.constant('edit'), phoneIndex, recordIndex})},
  {weight: 1, arbitrary: fc.record({kind: fc.constant('delete'), phoneIndex, recordIndex})},
  {weight: 2, arbitrary: fc.record({kind: fc.constant('sync'), phoneIndex})},
  {
    weight: 2,
    arbitrary: fc.record({kind: fc.constant('loseResponse'), phoneIndex, requestIndex: fc.nat(3)}),
  },
  {weight: 1, arbitrary: fc.record({kind: fc.constant('restart'), phoneIndex})},
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('skew'),
      phoneIndex,
      hours: fc.integer({min: -48, max: 48}),
    }),
  },
);

/** Records 0 and 1 have natural keys, and 2 and 3 have UUIDs. Each `step` gives distinct data. */
function createChange(index: number, courseIds: string[], step: number): RecordChange {
  const date = FUEL_DATES[index];
  return date
    ? {type: 'fuelLogs', id: date, data: createFuelLog({date, sleepHours: step / 4})}
    : {type: 'courses', id: courseIds[index - 2]!, data: createCourse({name: `Step ${step}`})};
}

async function fetchServerEntries(user: TestUser) {
  const pages = RECORD_TYPES.map(async type => {
    const {records} = await fetchRecordPage(user.client, type, {since: 0});
    return records.map(({id, updatedAt, data}) => [id, {updatedAt, data}] as const);
  });
  return Object.fromEntries((await Promise.all(pages)).flat());
}

function getPhoneEntries(phone: SimulatedPhone) {
  return Object.fromEntries(listAllRecords(phone.getTables()).map(({id, record}) => [id, record]));
}

async function createPhones(server: DevServer) {
  const athlete = await createAthlete(server);
  const secondLogin = await signInUser(server, athlete.email);
  const phones = [
    await SimulatedPhone.start(server, athlete),
    await SimulatedPhone.start(server, secondLogin),
  ] as const;
  return {athlete, phones};
}

test('two phones converge with the server and lose no acknowledged write', async ({server}) => {
  test.slow();
  const operationsArbitrary = fc.array(operationArbitrary, {minLength: 15, maxLength: 40});

  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const {athlete, phones} = await createPhones(server);
    const courseIds = [crypto.randomUUID(), crypto.randomUUID()];
    const editedIds = new Set<string>();

    for (const [step, operation] of operations.entries()) {
      const phone = phones[operation.phoneIndex];
      if (operation.kind === 'edit' || operation.kind === 'delete') {
        const change = createChange(operation.recordIndex, courseIds, step);
        await phone.write(operation.kind === 'edit' ? change : {...change, data: null});
        editedIds.add(change.id);
      } else if (operation.kind === 'sync') {
        await phone.sync();
      } else if (operation.kind === 'loseResponse') {
        await phone.syncLosingResponse(operation.requestIndex);
      } else if (operation.kind === 'restart') {
        await phone.restart();
      } else {
        phone.clockSkewMs = operation.hours * HOUR_MS;
      }
    }
    for (const phone of [...phones, ...phones]) {
      await phone.sync();
    }

    const serverEntries = await fetchServerEntries(athlete);
    expect(new Set(Object.keys(serverEntries))).toEqual(editedIds);
    for (const phone of phones) {
      expect(getPhoneEntries(phone)).toEqual(serverEntries);
      for (const {id, updatedAt, data} of phone.acknowledgedRecords) {
        const final = serverEntries[id]!;
        expect(final.updatedAt).toBeGreaterThanOrEqual(updatedAt);
        if (final.updatedAt === updatedAt) {
          expect(final.data).toEqual(data);
        }
      }
    }
  });
  await fc.assert(property, {seed: 20270115, numRuns: 40, endOnFailure: true});
});

test('a retried upload from a fast clock does not undo a later edit', async ({server}) => {
  const {athlete, phones} = await createPhones(server);
  const [fastPhone, otherPhone] = phones;
  const date = '2027-01-15';
  await otherPhone.sync();
  await fastPhone.sync();
  fastPhone.clockSkewMs = HOUR_MS;

  await fastPhone.write({type: 'fuelLogs', id: date, data: createFuelLog({date, meals: 1})});
  await fastPhone.syncLosingResponse(1);
  await otherPhone.sync();
  await otherPhone.write({type: 'fuelLogs', id: date, data: createFuelLog({date, meals: 2})});
  await otherPhone.sync();
  await fastPhone.sync();

  expect((await fetchServerEntries(athlete))[date]?.data).toMatchObject({meals: 2});
});

test('an idle sync is one request', async ({server}) => {
  const phone = await SimulatedPhone.start(server, await createAthlete(server));
  await phone.write({type: 'fuelLogs', id: '2027-01-15', data: createFuelLog()});
  await phone.sync();
  await phone.sync();

  await phone.sync();

  expect(phone.requestCount).toBe(1);
});
