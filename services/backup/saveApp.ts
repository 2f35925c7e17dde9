import { AppError } from '@/domain/appError';
import type { StagingPaths } from '@/domain/backup/paths';
import { isRestorableBackup } from '@/domain/backup/records';
import type { BackupRecord } from '@/types/backup';
import { sumBy } from '@/utils/sumBy';

import type { JobContext } from '../jobContext';
import { findAvailableStem, type AppVersion } from './chooseStem';
import {
  commitStagedBackup,
  runInStagingDirectory,
  stageApks,
  type ApkSource,
  type StagedBackup,
} from './staging';
import { readUnchangedApp, type AppSnapshot } from '../jobs/installedApp';
import { assertFreeSpace } from '../jobs/preconditions';

export interface SaveOptions {
  includesSplits: boolean;
  /** Null saves under a new stem. */
  replacedRecord: BackupRecord | null;
}

export function getAppVersion({ app, apkFiles }: AppSnapshot): AppVersion {
  const { packageName, versionCode } = app;
  return { packageName, versionCode, signerDigests: apkFiles.signerDigests };
}

/** Only a damaged or base-only backup that this app wrote is replaced without asking. */
export function canReplaceWithoutPrompt(record: BackupRecord): boolean {
  return record.hasManifest && !isRestorableBackup(record);
}

async function stageApp(
  context: JobContext,
  staging: StagingPaths,
  snapshot: AppSnapshot,
  { includesSplits, replacedRecord }: SaveOptions,
): Promise<StagedBackup> {
  const { packageGateway } = context;
  const { app, apkFiles } = snapshot;
  const splitFiles = includesSplits ? apkFiles.splits : [];
  const totalBytes = sumBy([apkFiles.base, ...splitFiles], (file) => file.sizeBytes);
  await assertFreeSpace(context, totalBytes);

  const base: ApkSource = {
    name: apkFiles.base.path,
    writeApk: (path, onProgress) => packageGateway.copyBaseApk(app.packageName, path, onProgress),
  };
  const splits = splitFiles.map((file): ApkSource => ({
    name: file.path,
    writeApk: (path, onProgress) => packageGateway.copyFile(file.path, path, onProgress),
  }));
  context.reportProgress('COPYING');
  const digests = await readUnchangedApp(packageGateway, snapshot, () =>
    stageApks(staging, { base, splits }, (bytes) => context.reportProgress('COPYING', bytes)),
  );

  const apkInfo = await packageGateway.readApkInfo(staging.basePath, { includesSigners: false });
  if (!apkInfo) throw new AppError('APK_UNREADABLE', `Android cannot parse ${apkFiles.base.path}.`);
  // Older Android releases install a base APK without the splits that it requires.
  const isBaseOnly =
    splitFiles.length === 0 && (apkFiles.splits.length > 0 || apkInfo.requiresSplits);
  const version = getAppVersion(snapshot);
  return {
    staging,
    stem: replacedRecord?.stem ?? (await findAvailableStem(context, version)),
    metadata: {
      ...version,
      ...digests,
      label: app.label,
      versionName: app.versionName,
      minSdkVersion: app.minSdkVersion,
      targetSdkVersion: app.targetSdkVersion,
      nativeAbis: apkInfo.nativeAbis,
      origin: 'DEVICE',
      sourceWasSystem: app.isSystem,
      isBaseOnly,
    },
  };
}

export async function saveApp(
  context: JobContext,
  snapshot: AppSnapshot,
  options: SaveOptions,
): Promise<BackupRecord> {
  const stagedBackup = await runInStagingDirectory(context, (staging) =>
    stageApp(context, staging, snapshot, options),
  );
  return commitStagedBackup(context, stagedBackup);
}
