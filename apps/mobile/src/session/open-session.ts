import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/api-client';
import type { ApiError } from '../api/api-error';
import { createQueryClient } from '../api/query-client';
import { subscribeToServerEvents } from '../api/server-events';
import type { Dependencies } from '../dependencies';
import { startConnectivityMonitor } from '../offline/connectivity-monitor';
import { startOutbox, type Outbox } from '../offline/outbox';
import { loadOutboxStore } from '../offline/outbox-store';
import { persistQueryCache, QUERY_CACHE_KEY } from '../offline/persist-query-cache';
import type { KeyValueStorage } from '../ports/key-value-storage';
import { createProfileStorage } from './profile-storage';
import type { Credentials } from './stored-credentials';

/** Everything that belongs to one signed-in profile. Nothing of it is shared with the next session. */
export interface Session extends Credentials {
  apiClient: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  /** This profile's storage. It survives an expired session, and sign-out erases it. */
  storage: KeyValueStorage;
  stopSession: () => void;
  eraseCache: () => Promise<void>;
  eraseAllData: () => Promise<void>;
}

export async function openSession(
  dependencies: Dependencies,
  credentials: Credentials,
  onUnauthenticated: () => void,
): Promise<Session> {
  const { token, profileId } = credentials;
  const storage = createProfileStorage(dependencies.keyValueStorage, profileId);
  const queryClient = createQueryClient();
  const store = await loadOutboxStore(storage, dependencies.files);
  const stopPersisting = await persistQueryCache(queryClient, storage, dependencies.appVersion);
  const connectivity = startConnectivityMonitor(dependencies);

  function handleSuccess(): void {
    connectivity.reportReachability(true);
  }

  function handleError({ failure }: ApiError): void {
    const hasResponse = 'status' in failure;
    connectivity.reportReachability(hasResponse);
    if (hasResponse && failure.status === 401) {
      onUnauthenticated();
    }
  }

  const apiClient = createApiClient(dependencies, { token, onSuccess: handleSuccess, onError: handleError });
  const outbox = startOutbox(dependencies, { apiClient, queryClient, store });
  const unsubscribeFromEvents = subscribeToServerEvents(dependencies, { token, queryClient, onUnauthenticated });

  return {
    ...credentials,
    apiClient,
    queryClient,
    outbox,
    storage,

    stopSession() {
      stopPersisting();
      unsubscribeFromEvents();
      outbox.stopSync();
      connectivity.stopMonitor();
      queryClient.clear();
    },

    async eraseCache() {
      await storage.removeItem(QUERY_CACHE_KEY);
      await dependencies.files.deleteDownloads();
    },

    async eraseAllData() {
      await outbox.eraseEntries();
      await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)));
      await dependencies.files.deleteDownloads();
    },
  };
}
