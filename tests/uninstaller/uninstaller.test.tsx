import { screen } from '@testing-library/react-native';

import type { FakeDeviceConfig } from '@/dev/device/createFakeDevice';

import { actAndSettle, renderApp } from '../support/renderApp';
import {
  getListedPackageNames,
  pressButton,
  pressTestId,
  pressText,
  withinTestId,
} from '../support/userActions';

const APPS = [
  {
    packageName: 'org.daily',
    label: 'Daily',
    lastUsedAt: '2027-01-09T12:00:00.000Z',
    sizeBytes: 10_000_000,
    dataBytes: 90_000_000,
  },
  { packageName: 'org.forgotten', label: 'Forgotten', lastUsedAt: '2026-11-20T12:00:00.000Z' },
  { packageName: 'org.unopened', label: 'Unopened', lastUsedAt: null },
  { packageName: 'app.sparekeep', label: 'Sparekeep' },
  { packageName: 'com.android.clock', label: 'Clock', isSystem: true },
];

async function openUninstaller(config: FakeDeviceConfig = {}) {
  jest.setSystemTime(new Date('2027-01-10T12:00:00.000Z'));
  const device = await renderApp({ apps: APPS, ...config });
  await pressTestId('home-tile-uninstaller');
  return device;
}

describe('Uninstaller', () => {
  it('acceptance check 9: Select All selects only user apps, without this app or system apps', async () => {
    await openUninstaller();
    await pressButton('Select All');
    expect(getListedPackageNames()).toEqual(['org.daily', 'org.forgotten', 'org.unopened']);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Uninstall (3)' })).toBeEnabled();
  });

  it('disables Uninstall while nothing is selected', async () => {
    await openUninstaller();
    expect(screen.getByRole('button', { name: 'Uninstall (0)' })).toBeDisabled();
  });

  it('opens App Details from the info icon', async () => {
    await openUninstaller();
    await pressButton('Details of Daily');
    expect(screen.getByText('App Details')).toBeOnTheScreen();
  });

  it('charts the largest apps in descending order', async () => {
    const apps = ['A', 'B', 'C', 'D', 'E'].map((label, index) => ({
      packageName: `org.${label}`,
      label,
      sizeBytes: (index + 1) * 1_000_000,
    }));
    await openUninstaller({ apps, hasUsageAccess: false });
    expect(screen.getByTestId('largest-apps')).toHaveTextContent(
      /E5\.0 MBD4\.0 MBC3\.0 MBB2\.0 MB$/,
    );
  });
});

describe('Uninstaller with usage access', () => {
  it("adds an app's data to its size", async () => {
    await openUninstaller();
    expect(screen.getByTestId('app-row-org.daily')).toHaveTextContent(/100\.0 MB/);
    expect(screen.getByText('With data and cache')).toBeOnTheScreen();
  });

  it('says "No recorded use" for an app without a record', async () => {
    await openUninstaller();
    expect(withinTestId('app-row-org.unopened').getByText('No recorded use')).toBeOnTheScreen();
  });

  it.each([
    [30, ['org.forgotten', 'org.unopened']],
    [90, ['org.unopened']],
  ])('filters the apps not used in %i days', async (dayCount, expectedPackageNames) => {
    await openUninstaller();
    await pressText(`Not used in ${dayCount} days`);
    expect(getListedPackageNames()).toEqual(expectedPackageNames);
  });

  it('does not call a recently installed app unused', async () => {
    await openUninstaller({
      apps: [{ packageName: 'org.new', installedAt: '2027-01-02T12:00:00.000Z', lastUsedAt: null }],
    });
    await pressText('Not used in 30 days');
    expect(screen.getByText('No unused apps')).toBeOnTheScreen();
  });

  it('sorts by last use', async () => {
    await openUninstaller();
    await pressButton('Sort by');
    await pressText('Unused longest');
    expect(getListedPackageNames()).toEqual(['org.unopened', 'org.forgotten', 'org.daily']);
  });

  it('lists every app again when the access is revoked under a filter', async () => {
    const device = await openUninstaller();
    await pressText('Not used in 90 days');
    device.moveToBackground();
    device.updateSettings({ hasUsageAccess: false });
    await actAndSettle(device.moveToForeground);
    expect(getListedPackageNames()).toHaveLength(3);
  });
});

describe('Uninstaller without usage access', () => {
  it('labels sizes as app size only', async () => {
    await openUninstaller({ hasUsageAccess: false });
    expect(screen.getByTestId('app-row-org.daily')).toHaveTextContent(/· 10\.0 MB/);
    expect(screen.getByText('App size only')).toBeOnTheScreen();
  });

  it("explains the access before Android's page opens", async () => {
    const device = await openUninstaller({ hasUsageAccess: false });
    await pressText("Find apps you don't use");
    expect(screen.getByText('Allow usage access?')).toBeOnTheScreen();
    expect(device.prompts.history).toEqual([]);
  });

  it('links the explanation to About Permissions', async () => {
    await openUninstaller({ hasUsageAccess: false });
    await pressText("Find apps you don't use");
    await pressButton('About Permissions');
    expect(screen.getByText('Nothing is collected or shared')).toBeOnTheScreen();
  });

  it('lists the apps not used in 30 days once the access is granted', async () => {
    await openUninstaller({ hasUsageAccess: false, promptPolicy: 'CONFIRM' });
    await pressText("Find apps you don't use");
    await pressButton('Grant');
    expect(getListedPackageNames()).toEqual(['org.forgotten', 'org.unopened']);
  });
});
