import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useSetPasswordMutation } from '../../../../../src/api/account';
import { passwordPromptClosed } from '../../../../../src/redux/slices/sessionSlice';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from '../../../../../src/validation/auth';
import { Button } from '../../components/Button';
import { Form, FormError, SubmitButton } from '../../components/Form';
import { useToast } from '../../components/Toast';
import { t } from '../../strings';
import { AuthLayout } from './AuthLayout';
import { PasswordField } from './fields';

export function NewPasswordPage() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [setPassword] = useSetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: null, newPassword: '' },
  });
  const closePrompt = () => dispatch(passwordPromptClosed());

  return (
    <AuthLayout
      title={t('auth.newPassword.title')}
      message={t('auth.newPassword.message')}
    >
      <Form
        form={form}
        onSubmit={async passwords => {
          await setPassword(passwords).unwrap();
          showToast(t('auth.newPassword.saved'));
          closePrompt();
        }}
      >
        <PasswordField
          name="newPassword"
          label={t('auth.newPassword.label')}
          hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          autoFocus
        />
        <FormError />
        <SubmitButton>{t('auth.newPassword.submit')}</SubmitButton>
      </Form>
      <Button variant="text" onClick={closePrompt}>
        {t('auth.newPassword.skip')}
      </Button>
    </AuthLayout>
  );
}
