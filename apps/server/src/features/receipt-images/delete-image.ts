import { deleteOwnedRow } from '../../database/delete-owned-row.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteFilesJob } from '../files/delete-files.ts';
import { getImagePath } from './queries.ts';

export async function deleteImage(
  { database, jobQueue }: Dependencies,
  profileId: string,
  imageId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const storagePath = await getImagePath(transaction, profileId, imageId);
    await deleteOwnedRow(transaction, 'receiptImages', profileId, imageId);
    await jobQueue.enqueueJob(transaction, deleteFilesJob, { storagePath });
    await publishEvent(transaction, profileId, { type: 'expense.updated' });
  });
}
