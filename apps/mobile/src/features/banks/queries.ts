import { type BankAccountInput, bankAccountInputSchema, bankEndpoints } from '@invoicing/contract/banks';
import { DAY_MS } from '@invoicing/domain/dates';
import { type ApiQuery, useApiQuery } from '../../api/hooks';

const { listBanks, resolveAccount } = bankEndpoints;

export function useBanks(): ApiQuery<typeof listBanks> {
  return useApiQuery(listBanks, {}, { staleTime: DAY_MS });
}

/** Sends no request until `params` is a complete account. */
export function useResolvedAccount({ bankCode, accountNumber }: BankAccountInput): ApiQuery<typeof resolveAccount> {
  const params = { bankCode, accountNumber };
  return useApiQuery(resolveAccount, { params }, { enabled: bankAccountInputSchema.safeParse(params).success });
}
