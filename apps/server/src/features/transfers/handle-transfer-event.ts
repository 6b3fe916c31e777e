import { isRefundedStatus } from '@invoicing/domain/transfer-status';
import type { Dependencies } from '../../dependencies.ts';
import type { BankEvent } from '../../ports/banking-partner.ts';
import { recordUnmatchedEvent } from '../unmatched-events/record-unmatched-event.ts';
import { setWalletStatus } from '../wallet/set-wallet-status.ts';
import { findByProviderRef, type WalletTransactionRow } from '../wallet/transaction-queries.ts';
import { applyPartnerStatus } from './change-transfer-status.ts';
import { markPaidAfterRefund } from './queries.ts';

/** The event may be a late copy of a success that was since reversed, so only the current status counts. */
async function freezeIfPaid(
  { database, bankingPartner, logger }: Dependencies,
  { id, profileId }: WalletTransactionRow,
): Promise<void> {
  if ((await bankingPartner.getTransfer(id))?.status !== 'success') {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    // A repeated event must not undo the operator's decision to unfreeze.
    if (await markPaidAfterRefund(transaction, id)) {
      await setWalletStatus(transaction, { profileId }, 'frozen');
      logger.error(
        { alert: 'refunded_transfer_paid', profileId, transferId: id },
        'The partner paid a refunded transfer; the wallet is frozen',
      );
    }
  });
}

export async function handleTransferEvent(
  dependencies: Dependencies,
  event: Extract<BankEvent, { type: 'transfer' }>,
): Promise<void> {
  const transfer = await findByProviderRef(dependencies.database, 'debit', event.reference);
  if (transfer === undefined) {
    await recordUnmatchedEvent(dependencies, `transfer:${event.reference}:${event.status}`, event);
  } else if (event.status === 'success' && isRefundedStatus(transfer.status)) {
    await freezeIfPaid(dependencies, transfer);
  } else {
    await applyPartnerStatus(dependencies, transfer.profileId, transfer.id, event.status);
  }
}
