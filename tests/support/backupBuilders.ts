import { createBackupEntries } from '@/domain/backup/entries';
import type { InstalledApp } from '@/types/app';
import type { BackupEntry, BackupRecord } from '@/types/backup';

/** A complete, verified backup of the app that `createInstalledApp` builds. */
export function createBackupRecord(overrides: Partial<BackupRecord> = {}): BackupRecord {
  const { packageName = 'org.example.app', versionCode = 1 } = overrides;
  const { stem = `${packageName}_${versionCode}` } = overrides;
  return {
    id: stem,
    stem,
    packageName,
    label: 'Example',
    versionName: `${versionCode}.0`,
    versionCode,
    minSdkVersion: 24,
    targetSdkVersion: 35,
    nativeAbis: [],
    filePath: `/storage/emulated/0/Sparekeep/${stem}.apk`,
    fileSizeBytes: 10_000_000,
    createdAt: '2027-01-01T12:00:00.000Z',
    sourceWasSystem: false,
    status: 'SAVED',
    error: null,
    splitApkCount: 0,
    isBaseOnly: false,
    hasManifest: true,
    isImported: false,
    verifiedAt: '2027-01-01T12:00:00.000Z',
    signerDigests: ['signer'],
    fingerprint: null,
    ...overrides,
  };
}

export function createEntries(
  records: Partial<BackupRecord>[],
  { apps = [], pinnedStems = [] }: { apps?: InstalledApp[]; pinnedStems?: string[] } = {},
): BackupEntry[] {
  const appsByPackageName = new Map(apps.map((app) => [app.packageName, app]));
  const collator = new Intl.Collator('en');
  return createBackupEntries(
    records.map(createBackupRecord),
    pinnedStems,
    appsByPackageName,
    { sdkVersion: 35, supportedAbis: ['arm64-v8a'] },
    collator,
  );
}
