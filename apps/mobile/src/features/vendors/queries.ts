import { type Vendor, vendorEndpoints } from '@invoicing/contract/vendors';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '../../api/hooks';
import { useApiClient } from '../../api/use-api-client';

const { listVendors, getVendor, createVendor, updateVendor, deleteVendor } = vendorEndpoints;

export function useVendors(search: string): ApiList<typeof listVendors> {
  return useApiList(listVendors, { query: { search } });
}

export function useVendor(vendorId: string, { isEnabled = true } = {}): ApiQuery<typeof getVendor> {
  return useApiQuery(getVendor, { params: { id: vendorId } }, { enabled: isEnabled });
}

/** Returns a function that reads a vendor from the server, not from the cache. */
export function useFetchVendor(): (vendorId: string) => Promise<Vendor> {
  const apiClient = useApiClient();
  return (id) => apiClient.request(getVendor, { params: { id } });
}

export function useCreateVendor(): ApiMutation<typeof createVendor> {
  return useApiMutation(createVendor, { cacheAs: getVendor });
}

export function useUpdateVendor(): ApiMutation<typeof updateVendor> {
  return useApiMutation(updateVendor, { cacheAs: getVendor });
}

export function useDeleteVendor(): ApiMutation<typeof deleteVendor> {
  return useApiMutation(deleteVendor);
}
