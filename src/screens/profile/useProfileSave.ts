import { useState } from 'react';
import { isApiError } from '../../api/errors';
import { profileApi, useUpdateProfileMutation } from '../../api/profile';
import { showErrorToast } from '../../components';
import { useAppDispatch } from '../../redux/hooks';
import type { ProfileValues } from '../../validation/profile';

export function useProfileSave() {
  const dispatch = useAppDispatch();
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();
  const [hasConflict, setHasConflict] = useState(false);

  /** Resolves to false if the save failed, or if `version` is no longer the latest. */
  async function saveProfile(
    changes: Partial<ProfileValues>,
    version: number,
  ): Promise<boolean> {
    try {
      const profile = await updateProfile({ ...changes, version }).unwrap();
      dispatch(
        profileApi.util.updateQueryData('getProfile', undefined, () => profile),
      );
      setHasConflict(false);
      return true;
    } catch (error) {
      if (isApiError(error) && error.code === 'version_conflict') {
        setHasConflict(true);
      } else {
        showErrorToast(error);
      }
      return false;
    }
  }

  return { saveProfile, isSaving: isLoading, hasConflict };
}
