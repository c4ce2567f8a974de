import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../api/generated';
import { useGetProfileQuery } from '../../api/profile';
import {
  Button,
  FooterBar,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
  UnsavedChangesGuard,
  showToast,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import type { ScreenProps } from '../../navigation/types';
import { profileSchema, type ProfileValues } from '../../validation/profile';
import { ConflictNotice } from './ConflictNotice';
import { ContactFields } from './fields/ContactFields';
import { EducationFields } from './fields/EducationFields';
import { LinkFields } from './fields/LinkFields';
import { SkillFields } from './fields/SkillFields';
import { WorkAuthorizationFields } from './fields/WorkAuthorizationFields';
import { WorkHistoryFields } from './fields/WorkHistoryFields';
import { getChangedValues, getProfileValues } from './profileValues';
import { useProfileSave } from './useProfileSave';

const FIELDS_BY_SECTION = {
  Contact: ContactFields,
  WorkHistory: WorkHistoryFields,
  Education: EducationFields,
  WorkAuthorization: WorkAuthorizationFields,
  Skills: SkillFields,
  Links: LinkFields,
};

type EditorName = keyof typeof FIELDS_BY_SECTION;

function ProfileEditor({
  section,
  profile,
}: {
  section: EditorName;
  profile: Profile;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { saveProfile, isSaving, hasConflict } = useProfileSave();
  const [baseProfile, setBaseProfile] = useState(profile);
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm<ProfileValues>({
    values: getProfileValues(baseProfile),
    resolver: section === 'Contact' ? zodResolver(profileSchema) : undefined,
  });
  const { isDirty } = form.formState;

  // The form follows the server until the first edit. After that, a newer version is a conflict.
  if (!isDirty && profile.version > baseProfile.version) {
    setBaseProfile(profile);
  }

  // Leaves in an effect, so that the unsaved-changes guard is lifted first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function saveEdits({ version }: Profile) {
    form.handleSubmit(async values => {
      if (
        await saveProfile(
          getChangedValues(getProfileValues(baseProfile), values),
          version,
        )
      ) {
        showToast(t('profile.saved'));
        setIsFinished(true);
      }
    })();
  }

  const Fields = FIELDS_BY_SECTION[section];
  return (
    <Screen
      header={<StackHeader title={t(`profile.sections.${section}`)} />}
      offlineMessage={t('common.offline.editing')}
      footer={
        <FooterBar>
          {hasConflict ? (
            <ConflictNotice
              isSaving={isSaving}
              onKeepEdits={saveEdits}
              onDiscardEdits={() => setIsFinished(true)}
            />
          ) : (
            <Button
              label={t('common.save')}
              disabled={!isDirty || isOffline}
              loading={isSaving}
              onPress={() => saveEdits(baseProfile)}
            />
          )}
        </FooterBar>
      }
    >
      <ScrollContent>
        <Text color="secondaryText">
          {t(`profile.introductions.${section}`)}
        </Text>
        <FormProvider {...form}>
          <Fields />
        </FormProvider>
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={isDirty && !isFinished} />
    </Screen>
  );
}

export function ProfileEditorScreen({ route }: ScreenProps<EditorName>) {
  // The root navigator offers this screen only after the profile has loaded.
  const { data: profile } = useGetProfileQuery();
  return profile ? (
    <ProfileEditor section={route.name} profile={profile} />
  ) : null;
}
