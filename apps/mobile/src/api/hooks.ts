import type { Endpoint } from '@invoicing/contract/endpoint';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { z } from 'zod';
import type { EndpointInput } from './endpoint-input';
import { invalidateQueries } from './invalidation';
import type { EndpointResult } from './parse-response';
import { cacheRecord, getQueryKey } from './query-client';
import { useApiClient } from './use-api-client';

export type ApiQuery<E extends Endpoint> = UseQueryResult<EndpointResult<E>>;
export type ApiList<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<EndpointResult<E>>>;
export type ApiMutation<E extends Endpoint> = UseMutationResult<EndpointResult<E>, Error, EndpointInput<E>>;

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'refetchInterval' | 'retry' | 'staleTime'
>;

const pageSchema = z.object({ nextCursor: z.string().nullable() });

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: QueryOptions<EndpointResult<E>>,
): ApiQuery<E> {
  const apiClient = useApiClient();
  return useQuery({
    ...options,
    queryKey: getQueryKey(endpoint, input),
    queryFn: ({ signal }) => apiClient.request(endpoint, input, { signal }),
    // Covered screens and other tabs stay mounted. On a metered network, they refetch only when they are shown again.
    subscribed: useIsFocused(),
  });
}

/** Reads a keyset-paginated endpoint. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: { enabled: boolean },
): ApiList<E> {
  const apiClient = useApiClient();
  return useInfiniteQuery<EndpointResult<E>, Error, InfiniteData<EndpointResult<E>>, QueryKey, string | null>({
    ...options,
    queryKey: [...getQueryKey(endpoint, input), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      apiClient.request(endpoint, { ...input, query: { ...input.query, cursor: pageParam } }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => pageSchema.parse(page).nextCursor,
    subscribed: useIsFocused(),
  });
}

/**
 * Sends a write and marks the cached data as stale.
 * `cacheAs` is the GET endpoint that returns the same record, whose screen then shows the result at once.
 */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options?: { cacheAs: Endpoint & { schema: Pick<E['schema'], 'response'> } },
): ApiMutation<E> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => apiClient.request(endpoint, input),
    onSuccess(record) {
      if (options) {
        cacheRecord(queryClient, options.cacheAs, record);
      }
    },
    // Also after a failure: a write that timed out may have been applied, and a conflict means that the cache is old.
    onSettled: () => void invalidateQueries(queryClient),
  });
}
