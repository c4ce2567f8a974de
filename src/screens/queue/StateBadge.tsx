import { useTranslation } from 'react-i18next';
import type { Application } from '../../api/generated';
import { Badge } from '../../components';
import type { Tone } from '../../theme';

const STATE_TONES: Record<Application['state'], Tone> = {
  queued: 'neutral',
  filling: 'primary',
  ready: 'primary',
  needs_input: 'warning',
  submitting: 'primary',
  submitted: 'success',
  failed: 'error',
};

export function StateBadge({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { state, errorCode, missingCount, possiblySent } = application;
  if (possiblySent) {
    return <Badge tone="warning" label={t('queue.states.possiblySent')} />;
  }
  if (errorCode === 'closed' || errorCode === 'batch_stopped') {
    return <Badge label={t(`queue.states.${errorCode}`)} />;
  }
  if (errorCode === 'missing_values') {
    const label = t('queue.card.questions', { count: missingCount });
    return <Badge tone="warning" label={label} />;
  }
  return <Badge tone={STATE_TONES[state]} label={t(`queue.states.${state}`)} />;
}
