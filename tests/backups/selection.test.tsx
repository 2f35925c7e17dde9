import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/device/createFakeDevice';

import {
  BANK,
  BANK_STEM,
  CHAT,
  CHAT_STEM,
  getListedStems,
  renderBackups,
  saveApps,
  updateBank,
} from './backupScenarios';
import {
  longPressTestId,
  pressButton,
  pressHardwareBack,
  pressTestId,
} from '../support/userActions';

async function selectBank(changeDevice?: (device: FakeDevice) => unknown) {
  const device = await renderBackups([BANK, CHAT], changeDevice);
  await longPressTestId(`backup-row-${BANK_STEM}`);
  return device;
}

describe('selecting backups', () => {
  it('shows the count and total size after Select All', async () => {
    await selectBank();
    await pressButton('Select All');
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
    expect(screen.getByText('70.0 MB selected')).toBeOnTheScreen();
  });

  it('does not render the list again', async () => {
    await renderBackups([BANK, CHAT]);
    const listProps = screen.UNSAFE_getByType(FlashList).props;
    await longPressTestId(`backup-row-${BANK_STEM}`);
    await pressTestId(`backup-row-${CHAT_STEM}`);
    expect(screen.UNSAFE_getByType(FlashList).props).toBe(listProps);
  });

  it('deletes the files of the selected backups', async () => {
    const device = await selectBank();
    await pressButton('Select All');
    await pressButton('Delete File');
    await pressButton('Delete');
    await pressButton('Done');
    expect(screen.getByText('No backups yet.')).toBeOnTheScreen();
    expect(device.files.listFiles()).toEqual([]);
  });

  it('names only the app whose last copy would be deleted', async () => {
    await selectBank(async (device) => {
      updateBank(device);
      await saveApps(device, [BANK]);
    });
    await pressTestId(`backup-row-${CHAT_STEM}`);
    await pressButton('Delete File');
    expect(screen.getByText('No usable backup will be left for Beacon Chat.')).toBeOnTheScreen();
  });

  it('keeps the selection when the deletion is cancelled', async () => {
    await selectBank();
    await pressButton('Delete File');
    await pressButton('Cancel');
    expect(screen.getByTestId(`backup-row-${BANK_STEM}`)).toBeChecked();
  });

  it('warns for each installed app of a batch reinstall', async () => {
    await selectBank();
    await pressButton('Select All');
    await pressButton('Reinstall');
    for (const { label } of [CHAT, BANK]) {
      expect(screen.getByText(`Replace ${label}?`)).toBeOnTheScreen();
      await pressButton('Reinstall');
    }
    expect(screen.getByText('2 reinstalled')).toBeOnTheScreen();
  });

  it('disables Reinstall and Share when only a damaged backup is selected', async () => {
    await selectBank(({ files }) => files.truncateFile(`${BANK_STEM}.apk`));
    expect(screen.getByRole('button', { name: 'Reinstall' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });
});

describe('hardware Back in Backups', () => {
  it('leaves selection mode before it leaves the screen', async () => {
    await selectBank();
    await pressHardwareBack();
    expect(screen.queryByText('1 selected')).toBeNull();
    expect(getListedStems()).toHaveLength(2);
    await pressHardwareBack();
    expect(screen.getByTestId('home-tile-backups')).toBeOnTheScreen();
  });

  it('closes the row sheet and stays on the screen', async () => {
    await renderBackups([BANK]);
    await pressTestId(`backup-row-${BANK_STEM}`);
    await pressHardwareBack();
    expect(screen.queryByText('Reinstall')).toBeNull();
    expect(getListedStems()).toEqual([BANK_STEM]);
  });
});
