import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useOfflineReason } from './use-offline-reason';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'cardPrimary' | 'cardSecondary';

interface ButtonPalette {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

const PALETTES: Record<ButtonVariant, ButtonPalette> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text', border: 'border' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'primary' },
  cardPrimary: { background: 'onBalanceCard', foreground: 'balanceCard' },
  cardSecondary: { background: 'balanceCardControl', foreground: 'onBalanceCard' },
};

const DISABLED_PALETTE: ButtonPalette = { background: 'neutralContainer', foreground: 'textMuted' };
const DISABLED_CARD_PALETTE: ButtonPalette = {
  background: 'balanceCard',
  foreground: 'onBalanceCardMuted',
  border: 'balanceCardControl',
};
const DISABLED_PALETTES: Record<ButtonVariant, ButtonPalette> = {
  primary: DISABLED_PALETTE,
  secondary: DISABLED_PALETTE,
  danger: DISABLED_PALETTE,
  text: { background: 'transparent', foreground: 'textMuted' },
  cardPrimary: DISABLED_CARD_PALETTE,
  cardSecondary: DISABLED_CARD_PALETTE,
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The two card variants are for use inside BalanceCard. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline and shows the reason under `label`. */
  requiresNetwork?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  requiresNetwork,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const offlineReason = useOfflineReason(requiresNetwork);
  const isUnavailable = isDisabled || offlineReason !== undefined;
  const { background, foreground, border = background } = (isUnavailable ? DISABLED_PALETTES : PALETTES)[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={offlineReason}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
        {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
        <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {offlineReason !== undefined && (
        <Text variant="caption" color={foreground} align="center">
          {offlineReason}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control, borderWidth: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
