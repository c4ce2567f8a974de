import { groupFields } from '../../../../src/fillSession/fields';
import type { FillSessionState } from '../../../../src/fillSession/types';
import { lightColors } from '../../../../src/theme/colors';

function describeBadge({ status, fields }: FillSessionState) {
  const { missingFields, draftFields } = groupFields(
    status === 'active' ? fields : [],
  );
  if (missingFields.length > 0) {
    return { text: String(missingFields.length), color: lightColors.warning };
  }
  if (draftFields.length > 0) {
    return { text: 'AI', color: lightColors.ai };
  }
  return {
    text: status === 'submitted' ? '✓' : '',
    color: lightColors.success,
  };
}

/** Shows on the toolbar button what the closed popup would. The calls fail for a closed tab. */
export function updateBadge(
  tabId: number,
  state: FillSessionState,
): Promise<unknown> {
  const { text, color } = describeBadge(state);
  return Promise.allSettled([
    chrome.action.setBadgeText({ tabId, text }),
    chrome.action.setBadgeBackgroundColor({ tabId, color }),
  ]);
}
