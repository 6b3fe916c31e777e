import type { TaxReport } from '@invoicing/contract/tax';
import { listBandLines } from '@invoicing/contract/tax-lines';
import { convertRateToPercent } from '@invoicing/domain/decimal';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import { sumAmounts } from '@invoicing/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ValueCard } from '../../components/card';
import { Footnote } from '../../components/footnote';
import { SectionHeading } from '../../components/section-heading';
import { ValueRow } from '../../components/value-row';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';

export function TaxBands({ report }: { report: TaxReport }): ReactElement | null {
  const reachedBands = report.bands.filter((band) => band.taxableKobo > 0);
  const nextBand = report.bands[reachedBands.length];
  if (reachedBands.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="How it is taxed" />
      <ValueCard>
        <BandBar amountsKobo={reachedBands.map((band) => band.taxableKobo)} />
        {listBandLines(report).map(({ label, amountKobo }) => (
          <ValueRow key={label} label={label} value={formatMoneyShort(amountKobo)} />
        ))}
      </ValueCard>
      {nextBand && (
        <Footnote>
          Taxable income above {formatMoneyShort(nextBand.lowerKobo)} is taxed at {convertRateToPercent(nextBand.rate)}
          %.
        </Footnote>
      )}
    </>
  );
}

/** Decorative: the rows under it have the same figures. */
function BandBar({ amountsKobo }: { amountsKobo: number[] }): ReactElement {
  const colors = useColors();
  const totalKobo = sumAmounts(amountsKobo);
  return (
    <View aria-hidden style={styles.bar}>
      {amountsKobo.map((amountKobo, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              flex: amountKobo / totalKobo,
              opacity: (index + 1) / amountsKobo.length,
              backgroundColor: colors.primary,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 3, marginVertical: SPACING.sm },
  segment: { minWidth: SPACING.xs, borderRadius: RADIUS.full },
});
