import type { Application } from '../../../../../src/api/generated';
import type { Tone } from '../../../../../src/theme';
import { t } from '../../strings';

const STATE_TONES: Partial<Record<Application['state'], Tone>> = {
  queued: 'neutral',
  needs_input: 'warning',
  submitted: 'success',
  failed: 'error',
};

export function getStateBadge({ state, possiblySent }: Application): {
  tone: Tone;
  label: string;
} {
  return possiblySent
    ? { tone: 'warning', label: t('queue.states.possiblySent') }
    : {
        tone: STATE_TONES[state] ?? 'primary',
        label: t(`queue.states.${state}`),
      };
}

export function getFieldsTitleKey({ state }: Application) {
  return state === 'submitted' ? 'queue.receipt.sent' : 'queue.receipt.entered';
}
