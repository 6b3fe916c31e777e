import type { Endpoint } from '@invoicing/contract/endpoint';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { isTransientError } from './api-error';
import { buildPath, type RequestInput } from './endpoint-input';

/** Server events mark data as stale. This limit covers what changes without one, such as an invoice becoming overdue. */
const STALE_TIME_MS = 5 * 60_000;
const MAX_RETRY_COUNT = 2;

const recordSchema = z.object({ id: z.string().optional(), year: z.int().optional() });

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the persisted cache, which is all that an offline start can show.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      mutations: {
        // The default mode pauses a mutation while offline and sends it later. A transfer must never be queued.
        networkMode: 'always',
        // The variables can hold a PIN or an identity number.
        gcTime: 0,
      },
    },
  });
}

export function getQueryKey(endpoint: Endpoint, input: RequestInput): QueryKey {
  return [endpoint.url, buildPath(endpoint, input)];
}

/** Stores `record` as the result of `endpoint`, whose only parameter, if any, is the record's id or year. */
export function cacheRecord(queryClient: QueryClient, endpoint: Endpoint, record: unknown): void {
  queryClient.setQueryData(getQueryKey(endpoint, { params: recordSchema.safeParse(record).data }), record);
}
