import { AppError, getErrorCode } from '@/domain/appError';
import type { InstalledApp } from '@/types/app';

import { assertBackupUnchanged } from '../backup/verifyBackup';
import type { JobContext } from '../jobContext';
import type { InspectedBackup } from './inspectBackup';
import { requestAccess } from '../jobs/preconditions';

/** Explains the block and opens the unknown-sources page. Rejects with INSTALL_BLOCKED. */
export type RequestInstallAccess = () => Promise<void>;

/** The returned function asks once per job, so a batch does not repeat a declined request. */
export function createInstallAccessRequester(context: JobContext): RequestInstallAccess {
  const { packageGateway } = context;
  let hasAsked = false;
  return async () => {
    const isConfirmed = !hasAsked && (await requestAccess(context, 'INSTALL_ACCESS'));
    hasAsked = true;
    if (isConfirmed && (await packageGateway.getAccessStatus()).canInstallPackages) return;
    throw new AppError('INSTALL_BLOCKED', 'This app is not allowed to request installs.');
  };
}

async function prepareInstaller(context: JobContext, backup: InspectedBackup): Promise<void> {
  // Android ignores a confirmation dialog that is started from the background.
  await context.systemUi.waitForForeground();
  await assertBackupUnchanged(context, backup);
  if (context.isCancelRequested()) throw new AppError('INSTALL_CANCELLED', 'Job was cancelled.');
  context.reportProgress('WAITING_FOR_INSTALLER');
}

async function runInstaller(context: JobContext, backup: InspectedBackup): Promise<void> {
  const { packageGateway } = context;
  const { basePath, splitPaths } = backup;
  await prepareInstaller(context, backup);
  try {
    await packageGateway.installApk(basePath, splitPaths);
  } catch (error) {
    if (getErrorCode(error) !== 'INSTALL_SESSION_REJECTED') throw error;
    if (splitPaths.length > 0) {
      const message = `The intent installer takes 1 APK, received ${splitPaths.length + 1}.`;
      throw new AppError('SPLIT_INSTALL_UNSUPPORTED', message, { cause: error });
    }
    await prepareInstaller(context, backup);
    await packageGateway.installApkWithIntent(basePath);
  }
}

/** A session that was abandoned or timed out can have been committed by the user already. */
async function wasInstalledDespite(
  error: unknown,
  { packageGateway }: JobContext,
  { apkInfo }: InspectedBackup,
  previousApp: InstalledApp | null,
): Promise<boolean> {
  const errorCode = getErrorCode(error);
  if (errorCode !== 'INSTALL_CANCELLED' && errorCode !== 'INSTALL_TIMEOUT') return false;
  const app = await packageGateway.getApp(apkInfo.packageName);
  return app?.versionCode === apkInfo.versionCode && app.updatedAt !== previousApp?.updatedAt;
}

/** Only the installer knows which splits a base APK requires. */
function markIncomplete({ backupIndex }: JobContext, backup: InspectedBackup): void {
  const record = backupIndex.findRecord(backup.record.stem);
  if (record) backupIndex.putRecord({ ...record, isBaseOnly: true });
}

/** Installs `backup` and refreshes its package. Rejects with INSTALL_CANCELLED when declined. */
export async function installBackup(
  context: JobContext,
  backup: InspectedBackup,
  requestInstallAccess: RequestInstallAccess,
): Promise<void> {
  const { packageName } = backup.apkInfo;
  const previousApp = await context.packageGateway.getApp(packageName);
  try {
    await runInstaller(context, backup).catch(async (error: unknown) => {
      if (getErrorCode(error) !== 'INSTALL_BLOCKED') throw error;
      await requestInstallAccess();
      await runInstaller(context, backup);
    });
  } catch (error) {
    if (getErrorCode(error) === 'INSTALL_MISSING_SPLITS') markIncomplete(context, backup);
    if (!(await wasInstalledDespite(error, context, backup, previousApp))) throw error;
  }
  context.setUninstalledHere(packageName, false);
  await context.refreshPackage(packageName);
}
