import type { ReactNode } from 'react';
import { QueryFallback, type QueryBoundaryProps } from '../query-boundary';
import { DetailScreen } from './detail-screen';

interface QueryScreenProps<Data> extends QueryBoundaryProps<Data> {
  /** The header's title until `query` has data. */
  title: string;
}

/** A QueryBoundary whose `children` render a whole screen, such as a DetailScreen or a FormScreen. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <DetailScreen title={title}>
      <QueryFallback query={query} />
    </DetailScreen>
  );
}
