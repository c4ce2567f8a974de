import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createHttpClient } from '../api/httpClient';
import { createSocketClient } from '../api/socketClient';
import { createStoreBilling } from './billing';
import { nativeDocuments } from './documents';
import { nativeKeychain } from './keychain';
import { createNativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import type { Services } from './types';
import { nativeWebView } from './webView/nativeWebView';

export function createNativeServices(apiUrl: string): Services {
  const httpClient = createHttpClient(apiUrl);
  return {
    httpClient,
    realtime: createSocketClient(apiUrl),
    keychain: nativeKeychain,
    storage: createAsyncStorage('rolelane'),
    documents: nativeDocuments,
    network: createNativeNetwork(apiUrl),
    notifications: nativeNotifications,
    billing: createStoreBilling({ httpClient, keychain: nativeKeychain }),
    webView: nativeWebView,
  };
}
