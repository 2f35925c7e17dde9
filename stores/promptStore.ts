import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Prompt, PromptAnswer, PromptOfKind, RequestPrompt } from '@/types/prompt';

export interface PromptState {
  prompt: Prompt | null;
}

export type PromptStore = ReturnType<typeof createPromptStore>;

export function createPromptStore() {
  return createStore<PromptState>()(() => ({ prompt: null }));
}

/** The returned function shows one prompt at a time, in request order. */
export function createPromptRequester(promptStore: PromptStore): RequestPrompt {
  const mutex = new Mutex();
  let latestId = 0;
  return (kind, details) =>
    mutex.runExclusive(
      () =>
        new Promise<PromptAnswer<typeof kind> | null>((resolve) => {
          const id = ++latestId;
          const prompt: PromptOfKind<typeof kind> = {
            id,
            kind,
            details,
            submitAnswer(answer) {
              if (promptStore.getState().prompt?.id !== id) return;
              promptStore.setState({ prompt: null });
              resolve(answer);
            },
          };
          // TypeScript cannot relate a generic member to the union of all members.
          promptStore.setState({ prompt: prompt as Prompt });
        }),
    );
}
