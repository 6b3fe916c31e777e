import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Text } from './text';
import { Touchable } from './touchable';
import { useOfflineReason } from './use-offline-reason';

export interface SwitchRowOptions {
  label: string;
  hint?: string;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
}

interface SwitchRowProps extends SwitchRowOptions {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a native switch is smaller than the minimum touch size. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled = false,
  requiresNetwork,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const offlineReason = useOfflineReason(requiresNetwork);
  const isUnavailable = isDisabled || offlineReason !== undefined;
  const caption = offlineReason ?? hint;

  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={caption}
      aria-checked={value}
      disabled={isUnavailable}
      onPress={() => {
        onChange(!value);
      }}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isUnavailable ? 'textMuted' : 'text'}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={isUnavailable}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
