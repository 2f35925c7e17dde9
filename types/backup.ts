import type { ErrorCode } from './errors';

export const BACKUP_ERROR_CODES = [
  'APP_CHANGED',
  'BACKUP_DAMAGED',
  'APK_UNREADABLE',
  'DEVICE_ADMIN_ACTIVE',
  'SPLIT_INSTALL_UNSUPPORTED',
] as const;

/** What an app needs from a device. */
export interface DeviceRequirements {
  minSdkVersion: number;
  targetSdkVersion: number;
  /** Empty without native code. */
  nativeAbis: string[];
}

/** Why a device refuses a backup, whatever is installed on it. */
export type Incompatibility = Extract<
  ErrorCode,
  'INSTALL_TARGET_SDK_TOO_OLD' | 'INSTALL_MIN_SDK_TOO_NEW' | 'INSTALL_ABI_MISMATCH'
>;

/**
 * One entry of the index that sync rebuilds from the backup directory. `nativeAbis` covers the
 * base and split APKs.
 */
export interface BackupRecord extends DeviceRequirements {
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
 * SAVED, OUTDATED, OLDER_VERSION and NOT_INSTALLED are complete, have a manifest and are compatible
 * with this device. OUTDATED is the newest backup of an app that has since been updated;
 * OLDER_VERSION has a newer backup.
 */
export type BackupState =
  | 'SAVED'
  | 'OUTDATED'
  | 'OLDER_VERSION'
  | 'NOT_INSTALLED'
  | 'BASE_ONLY'
  | 'INCOMPATIBLE'
  | 'UNCHECKED'
  | 'DAMAGED'
  | 'UNREADABLE';

/** A record with the facts that depend on the device, its apps and the other records. */
export interface BackupEntry extends BackupRecord {
  state: BackupState;
  incompatibility: Incompatibility | null;
  /** A complete backup of the installed app. */
  isCurrent: boolean;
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

export type ExclusionReason =
  | Incompatibility
  | 'SYSTEM_APP'
  | 'UNINSTALLED_HERE'
  | 'PINNED'
  | 'UNKNOWN_SIGNER'
  | 'INSTALLED_VERSION'
  | 'NOT_SUPERSEDED';

export interface ChecklistEntry {
  backup: BackupEntry;
  /** Why the backup is not preselected. Null when it is. */
  exclusionReason: ExclusionReason | null;
}
