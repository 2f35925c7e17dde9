import type { AppServices } from '@/types/services';

import { createAccessStore } from './accessStore';
import { createAppStore } from './appStore';
import { createArchiveActions } from './archiveActions';
import { createBackupStores } from './createBackupStores';
import { createDeviceActions } from './deviceActions';
import { createIconCache } from './iconCache';
import { createNoticeStore } from './noticeStore';
import { createOverlayStore } from './overlayStore';
import { createPermissionChangeStore } from './permissionChangeStore';
import { createSettingsStore } from './settingsStore';
import { createUsageStore } from './usageStore';

export type AppStores = Awaited<ReturnType<typeof createAppStores>>;

/** Resolves once stored state is loaded. `startApp` then reads the device. */
export async function createAppStores(services: AppServices, createUuid: () => string) {
  const { packageGateway, keyValueStorage } = services;
  const noticeStore = createNoticeStore();
  const { showNotice } = noticeStore.getState();
  const appStore = createAppStore(packageGateway, showNotice);
  const accessStore = createAccessStore(packageGateway, showNotice);
  const settingsStore = createSettingsStore({ keyValueStorage, showNotice });
  const usageStore = createUsageStore(packageGateway, showNotice);
  const deviceInfo = await packageGateway.getDeviceInfo();
  const permissionChangeStore = createPermissionChangeStore(
    { keyValueStorage, showNotice },
    appStore,
    deviceInfo.ownPackageName,
  );
  await Promise.all([settingsStore.persist.rehydrate(), permissionChangeStore.persist.rehydrate()]);
  const backupStores = await createBackupStores({
    services,
    deviceInfo,
    createUuid,
    showNotice,
    appStore,
    accessStore,
    settingsStore,
    usageStore,
  });

  const archiveActions = createArchiveActions({
    services,
    deviceInfo,
    showNotice,
    jobStore: backupStores.jobStore,
    jobRunner: backupStores.jobRunner,
  });

  /** Reads what can change while this app is in the background. Never rejects. */
  async function refreshDeviceState() {
    await Promise.all([
      appStore.getState().refreshApps(),
      accessStore.getState().refreshAccess(),
      backupStores.backupStore.getState().syncBackups(),
    ]);
  }

  return {
    ...backupStores,
    services,
    deviceInfo,
    appStore,
    accessStore,
    settingsStore,
    permissionChangeStore,
    noticeStore,
    usageStore,
    overlayStore: createOverlayStore(),
    iconCache: createIconCache(packageGateway),
    deviceActions: createDeviceActions({ packageGateway, showNotice, refreshDeviceState }),
    archiveActions,
    refreshDeviceState,
  };
}
