import { createFakeDevice } from '@/dev/device/createFakeDevice';

import { APK_PATH, APP, createTestDevice } from './createTestDevice';

const SYSTEM_APP = { packageName: 'com.android.clock', isSystem: true };

describe('package queries', () => {
  it('lists exactly the configured apps and does not report limited visibility', async () => {
    const result = await createTestDevice().gateway.listApps();
    expect(result).toMatchObject({ apps: [APP], isVisibilityLimited: false });
  });

  it('hides user apps until visibility access is granted', async () => {
    const { gateway } = createTestDevice({ apps: [APP, SYSTEM_APP], isVisibilityLimited: true });
    expect(await gateway.listApps()).toMatchObject({
      apps: [SYSTEM_APP],
      isVisibilityLimited: true,
    });
    await gateway.requestVisibilityAccess();
    expect((await gateway.listApps()).apps).toHaveLength(2);
  });

  it('invalidates the APK paths on an update', async () => {
    const { device, gateway } = createTestDevice();
    const { base } = await gateway.getAppApkFiles(APP.packageName);
    device.updateApp(APP.packageName);
    await expect(gateway.hashFile(base.path)).rejects.toMatchObject({ code: 'FILE_MISSING' });
  });

  it('reports an update several times', () => {
    const { device, gateway } = createTestDevice();
    const listener = jest.fn();
    gateway.addPackageChangeListener(listener);
    device.updateApp(APP.packageName);
    expect(listener.mock.calls).toEqual(Array(3).fill([APP.packageName]));
  });

  it('cannot launch a disabled app', async () => {
    const { gateway } = createTestDevice({ apps: [{ ...APP, isEnabled: false }] });
    const launch = gateway.launchApp(APP.packageName);
    await expect(launch).rejects.toMatchObject({ code: 'ACTIVITY_NOT_FOUND' });
  });

  it('reads no APK info from a split, a truncated file or a too-new minimum SDK', async () => {
    const { device, gateway, putApks } = createTestDevice({ sdkVersion: 30 });
    const readInfo = (path: string) => gateway.readApkInfo(path, { includesSigners: false });
    const [splitPath] = putApks({ splitApkCount: 1 });
    expect(await readInfo(APK_PATH)).toMatchObject({ requiresSplits: true });
    expect(await readInfo(splitPath!)).toBeNull();
    device.files.truncateFile(APK_PATH);
    expect(await readInfo(APK_PATH)).toBeNull();
    putApks({ minSdkVersion: 31 });
    expect(await readInfo(APK_PATH)).toBeNull();
  });

  it('restores apps and files from a snapshot that went through JSON', async () => {
    const { device, gateway } = createTestDevice();
    const expectedDigest = await gateway.copyBaseApk(APP.packageName, APK_PATH);
    device.removeApp(APP.packageName);
    const snapshot = JSON.parse(JSON.stringify(device.getSnapshot()));
    const restored = createFakeDevice({ apps: [APP, SYSTEM_APP], snapshot });
    expect(restored.listApps()).toMatchObject([SYSTEM_APP]);
    expect(restored.files.getDigest(APK_PATH)).toEqual(expectedDigest);
  });
});

describe('uninstaller', () => {
  it.each([SYSTEM_APP, { packageName: 'app.sparekeep' }])('forbids $packageName', async (app) => {
    const request = createTestDevice({ apps: [app] }).gateway.requestUninstall(app.packageName);
    await expect(request).rejects.toMatchObject({ code: 'UNINSTALL_FORBIDDEN' });
  });

  it('keeps an active device administrator', async () => {
    const { device, gateway } = createTestDevice();
    device.setSpecialAccess(APP.packageName, { DEVICE_ADMIN: 'GRANTED' });
    expect(await gateway.requestUninstall(APP.packageName)).toBe('kept');
  });

  it.each([
    ['REPORTS_SUCCESS_AND_KEEPS', 'kept'],
    ['REPORTS_CANCEL_AND_REMOVES', 'removed'],
  ] as const)('follows the package list with %s', async (uninstallerBehavior, expectedOutcome) => {
    const { gateway } = createTestDevice({ uninstallerBehavior });
    expect(await gateway.requestUninstall(APP.packageName)).toBe(expectedOutcome);
  });

  it("returns the space of the app's APKs and data", async () => {
    const { gateway } = createTestDevice({ apps: [{ ...APP, dataBytes: 500 }], freeSpaceBytes: 0 });
    await gateway.requestUninstall(APP.packageName);
    expect(await gateway.getFreeSpaceBytes()).toBe(1_500);
  });
});
