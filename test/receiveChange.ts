import {waitFor} from '@testing-library/react-native';
import type {RecordChange} from '../src/models/records';
import {createRemoteChangeRoutes} from './fakeSyncRoutes';
import {type RenderedApp, resumeApp} from './renderApp';
import {flushDeferredUpdates} from './userActions';

/** Brings the app online, and waits until it has stored `change` from another phone. */
export async function receiveChange(app: RenderedApp, change: RecordChange): Promise<void> {
  app.api.routes = createRemoteChangeRoutes(change);
  await resumeApp();
  await waitFor(async () =>
    expect((await app.readStoredRecords()).get(change.type, change.id) ?? null).toEqual(
      change.data,
    ),
  );
  await flushDeferredUpdates();
}
