import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: ViewProps['style'];
}

/** The base of every control: a required label, a role, the minimum touch size and a pressed state. */
export function Touchable({ accessibilityLabel, role = 'button', style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

export function joinLabelParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
