import { calculator, halfUp } from 'dinero.js/bigint';

/** An exact operand: an integer, or a decimal string such as "0.075". */
export type Decimal = number | string;

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?$/;

function parseFraction(value: Decimal): Fraction {
  const match = DECIMAL_PATTERN.exec(String(value));
  if (match === null || (typeof value === 'number' && !Number.isSafeInteger(value))) {
    throw new RangeError(`value ${value} is neither a safe integer nor a decimal string`);
  }
  const [, integerDigits = '', fractionDigits = ''] = match;
  return { numerator: BigInt(integerDigits + fractionDigits), denominator: getPowerOfTen(fractionDigits.length) };
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/**
 * Returns value × multiplier ÷ divisor in units of 10^-scale. The intermediate result is exact and is rounded once,
 * half up. Every rounding in the product happens here.
 */
export function multiplyAndDivide(value: Decimal, multiplier: Decimal, divisor: Decimal, scale = 0): bigint {
  const base = parseFraction(value);
  const factor = parseFraction(multiplier);
  const inverseFactor = parseFraction(divisor);
  const numerator = base.numerator * factor.numerator * inverseFactor.denominator * getPowerOfTen(scale);
  const denominator = base.denominator * factor.denominator * inverseFactor.numerator;
  return halfUp(numerator, denominator, calculator);
}

/** Returns dividend ÷ divisor, both non-negative, with at most `scale` decimals and no trailing zeros. */
export function divideDecimals(dividend: Decimal, divisor: Decimal, scale: number): string {
  const digits = String(multiplyAndDivide(dividend, 1, divisor, scale)).padStart(scale + 1, '0');
  const pointIndex = digits.length - scale;
  const integerDigits = digits.slice(0, pointIndex);
  const fractionDigits = digits.slice(pointIndex).replace(/0+$/, '');
  return fractionDigits === '' ? integerDigits : `${integerDigits}.${fractionDigits}`;
}

/** "0.075" becomes "7.5". */
export function convertRateToPercent(rate: string): string {
  return divideDecimals(rate, '0.01', 4);
}

/** "7.5" becomes "0.075". */
export function convertPercentToRate(percent: string): string {
  return divideDecimals(percent, 100, percent.length + 2);
}
