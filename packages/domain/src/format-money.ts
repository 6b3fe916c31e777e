import { type Currency, CURRENCY_SYMBOLS } from './currency.ts';
import { divideDecimals } from './decimal.ts';
import { formatShortDate } from './format-date.ts';
import type { StoredRate } from './fx.ts';

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** -128450050 kobo becomes { major: "−₦1,284,500", fraction: ".50" }. */
export function formatMoneyParts(amountMinor: number, currency: Currency = 'NGN'): { major: string; fraction: string } {
  const digits = String(BigInt(Math.abs(amountMinor))).padStart(3, '0');
  const sign = amountMinor < 0 ? '−' : '';
  return {
    major: `${sign}${CURRENCY_SYMBOLS[currency]}${groupThousands(digits.slice(0, -2))}`,
    fraction: `.${digits.slice(-2)}`,
  };
}

/** Always has two decimals: "₦129,000.00". */
export function formatMoney(amountMinor: number, currency: Currency = 'NGN'): string {
  const { major, fraction } = formatMoneyParts(amountMinor, currency);
  return major + fraction;
}

/** Omits ".00" and never rounds: "₦129,000", "₦0.15". */
export function formatMoneyShort(amountMinor: number, currency: Currency = 'NGN'): string {
  return formatMoney(amountMinor, currency).replace(/\.00$/, '');
}

/** "$1 = ₦1,396.96", with the four decimals that the Central Bank publishes at most. */
function formatExchangeRate(fxRate: string, currency: Currency): string {
  return `${CURRENCY_SYMBOLS[currency]}1 = ₦${divideDecimals(fxRate, 1, 4).replace(/^\d+/, groupThousands)}`;
}

/** "$1 = ₦1,396.96 on 24 Dec 2026 (rate estimated)". */
export function formatStoredRate({ fxRate, fxRateDate, isRateEstimated }: StoredRate, currency: Currency): string {
  return `${formatExchangeRate(fxRate, currency)} on ${formatShortDate(fxRateDate)}${isRateEstimated ? ' (rate estimated)' : ''}`;
}
