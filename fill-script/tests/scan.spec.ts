import { expect, SCRIPT_PATH, test } from './support/employerPage';
import {
  CONTACT_FIELDS,
  renderChoices,
  renderInput,
  renderInputs,
  renderSelect,
} from './support/markup';

test.describe('reads the label from', () => {
  const LAYOUTS = {
    'a label element': '<label for="a">Shoe size</label><input id="a">',
    'aria-labelledby':
      '<b id="a">Shoe</b> <b id="b">size</b><input aria-labelledby="a b">',
    'aria-label': '<input aria-label="Shoe size">',
    'a placeholder under a form heading':
      '<h2>Join us</h2><input placeholder="Shoe size">',
    'a preceding heading': '<h3>Shoe size</h3><input placeholder="Type here">',
    'bare text': 'Shoe size: <input><br>',
    'the first text of its wrapper':
      '<div><div>Shoe size</div><small>For boots</small><input></div>',
    'a floating label after the input':
      '<div><input><label>Shoe size</label></div>',
    'the previous table cell':
      '<table><tr><td>Shoe size</td><td><input></td></tr></table>',
    'a label that holds an error':
      '<label>Shoe size <span class="error">Too big</span><input></label>',
  };
  for (const [layout, markup] of Object.entries(LAYOUTS)) {
    test(layout, async ({ employer }) => {
      await employer.openForm(markup + CONTACT_FIELDS);

      const [field] = await employer.call('scanForm');

      expect(field).toMatchObject({ label: 'Shoe size', required: false });
    });
  }
});

test.describe('detects a required field by', () => {
  const MARKERS = {
    'its attribute': renderInput('City', 'required'),
    'aria-required': renderInput('City', 'aria-required="true"'),
    'a heavy asterisk': renderInput('City ✱'),
    'a translated note': renderInput('City (erforderlich)'),
    'a class on the label':
      '<label for="a" class="title_required_x1">City</label><input id="a">',
    'an asterisk drawn by CSS':
      '<style>.x::after{content:"*"}</style><label for="a" class="x">City</label><input id="a">',
    'an asterisk beside the label':
      '<div><b>*</b><span id="a">City</span><input aria-labelledby="a"></div>',
  };
  for (const [marker, markup] of Object.entries(MARKERS)) {
    test(marker, async ({ employer }) => {
      await employer.openForm(markup + CONTACT_FIELDS);

      const fields = await employer.call('scanForm');

      expect(fields.filter(field => field.required)).toMatchObject([
        { label: 'City' },
      ]);
    });
  }
});

test.describe('ignores', () => {
  const NON_FIELDS = {
    'a password': renderInput('Password', 'type="password"'),
    'a revealed password': renderInput('Confirm password'),
    'a one-time code': renderInput('Verification code'),
    'an off-screen honeypot': renderInput(
      'Website',
      'style="position:absolute;left:-9999px"',
    ),
    'a transparent honeypot': `<div style="opacity:0">${renderInput('Website')}</div>`,
    'a collapsed honeypot': `<div style="height:0;overflow:hidden">${renderInput('Website')}</div>`,
    'a honeypot outside the tab order': renderInput(
      'Phone',
      'tabindex="-1" autocomplete="off"',
    ),
    'a honeypot that announces itself':
      '<div><label>Phone <input></label><p>Humans leave this box empty.</p></div>',
    'a hidden question': `<div hidden>${renderInput('Phone')}${renderInput('CV', 'type="file"')}</div>`,
    'a read-only input': renderInput('Link to this job', 'readonly'),
    'a resume parser':
      '<div><h3>Autofill from your CV</h3><input type="file"></div>',
    'the inside of a captcha frame':
      '<iframe title="reCAPTCHA" srcdoc="<label><input type=checkbox> Tick</label>"></iframe>',
  };
  for (const [description, markup] of Object.entries(NON_FIELDS)) {
    test(description, async ({ employer }) => {
      await employer.openForm(markup + CONTACT_FIELDS);

      expect(await employer.scanKinds()).toEqual(['full_name', 'email']);
    });
  }

  test('the other forms on the page', async ({ employer }) => {
    await employer.open(`
      <nav>${renderInput('Location')}</nav>
      <form>${CONTACT_FIELDS}</form>
      <form>${renderInputs('First name', 'Last name', 'Email')}<button>Subscribe</button></form>`);

    expect(await employer.scanKinds()).toEqual(['full_name', 'email']);
  });
});

test('a radio group is one field with its options', async ({ employer }) => {
  await employer.openForm(
    renderChoices('radio', 'Can you drive?', ['Yes', 'No']),
  );

  expect(await employer.call('scanForm')).toMatchObject([
    { label: 'Can you drive?', controlType: 'radio', options: ['Yes', 'No'] },
  ]);
});

