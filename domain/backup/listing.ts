import type { LeftoverBackup } from '@/types/backup';
import type { DirectoryEntry } from '@/types/gateway';
import { sumBy } from '@/utils/sumBy';

import type { BackupManifest } from './manifest';
import { getFileName, getStemKey, isGeneratedStem, STAGING_DIRECTORY_NAME } from './paths';

// Names with a leading dot are excluded: Android's trash and macOS metadata use them.
const BACKUP_FILE_PATTERN = /^([^./][^/]*)\.(apk|json)$/i;
const SPLIT_FILE_PATTERN = /^([^./][^/]*)\.splits\/[^./][^/]*\.apk$/i;
const STAGED_MANIFEST_PATTERN = /^([^.].*)\.json$/;

/** The files that share one stem. */
export interface BackupFiles {
  stem: string;
  base: DirectoryEntry | null;
  manifest: DirectoryEntry | null;
  splits: DirectoryEntry[];
}

export interface StagingFiles {
  id: string;
  /** The stem that the staged manifest is named after. Null before the commit point. */
  targetStem: string | null;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface BackupListing {
  filesByStemKey: Map<string, BackupFiles>;
  stagingDirectories: StagingFiles[];
}

function groupBackupFiles(entries: DirectoryEntry[]): Map<string, BackupFiles> {
  const filesByStemKey = new Map<string, BackupFiles>();
  for (const entry of entries) {
    const [, stem, extension] =
      BACKUP_FILE_PATTERN.exec(entry.relativePath) ??
      SPLIT_FILE_PATTERN.exec(entry.relativePath) ??
      [];
    if (stem === undefined || entry.isDirectory) continue;

    const stemKey = getStemKey(stem);
    const files = filesByStemKey.get(stemKey) ?? { stem, base: null, manifest: null, splits: [] };
    filesByStemKey.set(stemKey, files);
    if (extension === undefined) {
      files.splits.push(entry);
    } else if (extension.toLowerCase() === 'json') {
      files.manifest = entry;
    } else {
      files.base = entry;
      files.stem = stem;
    }
  }
  return filesByStemKey;
}

function groupStagingFiles(entries: DirectoryEntry[]): StagingFiles[] {
  const stagingById = new Map<string, StagingFiles>();
  for (const { relativePath, isDirectory, sizeBytes, modifiedAtMs } of entries) {
    if (!relativePath.startsWith(`${STAGING_DIRECTORY_NAME}/`)) continue;
    const [, id, name] = relativePath.split('/');
    if (id === undefined || (name === undefined && !isDirectory)) continue;

    const staging = stagingById.get(id) ?? { id, targetStem: null, sizeBytes: 0, modifiedAtMs };
    stagingById.set(id, staging);
    if (name === undefined || isDirectory) continue;
    staging.sizeBytes += sizeBytes;
    staging.targetStem ??= STAGED_MANIFEST_PATTERN.exec(name)?.[1] ?? null;
  }
  return [...stagingById.values()];
}

/** Ignores every entry that is not part of a backup or of a staging directory. */
export function createBackupListing(entries: DirectoryEntry[]): BackupListing {
  return {
    filesByStemKey: groupBackupFiles(entries),
    stagingDirectories: groupStagingFiles(entries),
  };
}

function listEntries({ base, manifest, splits }: BackupFiles): DirectoryEntry[] {
  return [base, manifest, ...splits].filter((entry) => entry !== null);
}

export function getFingerprint(files: BackupFiles): string {
  return listEntries(files)
    .map(
      ({ relativePath, sizeBytes, modifiedAtMs }) =>
        `${relativePath.slice(files.stem.length)}:${sizeBytes}:${modifiedAtMs}`,
    )
    .sort()
    .join('|');
}

/** Splits that `manifest` does not list are never installed, so they do not count. */
export function hasManifestSizes(files: BackupFiles, manifest: BackupManifest): boolean {
  const sizesByName = new Map(
    files.splits.map((split) => [getFileName(split.relativePath).toLowerCase(), split.sizeBytes]),
  );
  return (
    files.base?.sizeBytes === manifest.base.sizeBytes &&
    manifest.splits.every(
      (split) => sizesByName.get(split.fileName.toLowerCase()) === split.sizeBytes,
    )
  );
}

/** Whether a committed staging directory is still to be moved to `stem`. */
export function isPromotionPending(listing: BackupListing, stem: string): boolean {
  return listing.stagingDirectories.some(
    ({ targetStem }) => targetStem !== null && getStemKey(targetStem) === getStemKey(stem),
  );
}

/** A lone JSON file with another kind of name belongs to the user and is not a leftover. */
export function findLeftovers(listing: BackupListing): LeftoverBackup[] {
  return [...listing.filesByStemKey.values()]
    .filter((files) => !files.base && (files.splits.length > 0 || isGeneratedStem(files.stem)))
    .filter((files) => !isPromotionPending(listing, files.stem))
    .map((files) => ({
      stem: files.stem,
      sizeBytes: sumBy(listEntries(files), (entry) => entry.sizeBytes),
    }));
}
