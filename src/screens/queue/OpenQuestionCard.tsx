import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerOpenQuestionMutation } from '../../api/applications';
import { getErrorMessage } from '../../api/errors';
import type { OpenQuestion } from '../../api/generated';
import {
  Badge,
  Button,
  Card,
  Column,
  Row,
  Text,
  showToast,
} from '../../components';
import {
  AnswerEditor,
  findAnswerError,
  isBlank,
  isLongText,
  normalizeAnswer,
  type AnswerState,
} from '../../components/answerEditor';
import { useIsOffline } from '../../hooks/connection';

const MAX_NAMED_COMPANY_COUNT = 3;

function QuestionHeading({ question, answer }: Omit<Props, 'onChange'>) {
  const { t } = useTranslation();
  const { label, applications, applicationCount } = question;
  const companies = [...new Set(applications.map(({ company }) => company))];
  const hasUnnamedCompanies = companies.length > MAX_NAMED_COMPANY_COUNT;
  return (
    <Column gap="sm">
      <Row wrap>
        <Badge
          tone="warning"
          label={t('queue.openQuestions.applications', {
            count: applicationCount,
          })}
        />
        {answer.source === 'ai_draft' && (
          <Badge
            tone="ai"
            icon="creation"
            label={t('queue.sources.ai_draft')}
          />
        )}
      </Row>
      <Column>
        <Text role="heading" variant="subheading">
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t(
            hasUnnamedCompanies
              ? 'queue.openQuestions.askedByMore'
              : 'queue.openQuestions.askedBy',
            {
              companies: companies.slice(0, MAX_NAMED_COMPANY_COUNT).join(', '),
            },
          )}
        </Text>
      </Column>
    </Column>
  );
}

interface Props {
  question: OpenQuestion;
  answer: AnswerState;
  onChange: (answer: AnswerState) => void;
}

export function OpenQuestionCard({ question, answer, onChange }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [answerQuestion, { isLoading }] = useAnswerOpenQuestionMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const field = { ...question, required: true };
  const { id: questionId, applicationCount, applications } = question;

  async function saveAnswer() {
    const value = normalizeAnswer(field, answer.value);
    const validationError = findAnswerError(field, value);
    setErrorMessage(validationError);
    if (validationError) {
      return;
    }
    const { source } = answer;
    const { error } = await answerQuestion({ questionId, value, source });
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      showToast(t('queue.openQuestions.saved', { count: applicationCount }));
    }
  }

  return (
    <Card gap="md" role="listitem">
      <QuestionHeading question={question} answer={answer} />
      <AnswerEditor
        field={field}
        answer={answer}
        error={errorMessage}
        // The worker has already drafted every short answer that follows from the resume.
        hideDraftActions={!isLongText(field)}
        // A draft that names one job must not go to the other employers.
        jobId={applicationCount === 1 ? applications[0].jobId : undefined}
        onChange={newAnswer => {
          setErrorMessage(undefined);
          onChange(newAnswer);
        }}
      />
      <Button
        size="medium"
        variant={isBlank(answer.value) ? 'tinted' : 'primary'}
        label={t('queue.openQuestions.save')}
        loading={isLoading}
        disabled={isOffline}
        onPress={saveAnswer}
      />
    </Card>
  );
}
