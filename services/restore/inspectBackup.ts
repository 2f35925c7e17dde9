import { AppError } from '@/domain/appError';
import { getFileName } from '@/domain/backup/paths';
import { createFailedRecord, createVerifiedRecord } from '@/domain/backup/records';
import { getRestoreWarnings, type RestoreFacts } from '@/domain/backup/restoreWarnings';
import type { ApkInfo } from '@/types/gateway';
import type { RestoreWarning } from '@/types/prompt';

import type { VerifiedBackup } from '../backup/verifyBackup';
import type { JobContext } from '../jobContext';

export interface InspectedBackup extends VerifiedBackup {
  apkInfo: ApkInfo;
}

async function readBackupApkInfo(
  { packageGateway, deviceInfo }: JobContext,
  { basePath, manifest }: VerifiedBackup,
): Promise<ApkInfo | null> {
  const apkInfo = await packageGateway.readApkInfo(basePath, { includesSigners: true });
  // Android cannot parse an APK whose minimum SDK is above its own, so only the manifest tells.
  if (apkInfo || !manifest || manifest.minSdkVersion <= deviceInfo.sdkVersion) return apkInfo;
  return { ...manifest, requestedPermissions: [], requiresSplits: false };
}

/**
 * Reads the base APK, whose content decides what is installed, and records the outcome in the
 * index. Rejects with APK_UNREADABLE.
 */
export async function inspectBackup(
  context: JobContext,
  backup: VerifiedBackup,
): Promise<InspectedBackup> {
  const { record, manifest, basePath } = backup;
  const apkInfo = await readBackupApkInfo(context, backup);
  if (!apkInfo) {
    context.backupIndex.putRecord(createFailedRecord(record, 'APK_UNREADABLE'));
    throw new AppError('APK_UNREADABLE', `Android cannot parse ${basePath}.`);
  }
  if (manifest && record.error === 'APK_UNREADABLE') {
    context.backupIndex.putRecord(createVerifiedRecord(record));
  }
  return { ...backup, apkInfo };
}

export function getBackupWarnings(
  context: JobContext,
  { record, apkInfo, splitPaths }: InspectedBackup,
  deviceState: Pick<RestoreFacts, 'installedApp' | 'freeSpaceBytes'>,
): RestoreWarning[] {
  const facts = {
    ...deviceState,
    apkInfo,
    splitFileNames: splitPaths.map(getFileName),
    isBaseOnly: record.isBaseOnly,
    sizeBytes: record.fileSizeBytes,
  };
  return getRestoreWarnings(facts, context.deviceInfo);
}

/** Rejects with the first reason why Android would refuse `backup` once the app is removed. */
export function assertInstallable(
  context: JobContext,
  backup: InspectedBackup,
  freeSpaceBytes: number,
): void {
  const [warning] = getBackupWarnings(context, backup, { installedApp: null, freeSpaceBytes });
  if (warning) throw new AppError(warning, `Backup ${backup.record.stem} is not installable.`);
}
