import { z } from 'zod';
import { defineEndpoints } from './endpoint.ts';
import { createPageSchema } from './pagination.ts';

const bankSchema = z.object({ code: z.string(), name: z.string() });

export type Bank = z.infer<typeof bankSchema>;

export const bankAccountInputSchema = z.object({
  bankCode: z.string('Choose a bank').regex(/^[\w-]{1,20}$/, 'Choose a bank'),
  accountNumber: z
    .string('Enter the 10-digit account number')
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(/^\d{10}$/, 'Enter the 10-digit account number'),
});

export type BankAccountInput = z.infer<typeof bankAccountInputSchema>;

/** An account whose name the banking partner has resolved. */
export const bankAccountSchema = z.object({
  bankCode: z.string(),
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
});

export type BankAccount = z.infer<typeof bankAccountSchema>;

export const bankEndpoints = defineEndpoints({
  listBanks: {
    method: 'GET',
    url: '/banks',
    schema: { summary: 'List every bank, in one page', response: { 200: createPageSchema(bankSchema) } },
  },
  resolveAccount: {
    method: 'GET',
    url: '/banks/:bankCode/accounts/:accountNumber',
    schema: {
      summary: 'Resolve the name of an account',
      params: bankAccountInputSchema,
      response: { 200: bankAccountSchema },
    },
  },
});
