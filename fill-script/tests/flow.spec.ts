import { expect, test } from './support/employerPage';
import { CONTACT_FIELDS, renderInput } from './support/markup';

function renderStep(buttonText: string, header = '') {
  return `${header}<form>${CONTACT_FIELDS}<button type="button">Back</button><button>${buttonText}</button></form>`;
}

/** A form that hides its content on submit, and later shows `responseMarkup`. */
function renderSlowStep(buttonText: string, responseMarkup: string) {
  return `${renderStep(buttonText)}<template>${responseMarkup}</template><script>
    document.forms[0].onsubmit = event => {
      event.preventDefault();
      event.target.innerHTML = '';
      setTimeout(() => (event.target.innerHTML = document.querySelector('template').innerHTML), 200);
    };
  </script>`;
}

const ACTIONS: Record<string, [markup: string, expected: string]> = {
  '"Submit"': [renderStep('Submit'), 'submit'],
  '"Bewerbung absenden"': [renderStep('Bewerbung absenden'), 'submit'],
  '"Apply" below the fields': [
    renderStep('Apply', '<a href="#form">Apply</a>'),
    'submit',
  ],
  '"Submit" on a review step': [
    '<h2>Review your application</h2><button>Submit</button>',
    'submit',
  ],
  '"Apply" on a review step': [
    '<h2>Review your application</h2><button>Apply</button>',
    'submit',
  ],
  '"Next"': [renderStep('Next'), 'advance'],
  '"Review"': [renderStep('Review'), 'advance'],
  '"Continue" before the last step': [
    renderStep('Continue', '<p>Step 1 of 3</p>'),
    'advance',
  ],
  '"Continue" under a step list': [
    renderStep('Continue', '<ol><li aria-current="step">You<li>Questions</ol>'),
    'advance',
  ],
  '"Continue" with no sign of more steps': [
    renderStep('Continue'),
    'ambiguous',
  ],
  '"Next" on the last step': [
    renderStep('Next', '<p>Step 3 of 3</p>'),
    'ambiguous',
  ],
  '"Next" that is said to send': [
    renderStep('Next', '<p>Pressing Next will submit your application.</p>'),
    'ambiguous',
  ],
  '"Submit" before the last step': [
    renderStep('Submit', '<p>Step 1 of 3</p>'),
    'ambiguous',
  ],
  '"Review and submit"': [renderStep('Review and submit'), 'ambiguous'],
  '"Review and apply"': [renderStep('Review and apply'), 'ambiguous'],
  '"Submit" around a nested form': [
    `<form id="inner">${CONTACT_FIELDS}</form><form id="outer"><button>Submit</button></form>
    <script>outer.prepend(inner)</script>`,
    'submit',
  ],
  'an unknown text': [renderStep('Count me in'), 'ambiguous'],
  '"Apply with LinkedIn"': ['<button>Apply with LinkedIn</button>', 'none'],
};

for (const [description, [markup, expected]] of Object.entries(ACTIONS)) {
  test(`the next action of ${description} is ${expected}`, async ({
    employer,
  }) => {
    await employer.open(markup);

    expect((await employer.call('inspectPage')).nextAction).toBe(expected);
  });
}

for (const [method, buttonText] of [
  ['advanceStep', 'Submit'],
  ['advanceStep', 'Continue'],
  ['openApplication', 'Apply'],
  ['submitForm', 'Next'],
] as const) {
  test(`${method} does not press "${buttonText}" on a form`, async ({
    employer,
  }) => {
    await employer.open(renderSlowStep(buttonText, ''));

    const wasPressed = await employer.call(method);

    expect(wasPressed).toBe(false);
    await expect(employer.page.getByLabel('Email')).toBeVisible();
  });
}

test.describe('waitForStablePage', () => {
  test('waits for a form that renders late', async ({ employer }) => {
    await employer.open(`<p>Loading...</p><template>${renderStep('Submit')}</template>
      <script>setTimeout(() => (document.body.innerHTML = document.querySelector('template').innerHTML), 300)</script>`);

    expect(await employer.call('waitForStablePage')).toMatchObject({
      state: 'form',
    });
  });

  test('waits for the next step', async ({ employer }) => {
    await employer.open(
      renderSlowStep('Next', `${renderInput('Salary')}<button>Submit</button>`),
    );

    await employer.call('advanceStep');

    expect(await employer.call('waitForStablePage')).toMatchObject({
      fields: [{ label: 'Salary' }],
      nextAction: 'submit',
    });
  });

  test('waits for the confirmation', async ({ employer }) => {
    await employer.open(renderSlowStep('Submit', '<h2>Application sent</h2>'));

    await employer.call('submitForm');

    expect(await employer.call('waitForStablePage')).toMatchObject({
      state: 'confirmation',
    });
  });

  test('sees a confirmation beside a form that stays', async ({ employer }) => {
    await employer.open(
      renderSlowStep(
        'Submit',
        `${CONTACT_FIELDS}<button>Submit</button><p>Your application has been sent.</p>`,
      ),
    );

    await employer.call('submitForm');

    expect(await employer.call('waitForStablePage')).toMatchObject({
      state: 'confirmation',
    });
  });

  test('reports no rejection when a sent form flags its emptied fields', async ({
    employer,
  }) => {
    const response = `${CONTACT_FIELDS}<p class="error">Email is required</p><p>Your application has been sent.</p>`;
    await employer.open(renderSlowStep('Submit', response));

    await employer.call('submitForm');
    await employer.page.locator('.error').waitFor();

    expect(await employer.call('inspectPage')).toMatchObject({
      validationErrors: [],
    });
  });

  test('ties a validation error to its field', async ({ employer }) => {
    const response = `${renderInput('Full name')}<div>${renderInput('Email')}<p class="field-error">Unknown domain</p></div><button>Submit</button>`;
    await employer.open(renderSlowStep('Submit', response));

    await employer.call('submitForm');

    expect((await employer.call('waitForStablePage')).validationErrors).toEqual(
      [
        {
          fieldId: await employer.findFieldId('Email'),
          message: 'Unknown domain',
        },
      ],
    );
  });

  test('reports no confirmation when the page never answers', async ({
    employer,
  }) => {
    await employer.open(renderSlowStep('Submit', ''));

    await employer.call('submitForm');

    expect(
      await employer.call('waitForStablePage', { timeoutMs: 300 }),
    ).toMatchObject({ state: 'no_form' });
  });
});

test('openApplication keeps a new-window link in the same tab', async ({
  employer,
}) => {
  await employer.open('<a href="/form" target="_blank">Apply for this job</a>');

  await employer.page.evaluate(() =>
    setTimeout(window.FillScript.openApplication),
  );

  await expect(employer.page).toHaveURL(/\/form$/);
});

test('dismissCookieDialog declines optional cookies', async ({ employer }) => {
  await employer.open(`<div role="dialog" onclick="document.title = event.target.textContent">
    We use cookies. <button>Accept all</button><button>Reject all</button></div>`);

  await employer.call('dismissCookieDialog');

  expect(await employer.page.title()).toBe('Reject all');
});

test('dismissCookieDialog accepts no other agreement', async ({ employer }) => {
  await employer.open(
    '<div role="dialog">Do you accept a background check? <button>Accept</button></div>',
  );

  expect(await employer.call('dismissCookieDialog')).toBe(false);
});
