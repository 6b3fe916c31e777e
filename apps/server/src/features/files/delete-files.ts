import { z } from 'zod';

export const deleteFilesJob = { name: 'delete-files', payloadSchema: z.object({ storagePath: z.string() }) };

export function getProfileDirectory(profileId: string): string {
  return `profiles/${profileId}`;
}

export function getExpenseDirectory(profileId: string, expenseId: string): string {
  return `${getProfileDirectory(profileId)}/expenses/${expenseId}`;
}

export function getReceiptPath(profileId: string, paymentId: string): string {
  return `${getProfileDirectory(profileId)}/receipts/${paymentId}.pdf`;
}
