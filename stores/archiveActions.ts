import { getErrorCode } from '@/domain/appError';
import { getTemporaryDirectory } from '@/domain/archive/temporaryPaths';
import { planImport } from '@/services/archive/planImport';
import { planShare } from '@/services/archive/planShare';
import { writeAppList } from '@/services/archive/writeAppList';
import { prepareBackupStorage } from '@/services/jobs/preconditions';
import type { ArchiveActions, ShareableFile } from '@/types/archive';
import type { DeviceInfo } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';
import type { AppServices, SystemUi } from '@/types/services';

import { createSelectionAction } from './jobActions';
import type { JobRunner } from './jobRunner';
import type { JobStore } from './jobStore';

interface ArchiveActionDependencies {
  services: AppServices;
  deviceInfo: DeviceInfo;
  showNotice: ShowNotice;
  jobStore: JobStore;
  jobRunner: JobRunner;
}

function waitForJobEnd(jobStore: JobStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = jobStore.subscribe(({ isBusy }) => {
      if (isBusy) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Resolves when `activity` settles or the user returns to this app. Android drops the result of an
 * activity when it finishes the one that started it.
 */
function waitForReturn(systemUi: SystemUi, activity: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = systemUi.addForegroundListener(endWait);
    function endWait() {
      unsubscribe();
      resolve();
    }
    void activity.finally(endWait);
  });
}

export function createArchiveActions(dependencies: ArchiveActionDependencies): ArchiveActions {
  const { services, deviceInfo, showNotice, jobStore, jobRunner } = dependencies;
  const { packageGateway, systemUi } = services;
  let staleFileDeletion: Promise<void> | null = null;
  let activeShareSheet: Promise<void> | null = null;
  let isPickerOpen = false;

  function showError(error: unknown) {
    showNotice({ kind: 'ERROR', errorCode: getErrorCode(error) });
  }

  // Every writer awaits this, so the deletion cannot remove a file of this launch.
  function deleteStaleTemporaryFiles(): Promise<void> {
    const directory = getTemporaryDirectory(deviceInfo.cacheDirectory);
    // The next launch tries again, and Android clears the cache when space runs low.
    return (staleFileDeletion ??= packageGateway.deleteDirectory(directory).catch(() => undefined));
  }

  /** The share sheet is the result of a share, so only a failure keeps its summary. */
  function dismissShareSummary() {
    const { job } = jobStore.getState();
    if (job?.kind === 'SHARE' && job.failedItems.length === 0) jobRunner.dismissJob();
  }

  // Android can end this process behind the receiving app, which must not interrupt a job.
  async function openShareSheetAfterJob({ path, mimeType }: ShareableFile) {
    await waitForJobEnd(jobStore);
    dismissShareSummary();
    await systemUi.waitForForeground();
    await waitForReturn(systemUi, systemUi.shareFile(path, mimeType).catch(showError));
    activeShareSheet = null;
  }

  function scheduleShareSheet(file: ShareableFile) {
    activeShareSheet = openShareSheetAfterJob(file);
  }

  /** Ignores a tap while a share sheet is opening or open, because a second one would fail. */
  async function runShare(prepareFile: () => Promise<void>) {
    if (!activeShareSheet) await prepareFile();
    dismissShareSummary();
    await activeShareSheet;
  }

  const prepareBackups = createSelectionAction(
    jobRunner,
    'shareBackups',
    async (context, stems) => {
      await deleteStaleTemporaryFiles();
      return planShare(context, { stems, onFileReady: scheduleShareSheet });
    },
  );

  async function importPickedDocuments() {
    const documents = await systemUi.pickDocuments();
    if (documents.length === 0) return;
    await jobRunner.startJob('importDocuments', async (context) => {
      await deleteStaleTemporaryFiles();
      return planImport(context, documents);
    });
  }

  /** The picker opens outside any job, so that a lost result cannot block other actions. */
  async function importBackups() {
    if (isPickerOpen) return;
    let hasStorageAccess = false;
    // Storage access comes first, so that a refusal does not discard the user's selection.
    await jobRunner.startJob('importBackups', async (context) => {
      hasStorageAccess = await prepareBackupStorage(context);
      return null;
    });
    if (!hasStorageAccess) return;

    isPickerOpen = true;
    const importing = importPickedDocuments().catch(showError);
    await waitForReturn(systemUi, importing);
    isPickerOpen = false;
    await importing;
  }

  return {
    shareBackups: (stems) => runShare(() => prepareBackups(stems)),
    importBackups,
    exportAppList: (t) =>
      runShare(() =>
        jobRunner.startJob('exportAppList', async (context) => {
          await deleteStaleTemporaryFiles();
          scheduleShareSheet(await writeAppList(context, t));
          return null;
        }),
      ),
    deleteStaleTemporaryFiles,
  };
}
