import { type DollarRate, flattenRateTables } from '@invoicing/domain/fx';
import { z } from 'zod';
import { parseInput } from '../../http/validation.ts';

export const rateSchema = z.union([z.number().transform(String), z.string()]).pipe(
  z
    .string()
    .regex(/^\d+(\.\d+)?$/, 'Expected a decimal number')
    .regex(/[1-9]/, 'Expected a rate above zero'),
);

const rateTableSchema = z.object({
  date: z.iso.date(),
  base: z.literal('USD'),
  rates: z.object({ NGN: rateSchema.nullish(), EUR: rateSchema.nullish(), GBP: rateSchema.nullish() }),
});

/** Reads one table of the form { date, base: "USD", rates }, or an array of them. Other currencies are ignored. */
export function parseRateTables(json: unknown): DollarRate[] {
  return flattenRateTables(parseInput(z.array(rateTableSchema), [json].flat()));
}
