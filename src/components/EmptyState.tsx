import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { Illustration, type IllustrationName } from '../assets/Illustration';
import { useIsOffline } from '../hooks/connection';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Column gap="sm" align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

export function FailureState({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <EmptyState
      illustration="error"
      title={isOffline ? t('common.errors.offlineTitle') : title}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <FailureState
      title={t('common.errors.title')}
      message={isOffline ? t('common.errors.offline') : getErrorMessage(error)}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.sm },
  action: { minWidth: 140, marginTop: spacing.sm },
});
