import { AppError } from '@/domain/appError';
import {
  MANIFEST_FORMAT_VERSION,
  serializeManifest,
  type ApkDigests,
  type BackupManifest,
} from '@/domain/backup/manifest';
import {
  getBackupPaths,
  getSplitPath,
  getStagedManifestPath,
  getStagingPaths,
  type StagingPaths,
} from '@/domain/backup/paths';
import { createManifestRecord } from '@/domain/backup/records';
import { createSplitFileName } from '@/domain/backup/splitNames';
import type { BackupRecord } from '@/types/backup';
import type { FileDigest, ProgressListener } from '@/types/gateway';

import type { JobContext } from '../jobContext';
import { readManifest } from './backupFiles';
import { promoteBackup, type CommittedBackup } from './promotion';

export interface ApkSource {
  /** The source's path or entry name. Only a sanitized form of it names a stored split. */
  name: string;
  /** Writes the APK durably to `destinationPath`. */
  writeApk(destinationPath: string, onProgress: ProgressListener): Promise<FileDigest>;
}

export interface StagedBackup {
  staging: StagingPaths;
  stem: string;
  metadata: Omit<BackupManifest, 'formatVersion' | 'createdAt'>;
  /** Defaults to the time of the commit. */
  createdAt?: string;
}

/** Writes the APKs into `staging`. `onProgress` receives the bytes written across all of them. */
export async function stageApks(
  staging: StagingPaths,
  sources: { base: ApkSource; splits: ApkSource[] },
  onProgress: ProgressListener,
): Promise<ApkDigests> {
  let stagedBytes = 0;
  async function stageApk(source: ApkSource, destinationPath: string): Promise<FileDigest> {
    const { sizeBytes, sha256 } = await source.writeApk(destinationPath, (completedBytes) =>
      onProgress(stagedBytes + completedBytes),
    );
    if (sizeBytes === 0) throw new AppError('COPY_MISMATCH', `Copy of ${source.name} is empty.`);
    stagedBytes += sizeBytes;
    return { sizeBytes, sha256 };
  }

  const base = await stageApk(sources.base, staging.basePath);
  const splits: ApkDigests['splits'] = [];
  for (const source of sources.splits) {
    const usedNames = splits.map((split) => split.fileName);
    const fileName = createSplitFileName(source.name, usedNames);
    splits.push({ fileName, ...(await stageApk(source, getSplitPath(staging, fileName))) });
  }
  return { base, splits };
}

async function commitBackup(context: JobContext, backup: CommittedBackup): Promise<BackupRecord> {
  const { packageGateway, deviceInfo, backupIndex } = context;
  const { staging, stem, manifest } = backup;
  const manifestText = serializeManifest(manifest);
  const previous = backupIndex.findRecord(stem);
  // Until promotion ends, the final paths can hold a mix of the old and the new backup.
  if (previous) backupIndex.putRecord({ ...previous, status: 'SAVING', fingerprint: null });

  await packageGateway.writeTextFile(getStagedManifestPath(staging, stem), manifestText);
  await promoteBackup(context, backup, backupIndex.getListing());

  const identity = {
    id: previous?.id ?? context.createUuid(),
    stem,
    filePath: getBackupPaths(deviceInfo.backupDirectory, stem).basePath,
    fingerprint: null,
  };
  const record = createManifestRecord(identity, manifest, new Date().toISOString());
  backupIndex.putRecord(record);
  return record;
}

/** Recovery discards the attempt or completes it. Null unless it completed it. */
async function recoverFailedCommit(
  context: JobContext,
  { stem, manifest }: CommittedBackup,
): Promise<BackupRecord | null> {
  await context.syncBackups();
  const record = context.backupIndex.findRecord(stem);
  if (record?.status !== 'SAVED') return null;
  const { manifestPath } = getBackupPaths(context.deviceInfo.backupDirectory, stem);
  const finalManifest = await readManifest(context.packageGateway, manifestPath);
  const isPromoted =
    finalManifest !== null && serializeManifest(finalManifest) === serializeManifest(manifest);
  return isPromoted ? record : null;
}

/** Runs `stageBackup` in a new staging directory, which is deleted if it rejects. */
export async function runInStagingDirectory<Result>(
  context: JobContext,
  stageBackup: (staging: StagingPaths) => Promise<Result>,
): Promise<Result> {
  const staging = getStagingPaths(context.deviceInfo.backupDirectory, context.createUuid());
  try {
    return await stageBackup(staging);
  } catch (error) {
    // Recovery deletes the directory if this call fails too.
    await context.packageGateway.deleteDirectory(staging.directory).catch(() => undefined);
    throw error;
  }
}

/**
 * Commits, promotes and indexes a staged backup. Call it after `runInStagingDirectory` has
 * returned, because a committed staging directory must outlast any error.
 */
export async function commitStagedBackup(
  context: JobContext,
  { staging, stem, metadata, createdAt }: StagedBackup,
): Promise<BackupRecord> {
  const manifest: BackupManifest = {
    ...metadata,
    formatVersion: MANIFEST_FORMAT_VERSION,
    createdAt: createdAt ?? new Date().toISOString(),
  };
  const backup = { staging, stem, manifest };
  try {
    return await commitBackup(context, backup);
  } catch (error) {
    const record = await recoverFailedCommit(context, backup).catch(() => null);
    if (record) return record;
    throw error;
  }
}
