import { APK_PATH, APP, createTestDevice, isSettled } from './createTestDevice';

describe('fault injection', () => {
  it.each([
    ['BEFORE', undefined],
    ['DURING', 500],
    ['AFTER', 1_000],
  ] as const)('fails a copy %s its effect', async (phase, expectedBytes) => {
    const { device, gateway } = createTestDevice();
    device.faults.failCall({ name: 'copyBaseApk', phase }, 'STORAGE_FULL');
    const copy = gateway.copyBaseApk(APP.packageName, APK_PATH);
    await expect(copy).rejects.toMatchObject({ code: 'STORAGE_FULL' });
    expect((await gateway.getFileInfo(APK_PATH))?.sizeBytes).toBe(expectedBytes);
  });

  it('fails only the given occurrence among matching calls', async () => {
    const { device, gateway } = createTestDevice();
    device.faults.failCall({ argument: 'a', occurrence: 2 }, 'UNKNOWN');
    const results = await Promise.allSettled([...'abaa'].map((name) => gateway.getApp(name)));
    expect(results.map(({ status }) => status === 'rejected')).toEqual([false, false, true, false]);
  });

  it('holds a call until it is released', async () => {
    const { device, gateway } = createTestDevice();
    const { release } = device.faults.holdCall({ name: 'listApps' });
    const listing = gateway.listApps();
    expect(await isSettled(listing)).toBe(false);
    release();
    expect(await isSettled(listing)).toBe(true);
  });

  it('starts no timer without latency', async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    const { gateway } = createTestDevice({ apps: [{ ...APP, sizeBytes: 500_000_000 }] });
    await gateway.copyBaseApk(APP.packageName, APK_PATH);
    expect(setTimeoutSpy).not.toHaveBeenCalled();
    setTimeoutSpy.mockRestore();
  });
});

describe('process death', () => {
  it('never settles the interrupted call and leaves its partial file to the next process', async () => {
    const { device, gateway } = createTestDevice();
    const death = device.faults.killAtCall({ phase: 'DURING' });
    const copy = gateway.copyBaseApk(APP.packageName, APK_PATH);
    await death;
    const { packageGateway } = device.restartProcess();
    expect(await isSettled(copy)).toBe(false);
    expect(await packageGateway.getFileInfo(APK_PATH)).toMatchObject({ sizeBytes: 500 });
  });

  it('gives no effect to the calls and listeners of an ended process', async () => {
    const { device, gateway, keyValueStorage } = createTestDevice();
    const listener = jest.fn();
    gateway.addPackageChangeListener(listener);
    device.restartProcess();
    device.updateApp(APP.packageName);
    const writes = [keyValueStorage.setItem('key', '1'), gateway.writeTextFile(APK_PATH, '')];
    expect(await isSettled(Promise.race(writes))).toBe(false);
    expect([device.storedValues.size, device.files.listFiles()]).toEqual([0, []]);
    expect(listener).not.toHaveBeenCalled();
  });
});
