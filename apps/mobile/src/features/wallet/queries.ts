import { walletEndpoints } from '@invoicing/contract/wallet';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from '../../api/hooks';

const { getWallet, listTransactions } = walletEndpoints;

export function useWallet(): ApiQuery<typeof getWallet> {
  return useApiQuery(getWallet, {});
}

export function useWalletTransactions(): ApiList<typeof listTransactions> {
  return useApiList(listTransactions, {});
}
