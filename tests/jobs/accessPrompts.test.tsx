import { screen } from '@testing-library/react-native';

import { ALPHA, APPS, getHeading, openUninstallConfirmation, startBackup } from './jobSteps';
import { actAndSettle, renderApp } from '../support/renderApp';
import { pressButton, pressHardwareBack } from '../support/userActions';

describe('storage access prompt', () => {
  async function openStoragePrompt() {
    const device = await renderApp({ apps: APPS, hasStorageAccess: false });
    await startBackup([ALPHA]);
    return device;
  }

  it('continues the backup after Grant', async () => {
    const device = await openStoragePrompt();
    await pressButton('Grant');
    await actAndSettle(device.prompts.confirm);
    expect(getHeading('1 saved')).toBeOnTheScreen();
  });

  it('names the cause when the user returns without granting access', async () => {
    const device = await openStoragePrompt();
    await pressButton('Grant');
    await actAndSettle(device.prompts.dismiss);
    expect(screen.getByText(/Sparekeep has no access to storage/)).toBeOnTheScreen();
  });

  it('keeps the selection on Cancel', async () => {
    await openStoragePrompt();
    await pressButton('Cancel');
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('continues the backup after access is granted on About Permissions', async () => {
    const device = await openStoragePrompt();
    await pressButton('About Permissions');
    await pressButton(/^Grant/);
    await actAndSettle(device.prompts.confirm);
    await pressHardwareBack();
    expect(getHeading('1 saved')).toBeOnTheScreen();
    expect(device.prompts.history).toHaveLength(1);
  });

  it('opens About Permissions, and asks again after Back', async () => {
    await openStoragePrompt();
    await pressButton('About Permissions');
    expect(getHeading('About Permissions')).toBeOnTheScreen();
    await pressHardwareBack();
    expect(getHeading('Allow access to storage')).toBeOnTheScreen();
  });
});

describe('install access prompt', () => {
  async function openInstallPrompt() {
    const device = await renderApp({
      apps: APPS,
      canInstallPackages: false,
      promptPolicy: 'CONFIRM',
    });
    await openUninstallConfirmation([ALPHA]);
    await pressButton('Save, then uninstall');
    await pressButton('Reinstall Alpha');
    return device;
  }

  it('continues the reinstall after installs are allowed', async () => {
    await openInstallPrompt();
    await pressButton('Open settings');
    expect(getHeading('1 reinstalled')).toBeOnTheScreen();
  });

  it('links the summary to the unknown-sources page after Cancel', async () => {
    const device = await openInstallPrompt();
    await pressButton('Cancel');
    expect(getHeading('0 reinstalled, 1 failed')).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(device.prompts.history.at(-1)).toEqual({ kind: 'UNKNOWN_SOURCES' });
  });

  it('continues the reinstall after installs are allowed on About Permissions', async () => {
    const device = await openInstallPrompt();
    await pressButton('About Permissions');
    await pressButton(/^Grant.*install/i);
    await pressHardwareBack();
    expect(getHeading('1 reinstalled')).toBeOnTheScreen();
    expect(device.prompts.history.filter(({ kind }) => kind === 'UNKNOWN_SOURCES')).toHaveLength(1);
  });

  it('hides the running job for About Permissions, and returns on top of it', async () => {
    await openInstallPrompt();
    await pressButton('About Permissions');
    expect(getHeading('About Permissions')).toBeOnTheScreen();
    await pressHardwareBack();
    expect(getHeading('Allow installing apps')).toBeOnTheScreen();
    await pressHardwareBack();
    expect(getHeading('0 reinstalled, 1 failed')).toBeOnTheScreen();
  });
});
