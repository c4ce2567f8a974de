import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, RowGroup, Text } from '../../components';
import { spacing, type FontWeight } from '../../theme';

/** A boolean says whether the plan includes the feature; a string states its limit. */
type Allowance = boolean | string;

function AllowanceCell({
  allowance,
  weight,
}: {
  allowance: Allowance;
  weight?: FontWeight;
}) {
  if (allowance === true) {
    return <Icon name="check-circle" color="success" />;
  }
  return (
    <Text weight={weight} align="center" maxFontSizeMultiplier={1.15}>
      {allowance || '–'}
    </Text>
  );
}

function FeatureRow({
  feature,
  free,
  premium,
}: {
  feature: string;
  free: Allowance;
  premium: Allowance;
}) {
  const { t } = useTranslation();

  function describeAllowance(allowance: Allowance): string {
    return allowance === true
      ? t('plan.comparison.included')
      : allowance || t('plan.comparison.notIncluded');
  }

  return (
    <Row
      accessible
      aria-label={t('plan.comparison.rowLabel', {
        feature,
        free: describeAllowance(free),
        premium: describeAllowance(premium),
      })}
      gap="xs"
      style={styles.row}
    >
      <Text flex>{feature}</Text>
      <View style={styles.freeColumn}>
        <AllowanceCell allowance={free} />
      </View>
      <View style={styles.premiumColumn}>
        <AllowanceCell allowance={premium} weight="semibold" />
      </View>
    </Row>
  );
}

export function PlanComparison({ freeAiLimit }: { freeAiLimit: number }) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <Row aria-hidden gap="xs" justify="flex-end" style={styles.row}>
          <Text
            variant="label"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.15}
            style={styles.freeColumn}
          >
            {t('plan.names.free')}
          </Text>
          <Text
            variant="label"
            color="link"
            align="center"
            maxFontSizeMultiplier={1.15}
            style={styles.premiumColumn}
          >
            {t('plan.names.premium')}
          </Text>
        </Row>
        <FeatureRow
          feature={t('plan.comparison.ai')}
          free={String(freeAiLimit)}
          premium={t('plan.comparison.unlimited')}
        />
        <FeatureRow
          feature={t('plan.comparison.applyForMe')}
          free={false}
          premium={t('plan.comparison.batchLimit')}
        />
        <FeatureRow feature={t('plan.comparison.autofill')} free premium />
        <FeatureRow feature={t('plan.comparison.queue')} free premium />
      </RowGroup>
      <Text variant="caption" color="secondaryText" align="center">
        {t('plan.paywall.footnote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingVertical: spacing.sm },
  freeColumn: { width: 42, alignItems: 'center' },
  premiumColumn: { width: 96, alignItems: 'center' },
});
