import { randomUUID } from 'node:crypto';
import { MAX_IMAGE_COUNT, type ReceiptImage } from '@invoicing/contract/receipt-images';
import { ApiError, requireFound } from '../../api-error.ts';
import { publishEvent } from '../../database/publish-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockExpense } from '../expenses/queries.ts';
import { getExpenseDirectory } from '../files/delete-files.ts';
import { normalizeImage } from './normalize-image.ts';
import { insertImage, listExpenseImages } from './queries.ts';

export async function attachImage(
  { database, fileStorage }: Dependencies,
  profileId: string,
  { id, expenseId }: { id: string; expenseId: string },
  upload: Buffer,
): Promise<ReceiptImage> {
  const { content, width, height } = await normalizeImage(upload);

  return database.transaction().execute(async (transaction) => {
    // The lock serializes the count, and delays a deletion of the expense until the file exists for it to delete.
    await lockExpense(transaction, profileId, expenseId);
    const images = await listExpenseImages(transaction, profileId, expenseId);
    const existingImage = images.find((image) => image.id === id);
    if (existingImage !== undefined) {
      return existingImage;
    }
    if (images.length >= MAX_IMAGE_COUNT) {
      throw new ApiError('too_many_images', `expenseId ${expenseId} already has ${MAX_IMAGE_COUNT} images`);
    }

    const storagePath = `${getExpenseDirectory(profileId, expenseId)}/${randomUUID()}.jpg`;
    const image = requireFound(
      await insertImage(transaction, { id, profileId, expenseId, storagePath, width, height }),
      `imageId ${id} of expenseId ${expenseId}`,
    );
    await fileStorage.writeFile(storagePath, content);
    await publishEvent(transaction, profileId, { type: 'expense.updated' });
    return image;
  });
}
