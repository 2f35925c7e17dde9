import { screen } from '@testing-library/react-native';

import { createApkContent } from '@/dev/device/apkContent';
import { createXapkContent } from '@/dev/device/archiveContent';
import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import { CLOCK, MAPS, MAPS_STEM, NOTES, NOTES_STEM } from '@/tests/support/backupChecks';
import { actAndSettle, renderApp } from '@/tests/support/renderApp';
import { qualifyPermissions } from '@/tests/support/riskBuilders';
import { longPressTestId, pressButton, pressTestId } from '@/tests/support/userActions';

import { createTextEntry, getSharedFile, readJsonEntry } from './archiveFlows';

async function openBackupsAfterSaving(apps: FakeAppSpec[]): Promise<FakeDevice> {
  const device = await renderApp({ apps });
  await pressTestId('home-tile-user-apps');
  for (const [index, { packageName }] of apps.entries()) {
    await (index === 0 ? longPressTestId : pressTestId)(`app-row-${packageName}`);
  }
  await pressButton(/^Save/);
  await pressButton('Done');
  await pressButton('Back');
  await pressTestId('home-tile-backups');
  return device;
}

it('acceptance check 11: Share opens the system share sheet with the .apk attached', async () => {
  const device = await openBackupsAfterSaving([NOTES]);
  await pressTestId(`backup-row-${NOTES_STEM}`);
  await pressButton(/^Share/);

  expect(device.prompts.getCurrent()).toMatchObject({
    kind: 'SHARE',
    file: {
      name: `${NOTES_STEM}.apk`,
      mimeType: 'application/vnd.android.package-archive',
      content: device.files.readFile(`${NOTES_STEM}.apk`),
    },
  });
});

it('shares every APK of a split backup and leaves no summary open', async () => {
  const device = await openBackupsAfterSaving([MAPS]);
  await pressTestId(`backup-row-${MAPS_STEM}`);
  await pressButton(/^Share/);
  await pressButton(/^All parts/);

  expect(getSharedFile(device).name).toBe(`${MAPS_STEM}.apks`);
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

it('shares all backups as one ZIP from the menu', async () => {
  const device = await openBackupsAfterSaving([MAPS, NOTES]);
  await pressButton('More options');
  await pressButton(/^Share all backups/);

  const { stems } = readJsonEntry(getSharedFile(device), 'sparekeep-archive.json');
  expect(stems).toEqual([MAPS_STEM, NOTES_STEM]);
});

it('warns that the base APK of a split backup may not reinstall', async () => {
  const device = await openBackupsAfterSaving([MAPS]);
  await pressTestId(`backup-row-${MAPS_STEM}`);
  await pressButton(/^Share/);
  await pressButton(/^Base APK only/);
  expect(screen.getByText(/^Maps needs parts.*may not reinstall/)).toBeOnTheScreen();

  await pressButton('Share anyway');
  expect(getSharedFile(device).name).toBe(`${MAPS_STEM}.apk`);
});

it('names a damaged backup of the selection before it shares the rest', async () => {
  const device = await openBackupsAfterSaving([MAPS, NOTES]);
  device.files.corruptFile(`${MAPS_STEM}.apk`);
  await longPressTestId(`backup-row-${NOTES_STEM}`);
  await pressButton('Select All');
  await pressButton(/^Share/);
  expect(screen.getByText('Damaged or missing: Maps.')).toBeOnTheScreen();

  await pressButton('Share the other one');
  expect(getSharedFile(device).mimeType).toBe('application/zip');
});

it('imports from the empty state, warns about game data and names a refusal', async () => {
  const device = await renderApp();
  device.selectDocuments([
    { name: 'Maps.xapk', content: createXapkContent(MAPS, { gameDataBytes: 1_000 }) },
    createTextEntry('List.txt', 'Milk'),
  ]);
  await pressTestId('home-tile-backups');
  await pressButton('Import');
  await actAndSettle(device.prompts.confirm);
  expect(screen.getByText(/^Maps\.xapk includes extra game data/)).toBeOnTheScreen();

  await pressButton('Import app');
  expect(screen.getByText('1 imported, 1 failed')).toBeOnTheScreen();
  expect(screen.getByText(/^This is not an app file or a ZIP archive/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry failed' })).toBeNull();

  await pressButton('Done');
  expect(screen.getByTestId(`backup-row-${MAPS_STEM}`)).toHaveTextContent(/Imported/);
});

it('names the count and the high-risk apps before it restores several imports', async () => {
  const requestedPermissions = qualifyPermissions('READ_SMS', 'SEND_SMS', 'READ_CONTACTS');
  const device = await renderApp({ promptPolicy: 'CONFIRM' });
  device.selectDocuments([
    { name: 'first.apk', content: createApkContent(NOTES) },
    {
      name: 'second.apk',
      content: createApkContent({ packageName: 'org.torch', label: 'Torch', requestedPermissions }),
    },
  ]);
  await pressTestId('home-tile-backups');
  await pressButton('Import');
  await pressButton('Done');
  await longPressTestId(`backup-row-${NOTES_STEM}`);
  await pressButton('Select All');
  await pressButton('Reinstall');

  expect(screen.getByText('Install 2 imported apps?')).toBeOnTheScreen();
  expect(screen.getByText('Torch')).toBeOnTheScreen();
  expect(screen.queryByText(/Notes/)).toBeNull();
});

it('counts the bytes of a multi-backup ZIP from its first backup once it is copied', async () => {
  const sourceDevice = await openBackupsAfterSaving([MAPS, NOTES, CLOCK]);
  await pressButton('More options');
  await pressButton(/^Share all backups/);
  screen.unmount();
  const device = await renderApp({ promptPolicy: 'CONFIRM' });
  device.selectDocuments([getSharedFile(sourceDevice)]);
  const copy = device.faults.holdCall({ name: 'readApkInfo' });
  device.faults.holdCall({ name: 'extractZipEntry', argument: `${MAPS_STEM}.apk` });
  await pressTestId('home-tile-backups');
  await pressButton('Import');
  await actAndSettle(copy.release);

  expect(screen.getByText(/MB of /, { includeHiddenElements: true })).toHaveTextContent(
    '10.0 MB of 30.0 MB',
  );
});
