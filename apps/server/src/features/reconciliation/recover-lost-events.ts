import { DAY_MS, MINUTE_MS } from '@invoicing/domain/dates';
import type { Dependencies } from '../../dependencies.ts';
import type { PartnerCredit } from '../../ports/banking-partner.ts';
import { recordCredit } from '../credits/record-credit.ts';
import { syncKyc } from '../kyc/sync-kyc.ts';
import { advanceTransfer } from '../transfers/advance-transfer.ts';
import { handleTransferEvent } from '../transfers/handle-transfer-event.ts';
import { selectPendingTransfers } from '../transfers/queries.ts';
import type { WalletTransactionRow } from '../wallet/transaction-queries.ts';
import { listPendingWallets, listSettledTransfers } from './queries.ts';

/** A transfer younger than this is still being polled at short intervals. */
const MIN_TRANSFER_AGE_MS = 10 * MINUTE_MS;

/** A failure for one item must not keep the others from being recovered. Returns the number of failures. */
async function recoverEach<Item>(
  { logger }: Dependencies,
  items: AsyncIterable<Item> | Item[],
  recoverItem: (item: Item) => Promise<void>,
): Promise<number> {
  let failureCount = 0;
  for await (const item of items) {
    await recoverItem(item).catch((error: unknown) => {
      failureCount += 1;
      logger.error({ alert: 'reconciliation_failed', err: error }, 'One record could not be reconciled');
    });
  }
  return failureCount;
}

async function recoverPendingTransfer(
  dependencies: Dependencies,
  { id, profileId, createdAt }: Pick<WalletTransactionRow, 'id' | 'profileId' | 'createdAt'>,
): Promise<void> {
  const ageMs = dependencies.clock.now().getTime() - Date.parse(createdAt);
  if (ageMs > DAY_MS) {
    dependencies.logger.error(
      { alert: 'transfer_stuck', profileId, transferId: id },
      'A transfer has been pending for more than 24 hours',
    );
  }
  if (ageMs > MIN_TRANSFER_AGE_MS) {
    await advanceTransfer(dependencies, profileId, id);
  }
}

/** A settled transfer is no longer polled, but the partner can still reverse it. */
async function recoverSettledTransfer(dependencies: Dependencies, transferId: string): Promise<void> {
  const partnerTransfer = await dependencies.bankingPartner.getTransfer(transferId);
  if (partnerTransfer !== null) {
    await handleTransferEvent(dependencies, {
      type: 'transfer',
      reference: transferId,
      status: partnerTransfer.status,
    });
  }
}

async function recoverCredit(dependencies: Dependencies, credit: PartnerCredit): Promise<void> {
  if ((await recordCredit(dependencies, credit)) === 'recorded') {
    dependencies.logger.warn({ providerRef: credit.providerRef }, 'A credit was recorded without its webhook');
  }
}

/** Applies what the partner knows but no webhook delivered. Returns the number of records that failed. */
export async function recoverLostEvents(dependencies: Dependencies, lookbackMs: number): Promise<number> {
  const { database, bankingPartner, clock } = dependencies;
  const from = new Date(clock.now().getTime() - lookbackMs);
  const credits = bankingPartner.listCredits({ from, to: clock.now() });

  let failureCount = await recoverEach(dependencies, await listPendingWallets(database), ({ profileId }) =>
    syncKyc(dependencies, profileId),
  );
  failureCount += await recoverEach(dependencies, await selectPendingTransfers(database).execute(), (transfer) =>
    recoverPendingTransfer(dependencies, transfer),
  );
  failureCount += await recoverEach(dependencies, credits, (credit) => recoverCredit(dependencies, credit));
  failureCount += await recoverEach(dependencies, await listSettledTransfers(database, from), ({ id }) =>
    recoverSettledTransfer(dependencies, id),
  );
  return failureCount;
}
