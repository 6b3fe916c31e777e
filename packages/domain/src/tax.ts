import { multiplyAmount, sumAmounts } from './money.ts';
import type { TaxRules } from './tax-rules.ts';

/** What the user enters for a year. */
export const EMPTY_TAX_INPUTS = {
  homeRentKobo: 0,
  pensionKobo: 0,
  housingFundKobo: 0,
  healthInsuranceKobo: 0,
  lifeInsuranceKobo: 0,
  mortgageInterestKobo: 0,
  lossBroughtForwardKobo: 0,
  employmentIncomeKobo: 0,
  taxPaidKobo: 0,
};
export type TaxInputs = typeof EMPTY_TAX_INPUTS;

interface TaxFigures extends TaxInputs {
  incomeKobo: number;
  expensesKobo: number;
  withholdingTaxKobo: number;
}

interface BandTax {
  lowerKobo: number;
  upperKobo: number | null;
  rate: string;
  taxableKobo: number;
  taxKobo: number;
}

export interface TaxCalculation {
  profitKobo: number;
  rentReliefKobo: number;
  deductionsKobo: number;
  taxableIncomeKobo: number;
  bands: BandTax[];
  taxKobo: number;
  /** Negative for a credit. */
  remainingTaxKobo: number;
}

const KOBO_PER_NAIRA = 100;

function calculateBandTaxes(taxableIncomeKobo: number, rules: TaxRules): BandTax[] {
  return rules.bands.map(({ lowerNgn, upperNgn, rate }) => {
    const lowerKobo = lowerNgn * KOBO_PER_NAIRA;
    const upperKobo = upperNgn === null ? null : upperNgn * KOBO_PER_NAIRA;
    const taxableKobo = Math.max(0, Math.min(taxableIncomeKobo, upperKobo ?? Infinity) - lowerKobo);
    return { lowerKobo, upperKobo, rate, taxableKobo, taxKobo: multiplyAmount(taxableKobo, rate) };
  });
}

/** Personal income tax under the Nigeria Tax Act 2025. The reliefs are those of its section 30. */
export function calculateTax(figures: TaxFigures, rules: TaxRules): TaxCalculation {
  const profitKobo = Math.max(0, figures.incomeKobo - figures.expensesKobo - figures.lossBroughtForwardKobo);
  const rentReliefKobo = Math.min(
    multiplyAmount(figures.homeRentKobo, rules.rentReliefRate),
    rules.maxRentReliefNgn * KOBO_PER_NAIRA,
  );
  const deductionsKobo = sumAmounts([
    figures.pensionKobo,
    figures.housingFundKobo,
    figures.healthInsuranceKobo,
    figures.lifeInsuranceKobo,
    figures.mortgageInterestKobo,
  ]);
  const taxableIncomeKobo = Math.max(0, profitKobo + figures.employmentIncomeKobo - rentReliefKobo - deductionsKobo);

  const bands = calculateBandTaxes(taxableIncomeKobo, rules);
  const taxKobo = sumAmounts(bands.map((band) => band.taxKobo));
  const remainingTaxKobo = taxKobo - figures.withholdingTaxKobo - figures.taxPaidKobo;
  return { profitKobo, rentReliefKobo, deductionsKobo, taxableIncomeKobo, bands, taxKobo, remainingTaxKobo };
}
