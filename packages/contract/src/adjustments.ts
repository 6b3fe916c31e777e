import { z } from 'zod';

export const adjustmentSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  adjustmentType: z.enum(['withholding_tax', 'write_off']),
  amountMinor: z.int(),
  amountNgnKobo: z.int(),
  date: z.iso.date(),
  /** Whether the client's withholding tax credit note has arrived. */
  hasCreditNote: z.boolean(),
});
