import { expect, test } from 'vitest';
import { convertCredit } from '../src/convert-credit.ts';
import { convertToNgn, findExchangeRate } from '../src/fx.ts';

const RATES = [
  { currency: 'NGN', date: '2026-01-30', ratePerUsd: '1386.0532' },
  { currency: 'EUR', date: '2026-01-30', ratePerUsd: '0.839207784352' },
  { currency: 'NGN', date: '2026-02-27', ratePerUsd: '1500' },
];

test('a cross rate is rounded once', () => {
  expect(convertToNgn(1_000_00, findExchangeRate(RATES, 'EUR', '2026-01-30'))).toBe(1_651_621_00);
});

test.each([
  ['USD', '2026-02-27', '2026-02-27', false],
  ['USD', '2026-02-26', '2026-01-30', true],
  ['USD', '2020-01-01', '2026-01-30', true],
  ['EUR', '2026-02-27', '2026-01-30', true],
])('%s on %s uses the rate of %s', (currency, date, rateDate, isEstimated) => {
  expect(findExchangeRate(RATES, currency, date)).toMatchObject({ rateDate, isEstimated });
});

test.each([
  ['2026-03-05', 100_00],
  ['2026-03-06', 92_40],
])('on %s the naira that $100 cost until 26 February pays %d cents', (date, expected) => {
  const { amountMinor } = convertCredit(
    { amountKobo: 138_605_32, date },
    { currency: 'USD', balanceDueMinor: 100_00 },
    RATES,
  );

  expect(amountMinor).toBe(expected);
});
