import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeDeviceConfig } from '@/dev/device/createFakeDevice';

import { actAndSettle, relaunchApp, renderApp } from '../support/renderApp';
import {
  getListedPackageNames,
  pressButton,
  pressTestId,
  pressText,
  pullToRefresh,
  typeQuery,
  withinTestId,
} from '../support/userActions';

const APPS = [
  {
    packageName: 'org.zebra',
    label: 'Zebra',
    versionName: '2.4',
    sizeBytes: 12_600_000,
    installedAt: '2026-05-01T12:00:00.000Z',
  },
  { packageName: 'com.notes', label: 'Notes', sizeBytes: 3_000_000 },
  { packageName: 'com.android.clock', label: 'Clock', isSystem: true },
];

async function openUserApps(config: FakeDeviceConfig = {}) {
  const device = await renderApp({ apps: APPS, ...config });
  await pressTestId('home-tile-user-apps');
  return device;
}

describe('app lists', () => {
  it('lists only user apps under User Apps', async () => {
    await openUserApps();
    expect(getListedPackageNames()).toEqual(['com.notes', 'org.zebra']);
  });

  it('lists only system apps under System Apps', async () => {
    await renderApp({ apps: APPS });
    await pressTestId('home-tile-system-apps');
    expect(getListedPackageNames()).toEqual(['com.android.clock']);
  });

  it('shows the name, package, version and size in a row', async () => {
    await openUserApps();
    expect(screen.getByTestId('app-row-org.zebra')).toHaveTextContent(
      /Zebraorg\.zebra2\.4 · 12\.6 MB/,
    );
  });

  it('shows the risk level in a row', async () => {
    await openUserApps({
      apps: [{ packageName: 'org.texter', requestedPermissions: ['android.permission.READ_SMS'] }],
    });
    expect(withinTestId('app-row-org.texter').getByText('Medium')).toBeOnTheScreen();
  });

  it('scans the apps again on pull-to-refresh', async () => {
    const device = await openUserApps({ isVisibilityLimited: true });
    device.updateSettings({ isVisibilityLimited: false });
    expect(getListedPackageNames()).toEqual([]);
    await pullToRefresh();
    expect(getListedPackageNames()).toEqual(['com.notes', 'org.zebra']);
  });

  it('links the limited-visibility banner to About Permissions', async () => {
    await openUserApps({ isVisibilityLimited: true });
    await pressButton('About Permissions');
    expect(screen.getByText('Nothing is collected or shared')).toBeOnTheScreen();
  });

  it('filters by package name, ignoring case', async () => {
    await openUserApps();
    await typeQuery('ORG.ZE');
    expect(getListedPackageNames()).toEqual(['org.zebra']);
  });

  it('says "No apps match" when the query matches nothing', async () => {
    await openUserApps();
    await typeQuery('weather');
    expect(screen.getByText('No apps match')).toBeOnTheScreen();
  });

  it('explains an empty list', async () => {
    await openUserApps({ apps: [] });
    expect(screen.getByText('No user apps')).toBeOnTheScreen();
  });

  it('keeps the chosen sort after a restart', async () => {
    const device = await openUserApps();
    await pressButton('Sort by');
    await pressText('Largest first');
    await relaunchApp(device);
    await pressTestId('home-tile-user-apps');
    expect(getListedPackageNames()).toEqual(['org.zebra', 'com.notes']);
  });

  it('shows the install date while the list is sorted by it', async () => {
    await openUserApps();
    await pressButton('Sort by');
    await pressText('Recently installed');
    expect(screen.getByText('Installed 1 May 2026')).toBeOnTheScreen();
  });

  it('falls back to the package name and version code when the label and version are null', async () => {
    await openUserApps({
      apps: [
        {
          packageName: 'org.bare',
          label: null,
          versionName: null,
          versionCode: 7,
          requestedPermissions: null,
        },
      ],
    });
    expect(screen.getByTestId('app-row-org.bare')).toHaveTextContent(/^org\.bareorg\.bare7 · /);
  });

  it('shows a placeholder for an icon that Android cannot render', async () => {
    await openUserApps({ apps: [{ packageName: 'org.huge', hasFailingIcon: true }] });
    expect(screen.getByTestId('app-icon-placeholder')).toBeOnTheScreen();
  });

  it('shows a placeholder for an icon file that cannot be decoded', async () => {
    await openUserApps({ apps: [{ packageName: 'org.stale' }] });
    await actAndSettle(() => fireEvent(screen.getByTestId('app-icon'), 'error'));
    expect(screen.getByTestId('app-icon-placeholder')).toBeOnTheScreen();
  });

  it('tags a disabled app', async () => {
    await openUserApps({ apps: [{ packageName: 'org.off', isEnabled: false }] });
    expect(withinTestId('app-row-org.off').getByText('Disabled')).toBeOnTheScreen();
  });
});

describe('options sheet', () => {
  it('launches the app', async () => {
    const device = await openUserApps();
    await pressTestId('app-row-com.notes');
    await pressButton('Launch');
    expect(device.prompts.getCurrent()).toMatchObject({ kind: 'LAUNCH', packageName: 'com.notes' });
  });

  it("opens the app's page in the system settings", async () => {
    const device = await openUserApps();
    await pressTestId('app-row-com.notes');
    await pressButton('Open system settings');
    expect(device.prompts.getCurrent()).toMatchObject({
      kind: 'APP_DETAILS',
      packageName: 'com.notes',
    });
  });

  it.each([
    ['Backup', '1 saved'],
    ['Uninstall', 'Uninstall Notes?'],
  ])('starts its job on %s', async (buttonName, expectedTitle) => {
    await openUserApps();
    await pressTestId('app-row-com.notes');
    await pressButton(buttonName);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('names the app and the cause when the launch fails', async () => {
    const device = await openUserApps();
    device.faults.failCall({ name: 'launchApp' }, 'ACTIVITY_NOT_FOUND');
    await pressTestId('app-row-com.notes');
    await pressButton('Launch');
    expect(screen.getByTestId('notice')).toHaveTextContent(
      "NotesAndroid couldn't open it on this phone.",
    );
  });

  it('offers no Launch for a disabled app', async () => {
    await openUserApps({ apps: [{ packageName: 'org.off', isEnabled: false }] });
    await pressTestId('app-row-org.off');
    expect(screen.getByRole('button', { name: 'Backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Launch' })).toBeNull();
  });

  it('offers no Uninstall for a system app', async () => {
    await renderApp({ apps: APPS });
    await pressTestId('home-tile-system-apps');
    await pressTestId('app-row-com.android.clock');
    expect(screen.getByRole('button', { name: 'Backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Uninstall' })).toBeNull();
  });

  it('closes when its app is removed', async () => {
    const device = await openUserApps();
    await pressTestId('app-row-com.notes');
    await actAndSettle(() => device.removeApp('com.notes'));
    expect(getListedPackageNames()).toEqual(['org.zebra']);
  });
});
