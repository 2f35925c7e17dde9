import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/device/createFakeDevice';

import { actAndSettle } from '../support/renderApp';
import { longPressTestId, pressButton, pressTestId, withinTestId } from '../support/userActions';

export const ALPHA = { packageName: 'org.alpha', label: 'Alpha', sizeBytes: 10_000_000 };
export const BETA = { packageName: 'org.beta', label: 'Beta', sizeBytes: 20_000_000 };
export const GAMMA = { packageName: 'org.gamma', label: 'Gamma', sizeBytes: 30_000_000 };
export const APPS = [ALPHA, BETA, GAMMA];

type AppReference = { packageName: string };

/** Opens User Apps from Home, unless it is open, and selects `apps`. */
export async function selectApps(apps: AppReference[]): Promise<void> {
  if (screen.queryByTestId('home-tile-user-apps')) await pressTestId('home-tile-user-apps');
  for (const [index, { packageName }] of apps.entries()) {
    await (index === 0 ? longPressTestId : pressTestId)(`app-row-${packageName}`);
  }
}

export async function startBackup(apps: AppReference[]): Promise<void> {
  await selectApps(apps);
  await pressButton('Save');
}

export async function completeBackup(apps: AppReference[]): Promise<void> {
  await startBackup(apps);
  await pressButton('Done');
}

export async function openUninstallConfirmation(apps: AppReference[]): Promise<void> {
  await selectApps(apps);
  await pressButton('Uninstall');
}

export async function startUninstall(apps: AppReference[]): Promise<void> {
  await openUninstallConfirmation(apps);
  await pressButton('Uninstall');
}

export async function doublePressButton(name: string | RegExp): Promise<void> {
  const button = screen.getByRole('button', { name });
  await actAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Holds the copy of `app` halfway, until `release` is called. */
export function holdCopy(device: FakeDevice, app: AppReference) {
  return device.faults.holdCall({
    name: 'copyBaseApk',
    argument: app.packageName,
    phase: 'DURING',
  });
}

export function getJobRow(app: AppReference) {
  return withinTestId(`job-item-${app.packageName}`);
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}
