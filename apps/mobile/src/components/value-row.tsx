import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { useHasLargeText } from '../theme/use-has-large-text';
import { Icon } from './icon';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';
import { useCopyText } from './use-copy-text';

interface ValueRowTextProps {
  label: string;
  /** A second line under `label`. */
  caption?: string;
  value: string;
  valueColor?: ColorName;
  /** Emphasizes the row and draws a divider above it. */
  isTotal?: boolean;
}

interface ValueRowProps extends ValueRowTextProps {
  onPress?: () => void;
  /** The text that a press copies to the clipboard. Takes precedence over `onPress`. */
  copyValue?: string;
}

export function ValueRow({ onPress, copyValue, ...textProps }: ValueRowProps): ReactElement {
  const colors = useColors();
  const copyText = useCopyText();
  const { label, caption, value, isTotal } = textProps;
  const style = [styles.row, isTotal && [styles.totalRow, { borderColor: colors.border }]];
  const accessibilityLabel = joinLabelParts(label, caption, value);

  if (copyValue !== undefined) {
    return (
      <Touchable
        accessibilityLabel={`Copy ${accessibilityLabel}`}
        onPress={() => void copyText(label, copyValue)}
        style={style}
      >
        <ValueRowText {...textProps} />
        <Icon name="copy-outline" size={18} color="primary" />
      </Touchable>
    );
  }
  if (onPress) {
    return (
      <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={style}>
        <ValueRowText {...textProps} />
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Touchable>
    );
  }
  return (
    <View accessible aria-label={accessibilityLabel} style={style}>
      <ValueRowText {...textProps} />
    </View>
  );
}

function ValueRowText({ label, caption, value, valueColor, isTotal }: ValueRowTextProps): ReactElement {
  const isHorizontal = !useHasLargeText();
  return (
    <View style={[styles.text, isHorizontal && styles.horizontalText]}>
      <View style={isHorizontal && styles.horizontalLabel}>
        <Text variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
      <Text
        variant={isTotal ? 'subheading' : 'bodyStrong'}
        color={valueColor}
        isTabular
        style={isHorizontal && styles.horizontalValue}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.sm },
  totalRow: { borderTopWidth: 1, marginTop: SPACING.xs, paddingTop: SPACING.md },
  text: { flex: 1 },
  horizontalText: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  horizontalLabel: { flex: 1 },
  horizontalValue: { maxWidth: '72%', textAlign: 'right' },
});
