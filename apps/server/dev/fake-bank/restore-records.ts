import type { Selectable } from 'kysely';

import type { Database } from '../../src/database/database.ts';
import type { Wallets } from '../../src/database/schema.generated.ts';
import type { AccountState } from '../../src/ports/banking-partner.ts';
import type { FakeBankingPartner } from './fake-banking-partner.ts';

/** The fake keeps its records in memory. After a restart this rebuilds them from the server's tables. */
export async function restoreRecords(bank: FakeBankingPartner, database: Database): Promise<void> {
  const wallets = await database.selectFrom('wallets').selectAll().orderBy('kycSubmittedAt').execute();
  for (const wallet of wallets) {
    bank.customers.set(wallet.partnerCustomerId, {
      profileId: wallet.profileId,
      name: wallet.holderName,
      state: getAccountState(wallet),
      isClosed: wallet.status === 'closed',
    });
  }

  // The server resubmits its pending transfers when the partner has no record of them.
  const settledTransfers = await database
    .selectFrom('walletTransactions')
    .select(['id', 'counterpartyName', 'amountKobo', 'status'])
    .where('direction', '=', 'debit')
    .where('status', '!=', 'pending')
    .orderBy('createdAt')
    .execute();
  for (const { id, counterpartyName, amountKobo, status } of settledTransfers) {
    const payoutCount = status === 'failed' ? 0 : 1;
    bank.transfers.set(id, { reference: id, accountName: counterpartyName ?? '', amountKobo, status, payoutCount });
  }

  bank.setBalanceKobo(wallets.reduce((sum, wallet) => sum + wallet.balanceKobo, await sumHoldsKobo(database)));
}

async function sumHoldsKobo(database: Database): Promise<number> {
  const pendingTransfers = await database
    .selectFrom('walletTransactions')
    .select(['amountKobo', 'feeKobo'])
    .where('status', '=', 'pending')
    .execute();
  return pendingTransfers.reduce((sum, { amountKobo, feeKobo }) => sum + amountKobo + feeKobo, 0);
}

function getAccountState(wallet: Selectable<Wallets>): AccountState {
  const { partnerAccountId: accountId, accountNumber, accountName, bankName, rejectionReason } = wallet;
  if (accountId && accountNumber && accountName && bankName) {
    return { status: 'active', accountId, accountNumber, accountName, bankName };
  }
  return rejectionReason === null ? { status: 'pending' } : { status: 'rejected', reason: rejectionReason };
}
