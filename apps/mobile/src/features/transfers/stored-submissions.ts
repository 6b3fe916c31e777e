// A submission is stored before its request is sent, and removed once the user has seen that the server has it.
// It is never resent automatically.
import { receiptImageSchema } from '@invoicing/contract/receipt-images';
import { newTransferSchema } from '@invoicing/contract/transfers';
import { z } from 'zod';
import { parseJson } from '../../parse-json';
import type { KeyValueStorage } from '../../ports/key-value-storage';

const KEY_PREFIX = 'transfer:';

const submissionSchema = z.object({
  request: newTransferSchema,
  /** The receipt images of the transfer's expense, which can upload only once that expense exists. */
  images: z.array(receiptImageSchema.extend({ uri: z.string() })),
});
export type Submission = z.infer<typeof submissionSchema>;

export function storeSubmission(storage: KeyValueStorage, submission: Submission): Promise<void> {
  return storage.setItem(KEY_PREFIX + submission.request.id, JSON.stringify(submission));
}

export async function readSubmission(storage: KeyValueStorage, transferId: string): Promise<Submission | undefined> {
  return submissionSchema.safeParse(parseJson(await storage.getItem(KEY_PREFIX + transferId))).data;
}

export function removeSubmission(storage: KeyValueStorage, transferId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + transferId);
}

export async function findSubmittedTransferId(storage: KeyValueStorage): Promise<string | undefined> {
  return (await storage.getAllKeys()).find((key) => key.startsWith(KEY_PREFIX))?.slice(KEY_PREFIX.length);
}
