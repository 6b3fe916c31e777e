import { z } from 'zod';

import type { AccountState, OpenAccountRequest } from '../../ports/banking-partner.ts';
import { buildRefusalError, isValidationRefusal, type ApiClient } from './api-client.ts';

const ALREADY_VALIDATED_PATTERN = /already validated using the same credentials/i;

const acknowledgementSchema = z.object({ status: z.literal(true) });
const dedicatedAccountSchema = z.object({
  id: z.union([z.int(), z.string()]),
  account_number: z.string(),
  account_name: z.string(),
  bank: z.object({ name: z.string() }),
});
const customerSchema = z.object({
  identified: z.boolean().nullish(),
  dedicated_account: dedicatedAccountSchema.nullish(),
});

export interface AccountOptions {
  preferredBank: string;
  customerEmailDomain: string;
}

export async function openAccount(
  apiClient: ApiClient,
  options: AccountOptions,
  request: OpenAccountRequest,
): Promise<{ customerId: string; state: AccountState }> {
  const { identityType, identityNumber, bankAccount, firstName, lastName } = request;
  if (identityType !== 'bvn' || !bankAccount) {
    throw new Error('Paystack requires identityType "bvn" and a bankAccount');
  }

  const customerId = await createCustomer(apiClient, options, request);
  const { refusal } = await apiClient.tryRequest({
    method: 'POST',
    path: `/customer/${customerId}/identification`,
    body: {
      country: 'NG',
      type: 'bank_account',
      bvn: identityNumber,
      bank_code: bankAccount.bankCode,
      account_number: bankAccount.accountNumber,
      first_name: firstName,
      last_name: lastName,
    },
    responseSchema: acknowledgementSchema,
  });

  if (!refusal) {
    return { customerId, state: { status: 'pending' } };
  }
  if (!isValidationRefusal(refusal)) {
    throw buildRefusalError(refusal);
  }
  if (ALREADY_VALIDATED_PATTERN.test(refusal.message)) {
    return { customerId, state: await syncAccount(apiClient, options, customerId) };
  }
  return { customerId, state: { status: 'rejected', reason: refusal.message } };
}

async function createCustomer(
  apiClient: ApiClient,
  { customerEmailDomain }: AccountOptions,
  { profileId, firstName, lastName, phone }: OpenAccountRequest,
): Promise<string> {
  // Paystack identifies a customer by e-mail. With the user's address, a re-created profile would inherit the old account.
  const email = `${profileId}@${customerEmailDomain}`;
  const { data } = await apiClient.sendRequest({
    method: 'POST',
    path: '/customer',
    body: { email, first_name: firstName, last_name: lastName, phone },
    responseSchema: z.object({ data: z.object({ customer_code: z.string() }) }),
  });
  return data.customer_code;
}

export async function syncAccount(
  apiClient: ApiClient,
  { preferredBank }: AccountOptions,
  customerId: string,
): Promise<AccountState> {
  const { data: customer } = await apiClient.sendRequest({
    method: 'GET',
    path: `/customer/${encodeURIComponent(customerId)}`,
    responseSchema: z.object({ data: customerSchema }),
  });
  if (customer.dedicated_account) {
    return convertDedicatedAccount(customer.dedicated_account);
  }
  if (!customer.identified) {
    return { status: 'pending' };
  }

  const { data: account } = await apiClient.sendRequest({
    method: 'POST',
    path: '/dedicated_account',
    body: { customer: customerId, preferred_bank: preferredBank },
    responseSchema: z.object({ data: dedicatedAccountSchema }),
  });
  return convertDedicatedAccount(account);
}

export async function closeAccount(apiClient: ApiClient, accountId: string): Promise<void> {
  const { refusal } = await apiClient.tryRequest({
    method: 'DELETE',
    path: `/dedicated_account/${encodeURIComponent(accountId)}`,
    responseSchema: acknowledgementSchema,
  });
  // A 404 follows an earlier call that closed accountId but whose response was lost.
  if (refusal && refusal.statusCode !== 404) {
    throw buildRefusalError(refusal);
  }
}

function convertDedicatedAccount(account: z.infer<typeof dedicatedAccountSchema>): AccountState {
  return {
    status: 'active',
    accountId: String(account.id),
    accountNumber: account.account_number,
    accountName: account.account_name,
    bankName: account.bank.name,
  };
}
