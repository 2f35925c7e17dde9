import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/device/createFakeDevice';
import { OWN_PACKAGE_NAME } from '@/dev/device/fakeApp';
import { MAX_CHANGE_COUNT } from '@/stores/permissionChangeStore';
import { actAndSettle, relaunchApp, renderApp } from '@/tests/support/renderApp';
import { qualifyPermissions } from '@/tests/support/riskBuilders';
import {
  getListedKeys,
  pressButton,
  pressHardwareBack,
  pressTestId,
  withinTestId,
} from '@/tests/support/userActions';

import { createAppSpec, getListedAppNames } from './riskActions';

const HIGH_RISK_PERMISSIONS = ['READ_SMS', 'READ_CONTACTS', 'CALL_PHONE'];
const torch = createAppSpec('Torch', ['CAMERA']);
const highRiskApp = createAppSpec('Chat', HIGH_RISK_PERMISSIONS);

function addSmsToTorch(device: FakeDevice) {
  device.updateApp(torch.packageName, {
    requestedPermissions: qualifyPermissions('CAMERA', 'READ_SMS'),
  });
}

describe('Worth a look', () => {
  const specialAccess = { ACCESSIBILITY: 'GRANTED' } as const;

  it('names a hidden app on Home and states the facts about it', async () => {
    const overrides = { specialAccess, launchable: false, installerPackageName: null };
    await renderApp({ apps: [torch, createAppSpec('Sync', [], overrides)] });
    expect(screen.getByText('Sync has special access.')).toBeOnTheScreen();

    await pressTestId('home-worth-a-look');

    expect(getListedAppNames()).toEqual(['sync']);
    const row = withinTestId('app-row-org.example.sync');
    expect(row.getByText('Has no icon in your app list')).toBeOnTheScreen();
    expect(row.getByText('Not installed from a known store')).toBeOnTheScreen();
    expect(row.getByText('Accessibility')).toBeOnTheScreen();
  });

  it('shows no card for a launchable store app with special access', async () => {
    await renderApp({ apps: [createAppSpec('Reader', [], { specialAccess })] });

    expect(screen.queryByTestId('home-worth-a-look')).toBeNull();
  });
});

describe('What changed', () => {
  it('shows no card on the first launch', async () => {
    await renderApp({ apps: [highRiskApp] });

    expect(screen.queryByTestId('home-what-changed')).toBeNull();
  });

  it('shows a permission that an update added while this app was closed', async () => {
    const device = await renderApp({ apps: [torch] });

    await relaunchApp(device, () => addSmsToTorch(device));

    expect(screen.getByText('Torch now asks for SMS. Low to Medium.')).toBeOnTheScreen();
  });

  it('says "more" for an area that the app already requested', async () => {
    const device = await renderApp({ apps: [highRiskApp] });
    const requestedPermissions = qualifyPermissions(...HIGH_RISK_PERMISSIONS, 'SEND_SMS');

    await actAndSettle(() => device.updateApp(highRiskApp.packageName, { requestedPermissions }));

    expect(screen.getByText('Chat now asks for more SMS access.')).toBeOnTheScreen();
  });

  it('shows gained special access', async () => {
    const device = await renderApp({ apps: [torch] });

    await relaunchApp(device, () =>
      device.setSpecialAccess(torch.packageName, { KEYBOARD: 'GRANTED' }),
    );

    expect(screen.getByText('Torch gained special access: Keyboard.')).toBeOnTheScreen();
  });

  it('shows a newly installed high-risk app', async () => {
    const device = await renderApp({ apps: [torch] });

    await actAndSettle(() => device.installApp(highRiskApp));

    expect(screen.getByText('Chat is new and rated high risk.')).toBeOnTheScreen();
  });

  it('shows nothing when hidden apps become visible', async () => {
    const device = await renderApp({ apps: [highRiskApp], isVisibilityLimited: true });

    await relaunchApp(device, () => device.updateSettings({ isVisibilityLimited: false }));

    expect(screen.queryByTestId('home-what-changed')).toBeNull();
  });

  it('shows nothing when this app gains all-files access', async () => {
    const device = await renderApp({ apps: [{ packageName: OWN_PACKAGE_NAME }] });

    await relaunchApp(device, () =>
      device.setSpecialAccess(OWN_PACKAGE_NAME, { ALL_FILES: 'GRANTED' }),
    );

    expect(screen.queryByTestId('home-what-changed')).toBeNull();
  });

  it('starts a new baseline when the stored snapshot is corrupt', async () => {
    const device = await renderApp({ apps: [highRiskApp] });

    await relaunchApp(device, () => device.storedValues.set('permission-changes', '{"state":'));

    expect(screen.queryByTestId('home-what-changed')).toBeNull();
    expect(device.storedValues.get('permission-changes')).toContain(highRiskApp.packageName);
  });

  it('removes the card once opened, and keeps the history in Permission Manager', async () => {
    const device = await renderApp({ apps: [torch] });
    await actAndSettle(() => addSmsToTorch(device));
    await pressTestId('home-what-changed');
    await pressHardwareBack();

    await relaunchApp(device);

    expect(screen.queryByTestId('home-what-changed')).toBeNull();
    await pressTestId('home-tile-permissions');
    await pressButton(/What changed/);
    expect(getListedKeys('change-row-')).toEqual([torch.packageName]);
  });

  it('clears the history, and does not report the same change again', async () => {
    const device = await renderApp({ apps: [torch] });
    await actAndSettle(() => addSmsToTorch(device));
    await pressTestId('home-what-changed');

    await pressButton('Clear history');
    await pressButton('Clear');

    expect(screen.getByText('No changes')).toBeOnTheScreen();
    await relaunchApp(device);
    expect(screen.queryByTestId('home-what-changed')).toBeNull();
  });

  it('keeps at most 100 changes', async () => {
    const device = await renderApp({ apps: [torch] });

    await relaunchApp(device, () => {
      for (let index = 0; index < MAX_CHANGE_COUNT + 5; index += 1) {
        device.installApp(createAppSpec(`Chat${index}`, HIGH_RISK_PERMISSIONS));
      }
    });

    expect(screen.getByText('99 more changes')).toBeOnTheScreen();
    const storedValue = JSON.parse(device.storedValues.get('permission-changes') ?? '');
    expect(storedValue.state.changes).toHaveLength(100);
  });
});
