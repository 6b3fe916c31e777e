import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/use-has-large-text';

/** Lays out `children` in columns of equal width, or vertically when the system text is large. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const isHorizontal = !useHasLargeText();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.container, isHorizontal && styles.horizontal]}>
      {columns.map((column) => (
        <View key={column.key} style={isHorizontal && styles.column}>
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  horizontal: { flexDirection: 'row' },
  column: { flex: 1 },
});
