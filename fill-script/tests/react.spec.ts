import { readFileSync } from 'node:fs';
import { expect, SCRIPT_PATH, test } from './support/employerPage';

test.describe('controlled inputs', () => {
  test.beforeEach(({ employer }) => employer.openReactForm('controlled'));

  test('every value reaches the component state', async ({ employer }) => {
    const values = { 'First name': 'Ana', 'Last name': 'Rivera' };

    await employer.fill(values);

    expect(await employer.readReactState()).toEqual(values);
  });

  test('a value that the component discards is rejected', async ({
    employer,
  }) => {
    expect(await employer.fill({ Frozen: 'Ana' })).toEqual(['rejected']);
  });

  test('pressing an untyped button of a group does not submit', async ({
    employer,
  }) => {
    await employer.fill({ 'Can you travel?': 'No' });

    expect(await employer.readReactState()).toEqual({ travel: 'No' });
  });

  test("the script works from an extension's isolated world", async ({
    employer,
  }) => {
    const session = await employer.page.context().newCDPSession(employer.page);
    const { frameTree } = await session.send('Page.getFrameTree');
    const world = await session.send('Page.createIsolatedWorld', {
      frameId: frameTree.frame.id,
    });

    await session.send('Runtime.evaluate', {
      contextId: world.executionContextId,
      awaitPromise: true,
      expression: `${readFileSync(SCRIPT_PATH, 'utf8')};
        FillScript.fillForm({ [FillScript.scanForm()[0].fieldId]: { value: 'Ana' } })`,
    });

    expect(await employer.readReactState()).toEqual({ 'First name': 'Ana' });
  });
});

test.describe('react-select', () => {
  test.beforeEach(({ employer }) => employer.openReactForm('selects'));

  test('each widget is one combobox', async ({ employer }) => {
    expect(await employer.call('scanForm')).toMatchObject([
      { label: 'Country', controlType: 'combobox', required: true },
      { label: 'Location', controlType: 'combobox', required: false },
      { label: 'Tools', controlType: 'combobox', required: false },
    ]);
  });

  test('selects from a menu in a portal', async ({ employer }) => {
    const statuses = await employer.fill({ Country: 'United States' });

    expect(statuses).toEqual(['filled']);
    expect(await employer.readReactState()).toEqual({
      country: 'United States of America',
    });
  });

  test('leaves nothing selected or typed when no option matches', async ({
    employer,
  }) => {
    const statuses = await employer.fill({ Country: 'United' });

    expect(statuses).toEqual(['no_matching_option']);
    expect(await employer.call('readValues')).toEqual({});
  });

  test('waits for suggestions and picks the city in the right region', async ({
    employer,
  }) => {
    await employer.fill({ Location: 'Portland, Oregon, United States' });

    expect(await employer.readReactState()).toEqual({
      location: 'Portland, OR, USA',
    });
  });

  test('picks no city when several fit', async ({ employer }) => {
    expect(await employer.fill({ Location: 'Portland' })).toEqual([
      'no_matching_option',
    ]);
  });

  test('selects several values', async ({ employer }) => {
    await employer.fill({ Tools: ['Figma', 'Blender'] });

    expect(await employer.readReactState()).toEqual({
      tools: ['Figma', 'Blender'],
    });
  });

  test('loadOptions adds the options to later scans and closes the menu', async ({
    employer,
  }) => {
    await employer.call('loadOptions', await employer.findFieldId('Tools'));

    const [, , field] = await employer.call('scanForm');
    expect(field).toMatchObject({
      options: ['Figma', 'Sketch', 'Blender'],
      multiple: true,
    });
    await expect(employer.page.getByRole('listbox')).toHaveCount(0);
  });

  test("keeps the user's own selection", async ({ employer }) => {
    await employer.page.getByLabel('Country').click();
    await employer.page.getByRole('option', { name: 'Canada' }).click();

    const statuses = await employer.fill({ Country: 'United States' });

    expect(statuses).toEqual(['skipped']);
    expect(await employer.readReactState()).toEqual({ country: 'Canada' });
  });
});
