import { getAppsWithoutCurrentBackup } from '@/domain/backup/currentBackups';
import { isRestorableBackup } from '@/domain/backup/records';
import { createAppJobItem } from '@/domain/jobs/jobItems';
import {
  ALREADY_SAVED_RESULT,
  createBackupResult,
  DECLINED_RESULT,
} from '@/domain/jobs/jobResults';
import type { AppCatalog, InstalledApp } from '@/types/app';
import type { BackupRecord } from '@/types/backup';
import type { JobItem, JobItemResult } from '@/types/job';
import { sumBy } from '@/utils/sumBy';

import type { JobContext, JobPlan } from '../jobContext';
import { findOverwriteTarget } from './chooseStem';
import { canReplaceWithoutPrompt, getAppVersion, saveApp } from './saveApp';
import { loadAppSnapshot } from '../jobs/installedApp';
import { checkFreeSpace, prepareBackupStorage } from '../jobs/preconditions';

/** What to do about an existing backup of the same version. Null means a dismissed prompt. */
type ConflictAction = 'OVERWRITE' | 'SKIP' | 'KEEP_BOTH' | null;

interface ConflictPolicy {
  /** Whether a base APK without its splits is not worth saving in place of `record`. */
  rejectsBaseOnly(record: BackupRecord): boolean;
  resolveConflict(app: InstalledApp, record: BackupRecord): Promise<ConflictAction>;
}

interface BackupOptions extends ConflictPolicy {
  includesSplits: boolean;
}

const UNATTENDED_POLICY: ConflictPolicy = {
  rejectsBaseOnly: (record) => record.status === 'SAVED',
  resolveConflict: async (_app, record) =>
    canReplaceWithoutPrompt(record) ? 'OVERWRITE' : 'KEEP_BOTH',
};

function createPromptingPolicy(context: JobContext, packageNames: string[]): ConflictPolicy {
  let actionForAll: ConflictAction = null;
  return {
    rejectsBaseOnly: isRestorableBackup,
    async resolveConflict({ packageName, label }, { versionName }) {
      if (actionForAll) return actionForAll;
      const details = { label, versionName, canApplyToAll: packageName !== packageNames.at(-1) };
      const answer = await context.requestPrompt('BACKUP_EXISTS', details);
      if (answer?.appliesToAll) actionForAll = answer.action;
      return answer?.action ?? null;
    },
  };
}

async function inspectApp(context: JobContext, packageName: string, options: BackupOptions) {
  const snapshot = await loadAppSnapshot(context.packageGateway, packageName);
  const omitsSplits = !options.includesSplits && snapshot.apkFiles.splits.length > 0;
  // The remaining splits of a damaged backup are worth more than a base APK alone.
  const isCandidate = (record: BackupRecord) =>
    !omitsSplits || record.status === 'SAVED' || record.splitApkCount === 0;
  const target = await findOverwriteTarget(context, getAppVersion(snapshot), isCandidate);
  const isRedundant = omitsSplits && target !== null && options.rejectsBaseOnly(target);
  return { snapshot, target, isRedundant };
}

async function backUpApp(
  context: JobContext,
  packageName: string,
  options: BackupOptions,
): Promise<JobItemResult> {
  const { snapshot, target, isRedundant } = await inspectApp(context, packageName, options);
  if (isRedundant) return ALREADY_SAVED_RESULT;
  const action = target ? await options.resolveConflict(snapshot.app, target) : 'KEEP_BOTH';
  if (action === null) return DECLINED_RESULT;
  if (action === 'SKIP') return ALREADY_SAVED_RESULT;

  const record = await saveApp(context, snapshot, {
    includesSplits: options.includesSplits,
    replacedRecord: action === 'OVERWRITE' ? target : null,
  });
  return createBackupResult(record, context.deviceInfo);
}

/** The item's size is what it will copy. */
async function createItem(context: JobContext, packageName: string, options: BackupOptions) {
  const app = context.getCatalog().appsByPackageName.get(packageName);
  const item = createAppJobItem(packageName, app);
  if (options.includesSplits || !app?.splitApkCount) return item;
  // The item reports this error when it runs.
  const inspection = await inspectApp(context, packageName, options).catch(() => null);
  if (!inspection || inspection.isRedundant) return { ...item, sizeBytes: 0 };
  return { ...item, sizeBytes: inspection.snapshot.apkFiles.base.sizeBytes };
}

async function createBackupPlan(
  context: JobContext,
  packageNames: string[],
  policy: ConflictPolicy,
  planRetry: JobPlan['planRetry'],
): Promise<JobPlan | null> {
  const options = { ...policy, includesSplits: context.shouldSaveSplitApks() };
  const items: JobItem[] = [];
  for (const name of packageNames) items.push(await createItem(context, name, options));
  const totalBytes = sumBy(items, (item) => item.sizeBytes);
  if (!(await checkFreeSpace(context, totalBytes))) return null;
  return {
    kind: 'BACKUP',
    items,
    runItem: (item) => backUpApp(context, item.id, options),
    planRetry,
  };
}

/** Asks Overwrite or Skip for each app that has a backup of its version. */
export async function planBackup(
  context: JobContext,
  packageNames: string[],
): Promise<JobPlan | null> {
  if (!(await prepareBackupStorage(context))) return null;
  const policy = createPromptingPolicy(context, packageNames);
  return createBackupPlan(context, packageNames, policy, planBackup);
}

/** Saves the apps from `selectApps` that have no current backup, and asks nothing per app. */
export async function planBackupUpdate(
  context: JobContext,
  selectApps: (catalog: AppCatalog, records: BackupRecord[]) => InstalledApp[],
): Promise<JobPlan | null> {
  if (!(await prepareBackupStorage(context))) return null;
  const records = context.backupIndex.getRecords();
  const catalog = await context.loadCatalog();
  const apps = getAppsWithoutCurrentBackup(selectApps(catalog, records), records);
  if (apps.length === 0) {
    context.showNotice({ kind: 'BACKUPS_CURRENT' });
    return null;
  }
  const packageNames = apps.map((app) => app.packageName);
  return createBackupPlan(context, packageNames, UNATTENDED_POLICY, planUpdateRetry);
}

function planUpdateRetry(context: JobContext, failedIds: string[]): Promise<JobPlan | null> {
  return planBackupUpdate(context, ({ appsByPackageName }) =>
    failedIds.flatMap((packageName) => appsByPackageName.get(packageName) ?? []),
  );
}
