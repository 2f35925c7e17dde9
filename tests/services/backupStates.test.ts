import { createApkContent, createApkSet } from '@/dev/device/apkContent';
import { createApkEntries } from '@/dev/device/archiveContent';
import { createGarbageContent, createZipContent } from '@/dev/device/fileContent';

import { editManifestFile, MAPS, MAPS_STEM, NOTES, NOTES_STEM } from '../support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresOn,
  startStoresWithBackups,
} from '../support/startStores';

describe('a backup with a known fault', () => {
  it('is not reported as intact when Android cannot parse it', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.putFile(`${NOTES_STEM}.apk`, createGarbageContent(500));
    editManifestFile(app.device, NOTES_STEM, {
      base: app.device.files.getDigest(`${NOTES_STEM}.apk`),
    });
    await app.verifyBackups([NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['APK_UNREADABLE']);
    await app.archiveActions.shareBackups([NOTES_STEM]);
    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'UNREADABLE' });
  });

  it('stays damaged after its files are renamed', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.corruptFile(`${NOTES_STEM}.apk`);
    await app.verifyBackups([NOTES_STEM]);
    app.device.files.renameFile(`${NOTES_STEM}.apk`, 'notes.apk');
    app.device.files.renameFile(`${NOTES_STEM}.json`, 'notes.json');
    await app.syncBackups();

    expect(app.getStates()).toEqual({ notes: 'DAMAGED' });
  });

  it('is incomplete once the installer has reported a missing split', async () => {
    const app = await startStores({});
    const content = createZipContent(createApkEntries(createApkSet(MAPS)).slice(0, 2));
    app.device.selectDocuments([{ name: 'maps.apks', content }]);
    await app.archiveActions.importBackups();
    await app.restoreBackups([MAPS_STEM]);

    expect(app.getOutcomes()).toEqual(['INSTALL_MISSING_SPLITS']);
    expect((await startStoresOn(app.device)).getStates()).toEqual({ [MAPS_STEM]: 'BASE_ONLY' });
  });
});

it('reads an unreadable APK again after an Android update', async () => {
  const app = await startStores({ sdkVersion: 33 });
  app.device.files.putFile('notes.apk', createApkContent({ ...NOTES, minSdkVersion: 34 }));
  await app.syncBackups();
  expect(app.getStates()).toEqual({ notes: 'UNREADABLE' });
  app.device.updateSettings({ sdkVersion: 34 });

  expect((await startStoresOn(app.device)).getStates()).toEqual({ notes: 'UNCHECKED' });
});

it('saves an app that was reinstalled with other splits once, and keeps its first backup', async () => {
  const app = await startStoresWithBackups({ apps: [MAPS] });
  app.device.updateApp(MAPS.packageName, { versionCode: 1, splitApkCount: 4, sizeBytes: 12e6 });
  await flushPromises();
  await app.backUpAllUserApps();
  await app.backUpAllUserApps();

  expect(app.getStates()).toEqual({ [MAPS_STEM]: 'SAVED', [`${MAPS_STEM}~2`]: 'SAVED' });
  expect(app.notices).toEqual([{ kind: 'BACKUPS_CURRENT' }]);
});

it('names the last installable copy although a backup for another Android version remains', async () => {
  const app = await startStoresWithBackups({ apps: [{ ...NOTES, targetSdkVersion: 22 }] });
  app.device.updateApp(NOTES.packageName, { versionCode: 2, targetSdkVersion: 35 });
  await app.backUpApps([NOTES.packageName]);
  await app.deleteBackups([`${NOTES.packageName}_2`]);

  expect(app.prompts.at(-1)?.details).toMatchObject({ lastCopyLabels: ['Notes'] });
});
