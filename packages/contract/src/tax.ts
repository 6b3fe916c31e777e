import { z } from 'zod';
import { defineEndpoints, yearParamsSchema } from './endpoint.ts';
import { amountSchema, idSchema, monthSchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

export const taxInputsSchema = z.object({
  homeRentKobo: amountSchema,
  pensionKobo: amountSchema,
  housingFundKobo: amountSchema,
  healthInsuranceKobo: amountSchema,
  lifeInsuranceKobo: amountSchema,
  mortgageInterestKobo: amountSchema,
  lossBroughtForwardKobo: amountSchema,
  employmentIncomeKobo: amountSchema,
  taxPaidKobo: amountSchema,
});

export const monthTotalsSchema = z.object({
  year: z.int(),
  month: z.int(),
  incomeKobo: z.int(),
  expensesKobo: z.int(),
  vatCollectedKobo: z.int(),
});

const taxEstimateSchema = taxInputsSchema.extend({
  year: z.int(),
  incomeKobo: z.int(),
  /** Includes capitalAllowanceKobo. */
  expensesKobo: z.int(),
  capitalAllowanceKobo: z.int(),
  withholdingTaxKobo: z.int(),
  vatCollectedKobo: z.int(),
  months: z.array(monthTotalsSchema),
  isRateEstimated: z.boolean(),
  // The remaining figures are null, and `bands` is empty, for a year that has no tax rules.
  profitKobo: z.int().nullable(),
  rentReliefKobo: z.int().nullable(),
  deductionsKobo: z.int().nullable(),
  taxableIncomeKobo: z.int().nullable(),
  taxKobo: z.int().nullable(),
  /** Negative for a credit. */
  remainingTaxKobo: z.int().nullable(),
  bands: z.array(
    z.object({
      lowerKobo: z.int(),
      upperKobo: z.int().nullable(),
      rate: z.string(),
      taxableKobo: z.int(),
      taxKobo: z.int(),
    }),
  ),
});
export type TaxEstimate = z.infer<typeof taxEstimateSchema>;

export const taxSummarySchema = taxEstimateSchema.pick({ year: true, taxKobo: true, remainingTaxKobo: true });

const taxReportSchema = taxEstimateSchema.extend({
  balanceKobo: z.int(),
  /** The remaining tax and the VAT collected. */
  setAsideKobo: z.int(),
  walletFeesKobo: z.int(),
  /** Negative when a logged fee has since been refunded. */
  unloggedWalletFeesKobo: z.int(),
});
export type TaxReport = z.infer<typeof taxReportSchema>;

export const taxRecordGroupSchema = z.enum(['income', 'expenses', 'capital_allowance', 'withholding_tax', 'vat']);
export type TaxRecordGroup = z.infer<typeof taxRecordGroupSchema>;

const taxRecordSchema = z.object({
  id: z.string(),
  recordType: z.enum(['payment', 'withholding_tax', 'credit', 'income', 'expense']),
  date: z.iso.date(),
  /** What the record contributes to the figure. */
  amountKobo: z.int(),
  invoiceId: z.string().nullable(),
  /** The client, sender or vendor. */
  partyName: z.string().nullable(),
  /** The invoice number, narration or note. */
  description: z.string().nullable(),
  isRateEstimated: z.boolean(),
  /** Null unless the record is withholding tax. */
  hasCreditNote: z.boolean().nullable(),
});
export type TaxRecord = z.infer<typeof taxRecordSchema>;

const taxRecordQuerySchema = pageQuerySchema.extend({ group: taxRecordGroupSchema, month: monthSchema.optional() });
export type TaxRecordQuery = z.infer<typeof taxRecordQuerySchema>;

export const taxEndpoints = defineEndpoints({
  getTaxReport: {
    method: 'GET',
    url: '/tax/:year',
    schema: { summary: "Get a year's tax estimate", params: yearParamsSchema, response: { 200: taxReportSchema } },
  },
  updateTaxInputs: {
    method: 'PATCH',
    url: '/tax/:year',
    schema: {
      summary: "Update a year's reliefs, salary and tax paid",
      params: yearParamsSchema,
      body: taxInputsSchema.partial(),
      response: { 200: taxReportSchema },
    },
  },
  listTaxRecords: {
    method: 'GET',
    url: '/tax/:year/records',
    schema: {
      summary: 'List the records that a figure of the estimate adds up',
      params: yearParamsSchema,
      querystring: taxRecordQuerySchema,
      response: { 200: createPageSchema(taxRecordSchema) },
    },
  },
  logWalletFees: {
    method: 'POST',
    url: '/tax/:year/wallet-fee-expenses',
    schema: {
      summary: "Record the year's unlogged wallet fees as one expense",
      params: yearParamsSchema,
      body: z.object({ id: idSchema }),
      response: { 200: taxReportSchema },
    },
  },
});
