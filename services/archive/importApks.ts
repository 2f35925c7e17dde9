import { haveSameDigests, type BackupManifest } from '@/domain/backup/manifest';
import type { StagingPaths } from '@/domain/backup/paths';
import { ALREADY_SAVED_RESULT, createBackupResult } from '@/domain/jobs/jobResults';
import type { FileDigest } from '@/types/gateway';
import type { JobItemResult } from '@/types/job';
import { sumBy } from '@/utils/sumBy';

import { isVolumeError } from '../backup/backupFiles';
import { findAvailableStem } from '../backup/chooseStem';
import {
  commitStagedBackup,
  runInStagingDirectory,
  stageApks,
  type ApkSource,
  type StagedBackup,
} from '../backup/staging';
import { verifyBackup } from '../backup/verifyBackup';
import type { JobContext } from '../jobContext';
import {
  identifyApks,
  matchApksToManifest,
  type ExtractedApk,
  type IdentifiedApks,
} from './identifyApks';

export interface ImportSource {
  apks: ApkSource[];
  /** From a multi-backup archive. With it, `apks` starts with the base APK. */
  manifest?: BackupManifest | null;
  /** From the archive's metadata. It only explains why no base APK is parsable. */
  declaredMinSdkVersion?: number | null;
}

/** Writes the APKs under generated names, because their roles are not known yet. */
async function extractApks(context: JobContext, staging: StagingPaths, sources: ApkSource[]) {
  const apks: ExtractedApk[] = [];
  let extractedBytes = 0;
  const reportBytes = (bytes: number) =>
    context.reportProgress('EXTRACTING', extractedBytes + bytes);
  reportBytes(0);
  for (const [index, source] of sources.entries()) {
    const path = `${staging.directory}/extracted/${index}.apk`;
    const digest = await source.writeApk(path, reportBytes);
    apks.push({ ...digest, name: source.name, path });
    extractedBytes += digest.sizeBytes;
  }
  return apks;
}

/** Empty for a damaged backup, so that an import can supply an intact copy of it. */
async function readIntactDigests(context: JobContext, stem: string): Promise<FileDigest[]> {
  try {
    const { manifest, basePath, splitPaths } = await verifyBackup(context, stem);
    if (manifest) return [manifest.base, ...manifest.splits];
    const paths = [basePath, ...splitPaths];
    return await Promise.all(paths.map((path) => context.packageGateway.hashFile(path)));
  } catch (error) {
    if (isVolumeError(error)) throw error;
    return [];
  }
}

async function isAlreadySaved(context: JobContext, { base, splits, apkInfo }: IdentifiedApks) {
  const apks = [base, ...splits];
  const totalBytes = sumBy(apks, (apk) => apk.sizeBytes);
  for (const { stem, fileSizeBytes } of context.backupIndex.getPackageRecords(
    apkInfo.packageName,
  )) {
    if (fileSizeBytes !== totalBytes) continue;
    if (haveSameDigests(await readIntactDigests(context, stem), apks)) return true;
  }
  return false;
}

function createMoveSource({ packageGateway }: JobContext, apk: ExtractedApk): ApkSource {
  return {
    name: apk.name,
    async writeApk(destinationPath) {
      await packageGateway.moveFile(apk.path, destinationPath);
      return apk;
    },
  };
}

/** Null when an identical backup exists. */
async function stageImport(
  context: JobContext,
  staging: StagingPaths,
  { apks, manifest, declaredMinSdkVersion = null }: ImportSource,
): Promise<StagedBackup | null> {
  const extractedApks = await extractApks(context, staging, apks);
  const identifiedApks = manifest
    ? await matchApksToManifest(context, extractedApks, manifest)
    : await identifyApks(context, extractedApks, declaredMinSdkVersion);
  if (await isAlreadySaved(context, identifiedApks)) {
    await context.packageGateway.deleteDirectory(staging.directory);
    return null;
  }

  const { base, splits, apkInfo } = identifiedApks;
  const sources = {
    base: createMoveSource(context, base),
    splits: splits.map((split) => createMoveSource(context, split)),
  };
  const digests = await stageApks(staging, sources, () => undefined);
  return {
    staging,
    stem: await findAvailableStem(context, apkInfo),
    createdAt: manifest?.createdAt,
    metadata: {
      ...digests,
      packageName: apkInfo.packageName,
      label: apkInfo.label,
      versionName: apkInfo.versionName,
      versionCode: apkInfo.versionCode,
      minSdkVersion: apkInfo.minSdkVersion,
      targetSdkVersion: apkInfo.targetSdkVersion,
      nativeAbis: apkInfo.nativeAbis,
      signerDigests: apkInfo.signerDigests,
      origin: 'IMPORT',
      sourceWasSystem: manifest?.sourceWasSystem ?? false,
      isBaseOnly: splits.length === 0 && (apkInfo.requiresSplits || manifest?.isBaseOnly === true),
    },
  };
}

/** Saves the APKs of one app as a new backup. It never replaces an existing one. */
export async function importApks(
  context: JobContext,
  source: ImportSource,
): Promise<JobItemResult> {
  const stagedBackup = await runInStagingDirectory(context, (staging) =>
    stageImport(context, staging, source),
  );
  if (!stagedBackup) return ALREADY_SAVED_RESULT;
  return createBackupResult(await commitStagedBackup(context, stagedBackup), context.deviceInfo);
}
