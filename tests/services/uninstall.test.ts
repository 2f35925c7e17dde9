import { OWN_PACKAGE_NAME } from '@/dev/device/fakeApp';
import { summarizeJob } from '@/domain/jobs/summarizeJob';

import { CLOCK, getPackageNames, MAPS, NOTES, NOTES_STEM } from '../support/backupChecks';
import { flushPromises, startStores, startStoresWithBackups } from '../support/startStores';

const THREE_APPS = [NOTES, MAPS, CLOCK];

describe('uninstalling', () => {
  it('names the apps, their backups and the space that each choice frees', async () => {
    const app = await startStores({
      apps: [NOTES, MAPS, { ...CLOCK, targetSdkVersion: 22 }],
      sdkVersion: 34,
    });
    await app.backUpApps([NOTES.packageName, CLOCK.packageName]);
    app.answers.UNINSTALL_CONFIRMATION = null;
    await app.uninstallApps(getPackageNames(THREE_APPS));

    expect(app.prompts.at(-1)?.details).toMatchObject({
      apps: [
        { label: 'Notes', hasCurrentBackup: true, restoreWarning: null },
        { label: 'Maps', hasCurrentBackup: false, restoreWarning: null },
        { label: 'Clock', hasCurrentBackup: true, restoreWarning: 'INSTALL_TARGET_SDK_TOO_OLD' },
      ],
      freedBytes: 30e6,
      freedBytesAfterSaving: 10e6,
    });
    expect(app.countCalls('requestUninstall')).toBe(0);
  });

  it('does not claim a backup whose file was deleted since the last sync', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.deletePath(`${NOTES_STEM}.apk`);
    await app.uninstallApps([NOTES.packageName]);

    expect(app.prompts[0]?.details).toMatchObject({ apps: [{ hasCurrentBackup: false }] });
  });

  it.each(['apk', 'json'])(
    'keeps an app that was shown as backed up when its .%s has same-size damage',
    async (extension) => {
      const app = await startStoresWithBackups({ apps: [NOTES, CLOCK] });
      app.device.files.corruptFile(`${NOTES_STEM}.${extension}`);
      await app.uninstallApps([NOTES.packageName, CLOCK.packageName]);

      expect(app.getOutcomes()).toEqual(['BACKUP_DAMAGED', 'SUCCEEDED']);
      expect(app.countCalls('requestUninstall')).toBe(1);
    },
  );

  it('shows no current backup on the attempt after it found damage, and removes the app', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.corruptFile(`${NOTES_STEM}.apk`);
    await app.uninstallApps([NOTES.packageName]);
    await app.uninstallApps([NOTES.packageName]);

    expect(app.prompts[1]?.details).toMatchObject({ apps: [{ hasCurrentBackup: false }] });
    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
  });

  it('counts a dismissed prompt as kept and refreshes the list', async () => {
    const app = await startStores({
      apps: [NOTES, CLOCK],
      promptPolicy: (prompt) =>
        'label' in prompt && prompt.label === 'Notes' ? 'CONFIRM' : 'DISMISS',
    });
    await app.uninstallApps([NOTES.packageName, CLOCK.packageName]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'DECLINED']);
    expect(app.appStore.getState().catalog.userApps).toMatchObject([CLOCK]);
    expect(app.backupStore.getState().uninstalledPackageNames).toEqual([NOTES.packageName]);
  });

  it('offers Reinstall for the removed apps that have a backup', async () => {
    const app = await startStores({ apps: [NOTES, CLOCK] });
    await app.backUpApps([NOTES.packageName]);
    await app.uninstallApps([NOTES.packageName, CLOCK.packageName]);

    expect(summarizeJob(app.getJob())).toEqual({
      succeededCount: 2,
      failedCount: 0,
      skippedCount: 0,
      reinstallStems: [NOTES_STEM],
    });
  });

  it('needs no storage access', async () => {
    const app = await startStores({ apps: [NOTES], hasStorageAccess: false });
    await app.uninstallApps([NOTES.packageName]);

    expect(app.getPromptKinds()).toEqual(['UNINSTALL_CONFIRMATION']);
    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
  });

  it('never asks Android to remove a system app or this app', async () => {
    const apps = [{ ...CLOCK, isSystem: true }, { packageName: OWN_PACKAGE_NAME }, NOTES];
    const app = await startStores({ apps });
    await app.uninstallApps(getPackageNames(apps));

    expect(app.getOutcomes()).toEqual(['UNINSTALL_FORBIDDEN', 'UNINSTALL_FORBIDDEN', 'SUCCEEDED']);
    expect(app.countCalls('requestUninstall')).toBe(1);
  });

  it('keeps a device administrator with the reason, and continues', async () => {
    const app = await startStores({ apps: THREE_APPS });
    app.device.setSpecialAccess(MAPS.packageName, { DEVICE_ADMIN: 'GRANTED' });
    await app.uninstallApps(getPackageNames(THREE_APPS));

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'DEVICE_ADMIN_ACTIVE', 'SUCCEEDED']);
  });

  it.each([
    ['REPORTS_SUCCESS_AND_KEEPS', 'DECLINED'],
    ['REPORTS_CANCEL_AND_REMOVES', 'SUCCEEDED'],
  ] as const)(
    'follows the package list when the uninstaller %s',
    async (uninstallerBehavior, expectedOutcome) => {
      const app = await startStores({ apps: [NOTES], uninstallerBehavior });
      await app.uninstallApps([NOTES.packageName]);

      expect(app.getOutcomes()).toEqual([expectedOutcome]);
    },
  );

  it('counts a kept app as removed when it disappears before the summary', async () => {
    const app = await startStores({ apps: [NOTES, CLOCK], promptPolicy: 'DISMISS' });
    void app.device.faults.runAtCall({ name: 'requestUninstall', occurrence: 2 }, () =>
      app.device.removeApp(NOTES.packageName),
    );
    await app.uninstallApps([NOTES.packageName, CLOCK.packageName]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'DECLINED']);
  });

  it('shows the next prompt only once the user is back in the app', async () => {
    const app = await startStores({ apps: [NOTES, CLOCK], promptPolicy: 'WAIT' });
    const uninstall = app.uninstallApps([NOTES.packageName, CLOCK.packageName]);
    await app.device.prompts.waitForPrompt();
    app.device.moveToBackground();
    app.device.prompts.confirm();
    await flushPromises();
    expect(app.countCalls('requestUninstall')).toBe(1);
    app.device.prompts.setPolicy('CONFIRM');
    app.device.moveToForeground();
    await uninstall;

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'SUCCEEDED']);
  });
});
