import { convertRateToPercent } from '@invoicing/domain/decimal';
import { formatMoneyShort } from '@invoicing/domain/format-money';
import type { TaxEstimate, TaxRecordGroup } from './tax.ts';

export interface TaxLine {
  label: string;
  amountKobo: number;
  /** The records that the line adds up, or "inputs" when the user enters it. A total has no source. */
  source?: TaxRecordGroup | 'inputs';
  isHiddenWhenZero?: boolean;
}

function omitEmptyLines(lines: (Omit<TaxLine, 'amountKobo'> & { amountKobo: number | null })[]): TaxLine[] {
  return lines.flatMap(({ amountKobo, ...line }) =>
    amountKobo === null || (amountKobo === 0 && line.isHiddenWhenZero) ? [] : { ...line, amountKobo },
  );
}

function negateAmount(amountKobo: number | null): number | null {
  return amountKobo === null ? null : -amountKobo;
}

/** Returns the lines from income to taxable income, as the Tax screen and the export show them. */
export function listTaxableIncomeLines(estimate: TaxEstimate): TaxLine[] {
  return omitEmptyLines([
    { label: 'Income, without VAT', amountKobo: estimate.incomeKobo, source: 'income' },
    { label: 'Expenses', amountKobo: estimate.capitalAllowanceKobo - estimate.expensesKobo, source: 'expenses' },
    {
      label: 'Equipment allowance',
      amountKobo: -estimate.capitalAllowanceKobo,
      source: 'capital_allowance',
      isHiddenWhenZero: true,
    },
    {
      label: 'Loss from earlier years',
      amountKobo: -estimate.lossBroughtForwardKobo,
      source: 'inputs',
      isHiddenWhenZero: true,
    },
    { label: 'Profit', amountKobo: estimate.profitKobo },
    { label: 'Salary', amountKobo: estimate.employmentIncomeKobo, source: 'inputs', isHiddenWhenZero: true },
    { label: 'Rent relief', amountKobo: negateAmount(estimate.rentReliefKobo), source: 'inputs' },
    { label: 'Pension and other reliefs', amountKobo: negateAmount(estimate.deductionsKobo), source: 'inputs' },
    { label: 'Taxable income', amountKobo: estimate.taxableIncomeKobo },
  ]);
}

/** Returns the lines from the tax to what is left to pay, or none for a year without an estimate. */
export function listRemainingTaxLines({
  withholdingTaxKobo,
  taxPaidKobo,
  taxKobo,
  remainingTaxKobo,
}: TaxEstimate): TaxLine[] {
  if (taxKobo === null || remainingTaxKobo === null) {
    return [];
  }
  return [
    { label: 'Tax for the year', amountKobo: taxKobo },
    { label: 'Tax your clients deducted', amountKobo: -withholdingTaxKobo, source: 'withholding_tax' },
    { label: 'Tax already paid', amountKobo: -taxPaidKobo, source: 'inputs' },
    { label: remainingTaxKobo < 0 ? 'Tax credit' : 'Left to pay', amountKobo: Math.abs(remainingTaxKobo) },
  ];
}

/** Returns one line for each band that the taxable income reaches. */
export function listBandLines({ bands }: TaxEstimate): TaxLine[] {
  return bands
    .filter((band) => band.taxableKobo > 0)
    .map(({ taxableKobo, rate, taxKobo }, index) => ({
      label: `${index === 0 ? 'First' : 'Next'} ${formatMoneyShort(taxableKobo)} at ${convertRateToPercent(rate)}%`,
      amountKobo: taxKobo,
    }));
}
