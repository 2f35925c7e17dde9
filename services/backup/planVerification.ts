import { createBackupResult } from '@/domain/jobs/jobResults';
import type { JobItemResult } from '@/types/job';

import type { JobContext, JobPlan } from '../jobContext';
import { verifyBackup } from './verifyBackup';
import { prepareBackupItems } from '../jobs/preconditions';
import { inspectBackup } from '../restore/inspectBackup';

async function verifyItem(context: JobContext, stem: string): Promise<JobItemResult> {
  const backup = await verifyBackup(context, stem);
  if (!backup.manifest) return { status: 'SKIPPED', reason: 'NO_MANIFEST' };
  await inspectBackup(context, backup);
  return createBackupResult(backup.record, context.deviceInfo);
}

export async function planVerification(
  context: JobContext,
  stems: string[],
): Promise<JobPlan | null> {
  const items = await prepareBackupItems(context, stems);
  if (!items) return null;
  return {
    kind: 'VERIFY',
    items,
    runItem: (item) => verifyItem(context, item.id),
    planRetry: planVerification,
  };
}
