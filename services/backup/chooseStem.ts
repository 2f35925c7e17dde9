import { isPromotionPending } from '@/domain/backup/listing';
import { createStem, getBackupPaths, getStemKey, isStemOfVersion } from '@/domain/backup/paths';
import { haveConflictingSigners } from '@/domain/backup/records';
import type { BackupRecord } from '@/types/backup';

import type { StorageContext } from '../jobContext';
import { readManifest } from './backupFiles';

export interface AppVersion {
  packageName: string;
  versionCode: number;
  signerDigests: string[];
}

function isSameAppVersion(first: AppVersion | null, second: AppVersion): boolean {
  return (
    first?.packageName === second.packageName &&
    first.versionCode === second.versionCode &&
    !haveConflictingSigners(first.signerDigests, second.signerDigests)
  );
}

async function isStemAvailable(context: StorageContext, stem: string, version: AppVersion) {
  const { packageGateway, deviceInfo, backupIndex } = context;
  const listing = backupIndex.getListing();
  const files = listing.filesByStemKey.get(getStemKey(stem));
  if (backupIndex.findRecord(stem) || isPromotionPending(listing, stem)) return false;

  // Another app can have added a file since the listing.
  const { basePath, manifestPath } = getBackupPaths(deviceInfo.backupDirectory, stem);
  if (await packageGateway.getFileInfo(basePath)) return false;
  if (!files) return true;
  // The new backup replaces the leftovers of the same version.
  return isSameAppVersion(await readManifest(packageGateway, manifestPath), version);
}

/** The first of `<package>_<versionCode>`, `...~2` and so on that replaces no backup. */
export async function findAvailableStem(
  context: StorageContext,
  version: AppVersion,
): Promise<string> {
  for (let ordinal = 1; ; ordinal++) {
    const stem = createStem(version.packageName, version.versionCode, ordinal);
    if (await isStemAvailable(context, stem, version)) return stem;
  }
}

async function readAppVersion(
  { packageGateway }: StorageContext,
  record: BackupRecord,
): Promise<AppVersion | null> {
  if (record.hasManifest && record.status === 'SAVED') return record;
  // The base APK of a damaged backup can be another app that was copied over it.
  const apkInfo = await packageGateway
    .readApkInfo(record.filePath, { includesSigners: true })
    .catch(() => null);
  return apkInfo ?? (record.hasManifest ? record : null);
}

/** The backup of the same package, version and signer that has one of the version's stems. */
export async function findOverwriteTarget(
  context: StorageContext,
  version: AppVersion,
  isCandidate: (record: BackupRecord) => boolean = () => true,
): Promise<BackupRecord | null> {
  const { backupIndex } = context;
  const candidates = backupIndex
    .getPackageRecords(version.packageName)
    .filter(
      (record) =>
        isCandidate(record) &&
        isStemOfVersion(record.stem, version.packageName, version.versionCode) &&
        !isPromotionPending(backupIndex.getListing(), record.stem),
    )
    .sort(
      ({ stem: first }, { stem: second }) =>
        first.length - second.length || (first < second ? -1 : 1),
    );
  for (const record of candidates) {
    if (isSameAppVersion(await readAppVersion(context, record), version)) return record;
  }
  return null;
}
