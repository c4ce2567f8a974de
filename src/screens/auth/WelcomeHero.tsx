import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Card,
  Divider,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import { radius, shadows, spacing } from '../../theme';

/** A picture of a filled application, drawn with the app's own components. */
export function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = t('auth.welcome.picture', { returnObjects: true });
  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.backCard} />
      <Card gap="md" style={styles.frontCard}>
        <Row>
          <IconTile icon="lightning-bolt" size={34} />
          <Text variant="subheading" flex>
            {labels.title}
          </Text>
        </Row>
        <ProgressBar progress={1} accessibilityLabel={labels.title} />
        <Row>
          <Text flex>{t('profile.sections.Contact')}</Text>
          <Badge tone="success" icon="check" label={labels.filled} />
        </Row>
        <Row>
          <Text flex>{t('profile.sections.Resume')}</Text>
          <Badge tone="success" icon="check" label={labels.attached} />
        </Row>
        <Divider />
        <Row>
          <Text flex>{labels.question}</Text>
          <Badge tone="ai" icon="creation" label={labels.draft} />
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picture: {
    width: '88%',
    maxWidth: 290,
    alignSelf: 'center',
    marginVertical: spacing.xl,
  },
  backCard: {
    position: 'absolute',
    inset: -spacing.xs,
    borderRadius: radius.tabBar,
    backgroundColor: colors.headerHighlight,
    transform: [{ rotate: '5deg' }],
  },
  frontCard: {
    padding: spacing.lg,
    borderRadius: radius.tabBar,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-2deg' }],
  },
}));
