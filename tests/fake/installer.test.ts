import { APK_PATH, APP, createTestDevice, isSettled } from './createTestDevice';

describe('installer', () => {
  it('installs a split app with identical files and this app as its installer', async () => {
    const { device, gateway, putApks } = createTestDevice({ apps: [] });
    const splitPaths = putApks({ splitApkCount: 3 });
    await gateway.installApk(APK_PATH, splitPaths);
    const { base, splits } = await gateway.getAppApkFiles(APP.packageName);
    expect(await Promise.all([base, ...splits].map(({ path }) => gateway.hashFile(path)))).toEqual(
      [APK_PATH, ...splitPaths].map(device.files.getDigest),
    );
    expect(device.getApp(APP.packageName)?.installerPackageName).toBe('app.sparekeep');
  });

  it.each([
    ['INSTALL_DOWNGRADE', { versionCode: 9 }],
    ['INSTALL_CONFLICT', { signer: 'another' }],
    ['INSTALL_TARGET_SDK_TOO_OLD', { targetSdkVersion: 23 }],
    ['INSTALL_MIN_SDK_TOO_NEW', { minSdkVersion: 36 }],
    ['INSTALL_ABI_MISMATCH', { abi: 'x86' }],
    ['INSTALL_ABI_MISMATCH', { abi: 'x86', splitApkCount: 2 }],
  ])('rejects with %s an APK that has %j', async (code, overrides) => {
    const { gateway, putApks } = createTestDevice();
    await expect(gateway.installApk(APK_PATH, putApks(overrides))).rejects.toMatchObject({ code });
  });

  it.each([
    ['INSTALL_BLOCKED', { canInstallPackages: false }],
    ['INSTALL_POLICY_BLOCKED', { blocksInstallsByPolicy: true }],
    ['INSTALL_SESSION_REJECTED', { rejectsInstallSessions: true }],
    ['STORAGE_FULL', { freeSpaceBytes: 1_999 }],
    ['INSTALL_CANCELLED', { promptPolicy: 'DISMISS' as const }],
  ])('rejects with %s on a device that has %j', async (code, config) => {
    const { gateway, putApks } = createTestDevice(config);
    await expect(gateway.installApk(APK_PATH, putApks())).rejects.toMatchObject({ code });
  });

  it('rejects a base APK that lacks one of its splits', async () => {
    const { gateway, putApks } = createTestDevice();
    const install = gateway.installApk(APK_PATH, putApks({ splitApkCount: 3 }).slice(1));
    await expect(install).rejects.toMatchObject({ code: 'INSTALL_MISSING_SPLITS' });
  });

  it('rejects splits of another version', async () => {
    const { gateway, putApks } = createTestDevice();
    const splitPaths = putApks({ splitNames: ['config.en'], versionCode: 11 });
    putApks();
    const install = gateway.installApk(APK_PATH, splitPaths);
    await expect(install).rejects.toMatchObject({ code: 'INSTALL_INVALID_APK' });
  });

  it('rejects a corrupted APK', async () => {
    const { device, gateway, putApks } = createTestDevice();
    putApks();
    device.files.corruptFile(APK_PATH);
    const install = gateway.installApk(APK_PATH, []);
    await expect(install).rejects.toMatchObject({ code: 'INSTALL_INVALID_APK' });
  });

  it('rejects another signer while a copy remains in a work profile', async () => {
    const { gateway, putApks } = createTestDevice({ apps: [{ ...APP, hasWorkProfileCopy: true }] });
    await gateway.requestUninstall(APP.packageName);
    const install = gateway.installApk(APK_PATH, putApks({ signer: 'another' }));
    await expect(install).rejects.toMatchObject({ code: 'INSTALL_CONFLICT' });
  });

  it('installs with an intent on a ROM that rejects sessions', async () => {
    const { device, gateway, putApks } = createTestDevice({ rejectsInstallSessions: true });
    putApks({ versionCode: 11 });
    await gateway.installApkWithIntent(APK_PATH);
    expect(device.getApp(APP.packageName)?.versionCode).toBe(11);
  });

  it('waits for cancelInstall when a dismissed installer sends no status', async () => {
    const { gateway, putApks } = createTestDevice({
      omitsStatusOnDismiss: true,
      promptPolicy: 'DISMISS',
    });
    const install = gateway.installApk(APK_PATH, putApks());
    expect(await isSettled(install)).toBe(false);
    await gateway.cancelInstall();
    await expect(install).rejects.toMatchObject({ code: 'INSTALL_CANCELLED' });
  });
});
