import { clientEndpoints } from '@invoicing/contract/clients';
import type { Endpoint } from '@invoicing/contract/endpoint';
import { invoiceEndpoints } from '@invoicing/contract/invoices';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/api-client';
import { cacheRecord } from '../api/query-client';
import type { Files } from '../ports/files';
import type { OutboxEntry } from './outbox-entry';
import type { OutboxStore } from './outbox-store';

export interface OutboxContext {
  apiClient: ApiClient;
  files: Files;
  queryClient: QueryClient;
  store: OutboxStore;
}

const DELETE_ENDPOINTS = {
  client: clientEndpoints.deleteClient,
  invoice: invoiceEndpoints.deleteInvoice,
};

async function sendRecord(
  { apiClient }: OutboxContext,
  entry: OutboxEntry,
  createEndpoint: Endpoint,
  updateEndpoint: Endpoint,
): Promise<unknown> {
  const input = { params: { id: entry.id }, body: entry.body };
  if (!entry.isEdited) {
    return apiClient.request(createEndpoint, input);
  }
  await apiClient.request(createEndpoint, input);
  return apiClient.request(updateEndpoint, input);
}

/** Applies `entry` on the server. Repeating the call has no further effect. */
export async function sendEntry(context: OutboxContext, entry: OutboxEntry): Promise<void> {
  if (entry.status === 'discarded') {
    await context.apiClient.request(DELETE_ENDPOINTS[entry.type], { params: { id: entry.id } });
    return;
  }
  switch (entry.type) {
    case 'client':
      await sendRecord(context, entry, clientEndpoints.createClient, clientEndpoints.updateClient);
      break;
    case 'invoice': {
      const invoice = await sendRecord(context, entry, invoiceEndpoints.createInvoice, invoiceEndpoints.updateInvoice);
      cacheRecord(context.queryClient, invoiceEndpoints.getInvoice, invoice);
      break;
    }
  }
}
