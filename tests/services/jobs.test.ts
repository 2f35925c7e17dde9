import type { JobProgress } from '@/types/job';

import {
  CLOCK,
  CLOCK_STEM,
  expectSavedBackupsToMatchChecksums,
  getPackageNames,
  MAPS,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
} from '../support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresOn,
  startStoresWithBackups,
  type StartedStores,
} from '../support/startStores';

const THREE_APPS = [NOTES, MAPS, CLOCK];
const PACKAGE_NAMES = getPackageNames(THREE_APPS);
const STEMS = [NOTES_STEM, MAPS_STEM, CLOCK_STEM];

const ACTIONS: [string, (app: StartedStores) => Promise<void>][] = [
  ['backUpApps', (app) => app.backUpApps(PACKAGE_NAMES)],
  ['backUpAllUserApps', (app) => app.backUpAllUserApps()],
  ['updateOutdatedBackups', (app) => app.updateOutdatedBackups()],
  ['uninstallApps', (app) => app.uninstallApps(PACKAGE_NAMES)],
  ['restoreBackups', (app) => app.restoreBackups(STEMS)],
  ['rollBackToBackup', (app) => app.rollBackToBackup(MAPS_STEM)],
  ['verifyBackups', (app) => app.verifyBackups(STEMS)],
  ['deleteBackups', (app) => app.deleteBackups(STEMS)],
];

/** Every action has work to do, because Maps was updated after its backup. */
async function startWithOutdatedBackup() {
  const app = await startStoresWithBackups({ apps: THREE_APPS });
  app.answers.UNINSTALL_CONFIRMATION = 'SAVE_THEN_UNINSTALL';
  app.device.updateApp(MAPS.packageName);
  await flushPromises();
  app.device.calls.length = 0;
  return app;
}

function expectIdleAndTruthful(app: StartedStores): void {
  const { job, progress, isBusy } = app.jobStore.getState();
  expect({ progress, isBusy, ...app.promptStore.getState() }).toEqual({
    progress: null,
    isBusy: false,
    prompt: null,
  });
  expect(job?.state).not.toBe('RUNNING');
  expect(job?.items.filter((item) => item.result === null) ?? []).toEqual([]);
  expect(app.device.uiState.isKeepAwakeEnabled).toBe(false);
  expectSavedBackupsToMatchChecksums(app);
}

describe.each(ACTIONS)('%s', (_name, runAction) => {
  async function countCallsOfAction(): Promise<number> {
    const app = await startWithOutdatedBackup();
    await runAction(app);
    return app.device.calls.length;
  }

  it('starts one job and shows no error on a double tap', async () => {
    const app = await startWithOutdatedBackup();
    const jobIds = new Set<string>();
    app.jobStore.subscribe(({ job }) => job && jobIds.add(job.id));
    await Promise.all([runAction(app), runAction(app)]);

    expect(jobIds.size).toBe(1);
    expect(app.notices).toEqual([]);
  });

  it('ends with a result for every item after Cancel at any gateway call', async () => {
    for (let occurrence = await countCallsOfAction(); occurrence > 0; occurrence--) {
      const app = await startWithOutdatedBackup();
      void app.device.faults.runAtCall({ occurrence }, app.cancelJob);
      await runAction(app);

      expectIdleAndTruthful(app);
    }
  });

  it('ends with a result for every item after an error in any gateway call', async () => {
    for (let occurrence = await countCallsOfAction(); occurrence > 0; occurrence--) {
      const app = await startWithOutdatedBackup();
      app.device.faults.failCall({ occurrence }, 'UNKNOWN');
      await runAction(app);
      await flushPromises();

      expectIdleAndTruthful(app);
    }
  });
});

