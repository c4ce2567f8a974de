import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDeleteAccountMutation } from '../../api/account';
import { getErrorMessage } from '../../api/errors';
import { useGetPlanQuery } from '../../api/plan';
import { ConfirmSheet, Notice, showToast } from '../../components';
import { useAppDispatch } from '../../redux/hooks';
import { deleteUserData } from '../../redux/session';
import { sessionEnded } from '../../redux/slices/sessionSlice';
import type { RootState } from '../../redux/store';

export function DeleteAccountSheet(props: {
  visible: boolean;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const subscription = useGetPlanQuery().data?.subscription;
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion() {
    const result = await deleteAccount();
    if (!result.error) {
      dispatch(sessionEnded({ wasRevoked: false }));
      showToast(t('settings.deleteAccount.done'));
    } else if (store.getState().session.wasRevoked) {
      // The deletion can cause another request's 401 before its own response arrives.
      await dispatch(deleteUserData());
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
