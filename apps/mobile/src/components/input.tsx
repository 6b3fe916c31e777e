import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputInstance, type TextInputProps, type ViewStyle } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { INPUT_TEXT_STYLE } from '../theme/typography';
import { useColors } from '../theme/use-colors';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

const FOCUS_NEXT_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => {
    KeyboardController.setFocusTo('next');
  },
};

export function useInputBoxStyle({ hasError = false, isFocused = false }): ViewStyle {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return {
    backgroundColor: colors.surface,
    borderColor: hasError ? colors.danger : validBorderColor,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  };
}

/** A text input in a box. Unless it is multiline or has a returnKeyType, its return key focuses the next input. */
export function Input({ leading, trailing, hasError, onBlur, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError, isFocused });
  const shouldFocusNext = !props.multiline && props.returnKeyType === undefined;

  return (
    <View style={[boxStyle, styles.box]}>
      {leading}
      <TextInput
        {...(shouldFocusNext && FOCUS_NEXT_PROPS)}
        {...props}
        onFocus={() => {
          setIsFocused(true);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        cursorColor={colors.primary}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, props.multiline && styles.multilineInput, { color: colors.text }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  input: {
    ...INPUT_TEXT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
});
