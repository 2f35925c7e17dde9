import type { BatchJob, JobItemResult } from '@/types/job';

export interface JobSummary {
  succeededCount: number;
  failedCount: number;
  skippedCount: number;
  /** The backups that bring back the apps which this job removed. */
  reinstallStems: string[];
}

export function summarizeJob(job: BatchJob): JobSummary {
  const results = job.items.flatMap((item) => item.result ?? []);
  const countResults = (status: JobItemResult['status']) =>
    results.filter((result) => result.status === status).length;
  return {
    succeededCount: countResults('SUCCEEDED'),
    failedCount: countResults('FAILED'),
    skippedCount: countResults('SKIPPED'),
    reinstallStems: results.flatMap((result) => result.stem ?? []),
  };
}
