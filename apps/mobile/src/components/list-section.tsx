import { Fragment, type ReactElement } from 'react';
import type { ButtonProps } from './button';
import { Card, ListCard } from './card';
import { getLoadedItems, NextPageButton, type PaginatedQuery } from './pagination';
import { QueryFallback } from './query-boundary';
import { SectionHeading } from './section-heading';
import { Text } from './text';

interface ListSectionProps<Item> {
  title: string;
  action?: ButtonProps;
  query: PaginatedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyMessage: string;
}

/** Related records on a detail screen. The rows are not virtualized, so further pages load on request only. */
export function ListSection<Item extends { id: string }>({
  title,
  action,
  query,
  renderItem,
  emptyMessage,
}: ListSectionProps<Item>): ReactElement {
  const rows = getLoadedItems(query).map((item) => <Fragment key={item.id}>{renderItem(item)}</Fragment>);
  return (
    <>
      <SectionHeading title={title} action={action} />
      {!query.data && <QueryFallback query={query} />}
      {query.data && rows.length === 0 && (
        <Card>
          <Text color="textMuted">{emptyMessage}</Text>
        </Card>
      )}
      {rows.length > 0 && <ListCard>{rows}</ListCard>}
      <NextPageButton query={query} />
    </>
  );
}
