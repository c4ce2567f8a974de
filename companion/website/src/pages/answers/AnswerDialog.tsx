import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  selectListedAnswer,
  useCreateAnswerMutation,
  useUpdateAnswerMutation,
} from '../../../../../src/api/answers';
import { isApiError } from '../../../../../src/api/errors';
import type { Answer } from '../../../../../src/api/generated';
import { useAppSelector } from '../../../../../src/redux/hooks';
import {
  answerSchema,
  type AnswerValues,
} from '../../../../../src/validation/answer';
import { TextField } from '../../components/Field';
import { FormDialog } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { t } from '../../strings';

const labels = t('answers.editor', { returnObjects: true });

interface Props {
  /** A new answer has no `id`. */
  initialAnswer: Partial<Answer>;
  onClose: () => void;
}

export function AnswerDialog({ initialAnswer, onClose }: Props) {
  const { id, updatedAt, questionText = '', answer = '' } = initialAnswer;
  const showToast = useToast();
  const latestAnswer = useAppSelector(state => selectListedAnswer(state, id));
  const [createAnswer] = useCreateAnswerMutation();
  const [updateAnswer] = useUpdateAnswerMutation();
  const [hasConflict, setHasConflict] = useState(false);
  const form = useForm({
    resolver: zodResolver(answerSchema),
    defaultValues: { questionText, answer },
  });

  async function saveAnswer(values: AnswerValues) {
    const answerEdit = { ...values, updatedAt: hasConflict ? null : updatedAt };
    const { error } = await (id
      ? updateAnswer({ answerId: id, answerEdit })
      : createAnswer(values));
    if (!error) {
      showToast(labels.saved);
      onClose();
    } else if (isApiError(error) && error.code === 'version_conflict') {
      setHasConflict(true);
    } else {
      throw error;
    }
  }

  return (
    <FormDialog
      title={id ? labels.editTitle : labels.newTitle}
      submitLabel={labels.save}
      form={form}
      onSubmit={saveAnswer}
      onClose={onClose}
    >
      <TextField
        multiline
        className="short"
        name="questionText"
        label={labels.question}
        placeholder={labels.questionPlaceholder}
        hint={labels.questionHint}
      />
      <TextField multiline name="answer" label={labels.answer} />
      {hasConflict && (
        <Notice
          tone="warning"
          title={labels.conflictTitle}
          message={labels.conflictMessage}
        >
          <blockquote className="multiline">{latestAnswer?.answer}</blockquote>
        </Notice>
      )}
    </FormDialog>
  );
}
