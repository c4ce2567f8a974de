import { useState } from 'react';
import { useListScreeningQuestionsQuery } from '../../../api/batches';
import {
  findAnswerError,
  isBlank,
  normalizeAnswer,
  type AnswerValue,
} from '../../../components/answerEditor';
import { i18n } from '../../../i18n';

/** The common screening questions, each with its saved answer or the user's edit of it. */
export function useScreeningAnswers({ skip }: { skip: boolean }) {
  const { data } = useListScreeningQuestionsQuery(undefined, { skip });
  const [edits, setEdits] = useState<Record<string, AnswerValue>>({});

  const items = (data?.items ?? []).map(question => {
    const { questionText: label, controlType, options } = question;
    const field = { label, controlType, options };
    const value = edits[label] ?? question.answer ?? '';
    const answer = String(normalizeAnswer(field, value));
    return {
      field,
      value,
      answer,
      isChanged: !isBlank(answer) && answer !== question.answer,
      error:
        question.answer && isBlank(answer)
          ? i18n.t('applyForMe.setup.clearedAnswer')
          : findAnswerError(field, answer),
      setValue: (newValue: AnswerValue) =>
        setEdits(current => ({ ...current, [label]: newValue })),
    };
  });
  return { items, clearEdits: () => setEdits({}) };
}

export type ScreeningItem = ReturnType<typeof useScreeningAnswers>['items'][0];
