import { launchAutofill, pressSubmit } from '../../../e2e/support/applyScreen';
import { recordUsage } from '../../../e2e/support/usage';
import { ErrorResponse, PASSTHROUGH, PENDING, SERVER_ERROR } from '../apiStubs';
import {
  captureScene,
  defineFlows,
  goOffline,
  lengthenText,
  pressClose,
  pressControl,
  stubApi,
  type Step,
} from '../steps';

const CONFLICTS = [
  { code: 'job_closed', title: 'This job has closed' },
  { code: 'already_submitted', title: "You've already applied" },
  { code: 'being_submitted', title: 'This one is being sent' },
];

function openForm(formType: string): Step {
  return ({ page, user }) => launchAutofill(page, user, formType);
}

const exhaustAiAllowance: Step = ({ user }) =>
  recordUsage(user, { aiApplicationCount: 15 });
const submitForm: Step = ({ page }) => pressSubmit(page);

defineFlows('apply', {
  'form with a draft': [
    stubApi({ 'POST /fill-sessions': PENDING }),
    openForm('open-question'),
    captureScene('loading', /^Close$/),
    stubApi({ 'POST /fill-sessions': SERVER_ERROR }),
    captureScene('error', 'Try again'),
    stubApi({ 'POST /fill-sessions': PASSTHROUGH }),
    captureScene('filled', '1 AI draft'),
    pressControl('1 AI draft'),
    captureScene('draft', 'Use this answer'),
    stubApi({ 'POST /ai/draft': PENDING }),
    pressControl('Another example'),
    captureScene('draft-loading', 'Loading'),
    stubApi({ 'POST /ai/draft': SERVER_ERROR }),
    captureScene('draft-error', 'Something went wrong'),
    pressClose,
    submitForm,
    captureScene('submitted', 'Application sent'),
  ],
  'form with questions': [
    openForm('screening'),
    captureScene('needs-input', '2 need you'),
    goOffline,
    captureScene('offline', 'Offline'),
  ],
  'capped plan': [
    exhaustAiAllowance,
    openForm('open-question'),
    captureScene('capped', 'No free AI drafts left'),
  ],
  'form on another site': [
    openForm('embedded'),
    captureScene('other-site', 'This form is on another site'),
  ],
  'login wall': [
    openForm('login'),
    captureScene('login-wall', 'Sign in to continue'),
  ],
  'closed posting': [
    openForm('closed'),
    captureScene('closed-page', 'This job has closed'),
  ],
  captcha: [
    openForm('submit-captcha'),
    submitForm,
    captureScene('captcha', "Show that you're human"),
  ],
  'e-mailed code': [
    openForm('emailed-code'),
    submitForm,
    captureScene('emailed-code', 'The employer sent you a code'),
  ],
  'long text': [
    lengthenText,
    openForm('captcha'),
    captureScene('long-text', 'The robot check'),
  ],
  'no confirmation': [
    openForm('misleading-text'),
    submitForm,
    captureScene('unconfirmed', 'No confirmation yet'),
    pressClose,
    captureScene('confirm-close', 'Close without a confirmation?'),
    pressControl('Close the form'),
    pressControl(/^Autofill$/),
    captureScene('possibly-sent', 'This may have been sent'),
    ...CONFLICTS.flatMap(({ code, title }) => [
      pressClose,
      stubApi({ 'POST /fill-sessions': new ErrorResponse(409, code, title) }),
      pressControl(/^Autofill$/),
      captureScene(code.replace('_', '-'), title),
    ]),
  ],
});
