import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Icon } from './icon';
import { useBottomInset } from './screen/use-bottom-inset';
import { Text } from './text';
import { Touchable } from './touchable';

const BUTTON_HEIGHT = 56;

/** The bottom padding that lets a list's last row scroll above the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SCREEN_MARGIN;

interface FloatingButtonProps {
  /** Starts with the visible text, "New", as in "New invoice". */
  accessibilityLabel: string;
  onPress: () => void;
}

export function FloatingButton({ accessibilityLabel, onPress }: FloatingButtonProps): ReactElement {
  const colors = useColors();
  const bottomInset = useBottomInset();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary, bottom: SCREEN_MARGIN + bottomInset }]}
    >
      <Icon name="add" color="onPrimary" />
      <Text variant="bodyStrong" color="onPrimary">
        New
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
});
