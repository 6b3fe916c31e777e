import type { InvoiceFields } from '@invoicing/contract/invoice-fields';
import { ApiError, createValidationError } from '../../api-error.ts';
import type { InvoiceRow } from './queries.ts';

export function requireNotVoid(invoice: InvoiceRow): void {
  if (invoice.voidedAt !== null) {
    throw new ApiError('invoice_void', `invoiceId ${invoice.id} was voided at ${invoice.voidedAt}`);
  }
}

export function requireNotPaid(invoice: InvoiceRow): void {
  if (invoice.paidDate !== null) {
    throw new ApiError('invoice_already_paid', `invoiceId ${invoice.id} was paid on ${invoice.paidDate}`);
  }
}

/** Accepts an invoice that is neither a draft nor void. */
export function requireSent(invoice: InvoiceRow): void {
  requireNotVoid(invoice);
  if (invoice.sentAt === null) {
    throw new ApiError('invoice_not_sent', `invoiceId ${invoice.id} is a draft`);
  }
}

/** Detects a correction that moved the invoice's payments and adjustments after they were read and before the lock. */
export function requireNotReplaced(invoice: InvoiceRow): void {
  if (invoice.replacementInvoiceId !== null) {
    throw new ApiError('record_changed', `invoiceId ${invoice.id} was replaced by ${invoice.replacementInvoiceId}`);
  }
}

/** A correction takes over the original's payments, which are one client's and in one currency. */
export function requireSameClientAndCurrency(invoice: InvoiceRow, fields: InvoiceFields): void {
  if (fields.clientId !== invoice.clientId) {
    throw createValidationError({ clientId: 'A correction keeps the same client' });
  }
  if (fields.currency !== invoice.currency) {
    throw createValidationError({ currency: 'A correction keeps the same currency' });
  }
}
