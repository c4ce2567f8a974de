import { useTranslation } from 'react-i18next';
import { useGetAccountQuery } from '../../api/account';
import { useGetProfileQuery } from '../../api/profile';
import { Mark } from '../../assets/Mark';
import { Button, Column, ErrorState, Spinner } from '../../components';
import { useSignOut } from '../../hooks/useSignOut';
import { AuthLayout } from './AuthLayout';

/** Shown between sign-in and the first responses, which decide between Onboarding and Jobs. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const queries = [useGetAccountQuery(), useGetProfileQuery()];
  const { signOut, isSigningOut } = useSignOut();
  const failedQuery = queries.find(query => query.isError);

  if (failedQuery) {
    return (
      <AuthLayout
        footer={
          <Button
            variant="text"
            label={t('settings.signOut.action')}
            loading={isSigningOut}
            onPress={signOut}
          />
        }
      >
        <ErrorState
          error={failedQuery.error}
          onRetry={() => queries.forEach(query => query.refetch())}
        />
      </AuthLayout>
    );
  }
  return (
    <Column flex gap="xl" align="center" justify="center">
      <Mark size={72} />
      <Spinner />
    </Column>
  );
}
