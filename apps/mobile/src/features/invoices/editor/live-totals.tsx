import { invoicePricingSchema } from '@invoicing/contract/invoice-fields';
import { formatMoney, formatMoneyShort } from '@invoicing/domain/format-money';
import { type AmountLine, listTotalLines } from '@invoicing/domain/invoice-lines';
import { calculateInvoiceTotals, findPricingError } from '@invoicing/domain/invoice-totals';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/format-text';
import { Text } from '../../../components/text';
import { ValueRow } from '../../../components/value-row';
import { SPACING } from '../../../theme/metrics';
import type { InvoiceForm } from './invoice-form';

/** Returns null while a number is half typed or the amounts make no valid total. */
function listLiveLines(values: unknown): AmountLine[] | null {
  const pricing = invoicePricingSchema.safeParse(values).data;
  const pricingError = pricing && findPricingError(pricing);
  if (pricing === undefined || (pricingError !== null && pricingError !== 'total_not_positive')) {
    return null;
  }
  return listTotalLines({ ...pricing, ...calculateInvoiceTotals(pricing) });
}

export function LiveTotals({ control }: Pick<InvoiceForm, 'control'>): ReactElement {
  const [items, discountMinor, vatRate, currency] = useWatch({
    control,
    name: ['items', 'discountMinor', 'vatRate', 'currency'],
  });
  const { errors } = useFormState({ control, name: 'items' });
  const errorMessage = errors.items?.message ?? errors.items?.root?.message;
  const lines = listLiveLines({ items, discountMinor, vatRate });
  const totalLine = lines?.at(-1);
  const details = (lines ?? [])
    .slice(0, -1)
    .map(({ label, amountMinor }) => `${label} ${formatMoneyShort(amountMinor, currency)}`);

  return (
    <View style={styles.totals}>
      {details.length > 0 && (
        <Text variant="caption" color="textMuted">
          {joinDetails(...details)}
        </Text>
      )}
      <ValueRow label="Total" value={totalLine ? formatMoney(totalLine.amountMinor, currency) : 'Check the amounts'} />
      {errorMessage !== undefined && !totalLine?.amountMinor && (
        <Text variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { marginTop: -SPACING.xs },
});
