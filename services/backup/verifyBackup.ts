import { AppError, getErrorCode } from '@/domain/appError';
import type { BackupManifest } from '@/domain/backup/manifest';
import { getBackupPaths, getSplitPath, getStemKey, isStagingStem } from '@/domain/backup/paths';
import { createFailedRecord } from '@/domain/backup/records';
import { createBackupJobItem } from '@/domain/jobs/jobItems';
import { createBackupResult } from '@/domain/jobs/jobResults';
import type { BackupRecord } from '@/types/backup';
import type { JobItemResult } from '@/types/job';

import type { JobContext, JobPlan } from '../jobContext';
import { isVolumeError, matchesManifest, readManifest } from './backupFiles';
import { prepareBackupStorage } from '../jobs/preconditions';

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
    if (backup.manifest && record.hasManifest) {
      const verifiedAt = new Date().toISOString();
      backupIndex.putRecord({ ...record, status: 'SAVED', error: null, verifiedAt });
    } else if (record.hasManifest) {
      // The manifest decayed without a change that sync can see, so sync must read it again.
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

async function verifyItem(context: JobContext, stem: string): Promise<JobItemResult> {
  const { record, manifest } = await verifyBackup(context, stem);
  if (!manifest) return { status: 'SKIPPED', reason: 'NO_MANIFEST' };
  return createBackupResult(record, context.deviceInfo);
}

export async function planVerification(
  context: JobContext,
  stems: string[],
): Promise<JobPlan | null> {
  if (!(await prepareBackupStorage(context, stems))) return null;
  return {
    kind: 'VERIFY',
    items: stems.map((stem) => createBackupJobItem(stem, context.backupIndex.findRecord(stem))),
    runItem: (item) => verifyItem(context, item.id),
    planRetry: planVerification,
  };
}
