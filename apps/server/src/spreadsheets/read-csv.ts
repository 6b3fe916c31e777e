import type { ImportError } from '@invoicing/contract/imports';
import Papa from 'papaparse';
import { ApiError } from '../api-error.ts';
import { type Columns, findHeader, MAX_HEADER_ROW_NUMBER } from './find-header.ts';

const DELIMITERS = [',', ';', '\t', '|'];

function decodeText(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new ApiError('unsupported_encoding', 'The file is neither UTF-8 text nor an XLSX workbook');
  }
}

/** The delimiter is the one that yields the most known headings, which a title or a ragged row cannot mislead. */
export function readCsv(content: Buffer, columns: Columns): { grid: string[][]; errors: ImportError[] } {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  const [best] = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    return { delimiter, matchCount: findHeader(data, columns).matchCount };
  }).sort((left, right) => right.matchCount - left.matchCount);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: best?.delimiter });
  // The rows after a misplaced quotation mark cannot be told apart, so only the first error means anything.
  return {
    grid: data,
    errors: errors.slice(0, 1).map(({ row = 0 }) => ({ rowNumber: row + 1, code: 'unbalanced_quotes' })),
  };
}
