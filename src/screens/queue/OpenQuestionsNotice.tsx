import { useNavigation } from '@react-navigation/native';
import { View, type ViewProps } from 'react-native';
import { useListOpenQuestionsQuery } from '../../api/applications';
import type { OpenQuestionList } from '../../api/generated';
import { Notice } from '../../components';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { i18n } from '../../i18n';

export function summarizeOpenQuestions(list: OpenQuestionList): string {
  const count = list.items.length;
  if (!list.unblockedCount) {
    return i18n.t('queue.openQuestions.questions', { count });
  }
  return i18n.t('queue.openQuestions.summary', {
    count,
    applications: i18n.t('queue.openQuestions.applications', {
      count: list.unblockedCount,
    }),
  });
}

export function OpenQuestionsNotice({ style }: Pick<ViewProps, 'style'>) {
  const navigation = useNavigation();
  const { data } = useListOpenQuestionsQuery(undefined, {
    pollingInterval: usePollingInterval(),
  });
  if (!data?.items.length) {
    return null;
  }
  return (
    <View style={style}>
      <Notice
        tone="warning"
        icon="message-question-outline"
        title={summarizeOpenQuestions(data)}
        onPress={() => navigation.navigate('OpenQuestions')}
      />
    </View>
  );
}
