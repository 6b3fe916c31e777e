import { z } from 'zod';
import { defineEndpoints } from './endpoint.ts';
import { monthSchema, yearSchema } from './fields.ts';

const spendingQuerySchema = z.object({
  year: yearSchema,
  month: monthSchema.optional(),
  groupBy: z.enum(['category', 'vendor', 'client', 'project']),
});
export type SpendingQuery = z.infer<typeof spendingQuerySchema>;

const spendingSchema = z.object({
  totalNgnKobo: z.int(),
  isRateEstimated: z.boolean(),
  /** Largest first. `key` is a category or an id; it and `name` are null for the expenses without one. */
  groups: z.array(z.object({ key: z.string().nullable(), name: z.string().nullable(), amountNgnKobo: z.int() })),
});
export type Spending = z.infer<typeof spendingSchema>;

export const spendingEndpoints = defineEndpoints({
  getSpending: {
    method: 'GET',
    url: '/spending',
    schema: {
      summary: 'Sum the paid expenses of a month or a year by group',
      querystring: spendingQuerySchema,
      response: { 200: spendingSchema },
    },
  },
});
