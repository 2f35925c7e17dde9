import { createApkContent } from '@/dev/device/apkContent';
import {
  createApkmContent,
  createApksContent,
  createXapkContent,
} from '@/dev/device/archiveContent';
import { createZipContent, type ZipEntry } from '@/dev/device/fileContent';
import {
  getDirectoryDigests,
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  matchesChecksums,
  NOTES,
  NOTES_STEM,
  readManifestFile,
} from '@/tests/support/backupChecks';
import { startStores, startStoresWithBackups } from '@/tests/support/startStores';

import {
  createEntries,
  createTextEntry,
  exportApps,
  importContent,
  importDocuments,
  listCacheFiles,
} from './archiveFlows';

const MULTI_ABI_APP = {
  ...NOTES,
  splitNames: ['config.armeabi_v7a', 'config.arm64_v8a', 'config.x86_64', 'config.de'],
};

function renameEntries(getName: (name: string, index: number) => string): ZipEntry[] {
  return createEntries(MAPS).map((entry, index) => ({
    ...entry,
    name: getName(entry.name, index),
  }));
}

it('restores an exported split backup on an empty device with identical checksums', async () => {
  const { file, device: sourceDevice } = await exportApps([MAPS]);
  const stores = await importDocuments(await startStores({}), [file]);
  await stores.restoreBackups([MAPS_STEM]);

  const { base, splits } = readManifestFile(sourceDevice, MAPS_STEM);
  const { packageGateway } = stores.services;
  const installedApks = await packageGateway.getAppApkFiles(MAPS.packageName);
  const installedDigests = await Promise.all(
    [installedApks.base, ...installedApks.splits].map(({ path }) => packageGateway.hashFile(path)),
  );
  expect(installedDigests.map(({ sha256 }) => sha256).sort()).toEqual(
    [base, ...splits].map(({ sha256 }) => sha256).sort(),
  );
  expect(stores.getPromptKinds()).toEqual(['IMPORTED_APP_RISK']);
});

describe('formats', () => {
  it('imports a single APK', async () => {
    const stores = await importContent(createApkContent(NOTES));

    expect(stores.getEntry(NOTES_STEM)).toMatchObject({ label: 'Notes', isImported: true });
    expect(matchesChecksums(stores.device, NOTES_STEM)).toBe(true);
  });

  it.each([
    ['the .apks layout', createApksContent(MAPS)],
    ['the .xapk layout', createXapkContent(MAPS)],
    ['the .apkm layout', createApkmContent(MAPS)],
    ['APKs without metadata', createZipContent(createEntries(MAPS))],
    ['uppercase names', createZipContent(renameEntries((name) => name.toUpperCase()))],
    ['APKs in a directory', createZipContent(renameEntries((name) => `Maps 1.0/apks/${name}`))],
    ['a base APK that is last', createZipContent(renameEntries((_, i) => `${i}.apk`).reverse())],
    ['equal file names', createZipContent(renameEntries((_, index) => `${index}/base.apk`))],
    ['path traversal in names', createZipContent(renameEntries((name) => `../../${name}`))],
    ['backslashes in names', createZipContent(renameEntries((name) => `..\\Maps\\${name}`))],
    [
      'macOS attribute entries',
      createZipContent([createTextEntry('__MACOSX/._base.apk'), ...createEntries(MAPS)]),
    ],
    [
      'malformed metadata',
      createZipContent([createTextEntry('manifest.json', '{'), ...createEntries(MAPS)]),
    ],
    [
      'metadata of another app',
      createZipContent([
        createTextEntry('manifest.json', '{"package_name":"org.bank","version_code":"9"}'),
        ...createEntries(MAPS),
      ]),
    ],
    [
      'a second copy of each split',
      createZipContent([...createEntries(MAPS), ...renameEntries((name) => `b/${name}`).slice(1)]),
    ],
  ])('imports and restores an archive with %s', async (_description, content) => {
    const stores = await importContent(content);
    await stores.restoreBackups([MAPS_STEM]);

    const { device } = stores;
    expect(device.getApp(MAPS.packageName)?.splitApkCount).toBe(3);
    expect(device.files.listFiles().map((path) => path.replace(/\/[^/]+$/, ''))).toEqual(
      ['apk', 'json', 'splits', 'splits', 'splits'].map((suffix) => `${MAPS_STEM}.${suffix}`),
    );
    expect(listCacheFiles(device)).toEqual([]);
  });

  it.each([
    ['alone', createApkContent(MAPS)],
    ['alone in an archive', createZipContent(createEntries(MAPS).slice(0, 1))],
  ])('marks a base APK that requires splits and comes %s', async (_description, content) => {
    const stores = await importContent(content);
    expect(stores.getStates()).toEqual({ [MAPS_STEM]: 'BASE_ONLY' });
  });
});

