import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PartnerUnavailableError } from '../../src/ports/banking-partner.ts';
import { FAULTS } from './simulator/faults.ts';
import { buildTransferRequest, openFundedAccount, startPaystack } from './start-paystack.ts';

async function startPaystackWithTransfer(paystackStatus) {
  const paystack = await startPaystack();
  await openFundedAccount(paystack);
  const request = buildTransferRequest();
  await paystack.partner.initiateTransfer(request);
  paystack.simulator.settleTransfer(request.reference, paystackStatus);
  return { ...paystack, request };
}

test.each(FAULTS)('the outcome of a submission is unknown after the fault %s', async (fault) => {
  const { partner, simulator } = await startPaystack({ timeoutMs: 250 });
  simulator.setFaultChooser((route) => (route === 'POST /transfer' ? fault : null));

  const submission = await partner.initiateTransfer(buildTransferRequest());

  expect(submission.status).toBe('unknown');
});

test.each(FAULTS)('the fault %s is not taken for a missing transfer', async (fault) => {
  const { partner, simulator } = await startPaystack({ timeoutMs: 250 });
  simulator.setFaultChooser(() => fault);

  await expect(partner.getTransfer(randomUUID())).rejects.toThrow(PartnerUnavailableError);
});

test('an invalid secret key is not taken for a missing transfer', async () => {
  const { partner } = await startPaystack({ secretKey: 'sk_test_revoked' });

  await expect(partner.getTransfer(randomUUID())).rejects.toThrow('status 401: Invalid key');
});

test.each([
  ['pending', 'pending'],
  ['otp', 'pending'],
  ['received', 'pending'],
  ['a_future_status', 'pending'],
  ['abandoned', 'failed'],
  ['blocked', 'failed'],
  ['rejected', 'failed'],
])('the Paystack status "%s" is %s', async (paystackStatus, expectedStatus) => {
  const { partner, request } = await startPaystackWithTransfer(paystackStatus);

  expect(await partner.getTransfer(request.reference)).toEqual({ status: expectedStatus });
});

test('a transfer held for an OTP alerts the operator', async () => {
  const { partner, alerts, request } = await startPaystackWithTransfer('otp');

  await partner.getTransfer(request.reference);

  expect(alerts).toEqual(['transfer_otp_required']);
});

test('a duplicate reference that cannot be verified is not a rejection', async () => {
  const { partner, simulator, request } = await startPaystackWithTransfer('success');
  simulator.setFaultChooser((route) => (route === 'GET /transfer/verify/:reference' ? 'internal_error' : null));

  const submission = await partner.initiateTransfer(request);

  expect(submission.status).toBe('unknown');
});

test('a transfer to an unknown account is rejected', async () => {
  const { partner } = await startPaystack();

  const submission = await partner.initiateTransfer(buildTransferRequest({ accountNumber: '0000000000' }));

  expect(submission).toEqual({ status: 'rejected', reason: 'Cannot resolve account' });
});

test('a transfer above the pooled balance is rejected', async () => {
  const { partner } = await startPaystack();

  const submission = await partner.initiateTransfer(buildTransferRequest());

  expect(submission.status).toBe('rejected');
});

test('a transfer above the pooled balance alerts the operator', async () => {
  const { partner, alerts } = await startPaystack();

  await partner.initiateTransfer(buildTransferRequest());

  expect(alerts).toEqual(['partner_balance_insufficient']);
});
