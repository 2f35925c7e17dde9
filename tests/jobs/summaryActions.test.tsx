import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/device/createFakeDevice';

import { ALPHA, completeBackup, getHeading, startUninstall } from './jobSteps';
import { actAndSettle, renderApp } from '../support/renderApp';
import { pressButton, pressHardwareBack, pressTestId } from '../support/userActions';

/** Saves Alpha, applies `changeDevice`, and starts the reinstall of that backup. */
async function reinstallAfterChange(changeDevice: (device: FakeDevice) => void) {
  const device = await renderApp({ apps: [ALPHA], promptPolicy: 'CONFIRM' });
  await completeBackup([ALPHA]);
  await actAndSettle(() => changeDevice(device));
  await pressHardwareBack();
  await pressTestId('home-tile-backups');
  await pressTestId('backup-row-org.alpha_1');
  await pressButton('Reinstall');
  return device;
}

describe('summary of a failed reinstall', () => {
  it('repairs the damaged backup of an installed app on Save again', async () => {
    await reinstallAfterChange((device) => device.files.corruptFile('org.alpha_1.apk'));
    await pressButton('Save again');
    await pressButton('Overwrite');
    expect(getHeading('1 saved')).toBeOnTheScreen();
  });

  it('offers no Save again when the app is not installed', async () => {
    await reinstallAfterChange((device) => {
      device.files.corruptFile('org.alpha_1.apk');
      device.removeApp('org.alpha');
    });
    expect(screen.getByText(/The backup is damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save again' })).toBeNull();
  });

  it('offers no retry for a damaged backup', async () => {
    await reinstallAfterChange((device) => device.files.corruptFile('org.alpha_1.apk'));
    expect(screen.queryByRole('button', { name: 'Retry failed' })).toBeNull();
  });

  it('names other sources in the summary and the sheet when the app of a damaged backup is gone', async () => {
    await reinstallAfterChange((device) => {
      device.files.corruptFile('org.alpha_1.apk');
      device.removeApp('org.alpha');
    });
    expect(screen.getByText(/Import another copy/)).toBeOnTheScreen();
    await pressButton('Done');
    await pressTestId('backup-row-org.alpha_1');
    expect(screen.getByText(/Import another copy/)).toBeOnTheScreen();
  });

  it('offers a rollback after Android refused a downgrade', async () => {
    const device = await reinstallAfterChange(({ updateApp }) => updateApp('org.alpha'));
    await pressButton('Try anyway');
    await pressButton('Reinstall');
    await pressButton('Go back to this version');
    await pressButton('Erase and go back');
    expect(screen.getByText('The older version is installed')).toBeOnTheScreen();
    expect(device.getApp('org.alpha')).toMatchObject({ versionCode: 1 });
  });
});

describe('summary of an uninstall that found a damaged backup', () => {
  it('repairs the backup of the kept app on Save again', async () => {
    const device = await renderApp({ apps: [ALPHA], promptPolicy: 'CONFIRM' });
    await completeBackup([ALPHA]);
    device.files.corruptFile('org.alpha_1.apk');
    await startUninstall([ALPHA]);
    expect(screen.getByText(/^Kept\. The backup is damaged/)).toBeOnTheScreen();
    await pressButton('Save again');
    await pressButton('Overwrite');
    expect(getHeading('1 saved')).toBeOnTheScreen();
  });
});
