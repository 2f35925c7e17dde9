import { createStore } from 'zustand/vanilla';

import { createBackupEntries } from '@/domain/backup/entries';
import { getStemKey } from '@/domain/backup/paths';
import type { BackupEntry, LeftoverBackup } from '@/types/backup';
import type { ErrorCode } from '@/types/errors';
import type { DeviceInfo } from '@/types/gateway';

import type { AppStore } from './appStore';
import type { BackupPersistence } from './backupPersistence';
import type { SettingsStore } from './settingsStore';

export interface BackupStoreState {
  /** Apps in label order, and the backups of one app newest version first. */
  entries: BackupEntry[];
  leftovers: LeftoverBackup[];
  /** Packages that this app uninstalled and has not reinstalled. */
  uninstalledPackageNames: string[];
  /** LOADING until the first sync has ended. DENIED and FAILED keep the entries. */
  syncStatus: 'LOADING' | 'READY' | 'DENIED' | 'FAILED';
  errorCode: ErrorCode | null;
  freeSpaceBytes: number | null;
  /** Waits for a running job. Never rejects. */
  syncBackups(): Promise<void>;
  setPinned(stem: string, isPinned: boolean): void;
}

interface BackupStoreDependencies {
  persistence: BackupPersistence;
  deviceInfo: DeviceInfo;
  appStore: AppStore;
  settingsStore: SettingsStore;
  syncBackups(): Promise<void>;
}

export function createBackupStore(dependencies: BackupStoreDependencies) {
  const { persistence, deviceInfo, appStore, settingsStore, syncBackups } = dependencies;
  const { recordStore, choiceStore, setChoice } = persistence;

  function deriveEntries(): BackupEntry[] {
    return createBackupEntries(
      recordStore.getState().records,
      choiceStore.getState().pinnedStemKeys,
      appStore.getState().catalog.appsByPackageName,
      deviceInfo,
      new Intl.Collator(settingsStore.getState().language ?? undefined),
    );
  }

  const store = createStore<BackupStoreState>()(() => ({
    entries: deriveEntries(),
    leftovers: [],
    uninstalledPackageNames: choiceStore.getState().uninstalledPackageNames,
    syncStatus: 'LOADING',
    errorCode: null,
    freeSpaceBytes: null,
    syncBackups,
    setPinned: (stem, isPinned) => setChoice('pinnedStemKeys', getStemKey(stem), isPinned),
  }));

  const updateEntries = () => store.setState({ entries: deriveEntries() });
  recordStore.subscribe(updateEntries);
  choiceStore.subscribe(({ pinnedStemKeys, uninstalledPackageNames }, previous) => {
    if (pinnedStemKeys !== previous.pinnedStemKeys) updateEntries();
    else store.setState({ uninstalledPackageNames });
  });
  appStore.subscribe((state, previous) => {
    if (state.catalog !== previous.catalog) updateEntries();
  });
  settingsStore.subscribe((state, previous) => {
    if (state.language !== previous.language) updateEntries();
  });
  return store;
}
