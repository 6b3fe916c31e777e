import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES } from '../src/currency.ts';
import { formatMoney } from '../src/format-money.ts';
import { MAX_AMOUNT_MINOR, multiplyAmount, sumAmounts } from '../src/money.ts';
import { parseAmount } from '../src/parse-amount.ts';

const SEED = { seed: 20270107, numRuns: 500 };
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });

test.each([
  ['₦1,250,000.5', 125_000_050],
  ['1 250 000', 125_000_000],
  ['N5000', 500_000],
  [' 3,000 ', 300_000],
  ['.5', 50],
  ['$12.34', 1234],
])('the amount %s is parsed', (text, amountMinor) => {
  expect(parseAmount(text)).toEqual({ isValid: true, amountMinor });
});

test.each([
  ['1.005', 'too_many_decimals'],
  ['12,50', 'invalid_amount'],
  ['1.250,50', 'invalid_amount'],
  ['-5', 'invalid_amount'],
  ['1e5', 'invalid_amount'],
  ['', 'invalid_amount'],
  ['10,000,000,000.01', 'amount_too_large'],
])('the amount "%s" is refused as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ isValid: false, error });
});

test('a formatted amount parses to itself', async () => {
  await fc.assert(
    fc.property(amounts, fc.constantFrom(...CURRENCIES), (amountMinor, currency) => {
      expect(parseAmount(formatMoney(amountMinor, currency))).toEqual({ isValid: true, amountMinor });
    }),
    SEED,
  );
});

test('a product is within half a minor unit of the exact value', async () => {
  await fc.assert(
    fc.property(amounts, fc.integer({ min: 0, max: 999 }), (amountMinor, thousandths) => {
      const productMinor = multiplyAmount(amountMinor, `0.${String(thousandths).padStart(3, '0')}`);

      const errorThousandths = BigInt(productMinor) * 1000n - BigInt(amountMinor) * BigInt(thousandths);
      expect(errorThousandths > -500n && errorThousandths <= 500n).toBe(true);
    }),
    SEED,
  );
});

test('a fractional amount is refused', () => {
  expect(() => sumAmounts([0.5])).toThrow(RangeError);
});

test.each([
  [99_999_999_999, '₦999,999,999.99'],
  [5, '₦0.05'],
  [-150_00, '−₦150.00'],
  [-0, '₦0.00'],
])('%d kobo is formatted as %s', (amountKobo, expected) => {
  expect(formatMoney(amountKobo)).toBe(expected);
});
