/**
 * Each tab's state is in `chrome.storage.session`, so it outlives the service worker and stays off
 * the disk. Content scripts send their events through that area, and can therefore read all of it.
 * Records are encrypted with a key that content scripts cannot read.
 */
import { createTaskQueue } from '../../../src/fillSession/taskQueue';
import type { FillSessionState } from '../../../src/fillSession/types';
import {
  createEncryptedStorage,
  type EncryptedStorage,
} from '../../../src/redux/encryptedStorage';
import { loadLocalItem, type LocalItems } from './storage';

const TAB_ID_PATTERN = /(?<=tab:)\d+$/;

export interface TabRecord {
  /** The page on which the user asked for autofill. */
  postingUrl: string;
  /** The first page outside the posting after a submit press, which may be its confirmation. */
  resultUrl?: string;
  state: FillSessionState;
}

const { local, session } = chrome.storage;
const enqueueTask = createTaskQueue();

/** Tasks run in order. Each reads the key again, because signing out deletes it. */
function runStorageTask<Result>(
  task: (storage: EncryptedStorage) => Promise<Result>,
): Promise<Result> {
  return enqueueTask(() => task(openStorage()));
}

function openStorage(): EncryptedStorage {
  return createEncryptedStorage({
    keychain: {
      getSecret: async () => (await loadLocalItem('storageKey')) ?? null,
      setSecret: (_name, storageKey) => local.set<LocalItems>({ storageKey }),
      deleteSecret: () => local.remove<LocalItems>('storageKey'),
    },
    storage: {
      getItem: async key =>
        (await session.get<Record<string, string>>(key))[key] ?? null,
      setItem: (key, value) => session.set({ [key]: value }),
      removeItem: key => session.remove(key),
      getAllKeys: () => session.getKeys(),
    },
  });
}

function buildTabKey(tabId: number): string {
  return `tab:${tabId}`;
}

/** Without a key, `saveTabRecord` stores nothing. */
export function ensureTabRecordKey(): Promise<void> {
  return runStorageTask(storage => storage.ensureKey());
}

export function saveTabRecord(tabId: number, record: TabRecord): Promise<void> {
  const json = JSON.stringify(record);
  return runStorageTask(storage => storage.setItem(buildTabKey(tabId), json));
}

export function removeTabRecord(tabId: number): Promise<void> {
  return runStorageTask(storage => storage.removeItem(buildTabKey(tabId)));
}

/** A record that fails authentication counts as absent. */
export async function loadTabRecord(tabId: number): Promise<TabRecord | null> {
  const json = await runStorageTask(storage =>
    storage.getItem(buildTabKey(tabId)),
  ).catch(() => null);
  return json ? JSON.parse(json) : null;
}

export async function listRecordedTabIds(): Promise<number[]> {
  const keys = await session.getKeys();
  return keys.flatMap(key => key.match(TAB_ID_PATTERN) ?? []).map(Number);
}
