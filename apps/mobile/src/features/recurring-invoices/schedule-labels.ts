import type { RecurringInvoice } from '@invoicing/contract/recurring-invoices';
import type { BadgeProps } from '../../components/badge';

export const FREQUENCY_LABELS = { weekly: 'Every week', monthly: 'Every month' };

export const SCHEDULE_BADGES: Record<RecurringInvoice['status'], BadgeProps> = {
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export const SEND_SWITCH = {
  label: 'Send automatically',
  hint: 'When off, or if the client has no e-mail, each invoice waits for you as a draft.',
};
