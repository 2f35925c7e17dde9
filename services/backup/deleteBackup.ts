import { getLastCopyLabels } from '@/domain/backup/currentBackups';
import { findLeftovers } from '@/domain/backup/listing';
import { getBackupPaths, getStemKey, isGeneratedStem, isStagingStem } from '@/domain/backup/paths';
import { sumBy } from '@/utils/sumBy';

import type { JobContext, JobPlan } from '../jobContext';
import { prepareBackupItems } from '../jobs/preconditions';

/** Deletes the base APK first, so that an interruption never leaves a partial backup listed. */
export async function deleteBackup(context: JobContext, stem: string): Promise<void> {
  const { packageGateway, deviceInfo, backupIndex } = context;
  const record = backupIndex.findRecord(stem);
  const files = backupIndex.getListing().filesByStemKey.get(getStemKey(stem));
  if (!record && !files) return;

  context.reportProgress('DELETING');
  if (isStagingStem(stem)) {
    await packageGateway.deleteDirectory(`${deviceInfo.backupDirectory}/${stem}`);
    return backupIndex.removeRecord(stem);
  }
  const { splitsDirectory, manifestPath } = getBackupPaths(deviceInfo.backupDirectory, stem);
  // The user's own `notes.json` can sit next to `notes.apk`.
  const ownsManifest = record?.hasManifest || isGeneratedStem(stem) || !!files?.splits.length;
  if (record) await packageGateway.deleteFile(record.filePath);
  backupIndex.removeRecord(stem);
  await packageGateway.deleteDirectory(splitsDirectory);
  if (ownsManifest) await packageGateway.deleteFile(manifestPath);
}

export async function planDeletion(context: JobContext, stems: string[]): Promise<JobPlan | null> {
  const { backupIndex } = context;
  const backupItems = await prepareBackupItems(context, stems);
  if (!backupItems) return null;

  const leftoverSizes = new Map(
    findLeftovers(backupIndex.getListing()).map(({ stem, sizeBytes }) => [stem, sizeBytes]),
  );
  const items = backupItems.map((item) => ({
    ...item,
    sizeBytes: leftoverSizes.get(item.id) ?? item.sizeBytes,
  }));
  const records = stems.flatMap((stem) => backupIndex.findRecord(stem) ?? []);
  const answer = await context.requestPrompt('DELETE_CONFIRMATION', {
    labels: items.map((item) => item.label),
    totalBytes: sumBy(items, (item) => item.sizeBytes),
    lastCopyLabels: getLastCopyLabels(records, backupIndex.getRecords(), context.deviceInfo),
  });
  if (!answer) return null;

  return {
    kind: 'DELETE',
    items,
    async runItem(item) {
      await deleteBackup(context, item.id);
      return { status: 'SUCCEEDED' };
    },
    planRetry: planDeletion,
  };
}
