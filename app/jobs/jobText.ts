import type { TFunction } from 'i18next';

import { summarizeJob } from '@/domain/jobs/summarizeJob';
import type { BatchJob, JobItemResult, JobKind } from '@/types/job';

const SUCCEEDED_COUNT_KEYS = {
  BACKUP: 'job.count.saved',
  UNINSTALL: 'job.count.removed',
  SAVE_THEN_UNINSTALL: 'job.count.removed',
  DELETE: 'job.count.deleted',
  RESTORE: 'job.count.reinstalled',
  ROLLBACK: 'job.count.reinstalled',
  VERIFY: 'job.count.verified',
  IMPORT: 'job.count.imported',
  SHARE: 'job.count.prepared',
} as const satisfies Record<JobKind, string>;

function isUninstallKind(kind: JobKind): boolean {
  return kind === 'UNINSTALL' || kind === 'SAVE_THEN_UNINSTALL';
}

/** The position of a running job, or the counts of an ended one. */
export function getJobTitle(job: BatchJob, t: TFunction): string {
  if (job.state === 'RUNNING') {
    const position = job.completedCount + 1;
    return t(`job.running.${job.kind}`, { position, total: job.items.length });
  }

  const { succeededCount, failedCount, skippedCount } = summarizeJob(job);
  const counts: string[] = [t(SUCCEEDED_COUNT_KEYS[job.kind], { count: succeededCount })];
  if (isUninstallKind(job.kind)) {
    counts.push(t('job.count.kept', { count: failedCount + skippedCount }));
  } else {
    if (failedCount > 0) counts.push(t('job.count.failed', { count: failedCount }));
    if (skippedCount > 0) counts.push(t('job.count.skipped', { count: skippedCount }));
  }
  return counts.join(', ');
}

export function getResultText(kind: JobKind, result: JobItemResult, t: TFunction): string {
  switch (result.status) {
    case 'SUCCEEDED': {
      if (result.wasAlreadyRemoved) return t('job.alreadyRemoved');
      const outcome = t(`job.succeeded.${kind}`);
      const { apkCount = 1 } = result;
      return apkCount > 1 ? t('job.withApkCount', { outcome, count: apkCount }) : outcome;
    }
    case 'SKIPPED':
      if (!isUninstallKind(kind)) return t(`job.skipped.${result.reason}`);
      return t(result.reason === 'CANCELLED' ? 'job.kept.cancelled' : 'job.kept.declined');
    case 'FAILED': {
      const reason = t(`errors.${result.errorCode}`);
      return isUninstallKind(kind) ? t('job.kept.failed', { reason }) : reason;
    }
  }
}
