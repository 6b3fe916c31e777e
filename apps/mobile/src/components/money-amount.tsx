import type { Currency } from '@invoicing/domain/currency';
import { formatMoneyParts } from '@invoicing/domain/format-money';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/colors';
import { Text } from './text';

/** The length of "₦999,999,999", the longest major part that fits a 360 dp screen in the display size. */
const MAX_DISPLAY_LENGTH = 12;

interface MoneyAmountProps {
  amountMinor: number;
  currency?: Currency;
  color?: ColorName;
  fractionColor?: ColorName;
}

/** A screen's main amount, with its minor units in a smaller size. */
export function MoneyAmount({
  amountMinor,
  currency,
  color,
  fractionColor = 'textMuted',
}: MoneyAmountProps): ReactElement {
  const { major, fraction } = formatMoneyParts(amountMinor, currency);
  const variant = major.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <Text variant={variant} color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
      {major}
      <Text variant="displayFraction" color={fractionColor}>
        {fraction}
      </Text>
    </Text>
  );
}
