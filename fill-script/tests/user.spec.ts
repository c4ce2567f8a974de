import { expect, test } from './support/employerPage';
import { CONTACT_FIELDS, renderChoices, renderInput } from './support/markup';

const PRETICKED_CONSENT =
  '<label><input type="checkbox" name="answer" checked> I agree to marketing</label>';
const STAY_ON_PAGE = `<script>addEventListener('submit', event => event.preventDefault())</script>`;

test.describe('existing values', () => {
  test('text that the user typed is kept', async ({ employer }) => {
    await employer.openForm(CONTACT_FIELDS);
    await employer.page.getByLabel('Full name').fill('Annie R');

    const statuses = await employer.fill({
      'Full name': 'Ana Rivera',
      Email: 'ana@example.com',
    });

    expect(statuses).toEqual(['skipped', 'filled']);
    expect(await employer.readPayload()).toEqual({
      name: 'Annie R',
      email: 'ana@example.com',
    });
  });

  test('a field that the user cleared stays empty', async ({ employer }) => {
    await employer.openForm(CONTACT_FIELDS);
    await employer.fill({ Email: 'ana@example.com' });
    await employer.page.getByLabel('Email').clear();

    expect(await employer.fill({ Email: 'ana@example.com' })).toEqual([
      'skipped',
    ]);
  });

  test('an option that the user chose is kept', async ({ employer }) => {
    await employer.openForm(
      renderChoices('radio', 'Can you drive?', ['Yes', 'No']),
    );
    await employer.page.getByText('No').click();

    await employer.fill({ 'Can you drive?': 'Yes' });

    expect(await employer.readPayload()).toEqual({ answer: 'No' });
  });

  test("overwrite replaces the user's text", async ({ employer }) => {
    await employer.openForm(CONTACT_FIELDS);
    await employer.page.getByLabel('Full name').fill('Annie R');

    await employer.fill({ 'Full name': 'Ana Rivera' }, { overwrite: true });

    expect(await employer.readPayload()).toMatchObject({ name: 'Ana Rivera' });
  });

  test('an option that the page preselected is replaced', async ({
    employer,
  }) => {
    await employer.openForm(
      '<label>Country <select name="answer"><option>Albania<option>Chile</select></label>',
    );

    await employer.fill({ Country: 'Chile' });

    expect(await employer.readPayload()).toEqual({ answer: 'Chile' });
  });

  test('a pre-ticked consent is reported as a default of the page', async ({
    employer,
  }) => {
    await employer.openForm(PRETICKED_CONSENT);

    expect(Object.values(await employer.call('readValues'))).toEqual([
      { value: 'Yes', origin: 'page' },
    ]);
  });

  test('an empty value with overwrite clears a default', async ({
    employer,
  }) => {
    await employer.openForm(PRETICKED_CONSENT);

    await employer.fill({ 'I agree to marketing': '' }, { overwrite: true });

    expect(await employer.readPayload()).toEqual({});
  });
});

test.describe('watchPage', () => {
  test("reports the user's finished answer and not the script's", async ({
    employer,
  }) => {
    await employer.openForm(CONTACT_FIELDS + renderInput('Notice period'));
    await employer.watch();
    await employer.fill({ Email: 'ana@example.com' });

    await employer.page
      .getByLabel('Notice period')
      .pressSequentially('Two weeks');
    await employer.page.keyboard.press('Tab');

    await expect
      .poll(() => employer.listEvents('field_edited'))
      .toMatchObject([
        { field: { label: 'Notice period' }, value: 'Two weeks' },
      ]);
  });

  test('never reports a password', async ({ employer }) => {
    await employer.openForm(
      CONTACT_FIELDS +
        renderInput('Password', 'type="password"') +
        STAY_ON_PAGE,
    );
    await employer.watch();

    await employer.page.getByLabel('Password').fill('open-sesame');
    await employer.page.getByRole('button').click();

    expect(await employer.listEvents('submit_pressed')).toHaveLength(1);
    expect(
      await employer.page.evaluate(() => JSON.stringify(window.pageEvents)),
    ).not.toContain('open-sesame');
  });

  test('reports a submit by the Enter key once, with the last answer', async ({
    employer,
  }) => {
    await employer.openForm(CONTACT_FIELDS + STAY_ON_PAGE);
    await employer.watch();

    await employer.page.getByLabel('Email').fill('ana@example.com');
    await employer.page.keyboard.press('Enter');

    expect(await employer.listEvents('submit_pressed')).toMatchObject([
      { isAmbiguous: false },
    ]);
    expect(await employer.listEvents('field_edited')).toMatchObject([
      { value: 'ana@example.com' },
    ]);
  });

  test('reports a press that validation stopped', async ({ employer }) => {
    await employer.openForm(CONTACT_FIELDS + renderInput('Phone', 'required'));
    await employer.watch();

    await employer.page.getByRole('button').click();

    await expect
      .poll(() => employer.listEvents('submit_rejected'))
      .toMatchObject([
        {
          validationErrors: [{ fieldId: await employer.findFieldId('Phone') }],
        },
      ]);
  });

  test('reports the form that appears after sign-in', async ({ employer }) => {
    await employer.open(
      `<form>${renderInput('Password', 'type="password"')}</form>`,
    );
    await employer.watch();

    await employer.page
      .locator('form')
      .evaluate((form, markup) => (form.innerHTML = markup), CONTACT_FIELDS);

    await expect
      .poll(() => employer.listEvents('page_changed'))
      .toMatchObject([{ snapshot: { state: 'form' } }]);
  });
});

test('markFields replaces the earlier marks', async ({ employer }) => {
  await employer.openForm(CONTACT_FIELDS);
  await employer.call('markFields', {
    [await employer.findFieldId('Full name')]: 'filled',
  });

  await employer.call('markFields', {
    [await employer.findFieldId('Email')]: 'missing',
  });

  await expect(employer.page.getByLabel('Full name')).toHaveCSS(
    'outline-style',
    'none',
  );
  await expect(employer.page.getByLabel('Email')).toHaveCSS(
    'outline-style',
    'dashed',
  );
});

test('revealField scrolls to a field without focusing it', async ({
  employer,
}) => {
  await employer.openForm(`<div style="height:3000px"></div>${CONTACT_FIELDS}`);

  await employer.call('revealField', await employer.findFieldId('Email'));

  await expect(employer.page.getByLabel('Email')).toBeInViewport();
  await expect(employer.page.getByLabel('Email')).not.toBeFocused();
});
