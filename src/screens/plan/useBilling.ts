import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { baseApi } from '../../api/baseApi';
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import { showToast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../redux/hooks';
import type { BillingService, UpgradeResult } from '../../services/types';

type BillingAction = 'upgrade' | 'manage' | 'restore';
type Outcome =
  UpgradeResult | 'restored' | 'nothingToRestore' | 'timeout' | 'failed' | null;

async function callBillingService(
  billing: BillingService,
  action: BillingAction,
): Promise<Outcome> {
  switch (action) {
    case 'upgrade':
      return billing.startUpgrade();
    case 'restore':
      return (await billing.restore()).plan === 'premium'
        ? 'restored'
        : 'nothingToRestore';
    case 'manage':
      await billing.openManage();
      return null;
  }
}

function waitForOutcome(call: Promise<Outcome>): Promise<Outcome> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve('timeout'), REQUEST_TIMEOUT_MS);
    call
      .then(resolve, () => resolve('failed'))
      .finally(() => clearTimeout(timer));
  });
}

export function useBilling() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [pendingAction, setPendingAction] = useState<BillingAction | null>(
    null,
  );
  const [outcome, setOutcome] = useState<Outcome>(null);

  async function runAction(action: BillingAction) {
    setOutcome(null);
    setPendingAction(action);
    // Only the server changes the plan. It is read again even if the call ends after the timeout.
    const call = callBillingService(billing, action).finally(() =>
      dispatch(
        baseApi.util.invalidateTags(['Plan', 'Account', 'Batch', 'ApplyPrefs']),
      ),
    );
    const result = await waitForOutcome(call);
    setPendingAction(null);
    if (result === 'purchased' || result === 'restored') {
      showToast(t(`plan.outcomes.${result}`));
    } else {
      setOutcome(result);
    }
  }

  return { runAction, pendingAction, outcome };
}
