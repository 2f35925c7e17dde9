import type { BackupListing, StagingFiles } from '@/domain/backup/listing';
import { listManifestApks, type BackupManifest } from '@/domain/backup/manifest';
import {
  getBackupPaths,
  getFileName,
  getSplitPath,
  getStagedManifestPath,
  getStagingPaths,
  getStemKey,
  type StagingPaths,
} from '@/domain/backup/paths';

import type { StorageContext } from '../jobContext';
import { isVolumeError, matchesDigest, readManifest } from './backupFiles';

/** A staging directory whose manifest has been written. */
export interface CommittedBackup {
  staging: StagingPaths;
  stem: string;
  manifest: BackupManifest;
}

function listApkMoves(backupDirectory: string, { staging, stem, manifest }: CommittedBackup) {
  const finalPaths = getBackupPaths(backupDirectory, stem);
  return listManifestApks(manifest, staging).map(({ path, ...digest }, index) => ({
    digest,
    stagedPath: path,
    finalPath: index === 0 ? finalPaths.basePath : getSplitPath(finalPaths, getFileName(path)),
  }));
}

/** Moves a committed backup to its final paths. It can be repeated after any interruption. */
export async function promoteBackup(
  { packageGateway, deviceInfo: { backupDirectory } }: StorageContext,
  backup: CommittedBackup,
  listing: BackupListing,
): Promise<void> {
  const { staging, stem, manifest } = backup;
  for (const { stagedPath, finalPath } of listApkMoves(backupDirectory, backup)) {
    const isStaged = (await packageGateway.getFileInfo(stagedPath)) !== null;
    if (isStaged) await packageGateway.moveFile(stagedPath, finalPath);
  }

  const listedNames = new Set(manifest.splits.map((split) => split.fileName.toLowerCase()));
  for (const { relativePath } of listing.filesByStemKey.get(getStemKey(stem))?.splits ?? []) {
    if (listedNames.has(getFileName(relativePath).toLowerCase())) continue;
    await packageGateway.deleteFile(`${backupDirectory}/${relativePath}`);
  }

  const { manifestPath } = getBackupPaths(backupDirectory, stem);
  await packageGateway.moveFile(getStagedManifestPath(staging, stem), manifestPath);
  await packageGateway.deleteDirectory(staging.directory);
}

async function hasEveryApk(
  { packageGateway, deviceInfo }: StorageContext,
  backup: CommittedBackup,
): Promise<boolean> {
  for (const move of listApkMoves(deviceInfo.backupDirectory, backup)) {
    const isStaged = (await packageGateway.getFileInfo(move.stagedPath)) !== null;
    const path = isStaged ? move.stagedPath : move.finalPath;
    if (!(await matchesDigest(packageGateway, path, move.digest))) return false;
  }
  return true;
}

async function recoverStagingDirectory(
  context: StorageContext,
  { id, targetStem: stem }: StagingFiles,
  listing: BackupListing,
): Promise<void> {
  const { packageGateway, deviceInfo } = context;
  const staging = getStagingPaths(deviceInfo.backupDirectory, id);
  if (stem === null) return packageGateway.deleteDirectory(staging.directory);

  const manifest = await readManifest(packageGateway, getStagedManifestPath(staging, stem));
  if (manifest && (await hasEveryApk(context, { staging, stem, manifest }))) {
    await promoteBackup(context, { staging, stem, manifest }, listing);
  }
}

/**
 * Deletes uncommitted staging directories and completes committed ones. One that fails stays in
 * place: sync lists it as damaged if it is committed, and the next recovery tries it again.
 */
export async function recoverStagingDirectories(
  context: StorageContext,
  listing: BackupListing,
): Promise<void> {
  for (const stagingFiles of listing.stagingDirectories) {
    try {
      await recoverStagingDirectory(context, stagingFiles, listing);
    } catch (error) {
      if (isVolumeError(error)) throw error;
    }
  }
}
