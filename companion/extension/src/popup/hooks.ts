import { useEffect, useState } from 'react';
import { loadLocalItem } from '../storage';
import { loadTabRecord } from '../tabRecords';

/** Returns undefined until the item has been read, and null when it is absent. */
function useStoredItem<Key, Value>(
  area: 'local' | 'session',
  loadItem: (key: Key) => Promise<Value>,
  key: Key,
): Value | null | undefined {
  const [value, setValue] = useState<Value | null>();
  useEffect(() => {
    const { onChanged } = chrome.storage[area];
    async function readItem() {
      setValue((await loadItem(key)) ?? null);
    }
    readItem();
    onChanged.addListener(readItem);
    return () => onChanged.removeListener(readItem);
  }, [area, loadItem, key]);
  return value;
}

export function useLocalItem(key: 'token' | 'codeEmail') {
  return useStoredItem('local', loadLocalItem<typeof key>, key);
}

export function useTabRecord(tabId: number) {
  return useStoredItem('session', loadTabRecord, tabId);
}

/** The tab's `url` is undefined when the extension has no access to its page. */
export function useActiveTab(): chrome.tabs.Tab | undefined {
  const [tab, setTab] = useState<chrome.tabs.Tab>();
  useEffect(() => {
    async function readTab() {
      const [activeTab] = await chrome.tabs.query({
        active: true,
        currentWindow: true,
      });
      setTab(activeTab);
    }
    readTab();
    chrome.tabs.onUpdated.addListener(readTab);
    return () => chrome.tabs.onUpdated.removeListener(readTab);
  }, []);
  return tab;
}
