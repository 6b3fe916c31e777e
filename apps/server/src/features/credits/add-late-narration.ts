import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PartnerCredit } from '../../ports/banking-partner.ts';
import { detectDuplicate } from '../duplicate-questions/queries.ts';
import {
  lockWalletTransaction,
  updateWalletTransaction,
  type WalletTransactionRow,
} from '../wallet/transaction-queries.ts';
import { matchCredit } from './match-credit.ts';

/** The partner's credit list can lack the narration that the same credit's webhook carries later. */
export async function addLateNarration(
  dependencies: Dependencies,
  knownCredit: WalletTransactionRow,
  partnerCredit: PartnerCredit,
): Promise<void> {
  if (knownCredit.note !== null || partnerCredit.narration === null) {
    return;
  }
  await dependencies.database.transaction().execute(async (transaction) => {
    const credit = await lockWalletTransaction(transaction, knownCredit.profileId, 'credit', knownCredit.id);
    const changes = {
      note: partnerCredit.narration,
      counterpartyName: credit.counterpartyName ?? partnerCredit.senderName,
      counterpartyBank: credit.counterpartyBank ?? partnerCredit.senderBank,
      counterpartyAccount: credit.counterpartyAccount ?? partnerCredit.senderAccount,
    };
    await updateWalletTransaction(transaction, credit, changes);
    // What the user has assigned or classified in the meantime stands.
    if (credit.creditType === 'unassigned' && credit.unallocatedKobo === credit.amountKobo) {
      await matchCredit(dependencies, transaction, { ...credit, ...changes });
      await detectDuplicate(transaction, credit);
    }
    await publishEvent(transaction, credit.profileId, { type: 'wallet.updated' });
  });
}
