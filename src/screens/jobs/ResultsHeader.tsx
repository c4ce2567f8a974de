import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { JobPage } from '../../api/generated';
import {
  Button,
  Chip,
  Column,
  Notice,
  Row,
  SectionHeader,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { i18n } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  filtersChanged,
  queryRemoved,
  recentSearchesCleared,
  type Filters,
  type SearchInput,
  type SearchState,
} from '../../redux/slices/searchSlice';
import { spacing } from '../../theme';
import { ChipScroller } from './ChipScroller';

export function hasCriteria({ text, filters }: SearchState): boolean {
  return !!text || Object.values(filters).some(value => value !== null);
}

function formatFilterLabels({ level, location, remote }: Filters) {
  return {
    level: level && i18n.t(`common.levels.${level}`),
    location,
    remote:
      remote !== null && i18n.t(remote ? 'jobs.remote' : 'jobs.filters.onSite'),
  };
}

function formatResultCount(page: JobPage, queryCount: number): string {
  const jobs = i18n.t(
    page.totalCountCapped ? 'jobs.search.cappedCount' : 'jobs.search.count',
    {
      count: page.totalCount,
    },
  );
  return queryCount > 1
    ? i18n.t('jobs.search.mergedCount', { jobs, count: queryCount })
    : jobs;
}

function CriteriaChips() {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { queries, filters } = useAppSelector(state => state.search);
  return (
    <ChipScroller>
      {Object.entries(formatFilterLabels(filters)).map(
        ([name, label]) =>
          !!label && (
            <Chip
              key={name}
              label={label}
              disabled={isOffline}
              onRemove={() => dispatch(filtersChanged({ [name]: null }))}
            />
          ),
      )}
      {queries.map(({ label }, index) => (
        <Chip
          key={label}
          tone="ai"
          label={label}
          disabled={isOffline}
          onRemove={() => dispatch(queryRemoved(index))}
        />
      ))}
    </ChipScroller>
  );
}

function RecentSearches({ onSelect }: { onSelect: Props['onRepeatSearch'] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const recentSearches = useAppSelector(state => state.search.recentSearches);
  if (recentSearches.length === 0 || isOffline) {
    return null;
  }
  return (
    <ChipScroller>
      {recentSearches.map(search => (
        <Chip
          key={search.text}
          icon="history"
          label={search.text}
          accessibilityLabel={t('jobs.search.searchAgain', {
            text: search.text,
          })}
          onPress={() => onSelect(search)}
        />
      ))}
      <Button
        size="small"
        variant="text"
        label={t('common.clear')}
        accessibilityLabel={t('jobs.search.clearRecent')}
        onPress={() => dispatch(recentSearchesCleared())}
      />
    </ChipScroller>
  );
}

interface Props {
  firstPage: JobPage | undefined;
  onRepeatSearch: (search: SearchInput) => void;
  onOpenSheet: (name: 'filters' | 'link') => void;
}

export function ResultsHeader({
  firstPage,
  onRepeatSearch,
  onOpenSheet,
}: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const search = useAppSelector(state => state.search);
  const resultCount = firstPage
    ? formatResultCount(firstPage, search.queries.length)
    : '';
  return (
    <Column style={styles.header}>
      {search.isAiMode && !search.text && (
        <Column style={styles.hint}>
          <Notice tone="ai" icon="creation" message={t('jobs.search.aiHint')} />
        </Column>
      )}
      {hasCriteria(search) ? (
        <CriteriaChips />
      ) : (
        <RecentSearches onSelect={onRepeatSearch} />
      )}
      <SectionHeader
        title={hasCriteria(search) ? resultCount : t('jobs.search.newest')}
        trailing={
          <Row gap="lg">
            {!hasCriteria(search) && (
              <Button
                size="small"
                variant="text"
                icon="link-variant"
                label={t('jobs.link.openShort')}
                disabled={isOffline}
                onPress={() => onOpenSheet('link')}
              />
            )}
            <Button
              size="small"
              variant="text"
              icon="tune-variant"
              label={t('jobs.filters.title')}
              disabled={isOffline}
              onPress={() => onOpenSheet('filters')}
            />
          </Row>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm, paddingVertical: 2 },
  hint: { paddingVertical: spacing.xs },
});
