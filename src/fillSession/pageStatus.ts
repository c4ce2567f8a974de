import type { PageSnapshot, PageState } from '../../fill-script/src/types';
import type { PageStatus } from './types';

const STATUS_BY_STATE: Record<PageState, PageStatus> = {
  form: 'form',
  confirmation: 'unverifiedConfirmation',
  login_wall: 'loginWall',
  captcha: 'captcha',
  closed: 'closed',
  no_form: 'noForm',
};
const REMOVED_PAGE_STATUSES = [404, 410];

export function classifyPage(
  snapshot: PageSnapshot,
  httpStatus: number,
  isApproved: boolean,
): PageStatus {
  const { state, nextAction, embeddedFormUrl } = snapshot;
  if (snapshot.asksForEmailedCode) {
    return 'emailedCode';
  }
  if (
    !isApproved &&
    (state === 'form' || nextAction === 'apply' || embeddedFormUrl)
  ) {
    return 'needsApproval';
  }
  if (state === 'no_form' && httpStatus >= 400) {
    return REMOVED_PAGE_STATUSES.includes(httpStatus) ? 'closed' : 'siteError';
  }
  return STATUS_BY_STATE[state];
}
