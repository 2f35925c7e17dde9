import { createApksContent } from '@/dev/device/archiveContent';
import {
  corruptContent,
  createGarbageContent,
  createZipContent,
  truncateContent,
} from '@/dev/device/fileContent';
import { BACKUP_DIRECTORY, CACHE_DIRECTORY } from '@/dev/device/paths';

import { APK_PATH, APP, createTestDevice } from './createTestDevice';

describe('shared storage', () => {
  it('treats names that differ in letter case as one file and keeps the first spelling', async () => {
    const { device, gateway } = createTestDevice();
    await gateway.writeTextFile(`${BACKUP_DIRECTORY}/Notes/A.json`, 'first');
    await gateway.writeTextFile(`${BACKUP_DIRECTORY}/notes/a.JSON`, 'second');
    expect(device.files.listFiles()).toEqual(['Notes/A.json']);
    expect(device.files.readText('NOTES/a.json')).toBe('second');
  });

  it.each([...'"*:<>?\\|\n'])('rejects a name that contains %j', async (character) => {
    const { gateway } = createTestDevice();
    const write = gateway.writeTextFile(`${BACKUP_DIRECTORY}/a${character}b`, '');
    await expect(write).rejects.toMatchObject({ code: 'STORAGE_UNAVAILABLE' });
  });

  it('denies listing, reading and writing without storage access', async () => {
    const { gateway, putApks } = createTestDevice({ hasStorageAccess: false });
    putApks();
    const results = await Promise.allSettled([
      gateway.listBackupFiles(),
      gateway.hashFile(APK_PATH),
      gateway.deleteFile(APK_PATH),
      gateway.copyBaseApk(APP.packageName, APK_PATH),
    ]);
    expect(results).toMatchObject(Array(4).fill({ reason: { code: 'STORAGE_DENIED' } }));
  });

  it('refuses to delete the backup directory itself', async () => {
    const deletion = createTestDevice().gateway.deleteDirectory(BACKUP_DIRECTORY);
    await expect(deletion).rejects.toMatchObject({ code: 'STORAGE_DENIED' });
  });

  it('cannot move a file out of the cache', async () => {
    const { device, gateway } = createTestDevice();
    device.files.putFile(`${CACHE_DIRECTORY}/a`, 'text');
    const move = gateway.moveFile(`${CACHE_DIRECTORY}/a`, APK_PATH);
    await expect(move).rejects.toMatchObject({ code: 'STORAGE_UNAVAILABLE' });
  });

  it('consumes space for a copy, none for a move, and returns it on deletion', async () => {
    const { gateway } = createTestDevice({ freeSpaceBytes: 1_000 });
    await gateway.copyBaseApk(APP.packageName, APK_PATH);
    await gateway.moveFile(APK_PATH, `${BACKUP_DIRECTORY}/moved/app.apk`);
    expect(await gateway.getFreeSpaceBytes()).toBe(0);
    await gateway.deleteDirectory(`${BACKUP_DIRECTORY}/moved`);
    expect(await gateway.getFreeSpaceBytes()).toBe(1_000);
  });

  it('leaves a partial file when the disk fills during a copy', async () => {
    const { gateway } = createTestDevice({ freeSpaceBytes: 700 });
    const copy = gateway.copyBaseApk(APP.packageName, APK_PATH);
    await expect(copy).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    expect(await gateway.getFileInfo(APK_PATH)).toMatchObject({ sizeBytes: 700 });
  });

  it('changes the digest but not the size or date of a corrupted file', async () => {
    const { device, gateway } = createTestDevice();
    const { sha256 } = await gateway.copyBaseApk(APP.packageName, APK_PATH);
    const fileInfo = await gateway.getFileInfo(APK_PATH);
    device.files.corruptFile(APK_PATH);
    expect(sha256).toMatch(/^[0-9a-f]{64}$/);
    expect((await gateway.hashFile(APK_PATH)).sha256).not.toBe(sha256);
    expect(await gateway.getFileInfo(APK_PATH)).toEqual(fileInfo);
  });
});

describe('archives', () => {
  const ARCHIVE_PATH = `${CACHE_DIRECTORY}/archive`;
  const archive = createApksContent({ ...APP, sizeBytes: 1_000_000 });

  it.each([
    ['ZIP_INVALID', createGarbageContent(100)],
    ['ZIP_TRUNCATED', truncateContent(archive)],
    ['ZIP_ENCRYPTED', createZipContent([], { isEncrypted: true })],
    ['ZIP_ENTRY_CORRUPT', corruptContent(archive)],
  ])('reports %s on extraction', async (code, content) => {
    const { device, gateway } = createTestDevice();
    device.files.putFile(ARCHIVE_PATH, content);
    const extraction = gateway.extractZipEntry(ARCHIVE_PATH, 'base.apk', APK_PATH, Infinity);
    await expect(extraction).rejects.toMatchObject({ code });
  });

  it('applies maxBytes to the true size of an entry that declares a smaller one', async () => {
    const { device, gateway } = createTestDevice();
    const entry = { name: 'a', content: createGarbageContent(5_000), declaredSizeBytes: 10 };
    device.files.putFile(ARCHIVE_PATH, createZipContent([entry]));
    expect(await gateway.listZipEntries(ARCHIVE_PATH, 1)).toEqual([{ name: 'a', sizeBytes: 10 }]);
    const extraction = gateway.extractZipEntry(ARCHIVE_PATH, 'a', APK_PATH, 100);
    await expect(extraction).rejects.toMatchObject({ code: 'SIZE_LIMIT_EXCEEDED' });
  });

  it('keeps a digest through a ZIP that is shared and picked on another device', async () => {
    const sender = createTestDevice();
    const expectedDigest = await sender.gateway.copyBaseApk(APP.packageName, APK_PATH);
    await sender.gateway.writeZip(ARCHIVE_PATH, [{ name: 'base.apk', sourcePath: APK_PATH }]);
    await sender.systemUi.shareFile(ARCHIVE_PATH, 'application/zip');

    const { device, gateway, systemUi } = createTestDevice({ apps: [] });
    device.selectDocuments(sender.device.sharedFiles);
    const [picked] = await systemUi.pickDocuments();
    await gateway.copyDocument(picked!.uri, ARCHIVE_PATH, Infinity);
    const digest = await gateway.extractZipEntry(ARCHIVE_PATH, 'base.apk', APK_PATH, Infinity);
    expect(digest).toEqual(expectedDigest);
  });
});
