import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';
import type {DateTimePickerProps} from '../models/picker';
import type {BillingService} from './billing';
import type {PushService} from './push';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Returns the phone's IANA time zone name. */
  getTimeZone(): string;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setItem(key: string, value: string): Promise<void>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Keystore {
  /** Resolves to null when no secret has that name, and rejects when the keystore cannot be read. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** Opens the system's share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Display {
  hideLaunchScreen(): void;
  /** Stops the screen from dimming until the returned function is called. */
  keepAwake(): Unsubscribe;
}

/** Everything that differs between the release, the dev entries and tests. */
export interface Services {
  apiUrl: string;
  /** Names this phone in an account's list of signed-in phones. */
  deviceName: string;
  clock: Clock;
  storage: KeyValueStorage;
  keystore: Keystore;
  network: NetworkMonitor;
  haptics: Haptics;
  sharing: Sharing;
  display: Display;
  push: PushService;
  createBillingService(apiClient: AxiosInstance): BillingService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
