import type { FillSessionState, PageStatus } from './types';

/** How every host presents a page that has no fields to count. The texts are in `apply.notices`. */
export const NOTICE_STYLES = {
  needsApproval: { icon: 'shield-alert-outline', tone: 'warning' },
  loginWall: { icon: 'account-lock-outline', tone: 'warning' },
  captcha: { icon: 'robot-outline', tone: 'warning' },
  emailedCode: { icon: 'email-outline', tone: 'warning' },
  closed: { icon: 'briefcase-off-outline', tone: 'neutral' },
  siteError: { icon: 'alert-circle-outline', tone: 'error' },
  noForm: { icon: 'text-box-search-outline', tone: 'neutral' },
  review: { icon: 'text-box-check-outline', tone: 'success' },
  unverifiedConfirmation: { icon: 'help-circle-outline', tone: 'warning' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'warning' },
} as const;

export type NoticeName = keyof typeof NOTICE_STYLES;

/** These ask the user to act, which matters more than a press that has no result yet. */
const CHALLENGE_STATUSES: PageStatus[] = [
  'captcha',
  'emailedCode',
  'loginWall',
];

/** Chooses what a host shows about the page of an active session. */
export function selectPageView(
  state: FillSessionState,
): NoticeName | 'loading' | 'filling' | 'form' | 'error' {
  if (
    state.lastPress?.isPending &&
    !CHALLENGE_STATUSES.includes(state.pageStatus)
  ) {
    return 'unconfirmed';
  }
  if (state.errorMessage) {
    return 'error';
  }
  return state.pageStatus === 'form' && state.fields.length === 0
    ? 'review'
    : state.pageStatus;
}
