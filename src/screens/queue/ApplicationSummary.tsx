import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Application, ApplicationDetail } from '../../api/generated';
import { Card, JobHeading, ListRow, Notice, Touchable } from '../../components';
import { spacing } from '../../theme';
import { StateBadge } from './StateBadge';
import { Timeline } from './Timeline';

function StateNotice({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { state, error, errorCode, possiblySent, removed } = application;
  if (removed) {
    return <Notice tone="neutral" message={t('queue.receipt.removed')} />;
  }
  // Missing values have their own section.
  if (!error || !errorCode || errorCode === 'missing_values') {
    return null;
  }
  const causes: Partial<Record<typeof errorCode, string>> = t('queue.causes', {
    returnObjects: true,
  });
  return (
    <Notice
      tone={state === 'failed' && !possiblySent ? 'error' : 'warning'}
      title={error}
      message={causes[errorCode]}
    />
  );
}

interface Props {
  application: Application;
  detail: ApplicationDetail | undefined;
}

export function ApplicationSummary({ application, detail }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: applicationId, jobId, job } = application;
  return (
    <>
      <Card
        gap="none"
        style={detail?.hasConfirmationScreenshot && styles.cardWithRow}
      >
        <Touchable
          accessibilityHint={t('queue.receipt.viewJob')}
          onPress={() => navigation.navigate('JobDetail', { jobId })}
          style={detail && styles.heading}
        >
          <JobHeading
            job={job}
            badge={<StateBadge application={application} />}
          />
        </Touchable>
        {detail && <Timeline events={detail.timeline} />}
        {detail?.hasConfirmationScreenshot && (
          <ListRow
            icon="image-outline"
            title={t('queue.confirmation.title')}
            subtitle={t('queue.confirmation.subtitle')}
            onPress={() =>
              navigation.navigate('Confirmation', { applicationId })
            }
          />
        )}
      </Card>
      <StateNotice application={application} />
    </>
  );
}

const styles = StyleSheet.create({
  cardWithRow: { paddingBottom: spacing.xs },
  heading: { paddingBottom: spacing.md },
});
