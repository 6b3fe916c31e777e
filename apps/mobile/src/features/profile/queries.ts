import { profileEndpoints } from '@invoicing/contract/profile';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '../../api/hooks';

const { getProfile, updateProfile, deleteProfile } = profileEndpoints;

export function useProfile(): ApiQuery<typeof getProfile> {
  return useApiQuery(getProfile, {});
}

export function useUpdateProfile(): ApiMutation<typeof updateProfile> {
  return useApiMutation(updateProfile, { cacheAs: getProfile });
}

export function useDeleteProfile(): ApiMutation<typeof deleteProfile> {
  return useApiMutation(deleteProfile);
}
