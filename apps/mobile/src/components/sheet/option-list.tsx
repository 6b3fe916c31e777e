import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { Avatar } from '../avatar';
import { RowDivider } from '../card';
import { Icon } from '../icon';
import type { Option } from '../option';
import { loadNextPage, NextPageButton, type PaginatedQuery } from '../pagination';
import { QueryFallback } from '../query-boundary';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: unknown;
  onSelect: (value: Value) => void;
  /** Stays above the list while it scrolls. */
  header?: ReactNode;
  emptyMessage?: string;
  /** The source of `options`, when they are paginated. */
  query?: PaginatedQuery<unknown>;
}

export function OptionList<Value>({
  options,
  selectedValue,
  onSelect,
  header,
  emptyMessage = 'Nothing matches your search.',
  query,
}: OptionListProps<Value>): ReactElement {
  const emptyText = (
    <Text color="textMuted" align="center" style={styles.emptyText}>
      {emptyMessage}
    </Text>
  );

  return (
    <>
      {header ? <View style={styles.header}>{header}</View> : null}
      <FlatList
        role="radiogroup"
        data={options}
        renderItem={({ item }) => (
          <OptionRow option={item} isSelected={item.value === selectedValue} onSelect={onSelect} />
        )}
        initialNumToRender={15}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={query && !query.data ? <QueryFallback query={query} /> : emptyText}
        ListFooterComponent={query && <NextPageButton query={query} />}
        onEndReached={() => {
          if (query) {
            loadNextPage(query);
          }
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      />
    </>
  );
}

interface OptionRowProps<Value> {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function OptionRow<Value>({ option, isSelected, onSelect }: OptionRowProps<Value>): ReactElement {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={option.label}
      accessibilityHint={option.description ?? undefined}
      aria-checked={isSelected}
      onPress={() => {
        onSelect(option.value);
      }}
      style={styles.row}
    >
      {option.avatar && <Avatar {...option.avatar} />}
      <View style={styles.rowText}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{option.label}</Text>
        {option.description ? (
          <Text variant="caption" color="textMuted">
            {option.description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  options: { paddingBottom: SPACING.sm },
  emptyText: { padding: SPACING.xxl },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  rowText: { flex: 1 },
});
