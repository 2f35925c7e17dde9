import { getAppsWithoutCurrentBackup } from '@/domain/backup/currentBackups';
import { isRestorableBackup } from '@/domain/backup/records';
import { createAppJobItem } from '@/domain/jobs/jobItems';
import { createBackupResult } from '@/domain/jobs/jobResults';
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
type ResolveConflict = (app: InstalledApp, record: BackupRecord) => Promise<ConflictAction>;

function createConflictPrompter(context: JobContext, packageNames: string[]): ResolveConflict {
  let actionForAll: ConflictAction = null;
  return async ({ packageName, label }, { versionName }) => {
    if (actionForAll) return actionForAll;
    const canApplyToAll = packageName !== packageNames.at(-1);
    const answer = await context.requestPrompt('BACKUP_EXISTS', {
      label,
      versionName,
      canApplyToAll,
    });
    if (answer?.appliesToAll) actionForAll = answer.action;
    return answer?.action ?? null;
  };
}

const resolveConflictWithoutPrompt: ResolveConflict = async (_app, record) =>
  canReplaceWithoutPrompt(record) ? 'OVERWRITE' : 'KEEP_BOTH';

async function backUpApp(
  context: JobContext,
  packageName: string,
  includesSplits: boolean,
  resolveConflict: ResolveConflict,
): Promise<JobItemResult> {
  const snapshot = await loadAppSnapshot(context.packageGateway, packageName);
  let replacedRecord = await findOverwriteTarget(context, getAppVersion(snapshot));
  if (replacedRecord) {
    const omitsSplits = !includesSplits && snapshot.apkFiles.splits.length > 0;
    const action =
      omitsSplits && isRestorableBackup(replacedRecord)
        ? 'SKIP'
        : await resolveConflict(snapshot.app, replacedRecord);
    if (action === null) return { status: 'SKIPPED', reason: 'DECLINED' };
    if (action === 'SKIP') return { status: 'SKIPPED', reason: 'ALREADY_SAVED' };
    if (action === 'KEEP_BOTH') replacedRecord = null;
  }
  const record = await saveApp(context, snapshot, { includesSplits, replacedRecord });
  return createBackupResult(record, context.deviceInfo);
}

async function createItem(context: JobContext, packageName: string, includesSplits: boolean) {
  const app = context.getCatalog().appsByPackageName.get(packageName);
  const item = createAppJobItem(packageName, app);
  if (includesSplits || !app?.splitApkCount) return item;
  // The item reports this error when it runs.
  const apkFiles = await context.packageGateway.getAppApkFiles(packageName).catch(() => null);
  return { ...item, sizeBytes: apkFiles?.base.sizeBytes ?? item.sizeBytes };
}

async function createBackupPlan(
  context: JobContext,
  packageNames: string[],
  resolveConflict: ResolveConflict,
  planRetry: JobPlan['planRetry'],
): Promise<JobPlan | null> {
  const includesSplits = context.shouldSaveSplitApks();
  const items: JobItem[] = [];
  for (const name of packageNames) items.push(await createItem(context, name, includesSplits));
  const totalBytes = sumBy(items, (item) => item.sizeBytes);
  if (!(await checkFreeSpace(context, totalBytes))) return null;
  return {
    kind: 'BACKUP',
    items,
    runItem: (item) => backUpApp(context, item.id, includesSplits, resolveConflict),
    planRetry,
  };
}

/** Asks Overwrite or Skip for each app that has a backup of its version. */
export async function planBackup(
  context: JobContext,
  packageNames: string[],
): Promise<JobPlan | null> {
  if (!(await prepareBackupStorage(context))) return null;
  const resolveConflict = createConflictPrompter(context, packageNames);
  return createBackupPlan(context, packageNames, resolveConflict, planBackup);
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
  return createBackupPlan(context, packageNames, resolveConflictWithoutPrompt, planUpdateRetry);
}

function planUpdateRetry(context: JobContext, failedIds: string[]): Promise<JobPlan | null> {
  return planBackupUpdate(context, ({ appsByPackageName }) =>
    failedIds.flatMap((packageName) => appsByPackageName.get(packageName) ?? []),
  );
}
