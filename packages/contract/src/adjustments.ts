import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { dateSchema, idSchema, positiveAmountSchema } from './fields.ts';

const adjustmentTypeSchema = z.enum(['withholding_tax', 'write_off']);

export const adjustmentSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  adjustmentType: adjustmentTypeSchema,
  amountMinor: z.int(),
  amountNgnKobo: z.int(),
  date: z.iso.date(),
  /** Whether the client's withholding tax credit note has arrived. */
  hasCreditNote: z.boolean(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const newAdjustmentSchema = z.object({
  id: idSchema,
  adjustmentType: adjustmentTypeSchema,
  amountMinor: positiveAmountSchema,
  date: dateSchema,
});
export type NewAdjustment = z.infer<typeof newAdjustmentSchema>;

export const adjustmentEndpoints = defineEndpoints({
  createAdjustment: {
    method: 'POST',
    url: '/invoices/:id/adjustments',
    schema: {
      summary: 'Record withholding tax or a write-off',
      params: idParamsSchema,
      body: newAdjustmentSchema,
      response: { 200: adjustmentSchema },
    },
  },
  updateAdjustment: {
    method: 'PATCH',
    url: '/adjustments/:id',
    schema: {
      summary: 'Record whether the credit note has arrived',
      params: idParamsSchema,
      body: z.object({ hasCreditNote: z.boolean() }),
      response: { 200: adjustmentSchema },
    },
  },
  reverseAdjustment: {
    method: 'DELETE',
    url: '/adjustments/:id',
    schema: { summary: 'Reverse an adjustment', params: idParamsSchema, response: NO_CONTENT },
  },
});
