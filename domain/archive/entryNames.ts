import { MAX_ARCHIVE_ENTRIES_PER_APP } from '@/config/limits';
import { AppError } from '@/domain/appError';
import { getFileName } from '@/domain/backup/paths';
import type { ZipEntryInfo } from '@/types/gateway';

/** The lowercase name without its directory. Some Windows tools separate with a backslash. */
export function getEntryFileName(entry: ZipEntryInfo): string {
  return getFileName(entry.name.replaceAll('\\', '/')).toLowerCase();
}

/** macOS adds a `._<name>` entry with the extended attributes of each file. */
export function omitAppleDoubleEntries(entries: ZipEntryInfo[]): ZipEntryInfo[] {
  return entries.filter((entry) => !getEntryFileName(entry).startsWith('._'));
}

export function hasAndroidManifest(entries: ZipEntryInfo[]): boolean {
  return entries.some((entry) => entry.name === 'AndroidManifest.xml');
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount > MAX_ARCHIVE_ENTRIES_PER_APP) {
    throw new AppError(
      'ZIP_TOO_MANY_ENTRIES',
      `entryCount ${entryCount} exceeds ${MAX_ARCHIVE_ENTRIES_PER_APP} for one app.`,
    );
  }
}
