import { findPricingError, type PricingError } from '@invoicing/domain/invoice-totals';
import { z } from 'zod';
import {
  amountSchema,
  createIdSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  noteSchema,
} from './fields.ts';

export const MAX_ITEM_COUNT = 200;

const PRICING_ISSUES: Record<PricingError, { field: string; message: string }> = {
  amount_too_large: { field: 'items', message: 'The total is too large' },
  discount_exceeds_subtotal: { field: 'discountMinor', message: 'The discount is more than the subtotal' },
  total_not_positive: { field: 'items', message: 'The total must be above zero' },
};

const invoiceItemFieldsSchema = z.object({
  description: createTextSchema(MAX_NOTE_LENGTH).min(1, 'Describe the work'),
  quantity: z
    .string('Enter a quantity')
    .trim()
    .regex(/^\d{1,9}(\.\d{1,6})?$/, 'Enter a quantity like 1 or 2.5')
    .regex(/[1-9]/, 'Enter a quantity above zero'),
  unitPriceMinor: amountSchema,
});

const vatRateSchema = z.string().regex(/^(0(\.\d{1,6})?|1(\.0{1,6})?)$/, 'Enter a VAT rate from 0 to 100%');

const baseFieldsSchema = z.object({
  clientId: createIdSchema('Choose a client'),
  projectId: idSchema.nullish(),
  currency: currencySchema,
  issueDate: dateSchema,
  dueDate: dateSchema,
  items: z
    .array(invoiceItemFieldsSchema)
    .min(1, 'Add an item')
    .max(MAX_ITEM_COUNT, `Use at most ${MAX_ITEM_COUNT} items`),
  discountMinor: amountSchema,
  vatRate: vatRateSchema,
  notes: noteSchema,
});

export const invoicePricingSchema = baseFieldsSchema
  .pick({ discountMinor: true, vatRate: true })
  .extend({ items: z.array(invoiceItemFieldsSchema.omit({ description: true })) });

/** The server merges these changes into the draft and validates the result with invoiceFieldsSchema. */
export const invoiceChangesSchema = baseFieldsSchema.partial();

export type InvoiceChanges = z.infer<typeof invoiceChangesSchema>;

export const invoiceFieldsSchema = baseFieldsSchema
  .extend({ discountMinor: amountSchema.default(0), vatRate: vatRateSchema.default('0') })
  .superRefine((fields, context) => {
    // The totals can be calculated only from well-formed fields.
    if (context.issues.length > 0) {
      return;
    }
    if (fields.dueDate < fields.issueDate) {
      context.addIssue({ code: 'custom', path: ['dueDate'], message: 'The due date is before the issue date' });
    }
    const pricingError = findPricingError(fields);
    if (pricingError !== null) {
      const { field, message } = PRICING_ISSUES[pricingError];
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;

export const newInvoiceSchema = invoiceFieldsSchema.safeExtend({
  id: idSchema,
  /** Makes the draft a correction, which replaces that sent invoice when it is sent. */
  originalInvoiceId: idSchema.nullish(),
});

export type NewInvoice = z.infer<typeof newInvoiceSchema>;
