import type { ImportError } from '@invoicing/contract/imports';

export const MAX_HEADER_ROW_NUMBER = 50;

interface Column {
  /** The accepted headings. Errors name the first. */
  headings: string[];
  isRequired?: boolean;
}

export type Columns<Key extends string = string> = Record<Key, Column>;

export interface Header {
  rowIndex: number;
  cells: string[];
  indexesByKey: Map<string, number>;
  matchCount: number;
  errors: ImportError[];
}

/** "E-mail address" becomes "emailaddress". */
export function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function matchHeadings(cells: string[], rowIndex: number, columns: Columns): Header {
  const indexesByKey = new Map<string, number>();
  const errors: ImportError[] = [];
  for (const [key, { headings, isRequired }] of Object.entries(columns)) {
    const labels = headings.map(normalizeLabel);
    const [index, ...otherIndexes] = cells.flatMap((cell, cellIndex) =>
      labels.includes(normalizeLabel(cell)) ? cellIndex : [],
    );
    if (index !== undefined) {
      indexesByKey.set(key, index);
    }
    if (otherIndexes.length > 0 || (index === undefined && isRequired)) {
      errors.push({
        rowNumber: rowIndex + 1,
        code: index === undefined ? 'missing_column' : 'duplicate_column',
        column: headings[0],
      });
    }
  }
  return { rowIndex, cells, indexesByKey, matchCount: indexesByKey.size, errors };
}

/** The header is the first row with the most known headings. The rows above it are a title. */
export function findHeader(grid: string[][], columns: Columns): Header {
  return grid
    .slice(0, MAX_HEADER_ROW_NUMBER)
    .map((cells, rowIndex) => matchHeadings(cells, rowIndex, columns))
    .reduce((best, header) => (header.matchCount > best.matchCount ? header : best), matchHeadings([], 0, columns));
}
