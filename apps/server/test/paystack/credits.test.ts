import { expect, test } from 'vitest';
import { openFundedAccount, startPaystack } from './start-paystack.ts';

const RANGE = { from: new Date('2027-03-10'), to: new Date('2027-03-11') };

async function startPaystackWithCredits(creditCount) {
  const paystack = await startPaystack();
  const { accountNumber } = await openFundedAccount(paystack);
  while (paystack.simulator.transactions.length < creditCount) {
    paystack.simulator.receiveCredit({ accountNumber, amountKobo: 1_000_00 });
  }
  return paystack;
}

async function parseChargeEvent(overrides) {
  const { simulator, parseSignedEvent } = await startPaystackWithCredits(1);
  return parseSignedEvent({ event: 'charge.success', data: { ...simulator.transactions[0], ...overrides } });
}

test('credits are listed from every page', async () => {
  const { partner } = await startPaystackWithCredits(250);

  const credits = await Array.fromAsync(partner.listCredits(RANGE));

  expect(new Set(credits.map((credit) => credit.providerRef)).size).toBe(250);
});

test('a listed card payment is not a credit', async () => {
  const { partner, simulator } = await startPaystackWithCredits(1);
  simulator.transactions[0].channel = 'card';

  expect(await Array.fromAsync(partner.listCredits(RANGE))).toEqual([]);
});

test('a malformed listed credit does not hide the others', async () => {
  const { partner, simulator } = await startPaystackWithCredits(3);
  simulator.transactions[1].amount = null;

  expect(await Array.fromAsync(partner.listCredits(RANGE))).toHaveLength(2);
});

test('a malformed listed credit alerts the operator', async () => {
  const { partner, simulator, alerts } = await startPaystackWithCredits(1);
  simulator.transactions[0].amount = null;

  await Array.fromAsync(partner.listCredits(RANGE));

  expect(alerts).toEqual(['credit_unreadable']);
});

test.each([{ channel: 'card' }, { channel: 'bank_transfer' }, { currency: 'KES' }, { status: 'failed' }])(
  'a charge event with %j is ignored',
  async (overrides) => {
    expect(await parseChargeEvent(overrides)).toEqual({ type: 'ignored' });
  },
);

test.each([
  [{ fees: null }, { feeKobo: 0 }],
  [{ paid_at: null }, { receivedAt: null }],
  [{ paid_at: undefined, paidAt: '2027-03-09T23:30:00.000Z' }, { receivedAt: new Date('2027-03-09T23:30:00Z') }],
  [{ authorization: undefined }, { accountNumber: null, narration: null }],
  [{ authorization: { narration: null } }, { narration: null, senderName: null }],
  [{ authorization: { narration: ' PY7K2M9Q\0 ' } }, { narration: 'PY7K2M9Q' }],
  [{ metadata: 0 }, { amountKobo: 100_000_00 }],
])('a charge event with %j is still a credit', async (overrides, expectedCredit) => {
  expect(await parseChargeEvent(overrides)).toMatchObject({ type: 'credit', credit: expectedCredit });
});

test('a credit event without an amount is an error, not an ignored event', async () => {
  await expect(parseChargeEvent({ amount: undefined })).rejects.toThrow('amount');
});
