import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '@/dev/device/createFakeDevice';
import { generateApps } from '@/dev/scenarios/generateApps';
import { actAndSettle, launchApp, relaunchApp, renderApp } from '@/tests/support/renderApp';
import {
  pressButton,
  pressHardwareBack,
  pressTestId,
  selectFilter,
  withinTestId,
} from '@/tests/support/userActions';
import { RISK_LEVELS } from '@/types/permission';
import { sumBy } from '@/utils/sumBy';

import { createAppSpec, getListedAppNames, openRiskApps } from './riskActions';

const HIGH_RISK_PERMISSIONS = ['READ_SMS', 'READ_CONTACTS', 'ACCESS_FINE_LOCATION', 'CAMERA'];
const userApp = createAppSpec('Chat', HIGH_RISK_PERMISSIONS);
const systemApp = createAppSpec('Dialer', HIGH_RISK_PERMISSIONS, { isSystem: true });
const unreadableApp = createAppSpec('Locked', [], { hasUnreadablePermissions: true });

function getTabCount(level: string): number {
  return Number(withinTestId(`risk-tab-${level}`).getByText(/^\d+$/).props.children);
}

describe('Risk Apps', () => {
  it('opens on the highest level with user apps, and shows their reason and score', async () => {
    await openRiskApps({ apps: [userApp, systemApp] });

    expect(getListedAppNames()).toEqual(['chat']);
    const row = withinTestId('app-row-org.example.chat');
    expect(row.getByText('Location, contacts, SMS…')).toBeOnTheScreen();
    expect(row.getByText('11')).toBeOnTheScreen();
  });

  it('applies the type filter to the counts and the list', async () => {
    await openRiskApps({ apps: [userApp, systemApp] });

    await selectFilter(/All/);

    expect(getTabCount('HIGH')).toBe(2);
    expect(getListedAppNames()).toEqual(['chat', 'dialer']);
  });

  it('keeps the filter and the sort order after a restart', async () => {
    const device = await openRiskApps({ apps: [userApp, systemApp] });
    await selectFilter(/All/);
    await pressButton(/Sort Z to A/);

    await relaunchApp(device);
    await pressTestId('home-tile-risk');

    expect(getListedAppNames()).toEqual(['dialer', 'chat']);
  });

  it('opens App Details from a row', async () => {
    await openRiskApps({ apps: [userApp] });

    await pressTestId('app-row-org.example.chat');

    expect(withinTestId('risk-card').getByText('Score 11')).toBeOnTheScreen();
  });

  it('marks special access on an app that scores No Risk', async () => {
    const specialAccess = { ACCESSIBILITY: 'GRANTED', DEVICE_ADMIN: 'GRANTED' } as const;
    await openRiskApps({ apps: [createAppSpec('Helper', [], { specialAccess })] });

    await pressTestId('risk-tab-NONE');

    expect(withinTestId('app-row-org.example.helper').getByText('Accessibility +1')).toBeTruthy();
  });

  it('lists an unreadable app separately and not under No Risk', async () => {
    await openRiskApps({ apps: [unreadableApp] });
    await pressTestId('risk-tab-NONE');
    expect(getListedAppNames()).toEqual([]);

    await pressButton(/1 app has an unknown risk/);

    expect(getListedAppNames()).toEqual(['locked']);
  });

  it('rates the other apps when one of 600 is unreadable', async () => {
    const readableApps = generateApps(599, 1).map((app) => ({
      ...app,
      hasUnreadablePermissions: false,
    }));
    const device = await openRiskApps({ apps: [...readableApps, unreadableApp] });

    await selectFilter(/All/);

    expect(sumBy(RISK_LEVELS, getTabCount)).toBe(device.listApps().length - 1);
    expect(screen.getByText('1 app has an unknown risk')).toBeOnTheScreen();
  });

  it('drops an app that is removed while the list is open', async () => {
    const device = await openRiskApps({ apps: [userApp] });
    await pressTestId('risk-tab-HIGH');

    await actAndSettle(() => device.removeApp(userApp.packageName));

    expect(screen.getByText('No high-risk apps')).toBeOnTheScreen();
  });

  it('shows the limit when some apps are hidden', async () => {
    await openRiskApps({ apps: [userApp], isVisibilityLimited: true });

    expect(screen.getByText('Some apps are hidden')).toBeOnTheScreen();
  });

  it('shows no count after a failed scan, and the list after Retry', async () => {
    const device = createFakeDevice({ apps: [userApp] });
    device.faults.failCall({ name: 'listApps' }, 'PACKAGE_QUERY_FAILED');
    await launchApp(device);
    await pressTestId('home-tile-risk');
    expect(withinTestId('risk-tab-HIGH').queryByText('0')).toBeNull();

    await pressButton('Retry');

    expect(getListedAppNames()).toEqual(['chat']);
  });

  it('explains the score in a dialog that Back closes', async () => {
    await openRiskApps({ apps: [userApp] });
    await pressButton('How the score works');
    expect(screen.getByText('4 to 8 points')).toBeOnTheScreen();

    await pressHardwareBack();

    expect(getListedAppNames()).toEqual(['chat']);
  });
});

describe('risk summary on Home', () => {
  it('counts only user apps, and unknown ones separately', async () => {
    await renderApp({ apps: [userApp, systemApp, unreadableApp] });

    const card = withinTestId('home-risk-summary');
    expect(card.getByText('1 high')).toBeOnTheScreen();
    expect(card.getByText('1 unknown')).toBeOnTheScreen();
  });

  it('opens the user apps although another filter was stored', async () => {
    await openRiskApps({ apps: [userApp, systemApp] });
    await selectFilter(/System/);
    await pressHardwareBack();

    await pressTestId('home-risk-summary');

    expect(getListedAppNames()).toEqual(['chat']);
  });
});
