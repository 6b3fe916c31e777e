import { z } from 'zod';

import { defineEndpoints, idParamsSchema } from './endpoint.ts';
import { createIdSchema, positiveAmountSchema } from './fields.ts';
import { walletTransactionSchema } from './wallet.ts';

const MAX_ALLOCATION_COUNT = 50;

const allocationSchema = z.object({ invoiceId: createIdSchema('Choose an invoice'), amountKobo: positiveAmountSchema });

export type Allocation = z.infer<typeof allocationSchema>;

export const allocationsSchema = z.object({
  allocations: z
    .array(allocationSchema)
    .max(MAX_ALLOCATION_COUNT, `Choose at most ${MAX_ALLOCATION_COUNT} invoices`)
    .refine(
      (allocations) => new Set(allocations.map(({ invoiceId }) => invoiceId)).size === allocations.length,
      'Choose each invoice only once',
    ),
});

export const creditEndpoints = defineEndpoints({
  getTransaction: {
    method: 'GET',
    url: '/wallet/transactions/:id',
    schema: { summary: 'Get a wallet transaction', params: idParamsSchema, response: { 200: walletTransactionSchema } },
  },
  replaceAllocations: {
    method: 'PUT',
    url: '/wallet/transactions/:id/allocations',
    schema: {
      summary: "Replace a credit's allocations",
      params: idParamsSchema,
      body: allocationsSchema,
      response: { 200: walletTransactionSchema },
    },
  },
});
