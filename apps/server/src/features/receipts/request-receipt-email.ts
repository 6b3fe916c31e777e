import { ApiError } from '../../api-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { consumeQuota } from '../quotas/queries.ts';
import { emailReceiptJob } from './email-receipt.ts';
import { getReceipt } from './get-receipt.ts';

export async function requestReceiptEmail(
  dependencies: Dependencies,
  profileId: string,
  paymentId: string,
): Promise<void> {
  const { database, jobQueue, clock } = dependencies;
  const { invoice, payment } = await getReceipt(dependencies, profileId, paymentId);
  if (invoice.clientEmail === null) {
    throw new ApiError('client_email_required', `clientId ${invoice.clientId} has no e-mail address`);
  }
  await consumeQuota(database, 'emails', profileId, clock.now());
  await jobQueue.enqueueJob(database, emailReceiptJob, { profileId, paymentId, previousSentAt: payment.receiptSentAt });
}
