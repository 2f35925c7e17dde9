import { getErrorCode } from '@/domain/appError';
import {
  getFingerprint,
  hasManifestSizes,
  isPromotionPending,
  type BackupFiles,
  type BackupListing,
  type StagingFiles,
} from '@/domain/backup/listing';
import type { BackupManifest } from '@/domain/backup/manifest';
import {
  getBackupPaths,
  getFileName,
  getStagedManifestPath,
  getStagingPaths,
  getStagingStem,
} from '@/domain/backup/paths';
import {
  createFailedRecord,
  createManifestRecord,
  createUncheckedRecord,
  type FileFacts,
  type RecordIdentity,
} from '@/domain/backup/records';
import type { BackupRecord } from '@/types/backup';
import type { DirectoryEntry } from '@/types/gateway';
import { sumBy } from '@/utils/sumBy';

import type { StorageContext } from '../jobContext';
import { isVolumeError, matchesManifest, readManifest } from './backupFiles';

function getFileFacts(base: DirectoryEntry, splits: DirectoryEntry[]): FileFacts {
  return {
    label: base.relativePath,
    fileSizeBytes: sumBy([base, ...splits], (entry) => entry.sizeBytes),
    createdAt: new Date(base.modifiedAtMs).toISOString(),
    splitFileNames: splits.map((split) => getFileName(split.relativePath)),
  };
}

async function loadManifestRecord(
  { packageGateway, deviceInfo, backupIndex }: StorageContext,
  identity: RecordIdentity,
  manifest: BackupManifest,
  files: BackupFiles,
  listing: BackupListing,
): Promise<BackupRecord> {
  const record = createManifestRecord(identity, manifest, null);
  if (!hasManifestSizes(files, manifest)) return createFailedRecord(record, 'BACKUP_DAMAGED');

  // Sizes suffice for a backup that is new to the index or that a job has just written. Files
  // that changed since the last sync, or that a promotion has reached, can differ at equal sizes.
  // So can a new backup of a version that has a faulty one, because it can be that one renamed.
  const previous = backupIndex.findRecord(files.stem);
  const needsNoHash = previous
    ? previous.status === 'SAVED' && previous.fingerprint === null
    : !backupIndex
        .getPackageRecords(record.packageName)
        .some((other) => other.status === 'FAILED' && other.versionCode === record.versionCode);
  if (needsNoHash && !isPromotionPending(listing, files.stem)) {
    return { ...record, verifiedAt: previous?.verifiedAt ?? null };
  }
  const paths = getBackupPaths(deviceInfo.backupDirectory, files.stem);
  return (await matchesManifest(packageGateway, paths, manifest))
    ? { ...record, verifiedAt: new Date().toISOString() }
    : createFailedRecord(record, 'BACKUP_DAMAGED');
}

/** Returns the indexed record, without any gateway call, when the files are unchanged. */
export async function loadBackupRecord(
  context: StorageContext,
  files: BackupFiles,
  base: DirectoryEntry,
  listing: BackupListing,
): Promise<BackupRecord> {
  const { packageGateway, deviceInfo, backupIndex } = context;
  const { stem } = files;
  const filePath = `${deviceInfo.backupDirectory}/${base.relativePath}`;
  const fingerprint = getFingerprint(files);
  // An APK that this Android release cannot parse can be valid for the next one.
  const unparsedFingerprint = `${fingerprint}|sdk:${deviceInfo.sdkVersion}`;
  const previous = backupIndex.findRecord(stem);
  const isUnchanged =
    previous?.fingerprint === fingerprint || previous?.fingerprint === unparsedFingerprint;
  if (isUnchanged && previous.filePath === filePath) return previous;

  const identity = { id: previous?.id ?? context.createUuid(), stem, filePath, fingerprint };
  const fileFacts = getFileFacts(base, files.splits);
  try {
    const { manifestPath } = getBackupPaths(deviceInfo.backupDirectory, stem);
    const manifest = files.manifest && (await readManifest(packageGateway, manifestPath));
    if (manifest) return await loadManifestRecord(context, identity, manifest, files, listing);
    const apkInfo = await packageGateway.readApkInfo(filePath, { includesSigners: false });
    const record = createUncheckedRecord(identity, fileFacts, apkInfo);
    return apkInfo ? record : { ...record, fingerprint: unparsedFingerprint };
  } catch (error) {
    if (isVolumeError(error)) throw error;
    const record = previous ?? createUncheckedRecord(identity, fileFacts, null);
    return createFailedRecord(record, getErrorCode(error));
  }
}

/** The damaged record of a committed staging directory that recovery could not complete. */
export async function loadStagingRecord(
  context: StorageContext,
  { id, sizeBytes, modifiedAtMs }: StagingFiles,
  targetStem: string,
): Promise<BackupRecord> {
  const stem = getStagingStem(id);
  const previous = context.backupIndex.findRecord(stem);
  if (previous) return previous;

  const staging = getStagingPaths(context.deviceInfo.backupDirectory, id);
  const manifestPath = getStagedManifestPath(staging, targetStem);
  const manifest = await readManifest(context.packageGateway, manifestPath).catch(() => null);
  const identity = { id, stem, filePath: staging.basePath, fingerprint: null };
  const fileFacts = {
    label: targetStem,
    fileSizeBytes: sizeBytes,
    createdAt: new Date(modifiedAtMs).toISOString(),
    splitFileNames: [],
  };
  const record = manifest
    ? createManifestRecord(identity, manifest, null)
    : createUncheckedRecord(identity, fileFacts, null);
  return createFailedRecord({ ...record, fileSizeBytes: sizeBytes }, 'BACKUP_DAMAGED');
}
