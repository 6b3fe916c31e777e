import { allocationSchema, type TransactionDetail } from '@invoicing/contract/credits';
import type { InvoiceSummary } from '@invoicing/contract/invoices';
import { sumAmounts } from '@invoicing/domain/money';
import { z } from 'zod';
import { joinDetails } from '../../components/format-text';

export const allocationFormSchema = z.object({
  rows: z.array(
    allocationSchema.extend({
      label: z.string() /** The amount above which the allocation overpays its invoice, if it does. */,
      maxKobo: z.number().nullable(),
    }),
  ),
});
export type AllocationRow = z.infer<typeof allocationFormSchema>['rows'][number];

export function calculateRemainderKobo(credit: TransactionDetail, rows: AllocationRow[]): number {
  // A blank or half-typed amount is null or NaN.
  return credit.amountKobo - sumAmounts(rows.map((row) => row.amountKobo || 0));
}

export function listAllocationRows(credit: TransactionDetail): AllocationRow[] {
  return credit.allocations.map(({ invoiceId, invoiceNumber, clientName, amountKobo, overpaidKobo }) => ({
    invoiceId,
    label: joinDetails(invoiceNumber, clientName),
    amountKobo,
    maxKobo: overpaidKobo > 0 ? amountKobo - overpaidKobo : null,
  }));
}

/** Gives `invoice` what is unassigned or overpays another invoice, up to its balance when that is in naira. */
export function addInvoiceRow(
  credit: TransactionDetail,
  rows: AllocationRow[],
  invoice: InvoiceSummary,
): AllocationRow[] {
  const trimmedRows = rows
    .map((row) => ({ ...row, amountKobo: Math.min(row.amountKobo, row.maxKobo ?? Infinity) }))
    .filter((row) => row.maxKobo !== 0);
  const availableKobo = Math.max(0, calculateRemainderKobo(credit, trimmedRows));
  const addedKobo = invoice.currency === 'NGN' ? Math.min(availableKobo, invoice.balanceDueMinor) : availableKobo;
  const previousKobo = trimmedRows.find((row) => row.invoiceId === invoice.id)?.amountKobo ?? 0;
  return [
    ...trimmedRows.filter((row) => row.invoiceId !== invoice.id),
    {
      invoiceId: invoice.id,
      label: joinDetails(invoice.number, invoice.clientName),
      amountKobo: previousKobo + addedKobo,
      maxKobo: null,
    },
  ];
}
