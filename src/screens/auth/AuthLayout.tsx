import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Mark } from '../../assets/Mark';
import {
  Button,
  Row,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '../../components';
import { spacing } from '../../theme';

type Props = PropsWithChildren<{
  /** Replaces the brand with a back button. */
  canGoBack?: boolean;
  /** Placed at the bottom of the screen, or after the content if that scrolls. */
  footer?: ReactNode;
}>;

export function AuthLayout({ canGoBack, footer, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen
      header={
        canGoBack ? <StackHeader /> : <View style={{ height: insets.top }} />
      }
      offlineMessage={t('common.offline.required')}
    >
      <ScrollContent gap="lg" contentContainerStyle={styles.content}>
        {!canGoBack && (
          <Row gap="md" style={styles.brand}>
            <Mark size={48} />
            <Text variant="title">{t('common.appName')}</Text>
          </Row>
        )}
        {children}
        <View style={styles.footer}>{footer}</View>
      </ScrollContent>
    </Screen>
  );
}

interface AuthPromptProps {
  question: string;
  actionLabel: string;
  onPress: () => void;
}

export function AuthPrompt({
  question,
  actionLabel,
  onPress,
}: AuthPromptProps) {
  return (
    <Row wrap gap="xs" justify="center">
      <Text color="secondaryText">{question}</Text>
      <Button variant="text" label={actionLabel} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  brand: { marginTop: spacing.lg, marginBottom: spacing.sm },
  footer: { marginTop: 'auto', marginBottom: -spacing.md, gap: spacing.xs },
});
