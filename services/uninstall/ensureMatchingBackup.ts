import { AppError, getErrorCode } from '@/domain/appError';
import { isTargetSdkTooOld } from '@/domain/backup/compatibility';
import { isCurrentBackup } from '@/domain/backup/currentBackups';
import { haveSameDigests } from '@/domain/backup/manifest';
import type { FileDigest } from '@/types/gateway';

import { findOverwriteTarget } from '../backup/chooseStem';
import { canReplaceWithoutPrompt, getAppVersion, saveApp } from '../backup/saveApp';
import { verifyBackup, type VerifiedBackup } from '../backup/verifyBackup';
import type { JobContext } from '../jobContext';
import { readUnchangedApp, type AppSnapshot } from '../jobs/installedApp';
import { assertInstallable, inspectBackup } from '../restore/inspectBackup';

async function hashInstalledApks(context: JobContext, snapshot: AppSnapshot) {
  const { packageGateway } = context;
  const { base, splits } = snapshot.apkFiles;
  context.reportProgress('VERIFYING');
  return readUnchangedApp(packageGateway, snapshot, async () => {
    const digests: FileDigest[] = [];
    for (const { path } of [base, ...splits]) digests.push(await packageGateway.hashFile(path));
    return digests;
  });
}

/** Null when the backup is damaged or its APKs differ from `installedDigests`. */
async function verifyMatch(context: JobContext, stem: string, installedDigests: FileDigest[]) {
  try {
    const backup = await verifyBackup(context, stem);
    const digests = backup.manifest ? [backup.manifest.base, ...backup.manifest.splits] : [];
    return haveSameDigests(digests, installedDigests) ? backup : null;
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'BACKUP_DAMAGED' || errorCode === 'FILE_MISSING') return null;
    throw error;
  }
}

async function findOrSaveBackup(
  context: JobContext,
  snapshot: AppSnapshot,
): Promise<VerifiedBackup> {
  const installedDigests = await hashInstalledApks(context, snapshot);
  for (const record of context.backupIndex.getPackageRecords(snapshot.app.packageName)) {
    if (!isCurrentBackup(record, snapshot.app)) continue;
    const backup = await verifyMatch(context, record.stem, installedDigests);
    if (backup) return backup;
  }

  const target = await findOverwriteTarget(context, getAppVersion(snapshot));
  const replacedRecord = target && canReplaceWithoutPrompt(target) ? target : null;
  const { stem } = await saveApp(context, snapshot, { includesSplits: true, replacedRecord });
  const backup = await verifyMatch(context, stem, installedDigests);
  if (backup) return backup;
  throw new AppError('COPY_MISMATCH', `Backup ${stem} differs from the installed APKs.`);
}

/**
 * Returns a backup whose files match the installed APKs by checksum, saving one if necessary.
 * Rejects when there is none, or when Android would refuse to install it.
 */
export async function ensureMatchingBackup(
  context: JobContext,
  snapshot: AppSnapshot,
): Promise<VerifiedBackup> {
  const { packageName, targetSdkVersion } = snapshot.app;
  if (isTargetSdkTooOld(targetSdkVersion, context.deviceInfo.sdkVersion)) {
    const message = `Package ${packageName} has targetSdkVersion ${targetSdkVersion}.`;
    throw new AppError('INSTALL_TARGET_SDK_TOO_OLD', message);
  }
  const backup = await findOrSaveBackup(context, snapshot);
  // `freeSpaceBytes` is unlimited, because the free space at reinstall time is unknown.
  assertInstallable(context, await inspectBackup(context, backup), Infinity);
  return backup;
}
