import { BANK, CHAT, createDeviceWithBackups, updateBank } from './backupScenarios';
import { launchApp } from '../support/renderApp';
import { withinTestId } from '../support/userActions';

const OLD_GAME = { packageName: 'org.game', targetSdkVersion: 22 };

function getTile() {
  return withinTestId('home-tile-backups');
}

describe('the Backups tile', () => {
  it('counts each backup once', async () => {
    const device = await createDeviceWithBackups([BANK, CHAT, OLD_GAME]);
    updateBank(device);
    await launchApp(device);
    expect(getTile().getByText('1 saved · 1 outdated · 1 needs attention')).toBeOnTheScreen();
  });

  it('shows no count without storage access', async () => {
    const device = await createDeviceWithBackups([BANK]);
    device.updateSettings({ hasStorageAccess: false });
    await launchApp(device);
    expect(getTile().getByText('Restore or import')).toBeOnTheScreen();
  });

  it('shows no count while the apps are loading', async () => {
    const device = await createDeviceWithBackups([BANK]);
    device.faults.holdCall({ name: 'listApps' });
    await launchApp(device);
    expect(getTile().getByText('Restore or import')).toBeOnTheScreen();
  });
});
