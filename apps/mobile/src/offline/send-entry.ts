import { clientEndpoints } from '@invoicing/contract/clients';
import type { Endpoint } from '@invoicing/contract/endpoint';
import { expenseEndpoints } from '@invoicing/contract/expenses';
import { invoiceEndpoints } from '@invoicing/contract/invoices';
import { receiptImageEndpoints } from '@invoicing/contract/receipt-images';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/api-client';
import { UserFacingError } from '../api/error-messages';
import { cacheRecord } from '../api/query-client';
import type { Files } from '../ports/files';
import { getImageFileName, type OutboxEntry, type OutboxType, type RecordWrite } from './outbox-entry';
import type { OutboxStore } from './outbox-store';

export interface OutboxContext {
  apiClient: ApiClient;
  files: Files;
  queryClient: QueryClient;
  store: OutboxStore;
}

const RECORD_ENDPOINTS: Record<RecordWrite['type'], { create: Endpoint; update: Endpoint; cacheAs?: Endpoint }> = {
  client: { create: clientEndpoints.createClient, update: clientEndpoints.updateClient },
  invoice: {
    create: invoiceEndpoints.createInvoice,
    update: invoiceEndpoints.updateInvoice,
    cacheAs: invoiceEndpoints.getInvoice,
  },
  expense: {
    create: expenseEndpoints.createExpense,
    update: expenseEndpoints.updateExpense,
    cacheAs: expenseEndpoints.getExpense,
  },
};

const DELETE_ENDPOINTS: Record<OutboxType, Endpoint> = {
  client: clientEndpoints.deleteClient,
  invoice: invoiceEndpoints.deleteInvoice,
  expense: expenseEndpoints.deleteExpense,
  image: receiptImageEndpoints.deleteImage,
};

async function sendRecord(
  { apiClient, queryClient }: OutboxContext,
  entry: OutboxEntry<RecordWrite['type']>,
): Promise<void> {
  const { create, update, cacheAs } = RECORD_ENDPOINTS[entry.type];
  const input = { params: { id: entry.id }, body: entry.body };
  const createdRecord = await apiClient.request(create, input);
  const record = entry.isEdited ? await apiClient.request(update, input) : createdRecord;
  if (cacheAs) {
    cacheRecord(queryClient, cacheAs, record);
  }
}

async function uploadImage(
  { apiClient, files, store }: OutboxContext,
  { id, body }: OutboxEntry<'image'>,
): Promise<void> {
  const name = getImageFileName(id);
  if (!files.hasDurableCopy(name)) {
    throw new UserFacingError('This photo is no longer on your phone. Add it again.');
  }
  try {
    await apiClient.uploadFile(
      receiptImageEndpoints.uploadImage,
      {
        file: { uri: files.getDurableUri(name), name, mimeType: 'image/jpeg' },
        fields: { id, expenseId: body.expenseId },
      },
      {
        onProgress: ({ transferredBytes, totalBytes }) => {
          store.setUploadProgress(id, totalBytes ? transferredBytes / totalBytes : 0);
        },
      },
    );
  } finally {
    store.setUploadProgress(id, null);
  }
}

/** Applies `entry` on the server. Repeating the call has no further effect. */
export async function sendEntry(context: OutboxContext, entry: OutboxEntry): Promise<void> {
  if (entry.status === 'discarded') {
    await context.apiClient.request(DELETE_ENDPOINTS[entry.type], { params: { id: entry.id } });
  } else if (entry.type === 'image') {
    await uploadImage(context, entry);
  } else {
    await sendRecord(context, entry);
  }
}
