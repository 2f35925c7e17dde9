import type { PackageGateway, Unsubscribe } from './gateway';
import type { ThemePreference } from './settings';

export interface PickedDocument {
  uri: string;
  name: string;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
}

export interface SystemUi {
  /** Resolves when the share sheet closes. Rejects with SHARE_FAILED, also while one is open. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Empty when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
  playLongPressHaptic(): void;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): void;
  /** Applies the theme to native views, such as the navigation bar. */
  setColorScheme(preference: ThemePreference): void;
  /** Calls `listener` each time the app returns to the foreground. */
  addForegroundListener(listener: () => void): Unsubscribe;
  /** Resolves at once when the app is in the foreground. */
  waitForForeground(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface AppServices {
  packageGateway: PackageGateway;
  systemUi: SystemUi;
  keyValueStorage: KeyValueStorage;
}
