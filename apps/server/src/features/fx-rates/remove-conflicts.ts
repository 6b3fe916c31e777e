import type { Currency } from '@invoicing/domain/currency';
import { divideDecimals } from '@invoicing/domain/decimal';
import { RATE_SCALE } from '@invoicing/domain/fx';

/** Keeps one of each set of equal rates for a currency and date. A set that disagrees is dropped with a warning. */
export function removeConflicts<Rate extends { currency: Currency; date: string }>(
  allRates: Rate[],
  getValue: (rate: Rate) => string,
): { rates: Rate[]; warnings: string[] } {
  const rates: Rate[] = [];
  const warnings: string[] = [];
  for (const [key, duplicates] of Map.groupBy(allRates, ({ currency, date }) => `${currency} on ${date}`)) {
    const values = new Set(duplicates.map((rate) => divideDecimals(getValue(rate), 1, RATE_SCALE)));
    if (values.size === 1) {
      rates.push(...duplicates.slice(0, 1));
    } else {
      warnings.push(`Skipped ${key}: conflicting rates ${[...values].join(' and ')}`);
    }
  }
  return { rates, warnings };
}
