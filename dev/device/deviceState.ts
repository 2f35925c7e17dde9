import type { KeyValueStorage } from '@/types/services';
import type { ThemePreference } from '@/types/settings';

import type { FaultInjector, GatewayCall } from './faults';
import type { FileContent } from './fileContent';
import type { FileSystem } from './fileSystem';
import type { PackageManager } from './packageManager';
import type { FakeDocument, PromptQueue, SharedFile } from './prompts';
import type { DeviceSettings } from './settings';

/** What a test can observe of the `SystemUi` calls that show no prompt. */
export interface UiState {
  isKeepAwakeEnabled: boolean;
  isSplashScreenVisible: boolean;
  hapticCount: number;
  colorScheme: ThemePreference;
}

/** Everything that outlives the app's process. */
export interface DeviceState {
  settings: DeviceSettings;
  fileSystem: FileSystem;
  packages: PackageManager;
  prompts: PromptQueue;
  faults: FaultInjector;
  keyValueStorage: KeyValueStorage;
  calls: GatewayCall[];
  sharedFiles: SharedFile[];
  /** What the document picker returns when it is confirmed. */
  selectedDocuments: FakeDocument[];
  documentsByUri: Map<string, FileContent>;
  uiState: UiState;
  updateSettings(changes: Partial<DeviceSettings>): void;
}
