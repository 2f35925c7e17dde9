import type { PromptKind, PromptOfKind } from '@/types/prompt';

export interface PromptProps<Kind extends PromptKind> {
  prompt: PromptOfKind<Kind>;
}

/** The ConfirmDialog handlers of a prompt whose only answer is CONFIRM. */
export function getConfirmHandlers(prompt: { submitAnswer(answer: 'CONFIRM' | null): void }) {
  return {
    onConfirm: () => prompt.submitAnswer('CONFIRM'),
    onDismiss: () => prompt.submitAnswer(null),
  };
}
