import { multiplyAndDivide } from './decimal.ts';
import { MAX_AMOUNT_MINOR, multiplyAmount, sumAmounts } from './money.ts';

interface PricedItem {
  quantity: string;
  unitPriceMinor: number;
}

export interface InvoicePricing {
  items: readonly PricedItem[];
  discountMinor: number;
  vatRate: string;
}

export interface InvoiceTotals {
  subtotalMinor: number;
  vatMinor: number;
  totalMinor: number;
}

export type PricingError = 'amount_too_large' | 'discount_exceeds_subtotal' | 'total_not_positive';

export function calculateItemAmount({ quantity, unitPriceMinor }: PricedItem): number {
  return multiplyAmount(unitPriceMinor, quantity);
}

/** Each item is rounded before the sum, and VAT applies after the discount. */
export function calculateInvoiceTotals({ items, discountMinor, vatRate }: InvoicePricing): InvoiceTotals {
  const subtotalMinor = sumAmounts(items.map(calculateItemAmount));
  const vatMinor = multiplyAmount(subtotalMinor - discountMinor, vatRate);
  return { subtotalMinor, vatMinor, totalMinor: subtotalMinor - discountMinor + vatMinor };
}

/** Unlike calculateInvoiceTotals, accepts items whose amount exceeds the safe integer range. */
export function findPricingError(pricing: InvoicePricing): PricingError | null {
  if (pricing.items.some((item) => multiplyAndDivide(item.unitPriceMinor, item.quantity, 1) > MAX_AMOUNT_MINOR)) {
    return 'amount_too_large';
  }
  const { subtotalMinor, totalMinor } = calculateInvoiceTotals(pricing);
  if (Math.max(subtotalMinor, totalMinor) > MAX_AMOUNT_MINOR) {
    return 'amount_too_large';
  }
  if (pricing.discountMinor > subtotalMinor) {
    return 'discount_exceeds_subtotal';
  }
  return totalMinor > 0 ? null : 'total_not_positive';
}
