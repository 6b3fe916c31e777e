import { getDateParts } from './dates.ts';
import { multiplyAmount } from './money.ts';

/** Equipment is deducted at 20% a year (Nigeria Tax Act 2025, First Schedule). */
export const ALLOWANCE_YEAR_COUNT = 5;

/**
 * Returns the part of an asset's cost that is an expense of `year`, dated by the purchase or else 1 January.
 * Rounding the running total makes the parts add up to the cost.
 */
export function calculateCapitalAllowance(
  asset: { date: string; amountNgnKobo: number },
  year: number,
): { date: string; amountKobo: number } {
  const elapsedYearCount = year - getDateParts(asset.date).year;
  const date = elapsedYearCount === 0 ? asset.date : `${year}-01-01`;
  if (elapsedYearCount < 0 || elapsedYearCount >= ALLOWANCE_YEAR_COUNT) {
    return { date, amountKobo: 0 };
  }
  const previousTotalKobo = multiplyAmount(asset.amountNgnKobo, elapsedYearCount, ALLOWANCE_YEAR_COUNT);
  const totalKobo = multiplyAmount(asset.amountNgnKobo, elapsedYearCount + 1, ALLOWANCE_YEAR_COUNT);
  return { date, amountKobo: totalKobo - previousTotalKobo };
}