describe('CPU splits', () => {
  it.each([
    [['arm64-v8a', 'armeabi-v7a'], 'split_config.arm64_v8a.apk'],
    [['armeabi-v7a', 'armeabi'], 'split_config.armeabi_v7a.apk'],
    [['x86_64', 'x86', 'arm64-v8a'], 'split_config.x86_64.apk'],
  ])('keeps only the preferred one of %j', async (supportedAbis, expectedFileName) => {
    const { device } = await importContent(createApkmContent(MULTI_ABI_APP), { supportedAbis });
    expect(readManifestFile(device, NOTES_STEM).splits.map(({ fileName }) => fileName)).toEqual([
      expectedFileName,
      'split_config.de.apk',
    ]);
  });

  it('warns at restore when the archive has none for this device', async () => {
    const content = createXapkContent(MULTI_ABI_APP);
    const stores = await importContent(content, { supportedAbis: ['riscv64'] });
    await stores.restoreBackups([NOTES_STEM]);
    expect(stores.prompts.at(-1)?.details).toMatchObject({ warnings: ['INSTALL_ABI_MISMATCH'] });
  });
});

describe('game data', () => {
  const content = createXapkContent(NOTES, { gameDataBytes: 50_000_000 });

  it('is left out after the warning is confirmed', async () => {
    const stores = await importContent(content);
    expect(stores.getPromptKinds()).toEqual(['IMPORT_GAME_DATA_WARNING']);
    expect(stores.device.files.listFiles()).toEqual([`${NOTES_STEM}.apk`, `${NOTES_STEM}.json`]);
  });

  it('extracts nothing when the warning is dismissed', async () => {
    const stores = await startStores({});
    stores.answers.IMPORT_GAME_DATA_WARNING = null;
    await importDocuments(stores, [{ name: 'game.xapk', content }]);

    expect(stores.getOutcomes()).toEqual(['DECLINED']);
    expect([stores.countCalls('extractZipEntry'), listCacheFiles(stores.device)]).toEqual([0, []]);
  });
});

describe('existing backups', () => {
  const mapsDocument = { name: 'maps.xapk', content: createXapkContent(MAPS) };

  it('skips identical checksums under other entry names', async () => {
    const stores = await startStoresWithBackups({ apps: [MAPS] });
    const previousDigests = getDirectoryDigests(stores.device);
    await importDocuments(stores, [mapsDocument]);

    expect(stores.getOutcomes()).toEqual(['ALREADY_SAVED']);
    expect(getDirectoryDigests(stores.device)).toEqual(previousDigests);
  });

  it('skips an APK that is in the backup directory without a manifest', async () => {
    const stores = await startStores({});
    const content = createApkContent(NOTES);
    stores.device.files.putFile('My notes.apk', content);
    await importDocuments(stores, [{ name: 'My notes.apk', content }]);

    expect(stores.getOutcomes()).toEqual(['ALREADY_SAVED']);
  });

  it('saves another build of the same version under the next stem', async () => {
    const stores = await startStoresWithBackups({ apps: [NOTES] });
    const previousDigests = getDirectoryDigests(stores.device);
    const content = createApkContent({ ...NOTES, buildId: 'other' });
    await importDocuments(stores, [{ name: 'notes.apk', content }]);

    expect(getDirectoryDigests(stores.device)).toMatchObject(previousDigests);
    expect(stores.getEntry(`${NOTES_STEM}~2`).isImported).toBe(true);
  });

  it('does not count a damaged backup as already saved', async () => {
    const stores = await startStoresWithBackups({ apps: [MAPS] });
    stores.device.files.corruptFile(MAPS_SPLIT_PATH);
    await importDocuments(stores, [mapsDocument]);

    expect(stores.getStates()).toEqual({ [MAPS_STEM]: 'DAMAGED', [`${MAPS_STEM}~2`]: 'SAVED' });
  });
});

describe('picked files', () => {
  const notesDocument = { name: 'NOTES.ZIP', content: createApkContent(NOTES) };

  it('imports several in one job, past a failure and a duplicate', async () => {
    const stores = await importDocuments(await startStores({}), [
      notesDocument,
      createTextEntry('list.apk', 'Milk'),
      { name: 'maps.apk', content: createApksContent(MAPS) },
      notesDocument,
    ]);
    expect(stores.getOutcomes()).toEqual([
      'SUCCEEDED',
      'ZIP_INVALID',
      'SUCCEEDED',
      'ALREADY_SAVED',
    ]);
  });

  it.each([null, 0, 10])('imports one whose reported size is %s', async (reportedSizeBytes) => {
    const stores = await startStores({});
    await importDocuments(stores, [{ ...notesDocument, reportedSizeBytes }]);
    expect(stores.getEntry(NOTES_STEM).fileSizeBytes).toBe(10_000_000);
  });

  it('reports extraction as the second half of the progress', async () => {
    const stores = await startStores({});
    const hold = stores.device.faults.holdCall({ name: 'copyFile', phase: 'DURING' });
    void importDocuments(stores, [notesDocument]);
    await hold.reached;

    const { progress } = stores.jobStore.getState();
    expect(progress).toEqual({ step: 'EXTRACTING', completedBytes: 7_500_000 });
  });

  it('starts no job when the picker is dismissed', async () => {
    const stores = await importContent(notesDocument.content, { promptPolicy: 'DISMISS' });
    expect([stores.jobStore.getState().job, stores.notices]).toEqual([null, []]);
  });

  it('asks for storage access before it opens the picker', async () => {
    const stores = await importContent(notesDocument.content, { hasStorageAccess: false });
    expect(stores.getSystemPromptKinds()).toEqual(['STORAGE_ACCESS', 'DOCUMENT_PICKER']);
    expect(stores.getOutcomes()).toEqual(['SUCCEEDED']);
  });
});
