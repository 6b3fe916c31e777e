import { expect, test } from 'vitest';
import { setWalletStatus } from '../../src/features/wallet/set-wallet-status.ts';
import { createExpense } from '../support/expenses.ts';
import { buildErrorResponse, listItems, repeatConcurrently } from '../support/http-client.ts';
import { waitForJobs } from '../support/jobs.ts';
import { readPdfText } from '../support/pdf.ts';
import { createProfile, createProfileWithWallet, getBalanceKobo } from '../support/profiles.ts';
import { bankingPartner, database } from '../support/test-server.ts';
import {
  ACCOUNT_NUMBERS,
  buildTransfer,
  buildTransferExpense,
  createVendor,
  sendTransfer,
} from '../support/transfers.ts';

function createFundedProfile() {
  return createProfileWithWallet({ balanceKobo: 50_000_00 });
}

test('a pending transfer holds the amount plus the fee', async () => {
  const profile = await createFundedProfile();

  await sendTransfer(profile, { accountNumber: ACCOUNT_NUMBERS.pending });

  expect(await getBalanceKobo(profile)).toBe(29_925_00);
});

test('twenty concurrent ₦10,000 transfers from ₦50,000 accept exactly four', async () => {
  const profile = await createFundedProfile();

  const responses = await repeatConcurrently(20, () =>
    profile.sendRequest('POST', '/transfers', buildTransfer({ amountKobo: 10_000_00 })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(4).fill(200), ...Array(16).fill(409)]);
});

test('one id submitted ten times at once takes effect once', async () => {
  const profile = await createFundedProfile();
  const transfer = buildTransfer({ expense: buildTransferExpense() });

  await repeatConcurrently(10, () => profile.post('/transfers', transfer));
  await waitForJobs();

  expect({
    payoutCount: bankingPartner.transfers.get(transfer.id).payoutCount,
    expenseCount: (await listItems(profile, '/expenses')).length,
    balanceKobo: await getBalanceKobo(profile),
  }).toEqual({ payoutCount: 1, expenseCount: 1, balanceKobo: 29_925_00 });
});

test('an id that is reused with another amount is a conflict', async () => {
  const profile = await createFundedProfile();
  const { id } = await sendTransfer(profile);

  expect(await profile.sendRequest('POST', '/transfers', buildTransfer({ id, amountKobo: 15_000_00 }))).toMatchObject(
    buildErrorResponse(409, 'id_conflict'),
  );
});

test.each([
  [{ amountKobo: 99_99 }, 400, 'validation_failed'],
  [{ amountKobo: 49_925_01 }, 409, 'insufficient_balance'],
  [{ feeKobo: 0 }, 409, 'transfer_fee_changed'],
  [{ accountName: 'SOMEONE ELSE' }, 409, 'account_name_changed'],
  [{ accountNumber: '0000000000' }, 404, 'bank_account_not_found'],
])('a transfer with %o is refused', async (overrides, status, code) => {
  const profile = await createFundedProfile();

  expect(await profile.sendRequest('POST', '/transfers', buildTransfer(overrides))).toMatchObject(
    buildErrorResponse(status, code),
  );
});

test('the whole balance less the fee can be sent', async () => {
  const profile = await createFundedProfile();

  await sendTransfer(profile, { amountKobo: 49_925_00 });

  expect(await getBalanceKobo(profile)).toBe(0);
});

test('a frozen wallet sends nothing', async () => {
  const profile = await createFundedProfile();
  await setWalletStatus(database, { profileId: profile.id }, 'frozen');

  await expect(sendTransfer(profile)).rejects.toThrow('wallet_not_active');
});

test('a refused expense leaves no hold', async () => {
  const profile = await createFundedProfile();
  const { id } = await createExpense(profile);

  await profile.sendRequest('POST', '/transfers', buildTransfer({ expense: { id, category: 'other' } }));

  expect(await getBalanceKobo(profile)).toBe(50_000_00);
});

test('the proof of payment states the outcome', async () => {
  const profile = await createFundedProfile();
  const { id } = await sendTransfer(profile);

  expect(await readPdfText(await profile.get(`/transfers/${id}/pdf`))).toContain('Sent successfully\n₦20,000.00');
});

test('a profile gets 100 name enquiries an hour', async () => {
  const profile = await createProfile();

  const responses = await repeatConcurrently(101, () => profile.sendRequest('GET', '/banks/058/accounts/0123456789'));

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

test("changing a vendor's account resolves the new name", async () => {
  const profile = await createProfile();
  const vendor = await createVendor(profile);

  expect((await profile.patch(`/vendors/${vendor.id}`, { accountNumber: '1234567890' })).accountName).toBe(
    'EKO PRINTS LTD',
  );
});
