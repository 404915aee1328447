import {createTestServices} from '../../test/createTestServices';
import {createCheckIn, createFuelLog, NOW, TODAY} from '../../test/factories';
import {type FakeRoutes, installFakeApi, Refusal} from '../../test/fakeApi';
import {acceptWrite, createSyncRoutes, createSyncState} from '../../test/fakeSyncRoutes';
import {createApiClient} from '../services/api/client';
import {createUserStorage} from '../services/storage/userStorage';
import {openRecordStore} from '../store/recordStore';
import {listQueuedRecords} from '../store/recordTables';
import {openSyncStore} from '../store/syncStore';
import {getCorrectedTime} from './syncContext';
import {synchronize} from './synchronize';

async function createPhone(routes: FakeRoutes = {}) {
  const api = installFakeApi({...createSyncRoutes(), ...routes});
  const {apiUrl, clock, storage} = createTestServices();
  const userStorage = createUserStorage(storage, 'user-1');
  const recordStore = await openRecordStore(userStorage);
  const context = {
    apiClient: createApiClient({apiUrl}),
    clock,
    recordStore,
    syncStore: await openSyncStore(userStorage),
  };
  return {
    api,
    context,
    storage,
    saveCheckIn: (checkIn = createCheckIn()) =>
      recordStore
        .getState()
        .write(() => [{type: 'checkIns', id: checkIn.date, data: checkIn}], 1000),
    getQueue: () => listQueuedRecords(recordStore.getState().tables, 'checkIns'),
    getCheckIn: () => recordStore.getState().records.get('checkIns', TODAY),
    getUploads: () => api.requests.filter(({route}) => route === 'PUT /records/checkIns'),
  };
}

it('removes an acknowledged write from the queue', async () => {
  const phone = await createPhone();
  await phone.saveCheckIn();

  await synchronize(phone.context);

  expect(phone.getQueue()).toEqual([]);
});

it('keeps an edit queued that was made while its upload was in flight', async () => {
  const phone = await createPhone({
    'PUT /records/checkIns': async ({body}) => {
      await phone.saveCheckIn(createCheckIn({physical: 5}));
      return {results: body.records.map(acceptWrite)};
    },
  });
  await phone.saveCheckIn();

  await synchronize(phone.context);

  expect(phone.getQueue()).toMatchObject([{record: {data: {physical: 5}}}]);
});

it('keeps a rejected record without sending it again', async () => {
  const phone = await createPhone({
    'PUT /records/checkIns': ({body}) => ({
      results: [{...body.records[0], record: null, error: {code: 'validation_failed'}}],
    }),
  });
  await phone.saveCheckIn();

  await synchronize(phone.context);
  await synchronize(phone.context);

  expect(phone.getQueue()).toMatchObject([{record: {isRejected: true, data: createCheckIn()}}]);
  expect(phone.getUploads()).toHaveLength(1);
});

it('does not overwrite a newer queued write with a download', async () => {
  const olderRecord = {id: TODAY, version: 1, updatedAt: 999, data: createCheckIn({physical: 1})};
  const phone = await createPhone({
    'GET /sync/state': () => createSyncState({checkIns: 1}),
    'GET /records/checkIns': async () => {
      await phone.saveCheckIn(createCheckIn({physical: 5}));
      return {records: [olderRecord], hasMore: false};
    },
  });

  await synchronize(phone.context);

  expect(phone.getCheckIn()?.physical).toBe(5);
});

it('uploads everything again after the server was restored', async () => {
  const phone = await createPhone();
  await phone.saveCheckIn();
  await synchronize(phone.context);
  phone.api.routes['GET /sync/state'] = () => createSyncState({}, 'epoch-2');

  await synchronize(phone.context);

  expect(phone.getUploads()[1]?.body.records).toMatchObject([{id: TODAY, updatedAt: 1000}]);
});

it('keeps the queue while a parent has not consented', async () => {
  const phone = await createPhone({
    'PUT /records/checkIns': () => {
      throw new Refusal('consent_required');
    },
  });
  await phone.saveCheckIn();

  await synchronize(phone.context);

  expect(phone.getQueue()).toHaveLength(1);
  expect(phone.getQueue()[0]?.record.isRejected).toBeUndefined();
});

it('downloads recent days before older history on a new phone', async () => {
  const phone = await createPhone({'GET /sync/state': () => createSyncState({checkIns: 900})});

  await synchronize(phone.context);

  const downloads = phone.api.requests.filter(({route}) => route === 'GET /records/checkIns');
  expect(downloads.map(({params}) => params.fromDate)).toEqual(['2027-01-01', undefined]);
});

it('corrects a skewed clock by the time of the server', async () => {
  const phone = await createPhone();
  phone.context.clock.offsetMs = 3_600_000;

  await synchronize(phone.context);

  expect(getCorrectedTime(phone.context)).toBe(Date.parse(NOW));
});

it('downloads badges before the records that earn them', async () => {
  const phone = await createPhone({
    'GET /sync/state': () => createSyncState({checkIns: 1, badges: 2}),
  });
  await phone.context.syncStore.getState().saveCheckpoint({hasFullHistory: true});

  await synchronize(phone.context);

  const routes = phone.api.requests.map(request => request.route);
  expect(routes.slice(1, 3)).toEqual(['GET /records/badges', 'GET /records/checkIns']);
});

it('uploads the whole queue although storage is full', async () => {
  const phone = await createPhone();
  await phone.saveCheckIn();
  const {write} = phone.context.recordStore.getState();
  await write(() => [{type: 'fuelLogs', id: TODAY, data: createFuelLog()}], 1000);
  phone.storage.isFull = true;

  await expect(synchronize(phone.context)).rejects.toThrow('The storage is full.');

  expect(phone.api.requests.map(({route}) => route)).toEqual([
    'GET /sync/state',
    'PUT /records/checkIns',
    'PUT /records/fuelLogs',
  ]);
});

it('keeps its clock correction when a proxy answers with an HTML page', async () => {
  const phone = await createPhone({'GET /sync/state': () => '<html>Back soon</html>'});

  await expect(synchronize(phone.context)).rejects.toMatchObject({code: 'unreachable'});

  expect(getCorrectedTime(phone.context)).toBe(Date.parse(NOW));
});
