import {
  buildField,
  buildFillSession,
  createFakeApi,
  createTestDriver,
  FakePage,
  OFFLINE_ERROR,
  startSession,
  waitUntilIdle,
} from '../testing/fakeFillSession';

const OTHER_ORIGIN = 'https://forms.other.example';
const DESCRIPTION_PAGE = { state: 'no_form', fields: [], nextAction: 'apply' };

describe('what the page receives', () => {
  test('an origin that is not that of the job is only read, whatever URL it claims', async () => {
    const { driver, page } = await startSession(new FakePage({}, OTHER_ORIGIN));

    expect(driver.getState().pageStatus).toBe('needsApproval');
    expect(page.calls.map(call => call.method)).toEqual(['waitForStablePage']);
  });

  test('an origin is filled once the user approves it', async () => {
    const { driver, page } = await startSession(new FakePage({}, OTHER_ORIGIN));

    driver.approveOrigin(OTHER_ORIGIN);
    await waitUntilIdle();

    expect(page.snapshot.values.first_name.value).toBe('Maya');
  });

  test('values that arrive after a navigation reach neither document', async () => {
    const api = createFakeApi();
    const response = await api.resolveValues();
    let sendResponse;
    api.resolveValues.mockReturnValue(
      new Promise(resolve => (sendResponse = resolve)),
    );
    const { page, loadPage } = await startSession(new FakePage(), api);
    const otherPage = new FakePage({}, OTHER_ORIGIN);

    await loadPage(otherPage);
    sendResponse(response);
    await waitUntilIdle();

    expect(JSON.stringify([page.calls, otherPage.calls])).not.toContain('Maya');
  });

  test('a draft arrives without its source and evidence, and without unrequested values', async () => {
    const project = {
      value: 'I redesigned checkout.',
      source: 'ai_draft',
      evidence: ['Redesigned checkout'],
    };
    const page = new FakePage({ fields: [buildField('project')] });

    const { driver } = await startSession(page, createFakeApi({ project }));

    expect(page.listArguments('fillForm')).toEqual([
      [{ project: { value: project.value } }, {}],
    ]);
    expect(page.listArguments('markFields')).toEqual([[{ project: 'filled' }]]);
    expect(driver.getState().fields).toMatchObject([project]);
  });

  test('a large file arrives in chunks that are valid base64 on their own', async () => {
    const content = Buffer.from('resume '.repeat(70_000));
    const api = createFakeApi({
      resume: { value: 'resume.pdf', source: 'profile', evidence: [] },
    });
    api.getFile.mockResolvedValue({
      fileName: 'resume.pdf',
      contentBase64: content.toString('base64'),
    });
    const page = new FakePage({
      fields: [buildField('resume', { controlType: 'file' })],
    });

    await startSession(page, api);

    const chunks = page
      .listArguments('appendFileChunk')
      .map(([, chunk]) => Buffer.from(chunk, 'base64'));
    expect(chunks).toHaveLength(3);
    expect(Buffer.concat(chunks).equals(content)).toBe(true);
  });

  test('nothing is filled for a possibly sent application until the user continues', async () => {
    const api = createFakeApi();
    api.openSession.mockResolvedValue(buildFillSession({ possiblySent: true }));

    const { driver, page } = await startSession(new FakePage(), api);

    expect(driver.getState().status).toBe('possiblySent');
    expect(page.calls).toEqual([]);
  });
});

describe('the way to the form', () => {
  test('an Apply button that leads nowhere is pressed a bounded number of times', async () => {
    const { driver, page } = await startSession(new FakePage(DESCRIPTION_PAGE));

    expect(page.listArguments('openApplication')).toHaveLength(5);
    expect(driver.getState().pageStatus).toBe('noForm');
  });

  test('an Apply button is left alone after the form was reached', async () => {
    const { loadPage } = await startSession();
    const otherPosting = new FakePage(DESCRIPTION_PAGE);

    await loadPage(otherPosting);

    expect(otherPosting.listArguments('openApplication')).toEqual([]);
  });

  test('an embedded form with a non-web address is not opened', async () => {
    const page = new FakePage({
      state: 'no_form',
      fields: [],
      embeddedFormUrl: 'file:///form.html',
    });

    await startSession(page);

    expect(page.replaceUrl).not.toHaveBeenCalled();
  });
});

describe('what needs the user', () => {
  test('an answer that the page preselected counts as missing', async () => {
    const page = new FakePage({
      fields: [buildField('sponsorship', { controlType: 'select' })],
      values: { sponsorship: { value: 'Yes', origin: 'page' } },
    });

    const { driver } = await startSession(page);

    expect(driver.getState().fields).toMatchObject([{ status: 'missing' }]);
  });

  test('jumping to the next missing field cycles through them', async () => {
    const { driver, page } = await startSession(
      new FakePage({ fields: [buildField('notice'), buildField('salary')] }),
    );

    await driver.revealNextMissingField();
    await driver.revealNextMissingField();
    await driver.revealNextMissingField();

    expect(page.listArguments('revealField').flat()).toEqual([
      'notice',
      'salary',
      'notice',
    ]);
  });

  test('a malformed snapshot shows an error and is not sent to the server', async () => {
    const { driver, api } = await startSession(
      new FakePage({ fields: [{ fieldId: 7 }] }),
    );

    expect(driver.getState().errorMessage).toBe(
      'Something went wrong. Try again.',
    );
    expect(api.resolveValues).not.toHaveBeenCalled();
  });

  test('oversized fields are truncated before they reach the server', async () => {
    const fields = Array.from({ length: 600 }, (_, index) =>
      buildField(`q${index}`, { label: 'x'.repeat(5000) }),
    );

    const { api } = await startSession(new FakePage({ fields }));

    const [, sentFields] = api.resolveValues.mock.calls[0];
    expect(sentFields).toHaveLength(500);
    expect(sentFields[0].label).toHaveLength(1000);
  });

  test('filling resumes after a failed request', async () => {
    const api = createFakeApi();
    api.resolveValues.mockRejectedValueOnce(OFFLINE_ERROR);
    const { driver } = await startSession(new FakePage(), api);

    driver.refreshPage();
    await waitUntilIdle();

    expect(driver.getState()).toMatchObject({
      errorMessage: null,
      fields: [{ value: 'Maya' }],
    });
  });
});

describe('the lease', () => {
  test.each([
    [{ status: 409, code: 'being_submitted' }, 'beingSent'],
    [{ status: 409, code: 'already_submitted' }, 'alreadySent'],
    [OFFLINE_ERROR, 'active'],
  ])(
    'a heartbeat that fails with %j leaves the session %s',
    async (error, expectedStatus) => {
      const { driver, api } = await startSession();
      api.renewSession.mockRejectedValue(error);

      await driver.renewLease();

      expect(driver.getState().status).toBe(expectedStatus);
    },
  );

  test('a session that is closed while it opens releases its lease', async () => {
    const api = createFakeApi();
    const driver = createTestDriver(api);

    await Promise.all([driver.openSession('job-1'), driver.closeSession()]);

    expect(api.closeSession).toHaveBeenCalledWith('session-1');
  });
});
