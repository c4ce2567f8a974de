import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Proposal } from '../../api/generated';
import { useGetProfileQuery } from '../../api/profile';
import { useGetResumeQuery } from '../../api/resume';
import {
  Button,
  ErrorState,
  FooterBar,
  Screen,
  ScrollContent,
  SkeletonRows,
  StackHeader,
  Text,
  showToast,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { getProfileValues } from '../profile/profileValues';
import { GenerateResumeRow } from './GenerateResumeRow';
import { listProposalSections } from './proposalSections';
import { ProposalSheet } from './ProposalSheet';
import { ResumeActions } from './ResumeActions';
import { ResumeStatus } from './ResumeStatus';
import { useResumeUpload } from './useResumeUpload';

export function ResumeScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useGetResumeQuery();
  const { data: profile } = useGetProfileQuery();
  const [proposal, setProposal] = useState<Proposal | null>(null);
  const { upload, pickResume, isUploading } = useResumeUpload(newProposal => {
    setProposal(newProposal);
    showToast(t('resume.saved'));
  });

  function renderContent() {
    if (!data) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonRows count={3} />
      );
    }
    return (
      <>
        {data.resume && (
          <Text color="secondaryText">{t('resume.introduction')}</Text>
        )}
        <ResumeStatus resume={data.resume} upload={upload} />
        {data.resume ? (
          <ResumeActions disabled={isOffline || isUploading} />
        ) : (
          <GenerateResumeRow disabled={isOffline || isUploading} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('profile.sections.Resume')} />}
      footer={
        <FooterBar>
          <Button
            icon="tray-arrow-up"
            label={t(data?.resume ? 'resume.replace' : 'resume.choose')}
            disabled={isOffline || isUploading}
            onPress={pickResume}
          />
        </FooterBar>
      }
    >
      <ScrollContent>{renderContent()}</ScrollContent>
      {profile && (
        <ProposalSheet
          sections={
            proposal
              ? listProposalSections(getProfileValues(profile), proposal)
              : []
          }
          profileVersion={profile.version}
          onClose={() => setProposal(null)}
        />
      )}
    </Screen>
  );
}
