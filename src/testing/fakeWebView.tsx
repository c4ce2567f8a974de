import type { WebViewService } from '../services/webView/types';

export function createFakeWebView(): WebViewService {
  return { View: () => null, clearCookies: async () => {} };
}
