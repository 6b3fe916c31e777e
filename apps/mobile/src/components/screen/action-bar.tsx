import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { Columns } from '../columns';
import { useBottomInset } from './use-bottom-inset';

/** The bar at the bottom of a screen. `children` are one or two buttons, the primary one last. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const paddingBottom = SPACING.md + useBottomInset();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom }]}>
      <Columns>{children}</Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
});
