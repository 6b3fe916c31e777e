import { getLagosDate, getLagosTime } from '@invoicing/domain/dates';
import { formatShortDate } from '@invoicing/domain/format-date';
import { notifyManager, type Query, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../offline/use-is-online';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { getToday } from '../format-day';
import { Icon } from '../icon';
import { Text } from '../text';

/** The key of an API query starts with its URL. */
function hasServerData({ queryKey, state }: Query): boolean {
  return String(queryKey[0]).startsWith('/') && state.data !== undefined;
}

/** Returns the time of the oldest data on the focused screen, or null when it shows none. */
function useDataUpdatedAtMs(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const subscribeToCache = useCallback(
    // The cache also emits during a render, so the listener is deferred.
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  return useSyncExternalStore(subscribeToCache, () => {
    const queries = queryCache.findAll({ type: 'active', predicate: hasServerData });
    return queries.length === 0 ? null : Math.min(...queries.map((query) => query.state.dataUpdatedAt));
  });
}

function formatUpdateTime(updatedAt: Date): string {
  const updatedDate = getLagosDate(updatedAt);
  const today = getToday();
  return updatedDate === today ? getLagosTime(updatedAt) : formatShortDate(updatedDate, today);
}

export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : <BannerContent />;
}

function BannerContent(): ReactElement {
  const colors = useColors();
  const updatedAtMs = useDataUpdatedAtMs();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.text}>
        {updatedAtMs === null
          ? 'Offline'
          : `Offline · showing saved data from ${formatUpdateTime(new Date(updatedAtMs))}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
