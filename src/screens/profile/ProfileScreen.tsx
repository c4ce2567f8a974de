import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetPlanQuery } from '../../api/plan';
import { useGetProfileQuery } from '../../api/profile';
import { useGetResumeQuery } from '../../api/resume';
import {
  ErrorState,
  IconButton,
  Screen,
  ScrollContent,
  SkeletonRows,
  TabHeader,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileSections } from './ProfileSections';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profileQuery = useGetProfileQuery();
  const resumeQuery = useGetResumeQuery();
  const planQuery = useGetPlanQuery();
  const profile = profileQuery.data;

  const refetchAll = () =>
    Promise.all([
      profileQuery.refetch(),
      resumeQuery.refetch(),
      planQuery.refetch(),
    ]);
  useRefetchOnFocus(refetchAll);

  function renderContent() {
    if (profile && resumeQuery.data) {
      return (
        <ProfileSections profile={profile} resume={resumeQuery.data.resume} />
      );
    }
    const error = profileQuery.error ?? resumeQuery.error;
    return error ? (
      <ErrorState error={error} onRetry={refetchAll} />
    ) : (
      <SkeletonRows count={7} />
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('profile.title')}
          trailing={
            <IconButton
              icon="cog-outline"
              color="onPrimary"
              accessibilityLabel={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        >
          {profile && (
            <ProfileIdentity
              profile={profile}
              syncedAt={profileQuery.fulfilledTimeStamp}
            />
          )}
        </TabHeader>
      }
    >
      <ScrollContent onRefresh={refetchAll}>{renderContent()}</ScrollContent>
    </Screen>
  );
}
