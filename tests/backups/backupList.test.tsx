import { screen } from '@testing-library/react-native';

import { createApkContent } from '@/dev/device/apkContent';
import { createFakeDevice } from '@/dev/device/createFakeDevice';
import { createGarbageContent } from '@/dev/device/fileContent';

import {
  BANK,
  BANK_STEM,
  CHAT,
  CHAT_STEM,
  getListedStems,
  getRow,
  openBackups,
  pressBackupAction,
  pressMenuAction,
  renderBackups,
  saveApps,
  updateBank,
} from './backupScenarios';
import { actAndSettle } from '../support/renderApp';
import { pressButton, pressTestId, pullToRefresh } from '../support/userActions';

describe('backup rows', () => {
  it('show the name, package, version, size, date and state', async () => {
    jest.setSystemTime(new Date('2027-01-09T12:00:00Z'));
    await renderBackups([BANK]);
    for (const text of ['Harbor Bank', 'com.bank', '1.0 · 20.0 MB', '9 Jan 2027', 'Saved']) {
      expect(getRow(BANK_STEM).getByText(text)).toBeOnTheScreen();
    }
  });

  it('change to Outdated when the app is updated', async () => {
    const device = await renderBackups([BANK]);
    await actAndSettle(() => updateBank(device));
    expect(getRow(BANK_STEM).getByText('Outdated')).toBeOnTheScreen();
  });

  it('change to Not installed when the app is removed', async () => {
    const device = await renderBackups([BANK]);
    await actAndSettle(() => device.removeApp(BANK.packageName));
    expect(getRow(BANK_STEM).getByText('Not installed')).toBeOnTheScreen();
  });

  it('show the version codes of two builds with one version name', async () => {
    await renderBackups([BANK], async (device) => {
      device.updateApp(BANK.packageName);
      await saveApps(device, [BANK]);
    });
    expect(getRow(BANK_STEM).getByText('1.0 (10) · 20.0 MB')).toBeOnTheScreen();
    expect(getRow('com.bank_11').getByText('1.0 (11) · 20.0 MB')).toBeOnTheScreen();
  });

  it('show a pin until the backup is unpinned', async () => {
    await renderBackups([BANK]);
    await pressBackupAction(BANK_STEM, 'Pin');
    expect(getRow(BANK_STEM).getByText('Pinned')).toBeOnTheScreen();
    await pressBackupAction(BANK_STEM, 'Unpin');
    expect(screen.queryByText('Pinned')).toBeNull();
  });

  it('mark an imported backup', async () => {
    await renderBackups([], (device) =>
      device.selectDocuments([{ name: 'bank.apk', content: createApkContent(BANK) }]),
    );
    await pressButton('Import');
    await pressButton('Done');
    expect(getRow(BANK_STEM).getByText('Imported')).toBeOnTheScreen();
  });

  it("reappear with their date, splits and checksums after this app's data is cleared", async () => {
    jest.setSystemTime(new Date('2027-01-09T12:00:00Z'));
    await renderBackups([CHAT], (device) => {
      device.storedValues.clear();
      jest.setSystemTime(new Date('2027-03-01T12:00:00Z'));
    });
    expect(getRow(CHAT_STEM).getByText('9 Jan 2027')).toBeOnTheScreen();
    await pressBackupAction(CHAT_STEM, 'Verify');
    expect(screen.getByText('1 intact')).toBeOnTheScreen();
    await pressButton('Done');
    await pressTestId(`backup-row-${CHAT_STEM}`);
    expect(screen.getByText('4 parts · Last checked 1 Mar 2027')).toBeOnTheScreen();
  });
});

