import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { idSchema } from './fields.ts';

export const receiptEndpoints = defineEndpoints({
  sendReceipt: {
    method: 'POST',
    url: '/receipts',
    schema: {
      summary: "Render a payment's receipt and e-mail it to the client",
      body: z.object({ paymentId: idSchema }),
      response: NO_CONTENT,
    },
  },
  getReceiptPdf: {
    method: 'GET',
    url: '/payments/:id/receipt',
    schema: { summary: "Get a payment's receipt", params: idParamsSchema, produces: ['application/pdf'] },
  },
});
