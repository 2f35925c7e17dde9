import { createApkContent, createApkSet } from '@/dev/device/apkContent';
import { createApksContent } from '@/dev/device/archiveContent';
import {
  corruptContent,
  createGarbageContent,
  createTextContent,
  createZipContent,
  truncateContent,
  type FileContent,
  type ZipEntry,
} from '@/dev/device/fileContent';
import { MAPS, NOTES } from '@/tests/support/backupChecks';
import { startStores, type StartedStores } from '@/tests/support/startStores';
import type { ErrorCode } from '@/types/errors';

import {
  createEntries,
  createTextEntry,
  importContent,
  importDocuments,
  listCacheFiles,
} from './archiveFlows';

const MAPS_ENTRIES = createEntries(MAPS);
const OVERSIZED_METADATA = createTextEntry('info.json', ' '.repeat(1_000_001));

function addEntries(...entries: ZipEntry[]): FileContent {
  return createZipContent([...entries, ...MAPS_ENTRIES]);
}

function createPaddedArchive(entryCount: number): FileContent {
  const length = entryCount - MAPS_ENTRIES.length;
  return addEntries(...Array.from({ length }, (_, index) => createTextEntry(`${index}.txt`)));
}

function createFutureArchive(metadata: ZipEntry): FileContent {
  return createZipContent([metadata, ...createEntries({ ...MAPS, minSdkVersion: 40 })]);
}

function expectRefusal(stores: StartedStores, errorCode: ErrorCode) {
  expect(stores.getOutcomes()).toEqual([errorCode]);
  expect([...stores.device.files.listFiles(), ...listCacheFiles(stores.device)]).toEqual([]);
  expect(stores.getStates()).toEqual({});
}

it.each<[string, ErrorCode, FileContent]>([
  ['a file that is not a ZIP archive', 'ZIP_INVALID', createGarbageContent(5_000)],
  ['an empty file', 'ZIP_INVALID', createTextContent('')],
  ['a truncated archive', 'ZIP_TRUNCATED', truncateContent(createApksContent(MAPS))],
  ['a truncated APK', 'ZIP_TRUNCATED', truncateContent(createApkContent(NOTES))],
  ['an encrypted archive', 'ZIP_ENCRYPTED', createZipContent(MAPS_ENTRIES, { isEncrypted: true })],
  ['an entry with a wrong CRC', 'ZIP_ENTRY_CORRUPT', corruptContent(createApksContent(MAPS))],
  ['a split that is not an APK', 'ZIP_ENTRY_CORRUPT', addEntries(createTextEntry('a.apk', 'a'))],
  ['two entries with one name', 'ZIP_ENTRY_CORRUPT', addEntries(...createEntries(NOTES))],
  ['a bundletool archive', 'IMPORT_BUNDLETOOL_ARCHIVE', addEntries(createTextEntry('toc.pb'))],
  ['an app bundle', 'IMPORT_APP_BUNDLE', createZipContent([createTextEntry('BundleConfig.pb')])],
  ['an archive without APKs', 'IMPORT_NO_BASE_APK', createZipContent([createTextEntry('a.txt')])],
  ['splits without a base APK', 'IMPORT_NO_BASE_APK', createZipContent(MAPS_ENTRIES.slice(1))],
  ...createApkSet(MAPS)
    .splits.slice(0, 1)
    .map((split): [string, ErrorCode, FileContent] => ['a split APK', 'IMPORT_NO_BASE_APK', split]),
  [
    'several base APKs',
    'IMPORT_MULTIPLE_BASE_APKS',
    addEntries({ name: 'split_config.de.apk', content: createApkContent(NOTES) }),
  ],
  ['2,001 entries', 'ZIP_TOO_MANY_ENTRIES', createPaddedArchive(2_001)],
  ['metadata over 1 MB', 'IMPORT_METADATA_TOO_LARGE', addEntries(OVERSIZED_METADATA)],
  [
    'metadata over 1 MB that declares less',
    'IMPORT_METADATA_TOO_LARGE',
    addEntries({ ...OVERSIZED_METADATA, declaredSizeBytes: 10 }),
  ],
  [
    'an app for a newer Android, declared as a number',
    'INSTALL_MIN_SDK_TOO_NEW',
    createFutureArchive(createTextEntry('meta.sai_v2.json', '{"min_sdk":40}')),
  ],
  [
    'an app for a newer Android, declared as a string',
    'INSTALL_MIN_SDK_TOO_NEW',
    createFutureArchive(createTextEntry('manifest.json', '{"min_sdk_version":"40"}')),
  ],
])('refuses %s with %s and leaves nothing behind', async (_description, errorCode, content) => {
  expectRefusal(await importContent(content), errorCode);
});

it('accepts exactly 2,000 entries', async () => {
  const stores = await importContent(createPaddedArchive(2_000));
  expect(stores.getOutcomes()).toEqual(['SUCCEEDED']);
});

it('refuses a base APK whose signature Android cannot verify', async () => {
  const stores = await importContent(corruptContent(createApkContent(NOTES)));

  expectRefusal(stores, 'APK_UNREADABLE');
});

describe('free space', () => {
  const compressedEntries = MAPS_ENTRIES.map((entry) => ({ ...entry, compressedSizeBytes: 1_000 }));

  it('states the required space before any copy', async () => {
    const stores = await importContent(createApkContent(NOTES), { freeSpaceBytes: 21_999_999 });

    expect(stores.notices).toMatchObject([{ kind: 'INSUFFICIENT_SPACE', requiredBytes: 22e6 }]);
    expect(stores.countCalls('copyDocument')).toBe(0);
  });

  it('imports with exactly the stated space', async () => {
    const stores = await importContent(createApkContent(NOTES), { freeSpaceBytes: 22_000_000 });
    expect(stores.getOutcomes()).toEqual(['SUCCEEDED']);
  });

  it('stops copying a file of unknown size that does not fit', async () => {
    const stores = await startStores({ freeSpaceBytes: 5_000_000 });
    const content = createApkContent(NOTES);
    await importDocuments(stores, [{ name: 'notes.apk', content, reportedSizeBytes: null }]);

    expectRefusal(stores, 'STORAGE_FULL');
  });

  it('extracts nothing when the declared sizes do not fit', async () => {
    const content = createZipContent(compressedEntries);
    const stores = await importContent(content, { freeSpaceBytes: 9_000_000 });

    expectRefusal(stores, 'STORAGE_FULL');
    expect(stores.countCalls('extractZipEntry')).toBe(0);
  });

  it('counts bytes across entries that declare less, and never fills the disk', async () => {
    const entries = compressedEntries.map((entry) => ({ ...entry, declaredSizeBytes: 1_000 }));
    const stores = await startStores({ freeSpaceBytes: 9_000_000 });
    const { device } = stores;
    const freeSpaceSamples: number[] = [];
    device.subscribe(() => freeSpaceSamples.push(device.getSettings().freeSpaceBytes));
    await importDocuments(stores, [{ name: 'maps.apks', content: createZipContent(entries) }]);

    expectRefusal(stores, 'STORAGE_FULL');
    expect(Math.min(...freeSpaceSamples)).toBeGreaterThan(800_000);
  });
});
