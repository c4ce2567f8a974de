import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requiresPremium } from '../../api/errors';
import type { Job } from '../../api/generated';
import { useSearchJobsInfiniteQuery, type JobSearch } from '../../api/jobs';
import { useGetPlanQuery } from '../../api/plan';
import {
  CardList,
  EmptyState,
  ScrollContent,
  SkeletonCards,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { useAppSelector } from '../../redux/hooks';
import type { SearchState } from '../../redux/slices/searchSlice';
import { AiLimitState } from './AiLimitState';
import { FiltersSheet } from './FiltersSheet';
import { JobCard } from './JobCard';
import { JobLinkSheet } from './JobLinkSheet';
import { hasCriteria, ResultsHeader } from './ResultsHeader';
import type { SearchForm } from './useSearchForm';

function buildJobSearch({ text, filters, queries }: SearchState): JobSearch {
  if (queries.length === 0) {
    return { q: text, ...filters };
  }
  return {
    queries: queries.map(query => ({
      keywords: query.keywords,
      level: query.level ?? filters.level,
      location: query.location ?? filters.location,
      remote: query.remote ?? filters.remote,
    })),
  };
}

function renderJob({ item }: { item: Job }) {
  return <JobCard job={item} />;
}

export function SearchTab({ form }: { form: SearchForm }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const search = useAppSelector(state => state.search);
  const [openSheet, setOpenSheet] = useState<'filters' | 'link'>();
  const jobSearch = buildJobSearch(search);
  const { data: plan } = useGetPlanQuery();
  const isAtAiLimit = 'queries' in jobSearch && plan?.hasAiAccess === false;
  const query = useSearchJobsInfiniteQuery(jobSearch, { skip: isAtAiLimit });
  const pages = query.currentData?.pages;
  const closeSheet = () => setOpenSheet(undefined);

  if (form.isPlanning) {
    return (
      <ScrollContent>
        <SkeletonCards />
      </ScrollContent>
    );
  }
  if (isAtAiLimit || (query.isError && requiresPremium(query.error))) {
    return (
      <ScrollContent>
        <AiLimitState form={form} />
      </ScrollContent>
    );
  }
  return (
    <>
      <CardList
        // A new search starts at the top of the list.
        key={JSON.stringify(jobSearch)}
        query={query}
        items={pages?.flatMap(page => page.items)}
        renderItem={renderJob}
        header={
          <ResultsHeader
            firstPage={pages?.[0]}
            onRepeatSearch={form.submitSearch}
            onOpenSheet={setOpenSheet}
          />
        }
        emptyState={
          <EmptyState
            illustration="jobs"
            title={t(
              hasCriteria(search)
                ? 'jobs.search.empty'
                : 'jobs.search.emptyBoard',
            )}
            message={t('jobs.search.emptyMessage')}
            action={{
              label: t('jobs.link.open'),
              icon: 'link-variant',
              variant: 'tinted',
              disabled: isOffline,
              onPress: () => setOpenSheet('link'),
            }}
          />
        }
      />
      <FiltersSheet visible={openSheet === 'filters'} onClose={closeSheet} />
      <JobLinkSheet visible={openSheet === 'link'} onClose={closeSheet} />
    </>
  );
}
