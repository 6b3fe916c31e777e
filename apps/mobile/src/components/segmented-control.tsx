import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import type { OptionGroupProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.neutralContainer }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  target: { flexGrow: 1, padding: SPACING.xs },
  segment: { minHeight: 40, justifyContent: 'center', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.badge },
});
