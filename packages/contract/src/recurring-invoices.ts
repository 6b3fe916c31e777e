import { FREQUENCIES } from '@invoicing/domain/recurrence';
import { z } from 'zod';
import { defineEndpoints, idParamsSchema } from './endpoint.ts';
import { createIdSchema, currencySchema, dateSchema, idSchema } from './fields.ts';
import type { InvoiceFields } from './invoice-fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

/** What each invoice of a schedule copies. */
export type InvoiceTemplate = Pick<InvoiceFields, 'currency' | 'items' | 'discountMinor' | 'vatRate' | 'notes'>;

const statusSchema = z.enum(['active', 'paused', 'ended']);

const recurringInvoiceSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  currency: currencySchema,
  totalMinor: z.int(),
  frequency: z.enum(FREQUENCIES),
  startDate: z.iso.date(),
  nextDate: z.iso.date(),
  paymentTermDays: z.int(),
  shouldSend: z.boolean(),
  status: statusSchema,
});
export type RecurringInvoice = z.infer<typeof recurringInvoiceSchema>;

export const newRecurringInvoiceSchema = z.object({
  id: idSchema,
  /** The invoice whose client, items and payment term are copied. */
  invoiceId: createIdSchema('Choose an invoice'),
  frequency: z.enum(FREQUENCIES),
  startDate: dateSchema,
  /** False leaves each invoice as a draft. */
  shouldSend: z.boolean(),
});
export type NewRecurringInvoice = z.infer<typeof newRecurringInvoiceSchema>;

const recurringInvoiceChangesSchema = z.object({ status: statusSchema, shouldSend: z.boolean() }).partial();
export type RecurringInvoiceChanges = z.infer<typeof recurringInvoiceChangesSchema>;

export const recurringInvoiceEndpoints = defineEndpoints({
  listRecurringInvoices: {
    method: 'GET',
    url: '/recurring-invoices',
    schema: {
      summary: 'List recurring invoices',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(recurringInvoiceSchema) },
    },
  },
  createRecurringInvoice: {
    method: 'POST',
    url: '/recurring-invoices',
    schema: {
      summary: 'Repeat an invoice weekly or monthly',
      body: newRecurringInvoiceSchema,
      response: { 200: recurringInvoiceSchema },
    },
  },
  getRecurringInvoice: {
    method: 'GET',
    url: '/recurring-invoices/:id',
    schema: { summary: 'Get a recurring invoice', params: idParamsSchema, response: { 200: recurringInvoiceSchema } },
  },
  updateRecurringInvoice: {
    method: 'PATCH',
    url: '/recurring-invoices/:id',
    schema: {
      summary: 'Pause, resume, end or change a recurring invoice',
      params: idParamsSchema,
      body: recurringInvoiceChangesSchema,
      response: { 200: recurringInvoiceSchema },
    },
  },
});
