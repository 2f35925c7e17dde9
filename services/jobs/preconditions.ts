import { AppError, getErrorCode } from '@/domain/appError';
import { getRequiredSpaceBytes } from '@/domain/backup/space';
import { createBackupJobItem } from '@/domain/jobs/jobItems';
import type { JobItem } from '@/types/job';
import { ACCESS_FLAGS } from '@/types/prompt';

import type { JobContext } from '../jobContext';

/** Explains the access and opens its settings page. False when the user dismisses the prompt. */
export async function requestAccess(
  context: JobContext,
  kind: keyof typeof ACCESS_FLAGS,
): Promise<boolean> {
  const { packageGateway } = context;
  // The prompt confirms itself when the access store reports the access as granted.
  await context.refreshAccess();
  if (!(await context.requestPrompt(kind, null))) return false;
  // The prompt links to About Permissions, where the user can grant the access.
  if (!(await packageGateway.getAccessStatus())[ACCESS_FLAGS[kind]]) {
    if (kind === 'STORAGE_ACCESS') await packageGateway.requestStorageAccess();
    else await packageGateway.openSettingsPage({ kind: 'UNKNOWN_SOURCES' });
  }
  await context.refreshAccess();
  return true;
}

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
  if (!(await requestAccess(context, 'STORAGE_ACCESS'))) return false;
  await context.syncBackups(retainedStems);
  return true;
}

/** `prepareBackupStorage`, then one item per stem. Null when the user dismisses the prompt. */
export async function prepareBackupItems(
  context: JobContext,
  stems: string[],
): Promise<JobItem[] | null> {
  if (!(await prepareBackupStorage(context, stems))) return null;
  return stems.map((stem) => createBackupJobItem(stem, context.backupIndex.findRecord(stem)));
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
