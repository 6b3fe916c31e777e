import { z } from 'zod';
import { bankAccountInputSchema } from './banks.ts';
import { defineEndpoints, idParamsSchema } from './endpoint.ts';
import { newExpenseSchema } from './expenses.ts';
import { amountSchema, idSchema, nameSchema, noteSchema, positiveAmountSchema } from './fields.ts';
import { walletTransactionSchema } from './wallet.ts';

export const MIN_TRANSFER_KOBO = 100_00;

export const transferAmountSchema = amountSchema.min(MIN_TRANSFER_KOBO, 'Send at least ₦100');

export const newTransferSchema = bankAccountInputSchema.extend({
  id: idSchema,
  /** accountName and feeKobo are what the user confirmed. The server refuses the transfer if its own values differ. */
  accountName: nameSchema,
  feeKobo: amountSchema,
  amountKobo: transferAmountSchema,
  vendorId: idSchema.nullish(),
  note: noteSchema,
  expense: newExpenseSchema
    .pick({ id: true, category: true, clientId: true, projectId: true, isCapitalAsset: true })
    .nullish(),
});
export type NewTransfer = z.infer<typeof newTransferSchema>;

export const transferEndpoints = defineEndpoints({
  getTransferFee: {
    method: 'GET',
    url: '/transfers/fee',
    schema: {
      summary: 'Get the fee of a transfer, stamp duty included',
      querystring: z.object({ amountKobo: z.coerce.number<number>().pipe(positiveAmountSchema) }),
      response: { 200: z.object({ feeKobo: z.int() }) },
    },
  },
  createTransfer: {
    method: 'POST',
    url: '/transfers',
    schema: {
      summary: 'Hold the amount and the fee, and submit a transfer',
      body: newTransferSchema,
      response: { 200: walletTransactionSchema },
    },
  },
  getTransfer: {
    method: 'GET',
    url: '/transfers/:id',
    schema: { summary: 'Get a transfer', params: idParamsSchema, response: { 200: walletTransactionSchema } },
  },
  getTransferPdf: {
    method: 'GET',
    url: '/transfers/:id/pdf',
    schema: {
      summary: 'Render a transfer and its current status as a PDF',
      params: idParamsSchema,
      produces: ['application/pdf'],
    },
  },
});
