import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useSignInMutation } from '../../../../../src/api/account';
import { sessionStarted } from '../../../../../src/redux/slices/sessionSlice';
import { signInSchema } from '../../../../../src/validation/auth';
import { Button } from '../../components/Button';
import { Form, FormError, SubmitButton } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { useSession } from '../../store';
import { strings, t } from '../../strings';
import { AuthLayout } from './AuthLayout';
import { CodeSignIn } from './CodeSignIn';
import { EmailField, PasswordField } from './fields';

export function SignInPage() {
  const dispatch = useDispatch();
  const { wasRevoked } = useSession();
  const [signIn] = useSignInMutation();
  const [method, setMethod] = useState<'password' | 'code' | 'reset'>(
    'password',
  );
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  async function submitCredentials(credentials: {
    email: string;
    password: string;
  }) {
    const { token } = await signIn(credentials).unwrap();
    dispatch(sessionStarted({ token }));
  }

  if (method !== 'password') {
    return (
      <CodeSignIn
        initialEmail={form.getValues('email')}
        isPasswordReset={method === 'reset'}
        onBack={() => setMethod('password')}
      />
    );
  }
  return (
    <AuthLayout
      title={t('auth.signIn.submit')}
      message={t('auth.signIn.message')}
    >
      {wasRevoked && (
        <Notice tone="warning" message={t('auth.signIn.revoked')} />
      )}
      <Form form={form} onSubmit={submitCredentials}>
        <EmailField />
        <div className="field-with-action">
          <PasswordField
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
          />
          <Button variant="text" onClick={() => setMethod('reset')}>
            {t('auth.signIn.forgot')}
          </Button>
        </div>
        <FormError />
        <SubmitButton>{t('auth.signIn.submit')}</SubmitButton>
      </Form>
      <Button variant="outline" onClick={() => setMethod('code')}>
        {t('auth.signIn.useCode')}
      </Button>
      <small>{strings.signUpHint}</small>
    </AuthLayout>
  );
}
