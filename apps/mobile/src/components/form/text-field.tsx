import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from '../input';
import { FieldFrame, getFieldText, type FieldProps } from './field';

const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { keyboardType: 'email-address', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  digits: { keyboardType: 'number-pad', autoComplete: 'off' },
  decimal: { keyboardType: 'decimal-pad', autoComplete: 'off' },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output>, TextInputProps {
  /** Selects the keyboard and the autofill hint. */
  type?: keyof typeof INPUT_PROPS_BY_TYPE;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  type = 'text',
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={fieldState.error?.message}>
      <Input
        aria-label={inputProps.accessibilityLabel ?? label}
        {...INPUT_PROPS_BY_TYPE[type]}
        {...inputProps}
        ref={ref}
        value={getFieldText(value)}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
      />
    </FieldFrame>
  );
}
