import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { BackHandler, Linking, Networking } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { decideNavigation } from './navigationPolicy';
import type { WebViewProps, WebViewService } from './types';

declare module 'react-native' {
  /** React Native exports this module, but its default type definitions omit it. */
  // eslint-disable-next-line @typescript-eslint/no-shadow
  export const Networking: { clearCookies(callback: () => void): void };
}

/** The library hands any URL outside this list to other apps, so `decideNavigation` sees them all. */
const ALL_ORIGINS = ['*'];

function openExternally(url: string): void {
  // A phone with no app for the URL ignores the link, as a browser does.
  Linking.openURL(url).catch(() => undefined);
}

function NativeWebView({
  ref,
  url,
  documentScript,
  opensWindowsExternally,
  handlesBackButton,
  onMessage,
  onLocationChange,
  onHttpError,
  onLoadError,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  // Android cannot reuse a view whose render process has ended.
  const needsNewView = useRef(false);
  const [viewKey, setViewKey] = useState(0);

  function navigateTo(method: 'assign' | 'replace', targetUrl: string) {
    webViewRef.current?.injectJavaScript(
      `location.${method}(${JSON.stringify(targetUrl)}); true;`,
    );
  }

  function shouldStartLoad(request: WebViewNavigation): boolean {
    const decision = decideNavigation(request);
    if (decision === 'openExternally') {
      openExternally(request.url);
    } else if (decision === 'loadWithoutBody') {
      navigateTo('replace', request.url);
    }
    return decision === 'load';
  }

  function openWindow(targetUrl: string) {
    const decision = decideNavigation({ url: targetUrl, isTopFrame: true });
    if (decision === 'load' && !opensWindowsExternally) {
      navigateTo('assign', targetUrl);
    } else if (decision !== 'block') {
      openExternally(targetUrl);
    }
  }

  useImperativeHandle(ref, () => ({
    injectScript: script => webViewRef.current?.injectJavaScript(script),
    replaceUrl: targetUrl => navigateTo('replace', targetUrl),
    goBack: () => webViewRef.current?.goBack(),
    reloadPage() {
      if (needsNewView.current) {
        needsNewView.current = false;
        setViewKey(key => key + 1);
      } else {
        webViewRef.current?.reload();
      }
    },
  }));

  useEffect(() => {
    if (!handlesBackButton) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        webViewRef.current?.goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [handlesBackButton]);

  return (
    <WebView
      key={viewKey}
      ref={webViewRef}
      source={{ uri: url }}
      incognito
      allowsBackForwardNavigationGestures
      originWhitelist={ALL_ORIGINS}
      // On Android the early injection can miss a document, and the late one waits for every image.
      injectedJavaScriptBeforeContentLoaded={documentScript}
      injectedJavaScript={documentScript}
      onMessage={({ nativeEvent }) =>
        onMessage(nativeEvent.data, nativeEvent.url)
      }
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={({ nativeEvent }) => openWindow(nativeEvent.targetUrl)}
      onNavigationStateChange={navigation =>
        onLocationChange({
          url: navigation.url,
          isLoading: navigation.loading,
          canGoBack: navigation.canGoBack,
        })
      }
      onHttpError={({ nativeEvent }) => onHttpError(nativeEvent.statusCode)}
      onError={event => {
        // Suppresses the library's own error view.
        event.preventDefault();
        onLoadError();
      }}
      onContentProcessDidTerminate={() => onLoadError()}
      onRenderProcessGone={() => {
        needsNewView.current = true;
        onLoadError();
      }}
    />
  );
}

export const nativeWebView: WebViewService = {
  View: NativeWebView,
  // `incognito` stores nothing on iOS. On Android it only empties the shared cookie store at mount.
  clearCookies: () =>
    new Promise(resolve => Networking.clearCookies(() => resolve())),
};
