import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchAnswersInfiniteQuery } from '../../api/answers';
import type { Answer } from '../../api/generated';
import {
  Card,
  CardList,
  EmptyState,
  Icon,
  IconButton,
  Row,
  Screen,
  SearchField,
  Skeleton,
  SkeletonCards,
  TabHeader,
  Text,
} from '../../components';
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
      <Row align="flex-start">
        <Text variant="label" numberOfLines={3} flex>
          {answer.questionText}
        </Text>
        <Icon name="pencil-outline" color="link" />
      </Row>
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
              style={styles.addButton}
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
        skeleton={
          <SkeletonCards>
            <Skeleton width="70%" height={14} />
            <Skeleton width="90%" />
          </SkeletonCards>
        }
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

const styles = StyleSheet.create({ addButton: { marginRight: -10 } });
