import { useGetAccountQuery } from '../../api/account';
import type { ProfileValues } from '../../validation/profile';
import { EMPTY_PROFILE_VALUES } from '../profile/profileValues';

export function useInitialValues(): ProfileValues {
  const { data: account } = useGetAccountQuery();
  return { ...EMPTY_PROFILE_VALUES, email: account?.email ?? '' };
}
