import { screen, within } from '@testing-library/react-native';

import type { FakeAppSpec } from '@/dev/device/fakeApp';

import {
  BANK,
  BANK_STEM,
  createDeviceWithBackups,
  getRow,
  openBackups,
  pressMenuAction,
  renderBackups,
} from './backupScenarios';
import { getJobRow, startBackup } from '../jobs/jobSteps';
import { renderApp } from '../support/renderApp';
import { pressTestId } from '../support/userActions';

const OLD_BANK = { ...BANK, targetSdkVersion: 22 };

/** Saves `app` on a newer device with an x86 CPU, and opens its directory on this one. */
async function openBackupFromOtherDevice(app: FakeAppSpec) {
  const device = await createDeviceWithBackups([app], { sdkVersion: 36, supportedAbis: ['x86'] });
  device.removeApp(app.packageName);
  device.updateSettings({ sdkVersion: 35, supportedAbis: ['arm64-v8a'] });
  device.storedValues.clear();
  await openBackups(device);
  return device;
}

describe('a backup that this device refuses to install', () => {
  it.each<[string, Partial<FakeAppSpec>, RegExp]>([
    ['an old target SDK', { targetSdkVersion: 22 }, /so old that this phone won't install it/],
    ['a new minimum SDK', { minSdkVersion: 36, targetSdkVersion: 36 }, /needs a newer Android/],
    ['another CPU in the base APK', { abi: 'x86' }, /different kind of phone/],
    ['another CPU in a split', { abi: 'x86', splitApkCount: 2 }, /different kind of phone/],
  ])('has its own state and reason for %s', async (_description, changes, expectedReason) => {
    const device = await openBackupFromOtherDevice({ ...BANK, ...changes });
    expect(getRow(BANK_STEM).getByText("Won't install")).toBeOnTheScreen();
    await pressTestId(`backup-row-${BANK_STEM}`);
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(device.calls.filter((call) => call.name === 'hashFile')).toEqual([]);
  });

  it('is marked in the summary of the backup job', async () => {
    await renderApp({ apps: [OLD_BANK] });
    await startBackup([OLD_BANK]);
    expect(getJobRow(OLD_BANK).getByText("Won't install")).toBeOnTheScreen();
    expect(getJobRow(OLD_BANK).getByText(/so old that this phone/)).toBeOnTheScreen();
  });

  it('is not preselected in "Restore missing apps", which names the reason', async () => {
    await openBackupFromOtherDevice({ ...BANK, abi: 'x86' });
    await pressMenuAction('Restore missing apps');
    const row = screen.getByTestId(`checklist-row-${BANK_STEM}`);
    expect(row).not.toBeChecked();
    expect(within(row).getByText(/different processor/)).toBeOnTheScreen();
  });

  it('is not saved again by "Back up all user apps"', async () => {
    const device = await renderBackups([OLD_BANK]);
    device.calls.length = 0;
    await pressMenuAction('Back up all user apps');
    const copies = device.calls.filter(({ name }) => name === 'copyBaseApk');
    expect(copies.map(({ args }) => args[0])).not.toContain(BANK.packageName);
  });
});
