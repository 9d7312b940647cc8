import type { AxiosAdapter } from 'axios';

import type { Billing } from './billing';
import type { DatePicker } from './datePicker';
import type { Documents } from './documents';
import type { FileStore } from './fileStore';
import type { Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Everything that the app needs from outside JavaScript. An entry point passes it to `App`. */
export interface Services {
  apiUrl: string;
  /** Carries the API's requests. Defaults to the platform's XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
  appVersion: string;
  /** BCP 47 tag for numbers and dates. */
  locale: string;
  /** ISO 4217 code that the sign-up form starts with. */
  defaultCurrency: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Kept until the app deletes them. */
  documentFiles: FileStore;
  /** The system deletes these when storage runs low. */
  cacheFiles: FileStore;
  documents: Documents;
  photoPicker: PhotoPicker;
  datePicker: DatePicker;
  notifier: Notifier;
  billing: Billing;
  createId(): string;
  /** The device clock, in milliseconds since the epoch. */
  getTime(): number;
  addConnectivityListener(listener: (isOnline: boolean) => void): Unsubscribe;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
