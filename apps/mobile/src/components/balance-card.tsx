import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Columns } from './columns';
import { formatAccountNumber } from './format-account-number';
import { Icon } from './icon';
import { MoneyAmount } from './money-amount';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';
import { useCopyText } from './use-copy-text';

interface Account {
  bankName: string;
  accountNumber: string;
}

interface BalanceCardProps {
  balanceKobo: number;
  account?: Account;
  /** Says why there is no `account`. */
  caption?: string;
  /** One or two buttons of the variants cardPrimary and cardSecondary. */
  children: ReactNode;
}

export function BalanceCard({ balanceKobo, account, caption, children }: BalanceCardProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors.balanceCard }]}>
      <View accessible>
        <Text variant="caption" color="onBalanceCardMuted">
          Wallet balance
        </Text>
        <MoneyAmount amountMinor={balanceKobo} color="onBalanceCard" fractionColor="onBalanceCardMuted" />
        {caption !== undefined && <Text color="onBalanceCardMuted">{caption}</Text>}
      </View>
      {account && <AccountButton {...account} />}
      <Columns>{children}</Columns>
    </View>
  );
}

function AccountButton({ bankName, accountNumber }: Account): ReactElement {
  const copyText = useCopyText();
  const formattedNumber = formatAccountNumber(accountNumber);
  return (
    <Touchable
      accessibilityLabel={joinLabelParts('Copy account number', bankName, formattedNumber)}
      onPress={() => void copyText('Account number', accountNumber)}
      style={styles.account}
    >
      <Text color="onBalanceCardMuted" isTabular style={styles.accountText}>
        {bankName} · {formattedNumber}
      </Text>
      <Icon name="copy-outline" size={18} color="onBalanceCardMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl, borderRadius: RADIUS.sheet },
  // The negative margins offset the card's gap and the padding of the touch target.
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    marginTop: -28,
    marginBottom: -SPACING.md,
  },
  accountText: { flexShrink: 1 },
});
