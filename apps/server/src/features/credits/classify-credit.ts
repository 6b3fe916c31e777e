import type { CreditType } from '@invoicing/contract/wallet';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockWalletTransaction, updateWalletTransaction } from '../wallet/transaction-queries.ts';

export async function classifyCredit(
  { database }: Dependencies,
  profileId: string,
  creditId: string,
  creditType: CreditType,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const credit = await lockWalletTransaction(transaction, profileId, 'credit', creditId);
    await updateWalletTransaction(transaction, credit, { creditType });
    await publishEvent(transaction, profileId, { type: 'wallet.updated' });
  });
}
