import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../api-error.ts';

/** Deflate expands at most 1,032 times, so one step adds at most 4 MB. */
const INFLATE_STEP_BYTES = 4096;
const MAX_BYTES_PER_ROW = 1500;
const MAX_CELLS_PER_ROW = 100;
const MAX_SHEET_ROW_COUNT = 2 ** 20;

/** Counts the inflated bytes, because the sizes that an archive declares can be false. */
function inflateXmlParts(content: Buffer, maxSizeBytes: number): Record<string, Buffer> {
  const chunksByName = new Map<string, Uint8Array[]>();
  let sizeBytes = 0;
  const unzip = new Unzip((file) => {
    if (/\.(xml|rels)$/.test(file.name)) {
      const chunks: Uint8Array[] = [];
      chunksByName.set(file.name, chunks);
      file.ondata = (error, chunk) => {
        if (error) {
          throw error;
        }
        chunks.push(chunk);
        sizeBytes += chunk.length;
      };
      file.start();
    }
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < content.length; offset += INFLATE_STEP_BYTES) {
    unzip.push(content.subarray(offset, offset + INFLATE_STEP_BYTES), offset + INFLATE_STEP_BYTES >= content.length);
    if (sizeBytes > maxSizeBytes) {
      throw new ApiError('import_too_large', `The workbook expands to more than ${maxSizeBytes} bytes`);
    }
  }
  return Object.fromEntries([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** Estimates the cells that the reader allocates: it fills every gap before a row or a cell, however distant. */
function countGridCells(xml: string): number {
  let lastRowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;
  let paddedCellCount = 0;
  let rowWidth = 0;
  for (const [, letters = '', digits, selfClosingSlash] of xml.matchAll(
    /\sr\s*=\s*["']([^"'\d]*)(\d+)["'][^<>]*?(\/?)>/g,
  )) {
    const columnNumber = Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
    rowWidth = Number(digits) === lastRowNumber ? rowWidth : 0;
    paddedCellCount += Math.max(0, columnNumber - rowWidth);
    rowWidth = columnNumber;
    lastRowNumber = Number(digits);
    if (lastRowNumber > MAX_SHEET_ROW_COUNT) {
      return Infinity;
    }
    if (columnNumber > 0 && !selfClosingSlash) {
      rowCount = Math.max(rowCount, lastRowNumber);
      columnCount = Math.max(columnCount, columnNumber);
    }
  }
  return Math.max(rowCount * columnCount, paddedCellCount, lastRowNumber);
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) {
    return cell.toISOString().slice(0, 10);
  }
  // Spreadsheets show 15 significant digits, so a stored 0.30000000000000004 is 0.3.
  if (typeof cell === 'number') {
    return String(Number(cell.toPrecision(15)));
  }
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

/** Returns the cells of each sheet as text. */
export async function readWorkbook(content: Buffer, maxRowCount: number): Promise<string[][][]> {
  try {
    const parts = inflateXmlParts(content, maxRowCount * MAX_BYTES_PER_ROW);
    const worksheets = Object.values(parts).filter((xml) => xml.includes('sheetData'));
    const cellCount = worksheets.reduce((count, xml) => count + countGridCells(xml.toString()), 0);
    if (cellCount > maxRowCount * MAX_CELLS_PER_ROW) {
      throw new ApiError('import_too_large', `The workbook spans more than ${maxRowCount * MAX_CELLS_PER_ROW} cells`);
    }
    // The reader gets exactly the parts that were measured.
    const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ data }) => data.map((row) => row.map(formatCell)));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('unreadable_file', `The file is not a readable XLSX workbook: ${String(error)}`);
  }
}
