import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { advanceTransfer } from './advance-transfer.ts';
import { findTransfer } from './queries.ts';

const INITIAL_DELAY_SECONDS = 5;
const MAX_DELAY_SECONDS = 600;

export const pollTransferJob = {
  name: 'poll-transfer',
  payloadSchema: z.object({ profileId: z.string(), transferId: z.string(), pollCount: z.int() }),
  // A call that waits for its timeout must not hold up other users' transfers.
  concurrency: 4,
};

export async function pollTransfer(
  dependencies: Dependencies,
  { profileId, transferId, pollCount }: z.infer<typeof pollTransferJob.payloadSchema>,
): Promise<void> {
  const { database, jobQueue } = dependencies;
  await advanceTransfer(dependencies, profileId, transferId);
  if ((await findTransfer(database, profileId, transferId))?.status === 'pending') {
    const delaySeconds = Math.min(INITIAL_DELAY_SECONDS * 2 ** pollCount, MAX_DELAY_SECONDS);
    await jobQueue.enqueueJob(
      database,
      pollTransferJob,
      { profileId, transferId, pollCount: pollCount + 1 },
      { delaySeconds },
    );
  }
}
