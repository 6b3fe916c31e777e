import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useInputBoxStyle } from '../input';
import { Text } from '../text';
import { FieldFrame, getFieldText, type FieldProps } from './field';

const CODE_LENGTH = 6;

interface CodeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Masks the digits and turns off autofill, for a PIN. */
  isSecret?: boolean;
  autoFocus?: boolean;
  /** Called when the last digit is entered. */
  onComplete?: () => void;
}

/** Six digit boxes under one transparent input, which keeps paste, autofill and screen readers working. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  isSecret = false,
  autoFocus,
  onComplete,
  ...frameProps
}: CodeFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const code = getFieldText(value);
  const visibleCode = isSecret ? '•'.repeat(code.length) : code;
  const focusedIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : undefined;

  function changeText(text: string): void {
    const nextCode = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      onComplete?.();
    }
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={visibleCode.charAt(index)}
            hasError={fieldState.invalid}
            isFocused={index === focusedIndex}
          />
        ))}
        <TextInput
          ref={ref}
          aria-label={frameProps.label}
          value={code}
          onChangeText={changeText}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
          }}
          autoComplete={isSecret ? 'off' : 'one-time-code'}
          autoFocus={autoFocus}
          caretHidden
          keyboardType="number-pad"
          secureTextEntry={isSecret}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

function DigitBox({ digit, ...state }: { digit: string; hasError: boolean; isFocused: boolean }): ReactElement {
  return (
    <View aria-hidden style={[useInputBoxStyle(state), styles.box]}>
      <Text variant="heading">{digit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
