import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, getLagosDate } from '../src/dates.ts';
import { getInvoiceStatus } from '../src/invoice-status.ts';

const SEED = { seed: 20270107, numRuns: 500 };
const SENT_INVOICE = {
  totalMinor: 100,
  paidMinor: 0,
  adjustedMinor: 0,
  dueDate: '2027-02-10',
  sentAt: '2027-02-01T09:00:00Z',
  voidedAt: null,
};

test.each([
  ['2027-02-10T22:59:59Z', 'sent'],
  ['2027-02-10T23:00:00Z', 'overdue'],
])('at %s an invoice due on 10 February is %s', (timestamp, expected) => {
  expect(getInvoiceStatus(SENT_INVOICE, getLagosDate(new Date(timestamp)))).toBe(expected);
});

test.each([
  ['void', { voidedAt: '2027-02-02T09:00:00Z', paidMinor: 100 }],
  ['draft', { sentAt: null }],
  ['paid', { paidMinor: 95, adjustedMinor: 5 }],
  ['overdue', { paidMinor: 40 }],
])('after the due date, %s takes precedence for %o', (expected, state) => {
  expect(getInvoiceStatus({ ...SENT_INVOICE, ...state }, '2027-03-01')).toBe(expected);
});

test('a sent invoice is paid exactly when its settlements reach the total', async () => {
  await fc.assert(
    fc.property(fc.nat(150), fc.nat(50), fc.nat(20), (paidMinor, adjustedMinor, dayCount) => {
      const status = getInvoiceStatus({ ...SENT_INVOICE, paidMinor, adjustedMinor }, addDays('2027-02-01', dayCount));

      expect(status === 'paid').toBe(paidMinor + adjustedMinor >= 100);
    }),
    SEED,
  );
});
