import { screen } from '@testing-library/react-native';

import { createApkContent } from '@/dev/device/apkContent';

import { BANK, BANK_STEM, CHAT, getRow, renderBackups, updateBank } from './backupScenarios';
import { doublePressButton, getHeading } from '../jobs/jobSteps';
import { getSystemPromptKinds } from '../support/deviceLogs';
import { pressButton, pressTestId } from '../support/userActions';

const SECOND_JOB_NOTICE = /Another task/;

describe('a double tap in the sheet of an outdated backup', () => {
  it.each<[string, string[], string, string[]]>([
    ['Save again', [], '1 saved', []],
    ['Verify', [], '1 intact', []],
    ['Delete', ['Delete'], '1 deleted', []],
    ['Reinstall', ['Try anyway', 'Reinstall'], '0 reinstalled, 1 failed', ['INSTALL']],
    ['Go back to this version', ['Erase and go back'], '1 reinstalled', ['UNINSTALL', 'INSTALL']],
  ])(
    'on %s and on its confirmations runs one job',
    async (action, confirmations, expectedTitle, expectedPromptKinds) => {
      const device = await renderBackups([BANK], updateBank);
      await pressTestId(`backup-row-${BANK_STEM}`);
      await doublePressButton(new RegExp(`^${action}`));
      for (const confirmation of confirmations) await doublePressButton(confirmation);
      expect(getHeading(expectedTitle)).toBeOnTheScreen();
      expect(getSystemPromptKinds(device)).toEqual(expectedPromptKinds);
      expect(screen.queryByText(SECOND_JOB_NOTICE)).toBeNull();
    },
  );

  it('on Share opens one share sheet', async () => {
    const device = await renderBackups([BANK], updateBank);
    await pressTestId(`backup-row-${BANK_STEM}`);
    await doublePressButton(/^Share/);
    expect(getSystemPromptKinds(device)).toEqual(['SHARE']);
  });

  it('on Pin leaves the backup pinned', async () => {
    await renderBackups([BANK], updateBank);
    await pressTestId(`backup-row-${BANK_STEM}`);
    await doublePressButton(/^Pin/);
    expect(getRow(BANK_STEM).getByText('Pinned')).toBeOnTheScreen();
  });
});

describe('a double tap in the overflow sheet', () => {
  it.each<[string, string, string[]]>([
    ['Back up all user apps', '1 saved', []],
    ['Verify all', '1 intact', []],
    ['Import', '1 imported', ['DOCUMENT_PICKER']],
  ])('on %s runs one job', async (action, expectedTitle, expectedPromptKinds) => {
    const device = await renderBackups([BANK], updateBank);
    device.selectDocuments([{ name: 'chat.apk', content: createApkContent(CHAT) }]);
    await pressButton('More options');
    await doublePressButton(new RegExp(`^${action}`));
    expect(getHeading(expectedTitle)).toBeOnTheScreen();
    expect(getSystemPromptKinds(device)).toEqual(expectedPromptKinds);
    expect(screen.queryByText(SECOND_JOB_NOTICE)).toBeNull();
  });
});
