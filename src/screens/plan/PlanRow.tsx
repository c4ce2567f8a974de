import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PlanStatus } from '../../api/generated';
import { useGetPlanQuery } from '../../api/plan';
import { ListRow } from '../../components';
import { joinDetails } from '../../utils/text';
import { describePlanState } from './planState';

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useGetPlanQuery();

  function summarizePlan(plan: PlanStatus): string {
    const usage = t('plan.usageSummary', {
      used: plan.aiAppsUsed,
      limit: plan.aiAppsLimit,
    });
    return joinDetails(
      t(`plan.names.${plan.plan}`),
      plan.plan === 'free' ? usage : describePlanState(plan),
    );
  }

  return (
    <ListRow
      icon="crown-outline"
      tone="ai"
      title={t('plan.title')}
      subtitle={data && summarizePlan(data)}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
