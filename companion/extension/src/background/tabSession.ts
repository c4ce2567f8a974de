import { FillSessionDriver } from '../../../../src/fillSession/driver';
import type { FillSessionState } from '../../../../src/fillSession/types';
import type { ContentScope, PageCall, PageCallResponse } from '../messages';
import { removeTabRecord, saveTabRecord, type TabRecord } from '../tabRecords';
import { updateBadge } from './badge';
import { belongsToPosting } from './postingUrls';
import { api, outbox } from './sessionClient';

/** Serialized and run in the tab. */
function connectContentScript(tabId: number) {
  return (window as typeof window & ContentScope).connectDocument(tabId);
}

/** Returns null when the document has gone or the user has not granted access to its origin. */
async function injectContentScript(tabId: number) {
  try {
    const [{ documentId }] = await chrome.scripting.executeScript({
      target: { tabId },
      files: ['content.js'],
    });
    const [{ result }] = await chrome.scripting.executeScript({
      target: { tabId, documentIds: [documentId] },
      func: connectContentScript,
      args: [tabId],
    });
    return result ? { ...result, documentId } : null;
  } catch {
    return null;
  }
}

/** Connects a fill session driver to the documents of one tab, and stores its state. */
export class TabSession {
  readonly driver: FillSessionDriver;
  private documentId: string | null = null;

  constructor(
    private readonly tabId: number,
    private readonly record: TabRecord,
  ) {
    this.driver = new FillSessionDriver(
      { api, outbox, onStateChange: state => this.saveState(state) },
      record.state,
    );
  }

  /** Treats the tab's page as part of this application, because the user said so. */
  async continueOnCurrentPage(): Promise<void> {
    const { url } = await chrome.tabs.get(this.tabId);
    this.record.postingUrl = url ?? this.record.postingUrl;
    await this.followTab();
  }

  async handlePageEvent(origin: string, event: unknown): Promise<void> {
    this.driver.handlePageEvent(origin, event);
    if (!this.documentId) {
      await this.followTab();
    }
  }

  /** Fills pages of the posting, only reads the page that a press led to, and leaves others alone. */
  async followTab(): Promise<void> {
    const { url } = await chrome.tabs.get(this.tabId);
    const { status, lastPress } = this.driver.getState();
    if (status !== 'active') {
      return;
    }
    if (url && belongsToPosting(url, this.record.postingUrl)) {
      this.record.resultUrl = undefined;
      await this.attachDocument(url, { canFill: true });
      return;
    }
    if (lastPress?.isPending) {
      this.record.resultUrl ??= url;
    }
    this.driver.revokeOrigins();
    if (url && url === this.record.resultUrl) {
      await this.attachDocument(url, { canFill: false });
    } else {
      this.detachDocument();
    }
  }

  /** True when the session has nothing left to do and the tab at `url` has moved on. */
  isFinishedAt(url: string | undefined): boolean {
    const { postingUrl, resultUrl, state } = this.record;
    const isRelatedPage =
      url !== undefined &&
      (url === resultUrl || belongsToPosting(url, postingUrl));
    return state.status !== 'active' && !isRelatedPage;
  }

  private async attachDocument(
    url: string,
    { canFill }: { canFill: boolean },
  ): Promise<void> {
    const document = await injectContentScript(this.tabId);
    // Another URL means that the tab has navigated since, and that navigation has its own event.
    if (document?.url !== url) {
      return;
    }
    const { documentId, httpStatus } = document;
    const { origin } = new URL(url);
    if (documentId !== this.documentId) {
      this.documentId = documentId;
      this.driver.attachPage({
        origin,
        httpStatus,
        callMethod: (method, args) =>
          this.callMethod(documentId, { origin, method, args }),
        replaceUrl: targetUrl =>
          chrome.tabs.update(this.tabId, { url: targetUrl }),
      });
    }
    if (canFill) {
      this.driver.approveOrigin(origin);
    }
  }

  private detachDocument(): void {
    this.documentId = null;
    this.driver.detachPage();
  }

  private async callMethod(
    documentId: string,
    call: PageCall,
  ): Promise<unknown> {
    const response = await chrome.tabs
      .sendMessage<PageCall, PageCallResponse>(this.tabId, call, { documentId })
      .catch(error => {
        if (documentId === this.documentId) {
          this.detachDocument();
        }
        throw error;
      });
    if (!response.hasSucceeded) {
      throw new Error(`${call.method} threw in tab ${this.tabId}`);
    }
    return response.result;
  }

  private saveState(state: FillSessionState): void {
    this.record.state = state;
    if (state.status === 'ended') {
      removeTabRecord(this.tabId);
    } else {
      saveTabRecord(this.tabId, this.record);
    }
    updateBadge(this.tabId, state);
  }
}
