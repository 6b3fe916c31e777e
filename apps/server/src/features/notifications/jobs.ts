import type { Dependencies } from '../../dependencies.ts';
import { sendNotification, sendNotificationJob } from './send-notification.ts';

export async function startNotificationJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(sendNotificationJob, ({ profileId, walletTransactionId }) =>
    sendNotification(dependencies, profileId, walletTransactionId),
  );
}
