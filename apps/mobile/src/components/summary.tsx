import type { Currency } from '@invoicing/domain/currency';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { Avatar, type AvatarProps } from './avatar';
import { Badge, type BadgeProps } from './badge';
import { MoneyAmount } from './money-amount';
import { Text } from './text';

/** The parts are listed from top to bottom. */
interface SummaryProps {
  avatar?: AvatarProps;
  title?: string;
  label?: string;
  amountMinor?: number;
  currency?: Currency;
  badge?: BadgeProps;
  caption?: string;
}

/** The centered block at the top of a detail screen. */
export function Summary({ avatar, title, label, amountMinor, currency, badge, caption }: SummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      {avatar && (
        <View style={styles.avatar}>
          <Avatar {...avatar} isLarge />
        </View>
      )}
      {title !== undefined && (
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
      )}
      {label !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {label}
        </Text>
      )}
      {amountMinor !== undefined && <MoneyAmount amountMinor={amountMinor} currency={currency} />}
      {badge && <Badge {...badge} />}
      {caption !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  avatar: { marginBottom: SPACING.xs },
});
