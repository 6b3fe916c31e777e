import type { ImportError } from '@invoicing/contract/imports';
import type { TableRow } from '../../spreadsheets/read-table.ts';

const MAX_QUOTED_LENGTH = 60;

export type ParsedRow<Fields> = { rowNumber: number; fields: Fields } | { errors: ImportError[] };

export function buildCellError<Key extends string>(
  row: TableRow<Key>,
  key: Key,
  code: ImportError['code'],
): ImportError {
  const value = row.getCell(key).slice(0, MAX_QUOTED_LENGTH);
  return { rowNumber: row.rowNumber, code: value === '' ? 'missing_value' : code, column: row.getHeading(key), value };
}
