import type {QueryClient} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Session} from '../models/account';
import {createApiClient} from '../services/api/client';
import type {BillingService} from '../services/billing';
import type {Services} from '../services/interfaces';
import {openQueryClient} from '../services/storage/queryCache';
import {createUserStorage, type UserStorage} from '../services/storage/userStorage';
import {type JournalKeyStore, openJournalKeyStore} from '../store/journalKeyStore';
import {openRecordStore} from '../store/recordStore';
import type {SessionStore} from '../store/sessionStore';
import {openSyncStore} from '../store/syncStore';
import {openValueStore, type ValueStore} from '../store/valueStore';
import {type Connection, createConnection} from './connection';
import type {SyncContext} from './syncContext';

/** Everything that belongs to one signed-in session. Nothing in it is shared between users. */
export interface UserScope extends SyncContext {
  storage: UserStorage;
  valueStore: ValueStore;
  journalKeyStore: JournalKeyStore;
  queryClient: QueryClient;
  /** `isOnline` is false while the phone has no network or the server does not answer. */
  connectivityStore: StoreApi<{isOnline: boolean}>;
  billing: BillingService;
  connection: Connection;
}

export type ScopeServices = Pick<
  Services,
  'apiUrl' | 'clock' | 'storage' | 'keystore' | 'network' | 'createBillingService'
>;

/** Loads the user's data from the phone. Aborting `signal` ends all of the scope's network work. */
export async function openUserScope(
  services: ScopeServices,
  sessionStore: SessionStore,
  {token, account}: Session,
  signal: AbortSignal,
): Promise<UserScope> {
  const storage = createUserStorage(services.storage, account.id);
  const [recordStore, syncStore, valueStore, journalKeyStore, queryClient] = await Promise.all([
    openRecordStore(storage),
    openSyncStore(storage),
    openValueStore(storage),
    openJournalKeyStore(services.keystore, account.id),
    openQueryClient(storage),
  ]);
  const connectivityStore = createStore(() => ({isOnline: true}));
  const apiClient = createApiClient({
    apiUrl: services.apiUrl,
    token,
    signal,
    onReachability: isOnline => connectivityStore.setState({isOnline}),
    onUnauthenticated() {
      const {session, end} = sessionStore.getState();
      if (session?.token === token) {
        end({hasExpired: true}).catch(console.warn);
      }
    },
  });
  const syncContext = {apiClient, clock: services.clock, recordStore, syncStore};

  return {
    ...syncContext,
    storage,
    valueStore,
    journalKeyStore,
    queryClient,
    connectivityStore,
    billing: services.createBillingService(apiClient),
    connection: createConnection({
      services,
      token,
      signal,
      syncContext,
      sessionStore,
      queryClient,
      connectivityStore,
    }),
  };
}
