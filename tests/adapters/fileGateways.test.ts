import { Directory, File } from 'expo-file-system';

import { packageGateway } from '@/adapters/packageGateway';

import {
  createNativeError,
  emitNativeEvent,
  getListenerCount,
  nativeModule,
  resetNativeModule,
} from '../support/nativeModuleMock';

jest.mock('@/modules/package-gateway', () => jest.requireActual('../support/nativeModuleMock'));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Directory: jest.fn() }));

const DIGEST = { sizeBytes: 9, sha256: 'ab' };

function mockEntry(EntryClass: typeof File | typeof Directory, exists: boolean) {
  const entry = { exists, size: 2 ** 32, lastModified: 1_700_000_000_000, delete: jest.fn() };
  (EntryClass as unknown as jest.Mock).mockReset().mockReturnValue(entry);
  return entry;
}

beforeEach(resetNativeModule);

describe('getFileInfo', () => {
  it.each([
    ['/Sparekeep/My App.apk', 'file:///Sparekeep/My%20App.apk'],
    ['/Sparekeep/100%25.apk', 'file:///Sparekeep/100%2525.apk'],
    ['/Sparekeep/C# [1]?.apk', 'file:///Sparekeep/C%23%20%5B1%5D%3F.apk'],
    ['/Sparekeep/时钟.apk', 'file:///Sparekeep/%E6%97%B6%E9%92%9F.apk'],
  ])('reads %s through its URI', async (path, expectedUri) => {
    mockEntry(File, true);
    expect(await packageGateway.getFileInfo(path)).toEqual({
      sizeBytes: 2 ** 32,
      modifiedAtMs: 1_700_000_000_000,
    });
    expect(File).toHaveBeenCalledWith(expectedUri);
  });

  it('returns null for a missing file', async () => {
    mockEntry(File, false);
    expect(await packageGateway.getFileInfo('/Sparekeep/a.apk')).toBeNull();
  });

  it('does not report a file as missing without storage access', async () => {
    mockEntry(File, false);
    nativeModule.checkReadAccess.mockRejectedValue(createNativeError('STORAGE_DENIED'));
    await expect(packageGateway.getFileInfo('/Sparekeep/a.apk')).rejects.toMatchObject({
      code: 'STORAGE_DENIED',
    });
  });
});

describe.each([
  ['deleteFile', File],
  ['deleteDirectory', Directory],
] as const)('%s', (callName, EntryClass) => {
  it('deletes an existing entry', async () => {
    const entry = mockEntry(EntryClass, true);
    await packageGateway[callName]('/Sparekeep/a#1');
    expect(EntryClass).toHaveBeenCalledWith('file:///Sparekeep/a%231');
    expect(entry.delete).toHaveBeenCalledTimes(1);
  });

  it('treats a missing entry as deleted', async () => {
    const entry = mockEntry(EntryClass, false);
    await packageGateway[callName]('/Sparekeep/a');
    expect(entry.delete).not.toHaveBeenCalled();
  });

  it('deletes nothing at a path that the native check refuses', async () => {
    const entry = mockEntry(EntryClass, true);
    nativeModule.checkWriteAccess.mockRejectedValue(createNativeError('STORAGE_DENIED'));
    await expect(packageGateway[callName]('/DCIM')).rejects.toMatchObject({
      code: 'STORAGE_DENIED',
    });
    expect(entry.delete).not.toHaveBeenCalled();
  });

  it('reports a failed deletion', async () => {
    mockEntry(EntryClass, true).delete.mockImplementation(() => {
      throw createNativeError('ERR_UNABLE_TO_DELETE');
    });
    await expect(packageGateway[callName]('/Sparekeep/a')).rejects.toMatchObject({
      code: 'STORAGE_UNAVAILABLE',
    });
  });
});

describe('native file calls', () => {
  it('copy the base APK from its current path', async () => {
    nativeModule.getPackageApks.mockResolvedValue({
      base: { path: '/data/app/~~x==/base.apk', sizeBytes: 9 },
      splits: null,
      versionCode: 1,
      updatedAtMs: 0,
      signerDigests: [],
    });
    nativeModule.copyFile.mockResolvedValue(DIGEST);
    expect(await packageGateway.copyBaseApk('org.example.app', '/b c.apk')).toEqual(DIGEST);
    expect(nativeModule.copyFile).toHaveBeenCalledWith(
      '/data/app/~~x==/base.apk',
      '/b c.apk',
      expect.any(Number),
    );
  });

  // Expo rejects a call with more arguments than the Kotlin function declares.
  it('receive an operation ID in place of the progress listener', async () => {
    const entries = [{ name: 'meta.json', text: '{}' }];
    await packageGateway.copyDocument('content://a', '/b', 5, jest.fn());
    await packageGateway.extractZipEntry('/a', 'entry', '/b', 5, jest.fn());
    await packageGateway.writeZip('/b', entries, jest.fn());
    const operationId = expect.any(Number);
    expect(nativeModule.copyDocument).toHaveBeenCalledWith('content://a', '/b', 5, operationId);
    expect(nativeModule.extractZipEntry).toHaveBeenCalledWith('/a', 'entry', '/b', 5, operationId);
    expect(nativeModule.writeZip).toHaveBeenCalledWith('/b', entries, operationId);
  });

  it('deliver progress only to the call that it belongs to', async () => {
    nativeModule.hashFile.mockImplementation(async (path, operationId) => {
      await Promise.resolve();
      emitNativeEvent('onProgress', { operationId, completedBytes: path.length });
      return DIGEST;
    });
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    await Promise.all([
      packageGateway.hashFile('/a', firstListener),
      packageGateway.hashFile('/abc', secondListener),
    ]);
    expect([firstListener.mock.calls, secondListener.mock.calls]).toEqual([[[2]], [[4]]]);
  });

  it('remove the progress listener after a failure', async () => {
    nativeModule.copyFile.mockRejectedValue(createNativeError('STORAGE_FULL'));
    await expect(packageGateway.copyFile('/a', '/b', jest.fn())).rejects.toMatchObject({
      code: 'STORAGE_FULL',
    });
    expect(getListenerCount('onProgress')).toBe(0);
  });
});
