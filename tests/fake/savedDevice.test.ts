import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadDevice, resetDevice } from '@/dev/savedDevice';
import { generateApps } from '@/dev/scenarios/generateApps';

import { APK_PATH, APP } from './createTestDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());

describe('saved device', () => {
  it('keeps its apps and files on a reload, and takes the settings from the new config', async () => {
    globalThis.fakeDeviceConfig = { apps: [APP], hasStorageAccess: false };
    const { device } = await loadDevice();
    device.updateApp(APP.packageName);
    device.files.putFile('notes.txt', 'text');
    await jest.runAllTimersAsync();

    globalThis.fakeDeviceConfig = { apps: [{ packageName: 'org.example.other' }] };
    const { device: reloaded } = await loadDevice();
    expect(reloaded.listApps()).toMatchObject([{ ...APP, versionCode: 11 }]);
    expect(reloaded.files.listFiles()).toEqual(['notes.txt']);
    expect(reloaded.getSettings().hasStorageAccess).toBe(true);
  });

  it('stores only the changed app of 6,000 configured apps', async () => {
    globalThis.fakeDeviceConfig = { apps: generateApps(6_000, 7) };
    (await loadDevice()).device.removeApp('com.generated.app0');
    await jest.runAllTimersAsync();

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries).length).toBeLessThan(10_000);
    expect((await loadDevice()).device.listApps()).toHaveLength(5_999);
  });

  it("erases the files and the app's state on a reset", async () => {
    globalThis.fakeDeviceConfig = undefined;
    const previous = await loadDevice();
    previous.device.files.putFile('notes.txt', 'text');
    await previous.device.services.keyValueStorage.setItem('key', 'value');
    await jest.runAllTimersAsync();
    previous.close();

    const { device } = await resetDevice('real-apps');
    expect(device.listApps()).toHaveLength(35);
    expect(device.files.listFiles()).toEqual([]);
    expect(await device.services.keyValueStorage.getItem('key')).toBeNull();
  });

  it('keeps a shared APK through a reset', async () => {
    globalThis.fakeDeviceConfig = { apps: [APP] };
    const previous = await loadDevice();
    const { packageGateway, systemUi } = previous.device.services;
    await packageGateway.copyBaseApk(APP.packageName, APK_PATH);
    void systemUi.shareFile(APK_PATH, 'application/vnd.android.package-archive');
    await jest.runAllTimersAsync();
    previous.close();

    const { device } = await resetDevice('empty');
    expect(device.sharedFiles).toEqual(previous.device.sharedFiles);
    expect(device.sharedFiles).toHaveLength(1);
  });
});
