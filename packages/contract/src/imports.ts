import { z } from 'zod';
import { defineEndpoints } from './endpoint.ts';

export const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;

const recordTypeSchema = z.enum(['clients', 'expenses', 'incomes']);
export type ImportRecordType = z.infer<typeof recordTypeSchema>;

const importErrorSchema = z.object({
  /** As a spreadsheet program numbers the rows. */
  rowNumber: z.int(),
  code: z.enum([
    'missing_column',
    'duplicate_column',
    'multiple_sheets',
    'unbalanced_quotes',
    'extra_cells',
    'missing_value',
    'invalid_date',
    'invalid_amount',
    'too_many_decimals',
    'amount_too_large',
    'invalid_currency',
    'conflicting_currency',
    'invalid_email',
    'invalid_phone',
    'invalid_text',
  ]),
  column: z.string().optional(),
  value: z.string().optional(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const importResultSchema = z.object({
  /** For a dry run, the number of records that would be imported. Zero when there are errors. */
  importedCount: z.int(),
  duplicateCount: z.int(),
  errors: z.array(importErrorSchema),
  /** The first new records, as they were understood. */
  preview: z.array(
    z.object({ rowNumber: z.int(), title: z.string(), subtitle: z.string(), value: z.string().optional() }),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importEndpoints = defineEndpoints({
  importRecords: {
    method: 'POST',
    url: '/imports/:recordType',
    schema: {
      summary: 'Import the CSV or XLSX file in the part "file"',
      consumes: ['multipart/form-data'],
      params: z.object({ recordType: recordTypeSchema }),
      querystring: z.object({ dryRun: z.stringbool().default(false) }),
      response: { 200: importResultSchema },
    },
  },
});
