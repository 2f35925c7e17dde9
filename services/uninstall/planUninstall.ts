import { AppError } from '@/domain/appError';
import { canUninstallApp } from '@/domain/apps/appFacts';
import { getAppsWithoutCurrentBackup, isCurrentBackup } from '@/domain/backup/currentBackups';
import { groupByPackageName, isInstallableBackup } from '@/domain/backup/records';
import { createAppJobItem } from '@/domain/jobs/jobItems';
import { DECLINED_RESULT } from '@/domain/jobs/jobResults';
import { getUninstallPreview } from '@/domain/jobs/uninstallPreview';
import type { InstalledApp } from '@/types/app';
import type { BackupRecord } from '@/types/backup';
import type { JobItemResult } from '@/types/job';
import type { PromptAnswer } from '@/types/prompt';

import { assertBackupUnchanged, verifyBackup, type VerifiedBackup } from '../backup/verifyBackup';
import type { JobContext, JobPlan } from '../jobContext';
import { ensureMatchingBackup } from './ensureMatchingBackup';
import { assertUninstallable, requestUninstall } from './uninstallApp';
import { assertAppUnchanged, loadAppSnapshot } from '../jobs/installedApp';
import { checkFreeSpace, prepareBackupStorage } from '../jobs/preconditions';

/** An app that passed every check before its system prompt. */
interface PreparedUninstall {
  /** The backup that reinstalls it. */
  stem: string | undefined;
  assertStillSafe?: () => Promise<void>;
}

async function prepareSafeUninstall(
  context: JobContext,
  packageName: string,
): Promise<PreparedUninstall> {
  const snapshot = await loadAppSnapshot(context.packageGateway, packageName);
  await assertUninstallable(context, snapshot.app);
  const backup = await ensureMatchingBackup(context, snapshot);
  return {
    stem: backup.record.stem,
    async assertStillSafe() {
      await assertBackupUnchanged(context, backup);
      await assertAppUnchanged(context.packageGateway, snapshot);
    },
  };
}

/** The first of `records` that matches its checksums. Rejects with the last one's fault. */
async function findIntactBackup(
  context: JobContext,
  records: BackupRecord[],
): Promise<VerifiedBackup> {
  let lastError: unknown;
  for (const { stem } of records) {
    try {
      const backup = await verifyBackup(context, stem);
      if (backup.manifest) return backup;
      lastError = new AppError('BACKUP_DAMAGED', `Backup ${stem} has no valid manifest.`);
    } catch (error) {
      lastError = error;
    }
  }
  throw lastError;
}

/** Null when the app is no longer installed. */
async function preparePlainUninstall(
  context: JobContext,
  packageName: string,
  backups: BackupRecord[],
): Promise<PreparedUninstall | null> {
  const app = await context.packageGateway.getApp(packageName);
  if (!app) return null;
  await assertUninstallable(context, app);
  const candidates = backups.filter((record) => isInstallableBackup(record, context.deviceInfo));
  const currentBackups = candidates.filter((record) => isCurrentBackup(record, app));
  if (currentBackups.length === 0) return { stem: candidates[0]?.stem };
  // The confirmation showed the app as backed up, and sync does not detect same-size damage.
  const backup = await findIntactBackup(context, currentBackups);
  return {
    stem: backup.record.stem,
    assertStillSafe: () => assertBackupUnchanged(context, backup),
  };
}

function createUninstallPlan(
  context: JobContext,
  packageNames: string[],
  kind: PromptAnswer<'UNINSTALL_CONFIRMATION'>,
  records: BackupRecord[],
): JobPlan {
  const { appsByPackageName } = context.getCatalog();
  const backupsByPackageName = groupByPackageName(records);
  const preparedByPackageName = new Map<string, PreparedUninstall>();

  async function completeRemoval(packageName: string): Promise<JobItemResult> {
    context.setUninstalledHere(packageName, true);
    await context.refreshPackage(packageName);
    const prepared = preparedByPackageName.get(packageName);
    if (!prepared) return { status: 'SUCCEEDED', wasAlreadyRemoved: true };
    return { status: 'SUCCEEDED', stem: prepared.stem };
  }

  return {
    kind,
    items: packageNames.map((name) => createAppJobItem(name, appsByPackageName.get(name))),
    async runItem({ id }) {
      const prepared =
        kind === 'SAVE_THEN_UNINSTALL'
          ? await prepareSafeUninstall(context, id)
          : await preparePlainUninstall(context, id, backupsByPackageName.get(id) ?? []);
      if (!prepared) return completeRemoval(id);
      preparedByPackageName.set(id, prepared);
      const outcome = await requestUninstall(context, id, prepared.assertStillSafe);
      return outcome === 'removed' ? completeRemoval(id) : DECLINED_RESULT;
    },
    // Some uninstallers return before the package is gone, and another app can remove it too.
    async reviewItem({ id, result }) {
      if (result?.status === 'SUCCEEDED') return null;
      return (await context.packageGateway.getApp(id)) ? null : completeRemoval(id);
    },
    planRetry: planUninstall,
  };
}

/** Each removal frees space for the next backup, so the job is blocked only if no app fits. */
function getSmallestSaveBytes(apps: InstalledApp[], records: BackupRecord[]): number {
  const unsavedApps = getAppsWithoutCurrentBackup(apps, records);
  if (unsavedApps.length < apps.length) return 0;
  return Math.min(...unsavedApps.map((app) => app.sizeBytes));
}

export async function planUninstall(
  context: JobContext,
  packageNames: string[],
): Promise<JobPlan | null> {
  const { backupIndex, deviceInfo } = context;
  const { appsByPackageName } = context.getCatalog();
  const installedApps = packageNames.flatMap((name) => appsByPackageName.get(name) ?? []);
  const apps = installedApps.filter((app) => canUninstallApp(app, deviceInfo.ownPackageName));
  if (apps.length === 0) {
    const errorCode = installedApps.length > 0 ? 'UNINSTALL_FORBIDDEN' : 'PACKAGE_NOT_FOUND';
    throw new AppError(errorCode, `No removable app among ${packageNames.join(', ')}.`);
  }

  // Uninstalling needs no storage access, but without a sync no backup is known to exist.
  const records = await context.syncBackups().then(
    () => backupIndex.getRecords(),
    () => [],
  );
  const details = getUninstallPreview(
    apps,
    records,
    context.getMeasuredUsage(),
    deviceInfo.sdkVersion,
  );
  const kind = await context.requestPrompt('UNINSTALL_CONFIRMATION', details);
  if (kind === null) return null;
  if (kind === 'SAVE_THEN_UNINSTALL') {
    if (!(await prepareBackupStorage(context))) return null;
    const saveBytes = getSmallestSaveBytes(apps, backupIndex.getRecords());
    if (!(await checkFreeSpace(context, saveBytes))) return null;
  }
  return createUninstallPlan(context, packageNames, kind, records);
}
