import type { Application, TimelineEvent } from '../../../src/api/generated';
import { buildApplicationPage } from '../../../src/testing/queueFactories';
import { PASSTHROUGH, PENDING, SERVER_ERROR } from '../apiStubs';
import { APPLICATIONS, buildDetail, OPEN_QUESTIONS } from '../sampleData';
import {
  captureScene,
  defineFlows,
  goBack,
  goOffline,
  launchSignedIn,
  lengthenText,
  openTab,
  pressClose,
  pressControl,
  scrollToText,
  stubApi,
  type Step,
} from '../steps';

const QUEUE_PAGE = buildApplicationPage(Object.values(APPLICATIONS));
const QUEUE_STUBS = {
  'GET /applications': {
    ...QUEUE_PAGE,
    counts: { ...QUEUE_PAGE.counts, submitted: 23 },
  },
  'GET /open-questions': OPEN_QUESTIONS,
};
const APPLICATION_WITHOUT_RESUME: Application = {
  ...APPLICATIONS.unanswered,
  errorCode: 'missing_resume',
  error: 'This form needs your resume. Add it in Profile.',
};

const openQueue = [launchSignedIn, openTab('Queue')];

const queueJob: Step = async ({ user }) =>
  user.queueJob(await user.addJob('open-question'));

function openApplication(
  application: Application,
  eventTypes: TimelineEvent['type'][],
) {
  return [
    stubApi({
      [`GET /applications/${application.id}`]: buildDetail(
        application,
        eventTypes,
      ),
    }),
    pressControl(application.job.company),
  ];
}

defineFlows('queue', {
  'empty queue': [
    stubApi({ 'GET /applications': PENDING }),
    ...openQueue,
    captureScene('list-loading', 'Loading'),
    stubApi({ 'GET /applications': SERVER_ERROR }),
    captureScene('list-error', "That didn't load"),
    stubApi({ 'GET /applications': PASSTHROUGH }),
    captureScene('list-empty', 'Queue a job'),
    goOffline,
    captureScene('list-offline', 'Offline'),
    openTab('Jobs'),
    pressControl(/^Apply to/),
    openTab('Queue'),
    captureScene('list-outbox', 'Joins your queue'),
  ],
  'full queue': [
    stubApi(QUEUE_STUBS),
    ...openQueue,
    captureScene('list', 'Let the app submit'),
    scrollToText('Paperkite Studio'),
    captureScene('list-needs-input', 'Answer now'),
    scrollToText('Brightline Bank'),
    captureScene('list-failed', 'Send again'),
    pressControl('Send again'),
    captureScene('confirm-resend', 'They may already have it'),
    pressClose,
    pressControl('It was sent'),
    captureScene('confirm-mark-sent', 'Mark as submitted?'),
    pressClose,
    pressControl('answers unblock'),
    captureScene('open-questions', 'We never guess these'),
    stubApi({ 'GET /open-questions': PASSTHROUGH }),
    captureScene('open-questions-empty', 'All answered'),
  ],
  'long text': [
    stubApi(QUEUE_STUBS),
    lengthenText,
    ...openQueue,
    captureScene('list-long-text', 'Let the app submit'),
    goOffline,
    pressControl('answers unblock'),
    captureScene('open-questions-offline', 'We never guess these'),
    goBack,
    pressControl('Senior Principal'),
    captureScene('application-offline', 'No connection'),
  ],
  'unsent applications': [
    stubApi(QUEUE_STUBS),
    ...openQueue,
    ...openApplication(APPLICATIONS.ready, ['queued', 'filled']),
    captureScene('application-ready', 'What will be sent'),
    pressControl('Tell us about a project'),
    captureScene('answer-draft', 'Use this answer'),
    pressClose,
    pressControl('Remove from queue'),
    captureScene('confirm-remove', 'Remove from your queue?'),
    pressClose,
    goBack,
    ...openApplication(APPLICATIONS.possiblySent, [
      'queued',
      'filled',
      'submit_pressed_by_app',
    ]),
    captureScene('application-possibly-sent', 'What was filled in'),
    goBack,
    ...openApplication(APPLICATIONS.unanswered, ['queued', 'needs_input']),
    captureScene('application-needs-input', 'Needs your answer'),
    pressControl('Answer now'),
    captureScene('answer-date', 'In 2 weeks'),
    pressControl('Next question'),
    captureScene('answer-choice', 'Up to 25%'),
    goOffline,
    captureScene('answer-offline', "You're offline"),
  ],
  'missing resume': [
    stubApi({
      'GET /applications': buildApplicationPage([APPLICATION_WITHOUT_RESUME]),
      'GET /open-questions': { ...OPEN_QUESTIONS, unblockedCount: 0 },
      'GET /resume': PENDING,
    }),
    ...openQueue,
    captureScene('list-missing-resume', 'questions need your answer'),
    pressControl('Add your resume'),
    captureScene('resume-loading', 'Loading'),
    stubApi({ 'GET /resume': SERVER_ERROR }),
    captureScene('resume-error', "That didn't load"),
  ],
  'submitted application': [
    queueJob,
    stubApi({
      'GET /applications/:id': PENDING,
      'GET /applications/:id/confirmation': PENDING,
    }),
    ...openQueue,
    pressControl('Let the app submit'),
    pressControl(/Submitted \d/),
    captureScene('application-loading', 'Loading'),
    stubApi({ 'GET /applications/:id': SERVER_ERROR }),
    captureScene('application-error', "That didn't load"),
    stubApi({ 'GET /applications/:id': PASSTHROUGH }),
    captureScene('application-submitted', 'What was sent'),
    pressControl('Confirmation page'),
    captureScene('confirmation-loading', 'Loading'),
    stubApi({ 'GET /applications/:id/confirmation': SERVER_ERROR }),
    captureScene('confirmation-error', "That didn't load"),
    stubApi({ 'GET /applications/:id/confirmation': PASSTHROUGH }),
    captureScene('confirmation', 'Screenshot of'),
    goBack,
    goBack,
    pressControl('Failed', 'checkbox'),
    captureScene('group-empty', 'Nothing has failed'),
  ],
});
