import { createApkContent } from '@/dev/device/apkContent';
import { createGarbageContent } from '@/dev/device/fileContent';

import {
  CLOCK,
  CLOCK_STEM,
  getDirectoryDigests,
  getPackageNames,
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  matchesChecksums,
  NOTES,
  NOTES_STEM,
} from '../support/backupChecks';
import { startStores, startStoresWithBackups } from '../support/startStores';

describe('an existing backup of the same version', () => {
  it('is kept when the user chooses Skip', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.answers.BACKUP_EXISTS = { action: 'SKIP', appliesToAll: false };
    await app.backUpApps([NOTES.packageName]);

    expect(app.prompts).toMatchObject([
      { kind: 'BACKUP_EXISTS', details: { label: 'Notes', canApplyToAll: false } },
    ]);
    expect(app.getOutcomes()).toEqual(['ALREADY_SAVED']);
    expect(app.countCalls('copyBaseApk')).toBe(0);
  });

  it('is asked about once when the answer applies to all', async () => {
    const apps = [NOTES, MAPS, CLOCK];
    const app = await startStoresWithBackups({ apps });
    app.answers.BACKUP_EXISTS = { action: 'OVERWRITE', appliesToAll: true };
    await app.backUpApps(getPackageNames(apps));

    expect(app.prompts).toMatchObject([{ details: { canApplyToAll: true } }]);
    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'SUCCEEDED', 'SUCCEEDED']);
    expect(app.backupStore.getState().entries).toHaveLength(3);
  });

  it('keeps its files and record when the overwrite fails at the first byte', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    const expectedDigests = getDirectoryDigests(app.device);
    const expectedEntry = app.getEntry(MAPS_STEM);
    app.device.faults.failCall({ name: 'copyBaseApk' }, 'STORAGE_FULL');
    await app.backUpApps([MAPS.packageName]);

    expect(app.getOutcomes()).toEqual(['STORAGE_FULL']);
    expect(getDirectoryDigests(app.device)).toEqual(expectedDigests);
    expect(app.getEntry(MAPS_STEM)).toEqual(expectedEntry);
  });

  it('loses the splits that the new backup does not have', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.updateApp(MAPS.packageName, { versionCode: 1, splitApkCount: 2 });
    await app.backUpApps([MAPS.packageName]);

    expect(app.device.files.hasPath(MAPS_SPLIT_PATH)).toBe(false);
    expect(matchesChecksums(app.device, MAPS_STEM)).toBe(true);
  });

  it('is repaired by an overwrite when it is damaged', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.truncateFile(`${MAPS_STEM}.apk`);
    await app.backUpApps([MAPS.packageName]);

    expect(app.getPromptKinds()).toEqual(['BACKUP_EXISTS']);
    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'SAVED' });
    expect(matchesChecksums(app.device, MAPS_STEM)).toBe(true);
  });

  it('is overwritten after a prompt when it has no manifest and another letter case', async () => {
    const app = await startStores({ apps: [NOTES] });
    app.device.files.putFile('ORG.EXAMPLE.NOTES_1.APK', createApkContent(NOTES));
    await app.backUpApps([NOTES.packageName]);

    expect(app.getPromptKinds()).toEqual(['BACKUP_EXISTS']);
    expect(app.getStates()).toEqual({ 'ORG.EXAMPLE.NOTES_1': 'SAVED' });
  });

  it('is found under a collision suffix after the first stem is freed', async () => {
    const namesake = { packageName: 'org.example.Notes' };
    const app = await startStoresWithBackups({ apps: [namesake, NOTES] });
    await app.deleteBackups(['org.example.Notes_1']);
    await app.backUpApps([NOTES.packageName]);

    expect(app.getStates()).toEqual({ [`${NOTES_STEM}~2`]: 'SAVED' });
  });

  it('gives its stem to a new backup once its base APK is gone', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.deletePath(`${MAPS_STEM}.apk`);
    await app.backUpApps([MAPS.packageName]);

    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'SAVED' });
    expect(app.backupStore.getState().leftovers).toEqual([]);
  });
});

