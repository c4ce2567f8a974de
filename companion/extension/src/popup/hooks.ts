import { useEffect, useState } from 'react';

/** Returns undefined until the item has been read, and null when it is absent. */
export function useStoredItem<Value>(
  area: 'local' | 'session',
  key: string,
): Value | null | undefined {
  const [value, setValue] = useState<Value | null>();
  useEffect(() => {
    const storage = chrome.storage[area];
    async function readItem() {
      const items = await storage.get<Record<string, Value | undefined>>(key);
      setValue(items[key] ?? null);
    }
    readItem();
    storage.onChanged.addListener(readItem);
    return () => storage.onChanged.removeListener(readItem);
  }, [area, key]);
  return value;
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
