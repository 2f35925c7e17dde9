import { getAppIconSource } from '@/domain/apps/appFacts';
import { getBackupIconSource } from '@/domain/backup/entries';
import type { InstalledApp } from '@/types/app';
import type { BackupRecord } from '@/types/backup';
import type { JobItem } from '@/types/job';

/** `app` is undefined when it was removed after the user selected it. */
export function createAppJobItem(packageName: string, app: InstalledApp | undefined): JobItem {
  return {
    id: packageName,
    label: app?.label ?? packageName,
    iconSource: app ? getAppIconSource(app) : null,
    sizeBytes: app?.sizeBytes ?? 0,
    result: null,
  };
}

/** `record` is undefined for a leftover, and for a backup that sync has removed. */
export function createBackupJobItem(stem: string, record: BackupRecord | undefined): JobItem {
  return {
    id: stem,
    label: record?.label ?? stem,
    iconSource: record ? getBackupIconSource(record) : null,
    sizeBytes: record?.fileSizeBytes ?? 0,
    result: null,
  };
}
