import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import type { Application, Job } from '../api/generated';
import type { IconName } from '../components';
import { useAppSelector } from '../redux/hooks';
import {
  selectApplication,
  selectApplicationsByJobId,
} from '../redux/slices/applicationsSlice';
import { selectIsOffline } from '../redux/slices/connectionSlice';
import { selectOutboxEntries } from '../redux/slices/outboxSlice';
import type { RootState } from '../redux/store';
import type { Tone } from '../theme';

/** `waiting` means that the job is in the outbox until the app is online. */
type QueueState = Application['state'] | 'waiting';

export type ListedJob = Pick<Job, 'id'> &
  Partial<Pick<Job, 'applicationId' | 'applicationState'>>;

const BADGES: Record<QueueState, { tone: Tone; icon: IconName }> = {
  waiting: { tone: 'neutral', icon: 'clock-outline' },
  queued: { tone: 'success', icon: 'check' },
  filling: { tone: 'success', icon: 'check' },
  ready: { tone: 'primary', icon: 'file-check-outline' },
  needs_input: { tone: 'warning', icon: 'alert-circle-outline' },
  submitting: { tone: 'primary', icon: 'send' },
  submitted: { tone: 'success', icon: 'check-all' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function selectQueueStatus(
  rootState: RootState,
  job: ListedJob,
): { state: QueueState; applicationId: string | null } | null {
  const application = selectApplicationsByJobId(rootState).get(job.id);
  if (application) {
    return { state: application.state, applicationId: application.id };
  }
  if (selectOutboxEntries(rootState).some(entry => entry.job.id === job.id)) {
    const state = selectIsOffline(rootState) ? 'waiting' : 'queued';
    return { state, applicationId: null };
  }
  const { applicationId, applicationState } = job;
  if (!applicationId || selectApplication(rootState, applicationId)?.removed) {
    return null;
  }
  return { state: applicationState as Application['state'], applicationId };
}

/** Returns the live status of the application for `job`, or null if it has none. */
export function useQueueStatus(job: ListedJob) {
  const { t } = useTranslation();
  const status = useAppSelector(
    rootState => selectQueueStatus(rootState, job),
    shallowEqual,
  );
  return (
    status && {
      ...status,
      badge: {
        ...BADGES[status.state],
        label: t(`queue.jobStatus.${status.state}`),
      },
    }
  );
}