describe('the summary card', () => {
  it('shows the count, the total size and the free space', async () => {
    await renderBackups([BANK, CHAT], (device) => device.updateSettings({ freeSpaceBytes: 3e9 }));
    expect(screen.getByText('2 backups · 70.0 MB')).toBeOnTheScreen();
    expect(screen.getByText('3.0 GB free')).toBeOnTheScreen();
  });

  it('suggests nothing while every backup is current', async () => {
    await renderBackups([BANK]);
    expect(screen.queryByRole('button', { name: /Update|Restore/ })).toBeNull();
  });

  it('updates outdated backups in one tap and keeps the older version', async () => {
    await renderBackups([BANK, CHAT], updateBank);
    await pressButton('Update 1 outdated backup');
    await pressButton('Done');
    expect(getListedStems()).toEqual([CHAT_STEM, 'com.bank_20', BANK_STEM]);
    expect(getRow(BANK_STEM).getByText('Older version')).toBeOnTheScreen();
  });
});

describe('the overflow sheet', () => {
  it('backs up the user apps that have no current backup', async () => {
    await renderBackups([BANK], (device) => device.installApp(CHAT));
    await pressMenuAction('Back up all user apps');
    expect(screen.getByText('1 saved')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getListedStems()).toEqual([CHAT_STEM, BANK_STEM]);
  });

  it('marks a backup as damaged after Verify all', async () => {
    await renderBackups([BANK, CHAT], (device) => device.files.corruptFile(`${BANK_STEM}.apk`));
    await pressMenuAction('Verify all');
    expect(screen.getByText('1 intact, 1 failed')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getRow(BANK_STEM).getByText('Damaged')).toBeOnTheScreen();
  });
});

describe('files that the user changes', () => {
  it('lists an APK without a record as unchecked', async () => {
    const device = createFakeDevice({ apps: [BANK] });
    device.files.putFile('my bank.APK', createApkContent(BANK));
    await openBackups(device);
    expect(getRow('my bank').getByText('Harbor Bank')).toBeOnTheScreen();
    expect(getRow('my bank').getByText('Unchecked')).toBeOnTheScreen();
  });

  it('names the file of a second copy of one version', async () => {
    const device = await renderBackups([BANK]);
    device.files.putFile('com.bank_10 (1).apk', createApkContent(BANK));
    await pullToRefresh();
    expect(getRow('com.bank_10 (1)').getByText('com.bank_10 (1).apk')).toBeOnTheScreen();
  });

  it('marks the base APK of a split app', async () => {
    await renderBackups([], (device) => device.files.putFile('chat.apk', createApkContent(CHAT)));
    expect(getRow('chat').getByText('base APK only; may not reinstall')).toBeOnTheScreen();
  });

  it('shows a backup whose splits were deleted as damaged', async () => {
    await renderBackups([CHAT], (device) => device.files.deletePath(`${CHAT_STEM}.splits`));
    expect(getRow(CHAT_STEM).getByText('Damaged')).toBeOnTheScreen();
  });

  it('offers only Delete for an unreadable APK', async () => {
    await renderBackups([], (device) => device.files.putFile('x.apk', createGarbageContent(500)));
    await pressTestId('backup-row-x');
    expect(screen.getByText(/Android can't read this app file/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Reinstall|Share|Verify|Save again|Pin)$/)).toBeNull();
  });

  it('repairs a damaged backup with Save again', async () => {
    await renderBackups([BANK], (device) => device.files.truncateFile(`${BANK_STEM}.apk`));
    await pressBackupAction(BANK_STEM, 'Save again');
    await pressButton('Overwrite');
    await pressButton('Done');
    expect(getRow(BANK_STEM).getByText('Saved')).toBeOnTheScreen();
  });

  it('removes the leftovers of a deleted base APK on request', async () => {
    const device = await renderBackups([CHAT], ({ files }) => files.deletePath(`${CHAT_STEM}.apk`));
    await pressButton('Remove leftovers');
    await pressButton('Delete');
    await pressButton('Done');
    expect(device.files.listFiles()).toEqual([]);
    expect(screen.queryByText('Remove leftovers')).toBeNull();
  });
});
