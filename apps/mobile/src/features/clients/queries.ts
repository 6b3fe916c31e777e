import { clientEndpoints, type ClientListQuery } from '@invoicing/contract/clients';
import {
  useApiList,
  useApiMutation,
  useApiQuery,
  type ApiList,
  type ApiMutation,
  type ApiQuery,
} from '../../api/hooks';

const { listClients, getClient, createClient, updateClient, deleteClient } = clientEndpoints;

export function useClients(query: Pick<ClientListQuery, 'status' | 'search'>): ApiList<typeof listClients> {
  return useApiList(listClients, { query });
}

export function useClient(clientId: string, { isEnabled = true } = {}): ApiQuery<typeof getClient> {
  return useApiQuery(getClient, { params: { id: clientId } }, { enabled: isEnabled });
}

export function useCreateClient(): ApiMutation<typeof createClient> {
  return useApiMutation(createClient, { cacheAs: getClient });
}

export function useUpdateClient(): ApiMutation<typeof updateClient> {
  return useApiMutation(updateClient, { cacheAs: getClient });
}

export function useDeleteClient(): ApiMutation<typeof deleteClient> {
  return useApiMutation(deleteClient);
}
