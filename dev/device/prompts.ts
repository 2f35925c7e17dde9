import { createDeferred } from './deferred';
import { createEmitter } from './emitter';
import type { FileContent } from './fileContent';

export interface FakeDocument {
  name: string;
  content: FileContent;
  /** The size that the provider reports, or null for none. Defaults to the true size. */
  reportedSizeBytes?: number | null;
}

export interface SharedFile extends FakeDocument {
  path: string;
  mimeType: string;
}

export type SystemPrompt =
  | { kind: 'UNINSTALL' | 'LAUNCH' | 'APP_DETAILS'; packageName: string; label: string }
  | { kind: 'INSTALL'; packageName: string; label: string; apkCount: number; isUpdate: boolean }
  | { kind: 'SHARE'; file: SharedFile }
  | { kind: 'DOCUMENT_PICKER' }
  | { kind: 'STORAGE_ACCESS' | 'VISIBILITY_ACCESS' }
  | { kind: 'UNKNOWN_SOURCES' | 'USAGE_ACCESS' | 'DEVICE_ADMINS' };

/** WAIT leaves the prompt open until `confirm` or `dismiss`. */
export type PromptAction = 'CONFIRM' | 'DISMISS' | 'WAIT';
export type PromptPolicy = PromptAction | ((prompt: SystemPrompt) => PromptAction);

export type PromptQueue = ReturnType<typeof createPromptQueue>;

export function createPromptQueue(initialPolicy: PromptPolicy) {
  const pending: { prompt: SystemPrompt; resolve(isConfirmed: boolean): void }[] = [];
  const history: SystemPrompt[] = [];
  const changes = createEmitter();
  let policy = initialPolicy;

  const getCurrent = () => pending[0]?.prompt ?? null;

  function answerCurrent(isConfirmed: boolean): void {
    const entry = pending.shift();
    if (!entry) throw new Error('No system prompt is open');
    entry.resolve(isConfirmed);
    changes.emit();
  }

  const controls = {
    /** Every prompt so far, including those that the policy answered. */
    history,
    getCurrent,
    subscribe: changes.subscribe,
    confirm: () => answerCurrent(true),
    dismiss: () => answerCurrent(false),
    setPolicy(nextPolicy: PromptPolicy): void {
      policy = nextPolicy;
    },
    async waitForPrompt(): Promise<SystemPrompt> {
      const current = getCurrent();
      if (current) return current;
      const change = createDeferred();
      const unsubscribe = changes.subscribe(change.resolve);
      await change.promise;
      unsubscribe();
      return controls.waitForPrompt();
    },
  };

  return {
    controls,
    /** Resolves with true when the prompt is confirmed. */
    enqueue(prompt: SystemPrompt): Promise<boolean> {
      history.push(prompt);
      const action = typeof policy === 'function' ? policy(prompt) : policy;
      if (action !== 'WAIT') return Promise.resolve(action === 'CONFIRM');
      const { promise, resolve } = createDeferred<boolean>();
      pending.push({ prompt, resolve });
      changes.emit();
      return promise;
    },
    dismissAll(): void {
      while (pending.length > 0) answerCurrent(false);
    },
  };
}
