import { AppState } from 'react-native';

import type { Unsubscribe } from '@/types/gateway';

// In split screen, another activity can open without pausing this one.
const BACKGROUND_TIMEOUT_MS = 3_000;

export function addForegroundListener(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export async function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return;
  await new Promise<void>((resolve) => {
    const unsubscribe = addForegroundListener(() => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Resolves when the user is back from the activity that `startActivity` opens. An activity in
 * another task returns its result at once, so this follows the app's own state instead.
 */
export async function runExternalActivity<Result>(
  startActivity: () => Promise<Result>,
): Promise<Result> {
  let stopWaiting = () => {};
  const backgroundOrTimeout = new Promise<void>((resolve) => {
    stopWaiting = resolve;
  });
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') stopWaiting();
  });
  try {
    const result = await startActivity();
    // Timers stop in the background, where the listener ends the wait instead.
    const timer = setTimeout(stopWaiting, BACKGROUND_TIMEOUT_MS);
    await backgroundOrTimeout;
    clearTimeout(timer);
    await waitForForeground();
    return result;
  } finally {
    subscription.remove();
  }
}
