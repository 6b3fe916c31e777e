import { z } from 'zod';
import { bankAccountInputSchema, bankAccountSchema } from './banks.ts';
import { defineEndpoints, NO_CONTENT } from './endpoint.ts';
import {
  allowBlank,
  createTextSchema,
  currencySchema,
  MAX_NOTE_LENGTH,
  nameSchema,
  noteSchema,
  timestampSchema,
  yearSchema,
} from './fields.ts';
import { phoneSchema } from './phone.ts';

export const taxIdSchema = z
  .string()
  .regex(/^(\d{13}|\d{10}|\d{8}-\d{4})$/, 'Enter 13 digits, 10 digits, or a number like 12345678-0001');

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  legalName: z.string().nullable(),
  businessName: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  taxId: z.string().nullable(),
  registrationNumber: z.string().nullable(),
  kycStatus: z.enum(['none', 'pending', 'active', 'rejected']),
  defaultCurrency: currencySchema,
  invoicePrefix: z.string(),
  nextInvoiceNo: z.int(),
  /** The year that the Tax screen opens on. Null follows the calendar. */
  taxYear: z.int().nullable(),
  paymentInstructions: z.partialRecord(currencySchema, z.string()),
  /** The destination of "Pay myself". */
  ownAccount: bankAccountSchema.nullable(),
  shouldSendReminders: z.boolean(),
  createdAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const profileChangesSchema = z
  .object({
    businessName: nameSchema,
    phone: allowBlank(phoneSchema),
    address: noteSchema,
    taxId: allowBlank(taxIdSchema),
    registrationNumber: allowBlank(createTextSchema(50)),
    defaultCurrency: currencySchema,
    invoicePrefix: z
      .string()
      .trim()
      .regex(/^[A-Za-z0-9][A-Za-z0-9/-]{0,11}$/, 'Use 1 to 12 letters, digits, dashes or slashes'),
    nextInvoiceNo: z
      .int('Enter a whole number')
      .min(1, 'Enter a number above zero')
      .max(999_999_999, 'This number is too large'),
    taxYear: yearSchema.nullable(),
    shouldSendReminders: z.boolean(),
    ownAccount: bankAccountInputSchema.nullable(),
    paymentInstructions: z.partialRecord(currencySchema, createTextSchema(MAX_NOTE_LENGTH)),
  })
  .partial();

export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const profileEndpoints = defineEndpoints({
  getProfile: {
    method: 'GET',
    url: '/profile',
    schema: { summary: 'Get the profile', response: { 200: profileSchema } },
  },
  updateProfile: {
    method: 'PATCH',
    url: '/profile',
    schema: { summary: 'Update the profile', body: profileChangesSchema, response: { 200: profileSchema } },
  },
  deleteProfile: { method: 'DELETE', url: '/profile', schema: { summary: 'Delete the profile', response: NO_CONTENT } },
});
