import {type DehydratedState, hydrate, QueryClient} from '@tanstack/react-query';
import type {UserStorage} from './userStorage';

const QUERY_PREFIX = 'queries/';
const STALE_TIME_MS = 30_000;

type StoredQuery = DehydratedState['queries'][number];

/**
 * Opens a query client whose results survive a restart. Each query is one stored value, so a large
 * roster neither approaches Android's value size limit nor is rewritten whole on each change.
 */
export async function openQueryClient(storage: UserStorage): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Requests fail at once while offline, and the connection refetches when the server is back.
      queries: {networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  const storedQueries = await storage.readAll<StoredQuery>(QUERY_PREFIX);
  hydrate(queryClient, {queries: Object.values(storedQueries), mutations: []});

  queryClient.getQueryCache().subscribe(event => {
    const {queryHash, queryKey, state} = event.query;
    const key = QUERY_PREFIX + queryHash;
    // A failed cache write loses nothing: the server holds the data.
    if (event.type === 'removed') {
      storage.remove(key).catch(console.warn);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      storage.write({[key]: {queryHash, queryKey, state}}).catch(console.warn);
    }
  });
  return queryClient;
}
