/** The JavaScript that runs in the employer's page. Data enters it only through `JSON.stringify`. */
import fillScriptSource from '../../../fill-script/dist/source.json';
import type { PageMethod } from '../../fillSession/types';

export interface PageCall {
  documentId: string;
  callId: number;
  method: PageMethod;
  args: unknown[];
}

/**
 * Installs the fill script and announces the document. It holds no user data. A page restored from
 * the back-forward cache gets no new injection, so `pageshow` announces it again.
 */
export function buildDocumentScript(channelKey: string): string {
  return `(() => {
  function installBridge() {
    if (Object.prototype.hasOwnProperty.call(window, 'runFillScriptCall')) return;
    ${fillScriptSource}
    const channelKey = ${JSON.stringify(channelKey)};
    const documentId = String(Math.random());
    const postMessage = message =>
      window.ReactNativeWebView.postMessage(JSON.stringify({ ...message, channelKey, documentId }));
    window.runFillScriptCall = async call => {
      if (call.documentId !== documentId) return;
      try {
        const result = await window.FillScript[call.method](...call.args);
        postMessage({ type: 'result', callId: call.callId, result });
      } catch {
        postMessage({ type: 'error', callId: call.callId });
      }
    };
    window.addEventListener('pageshow', event => event.persisted && postMessage({ type: 'ready' }));
    window.FillScript.watchPage(event => postMessage({ type: 'event', event }));
    postMessage({ type: 'ready' });
  }
  if (document.readyState === 'loading') {
    document.addEventListener('DOMContentLoaded', installBridge);
  } else {
    installBridge();
  }
})(); true;`;
}

/** The view can navigate while a call is in flight. A page cannot forge `location.origin`. */
export function buildCallScript(origin: string, call: PageCall): string {
  return `if (location.origin === ${JSON.stringify(origin)}) {
  window.runFillScriptCall?.(${JSON.stringify(call)});
} true;`;
}
