import { screen } from '@testing-library/react-native';

import {
  ALPHA,
  APPS,
  BETA,
  completeBackup,
  GAMMA,
  getHeading,
  getJobRow,
  holdCopy,
  selectApps,
  startBackup,
} from './jobSteps';
import { countCalls } from '../support/deviceLogs';
import { actAndSettle, relaunchApp, renderApp } from '../support/renderApp';
import {
  getListedKeys,
  pressButton,
  pressHardwareBack,
  pressTestId,
  pressText,
  withinTestId,
} from '../support/userActions';

describe('backup job', () => {
  it('acceptance check 5: saves two apps, reaches 2 of 2 and lists both as Saved', async () => {
    const device = await renderApp({ apps: APPS });
    const copy = holdCopy(device, BETA);
    await startBackup([ALPHA, BETA]);
    expect(getHeading('Saving 2 of 2')).toBeOnTheScreen();

    await actAndSettle(copy.release);
    expect(getHeading('2 saved')).toBeOnTheScreen();
    expect(screen.getByText('Finished · 2 of 2')).toBeOnTheScreen();

    await pressButton('Done');
    await pressHardwareBack();
    await pressTestId('home-tile-backups');
    expect(getListedKeys('backup-row-')).toEqual(['org.alpha_1', 'org.beta_1']);
    for (const [stem, size] of [
      ['org.alpha_1', /10\.0 MB/],
      ['org.beta_1', /20\.0 MB/],
    ] as const) {
      const row = withinTestId(`backup-row-${stem}`);
      expect(row.getByText('Saved')).toBeOnTheScreen();
      expect(row.getByText(size)).toBeOnTheScreen();
    }
  });

  it('acceptance check 7: blocks the backup on low storage and states the space needed', async () => {
    const device = await renderApp({ apps: APPS, freeSpaceBytes: 10_500_000 });
    await startBackup([ALPHA]);
    expect(screen.getByText(/11\.0 MB is needed and 10\.5 MB is free/)).toBeOnTheScreen();
    expect(device.files.listFiles()).toEqual([]);
  });

  it('counts split APKs in the size and in the space needed', async () => {
    const app = { ...ALPHA, sizeBytes: 100_000_000, splitSizesBytes: [90_000_000] };
    await renderApp({ apps: [app], freeSpaceBytes: 50_000_000 });
    await startBackup([app]);
    expect(screen.getByTestId('app-row-org.alpha')).toHaveTextContent(/100\.0 MB/);
    expect(screen.getByText(/110\.0 MB is needed/)).toBeOnTheScreen();
  });

  it('states the APK count of a saved split app', async () => {
    await renderApp({ apps: [{ ...ALPHA, splitApkCount: 3 }] });
    await startBackup([ALPHA]);
    expect(getJobRow(ALPHA).getByText('Saved and checked · 4 parts')).toBeOnTheScreen();
  });

  it('marks a split app that was saved without its split APKs', async () => {
    await renderApp({ apps: [{ ...ALPHA, splitApkCount: 3 }, BETA] });
    await pressTestId('home-settings');
    await pressText('Save every part of split apps');
    await pressHardwareBack();
    await startBackup([ALPHA, BETA]);
    expect(getJobRow(ALPHA).getByText('base APK only; may not reinstall')).toBeOnTheScreen();
    expect(getJobRow(BETA).queryByText(/base APK only/)).toBeNull();
  });

  it('stops after the running app on Cancel', async () => {
    const device = await renderApp({ apps: APPS });
    const copy = holdCopy(device, ALPHA);
    await startBackup(APPS);
    await pressButton('Cancel');
    expect(screen.getByText('Stopping after this app')).toBeOnTheScreen();

    await actAndSettle(copy.release);
    expect(getHeading('1 saved, 2 skipped')).toBeOnTheScreen();
    expect(screen.getByText('Stopped · 1 of 3')).toBeOnTheScreen();
    expect(getJobRow(GAMMA).getByText('Skipped because you stopped the task')).toBeOnTheScreen();
  });

  it('names the interrupted app after the process ended during a copy', async () => {
    const device = await renderApp({ apps: APPS });
    void device.faults.killAtCall({ name: 'copyBaseApk', argument: 'org.beta', phase: 'DURING' });
    await startBackup(APPS);
    await relaunchApp(device);
    expect(screen.getByText(/Sparekeep was closed while saving Beta/)).toBeOnTheScreen();
    expect(screen.getByText(/^2 of 3 were not done\. Run the same task again/)).toBeOnTheScreen();

    await pressButton('OK');
    await pressTestId('home-tile-backups');
    expect(getListedKeys('backup-row-')).toEqual(['org.alpha_1']);
  });
});

