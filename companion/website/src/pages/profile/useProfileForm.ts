import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useState } from 'react';
import { useForm } from 'react-hook-form';
import { isApiError } from '../../../../../src/api/errors';
import type { Profile } from '../../../../../src/api/generated';
import {
  profileApi,
  useUpdateProfileMutation,
} from '../../../../../src/api/profile';
import {
  getChangedValues,
  getProfileValues,
} from '../../../../../src/screens/profile/profileValues';
import {
  profileSchema,
  type ProfileValues,
} from '../../../../../src/validation/profile';
import { useToast } from '../../components/Toast';
import { useUnsavedChanges } from '../../components/UnsavedChangesGuard';
import { t } from '../../strings';

/** Reports an open entry dialog, whose index must stay valid until it closes. */
export const EntryEditingContext = createContext<(isEditing: boolean) => void>(
  () => {},
);

export function useProfileForm(latestProfile: Profile) {
  const showToast = useToast();
  const [loadProfile] = profileApi.useLazyGetProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const [baseProfile, setBaseProfile] = useState(latestProfile);
  const [hasConflict, setHasConflict] = useState(false);
  const [isEditingEntry, setIsEditingEntry] = useState(false);
  const baseValues = getProfileValues(baseProfile);
  const form = useForm<ProfileValues>({
    values: baseValues,
    resolver: zodResolver(profileSchema),
  });
  const { isDirty } = form.formState;
  useUnsavedChanges(isDirty);

  // An edited form keeps its version, so that the server can detect a conflict.
  if (
    !isDirty &&
    !isEditingEntry &&
    latestProfile.version > baseProfile.version
  ) {
    setBaseProfile(latestProfile);
    setHasConflict(false);
  }

  function resetForm(profile: Profile) {
    setBaseProfile(profile);
    setHasConflict(false);
    form.reset(getProfileValues(profile));
  }

  /** After a conflict, saves the changed fields over the newest version. */
  async function saveEdits(values: ProfileValues) {
    const { version } = hasConflict
      ? await loadProfile().unwrap()
      : baseProfile;
    const changes = getChangedValues(baseValues, values);
    try {
      resetForm(await updateProfile({ ...changes, version }).unwrap());
      showToast(t('profile.saved'));
    } catch (error) {
      if (!isApiError(error) || error.code !== 'version_conflict') {
        throw error;
      }
      setHasConflict(true);
    }
  }

  return {
    form,
    hasConflict,
    setIsEditingEntry,
    saveEdits,
    discardEdits: () => resetForm(baseProfile),
  };
}