describe('a name collision', () => {
  it('keeps both apps whose package names differ only in letter case', async () => {
    const app = await startStoresWithBackups({
      apps: [NOTES, { packageName: 'org.example.Notes' }],
    });

    expect(app.getEntry(NOTES_STEM).packageName).toBe('org.example.notes');
    expect(app.getEntry('org.example.Notes_1~2').packageName).toBe('org.example.Notes');
  });

  it('keeps the backup of the same version from another signer', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.installApp({ ...NOTES, signer: 'other' });
    await app.backUpApps([NOTES.packageName]);

    expect(app.prompts).toEqual([]);
    expect(Object.keys(app.getStates()).sort()).toEqual([NOTES_STEM, `${NOTES_STEM}~2`]);
  });

  it.each([
    ['an unreadable file', createGarbageContent(500)],
    ['the APK of another app', createApkContent(CLOCK)],
  ])('keeps %s that has the name of the backup', async (_description, content) => {
    const app = await startStores({ apps: [NOTES] });
    app.device.files.putFile(`${NOTES_STEM}.apk`, content);
    await app.backUpApps([NOTES.packageName]);

    expect(app.device.files.readFile(`${NOTES_STEM}.apk`)).toEqual(content);
    expect(app.getEntry(`${NOTES_STEM}~2`).state).toBe('SAVED');
  });

  it('keeps the APK of another app that was copied over a backup', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.putFile(`${NOTES_STEM}.apk`, createApkContent(CLOCK));
    await app.backUpApps([NOTES.packageName]);

    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'DAMAGED', [`${NOTES_STEM}~2`]: 'SAVED' });
  });

  it('keeps a file that appears during the copy', async () => {
    const app = await startStores({ apps: [CLOCK] });
    void app.device.faults.runAtCall({ name: 'copyBaseApk', phase: 'DURING' }, () =>
      app.device.files.putFile(`${CLOCK_STEM}.apk`, createApkContent(NOTES)),
    );
    await app.backUpApps([CLOCK.packageName]);

    expect(app.getStates()).toEqual({ [CLOCK_STEM]: 'UNCHECKED', [`${CLOCK_STEM}~2`]: 'SAVED' });
  });
});

describe('with "Save every part of split apps" off', () => {
  it('saves the base APK, marks it, and needs space only for it', async () => {
    const game = { ...MAPS, splitSizesBytes: [30e6, 30e6, 30e6] };
    const app = await startStores({ apps: [game], freeSpaceBytes: 50e6 });
    app.settingsStore.setState({ savesSplitApks: false });
    await app.backUpApps([MAPS.packageName]);

    expect(app.getEntry(MAPS_STEM)).toMatchObject({ state: 'BASE_ONLY', fileSizeBytes: 10e6 });
  });

  it('keeps the splits of a damaged backup', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.deletePath(MAPS_SPLIT_PATH);
    app.settingsStore.setState({ savesSplitApks: false });
    await app.backUpAllUserApps();

    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'DAMAGED', [`${MAPS_STEM}~2`]: 'BASE_ONLY' });
  });

  it('does not copy a base APK again on "Back up all"', async () => {
    const app = await startStores({ apps: [MAPS] });
    app.settingsStore.setState({ savesSplitApks: false });
    await app.backUpAllUserApps();
    await app.backUpAllUserApps();

    expect(app.getOutcomes()).toEqual(['ALREADY_SAVED']);
    expect(app.countCalls('copyBaseApk')).toBe(1);
  });

  it('needs no space for an app that it will skip', async () => {
    const app = await startStoresWithBackups({ apps: [{ ...MAPS, sizeBytes: 900e6 }] });
    app.device.installApp(NOTES);
    app.device.updateSettings({ freeSpaceBytes: 50e6 });
    app.settingsStore.setState({ savesSplitApks: false });
    await app.backUpApps([MAPS.packageName, NOTES.packageName]);

    expect(app.getOutcomes()).toEqual(['ALREADY_SAVED', 'SUCCEEDED']);
  });

  it('never replaces a complete backup', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.settingsStore.setState({ savesSplitApks: false });
    await app.backUpApps([MAPS.packageName]);

    expect(app.getOutcomes()).toEqual(['ALREADY_SAVED']);
    expect(app.getEntry(MAPS_STEM)).toMatchObject({ state: 'SAVED', splitApkCount: 3 });
  });
});

it('marks the backup of an app that was installed without its required splits', async () => {
  const app = await startStoresWithBackups({ apps: [{ ...NOTES, requiredSplitTypes: ['abi'] }] });

  expect(app.getEntry(NOTES_STEM).state).toBe('BASE_ONLY');
});
