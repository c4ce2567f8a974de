import { useImperativeHandle, useRef } from 'react';
import type {
  WebViewProps,
  WebViewService,
} from '../../../src/services/webView/types';

type FrameWindow = Window &
  typeof globalThis & { navigation?: { canGoBack: boolean } };

const EMPLOYER_HOSTNAME = new URL(import.meta.env.EMPLOYER_SITE_URL).hostname;
const PROXY_ERROR_STATUS = 502;
const FRAME_STYLE = { flex: 1, minHeight: 0, border: 0, background: 'white' };

/** Only the dev employer site is proxied. Any other address shows as a load error. */
function convertToProxiedUrl(url: string): string {
  const { hostname, pathname, search } = new URL(url);
  return hostname === EMPLOYER_HOSTNAME
    ? location.origin + pathname + search
    : 'about:blank';
}

/** An iframe on the preview's origin that reports the origin which a phone would have loaded. */
function PreviewWebView({
  ref,
  url,
  documentScript,
  onMessage,
  onLocationChange,
  onHttpError,
  onLoadError,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const currentUrl = useRef(url);
  const getOrigin = () => new URL(currentUrl.current).origin;
  const getFrameWindow = () =>
    frameRef.current?.contentDocument?.defaultView as FrameWindow | undefined;

  function replaceUrl(targetUrl: string) {
    currentUrl.current = targetUrl;
    frameRef.current?.contentWindow?.location.replace(
      convertToProxiedUrl(targetUrl),
    );
  }

  function connectDocument() {
    const frameWindow = getFrameWindow();
    const [timing] = (frameWindow?.performance.getEntriesByType('navigation') ??
      []) as PerformanceNavigationTiming[];
    if (
      frameWindow?.location.origin !== location.origin ||
      timing.responseStatus === PROXY_ERROR_STATUS
    ) {
      onLoadError();
      return;
    }
    const { pathname, search } = frameWindow.location;
    const pageUrl = getOrigin() + pathname + search;
    currentUrl.current = pageUrl;
    if (timing.responseStatus >= 400) {
      onHttpError(timing.responseStatus);
    }
    onLocationChange({
      url: pageUrl,
      isLoading: false,
      canGoBack: frameWindow.navigation?.canGoBack ?? false,
    });
    Object.assign(frameWindow, {
      // Like the native bridge, it delivers a message after the page's own handlers have run.
      ReactNativeWebView: {
        postMessage: (data: string) =>
          setTimeout(() => onMessage(data, pageUrl)),
      },
    });
    frameWindow.Function(documentScript)();
  }

  useImperativeHandle(ref, () => ({
    // The parameter hides the proxy's origin from the script's own origin check.
    injectScript: script =>
      getFrameWindow()?.Function('location', script)({ origin: getOrigin() }),
    replaceUrl,
    reloadPage: () => replaceUrl(currentUrl.current),
    goBack: () => getFrameWindow()?.history.back(),
  }));

  return (
    <iframe
      ref={frameRef}
      title="Employer's site"
      src={convertToProxiedUrl(url)}
      style={FRAME_STYLE}
      onLoad={connectDocument}
    />
  );
}

export const previewWebView: WebViewService = {
  View: PreviewWebView,
  // The dev employer site scopes each cookie to one posting, and a page cannot delete those.
  clearCookies: async () => {},
};
