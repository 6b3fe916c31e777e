import type { Dependencies } from '../../dependencies.ts';
import { sanitizeFileName } from '../../http/send-file.ts';
import { getReceiptPath } from '../files/delete-files.ts';
import type { Receipt } from './get-receipt.ts';
import { upsertReceipt } from './queries.ts';
import { renderReceiptPdf } from './render-receipt-pdf.ts';

/** Renders and stores the PDF unless a current one is stored. */
export async function getReceiptPdf(
  { database, fileStorage }: Dependencies,
  receipt: Receipt,
): Promise<{ filename: string; content: Buffer }> {
  const { profileId, invoice, payment } = receipt;
  const filename = sanitizeFileName(`Receipt ${invoice.number} ${payment.receivedDate}.pdf`);
  if (receipt.storagePath !== null) {
    return { filename, content: await fileStorage.readFile(receipt.storagePath) };
  }

  const content = await renderReceiptPdf(invoice, payment);
  const storagePath = getReceiptPath(profileId, payment.id);
  await database.transaction().execute(async (transaction) => {
    // The row's foreign key delays a concurrent account deletion until the file exists for it to delete.
    await upsertReceipt(transaction, { profileId, paymentId: payment.id, storagePath });
    await fileStorage.writeFile(storagePath, content);
  });
  return { filename, content };
}
