import { z } from 'zod';
import { defineEndpoints } from './endpoint.ts';
import { currencySchema } from './fields.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

const rateTableSchema = z.object({
  date: z.iso.date(),
  base: z.literal('USD'),
  rates: z.partialRecord(currencySchema, z.string()),
});
export type RateTable = z.infer<typeof rateTableSchema>;

export const fxRateEndpoints = defineEndpoints({
  listRateTables: {
    method: 'GET',
    url: '/fx-rates',
    schema: {
      summary: 'List the exchange rates by date',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(rateTableSchema) },
    },
  },
});
