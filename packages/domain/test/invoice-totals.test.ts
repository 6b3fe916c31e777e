import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateInvoiceTotals } from '../src/invoice-totals.ts';
import { sumAmounts } from '../src/money.ts';
import { assignVatShares } from '../src/vat-shares.ts';

const SEED = { seed: 20270107, numRuns: 300 };
const itemLists = fc.array(
  fc.record({
    quantity: fc.integer({ min: 1, max: 99_999 }).map((hundredths) => (hundredths / 100).toFixed(2)),
    unitPriceMinor: fc.nat(10_000_000_00),
  }),
  { minLength: 1, maxLength: 20 },
);

function calculateTotals(items, overrides = {}) {
  return calculateInvoiceTotals({ items, discountMinor: 0, vatRate: '0', ...overrides });
}

test('each item is rounded before the sum', () => {
  expect(calculateTotals(Array(3).fill({ quantity: '0.33', unitPriceMinor: 10_000_50 })).totalMinor).toBe(9_900_51);
});

test('half a kobo rounds up where a float rounds down', () => {
  expect(calculateTotals([{ quantity: '1.15', unitPriceMinor: 7_500_50 }]).totalMinor).toBe(8_625_58);
});

test('VAT applies after the discount', () => {
  const totals = calculateTotals([{ quantity: '4', unitPriceMinor: 25_000_00 }], {
    discountMinor: 20_000_00,
    vatRate: '0.075',
  });

  expect(totals).toEqual({ subtotalMinor: 100_000_00, vatMinor: 6_000_00, totalMinor: 86_000_00 });
});

test('the subtotal of two item lists is the sum of their subtotals', async () => {
  await fc.assert(
    fc.property(itemLists, itemLists, (first, second) => {
      expect(calculateTotals([...second, ...first]).subtotalMinor).toBe(
        calculateTotals(first).subtotalMinor + calculateTotals(second).subtotalMinor,
      );
    }),
    SEED,
  );
});

test('the VAT shares of any payments add up to the VAT on the collected part', async () => {
  const invoice = { vatMinor: 9_000_01, totalMinor: 129_000_13 };
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 60_000_00 })), (amounts) => {
      const shares = assignVatShares(
        invoice,
        amounts.map((amountMinor) => ({ amountMinor, amountNgnKobo: amountMinor })),
      );

      const collectedMinor = Math.min(sumAmounts(amounts), invoice.totalMinor);
      expect(sumAmounts(shares.map((share) => share.vatNgnKobo))).toBe(
        Math.round((invoice.vatMinor * collectedMinor) / invoice.totalMinor),
      );
    }),
    SEED,
  );
});
