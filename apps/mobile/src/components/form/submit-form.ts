import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { setFormErrors } from '../../api/form-errors';

/** Validates `form` and passes its values to `onSubmit`. A rejection is shown in the form, which keeps its input. */
export function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<void> | void,
): Promise<void> {
  return form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      setFormErrors(form, error);
    }
  })();
}
