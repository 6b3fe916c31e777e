import type { Dependencies } from '../../dependencies.ts';
import { emailReceipt, emailReceiptJob } from './email-receipt.ts';
import { issueReceipt, issueReceiptJob } from './issue-receipt.ts';

export async function startReceiptJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(issueReceiptJob, (payload) => issueReceipt(dependencies, payload));
  await dependencies.jobQueue.startWorker(emailReceiptJob, (payload) => emailReceipt(dependencies, payload));
}
