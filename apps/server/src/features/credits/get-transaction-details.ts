import type { TransactionDetail } from '@invoicing/contract/credits';
import type { WalletTransaction } from '@invoicing/contract/wallet';
import { calculateOverpayment } from '@invoicing/domain/invoice-status';
import { multiplyAmount } from '@invoicing/domain/money';
import type { Database } from '../../database/database.ts';
import { getWalletTransaction, listWalletTransactions } from '../wallet/transaction-queries.ts';
import { listSuggestions } from './list-suggestions.ts';
import { listAllocations } from './queries.ts';

async function getAllocations(
  database: Database,
  profileId: string,
  { id, direction, amountKobo, unallocatedKobo }: WalletTransaction,
): Promise<TransactionDetail['allocations']> {
  if (direction === 'debit' || unallocatedKobo === amountKobo) {
    return [];
  }
  return (await listAllocations(database, profileId, id)).map((allocation) => {
    const overpaidMinor = Math.min(calculateOverpayment(allocation), allocation.amountMinor);
    return {
      ...allocation,
      overpaidKobo:
        overpaidMinor === 0 ? 0 : multiplyAmount(allocation.amountKobo, overpaidMinor, allocation.amountMinor),
    };
  });
}

export async function listUnassignedCredits(
  database: Database,
  profileId: string,
  limit: number,
): Promise<TransactionDetail[]> {
  const { items: credits } = await listWalletTransactions(database, profileId, { creditType: 'unassigned', limit });
  const suggestionsById = await listSuggestions(database, profileId, credits);
  return Promise.all(
    credits.map(async (credit) => ({
      ...credit,
      allocations: await getAllocations(database, profileId, credit),
      suggestions: suggestionsById.get(credit.id) ?? [],
    })),
  );
}

export async function getTransactionDetail(
  database: Database,
  profileId: string,
  walletTransactionId: string,
): Promise<TransactionDetail> {
  const transaction = await getWalletTransaction(database, profileId, walletTransactionId);
  const suggestionsById = await listSuggestions(database, profileId, [transaction]);
  return {
    ...transaction,
    allocations: await getAllocations(database, profileId, transaction),
    suggestions: suggestionsById.get(transaction.id) ?? [],
  };
}
