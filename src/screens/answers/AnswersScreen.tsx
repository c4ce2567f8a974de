import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchAnswersInfiniteQuery } from '../../api/answers';
import type { Answer } from '../../api/generated';
import {
  Card,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  TabHeader,
  Text,
} from '../../components';
import { CardList } from '../../components/CardList';
import { useIsOffline } from '../../hooks/connection';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { AnswerBadges } from './AnswerBadges';

function AnswerCard({ answer }: { answer: Answer }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('AnswerEditor', { answerId: answer.id })
      }
    >
      <Text variant="label" numberOfLines={3}>
        {answer.questionText}
      </Text>
      <Text color="secondaryText" numberOfLines={3}>
        {answer.answer}
      </Text>
      <AnswerBadges answer={answer} />
    </Card>
  );
}

function renderAnswer({ item }: { item: Answer }) {
  return <AnswerCard answer={item} />;
}

export function AnswersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [input, setInput] = useState('');
  const searchText = input.trim();
  const query = useSearchAnswersInfiniteQuery(searchText);
  useRefetchOnFocus(query.refetch);
  // The previous results stay while the user types, but not after a failed search.
  const data = query.isFetching ? query.data : query.currentData;

  const addAnswer = (questionText?: string) =>
    navigation.navigate('AnswerEditor', { questionText });

  return (
    <Screen
      header={
        <TabHeader
          title={t('answers.title')}
          trailing={
            <IconButton
              icon="plus"
              size={28}
              color="onPrimary"
              accessibilityLabel={t('answers.add')}
              onPress={() => addAnswer()}
            />
          }
        >
          <SearchField
            label={t('answers.search')}
            placeholder={t('answers.search')}
            maxLength={200}
            readOnly={isOffline}
            value={input}
            onChangeText={setInput}
          />
        </TabHeader>
      }
    >
      <CardList
        query={query}
        items={data?.pages.flatMap(page => page.items)}
        renderItem={renderAnswer}
        emptyState={
          <EmptyState
            illustration="answers"
            title={t(
              searchText ? 'answers.noResultsTitle' : 'answers.emptyTitle',
            )}
            message={t(
              searchText ? 'answers.noResultsMessage' : 'answers.emptyMessage',
            )}
            action={{
              label: t('answers.add'),
              icon: 'plus',
              onPress: () => addAnswer(searchText),
            }}
          />
        }
      />
    </Screen>
  );
}
