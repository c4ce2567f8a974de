import {
  mdiAlertCircle,
  mdiArrowLeft,
  mdiCheckCircle,
  mdiOpenInNew,
} from '@mdi/js';
import { Link, useParams } from 'react-router';
import {
  applicationsApi,
  useGetApplicationQuery,
} from '../../../../../src/api/applications';
import type {
  ApplicationDetail,
  TimelineEvent,
} from '../../../../../src/api/generated';
import {
  getFieldsTitleKey,
  getStateBadge,
  isUnsent,
  listActions,
} from '../../../../../src/screens/queue/applicationRules';
import type { Tone } from '../../../../../src/theme';
import { formatDateTime } from '../../../../../src/utils/dates';
import { joinDetails } from '../../../../../src/utils/text';
import { Badge } from '../../components/Badge';
import { DownloadButton } from '../../components/DownloadButton';
import { Avatar, Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { strings, t } from '../../strings';
import { POLLING_OPTIONS } from './polling';
import { ReceiptField } from './ReceiptField';

const PROBLEM_TONES: Partial<Record<TimelineEvent['type'], Tone>> = {
  needs_input: 'warning',
  failed: 'error',
};

function Timeline({ events }: { events: TimelineEvent[] }) {
  return (
    <ol className="stack timeline">
      {events.map(({ type, occurredAt, filledFields, totalFields }, index) => (
        <li
          key={index}
          className="row"
          data-tone={PROBLEM_TONES[type] ?? 'success'}
        >
          <Icon path={PROBLEM_TONES[type] ? mdiAlertCircle : mdiCheckCircle} />
          <div>
            <p>{t(`queue.timeline.${type}`, { filledFields, totalFields })}</p>
            <time dateTime={occurredAt}>{formatDateTime(occurredAt)}</time>
          </div>
        </li>
      ))}
    </ol>
  );
}

function Receipt({ application }: { application: ApplicationDetail }) {
  const [loadScreenshot] =
    applicationsApi.useLazyGetConfirmationScreenshotQuery();
  const { id, job, fields, error } = application;
  return (
    <div className="columns">
      <div className="stack">
        <section className="card stack">
          <div className="row">
            <Avatar name={job.company} />
            <div className="grow">
              <h2>{job.title}</h2>
              <small>{joinDetails(job.company, job.location)}</small>
            </div>
            <Badge {...getStateBadge(application)} />
          </div>
          {application.removed && (
            <Notice tone="primary" message={t('queue.receipt.removed')} />
          )}
          {listActions(application).length > 0 && (
            <Notice
              tone={error ? 'warning' : 'primary'}
              title={error}
              message={strings.applications.continueInApp}
            />
          )}
        </section>
        {fields.length > 0 && (
          <section className="card stack">
            <h2>{t(getFieldsTitleKey(application))}</h2>
            <dl className="divided">
              {fields.map(field => (
                <ReceiptField
                  key={field.fieldId}
                  applicationId={id}
                  field={field}
                  showsProblem={isUnsent(application)}
                />
              ))}
            </dl>
          </section>
        )}
        {fields.length === 0 && application.group === 'filling' && (
          <Notice tone="primary" message={t('queue.receipt.noFields')} />
        )}
      </div>
      <aside className="card stack">
        <h2>{strings.applications.timeline}</h2>
        <Timeline events={application.timeline} />
        {application.hasConfirmationScreenshot && (
          <DownloadButton loadFile={() => loadScreenshot(id).unwrap()}>
            {t('queue.confirmation.title')}
          </DownloadButton>
        )}
        <a
          className="button outline"
          href={job.applyUrl}
          target="_blank"
          rel="noreferrer"
        >
          <Icon path={mdiOpenInNew} />
          {t('queue.receipt.viewJob')}
        </a>
      </aside>
    </div>
  );
}

export function ReceiptPage() {
  const { applicationId = '' } = useParams();
  // The generated endpoint inserts its argument into the request path unescaped.
  const query = useGetApplicationQuery(
    encodeURIComponent(applicationId),
    POLLING_OPTIONS,
  );
  return (
    <Page
      title={t('queue.receipt.title')}
      leading={
        <Link
          to="/applications"
          className="icon-button header"
          aria-label={strings.applications.back}
        >
          <Icon path={mdiArrowLeft} />
        </Link>
      }
    >
      <QueryContent query={query}>
        {application => <Receipt application={application} />}
      </QueryContent>
    </Page>
  );
}
