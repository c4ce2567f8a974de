import { useTranslation } from 'react-i18next';
import { useSignInWithCodeMutation } from '../../api/account';
import { IconTile, PageTitle } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { startSession } from '../../redux/session';
import { AuthLayout } from './AuthLayout';
import { CodeForm } from './CodeForm';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { email, isPasswordReset } = route.params;
  const dispatch = useAppDispatch();
  const [signInWithCode] = useSignInWithCodeMutation();

  async function submitCode(code: string) {
    const { token, user } = await signInWithCode({ email, code }).unwrap();
    await dispatch(
      startSession({
        token,
        userId: user.id,
        needsNewPassword: isPasswordReset || !user.hasPassword,
      }),
    );
  }

  return (
    <AuthLayout canGoBack>
      <IconTile icon="email-open-outline" size={56} />
      <PageTitle
        variant="display"
        title={t('auth.code.title')}
        message={t('auth.code.message', { email })}
      />
      <CodeForm email={email} onSubmit={submitCode} />
    </AuthLayout>
  );
}
