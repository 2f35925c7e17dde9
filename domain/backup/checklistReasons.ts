import type { BackupEntry } from '@/types/backup';

/** Why `getMissingAppsChecklist` did not preselect `backup`. */
export function getMissingAppExclusionReason(backup: BackupEntry) {
  return backup.sourceWasSystem ? 'SYSTEM_APP' : 'UNINSTALLED_HERE';
}

/** Why `getOlderVersionsChecklist` did not preselect `backup`. */
export function getOlderVersionExclusionReason(backup: BackupEntry) {
  if (backup.isPinned) return 'PINNED';
  if (backup.signerDigests.length === 0) return 'UNKNOWN_SIGNER';
  return backup.versionCode === backup.installedVersionCode
    ? 'INSTALLED_VERSION'
    : 'NOT_SUPERSEDED';
}
