import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPlanQuery } from '../../api/plan';
import {
  ErrorState,
  HeaderPanel,
  IconButton,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  SkeletonRows,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AiUsage } from './AiUsage';
import { BillingFooter } from './BillingFooter';
import { PlanComparison } from './PlanComparison';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { data: plan, error, refetch } = useGetPlanQuery();
  const planName = plan?.plan;
  const previousPlanName = useRef(planName);

  // Closes on a change only: the cache may still say Premium when an expired plan opens this screen.
  useEffect(() => {
    if (previousPlanName.current === 'free' && planName === 'premium') {
      navigation.goBack();
    }
    previousPlanName.current = planName;
  }, [navigation, planName]);

  function renderContent() {
    if (plan) {
      return <PlanComparison freeAiLimit={plan.aiAppsLimit} />;
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows count={4} />
    );
  }

  return (
    <Screen
      header={
        <HeaderPanel>
          <Row align="flex-start" justify="space-between">
            <IconTile icon="crown" tone="header" size={56} />
            <IconButton
              icon="close"
              color="onPrimary"
              accessibilityLabel={t('common.close')}
              onPress={navigation.goBack}
            />
          </Row>
          <Text
            role="heading"
            variant="display"
            color="onPrimary"
            maxFontSizeMultiplier={1.15}
          >
            {t(
              plan?.hasAiAccess
                ? 'plan.paywall.title'
                : 'plan.paywall.cappedTitle',
            )}
          </Text>
          {plan && <AiUsage plan={plan} surface="header" />}
        </HeaderPanel>
      }
      offlineMessage={t('plan.offline')}
      footer={<BillingFooter primaryAction="upgrade" />}
    >
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
