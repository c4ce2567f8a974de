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
  CardList,
  Column,
  EmptyState,
  Row,
  showErrorToast,
  Text,
  type ButtonProps,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { spacing } from '../../theme';
import { JobCard } from './JobCard';

function renderMatch({ item }: { item: Match }) {
  return <JobCard job={item.job} reason={item.reason} />;
}

function MatchesHeader({
  title,
  action,
}: {
  title: string;
  action: ButtonProps;
}) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.header}>
      <Column style={styles.summary}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('jobs.matches.basis')}
        </Text>
      </Column>
      <Button flex size="medium" style={styles.action} {...action} />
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

  const title = matchRequest.isLoading
    ? t('jobs.matches.searching')
    : t('jobs.matches.count', { count: matches?.length ?? 0 });

  return (
    <CardList
      query={query}
      items={matchRequest.isLoading ? undefined : matches}
      renderItem={renderMatch}
      header={
        matchRequest.isLoading || matches?.length ? (
          <MatchesHeader title={title} action={findAction} />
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
          >
            <Button variant="text" {...findAction} />
          </EmptyState>
        ) : (
          <EmptyState
            illustration="matches"
            title={t('jobs.matches.introTitle')}
            message={t('jobs.matches.introMessage')}
            action={{ ...findAction, icon: 'creation' }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  // The button grows only when it wraps to a line of its own.
  summary: { flexGrow: 100, flexShrink: 1 },
  action: { minWidth: 118 },
});
