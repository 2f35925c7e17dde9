import type { AppUsage, InstalledApp } from './app';
import type { SpecialAccessStates } from './permission';

// Every path is absolute and is not a URI. Every call rejects with an AppError.

export type Unsubscribe = () => void;

/** Receives the number of bytes that the call has processed so far. */
export type ProgressListener = (completedBytes: number) => void;

export interface AppListResult {
  apps: InstalledApp[];
  isVisibilityLimited: boolean;
}

export interface ApkFile {
  path: string;
  sizeBytes: number;
}

export interface AppApkFiles {
  base: ApkFile;
  splits: ApkFile[];
  versionCode: number;
  updatedAt: string;
  /** SHA-256 of each signing certificate, past ones included. Empty when unknown. */
  signerDigests: string[];
}

export interface ApkInfo {
  packageName: string;
  label: string;
  versionName: string;
  versionCode: number;
  minSdkVersion: number;
  targetSdkVersion: number;
  requestedPermissions: string[];
  requiresSplits: boolean;
  /** ABIs under `lib/` in this file, such as `arm64-v8a`. Empty without native code. */
  nativeAbis: string[];
  /** Empty when unknown or not requested. */
  signerDigests: string[];
}

export interface DeviceInfo {
  sdkVersion: number;
  /** Most preferred first. */
  supportedAbis: string[];
  ownPackageName: string;
  ownVersionName: string;
  backupDirectory: string;
  cacheDirectory: string;
}

export interface DevicePermissionText {
  label: string | null;
  description: string | null;
}

export interface PackageQueryGateway {
  /** Omits a package that disappears during the scan. */
  listApps(): Promise<AppListResult>;
  /** Null when the package is not installed or not visible. */
  getApp(packageName: string): Promise<InstalledApp | null>;
  launchApp(packageName: string): Promise<void>;
  /** The paths change on every update. Rejects with PACKAGE_NOT_FOUND. */
  getAppApkFiles(packageName: string): Promise<AppApkFiles>;
  /** Null when the icon cannot be rendered. */
  getAppIconUri(packageName: string): Promise<string | null>;
  getApkIconUri(path: string): Promise<string | null>;
  /**
   * Null for a split APK, a damaged file, another file type, or a minimum SDK above the device's.
   * `includesSigners` reads the whole file. Rejects with FILE_MISSING.
   */
  readApkInfo(path: string, options: { includesSigners: boolean }): Promise<ApkInfo | null>;
  getDeviceInfo(): Promise<DeviceInfo>;
  /** Null when nothing on the device defines the permission. */
  getPermissionDescription(permissionName: string): Promise<DevicePermissionText | null>;
  /** Has one entry per app in `apps`, by package name. */
  getSpecialAccess(apps: InstalledApp[]): Promise<Map<string, SpecialAccessStates>>;
  /** Has one entry per package name. Rejects with USAGE_ACCESS_DENIED. */
  getUsageStats(packageNames: string[]): Promise<Map<string, AppUsage>>;
  /** Reports an install, update, removal, enabling or disabling, possibly several times. */
  addPackageChangeListener(listener: (packageName: string) => void): Unsubscribe;
}

