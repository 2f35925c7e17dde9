import { getAppsWithOutdatedBackup } from '@/domain/backup/currentBackups';
import { planDeletion } from '@/services/backup/deleteBackup';
import { planBackup, planBackupUpdate } from '@/services/backup/planBackup';
import { planVerification } from '@/services/backup/planVerification';
import type { JobContext, JobPlan } from '@/services/jobContext';
import { planRestore } from '@/services/restore/planRestore';
import { planRollback } from '@/services/restore/planRollback';
import { planUninstall } from '@/services/uninstall/planUninstall';
import type { JobActions } from '@/types/job';

import type { JobRunner } from './jobRunner';

/** An action over a selection. It ignores an empty selection and repeated IDs. */
export function createSelectionAction(
  jobRunner: JobRunner,
  actionName: string,
  planJob: (context: JobContext, ids: string[]) => Promise<JobPlan | null>,
): (ids: string[]) => Promise<void> {
  return async (ids) => {
    if (ids.length === 0) return;
    const requestKey = [actionName, ...ids].join('\n');
    await jobRunner.startJob(requestKey, (context) => planJob(context, [...new Set(ids)]));
  };
}

export function createJobActions(jobRunner: JobRunner): JobActions {
  const { startJob, retryFailedItems, cancelJob, dismissJob } = jobRunner;
  return {
    backUpApps: createSelectionAction(jobRunner, 'backUpApps', planBackup),
    backUpAllUserApps: () =>
      startJob('backUpAllUserApps', (context) =>
        planBackupUpdate(context, (catalog) => catalog.userApps),
      ),
    updateOutdatedBackups: () =>
      startJob('updateOutdatedBackups', (context) =>
        planBackupUpdate(context, ({ apps }, records) => getAppsWithOutdatedBackup(apps, records)),
      ),
    uninstallApps: createSelectionAction(jobRunner, 'uninstallApps', planUninstall),
    restoreBackups: createSelectionAction(jobRunner, 'restoreBackups', planRestore),
    rollBackToBackup: (stem) =>
      startJob(`rollBackToBackup\n${stem}`, (context) => planRollback(context, stem)),
    verifyBackups: createSelectionAction(jobRunner, 'verifyBackups', planVerification),
    deleteBackups: createSelectionAction(jobRunner, 'deleteBackups', planDeletion),
    retryFailedItems,
    cancelJob,
    dismissJob,
  };
}
