import { formatMoneyShort } from '@invoicing/domain/format-money';

const UNITS = [
  { suffix: 'bn', unitKobo: 1_000_000_000_00 },
  { suffix: 'm', unitKobo: 1_000_000_00 },
  { suffix: 'k', unitKobo: 1_000_00 },
];

/** Rounds to three significant digits, as in "₦140k" and "₦1.25m". For chart labels only. */
export function formatCompactNaira(amountKobo: number): string {
  const roundedKobo = Number(amountKobo.toPrecision(3));
  const unit = UNITS.find(({ unitKobo }) => roundedKobo >= unitKobo);
  return unit ? `₦${roundedKobo / unit.unitKobo}${unit.suffix}` : formatMoneyShort(amountKobo);
}
