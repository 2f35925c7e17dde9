import { getErrorCode } from '@/domain/appError';
import { getTemporaryDirectory } from '@/domain/archive/temporaryPaths';
import { planImport } from '@/services/archive/planImport';
import { planShare } from '@/services/archive/planShare';
import { writeAppList } from '@/services/archive/writeAppList';
import type { ArchiveActions, ShareableFile } from '@/types/archive';
import type { DeviceInfo } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';
import type { AppServices } from '@/types/services';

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

export function createArchiveActions(dependencies: ArchiveActionDependencies): ArchiveActions {
  const { services, deviceInfo, showNotice, jobStore, jobRunner } = dependencies;
  const { packageGateway, systemUi } = services;
  let staleFileDeletion: Promise<void> | null = null;
  let activeShareSheet: Promise<void> | null = null;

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
    try {
      await systemUi.waitForForeground();
      await systemUi.shareFile(path, mimeType);
    } catch (error) {
      showNotice({ kind: 'ERROR', errorCode: getErrorCode(error) });
    }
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

  return {
    shareBackups: (stems) => runShare(() => prepareBackups(stems)),
    importBackups: () =>
      jobRunner.startJob('importBackups', async (context) => {
        await deleteStaleTemporaryFiles();
        return planImport(context);
      }),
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
