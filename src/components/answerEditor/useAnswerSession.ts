import { useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import {
  createAnswerState,
  findAnswerError,
  isBlank,
  normalizeAnswer,
} from './answerValues';
import type { AnswerEdit, AnswerState, Question } from './types';

export interface AnswerSessionProps {
  visible: boolean;
  /** Copied when the sheet opens, so the list may change while the user answers. */
  questions: Question[];
  initialFieldId?: string;
  /** A rejection shows its message and keeps the answer. */
  onSubmit: (edit: AnswerEdit) => Promise<unknown>;
  onClose: () => void;
}

interface Entry {
  question: Question;
  answer: AnswerState;
  saveAnswer: boolean;
  status: 'untouched' | 'edited' | 'submitted';
  error?: string;
}

function createEntry(question: Question): Entry {
  return {
    question,
    answer: createAnswerState(question),
    saveAnswer: question.source !== 'profile',
    status: 'untouched',
    error: question.employerMessage ?? undefined,
  };
}

function needsAttention({ status, answer, error }: Entry): boolean {
  const isUnresolved =
    isBlank(answer.value) || answer.source === 'ai_draft' || !!error;
  return status === 'edited' || (status === 'untouched' && isUnresolved);
}

/** Returns the next entry that needs the user, else an earlier unsent edit, else -1. */
function findNextIndex(entries: Entry[], currentIndex: number): number {
  const laterIndex = entries.findIndex(
    (entry, index) => index > currentIndex && needsAttention(entry),
  );
  return laterIndex >= 0
    ? laterIndex
    : entries
        .slice(0, currentIndex)
        .findIndex(entry => entry.status === 'edited');
}

/** Holds the answers outside the sheet's content, which unmounts while the Paywall is open. */
export function useAnswerSession({
  visible,
  questions,
  initialFieldId,
  onSubmit,
  onClose,
}: AnswerSessionProps) {
  const [wasOpen, setWasOpen] = useState(false);
  const [entries, setEntries] = useState<Entry[]>([]);
  const [index, setIndex] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const isOpen = visible && (wasOpen || questions.length > 0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      const initialIndex = questions.findIndex(
        question => question.fieldId === initialFieldId,
      );
      setEntries(questions.map(createEntry));
      setIndex(Math.max(initialIndex, 0));
    }
  }

  function updateEntry(changes: Partial<Entry>) {
    // Matched by question, because a draft can arrive after the sheet reopened with other questions.
    const { question } = entries[index];
    setEntries(currentEntries =>
      currentEntries.map(entry =>
        entry.question === question ? { ...entry, ...changes } : entry,
      ),
    );
  }

  async function submitAnswer() {
    const { question, answer, saveAnswer } = entries[index];
    const value = normalizeAnswer(question, answer.value);
    const validationError = findAnswerError(question, value);
    updateEntry({ error: validationError });
    if (validationError) {
      return;
    }
    setIsSubmitting(true);
    try {
      const { source, evidence } = answer;
      const { fieldId } = question;
      await onSubmit({ fieldId, value, source, evidence, saveAnswer });
    } catch (error) {
      updateEntry({ error: getErrorMessage(error) });
      return;
    } finally {
      setIsSubmitting(false);
    }
    updateEntry({ status: 'submitted' });
    const nextIndex = findNextIndex(entries, index);
    if (nextIndex >= 0) {
      setIndex(nextIndex);
    } else {
      onClose();
    }
  }

  return {
    isOpen,
    entry: entries.at(index),
    index,
    questionCount: entries.length,
    hasChanges: entries.some(entry => entry.status === 'edited'),
    otherDrafts: entries
      .filter(entry => entry !== entries[index])
      .filter(entry => entry.answer.source === 'ai_draft')
      .map(entry => String(entry.answer.value)),
    isSubmitting,
    setIndex,
    changeAnswer: (answer: AnswerState) =>
      updateEntry({ answer, status: 'edited', error: undefined }),
    setSaveAnswer: (saveAnswer: boolean) => updateEntry({ saveAnswer }),
    submitAnswer,
  };
}
