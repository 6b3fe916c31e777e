import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { INPUT_TEXT_STYLE } from '../../theme/typography';
import { Icon, type IconName } from '../icon';
import { IconButton } from '../icon-button';
import { useInputBoxStyle } from '../input';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { FieldFrame, type FieldLabelProps } from './field';

export interface PickerOptions {
  placeholder?: string;
  isDisabled?: boolean;
}

interface PickerInputProps extends FieldLabelProps, PickerOptions {
  valueText: string | undefined;
  errorMessage: string | undefined;
  icon?: IconName;
  onClear: () => void;
  /** Called while the picker is open. */
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A field that looks like an input and opens a picker. */
export function PickerInput({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isDisabled = false,
  onClear,
  renderPicker,
  ...frameProps
}: PickerInputProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, isOptional, errorMessage } = frameProps;
  const boxStyle = useInputBoxStyle({ hasError: errorMessage !== undefined, isFocused: isOpen });
  const canClear = isOptional && valueText !== undefined && !isDisabled;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closePicker(): void {
    setIsOpen(false);
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={[boxStyle, styles.box]}>
        <Touchable
          accessibilityLabel={label}
          aria-valuetext={valueText ?? placeholder}
          disabled={isDisabled}
          onPress={openPicker}
          style={styles.button}
        >
          <Text color={valueText === undefined || isDisabled ? 'textMuted' : 'text'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          {!canClear && <Icon name={isDisabled ? 'lock-closed-outline' : icon} size={18} color="textMuted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
        {isOpen && renderPicker(closePicker)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row' },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  value: { ...INPUT_TEXT_STYLE, flex: 1 },
});
