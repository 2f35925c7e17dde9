import { createApkContent } from '@/dev/device/apkContent';
import { createApksContent } from '@/dev/device/archiveContent';
import { STREAMING_CALL_NAMES, type FaultPoint } from '@/dev/device/faults';
import { createZipContent } from '@/dev/device/fileContent';
import type { FakeDocument } from '@/dev/device/prompts';
import {
  CLOCK,
  getDirectoryDigests,
  getSavedStems,
  MAPS,
  matchesChecksums,
  NOTES,
} from '@/tests/support/backupChecks';
import { startStoresOn, startStoresWithBackups } from '@/tests/support/startStores';

import { createEntries, exportApps, importDocuments, listCacheFiles } from './archiveFlows';

// The existing backup has the stem that an import of NOTES would take.
const CONFIG = { apps: [{ ...NOTES, buildId: 'installed' }] };

const DOCUMENT_FACTORIES: [string, () => Promise<FakeDocument>][] = [
  ['an APK', async () => ({ name: 'notes.apk', content: createApkContent(NOTES) })],
  ['an .apks file', async () => ({ name: 'maps.apks', content: createApksContent(MAPS) })],
  ['a multi-backup archive', async () => (await exportApps([NOTES, CLOCK])).file],
  [
    'a refused archive',
    async () => ({ name: 'splits.zip', content: createZipContent(createEntries(MAPS).slice(1)) }),
  ],
];

/** Every phase of every gateway call of an undisturbed import, and the files that it leaves. */
async function traceImport(file: FakeDocument) {
  const { device } = await importDocuments(await startStoresWithBackups(CONFIG), [file]);
  const points = device.calls.flatMap(({ name }, index): FaultPoint[] => [
    { occurrence: index + 1, phase: 'BEFORE' },
    ...(STREAMING_CALL_NAMES.includes(name)
      ? [{ occurrence: index + 1, phase: 'DURING' } as const]
      : []),
    { occurrence: index + 1, phase: 'AFTER' },
  ]);
  return { points, expectedPaths: device.files.listFiles() };
}

describe.each(DOCUMENT_FACTORIES)('importing %s', (_description, createDocument) => {
  it.each(['process death', 'an error'])(
    'leaves only whole backups after %s at any gateway call, and can be repeated',
    async (faultKind) => {
      const file = await createDocument();
      const { points, expectedPaths } = await traceImport(file);
      expect(points.length).toBeGreaterThan(20);

      for (const point of points) {
        const interruptedStores = await startStoresWithBackups(CONFIG);
        const { device } = interruptedStores;
        const previousDigests = getDirectoryDigests(device);
        if (faultKind === 'an error') {
          device.faults.failCall(point, 'STORAGE_UNAVAILABLE');
          await importDocuments(interruptedStores, [file]);
        } else {
          const processDeath = device.faults.killAtCall(point);
          void importDocuments(interruptedStores, [file]);
          await processDeath;
        }
        device.faults.clear();

        const stores = await startStoresOn(device);
        const intactStems = getSavedStems(stores).filter((stem) => matchesChecksums(device, stem));
        const unexpectedPaths = [...device.files.listFiles(), ...listCacheFiles(device)].filter(
          (path) => !intactStems.some((stem) => path.startsWith(`${stem}.`)),
        );
        expect({ point, unexpectedPaths }).toEqual({ point, unexpectedPaths: [] });
        expect(getDirectoryDigests(device)).toMatchObject(previousDigests);

        await importDocuments(stores, [file]);
        expect({ point, paths: device.files.listFiles() }).toEqual({ point, paths: expectedPaths });
      }
    },
    60_000,
  );
});
