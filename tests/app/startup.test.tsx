import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeDevice } from '@/dev/device/createFakeDevice';
import { createMemoryStorage } from '@/dev/device/keyValueStorage';
import * as sorting from '@/domain/apps/sortApps';

import { actAndSettle, launchApp, renderApp } from '../support/renderApp';
import { getListedPackageNames, pressButton, pressTestId, pressText } from '../support/userActions';

const APPS = [
  { packageName: 'org.alpha', label: 'Alpha' },
  { packageName: 'org.zeta', label: 'Zeta' },
];

afterEach(() => jest.restoreAllMocks());

describe('startup', () => {
  it('keeps the splash screen until stored state has loaded', async () => {
    const keyValueStorage = {
      ...createMemoryStorage(new Map()),
      getItem: () => new Promise<null>(() => undefined),
    };
    const device = await renderApp({ keyValueStorage });
    expect(device.uiState.isSplashScreenVisible).toBe(true);
  });

  it('shows Home before the backup directory has been listed', async () => {
    const device = createFakeDevice({ apps: APPS });
    device.faults.holdCall({ name: 'listBackupFiles' });
    await launchApp(device);
    expect(device.uiState.isSplashScreenVisible).toBe(false);
    expect(screen.getByText('Search 2 apps')).toBeOnTheScreen();
  });

  it('shows skeleton rows, not an empty list, while apps load', async () => {
    const device = createFakeDevice({ apps: APPS });
    device.faults.holdCall({ name: 'listApps' });
    await launchApp(device);
    await pressTestId('home-tile-user-apps');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the apps on Retry after a failed scan', async () => {
    const device = createFakeDevice({ apps: APPS });
    device.faults.failCall({ name: 'listApps' }, 'PACKAGE_QUERY_FAILED');
    await launchApp(device);
    await pressTestId('home-tile-user-apps');
    await pressButton('Retry');
    expect(getListedPackageNames()).toEqual(['org.alpha', 'org.zeta']);
  });

  it.each(['{"state":', '{"state":{"appListSort":7},"version":1}', 'null'])(
    'uses default settings when %s is stored',
    async (storedText) => {
      const device = createFakeDevice({ apps: APPS });
      device.storedValues.set('settings', storedText);
      await launchApp(device);
      await pressTestId('home-tile-user-apps');
      expect(getListedPackageNames()).toEqual(['org.alpha', 'org.zeta']);
    },
  );

  it('applies a setting and says so when its write is rejected', async () => {
    const device = await renderApp({ apps: APPS });
    device.faults.setRejectsStorageWrites(true);
    await pressTestId('home-tile-user-apps');
    await pressButton('Sort by');
    await pressText('Name, Z to A');
    expect(getListedPackageNames()).toEqual(['org.zeta', 'org.alpha']);
    expect(screen.getByText("Couldn't store your latest changes")).toBeOnTheScreen();
  });
});

describe('activity recreation', () => {
  it('continues a running backup', async () => {
    const device = await renderApp({ apps: APPS });
    const copy = device.faults.holdCall({ name: 'copyBaseApk', phase: 'DURING' });
    await pressTestId('home-tile-user-apps');
    await pressTestId('app-row-org.alpha');
    await pressButton('Backup');
    screen.unmount();
    render(<App services={device.services} />);
    await actAndSettle();
    await actAndSettle(copy.release);
    expect(screen.getByRole('heading', { name: '1 saved' })).toBeOnTheScreen();
  });
});

describe('recovery screen', () => {
  it('starts the app on "Try again" after a failed start', async () => {
    const device = createFakeDevice({ apps: APPS });
    device.faults.failCall({ name: 'getDeviceInfo' }, 'UNKNOWN');
    await launchApp(device);
    await pressButton('Try again');
    expect(screen.getByText('Search 2 apps')).toBeOnTheScreen();
  });

  it('replaces a screen that throws while rendering', async () => {
    await renderApp({ apps: APPS });
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(sorting, 'sortApps').mockImplementation(() => {
      throw new Error('Render failure');
    });
    await pressTestId('home-tile-user-apps');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('limited visibility', () => {
  it('shows the explainer card on Home', async () => {
    await renderApp({ apps: APPS, isVisibilityLimited: true });
    expect(screen.getByText('Some apps are hidden')).toBeOnTheScreen();
  });

  it('reloads every app after Grant in the list banner', async () => {
    const device = await renderApp({ apps: APPS, isVisibilityLimited: true });
    await pressTestId('home-tile-user-apps');
    await pressButton('Grant');
    await actAndSettle(device.prompts.confirm);
    expect(getListedPackageNames()).toEqual(['org.alpha', 'org.zeta']);
    expect(screen.queryByText('Some apps are hidden')).toBeNull();
  });
});
