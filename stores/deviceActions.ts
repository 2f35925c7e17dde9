import { getErrorCode } from '@/domain/appError';
import type { InstalledApp } from '@/types/app';
import type { PackageGateway, SettingsPage } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';

interface DeviceActionDependencies {
  packageGateway: PackageGateway;
  showNotice: ShowNotice;
  refreshDeviceState(): Promise<void>;
}

/** Actions that leave this app. Each reports its own failure, so none rejects. */
export function createDeviceActions({
  packageGateway,
  showNotice,
  refreshDeviceState,
}: DeviceActionDependencies) {
  let isActionPending = false;

  /** Ignores a second tap while the first one is still opening its page. */
  async function runAction(action: () => Promise<void>, label?: string) {
    if (isActionPending) return;
    isActionPending = true;
    try {
      await action();
    } catch (error) {
      showNotice({ kind: 'ERROR', errorCode: getErrorCode(error), label });
    } finally {
      isActionPending = false;
    }
  }

  async function runAccessAction(action: () => Promise<void>) {
    await runAction(action);
    await refreshDeviceState();
  }

  return {
    launchApp: (app: InstalledApp) =>
      runAction(() => packageGateway.launchApp(app.packageName), app.label),
    openSettingsPage: (page: SettingsPage) =>
      runAccessAction(() => packageGateway.openSettingsPage(page)),
    requestStorageAccess: () => runAccessAction(() => packageGateway.requestStorageAccess()),
    requestVisibilityAccess: () => runAccessAction(() => packageGateway.requestVisibilityAccess()),
  };
}
