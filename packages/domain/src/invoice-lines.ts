import { convertRateToPercent } from './decimal.ts';
import type { InvoicePricing, InvoiceTotals } from './invoice-totals.ts';

const ADJUSTMENT_LABELS = { withholding_tax: 'Withholding tax', write_off: 'Written off' };

export interface AmountLine {
  label: string;
  amountMinor: number;
  isTotal?: boolean;
}

type PricedInvoice = InvoiceTotals & Pick<InvoicePricing, 'discountMinor' | 'vatRate'>;

interface SettledInvoice {
  paidMinor: number;
  overpaidMinor: number;
  balanceDueMinor: number;
  adjustments: readonly { adjustmentType: keyof typeof ADJUSTMENT_LABELS; amountMinor: number }[];
}

/** Returns the lines from the subtotal to the total, as the app, the public page and the PDF show them. */
export function listTotalLines({
  subtotalMinor,
  discountMinor,
  vatRate,
  vatMinor,
  totalMinor,
}: PricedInvoice): AmountLine[] {
  const changeLines = [
    { label: 'Discount', amountMinor: -discountMinor },
    { label: `VAT ${convertRateToPercent(vatRate)}%`, amountMinor: vatMinor },
  ].filter((line) => line.amountMinor !== 0);
  const subtotalLines = changeLines.length > 0 ? [{ label: 'Subtotal', amountMinor: subtotalMinor }] : [];
  return [...subtotalLines, ...changeLines, { label: 'Total', amountMinor: totalMinor, isTotal: true }];
}

/** Returns the lines from the total to the balance, or none when nothing has been paid or adjusted. */
export function listSettlementLines(invoice: SettledInvoice): AmountLine[] {
  const deductionLines = [
    { label: 'Paid', amountMinor: -invoice.paidMinor },
    ...invoice.adjustments.map(({ adjustmentType, amountMinor }) => ({
      label: ADJUSTMENT_LABELS[adjustmentType],
      amountMinor: -amountMinor,
    })),
  ].filter((line) => line.amountMinor !== 0);
  const balanceLine =
    invoice.overpaidMinor > 0
      ? { label: 'Overpaid (credit)', amountMinor: invoice.overpaidMinor }
      : { label: 'Balance due', amountMinor: invoice.balanceDueMinor };
  return deductionLines.length > 0 ? [...deductionLines, { ...balanceLine, isTotal: true }] : [];
}
