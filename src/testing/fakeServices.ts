import { createStoreBilling } from '../services/billing';
import type {
  DocumentToSave,
  KeychainService,
  LocalNotification,
  PickedDocument,
  RealtimeListener,
  Services,
} from '../services/types';
import { FakeServer } from './fakeServer';
import { createFakeWebView } from './fakeWebView';

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
  };
}

function createMemoryKeychain(): KeychainService {
  const { getItem, setItem, removeItem } = createMemoryStorage();
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}

function createFakeNetwork(server: FakeServer) {
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    watchConnectivity(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(server.isReachable);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(isOnline: boolean) {
      server.isReachable = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createFakeRealtime() {
  const listeners = new Set<RealtimeListener>();
  return {
    openConnection(_token: string, listener: RealtimeListener) {
      listeners.add(listener);
      listener.onConnectionChange(true);
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent: (name: string, payload: unknown) =>
      listeners.forEach(listener => listener.onEvent(name, payload)),
    setConnected: (isConnected: boolean) =>
      listeners.forEach(listener => listener.onConnectionChange(isConnected)),
  };
}

function createFakeDocuments() {
  const documents = {
    documentToPick: null as PickedDocument | null,
    saved: [] as DocumentToSave[],
    pickDocument: async () => documents.documentToPick,
    async saveDocument(document: DocumentToSave) {
      documents.saved.push(document);
      return true;
    },
  };
  return documents;
}

function createFakeNotifications() {
  const shown: LocalNotification[] = [];
  return {
    shown,
    requestPermission: async () => true,
    async showNotification(notification: LocalNotification) {
      shown.push(notification);
    },
    async clearNotifications() {
      shown.length = 0;
    },
  };
}

export function createFakeServices(server = new FakeServer()) {
  const { httpClient } = server;
  const keychain = createMemoryKeychain();
  return {
    httpClient,
    keychain,
    realtime: createFakeRealtime(),
    storage: createMemoryStorage(),
    documents: createFakeDocuments(),
    network: createFakeNetwork(server),
    notifications: createFakeNotifications(),
    billing: createStoreBilling({ httpClient, keychain }),
    webView: createFakeWebView(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
