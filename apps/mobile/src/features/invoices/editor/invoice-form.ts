import { zodResolver } from '@hookform/resolvers/zod';
import { type InvoiceFields, invoiceFieldsSchema } from '@invoicing/contract/invoice-fields';
import type { Currency } from '@invoicing/domain/currency';
import { addDays, countDaysBetween } from '@invoicing/domain/dates';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getToday } from '../../../components/format-day';

const DEFAULT_PAYMENT_TERM_DAYS = 14;

export const EMPTY_ITEM = { description: '', quantity: '1', unitPriceMinor: 0 };

export type InvoiceFormValues = z.input<typeof invoiceFieldsSchema>;
export type InvoiceForm = UseFormReturn<InvoiceFormValues, unknown, InvoiceFields>;

export function buildBlankValues(currency: Currency, clientId = ''): InvoiceFormValues {
  const issueDate = getToday();
  return {
    clientId,
    projectId: null,
    currency,
    issueDate,
    dueDate: addDays(issueDate, DEFAULT_PAYMENT_TERM_DAYS),
    items: [EMPTY_ITEM],
    discountMinor: 0,
    vatRate: '0',
    notes: '',
  };
}

export function copyValues(invoice: InvoiceFields): InvoiceFormValues {
  const { clientId, projectId, currency, issueDate, dueDate, discountMinor, vatRate } = invoice;
  const items = invoice.items.map(({ description, quantity, unitPriceMinor }) => ({
    description,
    quantity,
    unitPriceMinor,
  }));
  return {
    clientId,
    projectId,
    currency,
    issueDate,
    dueDate,
    items,
    discountMinor,
    vatRate,
    notes: invoice.notes ?? '',
  };
}

/** A duplicate is issued today, with the same payment term. */
export function buildDuplicateValues(invoice: InvoiceFields): InvoiceFormValues {
  const issueDate = getToday();
  return {
    ...copyValues(invoice),
    issueDate,
    dueDate: addDays(issueDate, countDaysBetween(invoice.issueDate, invoice.dueDate)),
  };
}

export function useInvoiceForm(defaultValues: InvoiceFormValues): InvoiceForm {
  return useForm({ resolver: zodResolver(invoiceFieldsSchema), defaultValues });
}
