import type { Dependencies } from '../../dependencies.ts';
import { syncKyc, syncKycJob } from './sync-kyc.ts';

export async function startKycJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.startWorker(syncKycJob, ({ profileId }) => syncKyc(dependencies, profileId));
}
