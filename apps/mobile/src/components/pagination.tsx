import type { ReactElement } from 'react';
import { Button } from './button';
import type { QueryState } from './query-boundary';

/** The part of a TanStack Query infinite result that the components read. */
export interface PaginatedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export function getLoadedItems<Item>(query: PaginatedQuery<Item>): Item[] {
  return query.data?.pages.flatMap((page) => page.items) ?? [];
}

export function loadNextPage(query: PaginatedQuery<unknown>): void {
  // fetchNextPage would cancel a refetch in progress and leave the loaded pages stale.
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}

/** A list's footer. Its button is the retry for an automatic load that failed or was skipped. */
export function NextPageButton({ query }: { query: PaginatedQuery<unknown> }): ReactElement | null {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label="Show more"
      variant="text"
      isLoading={query.isFetchingNextPage}
      requiresNetwork
      onPress={() => {
        loadNextPage(query);
      }}
    />
  );
}
