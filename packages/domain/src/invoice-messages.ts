import type { Currency } from './currency.ts';
import { formatDate } from './format-date.ts';
import { formatMoney } from './format-money.ts';

interface OutstandingInvoice {
  number: string;
  currency: Currency;
  balanceDueMinor: number;
  dueDate: string;
}

/** The sentence that accompanies an invoice's link, in an e-mail or a shared message. */
export function formatPaymentRequest({ number, currency, balanceDueMinor, dueDate }: OutstandingInvoice): string {
  return `Here is invoice ${number}. ${formatMoney(balanceDueMinor, currency)} is due by ${formatDate(dueDate)}.`;
}

export function formatReminder(
  { number, currency, balanceDueMinor, dueDate }: OutstandingInvoice,
  today: string,
): string {
  const verb = dueDate < today ? 'was' : 'is';
  return `This is a friendly reminder that ${formatMoney(balanceDueMinor, currency)} on invoice ${number} ${verb} due on ${formatDate(dueDate)}. If you have already paid, thank you, and please ignore this.`;
}
