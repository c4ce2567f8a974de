import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetPlanQuery } from '../../api/plan';
import { useGetProfileQuery } from '../../api/profile';
import { useGetResumeQuery } from '../../api/resume';
import {
  Card,
  ErrorState,
  HeroScreen,
  IconButton,
  SkeletonRows,
  TabTitle,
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
      <Card>
        <ErrorState error={error} onRetry={refetchAll} />
      </Card>
    ) : (
      <SkeletonRows count={7} />
    );
  }

  return (
    <HeroScreen
      titleBar={
        <>
          <TabTitle title={t('profile.title')} />
          <IconButton
            icon="cog-outline"
            color="onPrimary"
            accessibilityLabel={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      hero={
        profile && (
          <ProfileIdentity
            profile={profile}
            syncedAt={profileQuery.fulfilledTimeStamp}
          />
        )
      }
      overlapsHero
      onRefresh={refetchAll}
    >
      {renderContent()}
    </HeroScreen>
  );
}
