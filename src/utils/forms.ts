import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage, isApiError } from '../api/errors';

/** Shows a server error beside the fields that it names, or else as the form's `root` error. */
function setServerError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(
    (isApiError(error) && error.fields) || {},
  ).filter(([name]) => typeof form.getValues()[name] === 'string');
  for (const [name, message] of fieldErrors) {
    form.setError(name as FieldPath<Values>, { message });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}

/** Returns a handler that validates `form`, calls `sendValues` and shows its failure in the form. */
export function createSubmitHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  sendValues: (values: Values) => Promise<unknown>,
): () => Promise<unknown> {
  const submitForm = form.handleSubmit(values =>
    sendValues(values).catch(error => setServerError(form, error)),
  );
  // The return key stays active while the submit button shows its spinner.
  return async () => form.formState.isSubmitting || submitForm();
}
