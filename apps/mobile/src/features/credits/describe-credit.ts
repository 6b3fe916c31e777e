import { formatMoneyShort } from '@invoicing/domain/format-money';

/** "₦250,000 from DELTA FOODS". */
export function describeCredit(amountKobo: number, senderName: string | null): string {
  return `${formatMoneyShort(amountKobo)} ${senderName === null ? 'came in' : `from ${senderName}`}`;
}
