import type { Dependencies } from '../../dependencies.ts';
import { listLedgerMismatches, sumWallets } from './queries.ts';

async function checkLedgers({ database, logger }: Dependencies): Promise<boolean> {
  const mismatches = await listLedgerMismatches(database);
  for (const mismatch of mismatches) {
    logger.error({ alert: 'ledger_mismatch', ...mismatch }, "A wallet's balance differs from the sum of its ledger");
  }
  return mismatches.length === 0;
}

async function checkPartnerBalance({ database, bankingPartner, logger }: Dependencies): Promise<boolean> {
  // Money moves during the call, and the partner may or may not have debited a hold, so the expected value is a range.
  const sumsBefore = await sumWallets(database);
  const partnerBalanceKobo = await bankingPartner.getBalanceKobo();
  const sums = [sumsBefore, await sumWallets(database)];
  const shortfallKobo = Math.min(...sums.map((sum) => sum.balancesKobo)) - partnerBalanceKobo;
  const surplusKobo = partnerBalanceKobo - Math.max(...sums.map((sum) => sum.balancesKobo + sum.heldKobo));

  if (shortfallKobo > 0) {
    logger.error(
      { alert: 'partner_balance_shortfall', partnerBalanceKobo, shortfallKobo },
      'The partner holds less than the sum of the wallets',
    );
  } else if (surplusKobo > 0) {
    logger.warn(
      { alert: 'partner_balance_surplus', partnerBalanceKobo, surplusKobo },
      'The partner holds more than the sum of the wallets',
    );
  }
  return shortfallKobo <= 0;
}

/** Logs each discrepancy and corrects none. Returns false when money may be missing. */
export async function checkBalances(dependencies: Dependencies): Promise<boolean> {
  const areLedgersValid = await checkLedgers(dependencies);
  const isPartnerBalanceSufficient = await checkPartnerBalance(dependencies);
  return areLedgersValid && isPartnerBalanceSufficient;
}
