import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, showToast } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { useAppDispatch } from '../../redux/hooks';
import { onboardingFinished } from '../../redux/slices/onboardingSlice';
import type { ProfileValues } from '../../validation/profile';
import { EmailVerificationOffer } from '../auth/EmailVerificationOffer';
import { ConflictNotice } from '../profile/ConflictNotice';
import { WorkAuthorizationFields } from '../profile/fields/WorkAuthorizationFields';
import {
  EMPTY_PROFILE_VALUES,
  NEW_PROFILE_VERSION,
  getChangedValues,
} from '../profile/profileValues';
import { useProfileSave } from '../profile/useProfileSave';
import { StepLayout } from './StepLayout';

/** The last step, which saves the profile. */
export function AuthorizationStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const form = useFormContext<ProfileValues>();
  const { saveProfile, isSaving, hasConflict } = useProfileSave();

  async function saveDraft(version: number) {
    if (
      await saveProfile(
        getChangedValues(EMPTY_PROFILE_VALUES, form.getValues()),
        version,
      )
    ) {
      dispatch(onboardingFinished());
      showToast(t('onboarding.finished'));
    }
  }

  return (
    <StepLayout
      title={t('onboarding.authorization.title')}
      message={t('profile.introductions.WorkAuthorization')}
      actions={
        hasConflict ? (
          <ConflictNotice
            isSaving={isSaving}
            onKeepEdits={({ version }) => saveDraft(version)}
            onDiscardEdits={() => dispatch(onboardingFinished())}
          />
        ) : (
          <Button
            label={t('onboarding.finish')}
            disabled={isOffline}
            loading={isSaving}
            onPress={() => saveDraft(NEW_PROFILE_VERSION)}
          />
        )
      }
    >
      <WorkAuthorizationFields />
      <View style={styles.verificationOffer}>
        <EmailVerificationOffer />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ verificationOffer: { marginTop: 'auto' } });
