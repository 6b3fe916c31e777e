import type { Dependencies } from '../../dependencies.ts';
import { pollTransfer, pollTransferJob } from './poll-transfer.ts';

export async function startTransferJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(pollTransferJob, (payload) => pollTransfer(dependencies, payload));
}
