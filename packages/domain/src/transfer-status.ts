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
