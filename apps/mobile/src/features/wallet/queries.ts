import { type TransactionListQuery, walletEndpoints } from '@invoicing/contract/wallet';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '../../api/hooks';

const { getWallet, listTransactions } = walletEndpoints;

export function useWallet(): ApiQuery<typeof getWallet> {
  return useApiQuery(getWallet, {});
}

export function useWalletTransactions(
  query: Pick<TransactionListQuery, 'creditType'> = {},
): ApiList<typeof listTransactions> {
  return useApiList(listTransactions, { query });
}
