import { Mutex } from 'async-mutex';

import { AppError } from '@/domain/appError';
import { syncBackups } from '@/services/backup/syncBackups';
import type { AppCatalog } from '@/types/app';
import type { DeviceInfo } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';
import type { AppServices } from '@/types/services';

import type { AccessStore } from './accessStore';
import type { AppStore } from './appStore';
import { createBackupIndex } from './backupIndex';
import { loadBackupPersistence } from './backupPersistence';
import { createBackupStore } from './backupStore';
import { createJobActions } from './jobActions';
import { createJobMarker } from './jobMarker';
import { createJobRunner } from './jobRunner';
import { createJobStore } from './jobStore';
import { createPromptRequester, createPromptStore } from './promptStore';
import type { SettingsStore } from './settingsStore';
import type { UsageStore } from './usageStore';

interface BackupStoresDependencies {
  services: AppServices;
  deviceInfo: DeviceInfo;
  createUuid(): string;
  showNotice: ShowNotice;
  appStore: AppStore;
  accessStore: AccessStore;
  settingsStore: SettingsStore;
  usageStore: UsageStore;
}

async function loadCatalog(appStore: AppStore): Promise<AppCatalog> {
  if (appStore.getState().status !== 'READY') await appStore.getState().refreshApps();
  const { status, errorCode, catalog } = appStore.getState();
  if (status !== 'READY') throw new AppError(errorCode ?? 'UNKNOWN', 'The app scan failed.');
  return catalog;
}

/** Hydrates the stores. The caller starts the first sync. */
export async function createBackupStores(dependencies: BackupStoresDependencies) {
  const { services, deviceInfo, createUuid, showNotice } = dependencies;
  const { appStore, accessStore, settingsStore, usageStore } = dependencies;
  const { packageGateway, systemUi, keyValueStorage } = services;

  const persistence = await loadBackupPersistence({ keyValueStorage, showNotice });
  const backupStore = createBackupStore({
    persistence,
    deviceInfo,
    appStore,
    settingsStore,
    syncBackups: requestSync,
  });
  const backupIndex = createBackupIndex(persistence, backupStore.setState);
  const storageContext = { packageGateway, deviceInfo, createUuid, backupIndex };
  // Sync, recovery and jobs all change the backup directory or the index.
  const storageMutex = new Mutex();
  let queuedSync: Promise<void> | null = null;

  async function refreshFreeSpace() {
    const freeSpaceBytes = await packageGateway.getFreeSpaceBytes().catch(() => null);
    backupStore.setState({ freeSpaceBytes });
  }

  // A sync that has not started yet also serves later requests.
  function requestSync(): Promise<void> {
    return (queuedSync ??= storageMutex.runExclusive(async () => {
      queuedSync = null;
      // `syncStatus` reports a failure.
      await syncBackups(storageContext).catch(() => undefined);
      await refreshFreeSpace();
    }));
  }

  accessStore.subscribe(({ status }, { status: previousStatus }) => {
    if (previousStatus && previousStatus.hasStorageAccess !== status?.hasStorageAccess) {
      void requestSync();
    }
  });

  const jobStore = createJobStore();
  const promptStore = createPromptStore();
  const requestPrompt = createPromptRequester(promptStore);
  const jobMarker = createJobMarker({ keyValueStorage, showNotice });
  // Read before any job can start, because each job writes its own marker.
  let interruptedJob = await jobMarker.readMarker();
  const jobRunner = createJobRunner({
    jobStore,
    promptStore,
    jobMarker,
    storageMutex,
    refreshFreeSpace,
    baseContext: {
      ...storageContext,
      systemUi,
      showNotice,
      requestPrompt,
      getCatalog: () => appStore.getState().catalog,
      getMeasuredUsage() {
        const { report } = usageStore.getState();
        const hasUsageAccess = accessStore.getState().status?.hasUsageAccess;
        return hasUsageAccess && report ? report.usageByPackageName : new Map();
      },
      loadCatalog: () => loadCatalog(appStore),
      refreshPackage: (packageName) => appStore.getState().refreshPackage(packageName),
      refreshAccess: () => accessStore.getState().refreshAccess(),
      shouldSaveSplitApks: () => settingsStore.getState().savesSplitApks,
      recordWarningAcknowledgement() {
        settingsStore.setState({ warningAcknowledgedAt: new Date().toISOString() });
      },
      setUninstalledHere(packageName, isUninstalled) {
        persistence.setChoice('uninstalledPackageNames', packageName, isUninstalled);
      },
    },
  });

  /** Shows the JOB_INTERRUPTED prompt at most once, and resolves when the user has closed it. */
  async function reportInterruptedJob(): Promise<void> {
    const details = interruptedJob;
    if (!details) return;
    interruptedJob = null;
    await Promise.all([jobMarker.removeMarker(), requestPrompt('JOB_INTERRUPTED', details)]);
  }

  const jobActions = createJobActions(jobRunner);
  return { backupStore, jobStore, promptStore, jobRunner, jobActions, reportInterruptedJob };
}
