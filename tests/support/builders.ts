import type { InstalledApp } from '@/types/app';

export function createInstalledApp(overrides: Partial<InstalledApp> = {}): InstalledApp {
  return {
    packageName: 'org.example.app',
    label: 'Example',
    versionName: '1.0',
    versionCode: 1,
    isSystem: false,
    isUpdatedSystemApp: false,
    isEnabled: true,
    sizeBytes: 10_000_000,
    installedAt: '2025-03-03T12:00:00.000Z',
    updatedAt: '2026-06-18T12:00:00.000Z',
    requestedPermissions: [],
    grantedPermissions: [],
    hasUnreadablePermissions: false,
    splitApkCount: 0,
    launchable: true,
    installerPackageName: 'com.android.vending',
    minSdkVersion: 24,
    targetSdkVersion: 35,
    ...overrides,
  };
}
