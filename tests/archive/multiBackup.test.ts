import { createApkContent } from '@/dev/device/apkContent';
import type { FakeDeviceConfig } from '@/dev/device/createFakeDevice';
import { createTextContent, createZipContent } from '@/dev/device/fileContent';
import type { FakeDocument } from '@/dev/device/prompts';
import {
  CLOCK,
  CLOCK_STEM,
  createApps,
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
  readManifestFile,
} from '@/tests/support/backupChecks';
import { startStores, startStoresWithBackups } from '@/tests/support/startStores';

import {
  createTextEntry,
  exportApps,
  getSharedFile,
  getZipEntries,
  importDocuments,
  listCacheFiles,
  readJsonEntry,
  replaceEntry,
} from './archiveFlows';

const APPS = [NOTES, MAPS, CLOCK];
const STEMS = [NOTES_STEM, MAPS_STEM, CLOCK_STEM];
const MARKER_NAME = 'sparekeep-archive.json';

async function importFile(file: FakeDocument, config: FakeDeviceConfig = {}) {
  return importDocuments(await startStores(config), [file]);
}

function createMarker(formatVersion: number, stems: string[]) {
  return createTextContent(JSON.stringify({ formatVersion, stems }));
}

describe('sharing several backups', () => {
  it('packs a marker and the files as they are in the backup directory', async () => {
    const { file, device } = await exportApps(APPS);
    const [, ...backupEntries] = getZipEntries(file);

    expect(file.name).toMatch(/^sparekeep-backups-\d{4}-\d\d-\d\d\.zip$/);
    expect(readJsonEntry(file, MARKER_NAME)).toEqual({ formatVersion: 1, stems: STEMS });
    expect(backupEntries.map(({ name }) => name).sort()).toEqual(device.files.listFiles());
  });

  it('names damaged and missing backups, and packs the rest after confirmation', async () => {
    const { device, archiveActions, prompts } = await startStoresWithBackups({ apps: APPS });
    device.files.corruptFile(MAPS_SPLIT_PATH);
    device.files.deletePath(`${CLOCK_STEM}.apk`);
    await archiveActions.shareBackups(STEMS);

    expect(prompts).toMatchObject([{ details: { labels: ['Maps', 'Clock'], usableCount: 1 } }]);
    expect(readJsonEntry(getSharedFile(device), MARKER_NAME).stems).toEqual([NOTES_STEM]);
  });

  it('shares nothing when the user declines to omit a damaged backup', async () => {
    const { device, archiveActions, answers } = await startStoresWithBackups({ apps: APPS });
    device.files.corruptFile(MAPS_SPLIT_PATH);
    answers.SHARE_UNUSABLE_BACKUPS = null;
    await archiveActions.shareBackups(STEMS);

    expect(device.sharedFiles).toEqual([]);
  });

  it('warns about the base-only backups among them', async () => {
    const stores = await startStoresWithBackups({ apps: [NOTES] });
    stores.device.files.putFile('maps.apk', createApkContent(MAPS));
    await stores.archiveActions.shareBackups([NOTES_STEM, 'maps']);

    expect(stores.prompts).toMatchObject([
      { kind: 'SHARE_BASE_ONLY_WARNING', details: { labels: ['Maps'] } },
    ]);
  });

  it('refuses 101 backups before it reads any', async () => {
    const stores = await startStoresWithBackups({ apps: [NOTES] });
    await stores.archiveActions.shareBackups(createApps(101).map((app) => `${app.packageName}_1`));

    expect(stores.notices).toEqual([{ kind: 'ERROR', errorCode: 'ARCHIVE_TOO_MANY_BACKUPS' }]);
    expect(stores.device.calls).toEqual([]);
  });
});

