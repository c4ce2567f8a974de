import { mdiChevronRight, mdiLightningBoltOutline } from '@mdi/js';
import { Link, useSearchParams } from 'react-router';
import {
  useListApplicationPagesInfiniteQuery,
  type ApplicationGroup,
} from '../../../../../src/api/applications';
import type { Application } from '../../../../../src/api/generated';
import { getStateBadge } from '../../../../../src/screens/queue/applicationRules';
import { APPLICATION_GROUPS } from '../../../../../src/utils/applicationOrder';
import { formatRelativeTime } from '../../../../../src/utils/dates';
import { joinDetails } from '../../../../../src/utils/text';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Avatar, Icon } from '../../components/Icon';
import { NextPageButton } from '../../components/NextPageButton';
import { Page } from '../../components/Page';
import { EmptyState, QueryContent } from '../../components/QueryContent';
import { strings, t } from '../../strings';
import { POLLING_OPTIONS } from './polling';

function ApplicationRow({ application }: { application: Application }) {
  const { id, job, submittedAt, updatedAt } = application;
  const timestamp = submittedAt ?? updatedAt;
  return (
    <Link to={id} className="application-row">
      <Avatar name={job.company} />
      <div>
        <h3>{job.title}</h3>
        <small>{joinDetails(job.company, job.location)}</small>
      </div>
      <p className="row">
        <Badge {...getStateBadge(application)} />
        <time dateTime={timestamp}>{formatRelativeTime(timestamp)}</time>
      </p>
      <Icon path={mdiChevronRight} />
    </Link>
  );
}

function GroupedApplications({
  applications,
}: {
  applications: Application[];
}) {
  const groups = new Set(applications.map(({ group }) => group));
  return [...groups].map(group => (
    <section
      key={group}
      className="stack compact"
      aria-label={t(`queue.groups.${group}`)}
    >
      <h2>{t(`queue.groups.${group}`)}</h2>
      <ul className="card application-list">
        {applications
          .filter(application => application.group === group)
          .map(application => (
            <li key={application.id}>
              <ApplicationRow application={application} />
            </li>
          ))}
      </ul>
    </section>
  ));
}

export function ApplicationsPage() {
  const [searchParams, setSearchParams] = useSearchParams();
  const selectedGroup = APPLICATION_GROUPS.find(
    group => group === searchParams.get('group'),
  );
  const query = useListApplicationPagesInfiniteQuery(
    { group: selectedGroup },
    POLLING_OPTIONS,
  );
  const counts = query.data?.pages[0].counts;
  const toggleGroup = (group: ApplicationGroup) =>
    setSearchParams(group === selectedGroup ? {} : { group });

  const emptyState = selectedGroup ? (
    <EmptyState
      icon={mdiLightningBoltOutline}
      title={t(`queue.emptyGroups.${selectedGroup}`)}
    >
      <Button onClick={() => setSearchParams({})}>{t('queue.showAll')}</Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={mdiLightningBoltOutline}
      title={strings.applications.emptyTitle}
      message={strings.applications.emptyMessage}
    />
  );

  return (
    <Page
      title={strings.applications.title}
      subtitle={strings.applications.introduction}
      controls={
        <div className="counters">
          {APPLICATION_GROUPS.map(group => (
            <button
              key={group}
              type="button"
              aria-pressed={group === selectedGroup}
              onClick={() => toggleGroup(group)}
            >
              <strong>
                {counts?.[group === 'needs_input' ? 'needsInput' : group] ??
                  '–'}
              </strong>
              {t(`queue.groups.${group}`)}
            </button>
          ))}
        </div>
      }
    >
      {/* Unlike `data`, `currentData` never holds the rows of the previous filter. */}
      <QueryContent query={{ ...query, data: query.currentData }}>
        {({ pages }) =>
          pages[0].items.length > 0 ? (
            <GroupedApplications
              applications={pages.flatMap(page => page.items)}
            />
          ) : (
            emptyState
          )
        }
      </QueryContent>
      <NextPageButton query={query} />
    </Page>
  );
}
