import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import type { Job } from '../../api/generated';
import { selectListedJob, useGetJobQuery } from '../../api/jobs';
import {
  Badge,
  Button,
  Column,
  CompanyAvatar,
  ErrorState,
  FooterBar,
  IconButton,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  showErrorToast,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  Text,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { useOneClickApply } from '../../hooks/useOneClickApply';
import { useQueueStatus } from '../../hooks/useQueueStatus';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { JobDescription } from './JobDescription';

function shareJob({ title, company, applyUrl }: Job) {
  Share.share({ message: `${joinDetails(title, company)}\n${applyUrl}` }).catch(
    showErrorToast,
  );
}

function JobOverview({ job }: { job: Job }) {
  const { t } = useTranslation();
  const date = formatDate(job.postedAt);
  return (
    <>
      <CompanyAvatar name={job.company} size={60} />
      <Column>
        <Text role="heading" variant="title">
          {job.title}
        </Text>
        <Text color="secondaryText">{job.company}</Text>
      </Column>
      {(job.remote || !!job.location || !!job.level) && (
        <Row wrap>
          {job.remote && <Badge tone="success" label={t('jobs.remote')} />}
          {!!job.location && (
            <Badge icon="map-marker-outline" label={job.location} />
          )}
          {job.level && <Badge label={t(`common.levels.${job.level}`)} />}
        </Row>
      )}
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          t(job.private ? 'jobs.detail.added' : 'jobs.detail.posted', { date }),
          t('jobs.detail.source', { source: job.source }),
        )}
      </Text>
    </>
  );
}

function ApplicationLink({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useQueueStatus(job);
  const applicationId = status?.applicationId;
  if (!applicationId) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={status.badge.icon}
        tone={status.badge.tone}
        title={t('jobs.detail.viewApplication')}
        subtitle={status.badge.label}
        onPress={() => navigation.navigate('Application', { applicationId })}
      />
    </RowGroup>
  );
}

function JobContent({
  job,
  fitReason,
}: {
  job: Job;
  fitReason?: string | null;
}) {
  const { t } = useTranslation();
  return (
    <>
      <JobOverview job={job} />
      <ApplicationLink job={job} />
      {job.closed && (
        <Notice
          tone="warning"
          title={t('jobs.detail.closedTitle')}
          message={t('jobs.detail.closedMessage')}
        />
      )}
      {!!fitReason && (
        <Notice tone="ai" title={t('jobs.detail.fit')} message={fitReason} />
      )}
      {job.private && (
        <Notice icon="lock-outline" title={t('jobs.detail.privateTitle')} />
      )}
      <JobDescription
        text={job.description || t('jobs.detail.noDescription')}
      />
    </>
  );
}

function JobActions({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const queueJob = useOneClickApply();
  const status = useQueueStatus(job);
  if (job.closed || status?.state === 'submitted') {
    return null;
  }
  return (
    <FooterBar>
      <Row wrap>
        <Button
          flex
          variant="outline"
          label={t('jobs.detail.autofill')}
          disabled={isOffline}
          onPress={() => navigation.navigate('Apply', { jobId: job.id })}
        />
        <Button
          flex
          icon="lightning-bolt"
          label={t('jobs.detail.oneClickApply')}
          onPress={() => queueJob(job)}
        />
      </Row>
    </FooterBar>
  );
}

function JobSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={60} height={60} />
      <Skeleton width="80%" height={26} />
      <Skeleton width="40%" height={16} />
      <Skeleton width="60%" height={24} />
      <Skeleton width="100%" height={280} />
    </SkeletonGroup>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { currentData: detail, error, refetch } = useGetJobQuery(jobId);
  const listedJob = useAppSelector(state => selectListedJob(state, jobId));
  const job = detail ?? listedJob;
  return (
    <Screen
      offlineMessage={t('jobs.offline')}
      header={
        <StackHeader
          trailing={
            job && (
              <IconButton
                icon="share-variant-outline"
                accessibilityLabel={t('jobs.detail.share')}
                onPress={() => shareJob(job)}
              />
            )
          }
        />
      }
      footer={job && <JobActions job={job} />}
    >
      <ScrollContent>
        {job && <JobContent job={job} fitReason={detail?.fitReason} />}
        {!job && error && <ErrorState error={error} onRetry={refetch} />}
        {!job && !error && <JobSkeleton />}
      </ScrollContent>
    </Screen>
  );
}
