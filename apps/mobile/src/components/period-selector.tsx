import { getDateParts, type Period } from '@invoicing/domain/dates';
import { getMonthName } from '@invoicing/domain/format-date';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { Chip } from './filter-chips';
import { getToday } from './format-day';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Sheet } from './sheet/sheet';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_YEAR = 2000;
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function getCurrentMonth(): Required<Period> {
  const { year, month } = getDateParts(getToday());
  return { year, month };
}

export function formatPeriod({ year, month }: Period): string {
  return month === undefined ? String(year) : `${getMonthName(month)} ${year}`;
}

interface SelectorProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A compact button that opens a sheet for choosing a month or a whole year. */
export function PeriodSelector({ value, onChange }: SelectorProps<Period>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function toggleSheet(): void {
    setIsOpen(!isOpen);
  }

  function selectPeriod(period: Period): void {
    setIsOpen(false);
    onChange(period);
  }

  return (
    <>
      <Touchable accessibilityLabel={`Period, ${formatPeriod(value)}`} onPress={toggleSheet} style={styles.button}>
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
          {formatPeriod(value)}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </Touchable>
      {isOpen && (
        <Sheet title="Choose a period" onClose={toggleSheet}>
          <PeriodGrid value={value} onChange={selectPeriod} />
        </Sheet>
      )}
    </>
  );
}

function PeriodGrid({ value, onChange }: SelectorProps<Period>): ReactElement {
  const [year, setYear] = useState(value.year);
  return (
    <ScrollView contentContainerStyle={styles.sheetContent}>
      <YearSelector value={year} onChange={setYear} />
      <View role="radiogroup" style={styles.grid}>
        {[...MONTHS, undefined].map((month) => (
          <View key={month ?? 'year'} style={styles.cell}>
            <Chip
              label={month === undefined ? `All of ${year}` : getMonthName(month).slice(0, 3)}
              isSelected={year === value.year && month === value.month}
              onPress={() => {
                onChange({ year, month });
              }}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

/** Steps through the years up to the current one. */
export function YearSelector({ value, onChange }: SelectorProps<number>): ReactElement {
  return (
    <View style={styles.yearSelector}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Previous year"
        isDisabled={value <= MIN_YEAR}
        onPress={() => {
          onChange(value - 1);
        }}
      />
      <Text variant="subheading" isTabular aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel="Next year"
        isDisabled={value >= getCurrentMonth().year}
        onPress={() => {
          onChange(value + 1);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  sheetContent: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '30%' },
  yearSelector: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
