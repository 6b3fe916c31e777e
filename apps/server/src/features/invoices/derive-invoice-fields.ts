import type { InvoiceSummary } from '@invoicing/contract/invoices';
import {
  calculateBalanceDue,
  calculateOverpayment,
  getInvoiceStatus,
  type InvoiceState,
} from '@invoicing/domain/invoice-status';

/** Returns the fields that are calculated on each read instead of being stored. */
export function deriveInvoiceFields(
  invoice: InvoiceState,
  today: string,
): Pick<InvoiceSummary, 'status' | 'balanceDueMinor' | 'overpaidMinor'> {
  return {
    status: getInvoiceStatus(invoice, today),
    balanceDueMinor: invoice.voidedAt === null ? calculateBalanceDue(invoice) : 0,
    overpaidMinor: calculateOverpayment(invoice),
  };
}
