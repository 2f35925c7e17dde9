// Values as Android reports them. The functions in domain/gateway/ derive the app's types.

import type { ApkFile } from './gateway';

export interface PackageFacts {
  packageName: string;
  label: string | null;
  versionName: string | null;
  versionCode: number;
  /** `ApplicationInfo.flags`. */
  applicationFlags: number;
  isEnabled: boolean;
  baseApkSizeBytes: number;
  splitApkSizesBytes: number[] | null;
  installedAtMs: number;
  updatedAtMs: number;
  requestedPermissions: string[] | null;
  /** `PackageInfo.requestedPermissionsFlags`, indexed like `requestedPermissions`. */
  requestedPermissionFlags: number[] | null;
  hasUnreadablePermissions: boolean;
  launchable: boolean;
  installerPackageName: string | null;
  minSdkVersion: number;
  targetSdkVersion: number;
}

export interface ApkFacts {
  packageName: string;
  label: string | null;
  versionName: string | null;
  versionCode: number;
  minSdkVersion: number;
  targetSdkVersion: number;
  requestedPermissions: string[] | null;
  requiresSplits: boolean;
  nativeAbis: string[];
  signerDigests: string[];
}

export interface VisibilityFacts {
  /** Whether QUERY_ALL_PACKAGES is granted. Null below API 30, where it is undefined. */
  hasQueryAllPackagesPermission: boolean | null;
  /** Whether GET_INSTALLED_APPS is granted. Null where the ROM does not define it. */
  hasVendorListPermission: boolean | null;
  ownPackageName: string;
  listedPackageNames: string[];
}

export interface UninstallFacts {
  /** The prompt's activity result. */
  resultCode: number;
  /** The result of a package query after the prompt closed. */
  isInstalled: boolean;
}

export interface InstallResult {
  /** `PackageInstaller.EXTRA_STATUS`. */
  status: number;
  /** `PackageInstaller.EXTRA_STATUS_MESSAGE`. */
  message: string | null;
}

/** Packages that have an enabled component of each privileged type. */
export interface PrivilegedPackages {
  accessibilityServices: string[];
  deviceAdmins: string[];
  notificationListeners: string[];
  keyboards: string[];
}

export interface AppOpQuery {
  packageName: string;
  /** An `AppOpsManager` operation name, such as `android:system_alert_window`. */
  operation: string;
}

export interface AppOpResult extends AppOpQuery {
  /** An `AppOpsManager` mode. Null when Android refuses the query or lacks the operation. */
  mode: number | null;
}

export interface SpecialAccessFacts {
  privilegedPackages: PrivilegedPackages;
  appOpResults: AppOpResult[];
}

export interface PackageApkFacts {
  base: ApkFile;
  splits: ApkFile[] | null;
  versionCode: number;
  updatedAtMs: number;
  signerDigests: string[];
}

export interface UsageFacts {
  packageName: string;
  /** Null or 0 when Android has no record. */
  lastUsedAtMs: number | null;
  dataBytes: number | null;
}

export interface AccessFacts {
  hasStorageAccess: boolean;
  canInstallPackages: boolean;
  usageAppOpMode: number | null;
  /** The grant flag of PACKAGE_USAGE_STATS. */
  hasUsagePermission: boolean;
}

/** Exactly one of `sourcePath` and `text` is set. */
export interface ZipEntryInput {
  name: string;
  sourcePath?: string;
  text?: string;
}