describe('backup job with a failed copy', () => {
  async function runBackupWithFailedCopy() {
    const device = await renderApp({ apps: APPS });
    device.faults.failCall(
      { name: 'copyBaseApk', argument: 'org.beta', phase: 'DURING' },
      'FILE_UNREADABLE',
    );
    await startBackup(APPS);
    return device;
  }

  it('continues, and lists the failed app first with its reason', async () => {
    await runBackupWithFailedCopy();
    expect(getHeading('2 saved, 1 failed')).toBeOnTheScreen();
    expect(getListedKeys('job-item-')).toEqual(['org.beta', 'org.alpha', 'org.gamma']);
    expect(getJobRow(BETA).getByText(/doesn't let Sparekeep read this file/)).toBeOnTheScreen();
  });

  it('saves only the failed app on Retry failed', async () => {
    await runBackupWithFailedCopy();
    await pressButton('Retry failed');
    expect(getHeading('1 saved')).toBeOnTheScreen();
    expect(getListedKeys('job-item-')).toEqual(['org.beta']);
    expect(screen.queryByRole('button', { name: 'Retry failed' })).toBeNull();
  });

  it('offers Grant for an app that failed without storage access', async () => {
    const device = await renderApp({ apps: APPS });
    device.faults.failCall({ name: 'copyBaseApk' }, 'STORAGE_DENIED');
    await startBackup([ALPHA]);
    await pressButton('Grant');
    expect(device.prompts.getCurrent()).toEqual({ kind: 'STORAGE_ACCESS' });
  });
});

describe('backup of a version that is already saved', () => {
  async function repeatBackup(apps: typeof APPS) {
    const device = await renderApp({ apps: APPS });
    await completeBackup(apps);
    await startBackup(apps);
    return device;
  }

  it('acceptance check 6: asks whether to Overwrite or Skip', async () => {
    await repeatBackup([ALPHA]);
    expect(getHeading('Alpha is already saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Overwrite' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    expect(screen.queryByText('Apply to all')).toBeNull();
  });

  it('asks about each app', async () => {
    await repeatBackup([ALPHA, BETA]);
    await pressButton('Skip');
    expect(getHeading('Beta is already saved')).toBeOnTheScreen();
    await pressButton('Overwrite');
    expect(getHeading('1 saved, 1 skipped')).toBeOnTheScreen();
    expect(getJobRow(ALPHA).getByText(/this version is already saved/)).toBeOnTheScreen();
  });

  it.each([
    ['Overwrite', '3 saved', 6],
    ['Skip', '0 saved, 3 skipped', 3],
  ])('asks once when %s applies to all', async (buttonName, expectedTitle, expectedCopyCount) => {
    const device = await repeatBackup(APPS);
    await pressText('Apply to all');
    await pressButton(buttonName);
    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(countCalls(device, 'copyBaseApk')).toBe(expectedCopyCount);
  });
});

describe('backup of more than 100 apps', () => {
  async function saveAllApps() {
    const apps = Array.from({ length: 387 }, (_, index) => ({
      packageName: `app.a${String(index).padStart(3, '0')}`,
    }));
    const device = await renderApp({ apps });
    await selectApps(apps.slice(0, 1));
    await pressButton('Select All');
    await pressButton('Save');
    return device;
  }

  it('states the limit, and saves nothing on Cancel', async () => {
    const device = await saveAllApps();
    expect(screen.getByText(/at most 100 at a time\. It will run 4 batches/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(device.files.listFiles()).toEqual([]);
  });

  it('starts the second batch with the 101st app', async () => {
    const device = await saveAllApps();
    holdCopy(device, { packageName: 'app.a100' });
    await pressButton('Continue');
    expect(getHeading('Saving 101 of 387')).toBeOnTheScreen();
    expect(screen.getByText('Batch 2 of 4')).toBeOnTheScreen();
  });

  it('counts every app in a virtualized summary', async () => {
    await saveAllApps();
    await pressButton('Continue');
    expect(getHeading('387 saved')).toBeOnTheScreen();
    expect(getListedKeys('job-item-').length).toBeLessThan(40);
  });
});
