import type { Dependencies } from '../../dependencies.ts';
import { deleteExpiredCredentials } from './delete-expired-credentials.ts';

export async function startAuthJobs(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.scheduleJob('delete-expired-credentials', '15 * * * *', () =>
    deleteExpiredCredentials(dependencies),
  );
}
