import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetResumeQuery } from '../../api/resume';
import { Button, SectionHeader } from '../../components';
import { useAppSelector } from '../../redux/hooks';
import { ContactFields } from '../profile/fields/ContactFields';
import { EducationFields } from '../profile/fields/EducationFields';
import { LinkFields } from '../profile/fields/LinkFields';
import { SkillFields } from '../profile/fields/SkillFields';
import { WorkHistoryFields } from '../profile/fields/WorkHistoryFields';
import { ResumeCard } from '../resume/ResumeStatus';
import { StepLayout, useStep } from './StepLayout';

function useProposal() {
  return useAppSelector(state => state.onboarding.proposal);
}

export function ContactStep() {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext();
  const { openNextStep } = useStep();
  const proposal = useProposal();
  return (
    <StepLayout
      title={t(
        proposal
          ? 'onboarding.contact.reviewTitle'
          : 'onboarding.contact.title',
      )}
      message={t('profile.introductions.Contact')}
      actions={
        <Button
          label={t('common.continue')}
          onPress={handleSubmit(openNextStep)}
        />
      }
    >
      <ContactFields />
    </StepLayout>
  );
}

export function WorkStep() {
  const { t } = useTranslation();
  const resume = useGetResumeQuery().data?.resume;
  const count = useProposal()?.workItems?.length ?? 0;
  return (
    <StepLayout
      title={t(
        count > 0 ? 'onboarding.work.reviewTitle' : 'onboarding.work.title',
      )}
      message={
        count > 0
          ? t('onboarding.work.found', { count })
          : t('profile.introductions.WorkHistory')
      }
    >
      {resume && count > 0 && <ResumeCard resume={resume} />}
      <WorkHistoryFields />
    </StepLayout>
  );
}

export function EducationStep() {
  const { t } = useTranslation();
  const proposal = useProposal();
  return (
    <StepLayout
      title={t(
        proposal?.education
          ? 'onboarding.education.reviewTitle'
          : 'onboarding.education.title',
      )}
      message={t('profile.introductions.Education')}
    >
      <EducationFields />
    </StepLayout>
  );
}

export function SkillsStep() {
  const { t } = useTranslation();
  const proposal = useProposal();
  return (
    <StepLayout
      title={t(
        proposal?.skills
          ? 'onboarding.skills.reviewTitle'
          : 'onboarding.skills.title',
      )}
      message={t('onboarding.skills.message')}
    >
      <SectionHeader title={t('profile.sections.Skills')} />
      <SkillFields />
      <SectionHeader title={t('profile.sections.Links')} />
      <LinkFields />
    </StepLayout>
  );
}
