import { screen } from '@testing-library/react-native';

import {
  BANK,
  BANK_STEM,
  getListedStems,
  pressBackupAction,
  renderBackups,
  updateBank,
} from './backupScenarios';
import { getSystemPromptKinds } from '../support/deviceLogs';
import { pressButton, pressTestId } from '../support/userActions';

const ROLLBACK_LABEL = 'Go back to this version';

describe('going back to an older version', () => {
  it('is not offered for the installed version', async () => {
    await renderBackups([BANK]);
    await pressTestId(`backup-row-${BANK_STEM}`);
    expect(screen.queryByText(ROLLBACK_LABEL)).toBeNull();
  });

  it('warns that the data is erased before any system prompt', async () => {
    const device = await renderBackups([BANK], updateBank);
    await pressBackupAction(BANK_STEM, ROLLBACK_LABEL);
    expect(screen.getByText('Erase the data of Harbor Bank?')).toBeOnTheScreen();
    expect(getSystemPromptKinds(device)).toEqual([]);
  });

  it('installs the older version and lists a backup of the newer one', async () => {
    const device = await renderBackups([BANK], updateBank);
    await pressBackupAction(BANK_STEM, ROLLBACK_LABEL);
    await pressButton('Erase and go back');
    await pressButton('Done');
    expect(device.getApp(BANK.packageName)?.versionCode).toBe(10);
    expect(getListedStems()).toEqual(['com.bank_20', BANK_STEM]);
  });

  it('offers the newer version again when the install fails', async () => {
    const device = await renderBackups([BANK], updateBank);
    device.faults.failCall({ name: 'installApk' }, 'INSTALL_FAILED');
    await pressBackupAction(BANK_STEM, ROLLBACK_LABEL);
    await pressButton('Erase and go back');
    await pressButton('Reinstall the version you had');
    expect(device.getApp(BANK.packageName)?.versionCode).toBe(20);
  });

  it('is replaced by the reason when Android refuses the old target SDK', async () => {
    await renderBackups([{ ...BANK, targetSdkVersion: 22 }], updateBank);
    await pressTestId(`backup-row-${BANK_STEM}`);
    expect(screen.getByText(/so old that this phone won't install it/)).toBeOnTheScreen();
    expect(screen.queryByText(ROLLBACK_LABEL)).toBeNull();
  });

  it('opens the settings page of an updated system app', async () => {
    const device = await renderBackups([{ ...BANK, isSystem: true }], updateBank);
    await pressBackupAction(BANK_STEM, ROLLBACK_LABEL);
    await pressButton('Open settings');
    expect(getSystemPromptKinds(device)).toEqual(['APP_DETAILS']);
  });
});
