import { createFakeDevice, type FakeDevice } from '@/dev/device/createFakeDevice';
import { STREAMING_CALL_NAMES, type FaultPoint, type GatewayCall } from '@/dev/device/faults';

import {
  expectSavedBackupsToMatchChecksums,
  getDirectoryDigests,
  MAPS,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
} from '../support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresOn,
  startStoresWithBackups,
  type StartedStores,
} from '../support/startStores';

const APPS = [MAPS, NOTES];

interface Scenario {
  name: string;
  /** Returns the device just before `runOperation`. */
  arrangeDevice(): Promise<FakeDevice>;
  /** Null for recovery, which the start of the app runs. */
  runOperation: ((app: StartedStores) => Promise<void>) | null;
  /** Which contents an interruption can leave: those before the operation, or those after it. */
  allowedOutcomes: ('BEFORE' | 'AFTER')[];
}

async function arrangeNewBackup(): Promise<FakeDevice> {
  const app = await startStores({ apps: APPS });
  await app.backUpApps([NOTES.packageName]);
  return app.device;
}

/** The installed build has the sizes of the saved one, so only checksums tell them apart. */
async function arrangeOverwrite(splitCount = 3): Promise<FakeDevice> {
  const { device } = await startStoresWithBackups({ apps: APPS });
  device.updateApp(MAPS.packageName, { versionCode: 1, buildId: 'new', splitApkCount: splitCount });
  return device;
}

async function arrangeInterruptedPromotion(): Promise<FakeDevice> {
  const app = await startStoresOn(await arrangeOverwrite(2));
  void app.backUpApps([MAPS.packageName]);
  await app.device.faults.killAtCall({ name: 'moveFile', occurrence: 2 });
  return app.device;
}

const backUpMaps = (app: StartedStores) => app.backUpApps([MAPS.packageName]);

const SCENARIOS: Scenario[] = [
  {
    name: 'a new backup',
    arrangeDevice: arrangeNewBackup,
    runOperation: backUpMaps,
    allowedOutcomes: ['BEFORE', 'AFTER'],
  },
  {
    name: 'an overwrite with equal sizes',
    arrangeDevice: arrangeOverwrite,
    runOperation: backUpMaps,
    allowedOutcomes: ['BEFORE', 'AFTER'],
  },
  {
    name: 'an overwrite with fewer splits',
    arrangeDevice: () => arrangeOverwrite(2),
    runOperation: backUpMaps,
    allowedOutcomes: ['BEFORE', 'AFTER'],
  },
  {
    name: 'a deletion',
    arrangeDevice: arrangeOverwrite,
    runOperation: (app) => app.deleteBackups([MAPS_STEM]),
    allowedOutcomes: ['BEFORE', 'AFTER'],
  },
  {
    name: 'recovery',
    arrangeDevice: arrangeInterruptedPromotion,
    runOperation: null,
    allowedOutcomes: ['AFTER'],
  },
];

const INTERRUPTIONS: [string, (device: FakeDevice, point: FaultPoint) => void][] = [
  ['one error', (device, point) => device.faults.failCall(point, 'UNKNOWN')],
  [
    'lasting errors',
    (device, point) => device.faults.failCall({ ...point, isRepeating: true }, 'STORAGE_FULL'),
  ],
  ['process death', (device, point) => void device.faults.killAtCall(point)],
];

/** The listed backups and the APKs that belong to them. */
function getContents({ device, getStates }: StartedStores) {
  const states = getStates();
  const apkDigests = Object.entries(getDirectoryDigests(device)).filter(
    ([path]) => path.endsWith('.apk') && path.replace(/\.(apk|splits\/.*)$/, '') in states,
  );
  return { states, apkDigests };
}

/** Runs the scenario on a copy of `original`, calling `addFault` just before the operation. */
async function runScenario(
  { runOperation }: Scenario,
  original: FakeDevice,
  addFault: (device: FakeDevice) => void,
) {
  const device = createFakeDevice({ apps: APPS, snapshot: original.getSnapshot() });
  original.storedValues.forEach((value, key) => device.storedValues.set(key, value));
  if (runOperation) {
    const app = await startStoresOn(device);
    device.calls.length = 0;
    addFault(device);
    void runOperation(app);
    await flushPromises();
    return app;
  }
  // The stores are created before the first call that the fault can select.
  void device.faults.runAtCall({ name: 'getDeviceInfo' }, () => {
    device.calls.length = 0;
    addFault(device);
  });
  return startStoresOn(device);
}

