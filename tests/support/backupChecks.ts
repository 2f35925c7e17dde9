import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { FakeAppSpec } from '@/dev/device/fakeApp';
import type { BackupManifest } from '@/domain/backup/manifest';
import type { BackupState } from '@/types/backup';

import type { StartedStores } from './startStores';

export const NOTES = { packageName: 'org.example.notes', label: 'Notes' };
export const MAPS = { packageName: 'org.example.maps', label: 'Maps', splitApkCount: 3 };
export const CLOCK = { packageName: 'org.example.clock', label: 'Clock' };
export const NOTES_STEM = 'org.example.notes_1';
export const MAPS_STEM = 'org.example.maps_1';
export const CLOCK_STEM = 'org.example.clock_1';
export const MAPS_SPLIT_PATH = `${MAPS_STEM}.splits/split_config.en.apk`;

const SAVED_STATES: BackupState[] = ['SAVED', 'OUTDATED', 'OLDER_VERSION', 'NOT_INSTALLED'];

export function createApps(count: number): FakeAppSpec[] {
  return Array.from({ length: count }, (_, index) => ({ packageName: `org.example.app${index}` }));
}

export function getPackageNames(apps: FakeAppSpec[]): string[] {
  return apps.map((app) => app.packageName);
}

export function readManifestFile(device: FakeDevice, stem: string): BackupManifest {
  return JSON.parse(device.files.readText(`${stem}.json`));
}

export function editManifestFile(device: FakeDevice, stem: string, changes: object): void {
  const manifest = { ...readManifestFile(device, stem), ...changes };
  device.files.putFile(`${stem}.json`, JSON.stringify(manifest));
}

/** The checksum of every file in the backup directory, by path. */
export function getDirectoryDigests(device: FakeDevice): Record<string, string> {
  const { files } = device;
  return Object.fromEntries(files.listFiles().map((path) => [path, files.getDigest(path).sha256]));
}

/** Reads the files directly, so that it does not depend on the code under test. */
export function matchesChecksums(device: FakeDevice, stem: string): boolean {
  const { files } = device;
  if (!files.hasPath(`${stem}.json`)) return false;
  const { base, splits } = readManifestFile(device, stem);
  return [
    { ...base, path: `${stem}.apk` },
    ...splits.map((split) => ({ ...split, path: `${stem}.splits/${split.fileName}` })),
  ].every(({ path, sha256 }) => files.hasPath(path) && files.getDigest(path).sha256 === sha256);
}

export function getSavedStems({ backupStore }: StartedStores): string[] {
  return backupStore
    .getState()
    .entries.filter((entry) => SAVED_STATES.includes(entry.state))
    .map((entry) => entry.stem);
}

export function expectSavedBackupsToMatchChecksums(stores: StartedStores): void {
  const { device } = stores;
  expect(getSavedStems(stores).filter((stem) => !matchesChecksums(device, stem))).toEqual([]);
}
