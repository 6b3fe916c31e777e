import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { Text } from '../text';
import { OfflineBanner } from './offline-banner';

interface TabScreenProps {
  title: string;
  /** An IconButton or a PeriodSelector. */
  headerRight?: ReactNode;
  /** A PaginatedList or a ScrollContent, then an optional FloatingButton. */
  children: ReactNode;
}

export function TabScreen({ title, headerRight, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <OfflineBanner />
      <View style={styles.header}>
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        {headerRight}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
});
