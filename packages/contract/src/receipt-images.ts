import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { idSchema } from './fields.ts';

export const MAX_IMAGE_COUNT = 5;
export const MAX_IMAGE_DIMENSION_PX = 2000;
export const TARGET_IMAGE_SIZE_BYTES = 1_000_000;

export const receiptImageSchema = z.object({ id: z.string(), width: z.int(), height: z.int() });
export type ReceiptImage = z.infer<typeof receiptImageSchema>;

export const imageUploadFieldsSchema = z.object({ id: idSchema, expenseId: idSchema });

export const receiptImageEndpoints = defineEndpoints({
  uploadImage: {
    method: 'POST',
    url: '/media',
    schema: {
      summary: 'Attach a JPEG or PNG to an expense; the parts are id, expenseId and file',
      consumes: ['multipart/form-data'],
      response: { 200: receiptImageSchema },
    },
  },
  getImage: {
    method: 'GET',
    url: '/media/:id',
    schema: { summary: 'Download a receipt image', params: idParamsSchema, produces: ['image/jpeg'] },
  },
  deleteImage: {
    method: 'DELETE',
    url: '/media/:id',
    schema: { summary: 'Delete a receipt image', params: idParamsSchema, response: NO_CONTENT },
  },
});
