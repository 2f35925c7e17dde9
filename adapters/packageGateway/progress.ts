import { nativeModule } from '@/modules/package-gateway';
import type { ProgressListener } from '@/types/gateway';

let lastOperationId = 0;

/** Forwards the progress events of `operation`, and of no other call, until it settles. */
export async function runWithProgress<Result>(
  onProgress: ProgressListener | undefined,
  operation: (operationId: number) => Promise<Result>,
): Promise<Result> {
  const operationId = ++lastOperationId;
  const subscription = nativeModule.addListener('onProgress', (event) => {
    if (event.operationId === operationId) onProgress?.(event.completedBytes);
  });
  try {
    return await operation(operationId);
  } finally {
    subscription.remove();
  }
}
