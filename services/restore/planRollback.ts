import { getErrorCode } from '@/domain/appError';
import { isCurrentBackup } from '@/domain/backup/currentBackups';
import { createBackupJobItem } from '@/domain/jobs/jobItems';
import { DECLINED_RESULT } from '@/domain/jobs/jobResults';
import type { JobItemResult } from '@/types/job';

import { assertBackupUnchanged, verifyBackup } from '../backup/verifyBackup';
import type { JobContext, JobPlan } from '../jobContext';
import { confirmImportedRisk } from './confirmImportedRisk';
import { assertInstallable, inspectBackup } from './inspectBackup';
import { createInstallAccessRequester, installBackup } from './installBackup';
import { planRestore } from './planRestore';
import { assertAppUnchanged, loadAppSnapshot } from '../jobs/installedApp';
import { checkFreeSpace, prepareBackupStorage } from '../jobs/preconditions';
import { ensureMatchingBackup } from '../uninstall/ensureMatchingBackup';
import { assertUninstallable, requestUninstall } from '../uninstall/uninstallApp';

function createRollbackPlan(context: JobContext, stem: string): JobPlan {
  const { packageGateway } = context;
  const requestInstallAccess = createInstallAccessRequester(context);
  /** Set once the system's uninstall prompt can have been shown. */
  let fallback: { packageName: string; stem: string } | null = null;

  async function rollBackApp(): Promise<JobItemResult> {
    const oldBackup = await inspectBackup(context, await verifyBackup(context, stem));
    const { packageName } = oldBackup.apkInfo;
    const snapshot = await loadAppSnapshot(packageGateway, packageName);
    const { app } = snapshot;
    const assertOldBackupInstallable = async () => {
      const freeSpaceBytes = await packageGateway.getFreeSpaceBytes();
      assertInstallable(context, oldBackup, freeSpaceBytes + app.sizeBytes);
    };
    await assertUninstallable(context, app);
    await assertOldBackupInstallable();
    if (!(await confirmImportedRisk(context, oldBackup))) return DECLINED_RESULT;
    if (!(await packageGateway.getAccessStatus()).canInstallPackages) await requestInstallAccess();

    const currentBackup = await ensureMatchingBackup(context, snapshot);
    const answer = await context.requestPrompt('ROLLBACK_CONFIRMATION', {
      label: app.label,
      installedVersionName: app.versionName,
      backupVersionName: oldBackup.apkInfo.versionName,
    });
    if (!answer) return DECLINED_RESULT;

    fallback = { packageName, stem: currentBackup.record.stem };
    const outcome = await requestUninstall(context, packageName, async () => {
      await assertOldBackupInstallable();
      await assertBackupUnchanged(context, oldBackup);
      await assertBackupUnchanged(context, currentBackup);
      await assertAppUnchanged(packageGateway, snapshot);
    });
    if (outcome === 'kept' && (await packageGateway.getApp(packageName))) return DECLINED_RESULT;

    try {
      await installBackup(context, oldBackup, requestInstallAccess);
      return { status: 'SUCCEEDED', apkCount: oldBackup.splitPaths.length + 1 };
    } catch (error) {
      await context.refreshPackage(packageName);
      return { status: 'FAILED', errorCode: getErrorCode(error), stem: fallback.stem };
    }
  }

  return {
    kind: 'ROLLBACK',
    items: [createBackupJobItem(stem, context.backupIndex.findRecord(stem))],
    runItem: rollBackApp,
    // The app can be gone although the uninstaller failed or reported it as kept.
    async reviewItem({ result }) {
      if (!fallback || result?.status === 'SUCCEEDED' || result?.stem) return null;
      if (await packageGateway.getApp(fallback.packageName)) return null;
      await context.refreshPackage(fallback.packageName);
      return { status: 'FAILED', errorCode: 'INSTALL_FAILED', stem: fallback.stem };
    },
    planRetry: (retryContext) => planRollback(retryContext, stem),
  };
}

/** Android refuses downgrades, so this saves the installed version, uninstalls and installs. */
export async function planRollback(context: JobContext, stem: string): Promise<JobPlan | null> {
  const { packageGateway, backupIndex } = context;
  if (!(await prepareBackupStorage(context, [stem]))) return null;
  const record = backupIndex.findRecord(stem);
  const app = record?.status === 'SAVED' ? await packageGateway.getApp(record.packageName) : null;
  // Without a downgrade nothing has to be erased. A restore also reports a faulty backup.
  if (!record || !app || app.versionCode <= record.versionCode) return planRestore(context, [stem]);

  if (app.isSystem) {
    if (await context.requestPrompt('SYSTEM_APP_ROLLBACK', { label: app.label })) {
      await packageGateway.openSettingsPage({ kind: 'APP_DETAILS', packageName: app.packageName });
      await context.refreshPackage(app.packageName);
    }
    return null;
  }
  const isSaved = backupIndex
    .getPackageRecords(app.packageName)
    .some((other) => isCurrentBackup(other, app));
  if (!isSaved && !(await checkFreeSpace(context, app.sizeBytes))) return null;
  return createRollbackPlan(context, stem);
}
