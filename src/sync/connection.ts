import type {QueryClient} from '@tanstack/react-query';
import type {StoreApi} from 'zustand/vanilla';
import {fetchAccount} from '../services/api/account';
import type {Services} from '../services/interfaces';
import type {SessionStore} from '../store/sessionStore';
import {createLiveEventTask, type Topic} from './liveEvents';
import {createRetryingTask} from './retryingTask';
import type {SyncContext} from './syncContext';
import {synchronize} from './synchronize';

/** Lets a burst of taps share one upload. */
const WRITE_DEBOUNCE_MS = 400;
const PROBE_DELAY_MS = 3_000;

/** Decides when the phone talks to the server. */
export interface Connection {
  /** Schedules a sync of the athlete's records. */
  requestSync(): void;
  /** Refetches the account, the records and the queries on screen. Resolves once the queries settle. */
  refresh(): Promise<void>;
}

interface ConnectionOptions {
  services: Pick<Services, 'apiUrl' | 'network'>;
  token: string;
  signal: AbortSignal;
  syncContext: SyncContext;
  sessionStore: SessionStore;
  queryClient: QueryClient;
  connectivityStore: StoreApi<{isOnline: boolean}>;
}

export function createConnection(options: ConnectionOptions): Connection {
  const {services, token, signal, syncContext, sessionStore, queryClient, connectivityStore} =
    options;

  const syncTask = createRetryingTask(async () => {
    if (sessionStore.getState().session?.account.role === 'athlete') {
      await synchronize(syncContext);
    }
  }, signal);

  const accountTask = createRetryingTask(async () => {
    const sessionBefore = sessionStore.getState().session;
    const account = await fetchAccount(syncContext.apiClient);
    if (sessionStore.getState().session === sessionBefore) {
      await sessionStore.getState().saveAccount(account);
      syncTask.request();
    } else {
      // An edit was saved while the request was in flight, so this answer may predate it.
      accountTask.request();
    }
  }, signal);

  const eventTask = createLiveEventTask({
    apiUrl: services.apiUrl,
    token,
    signal,
    onEvent: handleEvent,
    // Finds out whether the session was revoked or the server is unreachable.
    onDisconnect: () => accountTask.request(),
  });

  function refresh(): Promise<void> {
    accountTask.request();
    eventTask.request();
    return queryClient.invalidateQueries();
  }

  function handleEvent(topic: Topic): void {
    if (topic === 'ready') {
      void refresh();
    } else if (topic === 'records') {
      syncTask.request(WRITE_DEBOUNCE_MS);
    } else {
      if (topic === 'account') {
        accountTask.request();
      }
      void queryClient.invalidateQueries({queryKey: [topic]});
    }
  }

  connectivityStore.subscribe(({isOnline}, previous) => {
    if (isOnline && !previous.isOnline) {
      void refresh();
    } else if (!isOnline && previous.isOnline) {
      // The account request doubles as the probe: it retries until the server answers.
      accountTask.request(PROBE_DELAY_MS);
    }
  });

  const unsubscribe = services.network.subscribe(hasNetwork => {
    if (hasNetwork) {
      void refresh();
    } else {
      connectivityStore.setState({isOnline: false});
    }
  });
  signal.addEventListener('abort', unsubscribe);

  return {refresh, requestSync: () => syncTask.request(WRITE_DEBOUNCE_MS)};
}
