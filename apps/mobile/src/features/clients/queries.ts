import { clientEndpoints, type Client, type ClientListQuery, type NewClient } from '@invoicing/contract/clients';
import { useApiList, useApiMutation, useApiQuery, type ApiMutation, type ApiQuery } from '../../api/hooks';
import type { PaginatedQuery } from '../../components/pagination';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { prependQueuedItems } from '../../offline/prepend-queued-items';
import { useOutbox, useQueuedEntries } from '../../session/use-outbox';

const { listClients, getClient, updateClient, deleteClient } = clientEndpoints;

export type ListedClient = Client & { outboxStatus?: OutboxEntry['status'] };

function toClient({ id, name, email = null, phone = null, address = null }: NewClient): Client {
  return { id, name, email, phone, address, isArchived: false, createdAt: new Date().toISOString() };
}

/** Lists the clients in the outbox before those on the server. */
export function useClients({
  status,
  search = '',
}: Pick<ClientListQuery, 'status' | 'search'>): PaginatedQuery<ListedClient> {
  const clientsQuery = useApiList(listClients, { query: { status, search } });
  const queuedClients = useQueuedEntries('client')
    .filter(({ body }) => status === 'active' && body.name.toLowerCase().includes(search.toLowerCase()))
    .map((entry) => ({ ...toClient(entry.body), outboxStatus: entry.status }));
  return { ...clientsQuery, data: prependQueuedItems(clientsQuery.data, queuedClients) };
}

export function useClient(clientId: string, { isEnabled = true } = {}): ApiQuery<typeof getClient> {
  return useApiQuery(getClient, { params: { id: clientId } }, { enabled: isEnabled });
}

export function useSaveNewClient(): (newClient: NewClient) => Promise<Client> {
  const outbox = useOutbox();
  return async (newClient) => {
    await outbox.saveRecord({ type: 'client', body: newClient });
    return toClient(newClient);
  };
}

export function useUpdateClient(): ApiMutation<typeof updateClient> {
  return useApiMutation(updateClient, { cacheAs: getClient });
}

export function useDeleteClient(): ApiMutation<typeof deleteClient> {
  return useApiMutation(deleteClient);
}
