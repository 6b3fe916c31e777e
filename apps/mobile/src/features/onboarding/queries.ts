import { kycEndpoints } from '@invoicing/contract/kyc';
import { walletEndpoints } from '@invoicing/contract/wallet';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '../../api/hooks';

const { getKycRequirements, submitKyc } = kycEndpoints;

export function useKycRequirements(): ApiQuery<typeof getKycRequirements> {
  return useApiQuery(getKycRequirements, {});
}

export function useSubmitKyc(): ApiMutation<typeof submitKyc> {
  return useApiMutation(submitKyc, { cacheAs: walletEndpoints.getWallet });
}
