import type { Currency } from './currency.ts';
import { multiplyAmount } from './money.ts';

/** 5% on professional fees and 2% on other services, each doubled for a supplier without a tax ID. */
const WITHHOLDING_RATES = ['0.05', '0.02', '0.1', '0.04'];
const TOLERANCE_KOBO = 1_00;

/** Returns the withholding tax rate that explains a payment that is shortfallKobo short of the invoice. */
export function findWithholdingRate(
  invoice: { currency: Currency; totalMinor: number; vatMinor: number },
  shortfallKobo: number,
): string | undefined {
  // Suggestions call this for every open invoice. Most differ by more than the highest rate, a tenth.
  if (
    invoice.currency !== 'NGN' ||
    shortfallKobo <= 0 ||
    shortfallKobo > Math.ceil(invoice.totalMinor / 10) + TOLERANCE_KOBO
  ) {
    return undefined;
  }
  const preVatKobo = invoice.totalMinor - invoice.vatMinor;
  return WITHHOLDING_RATES.find((rate) => Math.abs(multiplyAmount(preVatKobo, rate) - shortfallKobo) <= TOLERANCE_KOBO);
}
