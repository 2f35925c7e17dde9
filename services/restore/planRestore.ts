import { getErrorCode } from '@/domain/appError';
import { DECLINED_RESULT } from '@/domain/jobs/jobResults';
import type { JobItem, JobItemResult } from '@/types/job';

import { deleteBackup } from '../backup/deleteBackup';
import { verifyBackup } from '../backup/verifyBackup';
import type { JobContext, JobPlan } from '../jobContext';
import {
  confirmImportedBatchRisk,
  confirmImportedRisk,
  type ConfirmedRiskLevels,
} from './confirmImportedRisk';
import { getBackupWarnings, inspectBackup, type InspectedBackup } from './inspectBackup';
import {
  createInstallAccessRequester,
  installBackup,
  type RequestInstallAccess,
} from './installBackup';
import { prepareBackupItems } from '../jobs/preconditions';

async function confirmRestore(context: JobContext, backup: InspectedBackup): Promise<boolean> {
  const { packageGateway } = context;
  const { packageName } = backup.apkInfo;
  const app = await packageGateway.getApp(packageName);
  const warnings = getBackupWarnings(context, backup, {
    installedApp: app && (await packageGateway.getAppApkFiles(packageName)),
    freeSpaceBytes: await packageGateway.getFreeSpaceBytes(),
  });
  if (warnings.length > 0) {
    const details = { label: backup.record.label, warnings };
    if (!(await context.requestPrompt('RESTORE_WARNINGS', details))) return false;
  }

  if (!app) return true;
  if (!(await context.requestPrompt('OVERWRITE_WARNING', { label: app.label }))) return false;
  context.recordWarningAcknowledgement();
  return true;
}

async function offerDeletionIfMissing(context: JobContext, { id, label }: JobItem): Promise<void> {
  const record = context.backupIndex.findRecord(id);
  if (!record || (await context.packageGateway.getFileInfo(record.filePath))) return;
  if (await context.requestPrompt('BACKUP_FILE_MISSING', { label })) {
    await deleteBackup(context, id);
  }
}

async function restoreBackup(
  context: JobContext,
  item: JobItem,
  confirmedLevels: ConfirmedRiskLevels,
  requestInstallAccess: RequestInstallAccess,
): Promise<JobItemResult> {
  try {
    const backup = await inspectBackup(context, await verifyBackup(context, item.id));
    if (!(await confirmImportedRisk(context, backup, confirmedLevels))) return DECLINED_RESULT;
    if (!(await confirmRestore(context, backup))) return DECLINED_RESULT;
    await installBackup(context, backup, requestInstallAccess);
    return { status: 'SUCCEEDED', apkCount: backup.splitPaths.length + 1 };
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'INSTALL_CANCELLED') return DECLINED_RESULT;
    if (errorCode === 'FILE_MISSING') await offerDeletionIfMissing(context, item);
    throw error;
  }
}

export async function planRestore(context: JobContext, stems: string[]): Promise<JobPlan | null> {
  const items = await prepareBackupItems(context, stems);
  if (!items) return null;
  const confirmedLevels = await confirmImportedBatchRisk(context, stems);
  if (!confirmedLevels) return null;
  const requestInstallAccess = createInstallAccessRequester(context);
  return {
    kind: 'RESTORE',
    items,
    runItem: (item) => restoreBackup(context, item, confirmedLevels, requestInstallAccess),
    planRetry: planRestore,
  };
}