function listFaultPoints(calls: GatewayCall[]): FaultPoint[] {
  return calls.flatMap((call, index) =>
    (['BEFORE', 'DURING', 'AFTER'] as const)
      .filter((phase) => phase !== 'DURING' || STREAMING_CALL_NAMES.includes(call.name))
      .map((phase) => ({ occurrence: index + 1, phase })),
  );
}

describe.each(SCENARIOS)('$name', (scenario) => {
  it.each(INTERRUPTIONS)(
    'leaves whole backups after %s at any gateway call',
    async (_kind, interrupt) => {
      const original = await scenario.arrangeDevice();
      const uninterrupted = await runScenario(scenario, original, () => undefined);
      const faultPoints = listFaultPoints(uninterrupted.device.calls);
      const unchanged = await runScenario(
        { ...scenario, runOperation: flushPromises },
        original,
        () => undefined,
      );
      const contents = { BEFORE: getContents(unchanged), AFTER: getContents(uninterrupted) };
      const allowedContents = scenario.allowedOutcomes.map((outcome) => contents[outcome]);
      expect(faultPoints.length).toBeGreaterThan(10);

      for (const point of faultPoints) {
        const { device } = await runScenario(scenario, original, (faultyDevice) =>
          interrupt(faultyDevice, point),
        );
        device.faults.clear();
        const restarted = await startStoresOn(device);

        expectSavedBackupsToMatchChecksums(restarted);
        expect(allowedContents).toContainEqual(getContents(restarted));
        expect(device.files.listFiles().filter((path) => path.startsWith('.staging'))).toEqual([]);
      }
    },
  );
});

describe('a failed promotion', () => {
  it('is completed within the same item when the error does not recur', async () => {
    const app = await startStoresOn(await arrangeOverwrite());
    app.device.faults.failCall({ name: 'moveFile', occurrence: 2 }, 'UNKNOWN');
    await backUpMaps(app);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
    expectSavedBackupsToMatchChecksums(app);
  });

  it('does not show the mix of two builds as saved while the storage is unavailable', async () => {
    const app = await startStoresOn(await arrangeOverwrite());
    void app.device.faults.runAtCall({ name: 'moveFile' }, () =>
      app.device.faults.failCall({ isRepeating: true }, 'STORAGE_UNAVAILABLE'),
    );
    await backUpMaps(app);

    expect(app.getOutcomes()).toEqual(['STORAGE_UNAVAILABLE']);
    expect(app.getEntry(MAPS_STEM).state).toBe('UNCHECKED');
  });
});

describe('a committed staging directory that cannot be completed', () => {
  async function startWithBrokenStaging() {
    const app = await startStoresOn(await arrangeOverwrite());
    const { device } = app;
    void backUpMaps(app);
    await device.faults.killAtCall({ name: 'moveFile', occurrence: 2 });
    const stagedPath =
      device.files
        .listFiles()
        .find((path) => path.startsWith('.staging') && path.endsWith('.apk')) ?? '';
    device.files.corruptFile(stagedPath);
    device.storedValues.clear();
    const stagingStem = stagedPath.slice(0, stagedPath.indexOf('/splits'));
    return { app: await startStoresOn(device), stagedPath, stagingStem };
  }

  it('is kept and listed as damaged, and so is its half-replaced target', async () => {
    const { app, stagedPath, stagingStem } = await startWithBrokenStaging();

    expect(app.getStates()).toEqual({
      [stagingStem]: 'DAMAGED',
      [MAPS_STEM]: 'DAMAGED',
      [NOTES_STEM]: 'SAVED',
    });
    expect(app.getEntry(stagingStem).label).toBe('Maps');
    expect(app.device.files.hasPath(stagedPath)).toBe(true);
  });

  it('lets the app be saved again under another stem', async () => {
    const { app } = await startWithBrokenStaging();
    await backUpMaps(app);

    expect(app.getEntry(`${MAPS_STEM}~2`).state).toBe('SAVED');
  });

  it('is not installed', async () => {
    const { app, stagingStem } = await startWithBrokenStaging();
    await app.restoreBackups([stagingStem]);

    expect(app.getOutcomes()).toEqual(['BACKUP_DAMAGED']);
  });

  it('is deleted on request', async () => {
    const { app, stagingStem } = await startWithBrokenStaging();
    await app.deleteBackups([stagingStem]);

    expect(app.device.files.hasPath(stagingStem)).toBe(false);
    expect(app.getStates()).not.toHaveProperty([stagingStem]);
  });
});
