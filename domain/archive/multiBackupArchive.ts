import { format } from 'date-fns/format';
import * as v from 'valibot';

import { MAX_BATCH_ITEM_COUNT } from '@/config/limits';
import { AppError } from '@/domain/appError';
import { createBackupListing } from '@/domain/backup/listing';
import type { BackupManifest } from '@/domain/backup/manifest';
import { getBackupPaths, getStemKey } from '@/domain/backup/paths';
import type { DirectoryEntry, ZipEntryInfo, ZipEntrySource } from '@/types/gateway';

import { assertEntryCount, getEntryFileName } from './entryNames';

const MARKER_FILE_NAME = 'sparekeep-archive.json';
const ARCHIVE_FORMAT_VERSION = 1;

const markerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ formatVersion: v.literal(ARCHIVE_FORMAT_VERSION), stems: v.array(v.string()) }),
);

interface PackedBackup {
  record: { stem: string };
  manifest: BackupManifest | null;
  basePath: string;
  splitPaths: string[];
}

/** The entries of one backup in a multi-backup archive. */
export interface ArchivedBackup {
  stem: string;
  /** Null when the marker lists `stem` and the archive lacks its base APK. */
  base: ZipEntryInfo | null;
  splits: ZipEntryInfo[];
  manifest: ZipEntryInfo | null;
}

export function createMultiBackupFileName(date: Date): string {
  return `sparekeep-backups-${format(date, 'yyyy-MM-dd')}.zip`;
}

export function assertBackupCount(backupCount: number): void {
  if (backupCount > MAX_BATCH_ITEM_COUNT) {
    throw new AppError(
      'ARCHIVE_TOO_MANY_BACKUPS',
      `backupCount ${backupCount} exceeds ${MAX_BATCH_ITEM_COUNT} for one archive.`,
    );
  }
}

/** The marker, then the files of each backup under their paths relative to `backupDirectory`. */
export function createMultiBackupEntries(
  backups: PackedBackup[],
  backupDirectory: string,
): ZipEntrySource[] {
  const stems = backups.map(({ record }) => record.stem);
  const sourcePaths = backups.flatMap(({ record, manifest, basePath, splitPaths }) => {
    const { manifestPath } = getBackupPaths(backupDirectory, record.stem);
    return [basePath, ...splitPaths, ...(manifest ? [manifestPath] : [])];
  });
  const markerText = JSON.stringify({ formatVersion: ARCHIVE_FORMAT_VERSION, stems });
  return [
    { name: MARKER_FILE_NAME, text: markerText },
    ...sourcePaths.map((sourcePath) => ({
      name: sourcePath.slice(backupDirectory.length + 1),
      sourcePath,
    })),
  ];
}

/** The marker is below the root when a user has unpacked the archive and packed its directory. */
export function findMarkerEntry(entries: ZipEntryInfo[]): ZipEntryInfo | undefined {
  return entries.find((entry) => getEntryFileName(entry) === MARKER_FILE_NAME);
}

function parseMarkerStems(markerText: string): string[] {
  const result = v.safeParse(markerSchema, markerText);
  if (result.success) return result.output.stems;
  throw new AppError(
    'IMPORT_UNKNOWN_ARCHIVE_FORMAT',
    `${MARKER_FILE_NAME} is not in formatVersion ${ARCHIVE_FORMAT_VERSION}.`,
  );
}

/** Groups the entries beside `marker` as sync would group them in the backup directory. */
function groupEntries(entries: ZipEntryInfo[], marker: ZipEntryInfo): ArchivedBackup[] {
  const prefix = marker.name.slice(0, -MARKER_FILE_NAME.length);
  const { filesByStemKey } = createBackupListing(
    entries
      .filter((entry) => entry !== marker && entry.name.startsWith(prefix))
      .map(({ name, sizeBytes }) => ({
        relativePath: name.slice(prefix.length),
        sizeBytes,
        isDirectory: false,
        modifiedAtMs: 0,
      })),
  );
  const toZipEntry = ({ relativePath, sizeBytes }: DirectoryEntry) => ({
    name: prefix + relativePath,
    sizeBytes,
  });
  return [...filesByStemKey.values()].map(({ stem, base, splits, manifest }) => ({
    stem,
    base: base && toZipEntry(base),
    splits: splits.map(toZipEntry),
    manifest: manifest && toZipEntry(manifest),
  }));
}

/** Every backup that the archive holds or that its marker lists. Throws the refusal. */
export function listArchivedBackups(
  entries: ZipEntryInfo[],
  marker: ZipEntryInfo,
  markerText: string,
): ArchivedBackup[] {
  const backupsByStemKey = new Map<string, ArchivedBackup>();
  for (const stem of parseMarkerStems(markerText)) {
    backupsByStemKey.set(getStemKey(stem), { stem, base: null, splits: [], manifest: null });
  }
  for (const backup of groupEntries(entries, marker)) {
    if (backup.base) backupsByStemKey.set(getStemKey(backup.stem), backup);
  }
  if (backupsByStemKey.size === 0) {
    throw new AppError('IMPORT_NO_BASE_APK', 'The archive has no backup.');
  }
  assertBackupCount(backupsByStemKey.size);
  return [...backupsByStemKey.values()];
}

/** The base APK, then the splits: with a manifest, exactly those that it lists, in its order. */
export function selectBackupApks(
  backup: ArchivedBackup,
  manifest: BackupManifest | null,
): ZipEntryInfo[] {
  const { stem, base, splits } = backup;
  assertEntryCount([base, backup.manifest, ...splits].filter((entry) => entry !== null).length);
  const splitsByName = new Map(splits.map((split) => [getEntryFileName(split), split]));
  const selectedSplits =
    manifest?.splits.map(({ fileName }) => splitsByName.get(fileName.toLowerCase())) ?? splits;
  return [base, ...selectedSplits].map((entry) => {
    if (entry) return entry;
    throw new AppError('BACKUP_DAMAGED', `The archive lacks an APK of backup ${stem}.`);
  });
}
