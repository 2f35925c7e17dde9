import type { AppServices, KeyValueStorage } from '@/types/services';

import { createAppProcess } from './appProcess';
import type { DeviceState } from './deviceState';
import { createEmitter } from './emitter';
import type { FakeAppSpec } from './fakeApp';
import { createFaultInjector } from './faults';
import { createFileControls } from './fileControls';
import { createFileSystem, type FileNode } from './fileSystem';
import { createFakePackageGateway } from './gateway/createFakePackageGateway';
import { createMemoryStorage, createProcessStorage } from './keyValueStorage';
import { type AppChanges, createPackageManager } from './packageManager';
import { createPromptQueue, type FakeDocument, type PromptPolicy } from './prompts';
import { type DeviceSettings, resolveSettings } from './settings';
import { createFakeSystemUi } from './systemUi';

/** What has happened to a device since it was created from its `apps`. Serializable as JSON. */
export interface DeviceSnapshot {
  appChanges: AppChanges;
  files: FileNode[];
}

export interface FakeDeviceConfig extends Partial<DeviceSettings> {
  apps?: FakeAppSpec[];
  /** Defaults to WAIT. */
  promptPolicy?: PromptPolicy;
  snapshot?: DeviceSnapshot;
  /** Replaces the in-memory `storedValues`. */
  keyValueStorage?: KeyValueStorage;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice(config: FakeDeviceConfig = {}) {
  const changes = createEmitter();
  const settings = resolveSettings(config);
  const storedValues = new Map<string, string>();
  const state: DeviceState = {
    settings,
    fileSystem: createFileSystem(settings, config.snapshot?.files ?? [], changes.emit),
    packages: createPackageManager(settings, config.apps ?? [], config.snapshot?.appChanges ?? [], {
      onPackageEvent: (packageName) => current.appProcess.packageEvents.emit(packageName),
      onChange: changes.emit,
    }),
    prompts: createPromptQueue(config.promptPolicy ?? 'WAIT'),
    faults: createFaultInjector(killProcess),
    keyValueStorage: config.keyValueStorage ?? createMemoryStorage(storedValues),
    calls: [],
    sharedFiles: [],
    selectedDocuments: [],
    documentsByUri: new Map(),
    uiState: {
      isKeepAwakeEnabled: false,
      isSplashScreenVisible: true,
      hapticCount: 0,
      colorScheme: 'SYSTEM',
    },
    updateSettings(settingChanges) {
      Object.assign(settings, settingChanges);
      changes.emit();
    },
  };
  let current = startProcess();
  let processId = 1;

  function startProcess() {
    const appProcess = createAppProcess(state.prompts);
    const services: AppServices = {
      packageGateway: createFakePackageGateway(state, appProcess),
      systemUi: createFakeSystemUi(state, appProcess),
      keyValueStorage: createProcessStorage(state, appProcess),
    };
    return { appProcess, services };
  }

  function killProcess(): void {
    current.appProcess.kill();
    state.uiState.isKeepAwakeEnabled = false;
  }

  return {
    /** The services of the current process. */
    get services(): AppServices {
      return current.services;
    },
    ...state.packages.controls,
    files: createFileControls(state.fileSystem),
    prompts: state.prompts.controls,
    faults: state.faults.controls,
    calls: state.calls,
    sharedFiles: state.sharedFiles,
    storedValues,
    uiState: state.uiState,
    getSettings: (): DeviceSettings => ({ ...settings }),
    updateSettings: state.updateSettings,
    /** Sets what the document picker returns when it is confirmed. */
    selectDocuments(documents: FakeDocument[]): void {
      state.selectedDocuments = documents;
      changes.emit();
    },
    getSelectedDocuments: () => state.selectedDocuments,
    moveToBackground: () => current.appProcess.setHasUserLeft(true),
    moveToForeground: () => current.appProcess.setHasUserLeft(false),
    getProcessId: () => processId,
    killProcess,
    /** Ends the current process and starts another on the same apps, files and storage. */
    restartProcess(): AppServices {
      killProcess();
      state.uiState.isSplashScreenVisible = true;
      current = startProcess();
      processId += 1;
      changes.emit();
      return current.services;
    },
    /** Calls `listener` after each change to the apps, files, settings, selection or process. */
    subscribe: changes.subscribe,
    getSnapshot: (): DeviceSnapshot => ({
      appChanges: state.packages.getChanges(),
      files: state.fileSystem.listNodes(),
    }),
  };
}
