import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useRefreshControl } from '../use-refresh-control';
import { useBottomInset } from './use-bottom-inset';

export interface ScrollContentProps {
  /** Defaults to true. Pass false when the screen shows no server data. */
  isRefreshable?: boolean;
  children: ReactNode;
}

/** A scrolling column with the screen margin and a gap between `children`. */
export function ScrollContent({ isRefreshable = true, children }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl();
  const paddingBottom = SPACING.xl + useBottomInset();
  return (
    <ScrollView
      refreshControl={isRefreshable ? refreshControl : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
