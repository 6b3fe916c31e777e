import { z } from 'zod';
import { defineEndpoints, idParamsSchema, NO_CONTENT } from './endpoint.ts';
import { currencySchema, dateSchema, idSchema, nairaValueSchema, noteSchema, positiveAmountSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

const incomeSchema = nairaValueSchema.extend({
  id: z.string(),
  amountMinor: z.int(),
  currency: currencySchema,
  date: z.iso.date(),
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  note: z.string().nullable(),
});
export type Income = z.infer<typeof incomeSchema>;

export const incomeFieldsSchema = z.object({
  amountMinor: positiveAmountSchema,
  currency: currencySchema,
  date: dateSchema,
  clientId: idSchema.nullish(),
  note: noteSchema,
});
export type IncomeFields = z.infer<typeof incomeFieldsSchema>;

const newIncomeSchema = incomeFieldsSchema.extend({ id: idSchema });
export type NewIncome = z.infer<typeof newIncomeSchema>;

const incomeListQuerySchema = pageQuerySchema.extend({ clientId: idSchema.optional() });
export type IncomeListQuery = z.infer<typeof incomeListQuerySchema>;

export const incomeEndpoints = defineEndpoints({
  listIncomes: {
    method: 'GET',
    url: '/incomes',
    schema: {
      summary: 'List income without an invoice',
      querystring: incomeListQuerySchema,
      response: { 200: createPageSchema(incomeSchema) },
    },
  },
  createIncome: {
    method: 'POST',
    url: '/incomes',
    schema: { summary: 'Record income without an invoice', body: newIncomeSchema, response: { 200: incomeSchema } },
  },
  getIncome: {
    method: 'GET',
    url: '/incomes/:id',
    schema: { summary: 'Get an income', params: idParamsSchema, response: { 200: incomeSchema } },
  },
  updateIncome: {
    method: 'PATCH',
    url: '/incomes/:id',
    schema: {
      summary: 'Update an income',
      params: idParamsSchema,
      body: incomeFieldsSchema.partial(),
      response: { 200: incomeSchema },
    },
  },
  deleteIncome: {
    method: 'DELETE',
    url: '/incomes/:id',
    schema: { summary: 'Delete an income', params: idParamsSchema, response: NO_CONTENT },
  },
});
