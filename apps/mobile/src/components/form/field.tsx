import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text';

export interface FieldLabelProps {
  label: string;
  /** Shown under the control while it has no error. */
  hint?: string;
  /** Marks the label, and lets a picker be cleared to null. */
  isOptional?: boolean;
}

export interface FieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldFrameProps extends FieldLabelProps {
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a control and the error or hint under it. The control carries its own accessibility label. */
export function FieldFrame({ label, hint, isOptional, errorMessage, children }: FieldFrameProps): ReactElement {
  const message = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="captionStrong">
        {label}
        {isOptional && (
          <Text variant="caption" color="textMuted">
            {' (optional)'}
          </Text>
        )}
      </Text>
      {children}
      {message !== undefined && (
        <Text variant="caption" color={errorMessage === undefined ? 'textMuted' : 'danger'} aria-live="polite">
          {message}
        </Text>
      )}
    </View>
  );
}

export function getFieldText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
