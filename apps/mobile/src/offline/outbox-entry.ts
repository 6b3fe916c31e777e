import type { NewClient } from '@invoicing/contract/clients';
import type { NewExpense } from '@invoicing/contract/expenses';
import type { NewInvoice } from '@invoicing/contract/invoice-fields';

/** The names of the records that a queued record refers to, for showing it without the server. */
interface ReferenceNames {
  clientName?: string | null;

  vendorName?: string | null;
}

/** A record to create. Its `body.id` makes the request idempotent, so it can be repeated until a response arrives. */
export type RecordWrite =
  | { type: 'client'; body: NewClient }
  | { type: 'invoice'; body: NewInvoice; names: ReferenceNames }
  | { type: 'expense'; body: NewExpense; names: ReferenceNames };

/** The file of an image is the durable copy that `getImageFileName` names. */
export type OutboxWrite =
  RecordWrite | { type: 'image'; body: { id: string; expenseId: string; width: number; height: number } };

export type OutboxType = OutboxWrite['type'];

export type OutboxEntry<Type extends OutboxType = OutboxType> = Extract<OutboxWrite, { type: Type }> & {
  id: string;
  sequenceNumber: number;
  /** A discarded entry stays until the server has deleted what an unanswered request may have created. */
  status: 'queued' | 'rejected' | 'discarded';
  /** Why the server refused the entry, in the user's words. */
  rejectionReason: string | null;
  /** Whether the server may hold an earlier version, which a repeated create would leave unchanged. */
  isEdited: boolean;
};

/** Whether `entry` refers to the record `id`, which must therefore reach the server first. */
export function hasReference({ body }: OutboxEntry, id: string): boolean {
  return ('clientId' in body && body.clientId === id) || ('expenseId' in body && body.expenseId === id);
}

export function getImageFileName(entryId: string): string {
  return `receipt-image-${entryId}.jpg`;
}
