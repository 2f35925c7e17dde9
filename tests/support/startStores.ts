import { randomUUID } from 'node:crypto';

import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceConfig,
} from '@/dev/device/createFakeDevice';
import type { CallName } from '@/dev/device/faults';
import { createAppStores } from '@/stores/createAppStores';
import { startApp } from '@/stores/startApp';
import type { BackupEntry } from '@/types/backup';
import type { BatchJob } from '@/types/job';
import type { Notice } from '@/types/notice';
import type { Prompt, PromptAnswer, PromptKind } from '@/types/prompt';

import { countCalls, getSystemPromptKinds } from './deviceLogs';

/** Null dismisses a prompt, and WAIT leaves it open. */
type PromptAnswers = { [Kind in PromptKind]?: PromptAnswer<Kind> | null | 'WAIT' };

const DEFAULT_ANSWERS: PromptAnswers = {
  BACKUP_EXISTS: { action: 'OVERWRITE', appliesToAll: false },
  UNINSTALL_CONFIRMATION: 'UNINSTALL',
};

export type StartedStores = Awaited<ReturnType<typeof startStoresOn>>;

/** Resolves when nothing is left to run, because the fake device uses no timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * Starts a new process of the app, without screens, and waits for its first scan and sync. Each
 * prompt of the app is confirmed unless `answers` has another answer for its kind.
 */
export async function startStoresOn(device: FakeDevice) {
  const stores = await createAppStores(device.restartProcess(), randomUUID);
  const { backupStore, jobStore, noticeStore, promptStore } = stores;
  const answers = { ...DEFAULT_ANSWERS };
  const prompts: Prompt[] = [];
  const notices: Notice[] = [];

  noticeStore.subscribe(({ pendingNotice }) => pendingNotice && notices.push(pendingNotice));
  promptStore.subscribe(({ prompt }) => {
    if (!prompt) return;
    prompts.push(prompt);
    const answer = prompt.kind in answers ? answers[prompt.kind] : 'CONFIRM';
    if (answer !== 'WAIT') prompt.submitAnswer(answer as never);
  });
  startApp(stores);
  await flushPromises();

  function getJob(): BatchJob {
    const { job } = jobStore.getState();
    if (!job) throw new Error('Expected a job, but jobStore has none');
    return job;
  }

  function getEntry(stem: string): BackupEntry {
    const entry = backupStore.getState().entries.find((other) => other.stem === stem);
    if (!entry) throw new Error(`Expected an entry with the stem ${stem}`);
    return entry;
  }

  return {
    ...stores,
    ...stores.jobActions,
    device,
    answers,
    prompts,
    notices,
    getJob,
    getEntry,
    syncBackups: backupStore.getState().syncBackups,
    getPromptKinds: () => prompts.map((prompt) => prompt.kind),
    getSystemPromptKinds: () => getSystemPromptKinds(device),
    /** For each item of the job: SUCCEEDED, its skip reason or its error code. */
    getOutcomes: () =>
      getJob().items.map(({ result }) => {
        if (result?.status === 'SKIPPED') return result.reason;
        return result?.status === 'FAILED' ? result.errorCode : result?.status;
      }),
    /** The state of each listed backup, by stem. */
    getStates: () =>
      Object.fromEntries(backupStore.getState().entries.map(({ stem, state }) => [stem, state])),
    countCalls: (name: CallName) => countCalls(device, name),
  };
}

/** `startStoresOn` a new device, whose system prompts are confirmed by default. */
export function startStores(config: FakeDeviceConfig): Promise<StartedStores> {
  return startStoresOn(createFakeDevice({ promptPolicy: 'CONFIRM', ...config }));
}

/** Starts with a backup of every app, and with empty logs of calls and prompts. */
export async function startStoresWithBackups(config: FakeDeviceConfig): Promise<StartedStores> {
  const stores = await startStores(config);
  await stores.backUpApps((config.apps ?? []).map((app) => app.packageName));
  stores.dismissJob();
  for (const log of [stores.prompts, stores.notices, stores.device.calls]) log.length = 0;
  return stores;
}
