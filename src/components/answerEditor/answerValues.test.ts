import {
  applyUserInput,
  createAnswerState,
  findAnswerError,
  formatAnswer,
  normalizeAnswer,
} from './answerValues';
import type { AnswerField } from './types';

const dateField: AnswerField = { label: 'Start date', controlType: 'date' };

test.each([
  ['2027-03-5', '2027-03-05'],
  ['2027-03-', '2027-03'],
  ['2027--', '2027'],
  ['--', ''],
])('the date input %j is sent as %j', (input, expectedValue) => {
  expect(normalizeAnswer(dateField, input)).toBe(expectedValue);
});

test.each(['2027-02-30', '27-03-05', '2027--05', '-03-05'])(
  '%j is not a valid date',
  value => {
    expect(findAnswerError(dateField, value)).toBe(
      'Check the day, month and year.',
    );
  },
);

test.each([
  ['2027-03-05', '5 Mar 2027'],
  ['2027-03', 'Mar 2027'],
  ['03/05/2027', '03/05/2027'],
])('the date %j is shown as %j', (value, expectedText) => {
  expect(formatAnswer(dateField, value)).toBe(expectedText);
});

test('a required checkbox must be checked', () => {
  const field: AnswerField = {
    label: 'I accept the terms',
    controlType: 'checkbox',
    required: true,
  };

  expect(findAnswerError(field, 'No')).toMatch(/ticked/);
  expect(findAnswerError(field, 'Yes')).toBeUndefined();
});

test.each([
  ['I redesigned the mobile checkout at Northwind.', 'ai_draft'],
  ['I ran a volunteer design clinic.', 'user'],
  ['', 'user'],
])('a draft edited to %j has the source %s', (text, expectedSource) => {
  const field: AnswerField = { label: 'A project', controlType: 'textarea' };
  const draft = createAnswerState({
    value: 'I redesigned mobile checkout at Northwind.',
    source: 'ai_draft',
  });

  expect(applyUserInput(field, draft, text).source).toBe(expectedSource);
});
