import { onTestFinished } from 'vitest';
import { loadBundledRates } from '../../src/features/fx-rates/load-bundled-rates.ts';
import { upsertDollarRates } from '../../src/features/fx-rates/queries.ts';
import { TODAY } from './fake-clock.ts';
import { database } from './test-server.ts';

/** Imports per-dollar rates such as { NGN: '1500' }. Rates are global, so they are removed after the test. */
export async function importRates(ratesPerUsd, date = TODAY) {
  const rates = Object.entries(ratesPerUsd).map(([currency, ratePerUsd]) => ({ currency, date, ratePerUsd }));
  await upsertDollarRates(database, rates, 'imported');
  onTestFinished(async () => {
    await database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('fxRates').where('isImported', '=', true).execute();
      await loadBundledRates(transaction);
    });
  });
}
