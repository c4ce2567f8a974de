import type { OutboxEntry } from '../../../src/fillSession/outbox';
import type { FillSessionState } from '../../../src/fillSession/types';

/** Kept on disk. The service worker makes this area unreadable for content scripts. */
export interface LocalItems {
  token?: string;
  /** The address that awaits a code. The popup closes while the user reads their e-mail. */
  codeEmail?: string;
  outbox?: OutboxEntry[];
  /** Encrypts the tab records. */
  storageKey?: string;
}

export async function loadLocalItem<Key extends keyof LocalItems>(
  key: Key,
): Promise<LocalItems[Key]> {
  const items = await chrome.storage.local.get<LocalItems>(key);
  return items[key];
}

/** True when the tab has left the posting, so nothing is filled until the user asks again. */
export function isPaused({
  status,
  approvedOrigins,
}: FillSessionState): boolean {
  return status === 'active' && approvedOrigins.length === 0;
}
