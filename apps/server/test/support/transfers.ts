import { randomUUID } from 'node:crypto';
import { calculateTransferFee } from '../../src/adapters/paystack/transfer-fee.ts';
import { waitForJobs } from './jobs.ts';

/** The fake partner's outcome depends on the last digits. */
export const ACCOUNT_NUMBERS = {
  success: '0123456789',
  failure: '0123450001',
  pending: '0123450002',
  timeout: '0123450003',
};

export function buildTransfer({ amountKobo = 20_000_00, ...overrides } = {}) {
  return {
    id: randomUUID(),
    bankCode: '058',
    accountNumber: ACCOUNT_NUMBERS.success,
    accountName: 'CHINEDU OKAFOR',
    amountKobo,
    feeKobo: calculateTransferFee(amountKobo),
    ...overrides,
  };
}

export function buildTransferExpense() {
  return { id: randomUUID(), category: 'professional_fees' };
}

/** Returns the transfer once its first submission has been answered. */
export async function sendTransfer(profile, overrides) {
  const { id } = await profile.post('/transfers', buildTransfer(overrides));
  await waitForJobs();
  return profile.get(`/transfers/${id}`);
}

export function buildVendor(overrides) {
  return {
    id: randomUUID(),
    name: 'Prime Prints',
    bankCode: '058',
    accountNumber: ACCOUNT_NUMBERS.success,
    ...overrides,
  };
}

export function createVendor(profile, overrides) {
  return profile.post('/vendors', buildVendor(overrides));
}
