import {setTimeout as sleep} from 'node:timers/promises';
import {act, render, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {installSession} from '../dev/installSession';
import {App} from '../src/App';
import type {Account} from '../src/models/account';
import type {RecordChange, RecordReader} from '../src/models/records';
import {createUserStorage} from '../src/services/storage/userStorage';
import {openRecordStore} from '../src/store/recordStore';
import {openSyncStore} from '../src/store/syncStore';
import {createTestServices, type TestServices} from './createTestServices';
import {createAccount} from './factories';
import {type FakeApi, type FakeRoutes, installFakeApi} from './fakeApi';

export interface RenderAppOptions {
  /** The signed-in account, an athlete by default. Null starts from whatever storage holds. */
  account?: Account | null;
  /** Records that are already on the phone and on the server. */
  records?: RecordChange[];
  journalSecret?: string;
  /** Without routes, the app is offline. */
  routes?: FakeRoutes;
  services?: TestServices;
}

export interface RenderedApp {
  services: TestServices;
  api: FakeApi;
  /** Reads what is in storage, as the app would after a restart. */
  readStoredRecords(): Promise<RecordReader>;
}

/** On each tab change, the navigator runs a mocked 16 ms animation and updates 32 ms later. */
export function flushTabNavigator(): Promise<void> {
  return act(async () => {
    await sleep(16);
    await sleep(32);
  });
}

/** Renders the whole app, with its real stores and navigation, over fake services. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const {account = createAccount(), records = [], services = createTestServices()} = options;
  const storage = createUserStorage(services.storage, (account ?? createAccount()).id);
  const api = installFakeApi(options.routes);

  if (account) {
    await installSession(services, {token: `token-${account.id}`, account}, options.journalSecret);
    const {commit} = (await openRecordStore(storage)).getState();
    await commit(() =>
      records.map(({type, id, data}) => ({type, id, record: {updatedAt: 1, data}})),
    );
    await (await openSyncStore(storage)).getState().saveCheckpoint({hasFullHistory: true});
  }

  jest.mocked(services.display.hideLaunchScreen).mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.display.hideLaunchScreen).toHaveBeenCalled());
  await flushTabNavigator();

  return {
    services,
    api,
    readStoredRecords: async () => (await openRecordStore(storage)).getState().records,
  };
}

/** Tells the app that it has returned to the foreground. */
export function resumeApp(): Promise<void> {
  return act(async () => {
    const {calls, results} = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([eventName, listener], index) => {
      const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
      if (eventName === 'change' && !isRemoved) {
        listener('active');
      }
    });
  });
}
