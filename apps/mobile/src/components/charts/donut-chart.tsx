import { formatMoneyShort } from '@invoicing/domain/format-money';
import { sumAmounts } from '@invoicing/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { useHasLargeText } from '../../theme/use-has-large-text';
import { Card } from '../card';
import { Text } from '../text';
import { formatCompactNaira } from './format-compact-naira';
import { LegendDot } from './legend-dot';

const OUTER_RADIUS = 54;
const INNER_RADIUS = 39;
const SLICE_COLORS: ColorName[] = [
  'primary',
  'expenseSeries',
  'blueSeries',
  'violetSeries',
  'pinkSeries',
  'cyanSeries',
];

/** The longest amount that leaves room for a label when the legend is beside the donut. */
const MAX_INLINE_AMOUNT_LENGTH = 11;

interface DonutChartProps {
  /** Names the total in the center, such as "Spent". */
  totalLabel: string;
  /** Largest first. Slices after the sixth are gray. */
  slices: readonly { label: string; amountKobo: number }[];
}

/** The legend is the chart's text equivalent. */
export function DonutChart({ totalLabel, slices }: DonutChartProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const totalKobo = sumAmounts(slices.map((slice) => slice.amountKobo));
  const entries = slices.map((slice, index) => ({
    ...slice,
    amountText: formatMoneyShort(slice.amountKobo),
    color: SLICE_COLORS[index] ?? 'graySeries',
  }));
  const isHorizontal = !hasLargeText && entries.every((entry) => entry.amountText.length <= MAX_INLINE_AMOUNT_LENGTH);

  return (
    <Card>
      <View style={[styles.chart, isHorizontal && styles.horizontalChart]}>
        <View accessible role="img" aria-label={`${totalLabel} ${formatMoneyShort(totalKobo)}`} style={styles.donut}>
          <PieChart
            donut
            data={entries.map((entry) => ({ value: entry.amountKobo, color: colors[entry.color] }))}
            radius={OUTER_RADIUS}
            innerRadius={INNER_RADIUS}
            innerCircleColor={colors.surface}
          />
          <View style={[StyleSheet.absoluteFill, styles.total]}>
            <Text variant="caption" color="textMuted" allowFontScaling={false}>
              {totalLabel}
            </Text>
            <Text variant="bodyStrong" allowFontScaling={false}>
              {formatCompactNaira(totalKobo)}
            </Text>
          </View>
        </View>
        <View style={[styles.legend, isHorizontal && styles.horizontalLegend]}>
          {entries.map((entry, index) => (
            <View key={index} accessible style={styles.legendEntry}>
              <LegendDot color={entry.color} />
              <Text variant="caption" color="textMuted" style={styles.legendLabel}>
                {entry.label}
              </Text>
              <Text variant="captionStrong" isTabular>
                {entry.amountText}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.lg },
  horizontalChart: { flexDirection: 'row', alignItems: 'center' },
  donut: { alignSelf: 'center', width: 2 * OUTER_RADIUS, height: 2 * OUTER_RADIUS },
  total: { alignItems: 'center', justifyContent: 'center' },
  legend: { gap: SPACING.sm },
  horizontalLegend: { flex: 1 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendLabel: { flex: 1 },
});
