import bundledTables from '@invoicing/domain/data/fx-rates.json' with { type: 'json' };
import type { Database } from '../../database/database.ts';
import { parseRateTables } from './parse-rate-tables.ts';
import { upsertDollarRates } from './queries.ts';

export async function loadBundledRates(database: Database): Promise<void> {
  await upsertDollarRates(database, parseRateTables(bundledTables), 'bundled');
}
