import { SUGGESTION_REASONS } from '@invoicing/domain/suggest-invoices';
import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { createIdSchema, positiveAmountSchema } from './fields.ts';
import { creditTypeSchema, walletTransactionSchema } from './wallet.ts';

const MAX_ALLOCATION_COUNT = 50;

export const allocationSchema = z.object({
  invoiceId: createIdSchema('Choose an invoice'),
  amountKobo: positiveAmountSchema,
});

export type Allocation = z.infer<typeof allocationSchema>;

const allocationsSchema = z.object({
  allocations: z
    .array(allocationSchema)
    .max(MAX_ALLOCATION_COUNT, `Choose at most ${MAX_ALLOCATION_COUNT} invoices`)
    .refine(
      (allocations) => new Set(allocations.map(({ invoiceId }) => invoiceId)).size === allocations.length,
      'Choose each invoice only once',
    ),
});

const invoiceAllocationSchema = z.object({
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  clientName: z.string(),
  amountKobo: z.int(),
});

const suggestionSchema = invoiceAllocationSchema.extend({ reasons: z.array(z.enum(SUGGESTION_REASONS)) });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const transactionDetailSchema = walletTransactionSchema.extend({
  allocations: z.array(
    invoiceAllocationSchema.extend({
      paymentId: z.string(),
      /** The part of amountKobo by which the invoice is overpaid. */
      overpaidKobo: z.int(),
    }),
  ),
  /** The invoices that the unassigned part of a credit may pay, best first. */
  suggestions: z.array(suggestionSchema),
});
export type TransactionDetail = z.infer<typeof transactionDetailSchema>;

/** A credit, and the external payment or income that may be the same money. */
export const duplicateQuestionSchema = z.object({
  creditId: z.string(),
  creditAmountKobo: z.int(),
  senderName: z.string().nullable(),
  recordAmountKobo: z.int(),
  recordDate: z.iso.date(),
  /** Null when the record is an income. */
  invoiceNumber: z.string().nullable(),
});
export type DuplicateQuestion = z.infer<typeof duplicateQuestionSchema>;

export const creditEndpoints = defineEndpoints({
  getTransaction: {
    method: 'GET',
    url: '/wallet/transactions/:id',
    schema: { summary: 'Get a wallet transaction', params: idParamsSchema, response: { 200: transactionDetailSchema } },
  },
  replaceAllocations: {
    method: 'PUT',
    url: '/wallet/transactions/:id/allocations',
    schema: {
      summary: "Replace a credit's allocations",
      params: idParamsSchema,
      body: allocationsSchema,
      response: { 200: transactionDetailSchema },
    },
  },
  classifyCredit: {
    method: 'PATCH',
    url: '/wallet/transactions/:id',
    schema: {
      summary: 'Classify the unallocated part of a credit',
      params: idParamsSchema,
      body: z.object({ creditType: creditTypeSchema }),
      response: { 200: transactionDetailSchema },
    },
  },
  answerDuplicateQuestion: {
    method: 'PUT',
    url: '/wallet/transactions/:id/duplicate-answer',
    schema: {
      summary: 'State whether a credit is the same money as an external payment or income',
      params: idParamsSchema,
      body: z.object({ isSameMoney: z.boolean() }),
      response: NO_CONTENT,
    },
  },
});
