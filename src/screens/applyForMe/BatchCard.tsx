import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Batch, Quota } from '../../api/generated';
import { useGetPlanQuery } from '../../api/plan';
import { Button, Card, Notice } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { BatchControls } from './BatchControls';
import { BatchProgress, QuotaBar } from './BatchProgress';
import { IntroductionHeading } from './Introduction';
import { SetupSheet } from './setup/SetupSheet';

interface Props {
  /** Null before the user's first batch. */
  batch: Batch | null;
  quota: Quota;
}

export function BatchCard({ batch, quota }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: planStatus, isLoading: isPlanLoading } = useGetPlanQuery();
  const isFreePlan = planStatus?.plan === 'free';
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const remainingQuota = quota.limit - quota.used;
  const isAtLimit = remainingQuota <= 0;
  // After a renewal or the monthly reset, the batch only waits for Resume.
  const isPauseResolved =
    (batch?.pauseReason === 'plan_lapsed' && !isFreePlan) ||
    (batch?.pauseReason === 'monthly_limit' && !isAtLimit);

  function renderActions() {
    if (batch && !batch.finishedAt) {
      return (
        <BatchControls
          batch={batch}
          isFreePlan={isFreePlan}
          isAtLimit={isAtLimit}
        />
      );
    }
    if (isAtLimit) {
      return (
        <Notice
          tone="warning"
          title={t('applyForMe.status.monthly_limit.title')}
        />
      );
    }
    return (
      <Button
        icon="rocket-launch"
        label={t(batch ? 'applyForMe.startAgain' : 'applyForMe.start')}
        loading={isPlanLoading}
        disabled={isOffline}
        onPress={() =>
          isFreePlan ? navigation.navigate('Paywall') : setIsSetupOpen(true)
        }
      />
    );
  }

  return (
    <>
      <Card gap="md">
        {batch ? (
          <BatchProgress
            batch={isPauseResolved ? { ...batch, pauseReason: 'user' } : batch}
          />
        ) : (
          <IntroductionHeading monthlyLimit={quota.limit} />
        )}
        {batch && <QuotaBar quota={quota} />}
        {renderActions()}
      </Card>
      <SetupSheet
        visible={isSetupOpen}
        remainingQuota={remainingQuota}
        onClose={() => setIsSetupOpen(false)}
      />
    </>
  );
}
