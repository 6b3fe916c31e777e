import type { ImportError } from '@invoicing/contract/imports';
import { ApiError } from '../api-error.ts';
import { type Columns, findHeader, type Header } from './find-header.ts';
import { readCsv } from './read-csv.ts';
import { readWorkbook } from './read-workbook.ts';

const ZIP_SIGNATURE = 'PK\x03\x04';

export interface TableRow<Key extends string> {
  rowNumber: number;
  /** Returns the trimmed text, which is empty for a column that the file lacks. */
  getCell: (key: Key) => string;
  getHeading: (key: Key) => string;
}

interface Table<Key extends string> {
  rows: TableRow<Key>[];
  errors: ImportError[];
}

async function readGrid(
  content: Buffer,
  columns: Columns,
  maxRowCount: number,
): Promise<{ grid: string[][]; errors: ImportError[] }> {
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE) {
    return readCsv(content, columns);
  }
  const sheets = await readWorkbook(content, maxRowCount);
  const [grid = sheets[0] ?? [], ...otherGrids] = sheets.filter(
    (sheet) => findHeader(sheet, columns).errors.length === 0,
  );
  return { grid, errors: otherGrids.length > 0 ? [{ rowNumber: 1, code: 'multiple_sheets' }] : [] };
}

function getCell(header: Header, cells: string[], key: string): string {
  return cells[header.indexesByKey.get(key) ?? -1]?.trim() ?? '';
}

/** Reads a CSV or XLSX file. It skips a title above the header, empty rows and repetitions of the header. */
export async function readTable<Key extends string>(
  content: Buffer,
  columns: Columns<Key>,
  maxRowCount: number,
): Promise<Table<Key>> {
  const { grid, errors } = await readGrid(content, columns, maxRowCount);
  const header = findHeader(grid, columns);
  if (errors.length > 0 || header.errors.length > 0) {
    return { rows: [], errors: [...errors, ...header.errors] };
  }

  const skippedTexts = ['', header.cells.join('').trim()];
  const dataRows = grid
    .map((cells, rowIndex) => ({ cells, rowNumber: rowIndex + 1 }))
    .filter(({ cells }, rowIndex) => rowIndex > header.rowIndex && !skippedTexts.includes(cells.join('').trim()));
  if (dataRows.length > maxRowCount) {
    throw new ApiError('import_too_large', `The file has ${dataRows.length} rows, more than ${maxRowCount}`);
  }

  // An unquoted "1,250" shifts the cells after it. A delimiter at the end of every row shifts nothing.
  const columnCount = header.cells.length;
  const hasTrailingDelimiters =
    dataRows.length > 1 &&
    dataRows.every(({ cells }) => cells.length === columnCount + 1 && cells.at(-1)?.trim() === '');
  const isShifted = ({ cells }: { cells: string[] }): boolean => cells.length > columnCount && !hasTrailingDelimiters;
  return {
    errors: dataRows.filter(isShifted).map(({ rowNumber }) => ({ rowNumber, code: 'extra_cells' })),
    rows: dataRows
      .filter((row) => !isShifted(row))
      .map(({ cells, rowNumber }) => ({
        rowNumber,
        getCell: (key) => getCell(header, cells, key),
        getHeading: (key) => getCell(header, header.cells, key),
      })),
  };
}
