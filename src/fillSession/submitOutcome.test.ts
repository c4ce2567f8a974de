import {
  buildField,
  buildSnapshot,
  CONFIRMATION_PAGE,
  FakePage,
  JOB_ORIGIN,
  startSession,
  waitUntilIdle,
} from '../testing/fakeFillSession';
import { classifySubmitOutcome, describePress } from './submitOutcome';

const values = { first_name: { value: 'Maya', origin: 'page' } };
const validationErrors = [{ fieldId: 'first_name', message: 'Too short' }];

describe('classifySubmitOutcome', () => {
  test.each([
    ['a new confirmation', CONFIRMATION_PAGE, 'confirmed'],
    [
      'an error on a form that kept its values',
      { values, validationErrors },
      'rejected',
    ],
    ['an unchanged form', { values }, 'unknown'],
    ['an error on a form that emptied itself', { validationErrors }, 'unknown'],
    ['a survey', { fields: [buildField('rating')] }, 'unknown'],
    [
      'thanks that ask for an e-mailed code',
      { ...CONFIRMATION_PAGE, asksForEmailedCode: true },
      'unknown',
    ],
  ])('classifies %s', (_description, page, expectedType) => {
    const press = describePress(buildSnapshot({ values }), false);

    expect(classifySubmitOutcome(press, buildSnapshot(page), 200).type).toBe(
      expectedType,
    );
  });

  test('thanks that the page showed before the press prove nothing', () => {
    const { confirmationMessages } = CONFIRMATION_PAGE;
    const press = describePress(buildSnapshot({ confirmationMessages }), false);

    expect(
      classifySubmitOutcome(press, buildSnapshot(CONFIRMATION_PAGE), 200).type,
    ).toBe('unknown');
  });

  test('thanks on an error page prove nothing', () => {
    const press = describePress(buildSnapshot(), false);

    expect(
      classifySubmitOutcome(press, buildSnapshot(CONFIRMATION_PAGE), 500).type,
    ).toBe('unknown');
  });

  test('an ambiguous button that led to another step sent nothing', () => {
    const press = describePress(buildSnapshot({ values }), true);
    const nextStep = buildSnapshot({
      fields: [buildField('salary')],
      nextAction: 'ambiguous',
    });

    expect(classifySubmitOutcome(press, nextStep, 200).type).toBe('rejected');
  });
});

describe('a session', () => {
  test('records a press and its confirmation, in order', async () => {
    const { driver, pressSubmit, loadPage, listEvents } = await startSession();

    await pressSubmit();
    await loadPage(new FakePage(CONFIRMATION_PAGE));

    expect(listEvents()).toEqual(['submit_pressed', 'confirmed']);
    expect(driver.getState().status).toBe('submitted');
  });

  test('does not count a confirmation without a press', async () => {
    const { driver, loadPage, listEvents } = await startSession();

    await loadPage(new FakePage(CONFIRMATION_PAGE));

    expect(listEvents()).toEqual([]);
    expect(driver.getState()).toMatchObject({
      status: 'active',
      pageStatus: 'unverifiedConfirmation',
    });
  });

  test('ignores a press on an origin that was not approved', async () => {
    const { pressSubmit, listEvents } = await startSession(
      new FakePage({}, 'https://ads.example'),
    );

    await pressSubmit();

    expect(listEvents()).toEqual([]);
  });

  test.each([
    null,
    'confirmed',
    { type: 'confirmed' },
    { type: 'submit_pressed' },
  ])('ignores the event %j', async event => {
    const { driver, listEvents } = await startSession();

    driver.handlePageEvent(JOB_ORIGIN, event);
    await waitUntilIdle();

    expect(listEvents()).toEqual([]);
  });

  test('does not refill a form that reappears empty after a press', async () => {
    const { pressSubmit, loadPage } = await startSession();
    const emptyForm = new FakePage();

    await pressSubmit();
    await loadPage(emptyForm);

    expect(emptyForm.snapshot.values).toEqual({});
  });

  test('records a rejection and shows the message of the employer', async () => {
    const { driver, pressSubmit, loadPage, listEvents } = await startSession();

    await pressSubmit();
    await loadPage(new FakePage({ values: { ...values }, validationErrors }));

    expect(listEvents()).toEqual(['submit_pressed', 'submit_rejected']);
    expect(driver.getState().fields).toMatchObject([
      { status: 'missing', employerMessage: 'Too short' },
    ]);
  });
});
