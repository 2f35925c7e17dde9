import { screen } from '@testing-library/react-native';

import {
  ALPHA,
  APPS,
  BETA,
  completeBackup,
  doublePressButton,
  getHeading,
  holdCopy,
  openUninstallConfirmation,
  selectApps,
  startBackup,
} from './jobSteps';
import { countCalls } from '../support/deviceLogs';
import { actAndSettle, renderApp } from '../support/renderApp';
import { pressHardwareBack } from '../support/userActions';

describe('double tap', () => {
  it('on Save starts one job and shows no notice', async () => {
    const device = await renderApp({ apps: APPS });
    await selectApps([ALPHA]);
    await doublePressButton('Save');
    expect(getHeading('1 saved')).toBeOnTheScreen();
    expect(countCalls(device, 'copyBaseApk')).toBe(1);
    expect(screen.queryByText(/Another task/)).toBeNull();
  });

  it('on Overwrite answers one prompt', async () => {
    await renderApp({ apps: APPS });
    await completeBackup([ALPHA, BETA]);
    await startBackup([ALPHA, BETA]);
    await doublePressButton('Overwrite');
    expect(getHeading('Beta is already saved')).toBeOnTheScreen();
  });

  it('on both Uninstall buttons opens one system prompt', async () => {
    const device = await renderApp({ apps: APPS, promptPolicy: 'DISMISS' });
    await selectApps([ALPHA]);
    await doublePressButton('Uninstall');
    await doublePressButton('Uninstall');
    expect(getHeading('0 removed, 1 kept')).toBeOnTheScreen();
    expect(device.prompts.history).toHaveLength(1);
  });

  it('on Retry failed retries once', async () => {
    const device = await renderApp({ apps: APPS });
    device.faults.failCall({ name: 'copyBaseApk', isRepeating: true }, 'FILE_UNREADABLE');
    await startBackup([ALPHA]);
    await doublePressButton('Retry failed');
    expect(countCalls(device, 'copyBaseApk')).toBe(2);
  });
});

describe('hardware Back', () => {
  it('closes the uninstall confirmation and keeps the selection', async () => {
    const device = await renderApp({ apps: APPS });
    await openUninstallConfirmation([ALPHA]);
    await pressHardwareBack();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(device.prompts.history).toEqual([]);
  });

  it('declines only the dialog above a running job', async () => {
    await renderApp({ apps: APPS });
    await completeBackup([ALPHA]);
    await startBackup([ALPHA, BETA]);
    await pressHardwareBack();
    expect(getHeading('1 saved, 1 skipped')).toBeOnTheScreen();
  });

  it('leaves a running job, its sheet and the screen below unchanged', async () => {
    const device = await renderApp({ apps: APPS });
    const copy = holdCopy(device, ALPHA);
    await startBackup([ALPHA, BETA]);
    await pressHardwareBack();
    expect(getHeading('Saving 1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('2 selected', { includeHiddenElements: true })).toBeOnTheScreen();
    await actAndSettle(copy.release);
    expect(getHeading('2 saved')).toBeOnTheScreen();
  });

  it('closes the summary and stays on the screen', async () => {
    await renderApp({ apps: APPS });
    await startBackup([ALPHA]);
    await pressHardwareBack();
    expect(getHeading('User Apps')).toBeOnTheScreen();
  });
});
