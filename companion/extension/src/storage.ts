import type { OutboxEntry } from '../../../src/fillSession/outbox';
import type { FillSessionState } from '../../../src/fillSession/types';

const TAB_KEY_PREFIX = 'tab:';

/** Kept on disk. The service worker makes this area unreadable for content scripts. */
export interface LocalItems {
  token?: string;
  /** The address that awaits a code. The popup closes while the user reads their e-mail. */
  codeEmail?: string;
  outbox?: OutboxEntry[];
}

/** Kept in `chrome.storage.session`, so it outlives the service worker. */
export interface TabRecord {
  /** The page on which the user asked for autofill. */
  postingUrl: string;
  /** The first page outside the posting after a submit press, which may be its confirmation. */
  resultUrl?: string;
  state: FillSessionState;
}

export async function loadLocalItem<Key extends keyof LocalItems>(
  key: Key,
): Promise<LocalItems[Key]> {
  const items = await chrome.storage.local.get<LocalItems>(key);
  return items[key];
}

export function buildTabKey(tabId: number): string {
  return TAB_KEY_PREFIX + tabId;
}

export async function loadTabRecords() {
  const items =
    await chrome.storage.session.get<Record<string, TabRecord>>(null);
  return Object.entries(items)
    .filter(([key]) => key.startsWith(TAB_KEY_PREFIX))
    .map(([key, record]) => ({
      tabId: Number(key.slice(TAB_KEY_PREFIX.length)),
      record,
    }));
}

/** True when the tab has left the posting, so nothing is filled until the user asks again. */
export function isPaused({
  status,
  approvedOrigins,
}: FillSessionState): boolean {
  return status === 'active' && approvedOrigins.length === 0;
}
