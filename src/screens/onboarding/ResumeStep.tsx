import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetResumeQuery } from '../../api/resume';
import { Button } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  draftChanged,
  proposalReceived,
} from '../../redux/slices/onboardingSlice';
import type { ProfileValues } from '../../validation/profile';
import { ResumeStatus } from '../resume/ResumeStatus';
import { useResumeUpload } from '../resume/useResumeUpload';
import { mergeProposal } from './mergeProposal';
import { ProposalSummary } from './ProposalSummary';
import { StepLayout, useStep } from './StepLayout';
import { useInitialValues } from './useInitialValues';

export function ResumeStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const form = useFormContext<ProfileValues>();
  const initialValues = useInitialValues();
  const previousProposal = useAppSelector(state => state.onboarding.proposal);
  const resume = useGetResumeQuery().data?.resume ?? null;
  const { openNextStep } = useStep();

  const { upload, pickResume, isUploading } = useResumeUpload(proposal => {
    const values = mergeProposal({
      initialValues,
      currentValues: form.getValues(),
      previousProposal,
      proposal,
    });
    form.reset(values);
    dispatch(draftChanged(values));
    dispatch(proposalReceived(proposal));
  });

  const pickButtonProps = {
    icon: 'tray-arrow-up',
    disabled: isOffline || isUploading,
    onPress: pickResume,
  } as const;
  return (
    <StepLayout
      title={t('onboarding.resume.title')}
      message={t('onboarding.resume.message')}
      actions={
        resume ? (
          <Button
            label={t('common.continue')}
            disabled={isUploading}
            onPress={openNextStep}
          />
        ) : (
          <>
            <Button label={t('resume.choose')} {...pickButtonProps} />
            <Button
              variant="text"
              label={t('onboarding.skip')}
              disabled={isUploading}
              onPress={openNextStep}
            />
          </>
        )
      }
    >
      <ResumeStatus resume={resume} upload={upload} />
      {previousProposal && !isUploading && (
        <ProposalSummary proposal={previousProposal} />
      )}
      {resume && (
        <Button
          variant="tinted"
          label={t('resume.chooseAnother')}
          {...pickButtonProps}
        />
      )}
    </StepLayout>
  );
}
