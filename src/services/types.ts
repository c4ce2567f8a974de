import type { AxiosInstance } from 'axios';
import type { PlanStatus } from '../api/generated';
import type { WebViewService } from './webView/types';

export type Unsubscribe = () => void;

export type SecretName = 'sessionToken' | 'storageKey';

export interface KeychainService {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface PickedDocument {
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
  /** The value to append to a multipart `FormData`. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface DocumentToSave {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface DocumentService {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
  /** Resolves to false when the user cancels. */
  saveDocument(document: DocumentToSave): Promise<boolean>;
}

export interface NetworkService {
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationService {
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
}

/** `pending` means that the purchase continues outside the app. */
export type UpgradeResult = 'purchased' | 'pending' | 'refused' | 'unavailable';

export interface BillingService {
  getPlan(): Promise<PlanStatus>;
  startUpgrade(): Promise<UpgradeResult>;
  openManage(): Promise<void>;
  restore(): Promise<PlanStatus>;
}

export interface RealtimeListener {
  onConnectionChange(isConnected: boolean): void;
  onEvent(name: string, payload: unknown): void;
}

export interface RealtimeService {
  openConnection(token: string, listener: RealtimeListener): Unsubscribe;
}

export interface Services {
  httpClient: AxiosInstance;
  realtime: RealtimeService;
  keychain: KeychainService;
  storage: StorageService;
  documents: DocumentService;
  network: NetworkService;
  notifications: NotificationService;
  billing: BillingService;
  webView: WebViewService;
}
