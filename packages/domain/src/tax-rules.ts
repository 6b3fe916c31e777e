import configuredRules from '../data/tax-bands.json' with { type: 'json' };

export interface TaxRules {
  /** The first year to which the rules apply. */
  year: number;
  bands: { lowerNgn: number; upperNgn: number | null; rate: string }[];
  rentReliefRate: string;
  maxRentReliefNgn: number;
}

/** Returns the latest rules that are not later than `year`. */
export function findTaxRules(year: number, allRules: readonly TaxRules[] = configuredRules): TaxRules | undefined {
  return allRules.filter((rules) => rules.year <= year).sort((left, right) => right.year - left.year)[0];
}

export function getReturnDueDate(year: number): string {
  return `${year + 1}-03-31`;
}
