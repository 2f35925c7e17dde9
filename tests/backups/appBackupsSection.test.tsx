import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/device/createFakeDevice';

import {
  BANK,
  BANK_STEM,
  CHAT,
  createDeviceWithBackups,
  saveApps,
  updateBank,
} from './backupScenarios';
import { launchApp } from '../support/renderApp';
import { getListedKeys, pressButton, pressTestId } from '../support/userActions';

async function openBankDetails(changeDevice?: (device: FakeDevice) => unknown) {
  const device = await createDeviceWithBackups([BANK, CHAT]);
  await changeDevice?.(device);
  await launchApp(device);
  await pressTestId('home-tile-user-apps');
  await pressTestId('app-row-com.bank');
  await pressButton('Details');
}

describe('backups in App Details', () => {
  it('lists the backups of that app, newest first', async () => {
    await openBankDetails(async (device) => {
      updateBank(device);
      await saveApps(device, [BANK]);
    });
    expect(screen.getByText('Backups (2)')).toBeOnTheScreen();
    expect(getListedKeys('app-backup-row-')).toEqual(['com.bank_20', BANK_STEM]);
  });

  it('says that there is no backup after the last one is deleted from its sheet', async () => {
    await openBankDetails();
    await pressTestId(`app-backup-row-${BANK_STEM}`);
    await pressButton('Delete');
    await pressButton('Delete');
    await pressButton('Done');
    expect(screen.getByText('No backup of this app yet.')).toBeOnTheScreen();
  });

  it('shows no backup as saved without storage access', async () => {
    await openBankDetails((device) => device.updateSettings({ hasStorageAccess: false }));
    expect(screen.getByText("Allow storage access to see this app's backups.")).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });
});
