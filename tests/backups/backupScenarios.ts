import { randomUUID } from 'node:crypto';

import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceConfig,
} from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import { createAppStores } from '@/stores/createAppStores';

import { launchApp } from '../support/renderApp';
import {
  getListedKeys,
  pressButton,
  pressTestId,
  pressText,
  withinTestId,
} from '../support/userActions';

export const BANK = {
  packageName: 'com.bank',
  label: 'Harbor Bank',
  versionName: '1.0',
  versionCode: 10,
  sizeBytes: 20_000_000,
};
export const CHAT = {
  packageName: 'org.chat',
  label: 'Beacon Chat',
  versionName: '7.0',
  versionCode: 70,
  sizeBytes: 50_000_000,
  splitApkCount: 3,
};
export const BANK_STEM = 'com.bank_10';
export const CHAT_STEM = 'org.chat_70';

/** Runs a backup job in a process without screens. */
export async function saveApps(device: FakeDevice, apps: FakeAppSpec[]): Promise<void> {
  const stores = await createAppStores(device.restartProcess(), randomUUID);
  await stores.refreshDeviceState();
  await stores.jobActions.backUpApps(apps.map((app) => app.packageName));
}

/** A device with a backup of each of `apps`. It confirms its system prompts by default. */
export async function createDeviceWithBackups(
  apps: FakeAppSpec[],
  config: FakeDeviceConfig = {},
): Promise<FakeDevice> {
  const device = createFakeDevice({ apps, promptPolicy: 'CONFIRM', ...config });
  await saveApps(device, apps);
  return device;
}

export async function openBackups(device: FakeDevice): Promise<void> {
  await launchApp(device);
  await pressTestId('home-tile-backups');
}

/** Opens Backups with a backup of each of `apps`, after `changeDevice` has run. */
export async function renderBackups(
  apps: FakeAppSpec[],
  changeDevice?: (device: FakeDevice) => unknown,
): Promise<FakeDevice> {
  const device = await createDeviceWithBackups(apps);
  await changeDevice?.(device);
  await openBackups(device);
  return device;
}

/** Updates BANK to the version name "2.0" and the version code 20. */
export function updateBank(device: FakeDevice): void {
  device.updateApp(BANK.packageName, { versionName: '2.0', versionCode: 20 });
}

export async function pressBackupAction(stem: string, label: string): Promise<void> {
  await pressTestId(`backup-row-${stem}`);
  await pressText(label);
}

export async function pressMenuAction(label: string): Promise<void> {
  await pressButton('More options');
  await pressText(label);
}

export function getRow(stem: string) {
  return withinTestId(`backup-row-${stem}`);
}

export function getListedStems(): string[] {
  return getListedKeys('backup-row-');
}