describe('a running job', () => {
  it('refuses a second job with a notice', async () => {
    const app = await startStores({ apps: THREE_APPS });
    await Promise.all([app.backUpApps(PACKAGE_NAMES), app.uninstallApps(PACKAGE_NAMES)]);

    expect(app.notices).toEqual([{ kind: 'JOB_IN_PROGRESS' }]);
    expect(app.device.listApps()).toHaveLength(3);
  });

  it('finishes the current item after Cancel and skips the rest', async () => {
    const app = await startStores({ apps: THREE_APPS });
    void app.device.faults.runAtCall({ name: 'copyFile', phase: 'DURING' }, app.cancelJob);
    await app.backUpApps(PACKAGE_NAMES);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'SUCCEEDED', 'CANCELLED']);
    expect(app.getJob()).toMatchObject({ state: 'CANCELLED', completedCount: 2 });
  });

  it('closes its open prompt on Cancel', async () => {
    const app = await startStoresWithBackups({ apps: THREE_APPS });
    app.answers.BACKUP_EXISTS = 'WAIT';
    const job = app.backUpApps(PACKAGE_NAMES);
    await flushPromises();
    app.cancelJob();
    await job;

    expect(app.getOutcomes()).toEqual(['CANCELLED', 'CANCELLED', 'CANCELLED']);
    expect(app.promptStore.getState().prompt).toBeNull();
  });

  it('keeps the screen awake, cannot be dismissed, and delays a sync', async () => {
    const app = await startStores({ apps: [MAPS] });
    const hold = app.device.faults.holdCall({ name: 'copyFile' });
    const job = app.backUpApps([MAPS.packageName]);
    await hold.reached;
    app.dismissJob();
    const sync = app.syncBackups();
    await flushPromises();
    expect(app.device.uiState.isKeepAwakeEnabled).toBe(true);
    expect(app.getJob().state).toBe('RUNNING');
    hold.release();
    await Promise.all([job, sync]);

    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'SAVED' });
  });

  it('reports rising bytes across the APKs, changing nothing but the progress', async () => {
    const app = await startStores({ apps: [MAPS] });
    const copyProgress: JobProgress[] = [];
    const jobsDuringCopy = new Set();
    app.jobStore.subscribe(({ job, progress }) => {
      if (progress?.step !== 'COPYING') return;
      copyProgress.push(progress);
      jobsDuringCopy.add(job);
    });
    await app.backUpApps([MAPS.packageName]);

    const byteCounts = copyProgress.map((progress) => progress.completedBytes);
    expect(byteCounts).toEqual([...byteCounts].sort((first, second) => first - second));
    expect(byteCounts.at(-1)).toBe(10e6);
    expect(jobsDuringCopy.size).toBe(1);
  });

  it('fails the remaining items when the disk fills, and saves them on retry', async () => {
    const app = await startStores({ apps: THREE_APPS });
    void app.device.faults.runAtCall({ name: 'copyFile' }, () =>
      app.device.updateSettings({ freeSpaceBytes: 0 }),
    );
    await app.backUpApps(PACKAGE_NAMES);
    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'STORAGE_FULL', 'STORAGE_FULL']);
    app.device.updateSettings({ freeSpaceBytes: 1e9 });
    await app.retryFailedItems();

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'SUCCEEDED']);
    expect(Object.values(app.getStates())).toEqual(['SAVED', 'SAVED', 'SAVED']);
  });

  it.each([
    ['updateApp', 'APP_CHANGED'],
    ['removeApp', 'PACKAGE_NOT_FOUND'],
  ] as const)('saves no mix of versions after %s during the copy', async (change, errorCode) => {
    const app = await startStores({ apps: [MAPS] });
    void app.device.faults.runAtCall({ name: 'copyBaseApk', phase: 'AFTER' }, () =>
      app.device[change](MAPS.packageName),
    );
    await app.backUpApps([MAPS.packageName]);

    expect(app.getOutcomes()).toEqual([errorCode]);
    expect(app.device.files.listFiles()).toEqual([]);
  });

  it('saves the new version of an app that was updated after it was selected', async () => {
    const app = await startStores({ apps: [NOTES, CLOCK] });
    void app.device.faults.runAtCall({ name: 'copyBaseApk' }, () =>
      app.device.updateApp(CLOCK.packageName),
    );
    await app.backUpApps([NOTES.packageName, CLOCK.packageName]);

    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'SAVED', 'org.example.clock_2': 'SAVED' });
  });

  it('saves the backup although storage writes are rejected', async () => {
    const app = await startStores({ apps: [NOTES] });
    app.device.faults.setRejectsStorageWrites(true);
    await app.backUpApps([NOTES.packageName]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
    expect(app.notices).toContainEqual({ kind: 'STATE_WRITE_FAILED' });
    expect((await startStoresOn(app.device)).getStates()).toEqual({ [NOTES_STEM]: 'SAVED' });
  });
});

describe('after the process ends', () => {
  it('names the interrupted app once and lists no partial backup', async () => {
    const { device, backUpApps } = await startStores({ apps: THREE_APPS });
    void backUpApps(PACKAGE_NAMES);
    await device.faults.killAtCall({ name: 'copyFile', phase: 'DURING' });
    const app = await startStoresOn(device);

    expect(app.prompts).toMatchObject([
      {
        kind: 'JOB_INTERRUPTED',
        details: { jobKind: 'BACKUP', label: 'Maps', completedCount: 1, itemCount: 3 },
      },
    ]);
    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'SAVED' });
    expect(device.files.listFiles()).toHaveLength(2);
    expect((await startStoresOn(device)).prompts).toEqual([]);
  });

  it('reports an interrupted restore although storage access was revoked', async () => {
    const { device, restoreBackups } = await startStoresWithBackups({ apps: THREE_APPS });
    void restoreBackups(STEMS);
    await device.faults.killAtCall({ name: 'installApk' });
    device.updateSettings({ hasStorageAccess: false });
    const app = await startStoresOn(device);

    expect(app.prompts).toMatchObject([{ details: { jobKind: 'RESTORE', label: 'Notes' } }]);
    expect(app.backupStore.getState().entries).toHaveLength(3);
  });

  it('reports nothing when the job had ended', async () => {
    const { device } = await startStoresWithBackups({ apps: [NOTES] });

    expect((await startStoresOn(device)).prompts).toEqual([]);
  });
});
