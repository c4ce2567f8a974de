import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

export function EvidenceList({ evidence }: { evidence: string[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (evidence.length === 0) {
    return null;
  }
  return (
    <Card tone="inset">
      <Text variant="control">{t('queue.editor.evidence')}</Text>
      {evidence.map((line, index) => (
        <View key={index} style={styles.quote}>
          <Text variant="caption" color="secondaryText">
            {line}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.ai,
  },
}));
