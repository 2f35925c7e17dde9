import { AppError, getErrorCode } from '@/domain/appError';
import { getRequiredSpaceBytes } from '@/domain/backup/space';

import type { JobContext } from '../jobContext';

/**
 * Syncs the index, after asking for storage access if it is missing. False when the user
 * dismisses the prompt. Rejects with STORAGE_DENIED when the user returns without granting it.
 */
export async function prepareBackupStorage(
  context: JobContext,
  retainedStems: string[] = [],
): Promise<boolean> {
  try {
    await context.syncBackups(retainedStems);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'STORAGE_DENIED') throw error;
  }
  if (!(await context.requestPrompt('STORAGE_ACCESS', null))) return false;
  await context.packageGateway.requestStorageAccess();
  await context.refreshAccess();
  await context.syncBackups(retainedStems);
  return true;
}

/** Shows the INSUFFICIENT_SPACE notice and returns false when `totalBytes` do not fit. */
export async function checkFreeSpace(context: JobContext, totalBytes: number): Promise<boolean> {
  const requiredBytes = getRequiredSpaceBytes(totalBytes);
  const freeBytes = await context.packageGateway.getFreeSpaceBytes();
  if (freeBytes >= requiredBytes) return true;
  context.showNotice({ kind: 'INSUFFICIENT_SPACE', requiredBytes, freeBytes });
  return false;
}

/** For a running item. Rejects with STORAGE_FULL before a write can fill the disk. */
export async function assertFreeSpace(context: JobContext, totalBytes: number): Promise<void> {
  const requiredBytes = getRequiredSpaceBytes(totalBytes);
  const freeBytes = await context.packageGateway.getFreeSpaceBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError('STORAGE_FULL', `Required ${requiredBytes} bytes, found ${freeBytes} free.`);
  }
}
