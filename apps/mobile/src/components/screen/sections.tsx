import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

/** Keeps `children` mounted while hidden, so that their queries run in parallel with the screen's main query. */
export function Sections({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactElement {
  return <View style={isVisible ? styles.visible : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
  visible: { gap: SPACING.md },
  hidden: { display: 'none' },
});
