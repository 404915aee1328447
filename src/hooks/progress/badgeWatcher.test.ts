import {createCheckInRecords} from '../../../test/checkInRecords';
import {createTestServices} from '../../../test/createTestServices';
import {createRoutineItem, NOW, TODAY} from '../../../test/factories';
import {listDates, listDatesEndingOn} from '../../domain/calendar';
import * as streak from '../../domain/streak';
import type {RecordChange} from '../../models/records';
import {createUserStorage} from '../../services/storage/userStorage';
import {openRecordStore} from '../../store/recordStore';
import {openValueStore} from '../../store/valueStore';
import {type BadgeContext, UNCELEBRATED_KINDS_NAME, watchBadges} from './badgeWatcher';

const PRIOR_DATES = ['2027-01-13', '2027-01-14'];

const HABIT_RECORDS: RecordChange[] = [
  {type: 'routineItems', id: 'habit', data: createRoutineItem()},
  ...PRIOR_DATES.map(date => createTick(date)),
];

function createTick(date: string, done = true): RecordChange {
  return {type: 'routineLogs', id: `habit:${date}`, data: {itemId: 'habit', date, done}};
}

/** Memory storage resolves in microtasks, which all run before the next macrotask. */
function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

async function startPhone(records: RecordChange[], {hasFullHistory = true} = {}) {
  const {storage, clock} = createTestServices();
  const userStorage = createUserStorage(storage, 'athlete');
  const recordStore = await openRecordStore(userStorage);
  const valueStore = await openValueStore(userStorage);
  const context: BadgeContext = {
    ...{recordStore, valueStore, clock, hasFullHistory, today: TODAY},
    writeRecords: createChanges =>
      recordStore
        .getState()
        .write(createChanges, 2)
        .then(() => true),
  };

  async function download(changes: RecordChange[]) {
    await recordStore
      .getState()
      .commit(() => changes.map(({type, id, data}) => ({type, id, record: {updatedAt: 1, data}})));
    await flushPromises();
  }

  await download(records);
  const stopWatching = watchBadges(context);
  await flushPromises();

  return {
    download,
    async write(changes: RecordChange[]) {
      await context.writeRecords(() => changes);
      await flushPromises();
    },
    async finishDownload() {
      stopWatching();
      watchBadges({...context, hasFullHistory: true});
      await flushPromises();
    },
    listBadges: () => recordStore.getState().records.list('badges'),
    listKinds: () =>
      recordStore
        .getState()
        .records.list('badges')
        .map(badge => badge.kind),
    listUncelebratedKinds: () => valueStore.getState().values[UNCELEBRATED_KINDS_NAME] ?? [],
  };
}

afterEach(() => jest.restoreAllMocks());

it('awards and celebrates the third check-in in a row', async () => {
  const phone = await startPhone(createCheckInRecords(PRIOR_DATES));

  await phone.write(createCheckInRecords([TODAY]));

  expect(phone.listBadges()).toEqual([{id: 'checkIn:3', kind: 'checkIn:3', earnedAt: NOW}]);
  expect(phone.listUncelebratedKinds()).toEqual(['checkIn:3']);
});

it('awards a habit its own badge', async () => {
  const phone = await startPhone(HABIT_RECORDS);

  await phone.write([createTick(TODAY)]);

  expect(phone.listKinds()).toEqual(['habit:3']);
});

it('keeps a badge when the tick that earned it is undone', async () => {
  const phone = await startPhone(HABIT_RECORDS);
  await phone.write([createTick(TODAY)]);

  await phone.write([createTick(TODAY, false)]);

  expect(phone.listKinds()).toEqual(['habit:3']);
});

it('does not award a badge again for a later streak', async () => {
  const badge = {kind: 'checkIn:3', earnedAt: '2027-01-03T17:00:00.000Z'};
  const phone = await startPhone([
    {type: 'badges', id: badge.kind, data: badge},
    ...createCheckInRecords(PRIOR_DATES),
  ]);

  await phone.write(createCheckInRecords([TODAY]));

  expect(phone.listBadges()).toMatchObject([badge]);
  expect(phone.listUncelebratedKinds()).toEqual([]);
});

it('awards a badge when a late sync repairs a streak that has ended', async () => {
  const phone = await startPhone(createCheckInRecords(['2027-01-02', '2027-01-04']));

  await phone.download(createCheckInRecords(['2027-01-03']));

  expect(phone.listUncelebratedKinds()).toEqual(['checkIn:3']);
});

it('awards a badge when late time away joins two streaks', async () => {
  const phone = await startPhone(createCheckInRecords(['2027-01-02', '2027-01-03', '2027-01-06']));

  await phone.download([
    {type: 'awayPeriods', id: 'trip', data: {startDate: '2027-01-04', endDate: '2027-01-05'}},
  ]);

  expect(phone.listKinds()).toEqual(['checkIn:3']);
});

it('does not scan the history for a tick of today', async () => {
  const phone = await startPhone(HABIT_RECORDS);
  const calculateHabitStreak = jest.spyOn(streak, 'calculateHabitStreak');

  await phone.write([createTick(TODAY)]);

  expect(calculateHabitStreak).not.toHaveBeenCalled();
});

describe('on a new phone', () => {
  it('awards nothing while the history downloads', async () => {
    const phone = await startPhone([], {hasFullHistory: false});

    await phone.download(createCheckInRecords(listDatesEndingOn(TODAY, 7)));

    expect(phone.listKinds()).toEqual([]);
  });

  it('awards only the badge that the athlete has just earned before the download ends', async () => {
    const records = createCheckInRecords(listDates('2027-01-09', '2027-01-14'));
    const phone = await startPhone(records, {hasFullHistory: false});

    await phone.write(createCheckInRecords([TODAY]));

    expect(phone.listKinds()).toEqual(['checkIn:7']);
  });

  it('adds old missing badges without a celebration', async () => {
    const phone = await startPhone([], {hasFullHistory: false});
    await phone.download(createCheckInRecords(listDates('2027-01-01', '2027-01-07')));

    await phone.finishDownload();

    expect(phone.listKinds()).toEqual(['checkIn:3', 'checkIn:7']);
    expect(phone.listUncelebratedKinds()).toEqual([]);
  });
});
