import type { Application } from '../../api/generated';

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
