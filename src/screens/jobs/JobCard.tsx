import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Job } from '../../api/generated';
import {
  Badge,
  Button,
  Card,
  Icon,
  JobHeading,
  Row,
  Text,
  Touchable,
} from '../../components';
import { useOneClickApply } from '../../hooks/useOneClickApply';
import { useQueueStatus } from '../../hooks/useQueueStatus';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';

function QueueAction({ job }: { job: Job }) {
  const { t } = useTranslation();
  const queueJob = useOneClickApply();
  const status = useQueueStatus(job);
  if (status) {
    return <Badge {...status.badge} />;
  }
  return (
    <Button
      size="small"
      variant="tinted"
      icon="lightning-bolt"
      label={t('jobs.apply')}
      accessibilityLabel={t('jobs.applyTo', {
        title: job.title,
        company: job.company,
      })}
      onPress={() => queueJob(job)}
    />
  );
}

export function JobCard({ job, reason }: { job: Job; reason?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card role="listitem" gap="xs" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        style={styles.summary}
      >
        <JobHeading job={job} detail={job.location} />
        {!!reason && (
          <Row gap="xs" align="flex-start">
            <Icon name="creation" size={15} color="ai" />
            <Text variant="caption" color="ai" flex>
              {reason}
            </Text>
          </Row>
        )}
      </Touchable>
      <Row style={styles.footer}>
        <Row flex wrap style={styles.facts}>
          {job.remote && <Badge tone="success" label={t('jobs.remote')} />}
          {job.level && <Badge label={t(`common.levels.${job.level}`)} />}
          <Text variant="caption" color="secondaryText">
            {formatRelativeTime(job.postedAt)}
          </Text>
        </Row>
        <QueueAction job={job} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  summary: { gap: spacing.sm },
  footer: { minHeight: MIN_TOUCH_TARGET },
  facts: { gap: 6, paddingVertical: spacing.xs },
});
