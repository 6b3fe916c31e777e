import { formatMoney } from '@invoicing/domain/format-money';
import Papa from 'papaparse';

/** The value of each column, by heading. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | null>;

/** Without a byte-order mark, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A cell that starts like a formula gets a leading apostrophe, so that a spreadsheet shows it as text. */
export function formatCsv<Row>(rows: Row[], columns: CsvColumns<NoInfer<Row>>): string {
  const cells = rows.map((row) => Object.values(columns).map((getValue) => getValue(row)));
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns), ...cells], { escapeFormulae: /^[=+\-@\t\r]/ });
}

/** 125000050 becomes "1250000.50". amountMinor is not negative. */
export function formatAmountCell(amountMinor: number): string {
  return formatMoney(amountMinor).replace(/[₦,]/g, '');
}

export function formatBooleanCell(value: boolean | null): string {
  return value ? 'Yes' : 'No';
}
