import type { OpenQuestion } from '../../api/generated';
import { summarizeOpenQuestions } from './OpenQuestionsNotice';

const QUESTION: OpenQuestion = {
  id: 'notice',
  label: 'What is your notice period?',
  controlType: 'text',
  fieldKind: 'question',
  options: [],
  maxLength: null,
  multiple: false,
  applicationCount: 3,
  applications: [],
};

test.each([
  [2, '1 answer unblocks 2 applications'],
  [0, '1 question needs your answer'],
])(
  'with %i of 3 applications unblocked, reads "%s"',
  (unblockedCount, expected) => {
    const list = { items: [QUESTION], applicationCount: 3, unblockedCount };

    expect(summarizeOpenQuestions(list)).toBe(expected);
  },
);
