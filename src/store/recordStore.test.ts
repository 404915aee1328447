import {createCheckIn, createFuelLog, TODAY} from '../../test/factories';
import {createMemoryStorage} from '../../test/memoryStorage';
import type {RecordChange} from '../models/records';
import {createUserStorage} from '../services/storage/userStorage';
import {openRecordStore} from './recordStore';
import {findRecord, listQueuedRecords} from './recordTables';

function createCheckInChange(date = TODAY): RecordChange {
  return {type: 'checkIns', id: date, data: createCheckIn({date})};
}

function openStore(storage = createMemoryStorage(), userId = 'user-1') {
  return openRecordStore(createUserStorage(storage, userId));
}

it('keeps a write and its place in the queue across a restart', async () => {
  const storage = createMemoryStorage();
  await (await openStore(storage)).getState().write(() => [createCheckInChange()], 1000);

  const {records, tables} = (await openStore(storage)).getState();

  expect(records.get('checkIns', TODAY)).toEqual(createCheckIn());
  expect(listQueuedRecords(tables, 'checkIns')).toHaveLength(1);
});

it('shows another user none of the records', async () => {
  const storage = createMemoryStorage();
  await (await openStore(storage)).getState().write(() => [createCheckInChange()], 1000);

  const {records} = (await openStore(storage, 'user-2')).getState();

  expect(records.list('checkIns')).toEqual([]);
});

it('changes nothing when storage fails', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  storage.isFull = true;

  await expect(store.getState().write(() => [createCheckInChange()], 1000)).rejects.toThrow('full');

  expect(store.getState().records.get('checkIns', TODAY)).toBeUndefined();
});

it('stamps an edit after the previous version when the clock runs behind', async () => {
  const store = await openStore();
  await store.getState().write(() => [createCheckInChange()], 5000);

  await store.getState().write(() => [createCheckInChange()], 1000);

  expect(findRecord(store.getState().tables, 'checkIns', TODAY)?.updatedAt).toBe(5001);
});

it('stamps a derived change just after the previous version', async () => {
  const store = await openStore();
  await store.getState().write(() => [createCheckInChange()], 1000);

  await store.getState().write(() => [{...createCheckInChange(), isDerived: true}], 5000);

  expect(findRecord(store.getState().tables, 'checkIns', TODAY)?.updatedAt).toBe(1001);
});

it('derives overlapping writes from each other', async () => {
  const store = await openStore();
  const addCup = () =>
    store.getState().write(records => {
      const waterCups = (records.get('fuelLogs', TODAY)?.waterCups ?? 0) + 1;
      return [{type: 'fuelLogs', id: TODAY, data: createFuelLog({waterCups})}];
    }, 1000);

  await Promise.all([addCup(), addCup(), addCup()]);

  expect(store.getState().records.get('fuelLogs', TODAY)?.waterCups).toBe(3);
});

it('rewrites only the month of the changed record', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  await store.getState().write(() => [createCheckInChange('2026-12-31')], 1000);
  const setMany = jest.spyOn(storage, 'setMany');

  await store.getState().write(() => [createCheckInChange()], 2000);

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['users/user-1/records/checkIns/2027-01'],
  ]);
});

it('erases the content of a deleted record from storage', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  await store.getState().write(() => [createCheckInChange()], 1000);

  await store.getState().write(() => [{type: 'checkIns', id: TODAY, data: null}], 2000);

  expect([...storage.values.values()].join()).not.toContain('physical');
});
