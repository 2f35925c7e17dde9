import { randomUUID } from 'node:crypto';

import { createApkContent } from '@/dev/device/apkContent';
import type { FakeDevice } from '@/dev/device/createFakeDevice';
import { createGarbageContent } from '@/dev/device/fileContent';
import { parsePermissionNames } from '@/dev/scenarios/sampleDevice';
import { createAppStores } from '@/stores/createAppStores';

export const BANK = 'com.harborbank.mobile';
export const CALL_GUARD = 'com.callguard.blocker';
export const CHAT = 'com.beacon.chat';
export const COOKBOOK = 'org.cookbook.app';
export const LONG_LABEL_APP = 'com.jetset.travel.boardingpasses.hotelbookings.organizer';
export const SCANNER = 'com.pocketscan';
export const SNAKE = 'net.oldarcade.snake';
export const TORCH = 'com.brightlabs.torch';

async function startStores(device: FakeDevice) {
  const stores = await createAppStores(device.restartProcess(), randomUUID);
  await stores.refreshDeviceState();
  return stores;
}

export async function saveApps(device: FakeDevice, packageNames: string[], savesSplitApks = true) {
  const { settingsStore, jobActions } = await startStores(device);
  settingsStore.setState({ savesSplitApks });
  await jobActions.backUpApps(packageNames);
}

export function getBaseApkPath({ files }: FakeDevice, packageName: string): string {
  const path = files
    .listFiles()
    .find((name) => name.startsWith(packageName) && /\d\.apk$/.test(name));
  if (!path) throw new Error(`The device has no backup of ${packageName}.`);
  return path;
}

/** CHAT is outdated, SCANNER is not installed, and the others are saved. */
export async function createTypicalBackups(device: FakeDevice): Promise<void> {
  await saveApps(device, [CHAT, TORCH, COOKBOOK, BANK, SCANNER, 'org.trailmaps']);
  device.updateApp(CHAT, { versionName: '7.13.0' });
  device.removeApp(SCANNER);
}

/** A backup in each state that needs attention, and leftover files. */
export async function createProblemBackups(device: FakeDevice): Promise<void> {
  await saveApps(device, [CHAT], false);
  await saveApps(device, [TORCH, COOKBOOK, LONG_LABEL_APP]);
  const { files } = device;
  files.truncateFile(getBaseApkPath(device, TORCH));
  files.putFile(
    'Tide Table (1).APK',
    createApkContent({ packageName: 'org.tides', label: 'Tides' }),
  );
  files.putFile('download.apk', createGarbageContent(2_400_000));
  files.putFile('org.removed_7.splits/split_config.en.apk', createGarbageContent(800_000));
}

/** The installed version and the one before it are both saved. */
export async function createOlderBackups(device: FakeDevice, packageNames: string[]) {
  await saveApps(device, packageNames);
  packageNames.forEach((packageName) => device.updateApp(packageName, { versionName: '12.0' }));
  await saveApps(device, packageNames);
}

export async function createPermissionChanges(device: FakeDevice): Promise<void> {
  const { refreshDeviceState } = await startStores(device);
  device.updateApp(COOKBOOK, {
    requestedPermissions: parsePermissionNames('INTERNET READ_SMS ACCESS_FINE_LOCATION'),
  });
  device.setSpecialAccess(TORCH, { OVERLAY: 'GRANTED' });
  await refreshDeviceState();
}
