import { createApkContent } from '@/dev/device/apkContent';
import type { FakeDeviceConfig } from '@/dev/device/createFakeDevice';

import {
  CLOCK,
  CLOCK_STEM,
  editManifestFile,
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
} from '../support/backupChecks';
import { flushPromises, startStores, startStoresWithBackups } from '../support/startStores';

async function startWithRemovedApps(config: FakeDeviceConfig) {
  const app = await startStoresWithBackups(config);
  for (const { packageName } of config.apps ?? []) app.device.removeApp(packageName);
  await flushPromises();
  return app;
}

describe('restoring', () => {
  it('installs a split app with all four APKs after it was uninstalled', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    await app.uninstallApps([MAPS.packageName]);
    expect(app.getEntry(MAPS_STEM).state).toBe('NOT_INSTALLED');
    await app.restoreBackups([MAPS_STEM]);

    expect(app.device.prompts.history.at(-1)).toMatchObject({ kind: 'INSTALL', apkCount: 4 });
    expect(app.getEntry(MAPS_STEM).state).toBe('SAVED');
    expect(app.backupStore.getState().uninstalledPackageNames).toEqual([]);
  });

  it('installs an app whose source file is not named base.apk', async () => {
    const app = await startWithRemovedApps({ apps: [{ ...CLOCK, baseApkFileName: 'Clock.apk' }] });
    await app.restoreBackups([CLOCK_STEM]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
    expect(app.prompts).toEqual([]);
  });

  it('warns on every reinstall over an installed app, and records the confirmation', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES, CLOCK] });
    await app.restoreBackups([NOTES_STEM, CLOCK_STEM]);
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getPromptKinds()).toEqual(Array(3).fill('OVERWRITE_WARNING'));
    expect(app.settingsStore.getState().warningAcknowledgedAt).not.toBeNull();
  });

  it('opens no installer when the overwrite warning is dismissed', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.answers.OVERWRITE_WARNING = null;
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['DECLINED']);
    expect(app.countCalls('installApk')).toBe(0);
  });

  it('marks a damaged backup, does not install it, and continues', async () => {
    const app = await startWithRemovedApps({ apps: [MAPS, NOTES] });
    app.device.files.corruptFile(MAPS_SPLIT_PATH);
    await app.restoreBackups([MAPS_STEM, NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['BACKUP_DAMAGED', 'SUCCEEDED']);
    expect(app.getEntry(MAPS_STEM).state).toBe('DAMAGED');
    expect(app.countCalls('installApk')).toBe(1);
  });

  it('does not install a file that was replaced while the warning was open', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.answers.OVERWRITE_WARNING = 'WAIT';
    const restore = app.restoreBackups([NOTES_STEM]);
    await flushPromises();
    app.device.files.putFile(`${NOTES_STEM}.apk`, createApkContent(CLOCK));
    app.prompts[0]?.submitAnswer('CONFIRM' as never);
    await restore;

    expect(app.getOutcomes()).toEqual(['BACKUP_DAMAGED']);
  });

  it('marks the record FAILED when its file is missing and deletion is declined', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.deletePath(`${MAPS_STEM}.apk`);
    app.answers.BACKUP_FILE_MISSING = null;
    await app.restoreBackups([MAPS_STEM]);

    expect(app.prompts).toMatchObject([
      { kind: 'BACKUP_FILE_MISSING', details: { label: 'Maps' } },
    ]);
    expect(app.getEntry(MAPS_STEM)).toMatchObject({ status: 'FAILED', error: 'FILE_MISSING' });
  });

  it('deletes the record and the remains when deletion is confirmed', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.deletePath(`${MAPS_STEM}.apk`);
    await app.restoreBackups([MAPS_STEM]);

    expect(app.getStates()).toEqual({});
    expect(app.device.files.listFiles()).toEqual([]);
  });

  it('shows the risk of an imported backup before the installer', async () => {
    const requestedPermissions = ['android.permission.READ_SMS'];
    const app = await startWithRemovedApps({ apps: [{ ...NOTES, requestedPermissions }] });
    editManifestFile(app.device, NOTES_STEM, { origin: 'IMPORT' });
    app.answers.IMPORTED_APP_RISK = null;
    await app.restoreBackups([NOTES_STEM]);

    expect(app.prompts).toMatchObject([{ details: { risk: { level: 'MEDIUM' } } }]);
    expect(app.countCalls('installApk')).toBe(0);
  });
});

describe('the installer', () => {
  it('explains a block, opens the unknown-sources page and then installs', async () => {
    const app = await startWithRemovedApps({ apps: [NOTES], canInstallPackages: false });
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getPromptKinds()).toEqual(['INSTALL_ACCESS']);
    expect(app.getSystemPromptKinds()).toEqual(['UNKNOWN_SOURCES', 'INSTALL']);
    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
  });

  it('asks for install access once per batch', async () => {
    const app = await startWithRemovedApps({
      apps: [NOTES, CLOCK],
      canInstallPackages: false,
      promptPolicy: 'DISMISS',
    });
    await app.restoreBackups([NOTES_STEM, CLOCK_STEM]);

    expect(app.getSystemPromptKinds()).toEqual(['UNKNOWN_SOURCES']);
    expect(app.getOutcomes()).toEqual(['INSTALL_BLOCKED', 'INSTALL_BLOCKED']);
  });

  it('names a policy block and does not open the unknown-sources page', async () => {
    const app = await startWithRemovedApps({ apps: [NOTES], blocksInstallsByPolicy: true });
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['INSTALL_POLICY_BLOCKED']);
    expect(app.countCalls('openSettingsPage')).toBe(0);
  });

  it('uses an intent for one APK where sessions are rejected, and explains a split app', async () => {
    const app = await startWithRemovedApps({ apps: [NOTES, MAPS], rejectsInstallSessions: true });
    await app.restoreBackups([NOTES_STEM, MAPS_STEM]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'SPLIT_INSTALL_UNSUPPORTED']);
  });

  it('counts a declined installer as skipped', async () => {
    const app = await startWithRemovedApps({ apps: [NOTES], promptPolicy: 'DISMISS' });
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['DECLINED']);
  });

  it('waits for Cancel when no status arrives, and the next restore works', async () => {
    const app = await startWithRemovedApps({
      apps: [NOTES, CLOCK],
      omitsStatusOnDismiss: true,
      promptPolicy: 'DISMISS',
    });
    const restore = app.restoreBackups([NOTES_STEM, CLOCK_STEM]);
    await flushPromises();
    expect(app.jobStore.getState().progress?.step).toBe('WAITING_FOR_INSTALLER');
    app.cancelJob();
    await restore;
    expect(app.getOutcomes()).toEqual(['CANCELLED', 'CANCELLED']);
    app.device.prompts.setPolicy('CONFIRM');
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
  });

  it('reports success when the app was installed although the session timed out', async () => {
    const app = await startWithRemovedApps({ apps: [NOTES] });
    app.device.faults.failCall({ name: 'installApk', phase: 'AFTER' }, 'INSTALL_TIMEOUT');
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
  });

  it('reports the conflict with a copy in a work profile', async () => {
    const app = await startStores({
      apps: [{ ...NOTES, signer: 'work', hasWorkProfileCopy: true }],
    });
    app.device.removeApp(NOTES.packageName);
    app.device.files.putFile('notes.apk', createApkContent(NOTES));
    await app.restoreBackups(['notes']);

    expect(app.getOutcomes()).toEqual(['INSTALL_CONFLICT']);
  });
});
