import type { BackupEntry, ChecklistEntry } from '@/types/backup';

import { groupByPackageName, groupRecords, isCompleteBackup, isRestorableBackup } from './records';

/**
 * One backup of each app that is not installed: the newest restorable one, or else the newest
 * base-only one. System apps and `uninstalledPackageNames` are not preselected.
 */
export function getMissingAppsChecklist(
  entries: BackupEntry[],
  uninstalledPackageNames: string[],
): ChecklistEntry[] {
  const uninstalledNames = new Set(uninstalledPackageNames);
  const candidates = entries.filter(
    (entry) => entry.installedVersionCode === null && entry.status === 'SAVED',
  );
  return [...groupByPackageName(candidates).values()].flatMap((group) => {
    const backup = group.find(isRestorableBackup) ?? group[0];
    if (!backup) return [];
    const isPreselected = !backup.sourceWasSystem && !uninstalledNames.has(backup.packageName);
    return [{ backup, isPreselected }];
  });
}

/** `group` holds the backups of one package and signer, newest first. */
function findSupersededBackups(group: BackupEntry[]): BackupEntry[] {
  const reliableBackups = group.filter((entry) => isCompleteBackup(entry) && !entry.isImported);
  const [newestBackup] = reliableBackups;
  if (!newestBackup) return [];
  const retainedBackups = [
    reliableBackups.find((entry) => entry.verifiedAt !== null),
    reliableBackups.find((entry) => entry.versionCode === entry.installedVersionCode),
  ];
  return group
    .slice(group.indexOf(newestBackup) + 1)
    .filter((entry) => !entry.isPinned && !retainedBackups.includes(entry));
}

/**
 * Every backup except the newest of each app. One is preselected only when a newer complete
 * backup from this device has the same signer, and it is neither pinned, nor the newest verified
 * backup, nor the backup of the installed version.
 */
export function getOlderVersionsChecklist(entries: BackupEntry[]): ChecklistEntry[] {
  return [...groupByPackageName(entries).values()].flatMap((group) => {
    const signerGroups = groupRecords(group, (entry) => [...entry.signerDigests].sort().join());
    const supersededBackups = new Set([...signerGroups.values()].flatMap(findSupersededBackups));
    return group
      .slice(1)
      .map((backup) => ({ backup, isPreselected: supersededBackups.has(backup) }));
  });
}
