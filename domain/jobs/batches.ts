import { MAX_BATCH_ITEM_COUNT } from '@/config/limits';

/** The number of consecutive batches that hold `itemCount` items. */
export function getBatchCount(itemCount: number): number {
  return Math.ceil(itemCount / MAX_BATCH_ITEM_COUNT);
}
