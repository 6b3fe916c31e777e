import type { InvoiceFields } from '@invoicing/contract/invoice-fields';
import { calculateInvoiceTotals, type InvoiceTotals } from '@invoicing/domain/invoice-totals';

import type { Database } from '../../database/database.ts';
import { getNairaValue } from '../fx-rates/naira-value.ts';

/** Throws when the naira value of the total exceeds the amount limit. */
export async function buildInvoiceColumns(
  database: Database,
  fields: InvoiceFields,
): Promise<Omit<InvoiceFields, 'items'> & InvoiceTotals> {
  const { clientId, projectId, currency, issueDate, dueDate, discountMinor, vatRate, notes } = fields;
  const totals = calculateInvoiceTotals(fields);
  await getNairaValue(database, { amountMinor: totals.totalMinor, currency, date: issueDate });
  return { clientId, projectId, currency, issueDate, dueDate, discountMinor, vatRate, notes, ...totals };
}
