import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, so that amounts align in a column. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
