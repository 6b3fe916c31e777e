import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Icon, type IconName } from './icon';
import type { OptionGroupProps } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface FilterChipsProps<Value> extends OptionGroupProps<Value> {
  /** More chips, after those of `options`. */
  children?: ReactNode;
}

export function FilterChips<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  children,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => {
            onChange(option.value);
          }}
        />
      ))}
      {children}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Makes the chip a button with this trailing icon, instead of one option of a group. */
  actionIcon?: IconName;
}

export function Chip({ label, isSelected, onPress, actionIcon }: ChipProps): ReactElement {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const foreground = isSelected ? 'background' : 'text';

  return (
    <Touchable
      role={actionIcon ? 'button' : 'radio'}
      accessibilityLabel={label}
      aria-checked={actionIcon ? undefined : isSelected}
      onPress={onPress}
    >
      <View style={[styles.chip, colorStyle]}>
        <Text variant="captionStrong" color={foreground} align="center">
          {label}
        </Text>
        {actionIcon && <Icon name={actionIcon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll to the screen's edges.
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -6 },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
