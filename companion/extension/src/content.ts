/** Runs in the tab's isolated world, after the user asks. It has no token and makes no request. */
import '../../../fill-script/src';
import type { FillScript } from '../../../fill-script/src/types';
import {
  PAGE_EVENT_KEY,
  type ContentScope,
  type DocumentDescription,
  type PageCall,
  type PageCallResponse,
  type PageEventMessage,
} from './messages';

const scope = window as typeof window &
  ContentScope & { FillScript: FillScript };

async function runCall({ origin, method, args }: PageCall): Promise<unknown> {
  if (location.origin !== origin) {
    throw new Error(
      `${method} was meant for ${origin}, not ${location.origin}`,
    );
  }
  return Reflect.apply(scope.FillScript[method], scope.FillScript, args);
}

function connectDocument(tabId: number): DocumentDescription {
  scope.FillScript.watchPage(event => {
    const message: PageEventMessage = {
      tabId,
      origin: location.origin,
      event,
      sentAt: Date.now(),
    };
    chrome.storage.session.set({ [PAGE_EVENT_KEY]: message });
  });
  const [timing] = performance.getEntriesByType(
    'navigation',
  ) as PerformanceNavigationTiming[];
  return { url: location.href, httpStatus: timing.responseStatus };
}

if (!Object.hasOwn(scope, 'connectDocument')) {
  scope.connectDocument = connectDocument;
  chrome.runtime.onMessage.addListener(
    (
      call: PageCall,
      _sender,
      sendResponse: (response: PageCallResponse) => void,
    ) => {
      runCall(call).then(
        result => sendResponse({ hasSucceeded: true, result }),
        () => sendResponse({ hasSucceeded: false }),
      );
      // Keeps the channel open for the asynchronous response.
      return true;
    },
  );
}
