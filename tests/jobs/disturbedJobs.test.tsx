import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/device/createFakeDevice';

import { ALPHA, APPS, BETA, GAMMA, getHeading, getJobRow, holdCopy, startBackup } from './jobSteps';
import { matchesChecksums } from '../support/backupChecks';
import { actAndSettle, relaunchApp, renderApp } from '../support/renderApp';
import { getListedKeys, pressButton, pressHardwareBack, pressTestId } from '../support/userActions';

const BETA_COPY = { name: 'copyBaseApk', argument: BETA.packageName, phase: 'DURING' } as const;

function expectBackupFiles(device: FakeDevice, expectedStems: string[]) {
  const expectedFiles = expectedStems.flatMap((stem) => [`${stem}.apk`, `${stem}.json`]);
  expect(device.files.listFiles().sort()).toEqual(expectedFiles);
  expect(expectedStems.filter((stem) => matchesChecksums(device, stem))).toEqual(expectedStems);
}

describe('before the progress sheet has opened', () => {
  async function startDelayedBackup() {
    const device = await renderApp({ apps: APPS });
    const listing = device.faults.holdCall({ name: 'listBackupFiles' });
    await startBackup([ALPHA]);
    return { device, listing };
  }

  it('leaving the screen still leads to the summary', async () => {
    const { listing } = await startDelayedBackup();
    await pressHardwareBack();
    await pressHardwareBack();
    expect(screen.getByTestId('home-tile-backups')).toBeOnTheScreen();
    await actAndSettle(listing.release);
    expect(getHeading('1 saved')).toBeOnTheScreen();
  });

  it('a second job is refused with a notice', async () => {
    const { device, listing } = await startDelayedBackup();
    await pressButton('Uninstall');
    expect(screen.getByText(/Another task is still running/)).toBeOnTheScreen();
    await actAndSettle(listing.release);
    expect(getHeading('1 saved')).toBeOnTheScreen();
    expect(device.prompts.history).toEqual([]);
  });
});

describe('in the middle of a batch', () => {
  it('leaving the app does not stop the job', async () => {
    const device = await renderApp({ apps: APPS });
    const copy = holdCopy(device, BETA);
    await startBackup(APPS);
    await actAndSettle(device.moveToBackground);
    await actAndSettle(copy.release);
    await actAndSettle(device.moveToForeground);
    expect(getHeading('3 saved')).toBeOnTheScreen();
  });

  it('a full disk fails the remaining apps, which Retry saves once there is space', async () => {
    const device = await renderApp({ apps: APPS });
    void device.faults.runAtCall(BETA_COPY, () => device.updateSettings({ freeSpaceBytes: 0 }));
    await startBackup(APPS);
    expect(getHeading('1 saved, 2 failed')).toBeOnTheScreen();
    expect(getJobRow(GAMMA).getByText(/not enough space/)).toBeOnTheScreen();
    expectBackupFiles(device, ['org.alpha_1']);

    device.updateSettings({ freeSpaceBytes: 1e9 });
    await pressButton('Retry failed');
    expect(getHeading('2 saved')).toBeOnTheScreen();
  });

  it('revoked access ends the process, and the finished backup is listed after Grant', async () => {
    const device = await renderApp({ apps: APPS, promptPolicy: 'CONFIRM' });
    void device.faults.runAtCall(BETA_COPY, () => {
      device.updateSettings({ hasStorageAccess: false });
      device.killProcess();
    });
    await startBackup(APPS);
    await relaunchApp(device);
    expect(screen.getByText(/Sparekeep was closed while saving Beta/)).toBeOnTheScreen();

    await pressButton('OK');
    await pressTestId('home-tile-backups');
    await pressButton('Grant');
    expect(getListedKeys('backup-row-')).toEqual(['org.alpha_1']);
    expectBackupFiles(device, ['org.alpha_1']);
  });

  it.each([
    ['updateApp', /was updated while it was being saved/],
    ['removeApp', /is no longer installed/],
  ] as const)('%s during a copy fails only that app', async (controlName, expectedReason) => {
    const device = await renderApp({ apps: APPS });
    void device.faults.runAtCall(BETA_COPY, () => device[controlName](BETA.packageName));
    await startBackup(APPS);
    expect(getHeading('2 saved, 1 failed')).toBeOnTheScreen();
    expect(getJobRow(BETA).getByText(expectedReason)).toBeOnTheScreen();
    expectBackupFiles(device, ['org.alpha_1', 'org.gamma_1']);
  });

  it('rejected storage writes lose no backup', async () => {
    const device = await renderApp({ apps: APPS });
    void device.faults.runAtCall(BETA_COPY, () => device.faults.setRejectsStorageWrites(true));
    await startBackup(APPS);
    expect(getHeading('3 saved')).toBeOnTheScreen();

    device.faults.clear();
    await relaunchApp(device);
    await pressButton('OK');
    await pressTestId('home-tile-backups');
    expect(getListedKeys('backup-row-')).toHaveLength(3);
  });
});
