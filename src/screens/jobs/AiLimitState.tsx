import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { useIsOffline } from '../../hooks/connection';
import type { SearchForm } from './useSearchForm';

export function AiLimitState({ form }: { form: SearchForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <EmptyState
      illustration="matches"
      title={t('jobs.aiLimit.title')}
      message={t('jobs.aiLimit.message')}
      action={{
        label: t('jobs.aiLimit.openPaywall'),
        icon: 'crown',
        onPress: () => navigation.navigate('Paywall'),
      }}
    >
      <Button
        variant="text"
        label={t('jobs.aiLimit.searchByKeyword')}
        disabled={isOffline}
        onPress={() => form.submitSearch({ text: form.text, isAiMode: false })}
      />
    </EmptyState>
  );
}
