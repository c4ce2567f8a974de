import { useTranslation } from 'react-i18next';
import type { Batch, Quota } from '../../api/generated';
import {
  Badge,
  Column,
  ProgressBar,
  ProgressRing,
  Row,
  Text,
} from '../../components';
import type { ColorName } from '../../theme';
import { formatDayAndMonth } from '../../utils/dates';
import { getBatchStatus, listOutcomes } from './batchSummary';

const RING_COLORS: Record<Batch['state'], ColorName> = {
  running: 'primary',
  paused: 'warning',
  done: 'success',
  failed: 'error',
};

function StatusDetails({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const status = getBatchStatus(batch);
  if (status === 'done' || status === 'stopped' || status === 'failed') {
    return (
      <Row wrap gap="xs">
        {listOutcomes(batch).map(outcome => (
          <Badge key={outcome.label} {...outcome} />
        ))}
      </Row>
    );
  }
  return (
    <Text variant="caption" color="secondaryText">
      {t(`applyForMe.status.${status}.message`)}
    </Text>
  );
}

export function BatchProgress({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const { sent, target, state } = batch;
  return (
    <Row gap="lg">
      <ProgressRing
        progress={sent / target}
        color={RING_COLORS[state]}
        accessibilityLabel={t('applyForMe.progress', { sent, target })}
      >
        <Text variant="title" allowFontScaling={false}>
          {sent}
        </Text>
        <Text variant="caption" color="secondaryText" allowFontScaling={false}>
          {t('applyForMe.ofTarget', { target })}
        </Text>
      </ProgressRing>
      <Column flex gap="xs">
        <Text variant="subheading" aria-live="polite">
          {t(`applyForMe.status.${getBatchStatus(batch)}.title`)}
        </Text>
        <StatusDetails batch={batch} />
      </Column>
    </Row>
  );
}

export function QuotaBar({ quota }: { quota: Quota }) {
  const { t } = useTranslation();
  const { used, limit, resetsAt } = quota;
  const label = t('applyForMe.quota', { used, limit });
  return (
    <Column gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="secondaryText">
          {t('applyForMe.resets', { date: formatDayAndMonth(resetsAt) })}
        </Text>
      </Row>
      <ProgressBar
        progress={used / limit}
        color={used < limit ? 'primary' : 'warning'}
        accessibilityLabel={label}
      />
    </Column>
  );
}
