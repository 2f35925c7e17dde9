import AsyncStorage from '@react-native-async-storage/async-storage';
import debounce from 'lodash.debounce';

import {
  createFakeDevice,
  type DeviceSnapshot,
  type FakeDevice,
  type FakeDeviceConfig,
} from './device/createFakeDevice';
import type { FakeAppSpec } from './device/fakeApp';
import type { SharedFile } from './device/prompts';
import type { DeviceSettings } from './device/settings';
import { type ScenarioName, SCENARIOS } from './scenarios/scenarios';

const SEED_KEY = 'fakeDevice.seed';
const STATE_KEY = 'fakeDevice.state';
const SHARED_FILES_KEY = 'fakeDevice.sharedFiles';
const MAX_SHARED_FILE_COUNT = 10;
// A browser allows about 5 million characters, which the app's own state shares.
const MAX_SEED_LENGTH = 1_000_000;
const INTERACTIVE_SETTINGS = { latencyMs: 60, hasUsageAccess: false };

export interface DevEntryConfig extends FakeDeviceConfig {
  scenario?: ScenarioName;
  hidesDevPanel?: boolean;
}

declare global {
  var fakeDeviceConfig: DevEntryConfig | undefined;
  var fakeDevice: FakeDevice | undefined;
}

/** The device's initial apps. They are saved once; later saves hold only the differences. */
type Seed = { scenario: ScenarioName } | { apps: FakeAppSpec[] };

interface SavedState {
  snapshot: DeviceSnapshot;
  settings: DeviceSettings;
}

export interface LoadedDevice {
  device: FakeDevice;
  /** Null when the apps came from `fakeDeviceConfig.apps`. */
  scenario: ScenarioName | null;
  /** Ends the app's process and stops saving. */
  close(): void;
}

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

async function loadSeed({ apps, scenario = 'sample' }: DevEntryConfig = {}): Promise<Seed> {
  const savedSeed = await readJson<Seed>(SEED_KEY);
  if (savedSeed) return savedSeed;
  if (!(scenario in SCENARIOS)) {
    throw new Error(
      `scenario is ${scenario}; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const seed = apps ? { apps } : { scenario };
  const seedJson = JSON.stringify(seed);
  if (seedJson.length <= MAX_SEED_LENGTH) await AsyncStorage.setItem(SEED_KEY, seedJson);
  return seed;
}

async function saveState(device: FakeDevice): Promise<void> {
  const state: SavedState = { snapshot: device.getSnapshot(), settings: device.getSettings() };
  // Text cannot be imported, and is the only content that takes its full size.
  const sharedFiles = device.sharedFiles.filter(({ content }) => content.kind !== 'TEXT');
  await AsyncStorage.multiSet([
    [STATE_KEY, JSON.stringify(state)],
    [SHARED_FILES_KEY, JSON.stringify(sharedFiles.slice(-MAX_SHARED_FILE_COUNT))],
  ]);
}

/** Restores the saved device, or creates one. `fakeDeviceConfig` replaces the saved settings. */
export async function loadDevice(): Promise<LoadedDevice> {
  const config = globalThis.fakeDeviceConfig;
  const seed = await loadSeed(config);
  const savedState = await readJson<SavedState>(STATE_KEY);
  const device = createFakeDevice({
    ...(config ?? savedState?.settings ?? INTERACTIVE_SETTINGS),
    apps: 'apps' in seed ? seed.apps : SCENARIOS[seed.scenario].createApps(),
    snapshot: savedState?.snapshot ?? config?.snapshot,
    keyValueStorage: AsyncStorage,
  });
  device.sharedFiles.push(...((await readJson<SharedFile[]>(SHARED_FILES_KEY)) ?? []));
  globalThis.fakeDevice = device;

  const scheduleSave = debounce(() => saveState(device), 0);
  const subscriptions = [device.subscribe(scheduleSave), device.prompts.subscribe(scheduleSave)];
  return {
    device,
    scenario: 'scenario' in seed ? seed.scenario : null,
    close() {
      device.killProcess();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      scheduleSave.cancel();
    },
  };
}

/** Erases the device's files and the app's state. Shared files stay, as if sent to a new device. */
export async function resetDevice(scenario: ScenarioName): Promise<LoadedDevice> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key !== SHARED_FILES_KEY));
  await AsyncStorage.setItem(SEED_KEY, JSON.stringify({ scenario }));
  return loadDevice();
}
