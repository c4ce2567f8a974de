import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Match } from '../../api/generated';
import {
  useFindMatchesMutation,
  useGetLatestMatchesQuery,
} from '../../api/jobs';
import {
  Button,
  Column,
  EmptyState,
  Row,
  showErrorToast,
  Text,
  type ButtonProps,
} from '../../components';
import { CardList } from '../../components/CardList';
import { useIsOffline } from '../../hooks/connection';
import { spacing } from '../../theme';
import { JobCard } from './JobCard';

function renderMatch({ item }: { item: Match }) {
  return <JobCard job={item.job} reason={item.reason} />;
}

function MatchesHeader({
  count,
  action,
}: {
  count: number;
  action: ButtonProps;
}) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <Column flex>
        <Text role="heading" variant="heading">
          {t('jobs.matches.count', { count })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('jobs.matches.basis')}
        </Text>
      </Column>
      <Button size="medium" {...action} />
    </Row>
  );
}

export function MatchesTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useGetLatestMatchesQuery();
  const [findMatches, matchRequest] = useFindMatchesMutation();
  // The new run is shown while the query that it invalidated is fetched again.
  const run = (query.isFetching && matchRequest.data) || query.data;
  const matches = run?.items.map(match => ({ ...match, id: match.job.id }));

  const findAction: ButtonProps = {
    label: t('jobs.matches.find'),
    disabled: isOffline || matchRequest.isLoading,
    onPress: () =>
      findMatches({ excludedJobIds: matches?.map(match => match.id) })
        .unwrap()
        .catch(showErrorToast),
  };

  return (
    <CardList
      query={query}
      items={matchRequest.isLoading ? undefined : matches}
      renderItem={renderMatch}
      header={
        run?.createdAt ? (
          <MatchesHeader count={run.items.length} action={findAction} />
        ) : undefined
      }
      emptyState={
        run?.message ? (
          <EmptyState
            illustration="matches"
            title={run.message}
            message={t('jobs.matches.emptyMessage')}
            action={{
              label: t('jobs.matches.openProfile'),
              variant: 'tinted',
              onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }),
            }}
          />
        ) : (
          <EmptyState
            illustration="matches"
            title={t('jobs.matches.introTitle')}
            message={t('jobs.matches.introMessage')}
            action={
              run?.createdAt ? undefined : { ...findAction, icon: 'creation' }
            }
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
