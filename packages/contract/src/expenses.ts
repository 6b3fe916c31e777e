import { EXPENSE_CATEGORIES } from '@invoicing/domain/expense-category';
import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { currencySchema, dateSchema, idSchema, nairaValueSchema, noteSchema, positiveAmountSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { receiptImageSchema } from './receipt-images.ts';

const categorySchema = z.enum(EXPENSE_CATEGORIES, 'Choose a category');
const sourceSchema = z.enum(['wallet_transfer', 'external']);
const statusSchema = z.enum(['paid', 'pending', 'needs_review']);

const expenseSchema = nairaValueSchema.extend({
  id: z.string(),
  amountMinor: z.int(),
  currency: currencySchema,
  date: z.iso.date(),
  category: categorySchema,
  isCapitalAsset: z.boolean(),
  source: sourceSchema,
  /** Only "paid" counts in totals and tax. The other two follow a pending and a refunded transfer. */
  status: statusSchema,
  vendorId: z.string().nullable(),
  vendorName: z.string().nullable(),
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
  walletTransactionId: z.string().nullable(),
  note: z.string().nullable(),
  images: z.array(receiptImageSchema),
});
export type Expense = z.infer<typeof expenseSchema>;

export const expenseFieldsSchema = z.object({
  amountMinor: positiveAmountSchema,
  currency: currencySchema,
  date: dateSchema,
  category: categorySchema,
  isCapitalAsset: z.boolean().optional(),
  vendorId: idSchema.nullish(),
  clientId: idSchema.nullish(),
  projectId: idSchema.nullish(),
  note: noteSchema,
});
export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

export const newExpenseSchema = expenseFieldsSchema.extend({ id: idSchema });
export type NewExpense = z.infer<typeof newExpenseSchema>;

const expenseListQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
  source: sourceSchema.optional(),
  status: statusSchema.optional(),
  vendorId: idSchema.optional(),
  clientId: idSchema.optional(),
  projectId: idSchema.optional(),
  fromDate: dateSchema.optional(),
  toDate: dateSchema.optional(),
});
export type ExpenseListQuery = z.infer<typeof expenseListQuerySchema>;

export const expenseEndpoints = defineEndpoints({
  listExpenses: {
    method: 'GET',
    url: '/expenses',
    schema: {
      summary: 'List expenses',
      querystring: expenseListQuerySchema,
      response: { 200: createPageSchema(expenseSchema) },
    },
  },
  createExpense: {
    method: 'POST',
    url: '/expenses',
    schema: {
      summary: 'Record an expense paid outside the wallet',
      body: newExpenseSchema,
      response: { 200: expenseSchema },
    },
  },
  getExpense: {
    method: 'GET',
    url: '/expenses/:id',
    schema: { summary: 'Get an expense', params: idParamsSchema, response: { 200: expenseSchema } },
  },
  updateExpense: {
    method: 'PATCH',
    url: '/expenses/:id',
    schema: {
      summary: 'Update an expense',
      params: idParamsSchema,
      body: expenseFieldsSchema.partial(),
      response: { 200: expenseSchema },
    },
  },
  keepExpense: {
    method: 'POST',
    url: '/expenses/:id/keep',
    schema: {
      summary: 'Keep the expense of a refunded transfer as an external expense',
      params: idParamsSchema,
      response: { 200: expenseSchema },
    },
  },
  deleteExpense: {
    method: 'DELETE',
    url: '/expenses/:id',
    schema: { summary: 'Delete an expense with its images', params: idParamsSchema, response: NO_CONTENT },
  },
});
