import { useGetAccountQuery } from '../api/account';
import { useGetProfileQuery } from '../api/profile';
import { useAppSelector } from '../redux/hooks';
import { NEW_PROFILE_VERSION } from '../screens/profile/profileValues';

/** Selects the set of screens that the root navigator offers. */
export type Stage =
  'signedOut' | 'newPassword' | 'loading' | 'onboarding' | 'main';

export function useStage(): Stage {
  const { token, needsNewPassword } = useAppSelector(state => state.session);
  const hasOnboardingDraft = useAppSelector(
    state => state.onboarding.draft !== null,
  );
  // Unlike `data`, `currentData` never holds the previous user's result.
  const { currentData: account } = useGetAccountQuery(undefined, {
    skip: !token,
  });
  const { currentData: profile } = useGetProfileQuery(undefined, {
    skip: !token,
  });

  if (!token) {
    return 'signedOut';
  }
  if (needsNewPassword) {
    return 'newPassword';
  }
  if (!account || !profile) {
    return 'loading';
  }
  return profile.version === NEW_PROFILE_VERSION || hasOnboardingDraft
    ? 'onboarding'
    : 'main';
}
