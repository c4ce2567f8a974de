import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, showErrorToast, type ButtonProps } from '../../components';
import type { FillSessionDriver } from '../../fillSession/driver';

type Props = Pick<ButtonProps, 'size' | 'flex'> & { driver: FillSessionDriver };

export function MarkSentButton({ driver, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const [isPending, startTransition] = useTransition();
  return (
    <Button
      {...buttonProps}
      label={t('apply.markSent')}
      loading={isPending}
      onPress={() =>
        startTransition(() => driver.markSent().catch(showErrorToast))
      }
    />
  );
}
