import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';

interface CardProps {
  children: ReactNode;
}

export function useCardStyle(): ViewStyle {
  const colors = useColors();
  return { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, borderRadius: RADIUS.card };
}

export function Card({ children }: CardProps): ReactElement {
  return <View style={[useCardStyle(), styles.card]}>{children}</View>;
}

/** A card of ValueRow children. */
export function ValueCard({ children }: CardProps): ReactElement {
  return <View style={[useCardStyle(), styles.valueCard]}>{children}</View>;
}

/** A card of ListRow children, with a divider between them. Unbounded lists use PaginatedList. */
export function ListCard({ children }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={useCardStyle()}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function RowDivider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md },
  valueCard: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
