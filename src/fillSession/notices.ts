import type { FillSessionState } from './types';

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

/** True when a press has no result yet and the page is not asking the user for anything. */
function isAwaitingConfirmation({
  lastPress,
  pageStatus,
}: FillSessionState): boolean {
  return (
    lastPress?.isPending === true &&
    pageStatus !== 'captcha' &&
    pageStatus !== 'emailedCode'
  );
}

/** Chooses what a host shows about the page of an active session. */
export function selectPageView(
  state: FillSessionState,
): NoticeName | 'loading' | 'filling' | 'form' | 'error' {
  if (isAwaitingConfirmation(state)) {
    return 'unconfirmed';
  }
  if (state.errorMessage) {
    return 'error';
  }
  return state.pageStatus === 'form' && state.fields.length === 0
    ? 'review'
    : state.pageStatus;
}
