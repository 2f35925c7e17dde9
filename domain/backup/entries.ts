import { createSearchText } from '@/domain/apps/search';
import type { IconSource, InstalledApp } from '@/types/app';
import type { BackupEntry, BackupRecord, BackupState } from '@/types/backup';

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
  record: BackupRecord,
  installedVersionCode: number | null,
  newestCompleteVersionCode: number,
): BackupState {
  if (record.status === 'FAILED') {
    const isDamaged = record.error === 'BACKUP_DAMAGED' || record.error === 'FILE_MISSING';
    return isDamaged ? 'DAMAGED' : 'UNREADABLE';
  }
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
      const installedVersionCode = appsByPackageName.get(record.packageName)?.versionCode ?? null;
      return {
        ...record,
        state: getBackupState(record, installedVersionCode, newestCompleteVersionCode),
        isPinned: pinnedKeys.has(getStemKey(record.stem)),
        installedVersionCode,
        searchText: createSearchText(record.label, record.packageName, record.stem),
      };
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

/** Deleting and pinning are always allowed. */
export function getBackupActions(entry: BackupEntry, ownPackageName: string): BackupActions {
  const isUsable = entry.status === 'SAVED';
  const { installedVersionCode } = entry;
  return {
    canReinstall: isUsable,
    canRollBack:
      isRestorableBackup(entry) &&
      installedVersionCode !== null &&
      entry.versionCode < installedVersionCode &&
      entry.packageName !== ownPackageName,
    canSaveAgain:
      installedVersionCode !== null && (!isCompleteBackup(entry) || entry.state === 'OUTDATED'),
    canVerify: entry.hasManifest && !isStagingStem(entry.stem),
    canShare: isUsable,
  };
}
