import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import type { RestoreWarning } from '@/types/prompt';

import { MAPS, MAPS_STEM } from '../support/backupChecks';
import { startStoresOn, startStoresWithBackups } from '../support/startStores';

const { packageName } = MAPS;

interface WarningCase {
  warning: RestoreWarning;
  cause: string;
  appChanges?: Partial<FakeAppSpec>;
  changeDevice(device: FakeDevice): void;
}

const WARNING_CASES: WarningCase[] = [
  {
    warning: 'INSTALL_DOWNGRADE',
    cause: 'a newer installed version',
    changeDevice: (device) => device.updateApp(packageName, { versionCode: 20 }),
  },
  {
    warning: 'INSTALL_CONFLICT',
    cause: 'another signer',
    changeDevice: (device) => device.installApp({ ...MAPS, signer: 'other' }),
  },
  {
    warning: 'INSTALL_TARGET_SDK_TOO_OLD',
    cause: 'target SDK 22 on Android 14',
    appChanges: { targetSdkVersion: 22 },
    changeDevice: (device) => device.updateSettings({ sdkVersion: 34 }),
  },
  {
    warning: 'INSTALL_MIN_SDK_TOO_NEW',
    cause: 'an older Android',
    appChanges: { minSdkVersion: 33 },
    changeDevice: (device) => device.updateSettings({ sdkVersion: 29 }),
  },
  {
    warning: 'INSTALL_ABI_MISMATCH',
    cause: 'splits for another CPU',
    changeDevice: (device) => device.updateSettings({ supportedAbis: ['x86_64'] }),
  },
  {
    warning: 'INSTALL_ABI_MISMATCH',
    cause: 'a base APK for another CPU',
    appChanges: { splitApkCount: 0, abi: 'arm64-v8a' },
    changeDevice: (device) => device.updateSettings({ supportedAbis: ['x86_64'] }),
  },
  {
    warning: 'INSTALL_MISSING_SPLITS',
    cause: 'a base APK without its splits',
    changeDevice(device) {
      device.files.deletePath(`${MAPS_STEM}.json`);
      device.files.deletePath(`${MAPS_STEM}.splits`);
    },
  },
  {
    warning: 'STORAGE_FULL',
    cause: 'too little space',
    changeDevice: (device) => device.updateSettings({ freeSpaceBytes: 1000 }),
  },
];

async function startWithWarning({ appChanges, changeDevice }: WarningCase) {
  const { device } = await startStoresWithBackups({ apps: [{ ...MAPS, ...appChanges }] });
  changeDevice(device);
  return startStoresOn(device);
}

describe.each(WARNING_CASES)('restoring with $cause', (warningCase) => {
  const { warning } = warningCase;

  it(`warns of ${warning} before the installer`, async () => {
    const app = await startWithWarning(warningCase);
    app.answers.RESTORE_WARNINGS = null;
    await app.restoreBackups([MAPS_STEM]);

    expect(app.prompts).toMatchObject([{ details: { label: 'Maps', warnings: [warning] } }]);
    expect(app.countCalls('installApk')).toBe(0);
  });

  it(`fails with ${warning} when the user continues`, async () => {
    const app = await startWithWarning(warningCase);
    await app.restoreBackups([MAPS_STEM]);

    expect(app.getPromptKinds()).toEqual(['RESTORE_WARNINGS', 'OVERWRITE_WARNING']);
    expect(app.getOutcomes()).toEqual([warning]);
  });
});
