import { getAppIconSource } from '@/domain/apps/appFacts';
import { isTargetSdkTooOld } from '@/domain/backup/compatibility';
import { getAppsWithoutCurrentBackup } from '@/domain/backup/currentBackups';
import type { AppUsage, InstalledApp } from '@/types/app';
import type { BackupRecord } from '@/types/backup';
import type { PromptDetails } from '@/types/prompt';
import { sumBy } from '@/utils/sumBy';

/** What each choice of the uninstall confirmation does to `apps`. */
export function getUninstallPreview(
  apps: InstalledApp[],
  records: BackupRecord[],
  usageByPackageName: ReadonlyMap<string, AppUsage>,
  sdkVersion: number,
): PromptDetails<'UNINSTALL_CONFIRMATION'> {
  const unsavedApps = new Set(getAppsWithoutCurrentBackup(apps, records));
  const isRefused = (app: InstalledApp) => isTargetSdkTooOld(app.targetSdkVersion, sdkVersion);
  const getDataBytes = (app: InstalledApp) =>
    usageByPackageName.get(app.packageName)?.dataBytes ?? null;
  return {
    apps: apps.map((app) => ({
      packageName: app.packageName,
      label: app.label,
      iconSource: getAppIconSource(app),
      hasCurrentBackup: !unsavedApps.has(app),
      restoreWarning: isRefused(app) ? 'INSTALL_TARGET_SDK_TOO_OLD' : null,
    })),
    freedBytes: sumBy(apps, (app) => app.sizeBytes + (getDataBytes(app) ?? 0)),
    // A new backup uses the APK size again, and an app that cannot be reinstalled is kept.
    freedBytesAfterSaving: sumBy(
      apps.filter((app) => !isRefused(app)),
      (app) => (unsavedApps.has(app) ? 0 : app.sizeBytes) + (getDataBytes(app) ?? 0),
    ),
    includesAppData: apps.some((app) => getDataBytes(app) !== null),
  };
}
