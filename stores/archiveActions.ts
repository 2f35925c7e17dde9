import type { TFunction } from 'i18next';

import { AppError, getErrorCode } from '@/domain/appError';
import { getTemporaryDirectory } from '@/domain/archive/temporaryPaths';
import { planImport } from '@/services/archive/planImport';
import { planShare } from '@/services/archive/planShare';
import { writeAppList } from '@/services/archive/writeAppList';
import type { ArchiveActions, ShareableFile } from '@/types/archive';
import type { DeviceInfo } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';
import type { AppServices } from '@/types/services';

import type { AppStore } from './appStore';
import { createSelectionAction } from './jobActions';
import type { JobRunner } from './jobRunner';
import type { JobStore } from './jobStore';

interface ArchiveActionDependencies {
  services: AppServices;
  deviceInfo: DeviceInfo;
  createUuid(): string;
  showNotice: ShowNotice;
  appStore: AppStore;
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
  const { services, deviceInfo, createUuid, showNotice } = dependencies;
  const { appStore, jobStore, jobRunner } = dependencies;
  const { packageGateway, systemUi } = services;
  let staleFileDeletion: Promise<void> | null = null;
  let activeShare: Promise<void> | null = null;

  // Every writer awaits this, so the deletion cannot remove a file of this launch.
  function deleteStaleTemporaryFiles(): Promise<void> {
    const directory = getTemporaryDirectory(deviceInfo.cacheDirectory);
    // The next launch tries again, and Android clears the cache when space runs low.
    return (staleFileDeletion ??= packageGateway.deleteDirectory(directory).catch(() => undefined));
  }

  async function openShareSheet(prepareFile: () => Promise<ShareableFile>) {
    try {
      const { path, mimeType } = await prepareFile();
      await systemUi.waitForForeground();
      await systemUi.shareFile(path, mimeType);
    } catch (error) {
      showNotice({ kind: 'ERROR', errorCode: getErrorCode(error) });
    }
  }

  /** Joins the share in progress, because a second share sheet fails while one is open. */
  function startShare(prepareFile: () => Promise<ShareableFile>): Promise<void> {
    return (activeShare ??= openShareSheet(prepareFile).finally(() => (activeShare = null)));
  }

  /** The share sheet is the result of a share, so only a failure keeps its summary. */
  function dismissShareSummary() {
    const { job } = jobStore.getState();
    if (job?.kind === 'SHARE' && job.failedItems.length === 0) jobRunner.dismissJob();
  }

  // Android can end this process behind the receiving app, which must not interrupt a job.
  function shareAfterJob(file: ShareableFile) {
    void startShare(async () => {
      await waitForJobEnd(jobStore);
      dismissShareSummary();
      return file;
    });
  }

  const runShareJob = createSelectionAction(jobRunner, 'shareBackups', async (context, stems) => {
    await deleteStaleTemporaryFiles();
    return planShare(context, { stems, onFileReady: shareAfterJob });
  });

  async function prepareAppList(t: TFunction): Promise<ShareableFile> {
    await deleteStaleTemporaryFiles();
    if (appStore.getState().status !== 'READY') await appStore.getState().refreshApps();
    const { status, errorCode, catalog } = appStore.getState();
    if (status !== 'READY') throw new AppError(errorCode ?? 'UNKNOWN', 'The app scan failed.');
    return writeAppList({ packageGateway, deviceInfo, createUuid }, catalog.apps, t);
  }

  return {
    async shareBackups(stems) {
      if (!activeShare) await runShareJob(stems);
      dismissShareSummary();
      await activeShare;
    },
    importBackups: () =>
      jobRunner.startJob('importBackups', async (context) => {
        await deleteStaleTemporaryFiles();
        return planImport(context);
      }),
    exportAppList: (t) => startShare(() => prepareAppList(t)),
    deleteStaleTemporaryFiles,
  };
}
