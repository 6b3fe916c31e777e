import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { tryConsumeQuota } from '../quotas/queries.ts';
import { emailReceiptJob } from './email-receipt.ts';
import { findReceipt } from './get-receipt.ts';
import { getReceiptPdf } from './get-receipt-pdf.ts';

const QUOTA_RETRY_DELAY_SECONDS = 3600;

export const issueReceiptJob = {
  name: 'issue-receipt',
  payloadSchema: z.object({ profileId: z.string(), paymentId: z.string(), shouldSendReceipt: z.boolean() }),
};

export async function issueReceipt(
  dependencies: Dependencies,
  payload: z.infer<typeof issueReceiptJob.payloadSchema>,
): Promise<void> {
  const { database, jobQueue, clock } = dependencies;
  const { profileId, paymentId, shouldSendReceipt } = payload;
  const receipt = await findReceipt(dependencies, profileId, paymentId);
  if (receipt === undefined) {
    return;
  }

  await getReceiptPdf(dependencies, receipt);
  if (!shouldSendReceipt || receipt.invoice.clientEmail === null) {
    return;
  }
  if (await tryConsumeQuota(database, 'emails', profileId, clock.now())) {
    await jobQueue.enqueueJob(database, emailReceiptJob, { profileId, paymentId, previousSentAt: null });
  } else {
    await jobQueue.enqueueJob(database, issueReceiptJob, payload, { delaySeconds: QUOTA_RETRY_DELAY_SECONDS });
  }
}
