import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Button } from '../button';
import type { IconName } from '../icon';
import { Notice } from '../notice';
import { submitForm } from './submit-form';

const FIELD_ERRORS_MESSAGE = 'Check the marked fields and try again.';

export interface SubmitButtonProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Receives the validated values. A rejection is shown in the form, which keeps its input. */
  onSubmit: (values: Output) => Promise<void> | void;
  submitLabel: string;
  submitIcon?: IconName;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  /** Defaults to true. Pass false for a write that goes through the outbox. */
  requiresNetwork?: boolean;
}

/** A form's primary action, under the reason for its last failure. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitIcon,
  isSubmitDisabled,
  isDestructive,
  requiresNetwork = true,
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { errors, isSubmitted, isSubmitting } = useFormState({ control: form.control });
  const hasFailed = isSubmitted && Object.keys(errors).length > 0;
  const errorMessage = hasFailed ? (errors.root?.message ?? FIELD_ERRORS_MESSAGE) : undefined;

  return (
    <View style={styles.container}>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} shouldAnnounce />}
      <Button
        label={submitLabel}
        icon={submitIcon}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isSubmitDisabled}
        isLoading={isSubmitting}
        requiresNetwork={requiresNetwork}
        onPress={() => void submitForm(form, onSubmit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
