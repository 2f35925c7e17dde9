import type { PermissionArea, RiskAssessment, RiskLevel, SpecialAccessStates } from './permission';

export interface InstalledApp {
  packageName: string;
  label: string;
  versionName: string;
  versionCode: number;
  isSystem: boolean;
  isUpdatedSystemApp: boolean;
  isEnabled: boolean;
  /** Sum of the base and split APK files. Excludes the app's data. */
  sizeBytes: number;
  /** ISO 8601. Preinstalled apps report the epoch or a placeholder from 2008 or 2009. */
  installedAt: string;
  updatedAt: string;
  /** Without duplicates. Empty when `hasUnreadablePermissions` is true. */
  requestedPermissions: string[];
  grantedPermissions: string[];
  hasUnreadablePermissions: boolean;
  splitApkCount: number;
  launchable: boolean;
  installerPackageName: string | null;
  minSdkVersion: number;
  targetSdkVersion: number;
}

/** An installed app with the facts that are derived once per refresh. */
export interface CatalogApp extends InstalledApp {
  /** Null when the app's permissions are unreadable. */
  risk: RiskAssessment | null;
  specialAccess: SpecialAccessStates;
  /** Label and package name, normalized for `filterByQuery`. */
  searchText: string;
}

/** Every list is sorted by label in locale order, then by package name. */
export interface AppCatalog {
  apps: CatalogApp[];
  userApps: CatalogApp[];
  systemApps: CatalogApp[];
  appsByPackageName: Map<string, CatalogApp>;
  appsByRiskLevel: Record<RiskLevel, CatalogApp[]>;
  unknownRiskApps: CatalogApp[];
  appsByArea: Record<PermissionArea, CatalogApp[]>;
}

export interface AppUsage {
  /** ISO 8601, or null when Android has no record. */
  lastUsedAt: string | null;
  /** The app's data, cache included. Null when Android does not report it. */
  dataBytes: number | null;
}

/** `revision` changes whenever the icon can have changed, and is part of the cache key. */
export type IconSource =
  | { kind: 'APP'; packageName: string; revision: string }
  | { kind: 'APK'; path: string; revision: string };
