import { useGetAccountQuery } from '../../api/account';
import type { ScreenProps } from '../../navigation/types';
import { AuthLayout } from '../auth/AuthLayout';
import { PasswordForm } from '../auth/PasswordForm';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { data: account } = useGetAccountQuery();
  return (
    <AuthLayout canGoBack>
      {account && (
        <PasswordForm
          needsCurrentPassword={account.hasPassword}
          onSaved={navigation.goBack}
        />
      )}
    </AuthLayout>
  );
}
