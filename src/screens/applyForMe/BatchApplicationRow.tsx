import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../api/generated';
import {
  Badge,
  CompanyAvatar,
  ErrorState,
  ListRow,
  Notice,
  SkeletonRows,
} from '../../components';
import { formatDayAndMonth, formatTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { StateBadge } from '../queue/StateBadge';
import type { ApplicationList } from '../queue/useApplicationList';

const NO_BREAK_SPACE = '\u00A0';

function formatSentTime(timestamp: string): string {
  const text = isToday(timestamp)
    ? formatTime(timestamp)
    : formatDayAndMonth(timestamp);
  return text.replace(' ', NO_BREAK_SPACE);
}

function RowContent({ application }: { application: Application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: applicationId, job, submittedAt } = application;
  return (
    <ListRow
      leading={<CompanyAvatar name={job.company} />}
      title={job.title}
      subtitle={joinDetails(
        job.company,
        submittedAt && formatSentTime(submittedAt),
      )}
      subtitleLines={3}
      trailing={
        submittedAt ? (
          <Badge tone="success" icon="check" label={t('applyForMe.sent')} />
        ) : (
          <StateBadge application={application} />
        )
      }
      onPress={() => navigation.navigate('Application', { applicationId })}
    />
  );
}

export const BatchApplicationRow = memo(RowContent);

/** Stands in for the rows of a batch that has none to show. */
export function BatchListPlaceholder({ list }: { list: ApplicationList }) {
  const { t } = useTranslation();
  if (list.isLoaded) {
    return <Notice tone="neutral" message={t('applyForMe.noApplications')} />;
  }
  return list.error ? (
    <ErrorState error={list.error} onRetry={list.refetch} />
  ) : (
    <SkeletonRows count={3} />
  );
}
