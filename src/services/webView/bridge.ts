import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';
import type { FillSessionDriver } from '../../fillSession/driver';
import { parseOrigin } from '../../fillSession/origins';
import type { PageMethod } from '../../fillSession/types';
import { buildCallScript, buildDocumentScript } from './injectedScripts';
import type { WebViewHandle } from './types';

const MAX_MESSAGE_LENGTH = 2_000_000;
const CALL_TIMEOUT_MS = 60_000;

const messageSchema = z.object({
  type: z.enum(['ready', 'event', 'result', 'error']),
  channelKey: z.string(),
  documentId: z.string().max(100),
  callId: z.int().default(0),
  event: z.unknown().optional(),
  result: z.unknown().optional(),
});

interface PageDocument {
  documentId: string;
  origin: string;
}

function parseMessage(data: string) {
  try {
    return data.length <= MAX_MESSAGE_LENGTH
      ? messageSchema.parse(JSON.parse(data))
      : null;
  } catch {
    return null;
  }
}

/** Turns a web view's one-way scripts and messages into a `PageTransport` for each document. */
export class WebViewBridge {
  /** Only top documents receive it. On Android any frame, such as an advertisement, can post. */
  private readonly channelKey = bytesToHex(randomBytes(16));
  readonly documentScript = buildDocumentScript(this.channelKey);
  private readonly pendingCalls = new Map<
    number,
    { resolve(result: unknown): void; reject(error: Error): void }
  >();
  private document: PageDocument | null = null;
  private lastCallId = 0;
  private nextHttpStatus = 200;

  constructor(
    private readonly driver: Pick<
      FillSessionDriver,
      'attachPage' | 'detachPage' | 'handlePageEvent'
    >,
    private readonly getWebView: () => WebViewHandle | null,
  ) {}

  handleHttpError(httpStatus: number): void {
    this.nextHttpStatus = httpStatus;
  }

  handleMessage(data: string, frameUrl: string): void {
    const message = parseMessage(data);
    const origin = parseOrigin(frameUrl);
    if (!origin || message?.channelKey !== this.channelKey) {
      return;
    }
    const { type, documentId, callId } = message;
    if (type === 'ready') {
      this.connectDocument({ documentId, origin });
      return;
    }
    if (
      documentId !== this.document?.documentId ||
      origin !== this.document.origin
    ) {
      return;
    }
    if (type === 'event') {
      this.driver.handlePageEvent(origin, message.event);
    } else if (type === 'result') {
      this.pendingCalls.get(callId)?.resolve(message.result);
    } else {
      this.pendingCalls
        .get(callId)
        ?.reject(new Error(`Call ${callId} threw in the page`));
    }
  }

  disconnectDocument(): void {
    this.document = null;
    this.driver.detachPage();
    this.pendingCalls.forEach(({ reject }, callId) =>
      reject(new Error(`The document unloaded during call ${callId}`)),
    );
  }

  private connectDocument(document: PageDocument): void {
    this.disconnectDocument();
    this.document = document;
    this.driver.attachPage({
      origin: document.origin,
      httpStatus: this.nextHttpStatus,
      callMethod: (method, args) => this.callMethod(document, method, args),
      replaceUrl: url => this.getWebView()?.replaceUrl(url),
    });
    this.nextHttpStatus = 200;
  }

  private async callMethod(
    document: PageDocument,
    method: PageMethod,
    args: unknown[],
  ) {
    if (document !== this.document) {
      throw new Error(`The document unloaded before ${method} was called`);
    }
    const { documentId, origin } = document;
    const callId = ++this.lastCallId;
    let timer: ReturnType<typeof setTimeout>;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(callId, { resolve, reject });
      timer = setTimeout(
        () =>
          reject(new Error(`${method} took more than ${CALL_TIMEOUT_MS} ms`)),
        CALL_TIMEOUT_MS,
      );
      this.getWebView()?.injectScript(
        buildCallScript(origin, { documentId, callId, method, args }),
      );
    }).finally(() => {
      clearTimeout(timer);
      this.pendingCalls.delete(callId);
    });
  }
}
