import { createSearchText } from '@/domain/apps/search';
import type { IconSource, InstalledApp } from '@/types/app';
import type { BackupEntry, BackupRecord, BackupState } from '@/types/backup';

import { getIncompatibilities, type DeviceCapabilities } from './compatibility';
import { isCurrentBackup } from './currentBackups';
import { getStemKey, isStagingStem } from './paths';
import { groupByPackageName, isCompleteBackup, isRestorableBackup } from './records';

export interface BackupActions {
  canReinstall: boolean;
  /** "Go back to this version". */
  canRollBack: boolean;
  canSaveAgain: boolean;
  canVerify: boolean;
  canShare: boolean;
}

function getBackupState(
  record: Omit<BackupEntry, 'state'>,
  newestCompleteVersionCode: number,
): BackupState {
  const { installedVersionCode } = record;
  if (record.status === 'FAILED') {
    const isDamaged = record.error === 'BACKUP_DAMAGED' || record.error === 'FILE_MISSING';
    return isDamaged ? 'DAMAGED' : 'UNREADABLE';
  }
  if (record.incompatibility) return 'INCOMPATIBLE';
  if (record.isBaseOnly) return 'BASE_ONLY';
  if (!isCompleteBackup(record)) return 'UNCHECKED';
  if (record.versionCode === installedVersionCode) return 'SAVED';
  if (record.versionCode < newestCompleteVersionCode) return 'OLDER_VERSION';
  if (installedVersionCode === null) return 'NOT_INSTALLED';
  return record.versionCode < installedVersionCode ? 'OUTDATED' : 'SAVED';
}

/** Apps in label order. The backups of one app are adjacent, newest version first. */
export function createBackupEntries(
  records: BackupRecord[],
  pinnedStemKeys: string[],
  appsByPackageName: ReadonlyMap<string, InstalledApp>,
  device: DeviceCapabilities,
  collator: Intl.Collator,
): BackupEntry[] {
  const pinnedKeys = new Set(pinnedStemKeys);
  const groups = [
    ...groupByPackageName(records).values(),
    ...records.filter((record) => record.packageName === '').map((record) => [record]),
  ];
  groups.sort(
    ([first], [second]) =>
      collator.compare(first?.label ?? '', second?.label ?? '') ||
      collator.compare(first?.packageName ?? '', second?.packageName ?? ''),
  );

  return groups.flatMap((group) => {
    const newestCompleteVersionCode = group.find(isCompleteBackup)?.versionCode ?? 0;
    return group.map((record) => {
      const app = appsByPackageName.get(record.packageName);
      const [incompatibility = null] =
        record.status === 'FAILED' ? [] : getIncompatibilities(record, device);
      const entry = {
        ...record,
        incompatibility,
        isCurrent: app !== undefined && isCurrentBackup(record, app),
        isPinned: pinnedKeys.has(getStemKey(record.stem)),
        installedVersionCode: app?.versionCode ?? null,
        searchText: createSearchText(record.label, record.packageName, record.stem),
      };
      return Object.assign(entry, { state: getBackupState(entry, newestCompleteVersionCode) });
    });
  });
}

export function getBackupIconSource(record: BackupRecord): IconSource {
  return {
    kind: 'APK',
    path: record.filePath,
    revision: `${record.createdAt}-${record.fileSizeBytes}`,
  };
}

/** Saving again cannot repair this backup, because its app is not installed. */
export function isDamagedWithoutApp(entry: BackupEntry): boolean {
  return entry.error === 'BACKUP_DAMAGED' && entry.installedVersionCode === null;
}

/** Deleting and pinning are always allowed. */
export function getBackupActions(entry: BackupEntry, ownPackageName: string): BackupActions {
  const isUsable = entry.status === 'SAVED';
  const { installedVersionCode } = entry;
  return {
    canReinstall: isUsable,
    canRollBack:
      isRestorableBackup(entry) &&
      entry.incompatibility === null &&
      installedVersionCode !== null &&
      entry.versionCode < installedVersionCode &&
      entry.packageName !== ownPackageName,
    canSaveAgain:
      installedVersionCode !== null &&
      !entry.isCurrent &&
      entry.state !== 'SAVED' &&
      entry.state !== 'OLDER_VERSION',
    canVerify: entry.hasManifest && !isStagingStem(entry.stem),
    canShare: isUsable,
  };
}
