import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import '@/index';

import { createPackageFacts } from '../support/nativeFactBuilders';
import { nativeModule, resetNativeModule } from '../support/nativeModuleMock';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const mock = jest.requireActual('../support/nativeModuleMock');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name: string) =>
      name === 'PackageGateway' ? mock.nativeModule : expo.requireNativeModule(name),
  };
});
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

describe('the Android entry', () => {
  it("hides the splash screen and lists the native module's apps", async () => {
    resetNativeModule();
    nativeModule.listPackages.mockResolvedValue([createPackageFacts({ label: 'Field Notes' })]);
    nativeModule.listBackupFiles.mockResolvedValue([]);
    nativeModule.getAppOpResults.mockResolvedValue([]);
    nativeModule.getPrivilegedPackages.mockResolvedValue({
      accessibilityServices: [],
      deviceAdmins: [],
      notificationListeners: [],
      keyboards: [],
    });
    const Root = jest.mocked(registerRootComponent).mock.lastCall?.[0];
    if (!Root) throw new Error('index.ts did not call registerRootComponent');

    render(<Root />);
    fireEvent.press(await screen.findByTestId('home-tile-user-apps', {}, { timeout: 30_000 }));

    expect(await screen.findByText('Field Notes', {}, { timeout: 30_000 })).toBeTruthy();
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(hide).toHaveBeenCalled();
  });
});
