import type { Application } from '../../api/generated';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme/colors';

const STATE_TONES = {
  queued: 'neutral',
  filling: 'primary',
  ready: 'primary',
  needs_input: 'warning',
  submitting: 'primary',
  submitted: 'success',
  failed: 'error',
} as const;

export type ApplicationAction =
  | 'review'
  | 'submit'
  | 'answer'
  | 'addResume'
  | 'openForm'
  | 'retry'
  | 'resend'
  | 'markSent'
  | 'remove';

/** An application can be edited and removed until it is being sent. */
export function isUnsent({ state }: Application): boolean {
  return state !== 'submitting' && state !== 'submitted';
}

/** Returns the user's next steps. The last one is the primary action. */
export function listActions(application: Application): ApplicationAction[] {
  const { state, group, errorCode, canRetry, possiblySent } = application;
  if (application.removed || group === 'filling' || !isUnsent(application)) {
    return [];
  }
  if (possiblySent) {
    return canRetry ? ['resend', 'markSent'] : ['markSent', 'openForm'];
  }
  if (state === 'ready') {
    return ['review', 'submit'];
  }
  switch (errorCode) {
    case 'missing_resume':
      return ['addResume'];
    case 'missing_values':
    case 'form_changed':
    case 'value_rejected':
      return ['openForm', 'answer'];
    case 'closed':
    case 'blocked_address':
      return ['remove'];
    default:
      return canRetry ? ['openForm', 'retry'] : ['markSent', 'openForm'];
  }
}

export function getFieldsTitleKey(application: Application) {
  if (application.state === 'submitted') {
    return 'queue.receipt.sent';
  }
  return application.state === 'failed' || application.possiblySent
    ? 'queue.receipt.entered'
    : 'queue.receipt.unsent';
}

export function getStateBadge(application: Application): {
  tone: Tone;
  label: string;
} {
  const { state, errorCode, missingCount, possiblySent } = application;
  if (possiblySent) {
    return { tone: 'warning', label: i18n.t('queue.states.possiblySent') };
  }
  if (errorCode === 'closed' || errorCode === 'batch_stopped') {
    return { tone: 'neutral', label: i18n.t(`queue.states.${errorCode}`) };
  }
  if (errorCode === 'missing_values') {
    const label = i18n.t('queue.card.questions', { count: missingCount });
    return { tone: 'warning', label };
  }
  return { tone: STATE_TONES[state], label: i18n.t(`queue.states.${state}`) };
}
