import { screen } from '@testing-library/react-native';

import { createApkContent } from '@/dev/device/apkContent';
import type { FakeDevice } from '@/dev/device/createFakeDevice';

import {
  BANK,
  BANK_STEM,
  CHAT,
  CHAT_STEM,
  getListedStems,
  pressBackupAction,
  pressMenuAction,
  renderBackups,
  saveApps,
  updateBank,
} from './backupScenarios';
import {
  getListedKeys,
  longPressTestId,
  pressButton,
  pressHardwareBack,
  pressTestId,
} from '../support/userActions';

const CLOCK = { packageName: 'com.clock', label: 'Clock', isSystem: true };

const getChecklistRow = (stem: string) => screen.getByTestId(`checklist-row-${stem}`);

describe('Restore missing apps', () => {
  async function openMissingApps() {
    const apps = [BANK, CHAT, CLOCK];
    const device = await renderBackups(apps, ({ removeApp }) =>
      apps.forEach((app) => removeApp(app.packageName)),
    );
    await pressButton('Restore missing apps');
    return device;
  }

  it('preselects user apps and shows the space that they need', async () => {
    await openMissingApps();
    expect(screen.getByText('2 of 3 selected')).toBeOnTheScreen();
    expect(screen.getByText('Needs 70.0 MB')).toBeOnTheScreen();
  });

  it('says why a system app is not preselected', async () => {
    await openMissingApps();
    expect(getChecklistRow('com.clock_1')).not.toBeChecked();
    expect(getChecklistRow('com.clock_1')).toHaveTextContent(/A system app/);
  });

  it('says why an app that was uninstalled here is not preselected', async () => {
    await renderBackups([BANK]);
    await pressHardwareBack();
    await pressTestId('home-tile-user-apps');
    await longPressTestId('app-row-com.bank');
    await pressButton('Uninstall');
    await pressButton(/^Uninstall/);
    await pressButton('Done');
    await pressHardwareBack();
    await pressTestId('home-tile-backups');
    await pressMenuAction('Restore missing apps');
    expect(getChecklistRow(BANK_STEM)).not.toBeChecked();
    expect(getChecklistRow(BANK_STEM)).toHaveTextContent(/You uninstalled this app/);
  });

  it('reinstalls only the selected apps and leaves the others deselected', async () => {
    const device = await openMissingApps();
    await pressTestId(`checklist-row-${BANK_STEM}`);
    await pressButton('Reinstall (1)');
    await pressButton('Done');
    expect(device.listApps().map((app) => app.packageName)).toEqual([CHAT.packageName]);
    expect(screen.getByText('0 of 2 selected')).toBeOnTheScreen();
  });

  it('selects every row on Select All and disables Reinstall on Select None', async () => {
    await openMissingApps();
    await pressButton('Select All');
    expect(screen.getByText('3 of 3 selected')).toBeOnTheScreen();
    await pressButton('Select None');
    expect(screen.getByRole('button', { name: 'Reinstall (0)' })).toBeDisabled();
  });

  it('says when no app is missing', async () => {
    await renderBackups([BANK]);
    await pressMenuAction('Restore missing apps');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('Remove older versions', () => {
  /** BANK has backups of the version codes 10 and 20, and CHAT has one backup. */
  function renderTwoVersions(changeDevice?: (device: FakeDevice) => unknown) {
    return renderBackups([BANK, CHAT], async (device) => {
      updateBank(device);
      await saveApps(device, [BANK]);
      changeDevice?.(device);
    });
  }

  it('preselects the older backup and shows the space gained', async () => {
    await renderTwoVersions();
    await pressMenuAction('Remove older versions');
    expect(getListedKeys('checklist-row-')).toEqual([BANK_STEM]);
    expect(getChecklistRow(BANK_STEM)).toBeChecked();
    expect(screen.getByText('Frees 20.0 MB')).toBeOnTheScreen();
  });

  it('deletes the selected backups and keeps the newest of each app', async () => {
    await renderTwoVersions();
    await pressMenuAction('Remove older versions');
    await pressButton('Delete (1)');
    await pressButton('Delete');
    await pressButton('Done');
    expect(screen.getByText('No older versions')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getListedStems()).toEqual([CHAT_STEM, 'com.bank_20']);
  });

  it('says why a pinned backup is not preselected', async () => {
    await renderTwoVersions();
    await pressBackupAction(BANK_STEM, 'Pin');
    await pressMenuAction('Remove older versions');
    expect(getChecklistRow(BANK_STEM)).not.toBeChecked();
    expect(getChecklistRow(BANK_STEM)).toHaveTextContent(/You pinned this backup/);
  });

  it('leaves a pinned backup out of Select All', async () => {
    await renderTwoVersions(({ files }) => files.putFile('copy.apk', createApkContent(CHAT)));
    await pressBackupAction(BANK_STEM, 'Pin');
    await pressMenuAction('Remove older versions');
    await pressButton('Select All');
    expect(getChecklistRow('copy')).toBeChecked();
    expect(getChecklistRow(BANK_STEM)).not.toBeChecked();
  });

  it('says why a file without a manifest is not preselected', async () => {
    await renderBackups([BANK], ({ files }) => files.putFile('copy.apk', createApkContent(BANK)));
    await pressMenuAction('Remove older versions');
    expect(getChecklistRow('copy')).not.toBeChecked();
    expect(getChecklistRow('copy')).toHaveTextContent(/may come from another source/);
  });

  it.each([
    {
      condition: 'it is the installed version',
      changeDevice: (device: FakeDevice) => device.installApp(BANK),
      expectedReason: /This is the installed version/,
    },
    {
      condition: 'the newer backup is damaged',
      changeDevice: (device: FakeDevice) => device.files.truncateFile('com.bank_20.apk'),
      expectedReason: /No newer backup is known to replace it/,
    },
  ])('does not preselect a backup when $condition', async ({ changeDevice, expectedReason }) => {
    await renderTwoVersions(changeDevice);
    await pressMenuAction('Remove older versions');
    expect(getChecklistRow(BANK_STEM)).not.toBeChecked();
    expect(getChecklistRow(BANK_STEM)).toHaveTextContent(expectedReason);
  });
});
