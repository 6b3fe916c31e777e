import { MINUTE_MS } from './dates.ts';

export const TRANSFER_STATUSES = ['pending', 'success', 'failed', 'reversed'] as const;

export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

const NEXT_STATUSES: Record<TransferStatus, readonly TransferStatus[]> = {
  pending: ['success', 'failed', 'reversed'],
  success: ['reversed'],
  failed: [],
  reversed: [],
};

export function canChangeTransferStatus(currentStatus: TransferStatus, nextStatus: TransferStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function isRefundedStatus(status: TransferStatus): boolean {
  return status === 'failed' || status === 'reversed';
}

export interface TransferAttempt {
  startedAt: string;
  /** False when the partner accepted the call, or when its outcome is unknown. */
  isRejected: boolean;
}

const NOT_FOUND_PERIOD_MS = 30 * MINUTE_MS;

/**
 * Whether a transfer of which the partner has no record can no longer be paid; `attempts` is oldest first. The partner
 * may process an unanswered attempt late, so 30 minutes of rejections must follow it.
 */
export function isDefinitelyRejected(attempts: readonly TransferAttempt[], now: Date): boolean {
  const lastUnknownIndex = attempts.findLastIndex((attempt) => !attempt.isRejected);
  const firstRejection = attempts[lastUnknownIndex + 1];
  if (firstRejection === undefined) {
    return false;
  }
  return lastUnknownIndex === -1 || now.getTime() - Date.parse(firstRejection.startedAt) >= NOT_FOUND_PERIOD_MS;
}
