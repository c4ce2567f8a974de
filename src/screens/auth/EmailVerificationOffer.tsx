import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetAccountQuery,
  useRequestCodeMutation,
  useVerifyEmailMutation,
} from '../../api/account';
import {
  Button,
  Notice,
  Sheet,
  Text,
  showErrorToast,
  showToast,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { CodeForm } from './CodeForm';

/** Renders nothing once the address is verified. */
export function EmailVerificationOffer() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: account } = useGetAccountQuery();
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!account || account.emailVerified) {
    return null;
  }
  const { email } = account;

  function sendCode() {
    requestCode({ email })
      .unwrap()
      .then(() => setIsSheetOpen(true), showErrorToast);
  }

  async function submitCode(code: string) {
    await verifyEmail({ code }).unwrap();
    setIsSheetOpen(false);
    showToast(t('auth.verification.done'));
  }

  return (
    <Notice
      icon="email-check-outline"
      title={t('auth.verification.title')}
      message={t('auth.verification.message', { email })}
    >
      <Button
        variant="outline"
        size="medium"
        label={t('auth.verification.send')}
        loading={codeRequest.isLoading}
        disabled={isOffline}
        onPress={sendCode}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('auth.code.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="secondaryText">{t('auth.code.message', { email })}</Text>
        <CodeForm email={email} onSubmit={submitCode} />
      </Sheet>
    </Notice>
  );
}
