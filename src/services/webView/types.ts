import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  /** Evaluates `script` in the top document. */
  injectScript(script: string): void;
  /** Loads `url` in place of the current history entry. */
  replaceUrl(url: string): void;
  reloadPage(): void;
  goBack(): void;
}

export interface WebViewLocation {
  url: string;
  isLoading: boolean;
  canGoBack: boolean;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** The first page. It must not change while the view is mounted. */
  url: string;
  /** Evaluated at least once in every top document, possibly before that has been parsed. */
  documentScript: string;
  /** Whether a link to a new window opens in the phone's browser instead of replacing the page. */
  opensWindowsExternally: boolean;
  /** Whether Android's back button goes to the previous page instead of closing the screen. */
  handlesBackButton: boolean;
  /** `frameUrl` comes from the browser. On Android it is only an origin, and can be any frame's. */
  onMessage(data: string, frameUrl: string): void;
  onLocationChange(location: WebViewLocation): void;
  /** The next document has an HTTP status of 400 or more. */
  onHttpError(httpStatus: number): void;
  /** The page could not be loaded, or its process ended. `reloadPage` recovers from both. */
  onLoadError(): void;
}

export interface WebViewService {
  View: ComponentType<WebViewProps>;
  clearCookies(): Promise<void>;
}
