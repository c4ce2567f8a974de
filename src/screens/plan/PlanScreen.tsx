import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../api/generated';
import { useGetPlanQuery } from '../../api/plan';
import {
  Badge,
  Card,
  Column,
  Divider,
  ErrorState,
  IconTile,
  Notice,
  Row,
  Screen,
  ScrollContent,
  SkeletonRows,
  StackHeader,
  Text,
} from '../../components';
import { AiUsage } from './AiUsage';
import { BillingFooter } from './BillingFooter';
import { PlanComparison } from './PlanComparison';
import { describePlanState, getPlanState } from './planState';

const STATE_TONES = {
  active: 'success',
  pastDue: 'warning',
  canceled: 'neutral',
  expired: 'neutral',
} as const;

function CurrentPlanCard({ plan }: { plan: PlanStatus }) {
  const { t } = useTranslation();
  const state = getPlanState(plan);
  const isFree = plan.plan === 'free';
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={isFree ? 'lightning-bolt' : 'crown'} size={52} />
        <Column flex>
          <Row wrap justify="space-between">
            <Text variant="heading">{t(`plan.names.${plan.plan}`)}</Text>
            {state !== 'free' && (
              <Badge
                tone={STATE_TONES[state]}
                label={t(`plan.badges.${state}`)}
              />
            )}
          </Row>
          <Text color="secondaryText">{describePlanState(plan)}</Text>
        </Column>
      </Row>
      {state !== 'free' && state !== 'active' && (
        <Notice
          tone={STATE_TONES[state]}
          message={t(`plan.notices.${state}`)}
        />
      )}
      {isFree && (
        <>
          <Divider />
          <AiUsage plan={plan} surface="card" />
          <Text variant="caption" color="secondaryText">
            {t('plan.usageExplanation')}
          </Text>
        </>
      )}
    </Card>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { data: plan, error, refetch } = useGetPlanQuery();

  function renderContent() {
    if (!plan) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows count={5} />
      );
    }
    return (
      <>
        <CurrentPlanCard plan={plan} />
        <PlanComparison freeAiLimit={plan.aiAppsLimit} />
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('plan.title')} />}
      offlineMessage={t('plan.offline')}
      footer={
        plan && (
          <BillingFooter
            primaryAction={plan.plan === 'free' ? 'upgrade' : 'manage'}
          />
        )
      }
    >
      <ScrollContent onRefresh={refetch}>{renderContent()}</ScrollContent>
    </Screen>
  );
}
