import { invoiceEndpoints, type InvoiceListQuery, type InvoiceSummary } from '@invoicing/contract/invoices';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '../../api/hooks';
import { type ServerFile, useServerFile } from '../../api/use-server-file';
import type { PaginatedQuery } from '../../components/pagination';
import type { OutboxEntry } from '../../offline/outbox-entry';
import { prependQueuedItems } from '../../offline/prepend-queued-items';
import { useQueuedEntries } from '../../session/use-outbox';

const {
  listInvoices,
  getInvoice,
  updateInvoice,
  deleteInvoice,
  sendInvoice,
  voidInvoice,
  sendReminder,
  getInvoicePdf,
} = invoiceEndpoints;

export type InvoiceFilter = Pick<InvoiceListQuery, 'status' | 'search' | 'clientId' | 'projectId'>;

export function useInvoices(query: InvoiceFilter): ApiList<typeof listInvoices> {
  return useApiList(listInvoices, { query });
}

/** Lists the drafts in the outbox before the invoices on the server. */
export function useInvoicesWithQueued({
  status,
  search = '',
}: InvoiceFilter): PaginatedQuery<InvoiceSummary | OutboxEntry<'invoice'>> {
  const invoicesQuery = useInvoices({ status, search });
  const entries = useQueuedEntries('invoice').filter(
    ({ names }) =>
      (status ?? 'draft') === 'draft' && (names.clientName ?? '').toLowerCase().includes(search.toLowerCase()),
  );
  return { ...invoicesQuery, data: prependQueuedItems(invoicesQuery.data, entries) };
}

export function useInvoice(invoiceId: string, { isEnabled = true } = {}): ApiQuery<typeof getInvoice> {
  return useApiQuery(getInvoice, { params: { id: invoiceId } }, { enabled: isEnabled });
}

export function useUpdateInvoice(): ApiMutation<typeof updateInvoice> {
  return useApiMutation(updateInvoice, { cacheAs: getInvoice });
}

export function useDeleteInvoice(): ApiMutation<typeof deleteInvoice> {
  return useApiMutation(deleteInvoice);
}

export function useSendInvoice(): ApiMutation<typeof sendInvoice> {
  return useApiMutation(sendInvoice, { cacheAs: getInvoice });
}

export function useVoidInvoice(): ApiMutation<typeof voidInvoice> {
  return useApiMutation(voidInvoice, { cacheAs: getInvoice });
}

export function useSendReminder(): ApiMutation<typeof sendReminder> {
  return useApiMutation(sendReminder);
}

export function useInvoicePdf(): ServerFile<typeof getInvoicePdf> {
  return useServerFile(getInvoicePdf);
}
