import type { WebViewService } from '../../../src/services/webView/types';

export const previewWebView: WebViewService = {
  View: ({ url }) => <iframe src={url} />,
};
