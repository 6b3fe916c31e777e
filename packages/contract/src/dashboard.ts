import { z } from 'zod';
import { duplicateQuestionSchema, transactionDetailSchema } from './credits.ts';
import { defineEndpoints } from './endpoint.ts';
import { monthTotalsSchema, taxSummarySchema } from './tax.ts';
import { walletSchema } from './wallet.ts';

const dashboardSchema = z.object({
  businessName: z.string().nullable(),
  wallet: walletSchema,
  hasInvoices: z.boolean(),
  outstandingNgnKobo: z.int(),
  overdueNgnKobo: z.int(),
  /** Whether outstandingNgnKobo includes an amount at an estimated rate. */
  isRateEstimated: z.boolean(),
  tax: taxSummarySchema,
  /** The previous year, until its return is due. */
  previousYearTax: taxSummarySchema.nullable(),
  /** The last six months, oldest first. */
  months: z.array(monthTotalsSchema),
  /** The newest few. */
  unassignedCredits: z.array(transactionDetailSchema),
  duplicateQuestions: z.array(duplicateQuestionSchema),
  /** The expenses whose transfer was refunded. */
  expensesInReview: z.array(z.object({ id: z.string(), amountNgnKobo: z.int() })),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardEndpoints = defineEndpoints({
  getDashboard: {
    method: 'GET',
    url: '/dashboard',
    schema: { summary: 'Get everything that the Dashboard shows', response: { 200: dashboardSchema } },
  },
});
