import { subMinutes } from 'date-fns';

import type {
  Answer,
  Application,
  ApplicationDetail,
  ApplicationField,
  OpenQuestionList,
  TimelineEvent,
} from '../../src/api/generated';
import { buildPlan } from '../../src/testing/factories';
import {
  buildApplication,
  buildApplicationField,
  buildJobSummary,
} from '../../src/testing/queueFactories';

const RECENT_TIME = subMinutes(new Date(), 2).toISOString();

const PROJECT_QUESTION = "Tell us about a project you're proud of";
const PROJECT_DRAFT =
  'At Northwind Labs I redesigned mobile checkout, which raised completion by 18%. I also built the Figma design system used by 6 teams, and led research with 30 merchants.';

export const CAPPED_PLAN = buildPlan({ aiAppsUsed: 15, hasAiAccess: false });

export const CLOSED_JOB = {
  ...buildJobSummary({ closed: true }),
  source: 'careers.halden.example',
  description: '## About the role\nDesign the tools that our dispatchers use.',
};

export function buildPremiumPlan(
  status: 'active' | 'past_due' | 'canceled' = 'active',
) {
  const periodEnd = '2027-02-07T12:00:00Z';
  return buildPlan({
    plan: 'premium',
    premiumUntil: periodEnd,
    subscription: { status, periodEnd },
  });
}

function buildSample(
  title: string,
  company: string,
  overrides: Partial<Application>,
): Application {
  const id = company.replaceAll(' ', '');
  return buildApplication({
    id,
    job: buildJobSummary({ id, title, company }),
    batchId: 'batch-1',
    submittedAt: overrides.state === 'submitted' ? RECENT_TIME : null,
    ...overrides,
  });
}

export const APPLICATIONS = {
  filling: buildSample('Associate UX Designer', 'Lumen Health', {
    state: 'filling',
    filledFields: 7,
  }),
  ready: buildSample('Junior Product Designer', 'Halden Freight', {
    draftCount: 1,
  }),
  unanswered: buildSample('Product Designer II', 'Cobalt Learning', {
    state: 'needs_input',
    filledFields: 10,
    missingCount: 2,
    errorCode: 'missing_values',
    error: 'This form asks something only you can answer.',
  }),
  captcha: buildSample('Graphic Designer I', 'Paperkite Studio', {
    state: 'needs_input',
    errorCode: 'captcha',
    error: "Finish on the employer's site",
  }),
  submitted: buildSample('UX Designer', 'Orchard Mobility', {
    state: 'submitted',
  }),
  unreachable: buildSample('Visual Designer', 'Tidewater', {
    state: 'failed',
    canRetry: true,
    errorCode: 'unreachable',
    error: "We couldn't reach the employer's site. Nothing was sent.",
  }),
  possiblySent: buildSample('UX Researcher', 'Brightline Bank', {
    state: 'failed',
    canRetry: true,
    possiblySent: true,
    errorCode: 'unconfirmed',
    error: 'This may have been sent. Check your e-mail before you try again.',
  }),
};

const FILLED_FIELDS: Partial<ApplicationField>[] = [
  { label: 'Full name', value: 'Maya Okafor', source: 'profile' },
  {
    label: 'Resume',
    value: 'Maya_Okafor_Resume.pdf',
    source: 'profile',
    editable: false,
  },
  { label: 'Authorized to work in the US?', value: 'Yes', source: 'profile' },
  { label: 'Notice period', value: 'Two weeks', source: 'user' },
  {
    label: PROJECT_QUESTION,
    controlType: 'textarea',
    maxLength: 500,
    value: PROJECT_DRAFT,
    source: 'ai_draft',
    evidence: [
      'Redesigned mobile checkout, raising completion by 18%',
      'Built the Figma design system used by 6 teams',
    ],
  },
];

const MISSING_FIELDS = [
  {
    label: 'Earliest start date',
    controlType: 'date',
    options: [],
    problem: 'missing',
  },
  {
    label: 'How often can you travel?',
    controlType: 'select',
    options: ['Never', 'Up to 25%', 'Up to 50%'],
    problem: 'missing',
  },
] satisfies Partial<ApplicationField>[];

export function buildDetail(
  application: Application,
  eventTypes: TimelineEvent['type'][],
): ApplicationDetail {
  const { filledFields, totalFields, missingCount, state } = application;
  return {
    ...application,
    fieldValues: {},
    fields: [...FILLED_FIELDS, ...MISSING_FIELDS.slice(0, missingCount)].map(
      field => buildApplicationField({ ...field, fieldId: field.label }),
    ),
    timeline: eventTypes.map(type => ({
      type,
      occurredAt: RECENT_TIME,
      filledFields,
      totalFields,
      message: null,
    })),
    hasConfirmationScreenshot: state === 'submitted',
  };
}

export const OPEN_QUESTIONS: OpenQuestionList = {
  applicationCount: 1,
  unblockedCount: 1,
  items: MISSING_FIELDS.map(field => ({
    ...field,
    id: field.label,
    fieldKind: 'question',
    maxLength: null,
    multiple: false,
    applicationCount: 1,
    applications: [
      { ...APPLICATIONS.unanswered.job, jobId: APPLICATIONS.unanswered.jobId },
    ],
  })),
};

function buildAnswer(
  questionText: string,
  answer: string,
  overrides: Partial<Answer> = {},
): Answer {
  return {
    id: questionText,
    questionText,
    answer,
    source: 'user',
    scope: 'global',
    scopeLabel: null,
    updatedAt: RECENT_TIME,
    ...overrides,
  };
}

export const ANSWERS = [
  buildAnswer('What is your notice period?', 'Two weeks', { id: 'notice' }),
  buildAnswer(PROJECT_QUESTION, PROJECT_DRAFT, { source: 'ai_draft' }),
  buildAnswer('What are your salary expectations?', '$115,000 a year', {
    scope: 'country',
    scopeLabel: 'United States',
  }),
  buildAnswer(
    'Why do you want to work here?',
    'I like tools that people rely on all day, and dispatch is one of them.',
    {
      scope: 'employer',
      scopeLabel: 'Halden Freight',
    },
  ),
];
