export const INVOICE_STATUSES = ['draft', 'sent', 'partially_paid', 'paid', 'overdue', 'void'] as const;

export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const STATUS_LABELS: Record<InvoiceStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partially_paid: 'Part paid',
  paid: 'Paid',
  overdue: 'Overdue',
  void: 'Void',
};

export interface InvoiceSettlement {
  totalMinor: number;
  paidMinor: number;
  adjustedMinor: number;
}

export interface InvoiceState extends InvoiceSettlement {
  dueDate: string;
  sentAt: string | null;
  voidedAt: string | null;
}

export function calculateBalanceDue({ totalMinor, paidMinor, adjustedMinor }: InvoiceSettlement): number {
  return Math.max(0, totalMinor - paidMinor - adjustedMinor);
}

export function calculateOverpayment({ totalMinor, paidMinor }: InvoiceSettlement): number {
  return Math.max(0, paidMinor - totalMinor);
}

/** `today` is the current Lagos date. */
export function getInvoiceStatus(invoice: InvoiceState, today: string): InvoiceStatus {
  if (invoice.voidedAt !== null) {
    return 'void';
  }
  if (invoice.sentAt === null) {
    return 'draft';
  }
  if (calculateBalanceDue(invoice) === 0) {
    return 'paid';
  }
  if (invoice.dueDate < today) {
    return 'overdue';
  }
  return invoice.paidMinor + invoice.adjustedMinor > 0 ? 'partially_paid' : 'sent';
}

/** Returns the date on which the payments and adjustments, given oldest first, reached totalMinor. */
export function findPaidDate(
  totalMinor: number,
  settlements: readonly { date: string; amountMinor: number }[],
): string | null {
  let settledMinor = 0;
  for (const { date, amountMinor } of settlements) {
    settledMinor += amountMinor;
    if (settledMinor >= totalMinor) {
      return date;
    }
  }
  return null;
}
