import type { JobContext } from '../jobContext';

/** A context whose progress of `completedBytes` is reported as `mapBytes(completedBytes)`. */
export function mapProgress(
  context: JobContext,
  mapBytes: (completedBytes: number) => number,
): JobContext {
  return {
    ...context,
    reportProgress: (step, completedBytes = 0) =>
      context.reportProgress(step, mapBytes(completedBytes)),
  };
}

/** For an item that processes its `totalBytes` twice: each pass fills half of its progress. */
export function splitProgress(context: JobContext, totalBytes: number): [JobContext, JobContext] {
  return [
    mapProgress(context, (completedBytes) => completedBytes / 2),
    mapProgress(context, (completedBytes) => (totalBytes + completedBytes) / 2),
  ];
}
