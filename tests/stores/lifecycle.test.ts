import { randomUUID } from 'node:crypto';

import { createFakeDevice } from '@/dev/device/createFakeDevice';
import { createDeferred } from '@/dev/device/deferred';
import { createAppStores } from '@/stores/createAppStores';

import { CLOCK, NOTES, NOTES_STEM } from '../support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresOn,
  startStoresWithBackups,
} from '../support/startStores';

describe('after a job during which the user left the app', () => {
  it('reads the access and scans the apps once', async () => {
    const app = await startStores({ apps: [NOTES], hasUsageAccess: false });
    void app.device.faults.runAtCall({ name: 'copyBaseApk' }, () => {
      app.device.moveToBackground();
      app.device.updateSettings({ hasUsageAccess: true });
      app.device.moveToForeground();
    });
    const scanCount = app.countCalls('listApps');
    await app.backUpApps([NOTES.packageName]);
    await flushPromises();

    expect(app.accessStore.getState().status?.hasUsageAccess).toBe(true);
    expect(app.countCalls('listApps')).toBe(scanCount + 1);
  });
});

describe('a system activity whose result never arrives', () => {
  it('does not block other jobs when it is the document picker', async () => {
    const app = await startStores({ apps: [NOTES] });
    jest
      .spyOn(app.services.systemUi, 'pickDocuments')
      .mockReturnValue(createDeferred<[]>().promise);
    void app.archiveActions.importBackups();
    await flushPromises();
    await app.backUpApps([NOTES.packageName]);

    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'SAVED' });
  });

  it('does not block the next share when it is the share sheet', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    jest.spyOn(app.services.systemUi, 'shareFile').mockReturnValueOnce(createDeferred().promise);
    void app.archiveActions.shareBackups([NOTES_STEM]);
    await flushPromises();
    app.device.moveToBackground();
    app.device.moveToForeground();
    await flushPromises();
    void app.archiveActions.shareBackups([NOTES_STEM]);
    await flushPromises();

    expect(app.device.sharedFiles).toHaveLength(1);
  });
});

it('does not report a running job as interrupted', async () => {
  const device = createFakeDevice({ apps: [NOTES] });
  const stores = await createAppStores(device.restartProcess(), randomUUID);
  const copy = device.faults.holdCall({ name: 'copyBaseApk' });
  void stores.jobActions.backUpApps([NOTES.packageName]);
  await copy.reached;
  void stores.reportInterruptedJob();
  await flushPromises();

  expect(stores.promptStore.getState().prompt).toBeNull();
  expect(device.storedValues.has('running-job')).toBe(true);
});

it('opens no fallback installer after Cancel', async () => {
  const app = await startStoresWithBackups({ apps: [NOTES], rejectsInstallSessions: true });
  void app.device.faults.runAtCall({ name: 'installApk' }, app.cancelJob);
  await app.restoreBackups([NOTES_STEM]);

  expect(app.getSystemPromptKinds()).toEqual([]);
  expect(app.getOutcomes()).toEqual(['CANCELLED']);
});

describe('stored state whose read is rejected at launch', () => {
  async function restartWithRejectedReads(rejectionCount: number) {
    const firstRun = await startStoresWithBackups({ apps: [NOTES, CLOCK] });
    firstRun.backupStore.getState().setPinned(NOTES_STEM, true);
    await flushPromises();
    const { device } = firstRun;
    device.faults.rejectStorageReads('backup-choices', rejectionCount);
    return startStoresOn(device);
  }

  it('is not overwritten when it has become readable', async () => {
    const app = await restartWithRejectedReads(1);
    await app.uninstallApps([CLOCK.packageName]);
    await flushPromises();

    expect(app.notices).toEqual([{ kind: 'STATE_WRITE_FAILED' }]);
    expect((await startStoresOn(app.device)).getEntry(NOTES_STEM).isPinned).toBe(true);
  });

  it('is replaced when it stays unreadable', async () => {
    const app = await restartWithRejectedReads(Infinity);
    await app.uninstallApps([CLOCK.packageName]);
    await flushPromises();

    expect(app.device.storedValues.get('backup-choices')).toContain(CLOCK.packageName);
  });
});
