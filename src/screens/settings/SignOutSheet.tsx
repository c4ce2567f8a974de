import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components';
import { useSignOut } from '../../hooks/useSignOut';

export function SignOutSheet(props: {
  visible: boolean;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <ConfirmSheet
      {...props}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      loading={isSigningOut}
      onConfirm={signOut}
    />
  );
}
