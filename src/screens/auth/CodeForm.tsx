import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../api/account';
import { getErrorMessage } from '../../api/errors';
import { Button, Column } from '../../components';
import { CODE_LENGTH } from '../../validation/auth';
import { CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function useResendCountdown() {
  const [remainingSeconds, setRemainingSeconds] =
    useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    if (remainingSeconds > 0) {
      const timer = setTimeout(
        () => setRemainingSeconds(remainingSeconds - 1),
        1000,
      );
      return () => clearTimeout(timer);
    }
  }, [remainingSeconds]);
  return {
    remainingSeconds,
    restartCountdown: () => setRemainingSeconds(RESEND_DELAY_SECONDS),
  };
}

interface Props {
  email: string;
  /** Rejects if the server refuses `code`. */
  onSubmit: (code: string) => Promise<void>;
}

export function CodeForm({ email, onSubmit }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const { remainingSeconds, restartCountdown } = useResendCountdown();

  async function submitCode(completeCode: string) {
    setIsSubmitting(true);
    await onSubmit(completeCode).catch(error =>
      setErrorMessage(getErrorMessage(error)),
    );
    setIsSubmitting(false);
  }

  function changeCode(newCode: string) {
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  async function resendCode() {
    changeCode('');
    const { error } = await requestCode({ email });
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      restartCountdown();
    }
  }

  return (
    <Column gap="lg">
      <CodeInput
        label={t('auth.code.label')}
        value={code}
        onChange={changeCode}
        error={errorMessage}
        hint={codeRequest.isSuccess ? t('auth.code.resent') : undefined}
      />
      <Column gap="xs">
        <Button
          label={t('auth.code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={isSubmitting}
          onPress={() => submitCode(code)}
        />
        <Button
          variant="text"
          label={
            remainingSeconds > 0
              ? t('auth.code.resendIn', { count: remainingSeconds })
              : t('auth.code.resend')
          }
          disabled={remainingSeconds > 0}
          loading={codeRequest.isLoading}
          onPress={resendCode}
        />
      </Column>
    </Column>
  );
}
