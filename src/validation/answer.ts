import { z } from 'zod';
import { answers } from '../i18n/en/answers';
import { validation } from '../i18n/en/validation';

const MAX_QUESTION_LENGTH = 5_000;
const MAX_ANSWER_LENGTH = 10_000;

export const answerSchema = z.object({
  questionText: z
    .string()
    .trim()
    .min(1, answers.editor.questionRequired)
    .max(MAX_QUESTION_LENGTH, validation.tooLong(MAX_QUESTION_LENGTH)),
  answer: z
    .string()
    .trim()
    .min(1, answers.editor.answerRequired)
    .max(MAX_ANSWER_LENGTH, validation.tooLong(MAX_ANSWER_LENGTH)),
});

export type AnswerValues = z.infer<typeof answerSchema>;
