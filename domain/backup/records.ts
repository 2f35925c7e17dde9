import type { BackupRecord, DeviceRequirements } from '@/types/backup';
import type { ErrorCode } from '@/types/errors';
import type { ApkInfo } from '@/types/gateway';
import { sumBy } from '@/utils/sumBy';

import {
  getDeviceRequirements,
  getIncompatibilities,
  type DeviceCapabilities,
} from './compatibility';
import type { BackupManifest } from './manifest';

export type RecordIdentity = Pick<BackupRecord, 'id' | 'stem' | 'filePath' | 'fingerprint'>;

/** What is known about a backup without reading it. */
export interface FileFacts extends Pick<BackupRecord, 'label' | 'fileSizeBytes' | 'createdAt'> {
  splitFileNames: string[];
}

const UNKNOWN_REQUIREMENTS: DeviceRequirements = {
  minSdkVersion: 0,
  targetSdkVersion: 0,
  nativeAbis: [],
};

export function createManifestRecord(
  identity: RecordIdentity,
  manifest: BackupManifest,
  verifiedAt: string | null,
): BackupRecord {
  return {
    ...identity,
    ...getDeviceRequirements(
      manifest,
      manifest.splits.map((split) => split.fileName),
    ),
    packageName: manifest.packageName,
    label: manifest.label.trim() || manifest.packageName,
    versionName: manifest.versionName,
    versionCode: manifest.versionCode,
    fileSizeBytes: sumBy([manifest.base, ...manifest.splits], (apk) => apk.sizeBytes),
    createdAt: manifest.createdAt,
    sourceWasSystem: manifest.sourceWasSystem,
    status: 'SAVED',
    error: null,
    splitApkCount: manifest.splits.length,
    isBaseOnly: manifest.isBaseOnly,
    hasManifest: true,
    isImported: manifest.origin === 'IMPORT',
    verifiedAt,
    signerDigests: manifest.signerDigests,
  };
}

/** The record of a backup without a trusted manifest. A null `apkInfo` makes it unreadable. */
export function createUncheckedRecord(
  identity: RecordIdentity,
  { splitFileNames, ...fileFacts }: FileFacts,
  apkInfo: ApkInfo | null,
): BackupRecord {
  return {
    ...identity,
    ...fileFacts,
    ...getDeviceRequirements(apkInfo ?? UNKNOWN_REQUIREMENTS, splitFileNames),
    packageName: apkInfo?.packageName ?? '',
    label: apkInfo?.label ?? fileFacts.label,
    versionName: apkInfo?.versionName ?? '',
    versionCode: apkInfo?.versionCode ?? 0,
    sourceWasSystem: false,
    status: apkInfo ? 'SAVED' : 'FAILED',
    error: apkInfo ? null : 'APK_UNREADABLE',
    splitApkCount: splitFileNames.length,
    isBaseOnly: apkInfo !== null && apkInfo.requiresSplits && splitFileNames.length === 0,
    hasManifest: false,
    isImported: false,
    verifiedAt: null,
    signerDigests: [],
  };
}

/** A fault of the content keeps the fingerprint and so outlasts syncs. Sync retries any other. */
export function createFailedRecord(record: BackupRecord, error: ErrorCode): BackupRecord {
  const isContentFault = error === 'BACKUP_DAMAGED' || error === 'APK_UNREADABLE';
  const fingerprint = isContentFault ? record.fingerprint : null;
  return { ...record, status: 'FAILED', error, verifiedAt: null, fingerprint };
}

export function createVerifiedRecord(record: BackupRecord): BackupRecord {
  return { ...record, status: 'SAVED', error: null, verifiedAt: new Date().toISOString() };
}

/** No fault is known and no split is missing. The backup can still lack checksums. */
export function isRestorableBackup(record: BackupRecord): boolean {
  return record.status === 'SAVED' && !record.isBaseOnly;
}

export function isInstallableBackup(record: BackupRecord, device: DeviceCapabilities): boolean {
  return isRestorableBackup(record) && getIncompatibilities(record, device).length === 0;
}

export function isCompleteBackup(record: BackupRecord): boolean {
  return isRestorableBackup(record) && record.hasManifest;
}

/** An empty list means that the signer is unknown, which is not a conflict. */
export function haveConflictingSigners(first: string[], second: string[]): boolean {
  return first.length > 0 && second.length > 0 && !first.some((digest) => second.includes(digest));
}

/** Highest version first; among equal versions, complete backups and then later ones first. */
function compareByRecency(first: BackupRecord, second: BackupRecord): number {
  return (
    second.versionCode - first.versionCode ||
    Number(isCompleteBackup(second)) - Number(isCompleteBackup(first)) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
    (first.stem < second.stem ? -1 : 1)
  );
}

export function groupRecords<Item extends BackupRecord>(
  records: Item[],
  getKey: (record: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const group = groups.get(getKey(record));
    if (group) group.push(record);
    else groups.set(getKey(record), [record]);
  }
  return groups;
}

/** Each group is sorted by `compareByRecency`. Omits unreadable APKs, which have no package. */
export function groupByPackageName<Item extends BackupRecord>(
  records: Item[],
): Map<string, Item[]> {
  const groups = groupRecords(records, (record) => record.packageName);
  groups.delete('');
  for (const group of groups.values()) group.sort(compareByRecency);
  return groups;
}
