import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createFakeBankingPartner } from '../../dev/fake-bank/fake-banking-partner.ts';
import { INVALID_BVN } from './simulator/account-routes.ts';
import { buildOpenAccountRequest, buildTransferRequest, START_TIME, startPaystack } from './start-paystack.ts';

// A harness gives a BankingPartner and the events that happen at the partner. Each credit is ₦100,000 with a ₦300 fee.

function createFakeHarness() {
  let lastEvent;
  const partner = createFakeBankingPartner({
    clock: { now: () => START_TIME },
    async deliverWebhook(rawBody, headers) {
      lastEvent = partner.parseWebhook(Buffer.from(rawBody), headers);
      return { statusCode: 200 };
    },
  });
  return {
    partner,
    getLastEvent: () => lastEvent,
    decideKyc: ({ profileId }, decision) => partner.decideKyc(profileId, decision),
    sendCredit: (accountNumber, reference) =>
      partner.sendCredit({ accountNumber, amountKobo: 100_000_00, feeKobo: 300_00, reference }),
    settleTransfer: partner.settleTransfer,
  };
}

async function createPaystackHarness() {
  const { partner, simulator, parseSignedEvent } = await startPaystack();
  return {
    partner,
    getLastEvent: () => parseSignedEvent(simulator.events.at(-1)),
    decideKyc: ({ customerId }, decision) =>
      simulator.decideIdentification(customerId, decision === 'active' ? null : 'The names differ'),
    sendCredit: (accountNumber, narration) =>
      simulator.receiveCredit({ accountNumber, amountKobo: 100_000_00, narration }),
    settleTransfer: simulator.settleTransfer,
  };
}

async function submitKyc({ partner }) {
  const request = buildOpenAccountRequest();
  const { customerId } = await partner.openAccount(request);
  return { profileId: request.profileId, customerId };
}

async function openActiveAccount(harness) {
  const customer = await submitKyc(harness);
  await harness.decideKyc(customer, 'active');
  return { ...customer, ...(await harness.partner.syncAccount(customer.customerId)) };
}

async function submitPendingTransfer(harness) {
  const { accountNumber } = await openActiveAccount(harness);
  await harness.sendCredit(accountNumber);
  const request = buildTransferRequest({ amountKobo: 20_000_00 });
  await harness.partner.initiateTransfer(request);
  return request;
}

