import { getDocumentAsync } from 'expo-document-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Appearance } from 'react-native';

import { systemUi } from '@/adapters/systemUi';

import { createNativeError, resetNativeModule, setAppState } from '../support/nativeModuleMock';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.reject(new Error('No activity'))),
}));

beforeEach(resetNativeModule);

describe('shareFile', () => {
  it('shares an encoded file URI with its MIME type', async () => {
    await systemUi.shareFile('/Sparekeep/Часы #2.apk', 'application/zip');
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///Sparekeep/%D0%A7%D0%B0%D1%81%D1%8B%20%232.apk',
      { mimeType: 'application/zip' },
    );
  });

  it('rejects with SHARE_FAILED while a share sheet is open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(createNativeError('ERR_SHARING_IN_PROGRESS'));
    await expect(systemUi.shareFile('/a.csv', 'text/csv')).rejects.toMatchObject({
      code: 'SHARE_FAILED',
    });
  });
});

describe('pickDocuments', () => {
  it('returns uncopied documents, with null for an unreported size', async () => {
    const asset = { uri: 'content://downloads/1', name: 'a.xapk' };
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ ...asset, lastModified: 0 }] });
    expect(await systemUi.pickDocuments()).toEqual([{ ...asset, sizeBytes: null }]);
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  it('returns nothing when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await systemUi.pickDocuments()).toEqual([]);
  });
});

describe('foreground state', () => {
  it('notifies a listener of each return until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = systemUi.addForegroundListener(listener);
    setAppState('background');
    setAppState('active');
    unsubscribe();
    setAppState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('needs no event when the app is already in the foreground', async () => {
    await expect(systemUi.waitForForeground()).resolves.toBeUndefined();
  });
});

describe('display settings', () => {
  it('release the keep-awake tag that they acquired', () => {
    systemUi.setKeepAwake(true);
    systemUi.setKeepAwake(false);
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(
      jest.mocked(activateKeepAwakeAsync).mock.calls,
    );
  });

  it('remove the colour scheme override for the system theme', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
    systemUi.setColorScheme('DARK');
    systemUi.setColorScheme('SYSTEM');
    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });
});
