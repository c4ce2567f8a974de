import { expect, test } from './support/employerPage';
import { CONTACT_FIELDS, renderInput, renderInputs } from './support/markup';

function renderSection(title: string, rowMarkup: string, buttonText: string) {
  return `<section><h3>${title}</h3><template><div>${rowMarkup}</div></template>
    <button onclick="this.before(parentNode.querySelector('template').content.cloneNode(true))">${buttonText}</button></section>`;
}

const SECTIONS =
  renderSection(
    'Work experience',
    renderInputs('Company', 'Title'),
    'Add another',
  ) +
  renderSection(
    'Ausbildung',
    renderInputs('Hochschule'),
    'Ausbildung hinzufügen',
  );

const EDITOR_SECTION = renderSection(
  'Education',
  `${renderInput('School', 'name="school" required')}<button type="button">Cancel</button>
  <button type="button" onclick="parentNode.outerHTML = '<output>' + form.school.value + '</output>'">Save</button>`,
  '+ Add',
);

test('adds rows to each section and numbers them', async ({ employer }) => {
  await employer.openForm(SECTIONS);

  await employer.call('addEntries', { work: 2, education: 1 });

  expect(await employer.call('scanForm')).toMatchObject([
    { fieldKind: 'work_company', entryIndex: 0 },
    { fieldKind: 'work_title', entryIndex: 0 },
    { fieldKind: 'work_company', entryIndex: 1 },
    { fieldKind: 'work_title', entryIndex: 1 },
    { fieldKind: 'education_school', entryIndex: 0 },
  ]);
});

test('adds no row that already exists', async ({ employer }) => {
  await employer.openForm(SECTIONS);
  await employer.call('addEntries', { work: 1, education: 0 });

  const counts = await employer.call('addEntries', { work: 1, education: 0 });

  expect(counts).toEqual({ work: 1, education: 0 });
});

test('leaves the "Add" button of another section alone', async ({
  employer,
}) => {
  await employer.openForm(
    CONTACT_FIELDS +
      renderSection('References', renderInputs('Company'), 'Add another'),
  );

  await employer.call('addEntries', { work: 2, education: 2 });

  expect(await employer.scanKinds()).toEqual(['full_name', 'email']);
});

test('saves each inline editor and opens the next', async ({ employer }) => {
  await employer.openForm(CONTACT_FIELDS + EDITOR_SECTION);
  await employer.call('addEntries', { work: 0, education: 2 });

  for (const [entryIndex, value] of [
    'Reed College',
    'Rice University',
  ].entries()) {
    const field = (await employer.call('scanForm')).find(
      candidate => candidate.entryIndex === entryIndex,
    )!;
    await employer.call('fillForm', { [field.fieldId]: { value } });
  }

  await expect(employer.page.locator('output')).toHaveText([
    'Reed College',
    'Rice University',
  ]);
  await expect(employer.page.getByLabel('School')).toHaveCount(0);
});
