import type { PlanStatus } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';

export type PlanState = 'free' | 'active' | 'pastDue' | 'canceled' | 'expired';

export function getPlanState({ plan, subscription }: PlanStatus): PlanState {
  if (plan === 'free') {
    return subscription ? 'expired' : 'free';
  }
  return subscription?.status === 'past_due'
    ? 'pastDue'
    : (subscription?.status ?? 'active');
}

/** "Renews 7 Feb 2027", "Ends 7 Feb 2027" and so on. */
export function describePlanState(plan: PlanStatus): string {
  const state = getPlanState(plan);
  // `premiumUntil` includes a grace period, so it is later than the renewal date.
  const date =
    state === 'active' ? plan.subscription?.periodEnd : plan.premiumUntil;
  return i18n.t(`plan.states.${state}`, { date: date ? formatDate(date) : '' });
}
