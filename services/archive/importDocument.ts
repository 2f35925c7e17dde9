import { AppError } from '@/domain/appError';
import { inspectAppArchive, parseMinSdkVersion } from '@/domain/archive/appArchive';
import {
  findMarkerEntry,
  listArchivedBackups,
  selectBackupApks,
  type ArchivedBackup,
} from '@/domain/archive/multiBackupArchive';
import { parseManifest, type BackupManifest } from '@/domain/backup/manifest';
import { CANCELLED_RESULT, DECLINED_RESULT } from '@/domain/jobs/jobResults';
import type { ZipEntryInfo } from '@/types/gateway';
import type { JobItemResult } from '@/types/job';
import type { PickedDocument } from '@/types/services';
import { sumBy } from '@/utils/sumBy';

import { importApks } from './importApks';
import { splitProgress } from './progress';
import { createEntrySources, createImportCopy, listEntries, readMetadataText } from './readArchive';
import type { ApkSource } from '../backup/staging';
import type { JobContext } from '../jobContext';
import { assertFreeSpace } from '../jobs/preconditions';

/** One backup of a multi-backup archive. It must run before the next document is copied. */
export interface PendingBackup {
  stem: string;
  label: string;
  sizeBytes: number;
  importBackup(): Promise<JobItemResult>;
}

async function importSingleApk(context: JobContext, apkPath: string): Promise<JobItemResult> {
  const { packageGateway } = context;
  await assertFreeSpace(context, (await packageGateway.getFileInfo(apkPath))?.sizeBytes ?? 0);
  const apk: ApkSource = {
    name: apkPath,
    writeApk: (path, onProgress) => packageGateway.copyFile(apkPath, path, onProgress),
  };
  return importApks(context, { apks: [apk] });
}

async function importAppArchive(
  context: JobContext,
  fileName: string,
  zipPath: string,
  entries: ZipEntryInfo[],
): Promise<JobItemResult> {
  const archive = inspectAppArchive(entries, context.deviceInfo.supportedAbis);
  let declaredMinSdkVersion: number | null = null;
  for (const entry of archive.metadataEntries) {
    const metadataText = await readMetadataText(context, zipPath, entry);
    declaredMinSdkVersion ??= parseMinSdkVersion(metadataText);
  }
  if (archive.hasGameData) {
    const answer = await context.requestPrompt('IMPORT_GAME_DATA_WARNING', { fileName });
    if (!answer) return DECLINED_RESULT;
  }
  const apks = await createEntrySources(context, zipPath, archive.apkEntries);
  return importApks(context, { apks, declaredMinSdkVersion });
}

/** Null for a backup that was shared without checksums. */
async function readArchivedManifest(
  context: JobContext,
  zipPath: string,
  backup: ArchivedBackup,
): Promise<BackupManifest | null> {
  if (!backup.manifest) return null;
  const manifest = parseManifest(await readMetadataText(context, zipPath, backup.manifest));
  if (manifest) return manifest;
  throw new AppError('BACKUP_DAMAGED', `Manifest ${backup.manifest.name} is not valid.`);
}

async function createPendingBackup(
  context: JobContext,
  zipPath: string,
  backup: ArchivedBackup,
): Promise<PendingBackup> {
  const { stem, base, splits } = backup;
  // A manifest that cannot be read fails its own backup only, when that one runs.
  const manifestReading = readArchivedManifest(context, zipPath, backup);
  const label = (await manifestReading.catch(() => null))?.label.trim() || stem;
  return {
    stem,
    label,
    sizeBytes: sumBy([base, ...splits], (entry) => entry?.sizeBytes ?? 0),
    async importBackup() {
      const manifest = await manifestReading;
      const apks = await createEntrySources(context, zipPath, selectBackupApks(backup, manifest));
      return importApks(context, { apks, manifest });
    },
  };
}

/** Recognizes the format by content. A multi-backup archive returns its backups unimported. */
export async function importDocument(
  context: JobContext,
  pickedDocument: PickedDocument,
): Promise<JobItemResult | PendingBackup[]> {
  const [copyingContext, extractingContext] = splitProgress(context, pickedDocument.sizeBytes ?? 0);
  const path = await createImportCopy(copyingContext, pickedDocument);
  if (context.isCancelRequested()) return CANCELLED_RESULT;
  // Android is asked first, because it installs some APKs that java.util.zip cannot open.
  if (await context.packageGateway.readApkInfo(path, { includesSigners: false })) {
    return importSingleApk(extractingContext, path);
  }

  const entries = await listEntries(context, path);
  const marker = findMarkerEntry(entries);
  if (!marker) return importAppArchive(extractingContext, pickedDocument.name, path, entries);

  const markerText = await readMetadataText(context, path, marker);
  const pendingBackups: PendingBackup[] = [];
  for (const backup of listArchivedBackups(entries, marker, markerText)) {
    pendingBackups.push(await createPendingBackup(context, path, backup));
  }
  return pendingBackups;
}
