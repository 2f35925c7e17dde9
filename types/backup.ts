import type { ErrorCode } from './errors';

export const BACKUP_ERROR_CODES = [
  'APP_CHANGED',
  'BACKUP_DAMAGED',
  'APK_UNREADABLE',
  'DEVICE_ADMIN_ACTIVE',
  'SPLIT_INSTALL_UNSUPPORTED',
] as const;

/** One entry of the index that sync rebuilds from the backup directory. */
export interface BackupRecord {
  id: string;
  /** The base APK's file name without its extension. Unique among records. */
  stem: string;
  /** Empty for an unreadable APK, whose `label` is its file name. */
  packageName: string;
  label: string;
  versionName: string;
  versionCode: number;
  /** Absolute path of the base APK. */
  filePath: string;
  /** Base and split APKs together. */
  fileSizeBytes: number;
  createdAt: string;
  sourceWasSystem: boolean;
  status: 'SAVING' | 'SAVED' | 'FAILED';
  error: ErrorCode | null;
  splitApkCount: number;
  /** The app needs split APKs that this backup lacks. */
  isBaseOnly: boolean;
  /** A trusted manifest lists the checksums. */
  hasManifest: boolean;
  isImported: boolean;
  /** When the files last matched their checksums. */
  verifiedAt: string | null;
  /** From the manifest. Empty when unknown. */
  signerDigests: string[];
  /** Names, sizes and modification times at the last sync. Null makes sync read the files. */
  fingerprint: string | null;
}

/**
 * SAVED, OUTDATED, OLDER_VERSION and NOT_INSTALLED are complete and have a manifest. OUTDATED is
 * the newest backup of an app that has since been updated; OLDER_VERSION has a newer backup.
 */
export type BackupState =
  | 'SAVED'
  | 'OUTDATED'
  | 'OLDER_VERSION'
  | 'NOT_INSTALLED'
  | 'BASE_ONLY'
  | 'UNCHECKED'
  | 'DAMAGED'
  | 'UNREADABLE';

/** A record with the facts that depend on the installed apps and on the other records. */
export interface BackupEntry extends BackupRecord {
  state: BackupState;
  isPinned: boolean;
  /** Null when the app is not installed. */
  installedVersionCode: number | null;
  searchText: string;
}

/** Split APKs or a manifest whose base APK is gone. */
export interface LeftoverBackup {
  stem: string;
  sizeBytes: number;
}

export interface ChecklistEntry {
  backup: BackupEntry;
  isPreselected: boolean;
}
