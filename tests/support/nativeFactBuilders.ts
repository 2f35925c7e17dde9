import type { AccessFacts, ApkFacts, PackageFacts } from '@/types/nativeFacts';

export function createPackageFacts(overrides: Partial<PackageFacts> = {}): PackageFacts {
  return {
    packageName: 'org.example.app',
    label: 'Example',
    versionName: '1.0',
    versionCode: 42,
    applicationFlags: 0,
    isEnabled: true,
    baseApkSizeBytes: 1_000,
    splitApkSizesBytes: null,
    installedAtMs: Date.UTC(2025, 2, 3),
    updatedAtMs: Date.UTC(2026, 5, 18),
    requestedPermissions: null,
    requestedPermissionFlags: null,
    hasUnreadablePermissions: false,
    launchable: true,
    installerPackageName: null,
    minSdkVersion: 24,
    targetSdkVersion: 35,
    ...overrides,
  };
}

export function createApkFacts(overrides: Partial<ApkFacts> = {}): ApkFacts {
  return {
    packageName: 'org.example.app',
    label: 'Example',
    versionName: '1.0',
    versionCode: 42,
    minSdkVersion: 24,
    targetSdkVersion: 35,
    requestedPermissions: null,
    requiresSplits: false,
    nativeAbis: [],
    signerDigests: [],
    ...overrides,
  };
}

export function createAccessFacts(overrides: Partial<AccessFacts> = {}): AccessFacts {
  return {
    hasStorageAccess: true,
    canInstallPackages: true,
    usageAppOpMode: 0,
    hasUsagePermission: false,
    ...overrides,
  };
}
