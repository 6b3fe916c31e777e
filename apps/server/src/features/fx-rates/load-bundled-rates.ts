import bundledTables from '@invoicing/domain/data/fx-rates.json' with { type: 'json' };

import type { Database } from '../../database/database.ts';
import { upsertDollarRates } from './queries.ts';

export async function loadBundledRates(database: Database): Promise<void> {
  const rates = bundledTables.flatMap(({ date, rates }) =>
    (['NGN', 'EUR', 'GBP'] as const).map((currency) => ({ currency, date, ratePerUsd: String(rates[currency]) })),
  );
  await upsertDollarRates(database, rates, 'bundled');
}
