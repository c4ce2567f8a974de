/** The service worker. Chrome restarts it only for listeners that are added synchronously here. */
import { getErrorMessage } from '../../../../src/api/errors';
import {
  PAGE_EVENT_KEY,
  type CommandResponse,
  type PageEventMessage,
} from '../messages';
import { runCommand } from './commands';
import { runHeartbeat, startHeartbeat } from './heartbeat';
import { endSession, findSession } from './sessions';

chrome.storage.local.setAccessLevel({ accessLevel: 'TRUSTED_CONTEXTS' });
chrome.storage.session.setAccessLevel({
  accessLevel: 'TRUSTED_AND_UNTRUSTED_CONTEXTS',
});

chrome.storage.session.onChanged.addListener(async changes => {
  const message = changes[PAGE_EVENT_KEY]?.newValue as
    PageEventMessage | undefined;
  if (message) {
    chrome.storage.session.remove(PAGE_EVENT_KEY);
    const session = await findSession(message.tabId);
    await session?.handlePageEvent(message.origin, message.event);
  }
});

chrome.runtime.onMessage.addListener(
  (message, sender, sendResponse: (response: CommandResponse) => void) => {
    // Only the extension's own popup gives commands.
    if (sender.origin !== location.origin) {
      return false;
    }
    runCommand(message)
      .then(
        () => sendResponse({ errorMessage: null }),
        error => sendResponse({ errorMessage: getErrorMessage(error) }),
      )
      .then(startHeartbeat);
    return true;
  },
);

chrome.tabs.onUpdated.addListener(async (tabId, change, tab) => {
  const session = await findSession(tabId);
  if (session && (change.status || change.url)) {
    await (session.isFinishedAt(tab.url)
      ? endSession(tabId)
      : session.followTab());
  }
});

chrome.tabs.onRemoved.addListener(endSession);
chrome.alarms.onAlarm.addListener(runHeartbeat);
chrome.runtime.onStartup.addListener(startHeartbeat);
chrome.runtime.onInstalled.addListener(startHeartbeat);
