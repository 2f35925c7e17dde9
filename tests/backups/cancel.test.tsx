import { screen } from '@testing-library/react-native';

import { createApksContent } from '@/dev/device/archiveContent';
import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { CallName } from '@/dev/device/faults';

import { BANK, BANK_STEM, CHAT, pressMenuAction, renderBackups } from './backupScenarios';
import { getHeading } from '../jobs/jobSteps';
import { actAndSettle } from '../support/renderApp';
import { longPressTestId, pressButton } from '../support/userActions';

async function pressSelectionAction(name: RegExp) {
  await longPressTestId(`backup-row-${BANK_STEM}`);
  await pressButton('Select All');
  await pressButton(name);
}

async function startDeletion() {
  await pressSelectionAction(/^Delete/);
  await pressButton('Delete');
}

async function startImport(device: FakeDevice) {
  const packageNames = ['org.first', 'org.second'];
  device.selectDocuments(
    packageNames.map((packageName) => ({
      name: `${packageName}.apks`,
      content: createApksContent({ packageName, splitApkCount: 1 }),
    })),
  );
  await pressMenuAction('Import');
}

async function cancelDuringCall(
  device: FakeDevice,
  name: CallName,
  startJob: (device: FakeDevice) => Promise<void>,
) {
  const call = device.faults.holdCall({ name, phase: 'DURING' });
  await startJob(device);
  await pressButton('Cancel');
  await actAndSettle(call.release);
}

describe('Cancel', () => {
  it.each<[CallName, string, (device: FakeDevice) => Promise<void>]>([
    ['hashFile', '1 intact, 1 skipped', () => pressMenuAction('Verify all')],
    ['hashFile', '0 reinstalled, 2 skipped', () => pressSelectionAction(/^Reinstall/)],
    ['deleteFile', '1 deleted, 1 skipped', startDeletion],
    ['copyDocument', '0 imported, 2 skipped', startImport],
    ['extractZipEntry', '1 imported, 1 skipped', startImport],
  ])('during %s ends with "%s"', async (callName, expectedTitle, startJob) => {
    const device = await renderBackups([BANK, CHAT]);
    await cancelDuringCall(device, callName, startJob);
    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(device.uiState.isKeepAwakeEnabled).toBe(false);
  });

  it('during packing closes the sheet and shares nothing', async () => {
    const device = await renderBackups([BANK, CHAT]);
    await cancelDuringCall(device, 'writeZip', () => pressSelectionAction(/^Share/));
    expect(screen.queryByTestId('job-sheet')).toBeNull();
    expect(device.sharedFiles).toEqual([]);
  });
});
