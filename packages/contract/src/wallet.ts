import { TRANSFER_STATUSES } from '@invoicing/domain/transfer-status';
import { z } from 'zod';
import { defineEndpoints } from './endpoint.ts';
import { timestampSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

export const walletSchema = z.object({
  /** "none" until the first KYC request. */
  status: z.enum(['none', 'pending', 'active', 'frozen', 'rejected', 'closed']),
  accountNumber: z.string().nullable(),
  accountName: z.string().nullable(),
  bankName: z.string().nullable(),
  balanceKobo: z.int(),
  rejectionReason: z.string().nullable(),
  kycSubmittedAt: timestampSchema.nullable(),
});

export type Wallet = z.infer<typeof walletSchema>;

export const creditTypeSchema = z.enum([
  'unassigned',
  'other_income',
  'owner_contribution',
  'loan_or_gift',
  'already_recorded',
]);

export type CreditType = z.infer<typeof creditTypeSchema>;

export const walletTransactionSchema = z.object({
  id: z.string(),
  direction: z.enum(['credit', 'debit']),
  status: z.enum(TRANSFER_STATUSES),
  amountKobo: z.int(),
  feeKobo: z.int(),
  counterpartyName: z.string().nullable(),
  counterpartyBank: z.string().nullable(),
  counterpartyAccount: z.string().nullable(),
  providerRef: z.string(),
  /** A credit's bank narration, or a transfer's note. */
  note: z.string().nullable(),
  /** Null for a transfer. */
  creditType: creditTypeSchema.nullable(),
  unallocatedKobo: z.int(),
  vendorId: z.string().nullable(),
  expenseId: z.string().nullable(),
  date: z.iso.date(),
  createdAt: timestampSchema,
});

export type WalletTransaction = z.infer<typeof walletTransactionSchema>;

const transactionListQuerySchema = pageQuerySchema.extend({
  /** Selects the credits that have an unallocated part of this type. */
  creditType: creditTypeSchema.optional(),
});
export type TransactionListQuery = z.infer<typeof transactionListQuerySchema>;

export const walletEndpoints = defineEndpoints({
  getWallet: { method: 'GET', url: '/wallet', schema: { summary: 'Get the wallet', response: { 200: walletSchema } } },
  listTransactions: {
    method: 'GET',
    url: '/wallet/transactions',
    schema: {
      summary: 'List wallet transactions',
      querystring: transactionListQuerySchema,
      response: { 200: createPageSchema(walletTransactionSchema) },
    },
  },
});
