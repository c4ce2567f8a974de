import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useListOpenQuestionsQuery } from '../../api/applications';
import type { OpenQuestionList } from '../../api/generated';
import {
  Button,
  EmptyState,
  ErrorState,
  PageTitle,
  Screen,
  ScrollContent,
  SkeletonCards,
  StackHeader,
  UnsavedChangesGuard,
} from '../../components';
import {
  createAnswerState,
  isBlank,
  type AnswerState,
} from '../../components/answerEditor';
import { OpenQuestionCard } from './OpenQuestionCard';
import { summarizeOpenQuestions } from './OpenQuestionsNotice';

const PAGE_SIZE = 10;

function QuestionList({ list }: { list: OpenQuestionList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [answers, setAnswers] = useState<Record<string, AnswerState>>({});
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (list.items.length === 0) {
    return (
      <EmptyState
        illustration="done"
        title={t('queue.openQuestions.doneTitle')}
        message={t('queue.openQuestions.doneMessage')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <>
      <PageTitle
        title={summarizeOpenQuestions(list)}
        message={t('queue.openQuestions.explanation')}
      />
      {list.items.slice(0, visibleCount).map(question => (
        <Animated.View key={question.id} layout={LinearTransition}>
          <OpenQuestionCard
            question={question}
            answer={answers[question.id] ?? createAnswerState()}
            onChange={answer =>
              setAnswers(current => ({ ...current, [question.id]: answer }))
            }
          />
        </Animated.View>
      ))}
      {list.items.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={list.items.some(({ id }) => !isBlank(answers[id]?.value))}
      />
    </>
  );
}

export function OpenQuestionsScreen() {
  const { t } = useTranslation();
  const { data: list, error, refetch } = useListOpenQuestionsQuery();
  return (
    <Screen
      header={<StackHeader title={t('queue.openQuestions.title')} />}
      offlineMessage={t('common.offline.required')}
    >
      <ScrollContent onRefresh={refetch}>
        {list && <QuestionList list={list} />}
        {!list && error && <ErrorState error={error} onRetry={refetch} />}
        {!list && !error && <SkeletonCards count={3} />}
      </ScrollContent>
    </Screen>
  );
}
