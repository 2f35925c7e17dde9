import { AppError, getErrorCode } from '@/domain/appError';
import { createBackupListing, type BackupListing } from '@/domain/backup/listing';
import { getStemKey, isStagingStem } from '@/domain/backup/paths';
import { createFailedRecord } from '@/domain/backup/records';
import type { BackupRecord } from '@/types/backup';

import type { StorageContext } from '../jobContext';
import { loadBackupRecord, loadStagingRecord } from './loadRecord';
import { recoverStagingDirectories } from './promotion';

async function listBackups({ packageGateway }: StorageContext): Promise<BackupListing> {
  const entries = await packageGateway.listBackupFiles();
  // Without access Android can omit files instead of failing, which would look like deletions.
  const { hasStorageAccess } = await packageGateway.getAccessStatus();
  if (!hasStorageAccess) throw new AppError('STORAGE_DENIED', 'Storage access is not granted.');
  return createBackupListing(entries);
}

async function loadRecords(context: StorageContext, listing: BackupListing) {
  const records: BackupRecord[] = [];
  for (const files of listing.filesByStemKey.values()) {
    if (files.base) records.push(await loadBackupRecord(context, files, files.base, listing));
  }
  for (const staging of listing.stagingDirectories) {
    if (staging.targetStem === null) continue;
    records.push(await loadStagingRecord(context, staging, staging.targetStem));
  }
  return records;
}

function getMissingRecords(context: StorageContext, listing: BackupListing, stems: string[]) {
  return stems
    .filter((stem) => !isStagingStem(stem) && !listing.filesByStemKey.get(getStemKey(stem))?.base)
    .flatMap((stem) => context.backupIndex.findRecord(stem) ?? [])
    .map((record) => createFailedRecord(record, 'FILE_MISSING'));
}

/**
 * Recovers interrupted writes and rebuilds the index from the backup directory. A failure leaves
 * the records unchanged. The caller holds the storage mutex.
 */
export async function syncBackups(
  context: StorageContext,
  retainedStems: string[] = [],
): Promise<void> {
  try {
    let listing = await listBackups(context);
    if (listing.stagingDirectories.length > 0) {
      await recoverStagingDirectories(context, listing);
      listing = await listBackups(context);
    }
    const records = await loadRecords(context, listing);
    const missingRecords = getMissingRecords(context, listing, retainedStems);
    context.backupIndex.completeSync([...records, ...missingRecords], listing);
  } catch (error) {
    context.backupIndex.failSync(getErrorCode(error));
    throw error;
  }
}
