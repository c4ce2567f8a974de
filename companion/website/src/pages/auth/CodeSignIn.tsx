import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { z } from 'zod';
import {
  useRequestCodeMutation,
  useSignInWithCodeMutation,
} from '../../../../../src/api/account';
import { getErrorMessage } from '../../../../../src/api/errors';
import { sessionStarted } from '../../../../../src/redux/slices/sessionSlice';
import { removeNonDigits } from '../../../../../src/utils/text';
import {
  CODE_LENGTH,
  codeRequestSchema,
} from '../../../../../src/validation/auth';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Form, FormError, SubmitButton } from '../../components/Form';
import { useToast } from '../../components/Toast';
import { strings, t } from '../../strings';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields';

const codeSchema = z.object({
  code: z
    .string()
    .overwrite(removeNonDigits)
    .length(CODE_LENGTH, strings.codeRequired),
});

function CodeForm({
  email,
  isPasswordReset,
}: {
  email: string;
  isPasswordReset: boolean;
}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [signInWithCode] = useSignInWithCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });

  async function submitCode({ code }: { code: string }) {
    const { token, user } = await signInWithCode({ email, code }).unwrap();
    const needsNewPassword = isPasswordReset || !user.hasPassword;
    dispatch(sessionStarted({ token, needsNewPassword }));
  }

  async function resendCode() {
    const { error } = await requestCode({ email });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    } else {
      showToast(t('auth.code.resent'));
    }
  }

  return (
    <Form form={form} onSubmit={submitCode}>
      <TextField
        name="code"
        label={t('auth.code.label')}
        className="code-input"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormError />
      <SubmitButton>{t('auth.code.submit')}</SubmitButton>
      <Button variant="outline" loading={isResending} onClick={resendCode}>
        {t('auth.code.resend')}
      </Button>
    </Form>
  );
}

interface Props {
  initialEmail: string;
  isPasswordReset: boolean;
  onBack: () => void;
}

export function CodeSignIn({ initialEmail, isPasswordReset, onBack }: Props) {
  const [requestCode] = useRequestCodeMutation();
  const [recipient, setRecipient] = useState('');
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const labels = t('auth.requestCode', { returnObjects: true });
  const backButton = (
    <Button variant="text" onClick={onBack}>
      {strings.backToSignIn}
    </Button>
  );

  async function sendCode({ email }: { email: string }) {
    await requestCode({ email }).unwrap();
    setRecipient(email);
  }

  if (recipient) {
    return (
      <AuthLayout
        title={t('auth.code.title')}
        message={t('auth.code.message', { email: recipient })}
      >
        <CodeForm email={recipient} isPasswordReset={isPasswordReset} />
        {backButton}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={isPasswordReset ? labels.resetTitle : labels.title}
      message={isPasswordReset ? labels.resetMessage : labels.message}
    >
      <Form form={form} onSubmit={sendCode}>
        <EmailField />
        <FormError />
        <SubmitButton>{labels.submit}</SubmitButton>
      </Form>
      {backButton}
    </AuthLayout>
  );
}
