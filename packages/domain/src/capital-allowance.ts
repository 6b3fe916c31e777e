import { getDateParts } from './dates.ts';
import { multiplyAmount } from './money.ts';

/** Equipment is deducted at 20% a year (Nigeria Tax Act 2025, First Schedule). */
export const ALLOWANCE_YEAR_COUNT = 5;

/**
 * Splits an asset's cost into yearly expenses, dated by the purchase and then by each 1 January.
 * Rounding the running total makes them add up to the cost.
 */
export function listAssetAllowances({
  date,
  amountNgnKobo,
}: {
  date: string;
  amountNgnKobo: number;
}): { date: string; amountKobo: number }[] {
  return Array.from({ length: ALLOWANCE_YEAR_COUNT }, (_, index) => ({
    date: index === 0 ? date : `${getDateParts(date).year + index}-01-01`,
    amountKobo:
      multiplyAmount(amountNgnKobo, index + 1, ALLOWANCE_YEAR_COUNT) -
      multiplyAmount(amountNgnKobo, index, ALLOWANCE_YEAR_COUNT),
  }));
}
