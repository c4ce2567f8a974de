import { useState, type ReactNode } from 'react';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { createSubmitHandler } from '../../../../src/utils/forms';
import { t } from '../strings';
import { Button, type ButtonProps } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Notice } from './Notice';
import { useUnsavedChanges } from './UnsavedChangesGuard';

interface FormProps<Values extends FieldValues> {
  id?: string;
  form: UseFormReturn<Values>;
  onSubmit: (values: Values) => unknown;
  children: ReactNode;
}

export function Form<Values extends FieldValues>({
  form,
  onSubmit,
  ...props
}: FormProps<Values>) {
  const { isSubmitting } = form.formState;
  const submitForm = createSubmitHandler(form, async values =>
    onSubmit(values),
  );
  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="stack"
        aria-busy={isSubmitting}
        onSubmit={event => {
          event.preventDefault();
          submitForm();
        }}
        {...props}
      />
    </FormProvider>
  );
}

export function FormError() {
  const message = useFormState().errors.root?.message;
  return message && <Notice tone="error" message={message} />;
}

export function SubmitButton(props: ButtonProps) {
  const { isSubmitting } = useFormState();
  return <Button type="submit" loading={isSubmitting} {...props} />;
}

export function FormDialog<Values extends FieldValues>({
  title,
  submitLabel = t('common.done'),
  form,
  onSubmit,
  onClose,
  children,
}: FormProps<Values> & DialogProps & { submitLabel?: string }) {
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty
    ? () => setIsConfirmingDiscard(!isConfirmingDiscard)
    : onClose;
  useUnsavedChanges(isDirty);

  return (
    <Dialog title={title} onClose={requestClose}>
      <Form form={form} onSubmit={onSubmit}>
        {children}
        <FormError />
        {isConfirmingDiscard ? (
          <footer className="actions">
            <strong className="actions-label" role="alert">
              {t('common.discard.title')}
            </strong>
            <Button
              variant="text"
              autoFocus
              onClick={() => setIsConfirmingDiscard(false)}
            >
              {t('common.discard.cancel')}
            </Button>
            <Button variant="danger" onClick={onClose}>
              {t('common.discard.confirm')}
            </Button>
          </footer>
        ) : (
          <footer className="actions">
            <Button variant="text" onClick={requestClose}>
              {t('common.cancel')}
            </Button>
            <SubmitButton>{submitLabel}</SubmitButton>
          </footer>
        )}
      </Form>
    </Dialog>
  );
}
