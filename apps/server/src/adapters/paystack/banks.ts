import type { Bank } from '@invoicing/contract/banks';
import { addDays } from 'date-fns';
import { z } from 'zod';

import { PartnerUnavailableError } from '../../ports/banking-partner.ts';
import type { Clock } from '../../ports/clock.ts';
import { buildRefusalError, isValidationRefusal, type ApiClient } from './api-client.ts';

const MAX_PAGE_COUNT = 100;
const LIST_QUERY = { country: 'nigeria', currency: 'NGN', use_cursor: 'true', perPage: '100', per_page: '100' };

const bankPageSchema = z.object({
  data: z.array(
    z.object({ code: z.string(), name: z.string(), active: z.boolean().nullish(), is_deleted: z.boolean().nullish() }),
  ),
  meta: z.object({ next: z.string().nullish() }).optional(),
});

/** Returns a listBanks function that calls Paystack once a day. */
export function createBankCache(apiClient: ApiClient, clock: Clock): () => Promise<Bank[]> {
  let cache: { banks: Bank[]; expiresAt: Date } | null = null;

  return async () => {
    if (!cache || cache.expiresAt <= clock.now()) {
      cache = { banks: mergeBanksByCode(await fetchActiveBanks(apiClient)), expiresAt: addDays(clock.now(), 1) };
    }
    return cache.banks;
  };
}

async function fetchActiveBanks(apiClient: ApiClient): Promise<Bank[]> {
  const banks: Bank[] = [];
  let query: Record<string, string> = LIST_QUERY;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await apiClient.sendRequest({ method: 'GET', path: '/bank', query, responseSchema: bankPageSchema });
    banks.push(...page.data.filter((bank) => bank.active && !bank.is_deleted));
    if (!page.meta?.next) {
      return banks;
    }
    query = { ...LIST_QUERY, next: page.meta.next };
  }
  throw new PartnerUnavailableError(`Paystack GET /bank returned more than ${MAX_PAGE_COUNT} pages`);
}

/** Paystack lists some codes under several names. One row keeps them all, so that a search finds each name. */
function mergeBanksByCode(banks: Bank[]): Bank[] {
  return [...Map.groupBy(banks, (bank) => bank.code)]
    .map(([code, rows]) => ({ code, name: [...new Set(rows.map((row) => row.name.trim()))].join(' / ') }))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export async function resolveAccountName(
  apiClient: ApiClient,
  bankCode: string,
  accountNumber: string,
): Promise<string | null> {
  const { body, refusal } = await apiClient.tryRequest({
    method: 'GET',
    path: '/bank/resolve',
    query: { account_number: accountNumber, bank_code: bankCode },
    responseSchema: z.object({ data: z.object({ account_name: z.string().trim().min(1) }) }),
  });
  if (!refusal) {
    return body.data.account_name;
  }
  if (isValidationRefusal(refusal)) {
    return null;
  }
  throw buildRefusalError(refusal);
}
