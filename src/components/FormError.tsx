import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from './Notice';

export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
