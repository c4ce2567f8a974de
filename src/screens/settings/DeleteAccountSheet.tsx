import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../api/account';
import { getErrorMessage } from '../../api/errors';
import { useGetPlanQuery } from '../../api/plan';
import { ConfirmSheet, Notice, showToast } from '../../components';
import { useAppDispatch } from '../../redux/hooks';
import { sessionEnded } from '../../redux/slices/sessionSlice';

export function DeleteAccountSheet(props: {
  visible: boolean;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const subscription = useGetPlanQuery().data?.subscription;
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion() {
    const result = await deleteAccount();
    if (!result.error) {
      dispatch(sessionEnded({ wasRevoked: false }));
      showToast(t('settings.deleteAccount.done'));
    }
  }

  return (
    <ConfirmSheet
      {...props}
      destructive
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmLabel={t('settings.deleteAccount.confirm')}
      loading={isLoading}
      onConfirm={confirmDeletion}
    >
      {subscription && subscription.status !== 'canceled' && (
        <Notice
          tone="warning"
          message={t('settings.deleteAccount.subscriptionWarning')}
        />
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </ConfirmSheet>
  );
}
