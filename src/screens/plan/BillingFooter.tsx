import { useTranslation } from 'react-i18next';
import { useGetPlanQuery } from '../../api/plan';
import { Button, FooterBar, Notice, Text } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { useBilling } from './useBilling';

function PremiumPrice() {
  const { t } = useTranslation();
  const { data: plan } = useGetPlanQuery();
  return plan?.price ? (
    <Text variant="label" align="center">
      {t('plan.price', { price: plan.price })}
    </Text>
  ) : (
    <Text variant="caption" color="secondaryText" align="center">
      {t('plan.priceAtCheckout')}
    </Text>
  );
}

export function BillingFooter({
  primaryAction,
}: {
  primaryAction: 'upgrade' | 'manage';
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { runAction, pendingAction, outcome } = useBilling();
  return (
    <FooterBar>
      {outcome && (
        <Notice
          tone={outcome === 'pending' ? 'primary' : 'error'}
          message={t(`plan.outcomes.${outcome}`)}
        />
      )}
      {primaryAction === 'upgrade' && !outcome && <PremiumPrice />}
      <Button
        label={t(`plan.${primaryAction}`)}
        disabled={isOffline || pendingAction === 'restore'}
        loading={pendingAction === primaryAction}
        onPress={() => runAction(primaryAction)}
      />
      {primaryAction === 'upgrade' && (
        <Button
          variant="text"
          label={t('plan.restore')}
          disabled={isOffline || pendingAction === 'upgrade'}
          loading={pendingAction === 'restore'}
          onPress={() => runAction('restore')}
        />
      )}
    </FooterBar>
  );
}
