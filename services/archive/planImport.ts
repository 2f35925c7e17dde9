import { AppError } from '@/domain/appError';
import type { JobItem } from '@/types/job';
import type { PickedDocument } from '@/types/services';
import { sumBy } from '@/utils/sumBy';

import type { JobContext, JobPlan } from '../jobContext';
import { importDocument } from './importDocument';
import { deleteImportCopy } from './readArchive';
import { checkFreeSpace, prepareBackupStorage } from '../jobs/preconditions';

interface ImportTask {
  pickedDocument: PickedDocument;
  run(): ReturnType<JobPlan['runItem']>;
}

/** Every document as a backup, and the temporary copy of one document at a time. */
function estimatePeakBytes(documents: PickedDocument[]): number {
  const sizes = documents.map(({ sizeBytes }) => sizeBytes ?? 0);
  return sumBy(sizes, (sizeBytes) => sizeBytes) + Math.max(0, ...sizes);
}

export async function planImport(
  context: JobContext,
  documents: PickedDocument[],
): Promise<JobPlan | null> {
  if (!(await prepareBackupStorage(context))) return null;
  if (!(await checkFreeSpace(context, estimatePeakBytes(documents)))) return null;
  const tasksByItemId = new Map<string, ImportTask>();

  function addItem(id: string, label: string, sizeBytes: number, task: ImportTask): JobItem {
    tasksByItemId.set(id, task);
    return { id, label, iconSource: null, sizeBytes, result: null };
  }

  function getTask(itemId: string): ImportTask {
    const task = tasksByItemId.get(itemId);
    if (!task) throw new AppError('UNKNOWN', `No import task has the itemId ${itemId}.`);
    return task;
  }

  async function runDocument(pickedDocument: PickedDocument) {
    const result = await importDocument(context, pickedDocument);
    if (!Array.isArray(result)) return result;
    return result.map(({ stem, label, sizeBytes, importBackup: run }) =>
      addItem(`${pickedDocument.uri}#${stem}`, label, sizeBytes, { pickedDocument, run }),
    );
  }

  return {
    kind: 'IMPORT',
    items: documents.map((pickedDocument) => {
      const { uri, name, sizeBytes } = pickedDocument;
      const run = () => runDocument(pickedDocument);
      return addItem(uri, name, sizeBytes ?? 0, { pickedDocument, run });
    }),
    runItem: (item) => getTask(item.id).run(),
    releaseResources: () => deleteImportCopy(context),
    // The backups of an archive that succeeded before are skipped as already saved.
    planRetry: (retryContext, failedIds) =>
      planImport(retryContext, [...new Set(failedIds.map((id) => getTask(id).pickedDocument))]),
  };
}
