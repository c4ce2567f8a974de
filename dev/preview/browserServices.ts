import { createHttpClient } from '../../src/api/httpClient';
import { createSocketClient } from '../../src/api/socketClient';
import type {
  KeychainService,
  NetworkService,
  NotificationService,
  Services,
  StorageService,
} from '../../src/services/types';
import { createFakeBilling } from '../standIns/fakeBilling';
import { browserDocuments } from './browserDocuments';
import { previewWebView } from './webView/previewWebView';

const storage: StorageService = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

const keychain: KeychainService = {
  getSecret: name => storage.getItem(`keychain:${name}`),
  setSecret: (name, value) => storage.setItem(`keychain:${name}`, value),
  deleteSecret: name => storage.removeItem(`keychain:${name}`),
};

const network: NetworkService = {
  watchConnectivity(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};

const notifications: NotificationService = {
  requestPermission: async () => true,
  showNotification: async ({ title, body }) =>
    console.info(`Notification: ${title}: ${body}`),
  clearNotifications: async () => {},
};

export function createBrowserServices(apiUrl: string): Services {
  const httpClient = createHttpClient(apiUrl);
  return {
    httpClient,
    realtime: createSocketClient(apiUrl),
    keychain,
    storage,
    documents: browserDocuments,
    network,
    notifications,
    billing: createFakeBilling({ httpClient, keychain }),
    webView: previewWebView,
  };
}
