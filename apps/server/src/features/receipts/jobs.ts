import type { Dependencies } from '../../dependencies.ts';
import { issueReceiptJob } from './issue-receipt.ts';

export async function startReceiptJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(issueReceiptJob, async () => {});
}
