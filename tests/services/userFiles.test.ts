import { createApkContent } from '@/dev/device/apkContent';
import { createGarbageContent } from '@/dev/device/fileContent';

import {
  CLOCK,
  editManifestFile,
  getDirectoryDigests,
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
  readManifestFile,
} from '../support/backupChecks';
import { startStores, startStoresWithBackups, type StartedStores } from '../support/startStores';

function renameMapsFiles({ device }: StartedStores, stem: string, suffixes: string[]): void {
  for (const path of device.files.listFiles()) {
    const rest = path.slice(MAPS_STEM.length);
    if (suffixes.some((suffix) => rest.startsWith(suffix))) {
      device.files.renameFile(path, `${stem}${rest}`);
    }
  }
}

describe('APK files that the user adds', () => {
  it.each(['Notes.APK', 'notes (1).apk', 'my notes v1.2.apk', 'Заметки 笔记.apk'])(
    'lists %s as unchecked and installs it',
    async (fileName) => {
      const app = await startStores({});
      const stem = fileName.slice(0, -'.apk'.length);
      app.device.files.putFile(fileName, createApkContent(NOTES));
      await app.restoreBackups([stem]);

      expect(app.getEntry(stem)).toMatchObject({ ...NOTES, state: 'UNCHECKED' });
      expect(app.device.getApp(NOTES.packageName)).not.toBeNull();
    },
  );

  it('lists two files of one version, and deletes the copy without the original', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    const expectedDigests = getDirectoryDigests(app.device);
    app.device.files.putFile(`${MAPS_STEM} (1).apk`, createApkContent(MAPS));
    await app.syncBackups();
    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'SAVED', [`${MAPS_STEM} (1)`]: 'BASE_ONLY' });
    await app.deleteBackups([`${MAPS_STEM} (1)`]);

    expect(getDirectoryDigests(app.device)).toEqual(expectedDigests);
  });

  it('lists an unreadable APK by its file name and keeps it', async () => {
    const app = await startStores({});
    app.device.files.putFile('download.apk', createGarbageContent(500));
    await app.restoreBackups(['download']);

    expect(app.getOutcomes()).toEqual(['APK_UNREADABLE']);
    expect(app.getEntry('download')).toMatchObject({ state: 'UNREADABLE', label: 'download.apk' });
    expect(app.device.files.listFiles()).toEqual(['download.apk']);
  });

  it('ignores other files', async () => {
    const app = await startStores({});
    for (const path of ['notes.txt', 'list_2024.json', '._notes.apk', 'old/notes.apk']) {
      app.device.files.putFile(path, createApkContent(NOTES));
    }
    app.device.files.createDirectory('directory.apk');
    await app.syncBackups();

    expect(app.backupStore.getState()).toMatchObject({ entries: [], leftovers: [] });
    expect(app.device.files.listFiles()).toHaveLength(4);
  });

  it('keeps an unrelated JSON file when the APK of the same name is deleted', async () => {
    const app = await startStores({});
    app.device.files.putFile('notes.apk', createApkContent(NOTES));
    app.device.files.putFile('notes.json', '["milk"]');
    await app.deleteBackups(['notes']);

    expect(app.device.files.listFiles()).toEqual(['notes.json']);
  });
});

describe('a renamed backup', () => {
  it.each([
    ['SAVED', ['.apk', '.splits', '.json']],
    ['UNCHECKED', ['.apk', '.splits']],
    ['DAMAGED', ['.apk', '.json']],
    ['BASE_ONLY', ['.apk']],
  ])('is %s when %j are renamed', async (expectedState, suffixes) => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    renameMapsFiles(app, 'My maps', suffixes);
    await app.syncBackups();

    expect(app.getStates()).toEqual({ 'My maps': expectedState });
  });

  it('installs with its splits although it has no manifest', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    renameMapsFiles(app, 'My maps', ['.apk', '.splits']);
    app.device.removeApp(MAPS.packageName);
    await app.restoreBackups(['My maps']);

    expect(app.device.getApp(MAPS.packageName)?.splitApkCount).toBe(3);
  });

  it('leaves its splits and manifest as a leftover that can be deleted', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    renameMapsFiles(app, 'My maps', ['.apk']);
    await app.syncBackups();
    expect(app.backupStore.getState().leftovers).toMatchObject([{ stem: MAPS_STEM }]);
    await app.deleteBackups([MAPS_STEM]);

    expect(app.device.files.listFiles()).toEqual(['My maps.apk']);
    expect(app.backupStore.getState().leftovers).toEqual([]);
  });
});

describe('a backup whose files were changed', () => {
  it.each([MAPS_SPLIT_PATH, `${MAPS_STEM}.splits`])('is damaged without %s', async (path) => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.deletePath(path);
    await app.syncBackups();

    expect(app.getStates()).toEqual({ [MAPS_STEM]: 'DAMAGED' });
  });

  it('is damaged when an APK is replaced by another of the same size', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.putFile(`${NOTES_STEM}.apk`, createApkContent(CLOCK));
    await app.syncBackups();

    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'DAMAGED' });
  });

  it('does not install a split that its manifest does not list', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.putFile(`${MAPS_STEM}.splits/extra.apk`, createApkContent(CLOCK));
    await app.restoreBackups([MAPS_STEM]);

    expect(app.device.prompts.history).toMatchObject([{ kind: 'INSTALL', apkCount: 4 }]);
  });

  it('is unreadable once Android has failed to parse it, although its checksum matches', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.putFile(`${NOTES_STEM}.apk`, createGarbageContent(500));
    editManifestFile(app.device, NOTES_STEM, {
      base: app.device.files.getDigest(`${NOTES_STEM}.apk`),
    });
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'UNREADABLE' });
  });

  it('is not installed when its manifest describes another app', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    editManifestFile(app.device, NOTES_STEM, CLOCK);
    await app.restoreBackups([NOTES_STEM]);

    expect(app.getOutcomes()).toEqual(['BACKUP_DAMAGED']);
    expect(app.device.prompts.history).toEqual([]);
  });
});

describe('an untrusted manifest', () => {
  const manifestPath = `${NOTES_STEM}.json`;
  const editManifest = ({ device }: StartedStores, changes: object) =>
    editManifestFile(device, NOTES_STEM, changes);
  const addSplit = (app: StartedStores, fileName: string) =>
    editManifest(app, { splits: [{ ...readManifestFile(app.device, NOTES_STEM).base, fileName }] });

  it.each<[string, (app: StartedStores) => void]>([
    ['is truncated', (app) => app.device.files.truncateFile(manifestPath)],
    ['is empty', (app) => app.device.files.putFile(manifestPath, '')],
    ['is oversized', (app) => editManifest(app, { label: 'x'.repeat(1_000_001) })],
    ['has a newer format', (app) => editManifest(app, { formatVersion: 2 })],
    ['has an invalid date', (app) => editManifest(app, { createdAt: 'yesterday' })],
    ['names a parent directory', (app) => addSplit(app, `../${NOTES_STEM}.apk`)],
    ['names an absolute path', (app) => addSplit(app, '/data/app/other.apk')],
  ])('that %s is left alone, and its APK is listed', async (_description, changeManifest) => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    changeManifest(app);
    const expectedDigests = getDirectoryDigests(app.device);
    await app.syncBackups();

    expect(app.getEntry(NOTES_STEM)).toMatchObject({ ...NOTES, state: 'UNCHECKED' });
    expect(getDirectoryDigests(app.device)).toEqual(expectedDigests);
  });
});
