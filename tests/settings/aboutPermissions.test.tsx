import { screen } from '@testing-library/react-native';

import { OWN_PERMISSION_GROUPS } from '@/config/ownPermissions';
import type { FakeDeviceConfig } from '@/dev/device/createFakeDevice';
import { actAndSettle, renderApp } from '@/tests/support/renderApp';
import { pressButton, pressTestId, withinTestId } from '@/tests/support/userActions';

async function openAboutPermissions(config: FakeDeviceConfig = {}) {
  const device = await renderApp(config);
  await pressTestId('home-about-permissions');
  return device;
}

function getCard(groupId: string) {
  return withinTestId(`own-permission-${groupId}`);
}

describe('About Permissions', () => {
  it('states that nothing is collected or shared', async () => {
    await openAboutPermissions();
    expect(screen.getByText('Nothing is collected or shared')).toBeOnTheScreen();
  });

  it('names every permission of a release build', async () => {
    await openAboutPermissions();
    for (const { id, permissionNames } of OWN_PERMISSION_GROUPS) {
      for (const name of permissionNames) {
        expect(getCard(id).getByText(new RegExp(name.replace(/.*\./, '')))).toBeOnTheScreen();
      }
    }
  });

  it('has no Grant button when everything is granted', async () => {
    await openAboutPermissions();
    expect(screen.queryAllByRole('button', { name: /^Grant/ })).toHaveLength(0);
  });

  it.each([
    ['APP_LIST', 'See your apps', { isVisibilityLimited: true }],
    ['STORAGE', 'Write and read backups', { hasStorageAccess: false }],
    ['INSTALL', 'Reinstall apps', { canInstallPackages: false }],
    ['USAGE', 'See app usage (optional)', { hasUsageAccess: false }],
  ])('shows %s as granted after the user grants it', async (groupId, title, settings) => {
    await openAboutPermissions({ ...settings, promptPolicy: 'CONFIRM' });
    expect(getCard(groupId).getByText('Not granted')).toBeOnTheScreen();

    await pressButton(`Grant: ${title}`);

    expect(getCard(groupId).getByText('Granted')).toBeOnTheScreen();
  });

  it('keeps the Grant button after the user declines', async () => {
    await openAboutPermissions({ hasStorageAccess: false, promptPolicy: 'DISMISS' });

    await pressButton('Grant: Write and read backups');

    expect(getCard('STORAGE').getByRole('button', { name: /^Grant/ })).toBeOnTheScreen();
  });

  it("opens this app's page in Android settings", async () => {
    const device = await openAboutPermissions();

    await pressButton('Change in Android settings');

    expect(device.prompts.getCurrent()).toMatchObject({
      kind: 'APP_DETAILS',
      packageName: 'app.sparekeep',
    });
  });

  it('shows a permission that was revoked while the app was in the background', async () => {
    const device = await openAboutPermissions();

    await actAndSettle(() => {
      device.moveToBackground();
      device.updateSettings({ hasUsageAccess: false });
      device.moveToForeground();
    });

    expect(getCard('USAGE').getByText('Not granted')).toBeOnTheScreen();
  });
});
