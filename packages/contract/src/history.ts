import { z } from 'zod';
import { defineEndpoints } from './endpoint.ts';
import { currencySchema, idSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

/** The naira totals of a client or a project. */
const totalsSchema = z.object({ billedNgnKobo: z.int(), paidNgnKobo: z.int(), spentNgnKobo: z.int() });

export const historySchema = z.object({
  totals: totalsSchema,
  /** Whether any amount in `totals` was converted at an estimated rate. */
  isRateEstimated: z.boolean(),
});
export type History = z.infer<typeof historySchema>;

const paymentSummarySchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  currency: currencySchema,
  amountMinor: z.int(),
  amountNgnKobo: z.int(),
  date: z.iso.date(),
});
export type PaymentSummary = z.infer<typeof paymentSummarySchema>;

export const historyEndpoints = defineEndpoints({
  listClientPayments: {
    method: 'GET',
    url: '/payments',
    schema: {
      summary: "List a client's payments",
      querystring: pageQuerySchema.extend({ clientId: idSchema }),
      response: { 200: createPageSchema(paymentSummarySchema) },
    },
  },
});
