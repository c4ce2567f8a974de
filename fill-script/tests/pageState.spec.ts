import type { PageSnapshot } from '../src/types';
import { expect, test } from './support/employerPage';
import {
  CONTACT_FIELDS,
  renderInput,
  renderInputs,
  renderSelect,
} from './support/markup';

const FORM = `<form>${CONTACT_FIELDS}<button>Submit application</button></form>`;
const PASSWORD = renderInput('Password', 'type="password"');
const APPLY_LINK = '<a href="/form">Apply now</a>';
const CHECKBOX_CAPTCHA =
  '<iframe src="https://captcha.test/recaptcha/anchor?size=normal" height="78"></iframe>';

const PAGES: Record<string, [markup: string, expected: Partial<PageSnapshot>]> =
  {
    'a confirmation': [
      '<h1>Thanks for applying!</h1>',
      { state: 'confirmation' },
    ],
    'a German confirmation': [
      '<p>Ihre Bewerbung ist bei uns eingegangen.</p>',
      { state: 'confirmation' },
    ],
    'a French confirmation': [
      '<p>Votre candidature a bien été envoyée.</p>',
      { state: 'confirmation' },
    ],
    'a confirmation with a later condition': [
      '<p>We received your application and will call if it fits.</p>',
      { state: 'confirmation' },
    ],
    'a hidden confirmation': [
      `<p hidden>Application submitted</p>${APPLY_LINK}`,
      { state: 'no_form' },
    ],
    'a promise of a confirmation': [
      '<p>Once your application has been received, we will write.</p>',
      { state: 'no_form' },
    ],
    'a negated confirmation': [
      '<p>Your application has not been sent.</p>',
      { state: 'no_form' },
    ],
    'a description that thanks applicants': [
      `<p>Thank you for applying.</p>${APPLY_LINK}`,
      { state: 'no_form', nextAction: 'apply' },
    ],
    'a form that thanks applicants': [
      `<p>Thank you for applying.</p>${FORM}`,
      { state: 'form', confirmationMessages: ['Thank you for applying.'] },
    ],
    'a closed posting with a job search': [
      `<p>This role is no longer available.</p>${renderInput('Search')}${renderSelect('Team', ['Sales', 'Legal'])}`,
      { state: 'closed', fields: [] },
    ],
    'a posting that is open until filled': [
      `<p>Open until the position has been filled.</p>${APPLY_LINK}`,
      { state: 'no_form' },
    ],
    'a description with a contact form': [
      `${APPLY_LINK}<h2>Contact us</h2><form>${CONTACT_FIELDS}<button>Send</button></form>`,
      { state: 'no_form', nextAction: 'apply' },
    ],
    'a sign-in page': [
      `<form>${renderInput('Email')}${PASSWORD}<button>Sign in</button></form>`,
      { state: 'login_wall' },
    ],
    'a sign-in page with a guest link': [
      `${PASSWORD}<a href="/guest">Apply as a guest</a>`,
      { state: 'login_wall', nextAction: 'apply' },
    ],
    'an account form': [
      `<form>${renderInputs('First name', 'Email', 'Phone')}${PASSWORD}<button>Create account</button></form>`,
      { state: 'login_wall' },
    ],
    'an e-mail step': [
      `<form>${renderInput('Email')}<button>Next</button></form>`,
      { state: 'login_wall' },
    ],
    'an application that also sets a password': [
      `<form>${CONTACT_FIELDS}${PASSWORD}${renderInput('CV', 'type="file"')}</form>`,
      { state: 'form' },
    ],
    'a request for an e-mailed code': [
      `<p>Check your inbox.</p>${renderInput('Security code')}`,
      { asksForEmailedCode: true },
    ],
    'a form with no cookie dialog and no rows to add': [
      FORM,
      { hasCookieDialog: false, hasRepeatedSection: false },
    ],
    'a form under a cookie dialog': [
      `${FORM}<div role="dialog">We use cookies. <button>Reject all</button></div>`,
      { hasCookieDialog: true },
    ],
    'a form with a button that adds rows': [
      `<form>${CONTACT_FIELDS}<button type="button">Add education</button></form>`,
      { hasRepeatedSection: true },
    ],
    'a bot check': ['<h1>Verify that you are human</h1>', { state: 'captcha' }],
    'a form with a checkbox captcha': [
      FORM + CHECKBOX_CAPTCHA,
      { state: 'form', hasVisibleCaptcha: true },
    ],
    'a form with a passed captcha': [
      `${FORM}${CHECKBOX_CAPTCHA}<textarea hidden name="g-recaptcha-response">token</textarea>`,
      { hasVisibleCaptcha: false },
    ],
    'a form with an invisible captcha': [
      `${FORM}${CHECKBOX_CAPTCHA.replace('normal', 'invisible')}<iframe title="hCaptcha challenge" height="500" style="visibility:hidden"></iframe>`,
      { state: 'form', hasVisibleCaptcha: false },
    ],
    'a form under a captcha puzzle': [
      `${FORM}<iframe title="hCaptcha challenge" height="500"></iframe>`,
      { state: 'captcha' },
    ],
    'a form embedded from another origin': [
      '<iframe src="https://video.test/intro"></iframe><iframe src="https://ats.test/embed/job?id=1"></iframe>',
      { state: 'no_form', embeddedFormUrl: 'https://ats.test/embed/job?id=1' },
    ],
    'a form with a server error, which is no rejection': [
      `<p role="alert">Something went wrong.</p>${FORM}`,
      { validationErrors: [] },
    ],
  };

for (const [description, [markup, expected]] of Object.entries(PAGES)) {
  test(`recognizes ${description}`, async ({ employer }) => {
    await employer.open(markup);

    expect(await employer.call('inspectPage')).toMatchObject(expected);
  });
}
