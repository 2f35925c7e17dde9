import { AppError } from '@/domain/appError';
import { getSharePath } from '@/domain/archive/temporaryPaths';
import type { ShareableFile } from '@/types/archive';
import type { ZipEntrySource } from '@/types/gateway';
import type { JobItem } from '@/types/job';
import { sumBy } from '@/utils/sumBy';

import { isVolumeError } from '../backup/backupFiles';
import { assertBackupUnchanged, verifyBackup, type VerifiedBackup } from '../backup/verifyBackup';
import type { JobContext } from '../jobContext';
import { mapProgress, splitProgress } from './progress';

export interface ArchiveSpec {
  fileName: string;
  mimeType: string;
  /** One per backup, with its stem as the ID. */
  backupItems: JobItem[];
  createEntries(backups: VerifiedBackup[]): ZipEntrySource[];
}

/** Like `verifyBackup`, and also rejects for an unreadable backup. */
export async function verifyShareableBackup(
  context: JobContext,
  stem: string,
): Promise<VerifiedBackup> {
  const backup = await verifyBackup(context, stem);
  const error = context.backupIndex.findRecord(stem)?.error;
  if (error) throw new AppError(error, `Backup ${stem} is not usable.`);
  return backup;
}

/** The backups that pass verification. Null after Cancel, or if the user declines to omit any. */
async function selectUsableBackups(
  context: JobContext,
  backupItems: JobItem[],
): Promise<VerifiedBackup[] | null> {
  const backups: VerifiedBackup[] = [];
  const failures: { label: string; error: unknown }[] = [];
  let verifiedBytes = 0;
  const backupContext = mapProgress(context, (completedBytes) => verifiedBytes + completedBytes);

  for (const { id, label, sizeBytes } of backupItems) {
    try {
      backups.push(await verifyShareableBackup(backupContext, id));
    } catch (error) {
      if (isVolumeError(error)) throw error;
      failures.push({ label, error });
    }
    if (context.isCancelRequested()) return null;
    verifiedBytes += sizeBytes;
  }

  const [firstFailure] = failures;
  if (!firstFailure) return backups;
  if (backups.length === 0) throw firstFailure.error;
  const details = { labels: failures.map(({ label }) => label), usableCount: backups.length };
  return (await context.requestPrompt('SHARE_UNUSABLE_BACKUPS', details)) ? backups : null;
}

/** Verifies the backups and writes a temporary archive. Null when the user cancels or declines. */
export async function packBackups(
  context: JobContext,
  { fileName, mimeType, backupItems, createEntries }: ArchiveSpec,
): Promise<ShareableFile | null> {
  const { packageGateway, deviceInfo } = context;
  const totalBytes = sumBy(backupItems, (item) => item.sizeBytes);
  const [verifyingContext, packingContext] = splitProgress(context, totalBytes);
  const backups = await selectUsableBackups(verifyingContext, backupItems);
  if (!backups) return null;

  const path = getSharePath(deviceInfo.cacheDirectory, context.createUuid(), fileName);
  let file: ShareableFile | null = null;
  try {
    packingContext.reportProgress('PACKING');
    await packageGateway.writeZip(path, createEntries(backups), (completedBytes) =>
      packingContext.reportProgress('PACKING', completedBytes),
    );
    for (const backup of backups) await assertBackupUnchanged(context, backup);
    if (!context.isCancelRequested()) file = { path, mimeType };
    return file;
  } finally {
    // The next launch deletes the archive if this call fails.
    if (!file) await packageGateway.deleteFile(path).catch(() => undefined);
  }
}
