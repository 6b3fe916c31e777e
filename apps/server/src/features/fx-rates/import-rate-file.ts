import { ApiError } from '../../api-error.ts';
import type { Database } from '../../database/database.ts';
import { parseCentralBankExport } from './parse-central-bank-export.ts';
import { parseRateTables } from './parse-rate-tables.ts';
import { upsertDollarRates } from './queries.ts';
import { removeConflicts } from './remove-conflicts.ts';

function parseJsonFile(content: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(content));
  } catch (error) {
    throw new ApiError('unreadable_file', `The file is not JSON: ${String(error)}`);
  }
}

/** Imports a .json file of rate tables, or the Central Bank's export. A file with an error imports nothing. */
export async function importRateFile(
  database: Database,
  fileName: string,
  content: Buffer,
): Promise<{ rateCount: number; warnings: string[] }> {
  const { rates, warnings } = /\.json$/i.test(fileName)
    ? removeConflicts(parseRateTables(parseJsonFile(content)), (rate) => rate.ratePerUsd)
    : await parseCentralBankExport(content);
  if (rates.length === 0 && warnings.length === 0) {
    throw new ApiError('unreadable_file', 'The file has no rate for the dollar, the euro or the pound');
  }
  await upsertDollarRates(database, rates, 'imported');
  return { rateCount: rates.length, warnings };
}
