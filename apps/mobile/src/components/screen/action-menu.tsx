import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, SPACING } from '../../theme/metrics';
import { useCardStyle } from '../card';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useBackButton } from '../use-back-button';
import { useOfflineReason } from '../use-offline-reason';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isHidden?: boolean;
  requiresNetwork?: boolean;
}

interface ActionMenuProps {
  actions: MenuAction[];
  onClose: () => void;
}

/**
 * An overlay rather than a Modal: while a Modal is being dismissed, iOS refuses to present
 * the dialog, share sheet or editor that an action opens.
 */
export function ActionMenu({ actions, onClose }: ActionMenuProps): ReactElement {
  const cardStyle = useCardStyle();
  useBackButton(onClose);

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Touchable accessibilityLabel="Close menu" onPress={onClose} style={StyleSheet.absoluteFill} />
      <View role="menu" style={[cardStyle, styles.menu]}>
        <ScrollView alwaysBounceVertical={false}>
          {actions.map((action) => (
            <MenuItem key={action.label} action={action} onClose={onClose} />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

function MenuItem({ action, onClose }: { action: MenuAction; onClose: () => void }): ReactElement {
  const offlineReason = useOfflineReason(action.requiresNetwork);
  const isDisabled = offlineReason !== undefined;
  const enabledColor = action.isDestructive ? 'danger' : 'text';
  const color = isDisabled ? 'textMuted' : enabledColor;

  return (
    <Touchable
      role="menuitem"
      accessibilityLabel={action.label}
      accessibilityHint={offlineReason}
      disabled={isDisabled}
      onPress={() => {
        onClose();
        action.onPress();
      }}
      style={styles.item}
    >
      <Icon name={action.icon} color={color} />
      <View style={styles.itemText}>
        <Text color={color}>{action.label}</Text>
        {isDisabled && (
          <Text variant="caption" color={color}>
            {offlineReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', paddingHorizontal: SPACING.md, paddingBottom: SPACING.xxl },
  menu: { flexShrink: 1, minWidth: 220, paddingVertical: SPACING.xs, boxShadow: FLOATING_SHADOW },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  itemText: { flexShrink: 1 },
});
