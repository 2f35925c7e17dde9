import type { InstalledApp } from '@/types/app';
import type { BackupRecord } from '@/types/backup';

import type { DeviceCapabilities } from './compatibility';
import { groupByPackageName, isCompleteBackup, isInstallableBackup } from './records';

export function isCurrentBackup(record: BackupRecord, app: InstalledApp): boolean {
  return (
    isCompleteBackup(record) &&
    record.packageName === app.packageName &&
    record.versionCode === app.versionCode &&
    // One version code also covers other builds, other CPUs and other sets of splits.
    record.fileSizeBytes === app.sizeBytes
  );
}

/** With the user apps as `apps`, what "Back up all user apps" saves. */
export function getAppsWithoutCurrentBackup<App extends InstalledApp>(
  apps: App[],
  records: BackupRecord[],
): App[] {
  const groups = groupByPackageName(records);
  return apps.filter(
    (app) => !groups.get(app.packageName)?.some((record) => isCurrentBackup(record, app)),
  );
}

/** What "Update outdated backups" saves: apps updated since their newest complete backup. */
export function getAppsWithOutdatedBackup<App extends InstalledApp>(
  apps: App[],
  records: BackupRecord[],
): App[] {
  const groups = groupByPackageName(records);
  return apps.filter((app) => {
    const newestBackup = groups.get(app.packageName)?.find(isCompleteBackup);
    return newestBackup !== undefined && newestBackup.versionCode < app.versionCode;
  });
}

/** The labels of the apps that have no installable backup once `deletedRecords` are gone. */
export function getLastCopyLabels(
  deletedRecords: BackupRecord[],
  records: BackupRecord[],
  device: DeviceCapabilities,
): string[] {
  const deletedIds = new Set(deletedRecords.map((record) => record.id));
  const remainingGroups = groupByPackageName(
    records.filter((record) => !deletedIds.has(record.id) && isInstallableBackup(record, device)),
  );
  const deletedGroups = groupByPackageName(
    deletedRecords.filter((record) => record.status === 'SAVED'),
  );
  return [...deletedGroups].flatMap(([packageName, [newestRecord]]) =>
    newestRecord && !remainingGroups.has(packageName) ? [newestRecord.label] : [],
  );
}