describe.each([
  ['the fake partner', createFakeHarness],
  ['the Paystack adapter', createPaystackHarness],
])('%s', (partnerName, createHarness) => {
  describe('accounts', () => {
    test('an undecided KYC request is pending', async () => {
      const harness = await createHarness();
      const { customerId } = await submitKyc(harness);

      expect(await harness.partner.syncAccount(customerId)).toEqual({ status: 'pending' });
    });

    test('an invalid identity number is rejected with a reason', async () => {
      const { partner } = await createHarness();

      const { state } = await partner.openAccount(buildOpenAccountRequest({ identityNumber: INVALID_BVN }));

      expect(state).toEqual({ status: 'rejected', reason: expect.any(String) });
    });

    test.each([
      ['active', null],
      ['rejected', expect.any(String)],
    ])('the KYC decision "%s" arrives as an account event', async (decision, rejectionReason) => {
      const harness = await createHarness();
      const customer = await submitKyc(harness);

      await harness.decideKyc(customer, decision);

      expect(harness.getLastEvent()).toEqual({ type: 'account', customerId: customer.customerId, rejectionReason });
    });

    test('an approved customer gets a ten-digit account number', async () => {
      const account = await openActiveAccount(await createHarness());

      expect(account).toMatchObject({ status: 'active', accountNumber: expect.stringMatching(/^\d{10}$/) });
    });

    test('a repeated sync returns the same account', async () => {
      const harness = await createHarness();
      const { customerId, accountNumber } = await openActiveAccount(harness);

      expect(await harness.partner.syncAccount(customerId)).toMatchObject({ accountNumber });
    });

    test('a second profile of the same person gets another account', async () => {
      const harness = await createHarness();
      const firstAccount = await openActiveAccount(harness);

      const secondAccount = await openActiveAccount(harness);

      expect(secondAccount.accountNumber).not.toBe(firstAccount.accountNumber);
    });

    test('closing a closed account succeeds', async () => {
      const harness = await createHarness();
      const { accountId } = await openActiveAccount(harness);
      await harness.partner.closeAccount(accountId);

      await expect(harness.partner.closeAccount(accountId)).resolves.toBeUndefined();
    });
  });

  describe('banks', () => {
    test('the bank list has GTBank', async () => {
      const { partner } = await createHarness();

      expect(await partner.listBanks()).toContainEqual({ code: '058', name: 'GTBank' });
    });

    test.each([
      ['058', '0123456789', 'CHINEDU OKAFOR'],
      ['058', '0000000000', null],
      ['000', '0123456789', null],
    ])('name enquiry for bank %s, account %s gives %s', async (bankCode, accountNumber, expectedName) => {
      const { partner } = await createHarness();

      expect(await partner.resolveAccountName(bankCode, accountNumber)).toBe(expectedName);
    });
  });

  describe('credits', () => {
    test('a credit arrives as an event with the gross amount', async () => {
      const harness = await createHarness();
      const { accountNumber } = await openActiveAccount(harness);

      await harness.sendCredit(accountNumber, 'PY7K2M9Q');

      expect(harness.getLastEvent()).toMatchObject({
        type: 'credit',
        credit: {
          accountNumber,
          amountKobo: 100_000_00,
          feeKobo: 300_00,
          narration: 'PY7K2M9Q',
          receivedAt: START_TIME,
        },
      });
    });

    test('a listed credit has the providerRef of its event', async () => {
      const harness = await createHarness();
      await harness.sendCredit((await openActiveAccount(harness)).accountNumber);

      const credits = harness.partner.listCredits({ from: new Date('2027-03-10'), to: new Date('2027-03-11') });

      expect(await Array.fromAsync(credits)).toMatchObject([
        { providerRef: harness.getLastEvent().credit.providerRef },
      ]);
    });

    test('a credit outside the range is not listed', async () => {
      const harness = await createHarness();
      await harness.sendCredit((await openActiveAccount(harness)).accountNumber);

      const credits = harness.partner.listCredits({ from: new Date('2027-03-11'), to: new Date('2027-03-12') });

      expect(await Array.fromAsync(credits)).toEqual([]);
    });

    test('an unsigned webhook is refused', async () => {
      const { partner } = await createHarness();

      expect(partner.parseWebhook(Buffer.from('{}'), {})).toBeNull();
    });
  });

  describe('transfers', () => {
    test.each([
      [100_00, 10_00],
      [5_000_00, 10_00],
      [5_000_01, 25_00],
      [9_999_99, 25_00],
      [10_000_00, 75_00],
      [50_000_00, 75_00],
      [50_000_01, 100_00],
    ])('the fee for %i kobo is %i kobo', async (amountKobo, expectedFeeKobo) => {
      const { partner } = await createHarness();

      expect(partner.calculateTransferFee(amountKobo)).toBe(expectedFeeKobo);
    });

    test('an unknown reference has no transfer', async () => {
      const { partner } = await createHarness();

      expect(await partner.getTransfer(randomUUID())).toBeNull();
    });

    test.each(['success', 'failed', 'reversed'])('the result "%s" arrives as an event', async (status) => {
      const harness = await createHarness();
      const { reference } = await submitPendingTransfer(harness);

      await harness.settleTransfer(reference, status);

      expect(harness.getLastEvent()).toEqual({ type: 'transfer', reference, status });
    });

    test.each(['success', 'failed', 'reversed'])('the result "%s" can be polled', async (status) => {
      const harness = await createHarness();
      const { reference } = await submitPendingTransfer(harness);

      await harness.settleTransfer(reference, status);

      expect(await harness.partner.getTransfer(reference)).toEqual({ status });
    });

    test('a repeated reference returns the status of the existing transfer', async () => {
      const harness = await createHarness();
      const request = await submitPendingTransfer(harness);
      await harness.settleTransfer(request.reference, 'success');

      expect(await harness.partner.initiateTransfer(request)).toEqual({ status: 'success' });
    });

    test('a repeated reference is debited from the pooled balance once', async () => {
      const harness = await createHarness();
      const request = await submitPendingTransfer(harness);

      await harness.partner.initiateTransfer(request);

      expect(await harness.partner.getBalanceKobo()).toBe(79_625_00);
    });
  });
});
