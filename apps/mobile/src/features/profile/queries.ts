import { profileEndpoints } from '@invoicing/contract/profile';
import { useApiQuery, type ApiQuery } from '../../api/hooks';

const { getProfile } = profileEndpoints;

export function useProfile(): ApiQuery<typeof getProfile> {
  return useApiQuery(getProfile, {});
}
