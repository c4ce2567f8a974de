import { WebView } from 'react-native-webview';
import type { WebViewService } from './types';

export const nativeWebView: WebViewService = {
  View: ({ url }) => <WebView source={{ uri: url }} incognito />,
};