describe('importing a multi-backup archive', () => {
  it('gives the files and manifests of unzipping it, marked as imported', async () => {
    const { file, device: sourceDevice } = await exportApps(APPS);
    const { device } = await importFile(file);

    expect(device.files.listFiles()).toEqual(sourceDevice.files.listFiles());
    expect(STEMS.map((stem) => readManifestFile(device, stem))).toEqual(
      STEMS.map((stem) => ({ ...readManifestFile(sourceDevice, stem), origin: 'IMPORT' })),
    );
    expect(listCacheFiles(device)).toEqual([]);
  });

  it('reports each backup by its label, between the other picked files', async () => {
    const { file } = await exportApps([NOTES, MAPS]);
    const apk = { name: 'clock.apk', content: createApkContent(CLOCK) };
    const stores = await importDocuments(await startStoresWithBackups({ apps: [MAPS] }), [
      file,
      apk,
    ]);

    expect(stores.getJob().items.map(({ label }) => label)).toEqual(['Notes', 'Maps', 'clock.apk']);
    expect(stores.getOutcomes()).toEqual(['SUCCEEDED', 'ALREADY_SAVED', 'SUCCEEDED']);
  });

  it('imports 100 backups', async () => {
    const stores = await importFile((await exportApps(createApps(100))).file);
    expect(stores.getOutcomes()).toEqual(Array(100).fill('SUCCEEDED'));
  });

  it.each([
    ['a changed base APK', `${MAPS_STEM}.apk`, createApkContent({ ...MAPS, buildId: 'other' })],
    ['a changed split', MAPS_SPLIT_PATH, createTextContent('other')],
    ['a missing base APK', `${MAPS_STEM}.apk`, null],
    ['a missing split', MAPS_SPLIT_PATH, null],
    ['a malformed manifest', `${MAPS_STEM}.json`, createTextContent('{')],
  ])('fails only the backup with %s', async (_description, entryName, content) => {
    const { file } = await exportApps(APPS);
    const stores = await importFile(replaceEntry(file, entryName, content));

    expect(stores.getOutcomes()).toEqual(['SUCCEEDED', 'BACKUP_DAMAGED', 'SUCCEEDED']);
    expect(stores.device.files.listFiles()).toHaveLength(4);
  });

  it('fails a backup whose manifest names another package than its base APK', async () => {
    const { file } = await exportApps([NOTES, CLOCK]);
    const manifest = { ...readJsonEntry(file, `${NOTES_STEM}.json`), packageName: 'org.bank' };
    const content = createTextContent(JSON.stringify(manifest));
    const stores = await importFile(replaceEntry(file, `${NOTES_STEM}.json`, content));

    expect(stores.getOutcomes()).toEqual(['BACKUP_DAMAGED', 'SUCCEEDED']);
  });

  it('imports a backup that was shared without a manifest', async () => {
    const { file } = await exportApps([NOTES, MAPS]);
    const stores = await importFile(replaceEntry(file, `${MAPS_STEM}.json`, null));
    expect(stores.getEntry(MAPS_STEM)).toMatchObject({ hasManifest: true, splitApkCount: 3 });
  });

  it('keeps a backup that needs a newer Android, from its manifest', async () => {
    const { file } = await exportApps([{ ...NOTES, minSdkVersion: 34 }, CLOCK]);
    const stores = await importFile(file, { sdkVersion: 30 });
    expect(stores.getEntry(NOTES_STEM)).toMatchObject({ label: 'Notes', state: 'INCOMPATIBLE' });
  });

  it('reads an archive that was packed again inside a directory on macOS', async () => {
    const { file } = await exportApps(APPS);
    const entries = getZipEntries(file).flatMap(({ name, content }) => [
      createTextEntry(`__MACOSX/Backups/._${name.split('/').at(-1)}`),
      { name: `Backups/${name}`, content },
    ]);
    const stores = await importFile({ name: 'Backups.zip', content: createZipContent(entries) });

    expect(stores.getOutcomes()).toEqual(['SUCCEEDED', 'SUCCEEDED', 'SUCCEEDED']);
  });

  it('applies the entry limit to each backup', async () => {
    const { file } = await exportApps([NOTES, MAPS]);
    const extraEntries = Array.from({ length: 2_000 }, (_, index) =>
      createTextEntry(`${MAPS_STEM}.splits/${index}.apk`),
    );
    const content = createZipContent([...getZipEntries(file), ...extraEntries]);
    const stores = await importFile({ ...file, content });

    expect(stores.getOutcomes()).toEqual(['SUCCEEDED', 'ZIP_TOO_MANY_ENTRIES']);
  });

  it.each([
    ['IMPORT_UNKNOWN_ARCHIVE_FORMAT', createMarker(2, STEMS)],
    ['ARCHIVE_TOO_MANY_BACKUPS', createMarker(1, [...Array(101).keys()].map(String))],
  ])('refuses the whole archive with %s', async (errorCode, marker) => {
    const { file } = await exportApps(APPS);
    const stores = await importFile(replaceEntry(file, MARKER_NAME, marker));

    expect(stores.getOutcomes()).toEqual([errorCode]);
    expect(stores.device.files.listFiles()).toEqual([]);
  });

  it('stops between backups after Cancel and deletes its copy of the archive', async () => {
    const { file } = await exportApps(APPS);
    const stores = await startStores({});
    void stores.device.faults.runAtCall({ name: 'extractZipEntry' }, stores.cancelJob);
    await importDocuments(stores, [file]);

    expect(stores.getOutcomes()).toEqual(['SUCCEEDED', 'CANCELLED', 'CANCELLED']);
    expect(listCacheFiles(stores.device)).toEqual([]);
  });

  it('imports the failed backup on Retry and duplicates no other', async () => {
    const { file } = await exportApps([NOTES, MAPS]);
    const stores = await startStores({});
    stores.device.faults.failCall({ name: 'extractZipEntry' }, 'STORAGE_UNAVAILABLE');
    await importDocuments(stores, [file]);
    await stores.retryFailedItems();

    expect(stores.getOutcomes()).toEqual(['SUCCEEDED', 'ALREADY_SAVED']);
  });
});