export interface FileInfo {
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface DirectoryEntry extends FileInfo {
  /** Relative to the backup directory, separated by `/`. */
  relativePath: string;
  isDirectory: boolean;
}

export interface FileDigest {
  sizeBytes: number;
  /** Lowercase hexadecimal. */
  sha256: string;
}

/**
 * A call that writes creates missing parent directories and replaces its destination. After a
 * failure or process death a partial destination can remain, except where stated.
 */
export interface BackupFileGateway {
  /** `copyFile` from the package's current base APK. */
  copyBaseApk(
    packageName: string,
    destinationPath: string,
    onProgress?: ProgressListener,
  ): Promise<FileDigest>;
  /** Copies, fsyncs, and compares the copy with its source. Rejects with COPY_MISMATCH. */
  copyFile(
    sourcePath: string,
    destinationPath: string,
    onProgress?: ProgressListener,
  ): Promise<FileDigest>;
  /** Copies a picked document. Rejects with SIZE_LIMIT_EXCEEDED after `maxBytes`. */
  copyDocument(
    uri: string,
    destinationPath: string,
    maxBytes: number,
    onProgress?: ProgressListener,
  ): Promise<FileDigest>;
  /** Shared storage, the cache and installed apps use the same volume. */
  getFreeSpaceBytes(): Promise<number>;
  /** Recursive. Empty when the directory does not exist. Rejects with STORAGE_DENIED. */
  listBackupFiles(): Promise<DirectoryEntry[]>;
  /** Null when the file does not exist. Rejects with STORAGE_DENIED. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** A missing file counts as deleted. Rejects with STORAGE_DENIED. */
  deleteFile(path: string): Promise<void>;
  /** Recursive. A missing directory counts as deleted. */
  deleteDirectory(path: string): Promise<void>;
  hashFile(path: string, onProgress?: ProgressListener): Promise<FileDigest>;
  /** An atomic rename within shared storage. It cannot move a file to or from the cache. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** UTF-8. Rejects with SIZE_LIMIT_EXCEEDED when the file is larger than `maxBytes`. */
  readTextFile(path: string, maxBytes: number): Promise<string>;
  /** UTF-8. Atomic: writes `<path>.tmp`, fsyncs and renames it. */
  writeTextFile(path: string, text: string): Promise<void>;
}

export type UninstallOutcome = 'removed' | 'kept';

export interface InstallerGateway {
  /**
   * Installs every APK in one session and resolves when Android reports success. Rejects with
   * FILE_MISSING, STORAGE_FULL or an INSTALL_ code. If Android reports nothing, it stays pending
   * until `cancelInstall` or a native timeout.
   */
  installApk(path: string, splitPaths: string[]): Promise<void>;
  /** For one APK, after INSTALL_SESSION_REJECTED. */
  installApkWithIntent(path: string): Promise<void>;
  /** Abandons the pending session, whose `installApk` call rejects with INSTALL_CANCELLED. */
  cancelInstall(): Promise<void>;
  /** Rejects with UNINSTALL_FORBIDDEN for a system app and for this app. */
  requestUninstall(packageName: string): Promise<UninstallOutcome>;
}

export interface AccessStatus {
  hasStorageAccess: boolean;
  canInstallPackages: boolean;
  hasUsageAccess: boolean;
}

export type SettingsPage =
  | { kind: 'APP_DETAILS'; packageName: string }
  | { kind: 'UNKNOWN_SOURCES' }
  | { kind: 'USAGE_ACCESS' }
  | { kind: 'DEVICE_ADMINS' };

/** A call that opens a dialog or a settings page resolves when the user is back in this app. */
export interface AccessGateway {
  getAccessStatus(): Promise<AccessStatus>;
  requestStorageAccess(): Promise<void>;
  requestVisibilityAccess(): Promise<void>;
  openSettingsPage(page: SettingsPage): Promise<void>;
}

export interface ZipEntryInfo {
  name: string;
  /** The uncompressed size that the archive declares, which can be false. */
  sizeBytes: number;
}

export type ZipEntrySource = { name: string; sourcePath: string } | { name: string; text: string };

/** Reading calls reject with ZIP_INVALID, ZIP_TRUNCATED, ZIP_ENCRYPTED or ZIP_ENTRY_CORRUPT. */
export interface ArchiveGateway {
  /** Omits directories. Rejects with ZIP_TOO_MANY_ENTRIES above `maxEntryCount`. */
  listZipEntries(path: string, maxEntryCount: number): Promise<ZipEntryInfo[]>;
  /** UTF-8. Rejects with SIZE_LIMIT_EXCEEDED after `maxBytes`. */
  readZipText(path: string, entryName: string, maxBytes: number): Promise<string>;
  /** Checks the CRC and fsyncs. Rejects with SIZE_LIMIT_EXCEEDED after `maxBytes`. */
  extractZipEntry(
    path: string,
    entryName: string,
    destinationPath: string,
    maxBytes: number,
    onProgress?: ProgressListener,
  ): Promise<FileDigest>;
  /** Writes STORED entries in the given order. */
  writeZip(
    destinationPath: string,
    entries: ZipEntrySource[],
    onProgress?: ProgressListener,
  ): Promise<void>;
}

export interface PackageGateway
  extends PackageQueryGateway, BackupFileGateway, InstallerGateway, AccessGateway, ArchiveGateway {}
