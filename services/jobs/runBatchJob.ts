import { MAX_BATCH_ITEM_COUNT } from '@/config/limits';
import { getErrorCode } from '@/domain/appError';
import { getBatchCount } from '@/domain/jobs/batches';
import { CANCELLED_RESULT } from '@/domain/jobs/jobResults';
import type { BatchJob, JobItem, JobItemResult } from '@/types/job';

import type { JobContext, JobPlan } from '../jobContext';

/** No method rejects. */
export interface JobObserver {
  /** `job.completedCount` is the index of the item that runs next. */
  onItemStart(job: BatchJob): Promise<void>;
  /** Takes time in proportion to the backup count, so the intervals between calls double. */
  onCheckpoint(): Promise<void>;
}

/** False when the user declines to run more than one batch. */
export async function confirmBatchCount(context: JobContext, itemCount: number): Promise<boolean> {
  const batchCount = getBatchCount(itemCount);
  if (batchCount <= 1) return true;
  return (await context.requestPrompt('BATCH_LIMIT', { itemCount, batchCount })) !== null;
}

async function runItem(
  context: JobContext,
  plan: JobPlan,
  item: JobItem,
): Promise<JobItemResult | JobItem[]> {
  try {
    const result = await plan.runItem(item);
    if (Array.isArray(result)) return result;
    // Cancel dismisses the open prompt, which the item cannot tell from the user declining it.
    const isDeclined = result.status === 'SKIPPED' && result.reason === 'DECLINED';
    return isDeclined && context.isCancelRequested() ? CANCELLED_RESULT : result;
  } catch (error) {
    return { status: 'FAILED', errorCode: getErrorCode(error) };
  }
}

function isFailedItem(item: JobItem): boolean {
  return item.result?.status === 'FAILED';
}

async function reviewItem(plan: JobPlan, item: JobItem): Promise<JobItem> {
  const result = await plan.reviewItem?.(item).catch(() => null);
  return { ...item, result: result ?? item.result ?? CANCELLED_RESULT };
}

/** Runs the items in order and returns the ended job, in which every item has a result. */
export async function runBatchJob(
  context: JobContext,
  plan: JobPlan,
  observer: JobObserver,
): Promise<BatchJob> {
  const id = context.createUuid();
  const items = [...plan.items];
  const failedItems: JobItem[] = [];
  let completedCount = 0;
  let checkpointCount = MAX_BATCH_ITEM_COUNT;

  function createRunningJob(): BatchJob {
    return {
      id,
      kind: plan.kind,
      items: [...items],
      completedCount,
      failedItems: [...failedItems],
      state: 'RUNNING',
      isCancelRequested: context.isCancelRequested(),
    };
  }

  for (let item = items[0]; item; item = items[completedCount]) {
    if (completedCount === checkpointCount) {
      checkpointCount *= 2;
      await observer.onCheckpoint();
    }
    if (context.isCancelRequested()) break;
    await observer.onItemStart(createRunningJob());
    const result = await runItem(context, plan, item);
    if (Array.isArray(result)) {
      items.splice(completedCount, 1, ...result);
      continue;
    }
    const completedItem = { ...item, result };
    items[completedCount++] = completedItem;
    if (isFailedItem(completedItem)) failedItems.push(completedItem);
  }
  await plan.releaseResources?.();

  for (const [index, item] of items.entries()) items[index] = await reviewItem(plan, item);
  const hasCancelledItem = items.some(
    ({ result }) => result?.status === 'SKIPPED' && result.reason === 'CANCELLED',
  );
  return {
    ...createRunningJob(),
    failedItems: items.filter(isFailedItem),
    state: hasCancelledItem ? 'CANCELLED' : 'FINISHED',
  };
}
