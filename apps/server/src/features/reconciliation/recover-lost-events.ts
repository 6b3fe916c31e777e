import { DAY_MS, MINUTE_MS } from '@invoicing/domain/dates';
import type { Dependencies } from '../../dependencies.ts';
import { recordCredit } from '../credits/record-credit.ts';
import { syncKyc } from '../kyc/sync-kyc.ts';
import { advanceTransfer } from '../transfers/advance-transfer.ts';
import { selectPendingTransfers } from '../transfers/queries.ts';
import { listPendingWallets } from './queries.ts';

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

/** Applies what the partner knows but no webhook delivered. Returns the number of records that failed. */
export async function recoverLostEvents(dependencies: Dependencies, lookbackMs: number): Promise<number> {
  const { database, bankingPartner, logger, clock } = dependencies;
  const now = clock.now();

  const kycFailureCount = await recoverEach(dependencies, await listPendingWallets(database), ({ profileId }) =>
    syncKyc(dependencies, profileId),
  );

  const transferFailureCount = await recoverEach(
    dependencies,
    await selectPendingTransfers(database).execute(),
    async ({ id, profileId, createdAt }) => {
      const ageMs = now.getTime() - Date.parse(createdAt);
      if (ageMs > DAY_MS) {
        logger.error(
          { alert: 'transfer_stuck', profileId, transferId: id },
          'A transfer has been pending for more than 24 hours',
        );
      }
      if (ageMs > MIN_TRANSFER_AGE_MS) {
        await advanceTransfer(dependencies, profileId, id);
      }
    },
  );

  const credits = bankingPartner.listCredits({ from: new Date(now.getTime() - lookbackMs), to: now });
  const creditFailureCount = await recoverEach(dependencies, credits, async (credit) => {
    if ((await recordCredit(dependencies, credit)) === 'recorded') {
      logger.warn({ providerRef: credit.providerRef }, 'A credit was recorded without its webhook');
    }
  });
  return kycFailureCount + transferFailureCount + creditFailureCount;
}
