import type { PageMethod } from '../../../src/fillSession/types';

/** From the popup to the service worker. */
export type Command =
  | { type: 'revealField'; fieldId: string }
  | {
      type:
        | 'connectTab'
        | 'startAutofill'
        | 'continueAutofill'
        | 'stopAutofill'
        | 'markSent'
        | 'markNotSent'
        | 'signOut';
    };

export type TabCommand = Command & { tabId: number };

export interface CommandResponse {
  errorMessage: string | null;
}

/** From the service worker to the content script. */
export interface PageCall {
  origin: string;
  method: PageMethod;
  args: unknown[];
}

export interface PageCallResponse {
  hasSucceeded: boolean;
  result?: unknown;
}

/**
 * From the content script to the service worker, as a write to `chrome.storage.session`. Chrome
 * drops a runtime message if its document unloads while the service worker is starting, which is
 * what a submit press causes. A storage change is always delivered.
 */
export interface PageEventMessage {
  tabId: number;
  origin: string;
  event: unknown;
  /** Makes a repeated event a change. */
  sentAt: number;
}

export const PAGE_EVENT_KEY = 'pageEvent';

export interface DocumentDescription {
  url: string;
  httpStatus: number;
}

/** What the content script adds to the `window` of its isolated world. */
export interface ContentScope {
  connectDocument(tabId: number): DocumentDescription;
}
