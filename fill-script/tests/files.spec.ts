import { expect, test } from './support/employerPage';
import { CONTACT_FIELDS, renderInput } from './support/markup';

test('a file sent in chunks arrives byte for byte', async ({ employer }) => {
  const bytes = Array.from({ length: 256 }, (_, index) => index);
  await employer.openForm(renderInput('Resume', 'type="file"'));

  const status = await employer.attachResume('Resume', [
    Buffer.from(bytes.slice(0, 100)),
    Buffer.from(bytes.slice(100)),
  ]);

  const receivedBytes = await employer.page
    .locator('input')
    .evaluate(async (input: HTMLInputElement) => [
      ...new Uint8Array(await input.files![0].arrayBuffer()),
    ]);
  expect(status).toBe('filled');
  expect(receivedBytes).toEqual(bytes);
});

test('a file type that the uploader does not accept is rejected', async ({
  employer,
}) => {
  await employer.openForm(
    renderInput('Resume', 'type="file" accept=".docx, image/*"'),
  );

  expect(await employer.attachResume('Resume')).toBe('rejected');
});

test('the file is attached again when the form renders anew', async ({
  employer,
}) => {
  await employer.openForm(renderInput('Resume', 'type="file"'));
  await employer.page.locator('form').evaluate(form => {
    const markup = form.innerHTML;
    form.addEventListener('change', () => (form.innerHTML = markup), {
      once: true,
    });
  });

  await employer.attachResume('Resume');

  await expect(employer.page.locator('input')).toHaveValue(/resume\.pdf$/);
});

test('a resume that detached no longer counts as filled', async ({
  employer,
}) => {
  await employer.openForm(renderInput('Resume', 'type="file"'));
  await employer.attachResume('Resume');

  await employer.page.evaluate(() => document.forms[0].reset());

  expect(await employer.fill({ Resume: 'resume.pdf' })).toEqual(['skipped']);
});

test('an uploader that replaces its input with the file name stays filled', async ({
  employer,
}) => {
  await employer.openForm(
    CONTACT_FIELDS +
      renderInput(
        'Resume',
        'type="file" onchange="this.replaceWith(files[0].name)"',
      ),
  );

  await employer.attachResume('Resume');

  expect(await employer.fill({ Resume: 'resume.pdf' })).toEqual(['filled']);
});

test("the user's own file is kept", async ({ employer }) => {
  await employer.openForm(renderInput('Resume', 'type="file"'));
  await employer.page.locator('input').setInputFiles({
    name: 'mine.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });

  expect(await employer.attachResume('Resume')).toBe('skipped');
});

test('an input at the end of the body belongs to its drop zone', async ({
  employer,
}) => {
  await employer.open(`<form>${CONTACT_FIELDS}<div><label>CV *</label><div class="dropzone">Drop files here</div></div></form>
    <input type="file" hidden>`);

  expect((await employer.call('scanForm'))[2]).toMatchObject({
    fieldKind: 'resume_file',
    required: true,
  });
});
