import type { Dependencies } from '../../dependencies.ts';
import { closeAccountJob } from './delete-profile.ts';

export async function startSettingsJobs({ jobQueue, bankingPartner }: Dependencies): Promise<void> {
  await jobQueue.startWorker(closeAccountJob, ({ partnerAccountId }) => bankingPartner.closeAccount(partnerAccountId));
}
