import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { SystemPrompts } from '@/dev/prompts/SystemPrompts';

import { APK_PATH, APP, createTestDevice, isSettled } from './createTestDevice';

function createWaitingDevice() {
  return createTestDevice({ promptPolicy: 'WAIT', hasUsageAccess: false });
}

describe('system prompts', () => {
  it('rejects a second share while the share sheet is open', async () => {
    const { device, systemUi, putApks } = createWaitingDevice();
    putApks();
    void systemUi.shareFile(APK_PATH, 'application/zip');
    const secondShare = systemUi.shareFile(APK_PATH, 'application/zip');
    await expect(secondShare).rejects.toMatchObject({ code: 'SHARE_FAILED' });
    expect(device.sharedFiles).toHaveLength(1);
  });

  it('shows no prompt while the app is in the background', async () => {
    const { device, gateway } = createWaitingDevice();
    device.moveToBackground();
    const request = gateway.requestUninstall(APP.packageName);
    await expect(request).rejects.toMatchObject({ code: 'ACTIVITY_NOT_FOUND' });
  });

  it('keeps the app in the background until the prompt closes', async () => {
    const { device, gateway, systemUi } = createWaitingDevice();
    await gateway.launchApp(APP.packageName);
    const foreground = systemUi.waitForForeground();
    expect(await isSettled(foreground)).toBe(false);
    device.prompts.dismiss();
    expect(await isSettled(foreground)).toBe(true);
  });

  it.each([
    ['fake-prompt-confirm', true],
    ['fake-prompt-dismiss', false],
  ])('answers a settings page with %s', async (testID, hasUsageAccess) => {
    const { device, gateway } = createWaitingDevice();
    render(<SystemPrompts device={device} />);
    const visit = gateway.openSettingsPage({ kind: 'USAGE_ACCESS' });
    fireEvent.press(await screen.findByTestId(testID));
    await visit;
    expect(await gateway.getAccessStatus()).toMatchObject({ hasUsageAccess });
  });

  it('shows the text of a shared text file', async () => {
    const { device, systemUi } = createWaitingDevice();
    device.files.putFile(APK_PATH, 'Name,Package');
    render(<SystemPrompts device={device} />);
    await act(async () => void systemUi.shareFile(APK_PATH, 'text/csv'));
    expect(screen.getByTestId('fake-share-content')).toHaveTextContent('Name,Package');
  });

  it('returns the documents that are selected in the picker', async () => {
    const { device, systemUi } = createWaitingDevice();
    render(<SystemPrompts device={device} />);
    const picking = systemUi.pickDocuments();
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Photo Lab.apks' }));
    fireEvent.press(screen.getByTestId('fake-prompt-confirm'));
    expect(await picking).toMatchObject([{ name: 'Photo Lab.apks' }]);
  });
});
