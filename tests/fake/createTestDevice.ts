import { createApkSet, getSplitFileName } from '@/dev/device/apkContent';
import { createFakeDevice, type FakeDeviceConfig } from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import { BACKUP_DIRECTORY } from '@/dev/device/paths';

export const APP = { packageName: 'org.example.app', versionCode: 10, sizeBytes: 1_000 };
export const APK_PATH = `${BACKUP_DIRECTORY}/app.apk`;

export function createTestDevice(config: FakeDeviceConfig = {}) {
  const device = createFakeDevice({ apps: [APP], promptPolicy: 'CONFIRM', ...config });

  /** Writes the base APK to APK_PATH and returns the paths of the splits. */
  function putApks(overrides: Partial<FakeAppSpec> = {}): string[] {
    const { base, splits } = createApkSet({ ...APP, ...overrides });
    device.files.putFile(APK_PATH, base);
    return splits.map((split) => {
      const path = `${BACKUP_DIRECTORY}/app.splits/${getSplitFileName(split)}`;
      device.files.putFile(path, split);
      return path;
    });
  }

  return { device, ...device.services, gateway: device.services.packageGateway, putApks };
}

/** With no latency, the device has run everything that it can once the microtasks are done. */
export function isSettled(promise: Promise<unknown>): Promise<boolean> {
  const settlement = Promise.allSettled([promise]).then(() => true);
  return Promise.race([
    settlement,
    new Promise<boolean>((resolve) => setImmediate(resolve, false)),
  ]);
}
