import { screen } from '@testing-library/react-native';

import {
  ALPHA,
  APPS,
  BETA,
  completeBackup,
  GAMMA,
  getHeading,
  getJobRow,
  openUninstallConfirmation,
  startUninstall,
} from './jobSteps';
import { actAndSettle, renderApp } from '../support/renderApp';
import {
  getListedKeys,
  getListedPackageNames,
  pressButton,
  pressTestId,
  typeQuery,
} from '../support/userActions';

describe('uninstall confirmation', () => {
  it('says that app data is erased and is not in a backup', async () => {
    await renderApp({ apps: APPS });
    await openUninstallConfirmation([ALPHA]);
    expect(getHeading('Uninstall Alpha?')).toBeOnTheScreen();
    expect(
      screen.getByText(/game files will be erased\. They are not in a backup/),
    ).toBeOnTheScreen();
  });

  it('marks apps without a current backup and apps that Android would not reinstall', async () => {
    await renderApp({ apps: [ALPHA, BETA, { ...GAMMA, targetSdkVersion: 22 }] });
    await completeBackup([ALPHA]);
    await openUninstallConfirmation(APPS);
    expect(screen.getByTestId('uninstall-row-org.alpha')).toHaveTextContent(/Backed up/);
    expect(screen.getByTestId('uninstall-row-org.beta')).toHaveTextContent(/No current backup/);
    expect(screen.getByTestId('uninstall-row-org.gamma')).toHaveTextContent(/Can't be reinstalled/);
  });

  it('lists an app that Android would not reinstall first', async () => {
    await renderApp({ apps: [ALPHA, { ...BETA, targetSdkVersion: 22 }] });
    await openUninstallConfirmation([ALPHA, BETA]);
    expect(getListedKeys('uninstall-row-')).toEqual(['org.beta', 'org.alpha']);
  });

  it('states the space that each choice frees', async () => {
    await renderApp({ apps: APPS });
    await completeBackup([ALPHA]);
    await openUninstallConfirmation([ALPHA, BETA]);
    expect(screen.getAllByText(/^Frees/).map((text) => text.props.children)).toEqual([
      'Frees 10.0 MB plus their data',
      'Frees 30.0 MB plus their data',
    ]);
  });

  it.each([
    ['an unsaved app', ALPHA, 'Frees only its data'],
    ['an app that it would keep', { ...ALPHA, targetSdkVersion: 22 }, 'Frees 0.0 MB'],
  ])('states what saving first frees for %s', async (_subject, app, expectedText) => {
    await renderApp({ apps: [app] });
    await openUninstallConfirmation([app]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('includes app data in the freed space once the Uninstaller has measured it', async () => {
    await renderApp({ apps: [{ ...ALPHA, dataBytes: 90_000_000 }], hasUsageAccess: true });
    await pressTestId('home-tile-uninstaller');
    await pressButton('Select All');
    await pressButton('Uninstall (1)');
    expect(screen.getAllByText(/^Frees/).map((text) => text.props.children)).toEqual([
      'Frees 90.0 MB',
      'Frees 100.0 MB',
    ]);
    expect(screen.getByText(/^Sizes include app data/)).toBeOnTheScreen();
  });

  it('calls an app that was removed meanwhile neither kept nor saved', async () => {
    const device = await renderApp({ apps: APPS });
    await openUninstallConfirmation([ALPHA]);
    await actAndSettle(() => device.removeApp(ALPHA.packageName));
    await pressButton('Save, then uninstall');
    expect(getHeading('1 removed, 0 kept')).toBeOnTheScreen();
    expect(getJobRow(ALPHA).getByText(/^Already uninstalled/)).toBeOnTheScreen();
  });

  it('names only the search results after Select All', async () => {
    const otherApps = Array.from({ length: 48 }, (_, index) => ({ packageName: `net.a${index}` }));
    await renderApp({ apps: [ALPHA, BETA, ...otherApps] });
    await pressTestId('home-tile-uninstaller');
    await typeQuery('org.');
    await pressButton('Select All');
    await pressButton('Uninstall (2)');
    expect(getHeading('Uninstall 2 apps?')).toBeOnTheScreen();
    expect(getListedKeys('uninstall-row-').sort()).toEqual(['org.alpha', 'org.beta']);
  });

  it('opens no system prompt on Cancel', async () => {
    const device = await renderApp({ apps: APPS });
    await openUninstallConfirmation([ALPHA]);
    await pressButton('Cancel');
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(device.prompts.history).toEqual([]);
  });
});

describe('uninstall job', () => {
  it('acceptance check 10: counts a dismissed prompt as kept and refreshes the list', async () => {
    const device = await renderApp({ apps: [ALPHA, BETA] });
    await pressTestId('home-tile-uninstaller');
    await pressTestId('app-row-org.alpha');
    await pressTestId('app-row-org.beta');
    await pressButton('Uninstall (2)');
    await pressButton('Uninstall');
    await actAndSettle(device.prompts.confirm);
    await actAndSettle(device.prompts.dismiss);
    expect(getHeading('1 removed, 1 kept')).toBeOnTheScreen();

    await pressButton('Done');
    expect(getListedPackageNames()).toEqual(['org.beta']);
  });

  it('shows a waiting state while the system prompt is open', async () => {
    await renderApp({ apps: APPS });
    await startUninstall([ALPHA, BETA]);
    expect(getHeading('Uninstalling 1 of 2')).toBeOnTheScreen();
    expect(getJobRow(ALPHA).getByText("Waiting for Android's uninstaller…")).toBeOnTheScreen();
  });

  it('opens the next prompt only when the user is back in the app', async () => {
    const device = await renderApp({ apps: APPS });
    await startUninstall([ALPHA, BETA]);
    await actAndSettle(() => {
      device.moveToBackground();
      device.prompts.confirm();
    });
    expect(device.prompts.getCurrent()).toBeNull();
    await actAndSettle(device.moveToForeground);
    expect(device.prompts.getCurrent()).toMatchObject({ packageName: 'org.beta' });
  });

  it('offers no Reinstall for a removed app that has no backup', async () => {
    await renderApp({ apps: APPS, promptPolicy: 'CONFIRM' });
    await startUninstall([ALPHA]);
    expect(getHeading('1 removed, 0 kept')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Reinstall/ })).toBeNull();
  });
});

describe('uninstall job with a device administrator', () => {
  async function uninstallWithAdministrator() {
    const device = await renderApp({
      apps: [ALPHA, { ...BETA, specialAccess: { DEVICE_ADMIN: 'GRANTED' } }, GAMMA],
      promptPolicy: 'CONFIRM',
    });
    await startUninstall(APPS);
    return device;
  }

  it('keeps it with the reason and removes the others', async () => {
    await uninstallWithAdministrator();
    expect(getHeading('2 removed, 1 kept')).toBeOnTheScreen();
    expect(getJobRow(BETA).getByText(/^Kept\. It is a device administrator/)).toBeOnTheScreen();
  });

  it('removes it on Retry failed after it was turned off through the settings link', async () => {
    const device = await uninstallWithAdministrator();
    await pressButton('Open settings');
    expect(device.prompts.history.at(-1)).toEqual({ kind: 'DEVICE_ADMINS' });
    await pressButton('Retry failed');
    await pressButton('Uninstall');
    expect(getHeading('1 removed, 0 kept')).toBeOnTheScreen();
  });
});

describe('Save, then uninstall', () => {
  async function saveThenUninstall() {
    await openUninstallConfirmation([ALPHA, BETA]);
    await pressButton('Save, then uninstall');
  }

  it('reinstalls one removed split app from the summary', async () => {
    const device = await renderApp({
      apps: [{ ...ALPHA, splitApkCount: 3 }, BETA],
      promptPolicy: 'CONFIRM',
    });
    await saveThenUninstall();
    expect(getHeading('2 removed, 0 kept')).toBeOnTheScreen();

    await pressButton('Reinstall Alpha');
    expect(screen.getByText('Reinstalled · 4 parts')).toBeOnTheScreen();
    expect(device.getApp('org.alpha')).toMatchObject({ splitApkCount: 3 });
    expect(device.getApp('org.beta')).toBeFalsy();
  });

  it('reinstalls every removed app on Reinstall all', async () => {
    await renderApp({ apps: APPS, promptPolicy: 'CONFIRM' });
    await saveThenUninstall();
    await pressButton('Reinstall all');
    expect(getHeading('2 reinstalled')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getListedPackageNames()).toEqual(expect.arrayContaining(['org.alpha', 'org.beta']));
  });

  it('keeps an app whose backup fails, with the reason', async () => {
    const device = await renderApp({ apps: APPS, promptPolicy: 'CONFIRM' });
    device.faults.failCall({ name: 'copyBaseApk', argument: 'org.alpha' }, 'COPY_MISMATCH');
    await saveThenUninstall();
    expect(getHeading('1 removed, 1 kept')).toBeOnTheScreen();
    expect(getJobRow(ALPHA).getByText(/^Kept\. The copy didn't match/)).toBeOnTheScreen();
  });

  it('ends a reinstall on Cancel when the dismissed installer sends no status', async () => {
    const device = await renderApp({
      apps: APPS,
      omitsStatusOnDismiss: true,
      promptPolicy: (prompt) => (prompt.kind === 'INSTALL' ? 'DISMISS' : 'CONFIRM'),
    });
    await saveThenUninstall();
    await pressButton('Reinstall Alpha');
    expect(screen.getByText("Waiting for Android's installer…")).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(getHeading('0 reinstalled, 1 skipped')).toBeOnTheScreen();
    expect(device.getApp('org.alpha')).toBeFalsy();
  });
});
