import { AppError, getErrorCode } from '@/domain/appError';
import type { BackupManifest } from '@/domain/backup/manifest';
import { getBackupPaths, getSplitPath, getStemKey, isStagingStem } from '@/domain/backup/paths';
import { createFailedRecord, createVerifiedRecord } from '@/domain/backup/records';
import type { BackupRecord } from '@/types/backup';

import type { JobContext } from '../jobContext';
import { isVolumeError, matchesManifest, readManifest } from './backupFiles';

export interface VerifiedBackup {
  record: BackupRecord;
  /** Null for a backup that has no checksums. */
  manifest: BackupManifest | null;
  basePath: string;
  splitPaths: string[];
  /** The sizes and modification times of the APKs before they were hashed. */
  revision: string;
}

function createDamagedError(stem: string): AppError {
  return new AppError('BACKUP_DAMAGED', `Backup ${stem} does not match its manifest.`);
}

async function readRevision({ packageGateway }: JobContext, paths: string[]): Promise<string> {
  const fileInfos = await Promise.all(paths.map((path) => packageGateway.getFileInfo(path)));
  if (!fileInfos[0]) throw new AppError('FILE_MISSING', `Base APK ${paths[0]} does not exist.`);
  return fileInfos.map((info) => `${info?.sizeBytes}:${info?.modifiedAtMs}`).join();
}

async function verifyFiles(context: JobContext, record: BackupRecord): Promise<VerifiedBackup> {
  const { packageGateway, deviceInfo, backupIndex } = context;
  const { stem, filePath: basePath } = record;
  if (isStagingStem(stem)) throw createDamagedError(stem);

  const paths = getBackupPaths(deviceInfo.backupDirectory, stem);
  const listedSplits = backupIndex.getListing().filesByStemKey.get(getStemKey(stem))?.splits ?? [];
  const manifest = await readManifest(packageGateway, paths.manifestPath);
  const splitPaths = manifest
    ? manifest.splits.map((split) => getSplitPath(paths, split.fileName))
    : listedSplits.map((split) => `${deviceInfo.backupDirectory}/${split.relativePath}`);
  const revision = await readRevision(context, [basePath, ...splitPaths]);

  const reportBytes = (bytes: number) => context.reportProgress('VERIFYING', bytes);
  if (manifest && !(await matchesManifest(packageGateway, paths, manifest, reportBytes))) {
    throw createDamagedError(stem);
  }
  return { record, manifest, basePath, splitPaths, revision };
}

/**
 * Checks the files against their checksums, if they have any, and records the outcome in the
 * index. Rejects with BACKUP_DAMAGED, or with FILE_MISSING when the base APK is gone.
 */
export async function verifyBackup(context: JobContext, stem: string): Promise<VerifiedBackup> {
  const { backupIndex } = context;
  const record = backupIndex.findRecord(stem);
  if (!record) throw new AppError('FILE_MISSING', `No backup has the stem ${stem}.`);
  context.reportProgress('VERIFYING');
  try {
    const backup = await verifyFiles(context, record);
    // Matching checksums do not show that Android can parse the APK. `inspectBackup` does.
    if (record.error === 'APK_UNREADABLE') return backup;
    if (backup.manifest && record.hasManifest) {
      backupIndex.putRecord(createVerifiedRecord(record));
    } else if (record.hasManifest) {
      // The manifest is corrupt at an unchanged size and time, so sync must read it again.
      backupIndex.putRecord({ ...record, hasManifest: false, verifiedAt: null, fingerprint: null });
    }
    return backup;
  } catch (error) {
    if (!isVolumeError(error)) {
      backupIndex.putRecord(createFailedRecord(record, getErrorCode(error)));
    }
    throw error;
  }
}

/** Other apps can change the files while a prompt is open or this app is in the background. */
export async function assertBackupUnchanged(
  context: JobContext,
  { record, basePath, splitPaths, revision }: VerifiedBackup,
): Promise<void> {
  if ((await readRevision(context, [basePath, ...splitPaths])) !== revision) {
    throw createDamagedError(record.stem);
  }
}
