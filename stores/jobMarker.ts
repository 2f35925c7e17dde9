import * as v from 'valibot';

import { JOB_KINDS, type BatchJob } from '@/types/job';
import type { PromptDetails } from '@/types/prompt';

import { createValidatedStorage, type PersistenceDependencies } from './createValidatedStorage';

const STORAGE_KEY = 'running-job';

const markerSchema = v.object({
  jobKind: v.picklist(JOB_KINDS),
  label: v.string(),
  completedCount: v.number(),
  itemCount: v.number(),
});

export type JobMarker = ReturnType<typeof createJobMarker>;

/** Persists the running item. A marker that exists at startup means that the process ended. */
export function createJobMarker(dependencies: PersistenceDependencies) {
  const storage = createValidatedStorage<PromptDetails<'JOB_INTERRUPTED'>>(
    dependencies,
    markerSchema,
  );
  return {
    async readMarker() {
      return (await storage.getItem(STORAGE_KEY))?.state ?? null;
    },
    async writeMarker({ kind, items, completedCount }: BatchJob) {
      const label = items[completedCount]?.label ?? '';
      const state = { jobKind: kind, label, completedCount, itemCount: items.length };
      await storage.setItem(STORAGE_KEY, { state, version: 1 });
    },
    async removeMarker() {
      try {
        await storage.removeItem(STORAGE_KEY);
      } catch {
        dependencies.showNotice({ kind: 'STATE_WRITE_FAILED' });
      }
    },
  };
}
