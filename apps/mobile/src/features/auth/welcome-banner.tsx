import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'document-text-outline', text: 'Invoice in naira, dollars, euros or pounds' },
  { icon: 'wallet-outline', text: 'Get paid into your own account number' },
  { icon: 'calculator-outline', text: 'See what to set aside for tax' },
];

export function WelcomeBanner(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.balanceCard }]}>
      <Text variant="display" color="onBalanceCard" role="heading" maxFontSizeMultiplier={1.4} style={styles.heading}>
        Get paid.{'\n'}Know your tax.
      </Text>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <View style={[styles.icon, { backgroundColor: colors.balanceCardControl }]}>
            <Icon name={icon} color="onBalanceCard" />
          </View>
          <Text color="onBalanceCardMuted" style={styles.benefitText}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.md,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
    borderRadius: RADIUS.sheet,
  },
  heading: { marginBottom: SPACING.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.full },
  benefitText: { flex: 1 },
});
