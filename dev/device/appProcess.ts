import { AppError } from '@/domain/appError';

import { createDeferred } from './deferred';
import { createEmitter } from './emitter';
import type { PromptQueue, SystemPrompt } from './prompts';

export type AppProcess = ReturnType<typeof createAppProcess>;

/** One run of the app: its listeners, its foreground state, and whether it still executes. */
export function createAppProcess(prompts: PromptQueue) {
  const packageEvents = createEmitter<string>();
  const foregroundEvents = createEmitter();
  let isAlive = true;
  let hasUserLeft = false;
  let hasOpenPrompt = false;

  const isInForeground = () => !hasUserLeft && !hasOpenPrompt;

  /** Never settles once the process has ended. */
  function suspendIfKilled(): Promise<void> {
    return isAlive ? Promise.resolve() : createDeferred().promise;
  }

  function emitIfInForeground(): void {
    if (isInForeground()) foregroundEvents.emit();
  }

  /** Throws unless the app is in the foreground, because Android blocks background starts. */
  function showPrompt(prompt: SystemPrompt): Promise<boolean> {
    if (!isInForeground()) {
      throw new AppError(
        prompt.kind === 'SHARE' ? 'SHARE_FAILED' : 'ACTIVITY_NOT_FOUND',
        `Cannot show ${prompt.kind}: ${hasOpenPrompt ? 'a prompt is open' : 'in the background'}`,
      );
    }
    hasOpenPrompt = true;
    return prompts.enqueue(prompt);
  }

  return {
    packageEvents,
    foregroundEvents,
    isInForeground,
    suspendIfKilled,
    /** The installer session that `cancelInstall` abandons. */
    installSession: null as { abandon(): void } | null,
    /** Applies `onAnswer` before the app resumes, so that foreground listeners see its effect. */
    runPrompt<Result>(
      prompt: SystemPrompt,
      onAnswer: (isConfirmed: boolean) => Result,
    ): Promise<Result> {
      return showPrompt(prompt).then(async (isConfirmed) => {
        await suspendIfKilled();
        hasOpenPrompt = false;
        try {
          return onAnswer(isConfirmed);
        } finally {
          emitIfInForeground();
        }
      });
    },
    setHasUserLeft(hasLeft: boolean): void {
      hasUserLeft = hasLeft;
      emitIfInForeground();
    },
    kill(): void {
      isAlive = false;
      packageEvents.clear();
      foregroundEvents.clear();
      prompts.dismissAll();
    },
  };
}
