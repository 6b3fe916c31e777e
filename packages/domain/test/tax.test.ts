import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import configuredRules from '../data/tax-bands.json' with { type: 'json' };
import { listAssetAllowances } from '../src/capital-allowance.ts';
import { sumAmounts } from '../src/money.ts';
import { calculateTax, EMPTY_TAX_INPUTS } from '../src/tax.ts';
import { findTaxRules } from '../src/tax-rules.ts';
import { findWithholdingRate } from '../src/withholding-tax.ts';

const NO_FIGURES = { ...EMPTY_TAX_INPUTS, incomeKobo: 0, expensesKobo: 0, withholdingTaxKobo: 0 };

test.each([
  [{ incomeKobo: 800_001_00 }, 15, 15],
  [{ incomeKobo: 4_000_000_00, expensesKobo: 500_000_00 }, 420_000_00, 420_000_00],
  [{ incomeKobo: 6_000_000_00, homeRentKobo: 1_000_000_00 }, 834_000_00, 834_000_00],
  [
    {
      incomeKobo: 8_000_000_00,
      expensesKobo: 3_000_000_00,
      pensionKobo: 120_000_00,
      homeRentKobo: 1_800_000_00,
      withholdingTaxKobo: 400_000_00,
    },
    603_600_00,
    203_600_00,
  ],
  [{ incomeKobo: 60_000_000_00 }, 12_930_000_00, 12_930_000_00],
  [{ incomeKobo: 3_500_000_00, homeRentKobo: 9_000_000_00 }, 330_000_00, 330_000_00],
  [{ expensesKobo: 5_000_000_00, employmentIncomeKobo: 3_000_000_00, taxPaidKobo: 400_000_00 }, 330_000_00, -70_000_00],
])('the tax on %o is %d kobo, with %d remaining', (figures, taxKobo, remainingTaxKobo) => {
  expect(calculateTax({ ...NO_FIGURES, ...figures }, findTaxRules(2026))).toMatchObject({ taxKobo, remainingTaxKobo });
});

test.each([
  [2025, undefined],
  [2027, 2026],
  [2030, 2028],
])('the year %d uses the rules of %s', (year, expected) => {
  expect(findTaxRules(year, [{ year: 2026 }, { year: 2028 }])?.year).toBe(expected);
});

test.each(configuredRules)('the bands of $year cover every income once', ({ bands }) => {
  expect([0, ...bands.map((band) => band.upperNgn)]).toEqual([...bands.map((band) => band.lowerNgn), null]);
});

test("an asset's allowances add up to its cost", async () => {
  await fc.assert(
    fc.property(fc.nat(), (amountNgnKobo) => {
      const allowances = listAssetAllowances({ date: '2026-06-01', amountNgnKobo });

      expect(sumAmounts(allowances.map((allowance) => allowance.amountKobo))).toBe(amountNgnKobo);
    }),
    { seed: 20270107 },
  );
});

test.each([
  [6_000_00, '0.05'],
  [6_001_00, '0.05'],
  [6_001_01, undefined],
  [2_400_00, '0.02'],
  [4_800_00, '0.04'],
  [12_000_00, '0.1'],
  [6_450_00, undefined],
])('a shortfall of %d kobo on ₦120,000 plus VAT fits the withholding rate %s', (shortfallKobo, expected) => {
  expect(findWithholdingRate({ currency: 'NGN', totalMinor: 129_000_00, vatMinor: 9_000_00 }, shortfallKobo)).toBe(
    expected,
  );
});
