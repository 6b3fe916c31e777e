import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getErrorMessage } from '../api/error-messages';
import { useIsOnline } from '../offline/use-is-online';
import { useColors } from '../theme/use-colors';
import { EmptyState } from './empty-state';

/** The part of a TanStack Query result that the components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever `query` has data, so cached data stays visible after a failed refetch. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactElement {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="You're offline"
        message="This isn't saved on your phone yet. It will load when you're back online."
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="We couldn't load this"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', variant: 'secondary', onPress: () => void query.refetch() }}
      />
    );
  }
  return <LoadingIndicator />;
}

export function LoadingIndicator(): ReactElement {
  const colors = useColors();
  return <ActivityIndicator accessible aria-label="Loading" color={colors.primary} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { padding: 48 },
});
