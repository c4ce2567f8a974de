import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../api/generated';
import { Column, ProgressBar, Row, Text } from '../../components';

const COLORS = {
  card: { text: 'text', bar: 'ai', track: 'inset' },
  header: { text: 'onPrimary', bar: 'onPrimary', track: 'headerHighlight' },
} as const;

export function AiUsage({
  plan,
  surface,
}: {
  plan: PlanStatus;
  surface: keyof typeof COLORS;
}) {
  const { t } = useTranslation();
  const colors = COLORS[surface];
  return (
    <Column gap="sm">
      <Row>
        <Text color={colors.text} flex>
          {t('plan.usageLabel')}
        </Text>
        <Text variant="label" color={colors.text}>
          {t('plan.usage', { used: plan.aiAppsUsed, limit: plan.aiAppsLimit })}
        </Text>
      </Row>
      <ProgressBar
        progress={plan.aiAppsUsed / plan.aiAppsLimit}
        color={colors.bar}
        trackColor={colors.track}
        accessibilityLabel={t('plan.usageLabel')}
      />
    </Column>
  );
}
