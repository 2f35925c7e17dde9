import { createStore } from 'zustand/vanilla';

import type { BatchJob, JobProgress } from '@/types/job';

export interface JobState {
  /** The running job, or the ended one until its summary is dismissed. */
  job: BatchJob | null;
  progress: JobProgress | null;
  /** True from the start of an action, through its prompts, until its job has ended. */
  isBusy: boolean;
}

export type JobStore = ReturnType<typeof createJobStore>;

export function createJobStore() {
  return createStore<JobState>()(() => ({ job: null, progress: null, isBusy: false }));
}
