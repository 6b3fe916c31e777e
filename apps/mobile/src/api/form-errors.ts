import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getFieldErrors } from './api-error';
import { getErrorMessage } from './error-messages';

function isFieldPath<Values extends FieldValues>(values: Values, path: string): path is FieldPath<Values> {
  return get(values, path) !== undefined;
}

/** Shows the field messages of `error` under their fields, and any other message above the submit button. */
export function setFormErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(getFieldErrors(error));
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
  for (const [path, message] of fieldErrors) {
    form.setError(isFieldPath(form.getValues(), path) ? path : 'root', { message });
  }
}
