import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/use-colors';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { useOfflineReason } from './use-offline-reason';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  isLoading = false,
  isDisabled = false,
  requiresNetwork,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const offlineReason = useOfflineReason(requiresNetwork);
  const isUnavailable = isDisabled || offlineReason !== undefined;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={offlineReason}
      aria-busy={isLoading}
      disabled={isUnavailable || isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color={isUnavailable ? 'controlBorder' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
