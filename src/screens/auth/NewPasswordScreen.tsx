import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useAppDispatch } from '../../redux/hooks';
import { passwordPromptClosed } from '../../redux/slices/sessionSlice';
import { AuthLayout } from './AuthLayout';
import { PasswordForm } from './PasswordForm';

export function NewPasswordScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closePrompt = () => dispatch(passwordPromptClosed());
  return (
    <AuthLayout>
      <PasswordForm needsCurrentPassword={false} onSaved={closePrompt} />
      <Button
        variant="text"
        label={t('auth.newPassword.skip')}
        onPress={closePrompt}
      />
    </AuthLayout>
  );
}
