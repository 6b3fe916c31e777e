import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { RowDivider, useCardStyle } from './card';
import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { getLoadedItems, loadNextPage, NextPageButton, type PaginatedQuery } from './pagination';
import { QueryFallback } from './query-boundary';
import { useBottomInset } from './screen/use-bottom-inset';
import { useRefreshControl } from './use-refresh-control';

interface PaginatedListProps<Item> {
  query: PaginatedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement | null;
  /** Scrolls with the rows, and stays mounted while `query` loads, so a search field in it keeps its focus. */
  header?: ReactNode;
}

export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PaginatedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingBottom = FLOATING_BUTTON_CLEARANCE + useBottomInset();
  const items = getLoadedItems(query);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={<NextPageButton query={query} />}
      onEndReached={() => {
        loadNextPage(query);
      }}
      onEndReachedThreshold={1}
      // By default FlashList keeps the scroll anchor, which hides a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom }}
    />
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Virtualized rows have no common parent view, so each draws its own part of the card's border. */
function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View style={[useCardStyle(), !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
