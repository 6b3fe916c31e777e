import { z } from 'zod';
import { defineEndpoints, NO_CONTENT } from './endpoint.ts';

export const transferPinSchema = z.string('Enter 6 digits').regex(/^\d{6}$/, 'Enter 6 digits');

export const identityNumberSchema = z
  .string('Enter all 11 digits')
  .trim()
  .regex(/^\d{11}$/, 'Enter all 11 digits');

export const pinEntrySchema = z.object({ transferPin: transferPinSchema });

export const pinChangeSchema = pinEntrySchema.extend({ newTransferPin: transferPinSchema });
export type PinChange = z.infer<typeof pinChangeSchema>;

export const pinResetSchema = z.object({ identityNumber: identityNumberSchema, newTransferPin: transferPinSchema });
export type PinReset = z.infer<typeof pinResetSchema>;

export const transferAuthorizationEndpoints = defineEndpoints({
  authorizeSession: {
    method: 'POST',
    url: '/auth/transfer-authorization',
    schema: {
      summary: 'Make this session the one that is authorized for transfers',
      body: pinEntrySchema,
      response: NO_CONTENT,
    },
  },
  changeTransferPin: {
    method: 'PUT',
    url: '/auth/transfer-pin',
    schema: { summary: 'Change the transfer PIN', body: pinChangeSchema, response: NO_CONTENT },
  },
  resetTransferPin: {
    method: 'POST',
    url: '/auth/transfer-pin/reset',
    schema: {
      summary: 'Reset the transfer PIN, which blocks transfers for 24 hours',
      body: pinResetSchema,
      response: NO_CONTENT,
    },
  },
});
