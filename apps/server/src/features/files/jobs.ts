import type { Dependencies } from '../../dependencies.ts';
import { deleteFilesJob } from './delete-files.ts';

export async function startFileJobs({ jobQueue, fileStorage }: Dependencies): Promise<void> {
  await jobQueue.startWorker(deleteFilesJob, ({ storagePath }) => fileStorage.deletePath(storagePath));
}
