import type { FakeAppSpec } from '@/dev/device/fakeApp';
import { summarizeJob } from '@/domain/jobs/summarizeJob';

import { MAPS, MAPS_SPLIT_PATH, MAPS_STEM } from '../support/backupChecks';
import { flushPromises, startStoresWithBackups } from '../support/startStores';

const { packageName } = MAPS;
const CURRENT_STEM = 'org.example.maps_2';

/** Version 1, with `oldVersionChanges`, is saved and version 2 is installed. */
async function startAfterUpdate(oldVersionChanges: Partial<FakeAppSpec> = {}) {
  const app = await startStoresWithBackups({ apps: [{ ...MAPS, ...oldVersionChanges }] });
  app.device.updateApp(packageName, { versionName: '2.0', targetSdkVersion: 35 });
  await flushPromises();
  return app;
}

describe('"Go back to this version"', () => {
  it('saves the installed version, confirms, uninstalls and installs', async () => {
    const app = await startAfterUpdate();
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.prompts).toMatchObject([
      {
        kind: 'ROLLBACK_CONFIRMATION',
        details: { installedVersionName: '2.0', backupVersionName: '1.0' },
      },
    ]);
    expect(app.getSystemPromptKinds()).toEqual(['UNINSTALL', 'INSTALL']);
    expect(app.device.getApp(packageName)?.versionCode).toBe(1);
    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'SAVED', [CURRENT_STEM]: 'SAVED' });
  });

  it('keeps the app when the confirmation is dismissed', async () => {
    const app = await startAfterUpdate();
    app.answers.ROLLBACK_CONFIRMATION = null;
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.getOutcomes()).toEqual(['DECLINED']);
    expect(app.getSystemPromptKinds()).toEqual([]);
  });

  it('opens no installer when the uninstall prompt is dismissed', async () => {
    const app = await startAfterUpdate();
    app.device.prompts.setPolicy('DISMISS');
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.getOutcomes()).toEqual(['DECLINED']);
    expect(app.getSystemPromptKinds()).toEqual(['UNINSTALL']);
  });

  it('keeps the app when the old backup is damaged', async () => {
    const app = await startAfterUpdate();
    app.device.files.corruptFile(MAPS_SPLIT_PATH);
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.getOutcomes()).toEqual(['BACKUP_DAMAGED']);
    expect(app.getSystemPromptKinds()).toEqual([]);
  });

  it('keeps the app when Android would refuse the old version', async () => {
    const app = await startAfterUpdate({ targetSdkVersion: 22 });
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.getOutcomes()).toEqual(['INSTALL_TARGET_SDK_TOO_OLD']);
    expect(app.getSystemPromptKinds()).toEqual([]);
  });

  it('keeps the app when the installed version cannot be saved', async () => {
    const app = await startAfterUpdate();
    app.device.faults.failCall({ name: 'copyFile' }, 'STORAGE_FULL');
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.getOutcomes()).toEqual(['STORAGE_FULL']);
    expect(app.getSystemPromptKinds()).toEqual([]);
  });

  it('keeps the app while installs are not allowed', async () => {
    const app = await startAfterUpdate();
    app.device.updateSettings({ canInstallPackages: false });
    app.answers.INSTALL_ACCESS = null;
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.getOutcomes()).toEqual(['INSTALL_BLOCKED']);
    expect(app.getSystemPromptKinds()).toEqual([]);
  });

  it.each([
    ['installApk', 'BEFORE'],
    ['requestUninstall', 'AFTER'],
  ] as const)('offers the version just saved when %s fails', async (name, phase) => {
    const app = await startAfterUpdate();
    app.device.faults.failCall({ name, phase }, 'UNKNOWN');
    await app.rollBackToBackup(MAPS_STEM);

    expect(summarizeJob(app.getJob())).toMatchObject({
      failedCount: 1,
      reinstallStems: [CURRENT_STEM],
    });
    expect(app.getEntry(CURRENT_STEM).state).toBe('NOT_INSTALLED');
  });

  it('installs the old version on retry after a failed install', async () => {
    const app = await startAfterUpdate();
    app.device.faults.failCall({ name: 'installApk' }, 'INSTALL_FAILED');
    await app.rollBackToBackup(MAPS_STEM);
    await app.retryFailedItems();

    expect(app.device.getApp(packageName)?.versionCode).toBe(1);
  });

  it('opens the settings page of an updated system app', async () => {
    const app = await startAfterUpdate({ isSystem: true });
    await app.rollBackToBackup(MAPS_STEM);

    expect(app.getPromptKinds()).toEqual(['SYSTEM_APP_ROLLBACK']);
    expect(app.getSystemPromptKinds()).toEqual(['APP_DETAILS']);
  });
});
