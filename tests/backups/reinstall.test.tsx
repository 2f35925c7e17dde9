import { screen } from '@testing-library/react-native';

import { createApkContent } from '@/dev/device/apkContent';
import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import type { DeviceSettings } from '@/dev/device/settings';

import {
  BANK,
  BANK_STEM,
  CHAT,
  CHAT_STEM,
  getListedStems,
  getRow,
  pressBackupAction,
  renderBackups,
  updateBank,
} from './backupScenarios';
import { getSystemPromptKinds } from '../support/deviceLogs';
import { pressButton, pressTestId } from '../support/userActions';

const OVERWRITE_WARNING = /Restoring over a banking or business app may damage its data/;

/** Opens Backups with a backup of `app`, which is no longer installed. */
function renderRemovedApp(app: FakeAppSpec, settings: Partial<DeviceSettings> = {}) {
  return renderBackups([app], (device) => {
    device.removeApp(app.packageName);
    device.updateSettings(settings);
  });
}

describe('reinstalling over an installed app', () => {
  it('acceptance check 8: the overwrite warning appears before the system installer opens', async () => {
    const device = await renderBackups([BANK], ({ prompts }) => prompts.setPolicy('WAIT'));
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText(OVERWRITE_WARNING)).toBeOnTheScreen();
    expect(getSystemPromptKinds(device)).toEqual([]);
    await pressButton('Reinstall');
    expect(device.prompts.getCurrent()).toMatchObject({ kind: 'INSTALL', packageName: 'com.bank' });
  });

  it('opens no installer when the warning is cancelled', async () => {
    const device = await renderBackups([BANK]);
    await pressBackupAction(BANK_STEM, 'Reinstall');
    await pressButton('Cancel');
    expect(getSystemPromptKinds(device)).toEqual([]);
  });

  it('warns again after a confirmed warning, without an option to stop', async () => {
    await renderBackups([BANK]);
    await pressBackupAction(BANK_STEM, 'Reinstall');
    await pressButton('Reinstall');
    await pressButton('Done');
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText(OVERWRITE_WARNING)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('warns of a downgrade and then reports its failure', async () => {
    await renderBackups([BANK], updateBank);
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText('Downgrade to an older version')).toBeOnTheScreen();
    await pressButton('Try anyway');
    await pressButton('Reinstall');
    expect(screen.getByText('0 reinstalled, 1 failed')).toBeOnTheScreen();
    expect(
      screen.getByText(/needs an uninstall first, which erases the app's data/),
    ).toBeOnTheScreen();
  });

  it('warns when the installed app has another signature', async () => {
    const device = await renderBackups([BANK], ({ installApp }) =>
      installApp({ ...BANK, signer: 'other' }),
    );
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText('Different signature')).toBeOnTheScreen();
    expect(getSystemPromptKinds(device)).toEqual([]);
  });
});

describe('reinstalling a removed app', () => {
  it('installs all four APKs of an app with three splits', async () => {
    const device = await renderRemovedApp(CHAT);
    await pressBackupAction(CHAT_STEM, 'Reinstall');
    expect(screen.getByText('Reinstalled · 4 parts')).toBeOnTheScreen();
    expect(device.getApp(CHAT.packageName)?.splitApkCount).toBe(3);
    await pressButton('Done');
    expect(getRow(CHAT_STEM).getByText('Saved')).toBeOnTheScreen();
  });

  it('installs an app whose source file was not named base.apk', async () => {
    await renderRemovedApp({ ...BANK, baseApkFileName: 'Clock.apk' });
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText('1 reinstalled')).toBeOnTheScreen();
  });

  it('installs an unchecked APK', async () => {
    await renderBackups([], ({ files }) => files.putFile('bank.apk', createApkContent(BANK)));
    await pressBackupAction('bank', 'Reinstall');
    expect(screen.getByText('1 reinstalled')).toBeOnTheScreen();
  });

  it('warns that Android 14 refuses an app that targets SDK 22', async () => {
    await renderRemovedApp({ ...BANK, targetSdkVersion: 22 }, { sdkVersion: 34 });
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText(/so old that this phone won't install it/)).toBeOnTheScreen();
  });

  it('describes splits for another CPU in plain words', async () => {
    await renderRemovedApp({ ...CHAT, abi: 'arm64-v8a' }, { supportedAbis: ['x86_64'] });
    await pressBackupAction(CHAT_STEM, 'Reinstall');
    expect(screen.getByText(/Made for a different kind of phone/)).toBeOnTheScreen();
  });

  it('names both causes of a conflict with a copy in a work profile', async () => {
    await renderBackups([BANK], (device) => {
      device.installApp({ ...BANK, signer: 'other', hasWorkProfileCopy: true });
      device.removeApp(BANK.packageName);
    });
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText(/signed by someone else, or .* work profile/)).toBeOnTheScreen();
  });
});

