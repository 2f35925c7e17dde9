import {
  FREE_SPACE_FACTOR,
  MAX_ARCHIVE_ENTRIES_PER_APP,
  MAX_BATCH_ITEM_COUNT,
  MAX_METADATA_BYTES,
} from '@/config/limits';
import { AppError, getErrorCode } from '@/domain/appError';
import { omitAppleDoubleEntries } from '@/domain/archive/entryNames';
import { getImportPath } from '@/domain/archive/temporaryPaths';
import type { ErrorCode } from '@/types/errors';
import type { ZipEntryInfo } from '@/types/gateway';
import type { PickedDocument } from '@/types/services';
import { sumBy } from '@/utils/sumBy';

import type { ApkSource } from '../backup/staging';
import type { JobContext } from '../jobContext';
import { assertFreeSpace } from '../jobs/preconditions';

// The largest valid archive: a full multi-backup archive and its marker.
const MAX_LISTED_ENTRY_COUNT = MAX_BATCH_ITEM_COUNT * MAX_ARCHIVE_ENTRIES_PER_APP + 1;

/** Replaces SIZE_LIMIT_EXCEEDED with `errorCode`, which says what the limit stood for. */
async function mapSizeLimitError<Result>(call: Promise<Result>, errorCode: ErrorCode) {
  try {
    return await call;
  } catch (error) {
    if (getErrorCode(error) !== 'SIZE_LIMIT_EXCEEDED') throw error;
    throw new AppError(errorCode, 'The data exceeds maxBytes.', { cause: error });
  }
}

/** Checks `declaredBytes`, and returns the limit for the actual bytes, which can be more. */
async function getWritableBytes(context: JobContext, declaredBytes: number): Promise<number> {
  await assertFreeSpace(context, declaredBytes);
  return Math.floor((await context.packageGateway.getFreeSpaceBytes()) / FREE_SPACE_FACTOR);
}

/** Never rejects: the next launch deletes the copy too. */
export async function deleteImportCopy({ packageGateway, deviceInfo }: JobContext): Promise<void> {
  await packageGateway.deleteFile(getImportPath(deviceInfo.cacheDirectory)).catch(() => undefined);
}

/** A ZIP reader needs random access, which a document provider need not offer. */
export async function createImportCopy(
  context: JobContext,
  { uri, sizeBytes }: PickedDocument,
): Promise<string> {
  await deleteImportCopy(context);
  const path = getImportPath(context.deviceInfo.cacheDirectory);
  const maxBytes = await getWritableBytes(context, sizeBytes ?? 0);
  const reportBytes = (completedBytes: number) => context.reportProgress('COPYING', completedBytes);
  reportBytes(0);
  const copy = context.packageGateway.copyDocument(uri, path, maxBytes, reportBytes);
  await mapSizeLimitError(copy, 'STORAGE_FULL');
  return path;
}

export async function listEntries(context: JobContext, zipPath: string): Promise<ZipEntryInfo[]> {
  const entries = await context.packageGateway.listZipEntries(zipPath, MAX_LISTED_ENTRY_COUNT);
  return omitAppleDoubleEntries(entries);
}

export function readMetadataText(
  { packageGateway }: JobContext,
  zipPath: string,
  entry: ZipEntryInfo,
): Promise<string> {
  const reading = packageGateway.readZipText(zipPath, entry.name, MAX_METADATA_BYTES);
  return mapSizeLimitError(reading, 'IMPORT_METADATA_TOO_LARGE');
}

/** The sources together write no more than the free space, whatever their entries declare. */
export async function createEntrySources(
  context: JobContext,
  zipPath: string,
  entries: ZipEntryInfo[],
): Promise<ApkSource[]> {
  const { packageGateway } = context;
  const declaredBytes = sumBy(entries, (entry) => entry.sizeBytes);
  let remainingBytes = await getWritableBytes(context, declaredBytes);
  return entries.map(({ name }) => ({
    name,
    async writeApk(destinationPath, onProgress) {
      const digest = await mapSizeLimitError(
        packageGateway.extractZipEntry(zipPath, name, destinationPath, remainingBytes, onProgress),
        'STORAGE_FULL',
      );
      remainingBytes -= digest.sizeBytes;
      return digest;
    },
  }));
}
