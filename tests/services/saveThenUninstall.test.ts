import type { FakeDevice } from '@/dev/device/createFakeDevice';
import { createGarbageContent } from '@/dev/device/fileContent';
import { summarizeJob } from '@/domain/jobs/summarizeJob';

import {
  CLOCK,
  getPackageNames,
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  matchesChecksums,
  NOTES,
  NOTES_STEM,
} from '../support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresWithBackups,
  type StartedStores,
} from '../support/startStores';

function saveThenUninstall(app: StartedStores, packageNames: string[]): Promise<void> {
  app.answers.UNINSTALL_CONFIRMATION = 'SAVE_THEN_UNINSTALL';
  return app.uninstallApps(packageNames);
}

describe('"Save, then uninstall"', () => {
  it('saves every split although the setting is off, and offers Reinstall', async () => {
    const app = await startStores({ apps: [MAPS] });
    app.settingsStore.setState({ savesSplitApks: false });
    await saveThenUninstall(app, [MAPS.packageName]);
    expect(app.device.getApp(MAPS.packageName)).toBeNull();
    await app.restoreBackups(summarizeJob(app.getJob()).reinstallStems);

    expect(app.device.getApp(MAPS.packageName)?.splitApkCount).toBe(3);
  });

  it('copies nothing when an existing backup matches by checksum', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    await saveThenUninstall(app, [MAPS.packageName]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
    expect(app.countCalls('copyBaseApk')).toBe(0);
  });

  it('saves again when the existing backup has one wrong byte', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.corruptFile(MAPS_SPLIT_PATH);
    await saveThenUninstall(app, [MAPS.packageName]);

    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'NOT_INSTALLED' });
    expect(matchesChecksums(app.device, MAPS_STEM)).toBe(true);
  });

  it('keeps an intact backup of another build with the same version code', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.updateApp(NOTES.packageName, { versionCode: 1, buildId: 'second' });
    await saveThenUninstall(app, [NOTES.packageName]);

    expect(summarizeJob(app.getJob()).reinstallStems).toEqual([`${NOTES_STEM}~2`]);
    expect(matchesChecksums(app.device, NOTES_STEM)).toBe(true);
  });

  it('keeps the app whose backup fails, and continues', async () => {
    const app = await startStores({ apps: [NOTES, CLOCK] });
    app.device.faults.failCall({ name: 'copyBaseApk', phase: 'DURING' }, 'STORAGE_FULL');
    await saveThenUninstall(app, [NOTES.packageName, CLOCK.packageName]);

    expect(app.getOutcomes()).toEqual(['STORAGE_FULL', 'SUCCEEDED']);
    expect(app.device.listApps()).toMatchObject([NOTES]);
  });

  it('keeps the app when its new backup is damaged after the copy', async () => {
    const app = await startStores({ apps: [MAPS] });
    void app.device.faults.runAtCall({ name: 'deleteDirectory' }, () =>
      app.device.files.corruptFile(MAPS_SPLIT_PATH),
    );
    await saveThenUninstall(app, [MAPS.packageName]);

    expect(app.getOutcomes()).toEqual(['COPY_MISMATCH']);
    expect(app.getEntry(MAPS_STEM).state).toBe('DAMAGED');
  });

  it.each([
    ['INSTALL_TARGET_SDK_TOO_OLD', { targetSdkVersion: 22 }],
    ['INSTALL_MISSING_SPLITS', { requiredSplitTypes: ['abi'] }],
    ['INSTALL_ABI_MISMATCH', { abi: 'x86' }],
  ])('keeps an app that Android would refuse with %s', async (errorCode, appChanges) => {
    const app = await startStores({ apps: [{ ...NOTES, ...appChanges }], sdkVersion: 34 });
    await saveThenUninstall(app, [NOTES.packageName]);

    expect(app.getOutcomes()).toEqual([errorCode]);
    expect(app.countCalls('requestUninstall')).toBe(0);
  });

  it.each<[string, string, (device: FakeDevice) => void]>([
    ['the app is updated', 'APP_CHANGED', (device) => device.updateApp(MAPS.packageName)],
    ['a split is deleted', 'BACKUP_DAMAGED', (device) => device.files.deletePath(MAPS_SPLIT_PATH)],
    [
      'the base APK is replaced',
      'BACKUP_DAMAGED',
      (device) => device.files.putFile(`${MAPS_STEM}.apk`, createGarbageContent(5)),
    ],
  ])('keeps the app when %s while the user is away', async (_event, errorCode, changeDevice) => {
    const app = await startStores({ apps: [MAPS] });
    void app.device.faults.runAtCall({ name: 'copyBaseApk' }, app.device.moveToBackground);
    const job = saveThenUninstall(app, [MAPS.packageName]);
    await flushPromises();
    changeDevice(app.device);
    app.device.moveToForeground();
    await job;

    expect(app.getOutcomes()).toEqual([errorCode]);
    expect(app.countCalls('requestUninstall')).toBe(0);
  });

  it('needs space for only one app at a time', async () => {
    const apps = [NOTES, MAPS, CLOCK];
    const app = await startStores({ apps, freeSpaceBytes: 12e6 });
    await saveThenUninstall(app, getPackageNames(apps));

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'SUCCEEDED', 'SUCCEEDED']);
  });

  it('states the space needed when no app fits', async () => {
    const app = await startStores({ apps: [NOTES], freeSpaceBytes: 1e6 });
    await saveThenUninstall(app, [NOTES.packageName]);

    expect(app.notices).toEqual([
      { kind: 'INSUFFICIENT_SPACE', requiredBytes: 11e6, freeBytes: 1e6 },
    ]);
  });

  it('shows no system prompt after Cancel during the copy', async () => {
    const app = await startStores({ apps: [NOTES] });
    void app.device.faults.runAtCall({ name: 'copyBaseApk', phase: 'DURING' }, app.cancelJob);
    await saveThenUninstall(app, [NOTES.packageName]);

    expect(app.getOutcomes()).toEqual(['CANCELLED']);
    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'SAVED' });
  });
});
