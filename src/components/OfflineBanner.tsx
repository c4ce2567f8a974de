import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../context/ThemeContext';
import { useIsOffline } from '../hooks/connection';
import { radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" color="onInverse" />
      <Text variant="label" color="onInverse">
        {t('common.offline.title')}
      </Text>
      <Text variant="caption" color="onInverse" flex>
        {message ?? t('common.offline.message')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.inverse,
  },
}));
