import { screen } from '@testing-library/react-native';

import { BANK, BANK_STEM, getListedStems, renderBackups } from './backupScenarios';
import { actAndSettle } from '../support/renderApp';
import { pressButton, pullToRefresh } from '../support/userActions';

describe('Backups without backups', () => {
  it('explains how to save an app', async () => {
    await renderBackups([]);
    expect(screen.getByText('No backups yet.')).toBeOnTheScreen();
    expect(screen.getByText('Long-press apps in a list and tap Save.')).toBeOnTheScreen();
  });

  it('opens User Apps on Choose apps', async () => {
    await renderBackups([], (device) => device.installApp(BANK));
    await pressButton('Choose apps');
    expect(screen.getByTestId('app-row-com.bank')).toBeOnTheScreen();
  });
});

describe('Backups while it loads', () => {
  it.each(['listBackupFiles', 'listApps'] as const)(
    'shows skeleton rows until %s resolves',
    async (name) => {
      const releaseCallbacks: (() => void)[] = [];
      await renderBackups([BANK], ({ faults }) =>
        releaseCallbacks.push(faults.holdCall({ name }).release),
      );
      expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
      await actAndSettle(releaseCallbacks[0]);
      expect(getListedStems()).toEqual([BANK_STEM]);
    },
  );
});

describe('Backups without storage access', () => {
  const renderDeniedBackups = () =>
    renderBackups([BANK], (device) => device.updateSettings({ hasStorageAccess: false }));

  it('lists the backups again after Grant', async () => {
    await renderDeniedBackups();
    expect(screen.getByText('Allow storage access')).toBeOnTheScreen();
    await pressButton('Grant');
    expect(getListedStems()).toEqual([BANK_STEM]);
  });

  it('links to About Permissions', async () => {
    await renderDeniedBackups();
    await pressButton('About Permissions');
    expect(screen.getByRole('heading', { name: 'About Permissions' })).toBeOnTheScreen();
  });
});

describe('Backups when the directory listing fails', () => {
  it('keeps the records and offers Retry', async () => {
    const device = await renderBackups([BANK]);
    device.faults.failCall({ name: 'listBackupFiles' }, 'STORAGE_UNAVAILABLE');
    await pullToRefresh();
    expect(screen.getByText("Couldn't read the backup folder")).toBeOnTheScreen();
    expect(getListedStems()).toEqual([BANK_STEM]);
    await pressButton('Retry');
    expect(screen.queryByText("Couldn't read the backup folder")).toBeNull();
  });

  it('shows the error instead of the empty state when there are no records', async () => {
    await renderBackups([], ({ faults }) =>
      faults.failCall({ name: 'listBackupFiles', isRepeating: true }, 'STORAGE_UNAVAILABLE'),
    );
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No backups yet.')).toBeNull();
  });
});
