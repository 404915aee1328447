import {RECORD_TYPES, type RecordChange} from '../src/models/records';
import type {RecordWrite, SyncState} from '../src/services/api/records';
import {createAccount, NOW} from './factories';
import {type FakeRoutes, refuseOtherRoutes} from './fakeApi';

export function createSyncState(
  versions: Partial<SyncState['versions']> = {},
  syncEpoch = 'epoch-1',
): SyncState {
  const emptyVersions = Object.fromEntries(RECORD_TYPES.map(type => [type, 0]));
  return {
    syncEpoch,
    serverTime: Date.parse(NOW),
    versions: {...emptyVersions, ...versions} as SyncState['versions'],
  };
}

export function acceptWrite({id, mutationId, updatedAt, data}: RecordWrite): unknown {
  return {id, mutationId, record: {id, version: 1, updatedAt, data}, error: null};
}

/** Returns the routes of a server that accepts every upload and has nothing to download. */
export function createSyncRoutes(): FakeRoutes {
  const routes: FakeRoutes = {'GET /sync/state': () => createSyncState()};
  for (const type of RECORD_TYPES) {
    routes[`PUT /records/${type}`] = ({body}) => ({results: body.records.map(acceptWrite)});
    routes[`GET /records/${type}`] = () => ({records: [], hasMore: false});
  }
  return routes;
}

/** Returns the routes of a server that holds `change` from another phone, made a minute before NOW. */
export function createRemoteChangeRoutes({type, id, data}: RecordChange): FakeRoutes {
  const record = {id, data, version: 1, updatedAt: Date.parse(NOW) - 60_000};
  function resolveWrite(write: RecordWrite): unknown {
    const isOlder = write.id === id && write.updatedAt < record.updatedAt;
    return isOlder ? {id, mutationId: write.mutationId, record, error: null} : acceptWrite(write);
  }
  return refuseOtherRoutes({
    ...createSyncRoutes(),
    'GET /account': () => createAccount(),
    'GET /sync/state': () => createSyncState({[type]: 1}),
    [`GET /records/${type}`]: () => ({records: [record], hasMore: false}),
    [`PUT /records/${type}`]: ({body}) => ({results: body.records.map(resolveWrite)}),
  });
}
