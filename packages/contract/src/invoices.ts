import { INVOICE_STATUSES } from '@invoicing/domain/invoice-status';
import { z } from 'zod';
import { adjustmentSchema } from './adjustments.ts';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { currencySchema, idSchema, searchSchema, timestampSchema } from './fields.ts';
import { invoiceChangesSchema, newInvoiceSchema } from './invoice-fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { paymentSchema } from './payments.ts';

const invoiceSummarySchema = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(INVOICE_STATUSES),
  clientId: z.string(),
  clientName: z.string(),
  projectId: z.string().nullable(),
  currency: currencySchema,
  issueDate: z.iso.date(),
  dueDate: z.iso.date(),
  /** The date of the payment or adjustment that settled the invoice. */
  paidDate: z.iso.date().nullable(),
  totalMinor: z.int(),
  paidMinor: z.int(),
  balanceDueMinor: z.int(),
  overpaidMinor: z.int(),
});

export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

const partySchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});

const invoicePartiesSchema = z.object({
  supplier: partySchema.extend({
    email: z.string(),
    taxId: z.string().nullable(),
    registrationNumber: z.string().nullable(),
  }),
  client: partySchema,
});

export type InvoiceParties = z.infer<typeof invoicePartiesSchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  /** The client's current address, which e-mails go to. */
  clientEmail: z.string().nullable(),
  projectName: z.string().nullable(),
  /** Both parties as they were when the invoice was sent. Null for a draft. */
  parties: invoicePartiesSchema.nullable(),
  items: z.array(
    z.object({ description: z.string(), quantity: z.string(), unitPriceMinor: z.int(), amountMinor: z.int() }),
  ),
  subtotalMinor: z.int(),
  discountMinor: z.int(),
  vatRate: z.string(),
  vatMinor: z.int(),
  adjustedMinor: z.int(),
  notes: z.string().nullable(),
  publicToken: z.string(),
  publicUrl: z.string(),
  paymentReference: z.string(),
  payments: z.array(paymentSchema),
  adjustments: z.array(adjustmentSchema),
  /** The invoice that this one corrects. */
  originalInvoiceId: z.string().nullable(),
  /** The correction that voided this invoice. */
  replacementInvoiceId: z.string().nullable(),
  sentAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export type Invoice = z.infer<typeof invoiceSchema>;

const invoiceListQuerySchema = pageQuerySchema.extend({
  /** "outstanding" selects sent, partially paid and overdue invoices. */
  status: z.enum([...INVOICE_STATUSES, 'outstanding']).optional(),
  search: searchSchema,
  clientId: idSchema.optional(),
  projectId: idSchema.optional(),
});

export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;

const sendChannelSchema = z.enum(['email', 'link']);

export type SendChannel = z.infer<typeof sendChannelSchema>;

export const invoiceEndpoints = defineEndpoints({
  listInvoices: {
    method: 'GET',
    url: '/invoices',
    schema: {
      summary: 'List invoices',
      querystring: invoiceListQuerySchema,
      response: { 200: createPageSchema(invoiceSummarySchema) },
    },
  },
  createInvoice: {
    method: 'POST',
    url: '/invoices',
    schema: { summary: 'Create a draft', body: newInvoiceSchema, response: { 200: invoiceSchema } },
  },
  getInvoice: {
    method: 'GET',
    url: '/invoices/:id',
    schema: { summary: 'Get an invoice', params: idParamsSchema, response: { 200: invoiceSchema } },
  },
  updateInvoice: {
    method: 'PATCH',
    url: '/invoices/:id',
    schema: {
      summary: 'Update a draft',
      params: idParamsSchema,
      body: invoiceChangesSchema,
      response: { 200: invoiceSchema },
    },
  },
  deleteInvoice: {
    method: 'DELETE',
    url: '/invoices/:id',
    schema: {
      summary: 'Delete a draft, or a void invoice without payments',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
  },
  sendInvoice: {
    method: 'POST',
    url: '/invoices/:id/send',
    schema: {
      summary: 'Send an invoice',
      params: idParamsSchema,
      body: z.object({ channel: sendChannelSchema }),
      response: { 200: invoiceSchema },
    },
  },
  getInvoicePdf: {
    method: 'GET',
    url: '/invoices/:id/pdf',
    schema: { summary: 'Render an invoice as a PDF', params: idParamsSchema, produces: ['application/pdf'] },
  },
  sendReminder: {
    method: 'POST',
    url: '/invoices/:id/reminders',
    schema: { summary: 'E-mail a reminder of the balance', params: idParamsSchema, response: NO_CONTENT },
  },
  voidInvoice: {
    method: 'POST',
    url: '/invoices/:id/void',
    schema: { summary: 'Void an invoice that is not paid', params: idParamsSchema, response: { 200: invoiceSchema } },
  },
});
