import { useNavigation } from '@react-navigation/native';
import { View, type ViewProps } from 'react-native';
import { useListOpenQuestionsQuery } from '../../api/applications';
import type { OpenQuestionList } from '../../api/generated';
import { Notice } from '../../components';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { i18n } from '../../i18n';

export function summarizeOpenQuestions(list: OpenQuestionList): string {
  return i18n.t('queue.openQuestions.summary', {
    count: list.items.length,
    applications: i18n.t('queue.openQuestions.applications', {
      count: list.applicationCount,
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
