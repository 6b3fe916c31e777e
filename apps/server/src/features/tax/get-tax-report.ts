import type { TaxReport } from '@invoicing/contract/tax';
import { getPeriodRange } from '@invoicing/domain/dates';
import type { Database } from '../../database/database.ts';
import { getWallet } from '../wallet/queries.ts';
import { estimateTax } from './estimate-tax.ts';
import { getWalletFees } from './queries.ts';

export async function getTaxReport(database: Database, profileId: string, year: number): Promise<TaxReport> {
  const [estimate, fees, { balanceKobo }] = await Promise.all([
    estimateTax(database, profileId, year),
    getWalletFees(database, profileId, getPeriodRange({ year })),
    getWallet(database, profileId),
  ]);
  // An income tax credit does not reduce the VAT that is owed.
  const setAsideKobo = Math.max(0, estimate.remainingTaxKobo ?? 0) + estimate.vatCollectedKobo;
  return { ...estimate, ...fees, balanceKobo, setAsideKobo };
}
