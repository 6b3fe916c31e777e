import { z } from 'zod';

import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { dateSchema, idSchema, nairaValueSchema, positiveAmountSchema, timestampSchema } from './fields.ts';

export const paymentSchema = nairaValueSchema.extend({
  id: z.string(),
  invoiceId: z.string(),
  amountMinor: z.int(),
  source: z.enum(['wallet_credit', 'external']),
  walletTransactionId: z.string().nullable(),
  receivedDate: z.iso.date(),
  receivedAt: timestampSchema,
  receiptSentAt: timestampSchema.nullable(),
});

export type Payment = z.infer<typeof paymentSchema>;

export const newExternalPaymentSchema = z.object({
  id: idSchema,
  amountMinor: positiveAmountSchema,
  receivedDate: dateSchema,
  /** The naira actually received for a foreign payment. The default is the value at the rate of receivedDate. */
  amountNgnKobo: positiveAmountSchema.nullish(),
  shouldSendReceipt: z.boolean().default(true),
});

export type NewExternalPayment = z.infer<typeof newExternalPaymentSchema>;

export const paymentEndpoints = defineEndpoints({
  recordExternalPayment: {
    method: 'POST',
    url: '/invoices/:id/payments',
    schema: {
      summary: 'Record a payment made outside the wallet',
      params: idParamsSchema,
      body: newExternalPaymentSchema,
      response: { 200: paymentSchema },
    },
  },
  reverseExternalPayment: {
    method: 'DELETE',
    url: '/payments/:id',
    schema: { summary: 'Reverse an external payment', params: idParamsSchema, response: NO_CONTENT },
  },
});
