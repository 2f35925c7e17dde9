import type { BackupEntry, ChecklistEntry, ExclusionReason } from '@/types/backup';

import { groupByPackageName, groupRecords, isCompleteBackup, isRestorableBackup } from './records';

export function isPreselected(entry: ChecklistEntry): boolean {
  return entry.exclusionReason === null;
}

function getRestoreExclusionReason(
  backup: BackupEntry,
  uninstalledNames: Set<string>,
): ExclusionReason | null {
  if (backup.incompatibility) return backup.incompatibility;
  if (backup.sourceWasSystem) return 'SYSTEM_APP';
  return uninstalledNames.has(backup.packageName) ? 'UNINSTALLED_HERE' : null;
}

/** One backup of each app that is not installed: the newest of those most likely to install. */
export function getMissingAppsChecklist(
  entries: BackupEntry[],
  uninstalledPackageNames: string[],
): ChecklistEntry[] {
  const uninstalledNames = new Set(uninstalledPackageNames);
  const candidates = entries.filter(
    (entry) => entry.installedVersionCode === null && entry.status === 'SAVED',
  );
  return [...groupByPackageName(candidates).values()].flatMap((group) => {
    const compatibleBackups = group.filter((entry) => entry.incompatibility === null);
    const backup = compatibleBackups.find(isRestorableBackup) ?? compatibleBackups[0] ?? group[0];
    if (!backup) return [];
    return [{ backup, exclusionReason: getRestoreExclusionReason(backup, uninstalledNames) }];
  });
}

/**
 * `group` holds the backups of one package and signer, newest first. A backup is preselected only
 * when a newer reliable one exists: complete, compatible and not imported.
 */
function getRemovalExclusionReasons(group: BackupEntry[]): [BackupEntry, ExclusionReason | null][] {
  const reliableBackups = group.filter(
    (entry) => isCompleteBackup(entry) && entry.incompatibility === null && !entry.isImported,
  );
  const newestReliableIndex = reliableBackups[0] ? group.indexOf(reliableBackups[0]) : Infinity;
  const newestVerifiedBackup = reliableBackups.find((entry) => entry.verifiedAt !== null);
  const installedVersionBackups = [...reliableBackups, ...group.filter(isCompleteBackup)].filter(
    (entry) => entry.versionCode === entry.installedVersionCode,
  );
  const installedVersionBackup =
    installedVersionBackups.find((entry) => entry.isCurrent) ?? installedVersionBackups[0];

  function getReason(backup: BackupEntry, index: number): ExclusionReason | null {
    if (backup.isPinned) return 'PINNED';
    if (backup === installedVersionBackup) return 'INSTALLED_VERSION';
    if (backup.signerDigests.length === 0) return 'UNKNOWN_SIGNER';
    return index > newestReliableIndex && backup !== newestVerifiedBackup ? null : 'NOT_SUPERSEDED';
  }
  return group.map((backup, index) => [backup, getReason(backup, index)]);
}

/** Every backup except the newest of each app. */
export function getOlderVersionsChecklist(entries: BackupEntry[]): ChecklistEntry[] {
  return [...groupByPackageName(entries).values()].flatMap((group) => {
    const signerGroups = groupRecords(group, (entry) => [...entry.signerDigests].sort().join());
    const reasons = new Map([...signerGroups.values()].flatMap(getRemovalExclusionReasons));
    return group
      .slice(1)
      .map((backup) => ({ backup, exclusionReason: reasons.get(backup) ?? null }));
  });
}