describe('reinstalling on a restrictive device', () => {
  it('explains blocked installs, opens the unknown-sources page and continues', async () => {
    const device = await renderRemovedApp(BANK, { canInstallPackages: false });
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText('Allow installing apps')).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(getSystemPromptKinds(device)).toEqual(['UNKNOWN_SOURCES', 'INSTALL']);
    expect(screen.getByText('1 reinstalled')).toBeOnTheScreen();
  });

  it('names a policy block and does not open the unknown-sources page', async () => {
    const device = await renderRemovedApp(BANK, { blocksInstallsByPolicy: true });
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText(/Auto Blocker/)).toBeOnTheScreen();
    expect(getSystemPromptKinds(device)).not.toContain('UNKNOWN_SOURCES');
  });

  it('installs a single APK although the ROM rejects sessions', async () => {
    await renderRemovedApp(BANK, { rejectsInstallSessions: true });
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText('1 reinstalled')).toBeOnTheScreen();
  });

  it('names the ROM setting that blocks a split app', async () => {
    await renderRemovedApp(CHAT, { rejectsInstallSessions: true });
    await pressBackupAction(CHAT_STEM, 'Reinstall');
    expect(screen.getByText(/system optimization in Developer options/)).toBeOnTheScreen();
  });

  it('waits with Cancel when the installer sends no status, and works afterwards', async () => {
    const device = await renderRemovedApp(BANK, { omitsStatusOnDismiss: true });
    device.prompts.setPolicy('DISMISS');
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText("Waiting for Android's installer…")).toBeOnTheScreen();
    await pressButton('Cancel');
    await pressButton('Done');
    device.prompts.setPolicy('CONFIRM');
    await pressBackupAction(BANK_STEM, 'Reinstall');
    expect(screen.getByText('1 reinstalled')).toBeOnTheScreen();
  });
});

describe('reinstalling a faulty backup', () => {
  async function reinstallAfter(changeFiles: (files: FakeDevice['files']) => void) {
    const device = await renderRemovedApp(BANK);
    changeFiles(device.files);
    await pressBackupAction(BANK_STEM, 'Reinstall');
    return device;
  }

  it('offers to delete a backup whose file is missing', async () => {
    const device = await reinstallAfter((files) => files.deletePath(`${BANK_STEM}.apk`));
    expect(screen.getByText('The backup file is missing')).toBeOnTheScreen();
    await pressButton('Delete');
    await pressButton('Done');
    expect(getListedStems()).toEqual([]);
    expect(device.files.listFiles()).toEqual([]);
  });

  it('marks a backup whose file is missing when its deletion is declined', async () => {
    await reinstallAfter((files) => files.deletePath(`${BANK_STEM}.apk`));
    await pressButton('Cancel');
    await pressButton('Done');
    await pressTestId(`backup-row-${BANK_STEM}`);
    expect(screen.getByText('Damaged')).toBeOnTheScreen();
    expect(screen.getByText(/The file is missing/)).toBeOnTheScreen();
  });

  it('refuses a corrupt backup and stops offering Reinstall for it', async () => {
    const device = await reinstallAfter((files) => files.corruptFile(`${BANK_STEM}.apk`));
    expect(getSystemPromptKinds(device)).toEqual([]);
    await pressButton('Done');
    await pressTestId(`backup-row-${BANK_STEM}`);
    expect(screen.getByText(/The backup is damaged/)).toBeOnTheScreen();
    expect(screen.queryByText('Reinstall')).toBeNull();
  });
});
