import type { Invoice } from '@invoicing/contract/invoices';
import { getLagosDate } from '@invoicing/domain/dates';
import { calculateItemAmount } from '@invoicing/domain/invoice-totals';

import { requireFound } from '../../api-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deriveInvoiceFields } from './derive-invoice-fields.ts';
import { findInvoiceDetailRow } from './read-queries.ts';

export async function findInvoice(
  { config, database, clock }: Dependencies,
  profileId: string,
  invoiceId: string,
): Promise<Invoice | undefined> {
  const row = await findInvoiceDetailRow(database, profileId, invoiceId);
  if (row === undefined) {
    return undefined;
  }
  return {
    ...row,
    ...deriveInvoiceFields(row, getLagosDate(clock.now())),
    items: row.items.map((item) => ({ ...item, amountMinor: calculateItemAmount(item) })),
    publicUrl: `${config.publicBaseUrl}/public/invoice/${row.publicToken}`,
  };
}

export async function getInvoice(dependencies: Dependencies, profileId: string, invoiceId: string): Promise<Invoice> {
  return requireFound(await findInvoice(dependencies, profileId, invoiceId), `invoiceId ${invoiceId}`);
}
