import type { InvoiceListQuery, InvoiceSummary } from '@invoicing/contract/invoices';
import type { Page } from '@invoicing/contract/pagination';
import { getLagosDate } from '@invoicing/domain/dates';

import type { Dependencies } from '../../dependencies.ts';
import { deriveInvoiceFields } from './derive-invoice-fields.ts';
import { listInvoiceRows } from './read-queries.ts';

export async function listInvoices(
  { database, clock }: Dependencies,
  profileId: string,
  query: InvoiceListQuery,
): Promise<Page<InvoiceSummary>> {
  const today = getLagosDate(clock.now());
  const page = await listInvoiceRows(database, profileId, query, today);
  return { ...page, items: page.items.map((row) => ({ ...row, ...deriveInvoiceFields(row, today) })) };
}
