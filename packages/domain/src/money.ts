import { type Decimal, multiplyAndDivide } from './decimal.ts';

/** The limit of one record's amount, and of its naira value. Sums of records may exceed it. */
export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

function requireSafeAmount(amountMinor: number): number {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor ${amountMinor} is not a safe integer`);
  }
  return amountMinor;
}

/** Returns amountMinor × multiplier ÷ divisor, rounded half up to a minor unit. */
export function multiplyAmount(amountMinor: number, multiplier: Decimal, divisor: Decimal = 1): number {
  return requireSafeAmount(Number(multiplyAndDivide(amountMinor, multiplier, divisor)));
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((sumMinor, amountMinor) => requireSafeAmount(sumMinor + amountMinor), 0);
}
