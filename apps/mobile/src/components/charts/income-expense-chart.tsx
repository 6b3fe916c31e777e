import { formatMoneyShort } from '@invoicing/domain/format-money';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { Card } from '../card';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { LegendDot } from './legend-dot';

const CHART_HEIGHT = 96;
const BAR_WIDTH = 14;
const BAR_GAP = 3;

export interface ChartMonth {
  /** A short name, such as "Jan". */
  label: string;
  incomeKobo: number;
  expensesKobo: number;
}

/** Paired bars for about six months. Pressing a month shows its amounts in the legend. */
export function IncomeExpenseChart({ months }: { months: readonly ChartMonth[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedMonth = months.find((month) => month.label === selectedLabel) ?? months.at(-1);

  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        Income and expenses
      </Text>
      <View
        style={styles.plot}
        onLayout={(event) => {
          setWidth(event.nativeEvent.layout.width);
        }}
      >
        {width > 0 && <Bars months={months} width={width} />}
        {months.map(({ label, incomeKobo, expensesKobo }) => (
          <Touchable
            key={label}
            accessibilityLabel={`${label}: income ${formatMoneyShort(incomeKobo)}, expenses ${formatMoneyShort(expensesKobo)}`}
            onPress={() => {
              setSelectedLabel(label);
            }}
            style={styles.month}
          >
            <Text
              variant={label === selectedMonth?.label ? 'captionStrong' : 'caption'}
              color={label === selectedMonth?.label ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {selectedMonth && (
        <View style={styles.legend}>
          <LegendEntry color="primary" label={`${selectedMonth.label} in`} amountKobo={selectedMonth.incomeKobo} />
          <LegendEntry
            color="expenseSeries"
            label={`${selectedMonth.label} out`}
            amountKobo={selectedMonth.expensesKobo}
          />
        </View>
      )}
    </Card>
  );
}

function Bars({ months, width }: { months: readonly ChartMonth[]; width: number }): ReactElement {
  const colors = useColors();
  const monthGap = width / months.length - 2 * BAR_WIDTH - BAR_GAP;
  const bars = months.flatMap((month) => [
    { value: month.incomeKobo, frontColor: colors.primary, spacing: BAR_GAP },
    { value: month.expensesKobo, frontColor: colors.expenseSeries, spacing: monthGap },
  ]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
      <BarChart
        data={bars}
        maxValue={Math.max(1, ...bars.map((bar) => bar.value))}
        width={width}
        height={CHART_HEIGHT}
        barWidth={BAR_WIDTH}
        barBorderRadius={4}
        initialSpacing={monthGap / 2}
        yAxisLabelWidth={0}
        yAxisExtraHeight={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}

function LegendEntry({
  color,
  label,
  amountKobo,
}: {
  color: ColorName;
  label: string;
  amountKobo: number;
}): ReactElement {
  return (
    <View style={styles.legendEntry}>
      <LegendDot color={color} />
      <Text variant="caption" color="textMuted">
        {label} <Text variant="captionStrong">{formatMoneyShort(amountKobo)}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row' },
  bars: { overflow: 'hidden', pointerEvents: 'none' },
  month: { flex: 1, minWidth: 0, alignItems: 'center', paddingTop: CHART_HEIGHT + SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
