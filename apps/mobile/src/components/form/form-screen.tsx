import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { MenuAction } from '../screen/action-menu';
import { Screen, type ScreenProps } from '../screen/screen';
import { KeyboardLayout } from './keyboard-layout';
import { SubmitButton, type SubmitButtonProps } from './submit-button';
import { useDiscardGuard, type CloseForm } from './use-discard-guard';

interface FormScreenProps<Values extends FieldValues, Output>
  extends Omit<ScreenProps, 'menuActions'>, Omit<SubmitButtonProps<Values, Output>, 'onSubmit'> {
  menuActions?: (closeForm: CloseForm) => MenuAction[];
  /** Leave the screen with `closeForm`: the discard guard blocks the router's own back and replace. */
  onSubmit: (values: Output, closeForm: CloseForm) => Promise<void> | void;
  /** Whether there is unsaved input outside `form`. */
  hasUnsavedChanges?: boolean;
  /** Stays visible above the submit button, as a running total does. */
  footer?: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  menuActions,
  error,
  onSubmit,
  hasUnsavedChanges = false,
  footer,
  children,
  ...submitProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { isDirty, isSubmitting } = useFormState({ control: submitProps.form.control });
  const closeForm = useDiscardGuard({ isDirty: isDirty || hasUnsavedChanges, isSubmitting });

  return (
    <Screen title={title} menuActions={menuActions?.(closeForm)} error={error}>
      <KeyboardLayout
        footer={
          <View>
            {footer}
            <SubmitButton {...submitProps} onSubmit={(values) => onSubmit(values, closeForm)} />
          </View>
        }
      >
        {children}
      </KeyboardLayout>
    </Screen>
  );
}
