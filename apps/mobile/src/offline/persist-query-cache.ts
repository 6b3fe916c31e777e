import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { keepFirstPages } from '../api/keep-first-pages';
import type { KeyValueStorage } from '../ports/key-value-storage';

export const QUERY_CACHE_KEY = 'query-cache';

/** Android's AsyncStorage cannot read a value above 2 MB, and shares 6 MB between the cache and the outbox. */
const MAX_CACHE_SIZE_BYTES = 900_000;
const MAX_PAGE_COUNT = 2;

type PersistedQuery = DehydratedState['queries'][number];

function prepareQuery(query: PersistedQuery): PersistedQuery {
  const data = keepFirstPages(query.state.data, MAX_PAGE_COUNT);
  // A restored query has missed the events of the time in between, so it starts stale.
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** Keeps the most recently fetched queries that fit in MAX_CACHE_SIZE_BYTES. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(prepareQuery)
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_SIZE_BYTES;
  for (const query of newestFirst) {
    const sizeBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (sizeBytes <= remainingBytes) {
      queries.push(query);
      remainingBytes -= sizeBytes;
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores `queryClient` from `storage` and saves its later changes. Resolves to the function that stops saving. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  appVersion: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
    // The persister throttles its writes. A late one would recreate the cache after sign-out has erased it.
    storage: { ...storage, setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)) },
  });
  const options = { queryClient, persister, buster: appVersion };

  // The persister deletes a cache that it cannot read, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    // By default a query whose refetch failed is left out, although its data is what an offline start needs.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
