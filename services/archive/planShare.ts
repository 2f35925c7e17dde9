import { getErrorCode } from '@/domain/appError';
import { createApksEntries } from '@/domain/archive/apksEntries';
import {
  assertBackupCount,
  createMultiBackupEntries,
  createMultiBackupFileName,
} from '@/domain/archive/multiBackupArchive';
import { createStem, getStemKey } from '@/domain/backup/paths';
import { DECLINED_RESULT } from '@/domain/jobs/jobResults';
import type { ShareableFile } from '@/types/archive';
import type { BackupRecord } from '@/types/backup';
import type { JobItem } from '@/types/job';
import { sumBy } from '@/utils/sumBy';

import type { JobContext, JobPlan } from '../jobContext';
import { packBackups, verifyShareableBackup, type ArchiveSpec } from './packBackups';
import { checkFreeSpace, prepareBackupItems } from '../jobs/preconditions';

const APK_MIME_TYPE = 'application/vnd.android.package-archive';
// With application/zip, some receiving apps change the extension to .zip.
const APKS_MIME_TYPE = 'application/octet-stream';
const ZIP_MIME_TYPE = 'application/zip';

export interface ShareRequest {
  stems: string[];
  /** Receives the file for the share sheet, which opens after the job has ended. */
  onFileReady(file: ShareableFile): void;
}

async function confirmBaseOnlyShare(context: JobContext, records: BackupRecord[]) {
  if (records.length === 0) return true;
  const labels = records.map((record) => record.label);
  return (await context.requestPrompt('SHARE_BASE_ONLY_WARNING', { labels })) !== null;
}

function requestShareFormat(context: JobContext, record: BackupRecord) {
  const files = context.backupIndex.getListing().filesByStemKey.get(getStemKey(record.stem));
  return context.requestPrompt('SHARE_FORMAT', {
    label: record.label,
    apkCount: record.splitApkCount + 1,
    totalBytes: record.fileSizeBytes,
    baseApkBytes: files?.base?.sizeBytes ?? 0,
  });
}

/** The job has one item, because it produces one file. */
async function planArchive(
  context: JobContext,
  request: ShareRequest,
  item: JobItem,
  archive: ArchiveSpec,
): Promise<JobPlan | null> {
  if (!(await checkFreeSpace(context, item.sizeBytes))) return null;
  return {
    kind: 'SHARE',
    items: [item],
    async runItem() {
      const file = await packBackups(context, archive);
      if (!file) return DECLINED_RESULT;
      request.onFileReady(file);
      return { status: 'SUCCEEDED' };
    },
    planRetry: (retryContext) => planShare(retryContext, request),
  };
}

/** Shares the stored file itself, which needs neither space nor a job. */
async function shareBaseApk(context: JobContext, request: ShareRequest, item: JobItem) {
  try {
    const { record, basePath } = await verifyShareableBackup(context, item.id);
    const omitsSplits = record.isBaseOnly || record.splitApkCount > 0;
    if (!(await confirmBaseOnlyShare(context, omitsSplits ? [record] : []))) return;
    request.onFileReady({ path: basePath, mimeType: APK_MIME_TYPE });
  } catch (error) {
    context.showNotice({ kind: 'ERROR', errorCode: getErrorCode(error), label: item.label });
  }
}

async function planSingleShare(context: JobContext, request: ShareRequest, item: JobItem) {
  const record = context.backupIndex.findRecord(item.id);
  if (record?.status === 'SAVED' && record.splitApkCount > 0) {
    const shareFormat = await requestShareFormat(context, record);
    if (shareFormat === null) return null;
    if (shareFormat === 'ALL_APKS') {
      return planArchive(context, request, item, {
        fileName: `${createStem(record.packageName, record.versionCode, 1)}.apks`,
        mimeType: APKS_MIME_TYPE,
        backupItems: [item],
        createEntries: (backups) => backups.flatMap(createApksEntries),
      });
    }
  }
  await shareBaseApk(context, request, item);
  return null;
}

async function planMultiShare(context: JobContext, request: ShareRequest, backupItems: JobItem[]) {
  const baseOnlyRecords = request.stems
    .flatMap((stem) => context.backupIndex.findRecord(stem) ?? [])
    .filter((record) => record.isBaseOnly);
  if (!(await confirmBaseOnlyShare(context, baseOnlyRecords))) return null;

  const fileName = createMultiBackupFileName(new Date());
  const sizeBytes = sumBy(backupItems, (backupItem) => backupItem.sizeBytes);
  const item = { id: fileName, label: fileName, iconSource: null, sizeBytes, result: null };
  const { backupDirectory } = context.deviceInfo;
  return planArchive(context, request, item, {
    fileName,
    mimeType: ZIP_MIME_TYPE,
    backupItems,
    createEntries: (backups) => createMultiBackupEntries(backups, backupDirectory),
  });
}

export async function planShare(
  context: JobContext,
  request: ShareRequest,
): Promise<JobPlan | null> {
  const { stems } = request;
  assertBackupCount(stems.length);
  const items = await prepareBackupItems(context, stems);
  if (!items) return null;
  const [firstItem] = items;
  return firstItem && items.length === 1
    ? planSingleShare(context, request, firstItem)
    : planMultiShare(context, request, items);
}
