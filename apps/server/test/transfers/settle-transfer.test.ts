import { DAY_MS, MINUTE_MS } from '@invoicing/domain/dates';
import { expect, onTestFinished, test, vi } from 'vitest';
import { advanceTransfer } from '../../src/features/transfers/advance-transfer.ts';
import { setWalletStatus } from '../../src/features/wallet/set-wallet-status.ts';
import { repeatConcurrently } from '../support/http-client.ts';
import { runDelayedJobs } from '../support/jobs.ts';
import { createProfileWithWallet, getBalanceKobo } from '../support/profiles.ts';
import { bankingPartner, clock, database, dependencies } from '../support/test-server.ts';
import { ACCOUNT_NUMBERS, buildTransferExpense, sendTransfer } from '../support/transfers.ts';

const EVENT_STATUSES = ['success', 'failed', 'reversed'];
const EVENT_SEQUENCES = EVENT_STATUSES.flatMap((first) =>
  EVENT_STATUSES.flatMap((second) => EVENT_STATUSES.map((third) => [first, second, third])),
);

async function startTransfer(accountNumber) {
  const profile = await createProfileWithWallet({ balanceKobo: 50_000_00 });
  const { id, expenseId } = await sendTransfer(profile, { accountNumber, expense: buildTransferExpense() });
  return {
    profile,
    id,
    expenseUrl: `/expenses/${expenseId}`,
    getStatus: async () => (await profile.get(`/transfers/${id}`)).status,
  };
}

function answerSubmissionsWith(status) {
  const spy = vi.spyOn(bankingPartner, 'initiateTransfer').mockResolvedValue({ status, reason: 'Set by the test' });
  onTestFinished(() => spy.mockRestore());
}

test('a transfer that is paid while the call times out ends as success', async () => {
  const { getStatus } = await startTransfer(ACCOUNT_NUMBERS.timeout);

  await runDelayedJobs();

  expect(await getStatus()).toBe('success');
});

test('a transfer that never reached the partner is resubmitted', async () => {
  answerSubmissionsWith('unknown');
  const { getStatus } = await startTransfer(ACCOUNT_NUMBERS.success);
  vi.restoreAllMocks();

  await runDelayedJobs();

  expect(await getStatus()).toBe('success');
});

test('elapsed time alone releases no hold', async () => {
  const { getStatus } = await startTransfer(ACCOUNT_NUMBERS.pending);

  clock.advanceTime(20 * DAY_MS);
  await runDelayedJobs();

  expect(await getStatus()).toBe('pending');
});

test('a rejected first attempt fails the transfer', async () => {
  answerSubmissionsWith('rejected');

  const { getStatus } = await startTransfer(ACCOUNT_NUMBERS.success);

  expect(await getStatus()).toBe('failed');
});

test.each([
  [29, 'pending'],
  [30, 'failed'],
])('after an unanswered attempt, %d minutes of rejections leave a transfer %s', async (minuteCount, expected) => {
  answerSubmissionsWith('unknown');
  const { profile, id, getStatus } = await startTransfer(ACCOUNT_NUMBERS.success);
  answerSubmissionsWith('rejected');
  await advanceTransfer(dependencies, profile.id, id);

  clock.advanceTime(minuteCount * MINUTE_MS);
  await advanceTransfer(dependencies, profile.id, id);

  expect(await getStatus()).toBe(expected);
});

test.each(EVENT_SEQUENCES)('the events %s, %s, %s, each delivered twice, refund at most once', async (...statuses) => {
  const { profile, id } = await startTransfer(ACCOUNT_NUMBERS.pending);

  for (const status of statuses) {
    await repeatConcurrently(2, () => bankingPartner.settleTransfer(id, status));
  }

  const isPaid = statuses[0] === 'success' && !statuses.includes('reversed');
  expect(await getBalanceKobo(profile)).toBe(isPaid ? 29_925_00 : 50_000_00);
});

test.each([
  ['failed', 'frozen'],
  ['reversed', 'active'],
])('a success event after %s leaves the wallet %s', async (status, expected) => {
  const { profile, id } = await startTransfer(ACCOUNT_NUMBERS.pending);
  await bankingPartner.settleTransfer(id, status);

  await bankingPartner.settleTransfer(id, 'success');

  expect((await profile.get('/wallet')).status).toBe(expected);
});

test.each([
  ['success', 'paid', 20_000_00],
  ['pending', 'pending', 0],
  ['failure', 'needs_review', 0],
])(
  'after the outcome %s the expense is %s, worth %d kobo in the tax estimate',
  async (outcome, status, expensesKobo) => {
    const { profile, expenseUrl } = await startTransfer(ACCOUNT_NUMBERS[outcome]);

    expect([await profile.get(expenseUrl), await profile.get('/tax/2027')]).toMatchObject([
      { status },
      { expensesKobo },
    ]);
  },
);

test('a wallet that the operator has unfrozen stays active when the event repeats', async () => {
  const { profile, id } = await startTransfer(ACCOUNT_NUMBERS.failure);
  await bankingPartner.settleTransfer(id, 'success');
  await setWalletStatus(database, { profileId: profile.id }, 'active');

  await bankingPartner.settleTransfer(id, 'success');

  expect((await profile.get('/wallet')).status).toBe('active');
});

test('keeping the expense of a failed transfer makes it external', async () => {
  const { profile, expenseUrl } = await startTransfer(ACCOUNT_NUMBERS.failure);

  expect(await profile.post(`${expenseUrl}/keep`)).toMatchObject({
    status: 'paid',
    source: 'external',
    walletTransactionId: null,
  });
});

test('the expense of a pending transfer cannot be deleted', async () => {
  const { profile, expenseUrl } = await startTransfer(ACCOUNT_NUMBERS.pending);

  await expect(profile.delete(expenseUrl)).rejects.toThrow('transfer_pending');
});

test.each([{ amountMinor: 1 }, { date: '2026-12-31' }])('a wallet expense refuses the change %o', async (changes) => {
  const { profile, expenseUrl } = await startTransfer(ACCOUNT_NUMBERS.success);

  await expect(profile.patch(expenseUrl, changes)).rejects.toThrow('wallet_expense_immutable');
});

test('deleting a wallet expense unlinks its transfer', async () => {
  const { profile, id, expenseUrl } = await startTransfer(ACCOUNT_NUMBERS.success);

  await profile.delete(expenseUrl);

  expect(await profile.get(`/transfers/${id}`)).toMatchObject({ status: 'success', expenseId: null });
});
