import type {
  Application,
  ApplicationField,
  ApplicationPage,
  Batch,
  BatchPage,
  JobSummary,
} from '../api/generated';

const TIMESTAMP = '2027-01-07T09:38:00+00:00';

const GROUP_BY_STATE: Record<Application['state'], Application['group']> = {
  queued: 'filling',
  filling: 'filling',
  ready: 'ready',
  submitting: 'ready',
  needs_input: 'needs_input',
  submitted: 'submitted',
  failed: 'failed',
};

export function buildJobSummary(
  overrides: Partial<JobSummary> = {},
): JobSummary {
  return {
    id: 'job-1',
    title: 'Product Designer',
    company: 'Halden Freight',
    location: 'Oakland, CA',
    remote: false,
    level: 'mid',
    applyUrl: 'https://careers.halden.example/1',
    postedAt: TIMESTAMP,
    closed: false,
    ...overrides,
  };
}

export function buildApplication(
  overrides: Partial<Application> = {},
): Application {
  const { state = 'ready', job = buildJobSummary() } = overrides;
  return {
    id: 'application-1',
    userId: 'user-1',
    jobId: job.id,
    job,
    batchId: null,
    autoSubmit: false,
    state,
    group: GROUP_BY_STATE[state],
    submitMode: null,
    aiAssisted: false,
    filledFields: 12,
    totalFields: 12,
    draftCount: 0,
    missingCount: 0,
    errorCode: null,
    error: null,
    possiblySent: false,
    canRetry: false,
    removed: false,
    version: 1,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    submittedAt: state === 'submitted' ? TIMESTAMP : null,
    ...overrides,
  };
}

export function buildApplicationField(
  overrides: Partial<ApplicationField> = {},
): ApplicationField {
  return {
    fieldId: 'notice',
    label: 'Notice period',
    controlType: 'text',
    fieldKind: 'question',
    required: true,
    value: '',
    source: null,
    evidence: [],
    problem: null,
    employerMessage: null,
    editable: true,
    ...overrides,
  };
}

export function buildApplicationPage(
  items: Application[],
  nextCursor: string | null = null,
): ApplicationPage {
  const countItems = (group: Application['group']) =>
    items.filter(item => item.group === group).length;
  return {
    items,
    nextCursor,
    counts: {
      filling: countItems('filling'),
      ready: countItems('ready'),
      needsInput: countItems('needs_input'),
      submitted: countItems('submitted'),
      failed: countItems('failed'),
    },
  };
}

export function buildBatch(overrides: Partial<Batch> = {}): Batch {
  const { state = 'running', target = 42, sent = 18 } = overrides;
  return {
    id: 'batch-1',
    userId: 'user-1',
    state,
    pauseReason: null,
    stopped: false,
    message: null,
    target,
    sent,
    counts: {
      waiting: target - sent,
      filling: 0,
      ready: 0,
      needsInput: 0,
      submitted: sent,
      failed: 0,
      possiblySent: 0,
      skipped: 0,
    },
    version: 1,
    startedAt: TIMESTAMP,
    finishedAt: state === 'done' || state === 'failed' ? TIMESTAMP : null,
    ...overrides,
  };
}

export function buildBatchPage(items: Batch[], usedCount = 64): BatchPage {
  return {
    items,
    nextCursor: null,
    quota: {
      used: usedCount,
      limit: 200,
      resetsAt: '2027-02-01T00:00:00+00:00',
    },
  };
}
