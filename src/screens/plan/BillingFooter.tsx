import { useTranslation } from 'react-i18next';
import { Button, FooterBar, Notice } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { useBilling } from './useBilling';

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