test('checkboxes with distinct names are grouped by their question', async ({
  employer,
}) => {
  const renderBox = (name: string) =>
    `<input type="checkbox" name="${name}"> ${name}<br>`;
  await employer.openForm(`
    <p>Which shifts?</p>${renderBox('Day')}${renderBox('Night')}
    <p>Which sites?</p>${renderBox('North')}${renderBox('South')}`);

  expect(await employer.call('scanForm')).toMatchObject([
    { label: 'Which shifts?', options: ['Day', 'Night'], multiple: true },
    { label: 'Which sites?', options: ['North', 'South'], multiple: true },
  ]);
});

test('neighboring consent checkboxes stay separate fields', async ({
  employer,
}) => {
  await employer.openForm(`
    <label><input type="checkbox"> I accept the privacy policy</label>
    <label><input type="checkbox"> Add me to the talent pool</label>`);

  expect(await employer.scanKinds()).toEqual(['consent', 'consent']);
});

test('each row of a radio matrix is a question', async ({ employer }) => {
  const renderRow = (skill: string) =>
    `<tr><td>${skill}</td><td><input type="radio" name="${skill}"></td><td><input type="radio" name="${skill}"></td></tr>`;
  await employer.openForm(
    `<table><tr><th></th><th>Basic</th><th>Fluent</th></tr>${renderRow('French')}${renderRow('Dutch')}</table>`,
  );

  expect(await employer.call('scanForm')).toMatchObject([
    { label: 'French', options: ['Basic', 'Fluent'] },
    { label: 'Dutch', options: ['Basic', 'Fluent'] },
  ]);
});

test('reads a slotted label inside a shadow root, with no form element', async ({
  employer,
}) => {
  await employer.open(`
    <text-field>
      <template shadowrootmode="open"><label for="a"><slot></slot></label><input id="a"></template>
      Last name
    </text-field>`);

  await employer.fill({ 'Last name': 'Rivera' });

  await expect(employer.page.locator('input')).toHaveValue('Rivera');
});

test('fills a form inside a same-origin frame', async ({ employer }) => {
  await employer.open(`<iframe srcdoc="${renderInput('Last name')}"></iframe>`);

  await employer.fill({ 'Last name': 'Rivera' });

  await expect(
    employer.page.frameLocator('iframe').locator('input'),
  ).toHaveValue('Rivera');
});

test('a field ID survives generated attributes and a new field above it', async ({
  employer,
}) => {
  await employer.openForm(renderInput('Notice period', 'id="a1" name="a1"'));
  const firstId = await employer.findFieldId('Notice period');

  await employer.openForm(
    renderInput('Salary') + renderInput('Notice period', 'id="b2" name="b2"'),
  );

  expect(await employer.findFieldId('Notice period')).toBe(firstId);
});

test('a follow-up keeps its ID when an identical one appears above it', async ({
  employer,
}) => {
  const followUp = renderInput('If yes, please explain');
  const [firstQuestion, secondQuestion] = [
    'Ever dismissed?',
    'Any relatives here?',
  ].map(label => renderSelect(label, ['Yes', 'No']));
  await employer.openForm(firstQuestion + secondQuestion + followUp);
  const expectedId = await employer.findFieldId('If yes, please explain');

  await employer.openForm(firstQuestion + followUp + secondQuestion + followUp);

  expect((await employer.call('scanForm'))[3].fieldId).toBe(expectedId);
});

test('a second scan finds a field that CSS alone has revealed', async ({
  employer,
}) => {
  await employer.openForm(
    `<style>p { display: none } :checked ~ p { display: block }</style><input type="checkbox" aria-label="Call me">${renderInput('Phone')}`,
  );
  await employer.call('scanForm');

  await employer.page.getByRole('checkbox').check();

  expect(await employer.scanKinds()).toEqual(['question', 'phone']);
});

test('a second scan reads a label that changed inside a shadow root', async ({
  employer,
}) => {
  await employer.open(
    '<div><template shadowrootmode="open"><label for="a">City</label><input id="a"></template></div>',
  );
  await employer.call('scanForm');

  await employer.page
    .locator('label')
    .evaluate(label => label.replaceChildren('Phone'));

  expect(await employer.scanKinds()).toEqual(['phone']);
});

test('evaluating the script again changes nothing', async ({ employer }) => {
  await employer.openForm(CONTACT_FIELDS);
  const firstInstance = await employer.page.evaluateHandle(
    () => window.FillScript,
  );

  await employer.page.addScriptTag({ path: SCRIPT_PATH });

  expect(
    await firstInstance.evaluate(instance => instance === window.FillScript),
  ).toBe(true);
});
