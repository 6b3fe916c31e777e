import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/use-colors';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, accessibilityLabel, color = 'primary' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const filledFraction = fraction > 0 ? Math.min(fraction, 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledFraction * 100)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { flex: filledFraction, backgroundColor: colors[color] }]} />
      <View style={{ flex: 1 - filledFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', alignSelf: 'stretch', borderRadius: RADIUS.full },
  fill: { borderRadius: RADIUS.full },
});
