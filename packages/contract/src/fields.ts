// The app shows these validation messages under its form fields, so they are in the user's words.

import { CURRENCIES } from '@invoicing/domain/currency';
import { MAX_AMOUNT_MINOR } from '@invoicing/domain/money';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const AMOUNT_TOO_LARGE_MESSAGE = 'This amount is too large';

// PostgreSQL can store neither a NUL character nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Fill this in')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Remove the unreadable characters');
}

/** An omitted value stays undefined, so that a PATCH leaves it unchanged. Null and blank text become null. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodOptional<z.ZodType<Output | null, string | null>> {
  return z
    .string()
    .trim()
    .nullable()
    .transform((text) => (text === '' ? null : text))
    .pipe(schema.nullable())
    .optional();
}

/** A reference to another record. `message` is shown when the form has no selection. */
export function createIdSchema(message: string): z.ZodUUID {
  return z.uuid(message).toLowerCase();
}

export const idSchema = createIdSchema('Expected a UUID');

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');

export const noteSchema = allowBlank(createTextSchema(MAX_NOTE_LENGTH));

export const searchSchema = createTextSchema(MAX_NAME_LENGTH).optional();

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long')
  .check(z.email('Enter an e-mail address like name@example.com'));

export const currencySchema = z.enum(CURRENCIES, 'Choose a currency');

export const yearSchema = z.coerce.number<number>().int().min(2000).max(2099);

export const dateSchema = z.iso.date('Choose a valid date').startsWith('20', 'Choose a date from 2000 to 2099');

export const timestampSchema = z.iso.datetime();

export const amountSchema = z
  .int('Enter an amount')
  .min(0, 'The amount cannot be negative')
  .max(MAX_AMOUNT_MINOR, AMOUNT_TOO_LARGE_MESSAGE);

export const positiveAmountSchema = amountSchema.min(1, 'Enter an amount above zero');

/** The naira value of a record, and the rate that was stored with it. */
export const nairaValueSchema = z.object({
  amountNgnKobo: z.int(),
  fxRate: z.string(),
  fxRateDate: z.iso.date(),
  isRateEstimated: z.boolean(),
});

export type NairaValue = z.infer<typeof nairaValueSchema>;

export const monthSchema = z.coerce.number<number>().int().min(1).max(12);
