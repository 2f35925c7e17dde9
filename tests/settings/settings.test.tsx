import { fireEvent, screen } from '@testing-library/react-native';

import { createAppTheme } from '@/config/theme';
import type { FakeDevice, FakeDeviceConfig } from '@/dev/device/createFakeDevice';
import { actAndSettle, relaunchApp, renderApp } from '@/tests/support/renderApp';
import {
  pressButton,
  pressHardwareBack,
  pressTestId,
  pressText,
} from '@/tests/support/userActions';

const SPLIT_SETTING_LABEL = 'Save every part of split apps';

async function openSettings(config: FakeDeviceConfig = {}) {
  const device = await renderApp(config);
  await pressTestId('home-settings');
  return device;
}

async function restartAndOpenSettings(device: FakeDevice) {
  await relaunchApp(device);
  await pressTestId('home-settings');
}

describe('theme', () => {
  it('applies the dark theme at once', async () => {
    await openSettings();

    await pressButton(/^Theme/);
    await pressText('Dark');

    const expectedColor = createAppTheme(true, false).palette.text;
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: expectedColor });
  });

  it('keeps the choice after a restart', async () => {
    const device = await openSettings();
    await pressButton(/^Theme/);
    await pressText('Dark');

    await restartAndOpenSettings(device);

    expect(screen.getByRole('button', { name: /^Theme/ })).toHaveTextContent(/Dark/);
  });

  it('closes the choices on Back and stays in Settings', async () => {
    await openSettings();
    await pressButton(/^Theme/);

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: /^Theme/ })).toHaveTextContent(/Same as phone/);
  });
});

describe('language', () => {
  it('follows the device by default', async () => {
    await openSettings();

    await pressButton(/^Language/);

    expect(screen.getByRole('radio', { name: 'Same as phone' })).toBeChecked();
  });

  it('keeps the choice after a restart', async () => {
    const device = await openSettings();
    await pressButton(/^Language/);
    await pressText('Deutsch');

    await restartAndOpenSettings(device);

    expect(screen.getByText('Deutsch')).toBeOnTheScreen();
  });
});

describe('split APK setting', () => {
  it('is on by default, without a warning', async () => {
    await openSettings();

    expect(screen.getByLabelText(SPLIT_SETTING_LABEL)).toHaveProp('on', true);
    expect(screen.queryByText(/may not reinstall/)).not.toBeOnTheScreen();
  });

  it('warns that backups may not reinstall after a tap on its row', async () => {
    await openSettings();

    await pressText(SPLIT_SETTING_LABEL);

    expect(screen.getByText(/may not reinstall/)).toBeOnTheScreen();
  });

  it('stays off after a restart', async () => {
    const device = await openSettings();
    await actAndSettle(() =>
      fireEvent(screen.getByLabelText(SPLIT_SETTING_LABEL), 'valueChange', false),
    );

    await restartAndOpenSettings(device);

    expect(screen.getByLabelText(SPLIT_SETTING_LABEL)).toHaveProp('on', false);
  });
});

describe('other rows', () => {
  it('shows the backup location and the version', async () => {
    await openSettings();

    expect(screen.getByText('Internal storage › Sparekeep')).toBeOnTheScreen();
    expect(screen.getByText('Sparekeep 1.0.0')).toBeOnTheScreen();
  });

  it('opens the share sheet with a CSV file for Export app list', async () => {
    const device = await openSettings({ promptPolicy: 'CONFIRM' });

    await pressButton(/^Export app list/);

    expect(device.sharedFiles).toEqual([expect.objectContaining({ mimeType: 'text/csv' })]);
  });

  it.each(['How to Use', 'About Permissions', 'Open-source licences'])('opens %s', async (name) => {
    await openSettings();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('shows the copyright and the terms of a library', async () => {
    await openSettings();
    await pressButton('Open-source licences');

    await pressText('@callstack/react-theme-provider');

    expect(
      screen.getByText(/^Copyright .*Callstack\s+Permission is hereby granted/),
    ).toBeOnTheScreen();
  });
});
