import { openSettings, sendIntent } from 'expo-linking';
import { PermissionsAndroid, type PermissionStatus } from 'react-native';

import { packageGateway } from '@/adapters/packageGateway';

import {
  createActivityVisit,
  createNativeError,
  DEVICE_INFO,
  getListenerCount,
  nativeModule,
  resetNativeModule,
  setAppState,
} from '../support/nativeModuleMock';

jest.mock('@/modules/package-gateway', () => jest.requireActual('../support/nativeModuleMock'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const visitPage = createActivityVisit(undefined);
const missingPageError = createNativeError('ACTIVITY_NOT_FOUND');

function mockPermissionDialog(status: PermissionStatus) {
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    const results = Object.fromEntries(names.map((name) => [name, status]));
    return results as Awaited<ReturnType<typeof PermissionsAndroid.requestMultiple>>;
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeModule();
  nativeModule.openSettingsPage.mockImplementation(visitPage);
  jest.mocked(sendIntent).mockReset().mockImplementation(visitPage);
  jest.mocked(openSettings).mockReset().mockImplementation(visitPage);
});

describe('openSettingsPage', () => {
  function openPageWithoutPausing() {
    nativeModule.openSettingsPage.mockResolvedValue();
    const onResolved = jest.fn();
    packageGateway.openSettingsPage({ kind: 'UNKNOWN_SOURCES' }).then(onResolved);
    return onResolved;
  }

  it("opens another app's details page", async () => {
    await packageGateway.openSettingsPage({ kind: 'APP_DETAILS', packageName: 'org.example.app' });
    expect(nativeModule.openSettingsPage).toHaveBeenCalledWith(
      'android.settings.APPLICATION_DETAILS_SETTINGS',
      'org.example.app',
    );
  });

  it('resolves only when the user is back, although the native call returned at once', async () => {
    const onResolved = openPageWithoutPausing();
    await jest.advanceTimersByTimeAsync(100);
    setAppState('background');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(onResolved).not.toHaveBeenCalled();
    setAppState('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(onResolved).toHaveBeenCalled();
  });

  it('resolves when the page opens beside this app', async () => {
    const onResolved = openPageWithoutPausing();
    await jest.runAllTimersAsync();
    expect(onResolved).toHaveBeenCalled();
  });

  it('opens the general page where the ROM lacks the per-app page', async () => {
    nativeModule.openSettingsPage.mockRejectedValue(missingPageError);
    await packageGateway.openSettingsPage({ kind: 'USAGE_ACCESS' });
    expect(sendIntent).toHaveBeenCalledWith('android.settings.USAGE_ACCESS_SETTINGS');
    expect(openSettings).not.toHaveBeenCalled();
  });

  it('rejects and removes its listener when no page exists', async () => {
    jest.mocked(sendIntent).mockRejectedValue(new Error('Could not launch Intent'));
    await expect(packageGateway.openSettingsPage({ kind: 'DEVICE_ADMINS' })).rejects.toMatchObject({
      code: 'ACTIVITY_NOT_FOUND',
    });
    expect(getListenerCount('change')).toBe(0);
  });
});

describe('requestStorageAccess', () => {
  it('opens the all-files page from API 30', async () => {
    nativeModule.getDeviceInfo.mockResolvedValue({ ...DEVICE_INFO, sdkVersion: 30 });
    await packageGateway.requestStorageAccess();
    expect(nativeModule.openSettingsPage).toHaveBeenCalledWith(
      'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
      'app.sparekeep',
    );
  });

  it("opens this app's page where the ROM lacks both all-files pages", async () => {
    nativeModule.openSettingsPage.mockRejectedValue(missingPageError);
    jest.mocked(sendIntent).mockRejectedValue(missingPageError);
    await packageGateway.requestStorageAccess();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['denied', 0],
    ['never_ask_again', 1],
  ] as const)(
    'requests both permissions on API 29, and after %s opens %d pages',
    async (status, pageCount) => {
      nativeModule.getDeviceInfo.mockResolvedValue({ ...DEVICE_INFO, sdkVersion: 29 });
      const requestMultiple = mockPermissionDialog(status);
      await packageGateway.requestStorageAccess();
      expect(requestMultiple).toHaveBeenLastCalledWith([
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ]);
      expect(openSettings).toHaveBeenCalledTimes(pageCount);
    },
  );
});

describe('requestVisibilityAccess', () => {
  it('requests the vendor permission where the ROM defines it', async () => {
    nativeModule.isPermissionGranted.mockResolvedValue(false);
    const requestMultiple = mockPermissionDialog('granted');
    await packageGateway.requestVisibilityAccess();
    expect(requestMultiple).toHaveBeenLastCalledWith(['com.android.permission.GET_INSTALLED_APPS']);
    expect(openSettings).not.toHaveBeenCalled();
  });

  it("opens this app's page on other ROMs", async () => {
    await packageGateway.requestVisibilityAccess();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
