import { screen } from '@testing-library/react-native';

import type { FakeAppSpec } from '@/dev/device/fakeApp';

import { actAndSettle, renderApp } from '../support/renderApp';
import { pressButton, pressTestId, typeQuery } from '../support/userActions';

const STORE_APP = { packageName: 'com.android.vending', label: 'Play Store', isSystem: true };

async function openDetails(app: FakeAppSpec) {
  const device = await renderApp({ apps: [app, STORE_APP] });
  await pressTestId('home-search');
  await typeQuery(app.packageName);
  await pressTestId(`app-row-${app.packageName}`);
  return device;
}

describe('App Details', () => {
  it.each([
    ['the version name and code', { versionName: '2.4', versionCode: 240 }, '2.4 (240)'],
    ['the size in MB', { sizeBytes: 1_250_000_000 }, '1,250.0 MB'],
    [
      'the install date',
      { installedAt: '2024-02-05T12:00:00.000Z', updatedAt: '2026-12-18T12:00:00.000Z' },
      '5 Feb 2024',
    ],
    ['the last update date', { updatedAt: '2026-12-18T12:00:00.000Z' }, '18 Dec 2026'],
    ['the type', { isSystem: true }, 'System app'],
    ["the installer's name", { installerPackageName: STORE_APP.packageName }, 'Play Store'],
    [
      'a known store that is no longer installed',
      { installerPackageName: 'org.fdroid.fdroid' },
      'F-Droid',
    ],
    ['an unknown installer', { installerPackageName: null }, 'Unknown source'],
    ['the target Android version', { targetSdkVersion: 34 }, 'Android 14'],
    ['the APK count', { splitApkCount: 3 }, '4 parts'],
  ])('shows %s', async (_fact, fields, expectedText) => {
    await openDetails({ packageName: 'org.torch', ...fields });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['1970-01-01T00:00:00.000Z', '2008-12-31T16:00:00.000Z', '2009-01-01T00:00:00.000Z'])(
    'shows "Came with the phone" for the placeholder date %s',
    async (installedAt) => {
      await openDetails({ packageName: 'com.android.clock', isSystem: true, installedAt });
      expect(screen.getAllByText('Came with the phone')).toHaveLength(2);
    },
  );

  it.each([
    ['Launch', 'LAUNCH'],
    ['Open settings', 'APP_DETAILS'],
  ])('passes the app to Android on %s', async (buttonName, kind) => {
    const device = await openDetails({ packageName: 'org.torch' });
    await pressButton(buttonName);
    expect(device.prompts.getCurrent()).toMatchObject({ kind, packageName: 'org.torch' });
  });

  it.each([
    ['Backup', '1 saved'],
    ['Uninstall', 'Uninstall Torch?'],
  ])('starts its job on %s', async (buttonName, expectedTitle) => {
    await openDetails({ packageName: 'org.torch', label: 'Torch' });
    await pressButton(buttonName);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('hides Launch for an app without a launch activity', async () => {
    await openDetails({ packageName: 'org.service', launchable: false });
    expect(screen.getByRole('button', { name: 'Backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Launch' })).toBeNull();
  });

  it('hides Uninstall for this app itself', async () => {
    await openDetails({ packageName: 'app.sparekeep' });
    expect(screen.getByRole('button', { name: 'Backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Uninstall' })).toBeNull();
  });

  it('shows the new version when the open app is updated', async () => {
    const device = await openDetails({ packageName: 'org.torch' });
    await actAndSettle(() =>
      device.updateApp('org.torch', { versionName: '3.0', versionCode: 30 }),
    );
    expect(screen.getByText('3.0 (30)')).toBeOnTheScreen();
  });

  it('says so when the open app is removed', async () => {
    const device = await openDetails({ packageName: 'org.torch' });
    await actAndSettle(() => device.removeApp('org.torch'));
    expect(screen.getByText('This app is no longer installed')).toBeOnTheScreen();
  });
});
