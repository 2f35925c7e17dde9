import type { Mutex } from 'async-mutex';

import { getErrorCode } from '@/domain/appError';
import { summarizeJob } from '@/domain/jobs/summarizeJob';
import { syncBackups } from '@/services/backup/syncBackups';
import type { JobContext, JobPlan, JobPlanner } from '@/services/jobContext';
import { confirmBatchCount, runBatchJob } from '@/services/jobs/runBatchJob';
import type { BatchJob, JobActions, JobStep } from '@/types/job';

import type { JobMarker } from './jobMarker';
import type { JobStore } from './jobStore';
import type { PromptStore } from './promptStore';

export interface JobRunner extends Pick<
  JobActions,
  'retryFailedItems' | 'cancelJob' | 'dismissJob'
> {
  /**
   * Runs `planJob` and then its plan, under the storage mutex. Never rejects. While an action is
   * in progress, a call with the same `requestKey` is ignored as a double tap, and any other
   * shows JOB_IN_PROGRESS.
   */
  startJob(requestKey: string, planJob: JobPlanner): Promise<void>;
}

interface JobRunnerDependencies {
  baseContext: Omit<JobContext, 'reportProgress' | 'isCancelRequested' | 'syncBackups'>;
  jobStore: JobStore;
  promptStore: PromptStore;
  jobMarker: JobMarker;
  storageMutex: Mutex;
  /** Never rejects. */
  refreshFreeSpace(): Promise<void>;
}

interface ActiveRequest {
  key: string;
  isCancelRequested: boolean;
  /** Null until the action syncs. */
  retainedStems: string[] | null;
}

export function createJobRunner(dependencies: JobRunnerDependencies): JobRunner {
  const { baseContext, jobStore, promptStore, jobMarker, storageMutex } = dependencies;
  const { packageGateway, systemUi, showNotice } = baseContext;
  let activeRequest: ActiveRequest | null = null;
  let planRetry: JobPlan['planRetry'] | null = null;

  function reportProgress(step: JobStep, completedBytes = 0) {
    const { job } = jobStore.getState();
    const item = job?.state === 'RUNNING' ? job.items[job.completedCount] : undefined;
    if (!item) return;
    jobStore.setState({
      progress: { step, completedBytes: Math.min(completedBytes, item.sizeBytes) },
    });
  }

  function createContext(request: ActiveRequest): JobContext {
    return {
      ...baseContext,
      reportProgress,
      isCancelRequested: () => request.isCancelRequested,
      requestPrompt: async (kind, details) =>
        request.isCancelRequested ? null : baseContext.requestPrompt(kind, details),
      syncBackups(retainedStems) {
        request.retainedStems = retainedStems ?? request.retainedStems ?? [];
        return syncBackups(baseContext, request.retainedStems);
      },
    };
  }

  async function runPlan(request: ActiveRequest, context: JobContext, plan: JobPlan) {
    async function refreshStorageState() {
      // The backup store shows a failed sync, which does not change the outcome of the items.
      if (request.retainedStems) await context.syncBackups().catch(() => undefined);
      await dependencies.refreshFreeSpace();
    }

    systemUi.setKeepAwake(true);
    const job = await runBatchJob(context, plan, {
      onItemStart(runningJob) {
        jobStore.setState({ job: runningJob, progress: { step: 'PREPARING', completedBytes: 0 } });
        return jobMarker.writeMarker(runningJob);
      },
      onCheckpoint: refreshStorageState,
    });
    await jobMarker.removeMarker();
    await refreshStorageState();
    systemUi.setKeepAwake(false);
    planRetry = plan.planRetry;
    return job;
  }

  async function runRequest(request: ActiveRequest, planJob: JobPlanner): Promise<BatchJob | null> {
    const context = createContext(request);
    try {
      const plan = await planJob(context);
      if (!plan?.items.length || !(await confirmBatchCount(context, plan.items.length)))
        return null;
      return await runPlan(request, context, plan);
    } catch (error) {
      showNotice({ kind: 'ERROR', errorCode: getErrorCode(error) });
      return null;
    }
  }

  async function startJob(requestKey: string, planJob: JobPlanner) {
    if (activeRequest) {
      if (activeRequest.key !== requestKey) showNotice({ kind: 'JOB_IN_PROGRESS' });
      return;
    }
    const request = { key: requestKey, isCancelRequested: false, retainedStems: null };
    activeRequest = request;
    jobStore.setState({ isBusy: true });
    const endedJob = await storageMutex.runExclusive(() => runRequest(request, planJob));
    activeRequest = null;
    jobStore.setState(({ job }) => ({ job: endedJob ?? job, progress: null, isBusy: false }));
  }

  return {
    startJob,
    async retryFailedItems() {
      const { job } = jobStore.getState();
      const planFailedItems = planRetry;
      if (!planFailedItems || !job?.failedItems.length || job.state === 'RUNNING') return;
      const failedIds = job.failedItems.map((item) => item.id);
      await startJob('retryFailedItems', (context) => planFailedItems(context, failedIds));
    },
    cancelJob() {
      if (!activeRequest) return;
      activeRequest.isCancelRequested = true;
      const { job, progress } = jobStore.getState();
      if (job?.state === 'RUNNING') jobStore.setState({ job: { ...job, isCancelRequested: true } });
      promptStore.getState().prompt?.submitAnswer(null);
      if (progress?.step !== 'WAITING_FOR_INSTALLER') return;
      packageGateway.cancelInstall().catch((error: unknown) => {
        showNotice({ kind: 'ERROR', errorCode: getErrorCode(error) });
      });
    },
    dismissJob() {
      const { job } = jobStore.getState();
      if (!job || job.state === 'RUNNING') return;
      jobStore.setState({ job: null });
      if (job.kind !== 'BACKUP') return;
      // A notice replaces the previous one, so only one is shown.
      const { succeededCount, skippedCount } = summarizeJob(job);
      if (succeededCount > 0) showNotice({ kind: 'BACKUPS_SAVED', count: succeededCount });
      else if (skippedCount > 0) showNotice({ kind: 'BACKUPS_SKIPPED', count: skippedCount });
    },
  };
}
