import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components';

/** Asks before the screen closes, because that would cut off a submission or hide its confirmation. */
export function PendingPressGuard({ isPending }: { isPending: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isPending, ({ data }) => setBlockedAction(data.action));
  if (blockedAction && !isPending) {
    setBlockedAction(null);
  }
  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t('apply.leave.title')}
      message={t('apply.leave.message')}
      confirmLabel={t('apply.leave.confirm')}
      cancelLabel={t('apply.leave.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
