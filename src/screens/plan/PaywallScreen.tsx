import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetPlanQuery } from '../../api/plan';
import {
  ErrorState,
  HeroScreen,
  IconButton,
  IconTile,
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
    <HeroScreen
      titleBar={
        <IconButton
          icon="close"
          color="onPrimary"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
          style={styles.closeButton}
        />
      }
      hero={
        <>
          <IconTile icon="crown" tone="header" size={56} />
          <Text role="heading" variant="display" color="onPrimary">
            {t(
              plan?.hasAiAccess === false
                ? 'plan.paywall.cappedTitle'
                : 'plan.paywall.title',
            )}
          </Text>
          {plan && <AiUsage plan={plan} surface="header" />}
        </>
      }
      offlineMessage={t('plan.offline')}
      footer={<BillingFooter primaryAction="upgrade" />}
    >
      {renderContent()}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ closeButton: { marginLeft: -10 } });
