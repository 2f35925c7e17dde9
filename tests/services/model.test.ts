import * as fc from 'fast-check';

import { createApkSet } from '@/dev/device/apkContent';
import type { FakeDevice } from '@/dev/device/createFakeDevice';
import type { FakeApp, FakeAppSpec } from '@/dev/device/fakeApp';
import type { FaultPoint } from '@/dev/device/faults';
import { getContentDigest } from '@/dev/device/fileContent';

import {
  expectSavedBackupsToMatchChecksums,
  getPackageNames,
  getSavedStems,
  MAPS,
  matchesChecksums,
  NOTES,
  readManifestFile,
} from '../support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresOn,
  type StartedStores,
} from '../support/startStores';

const SEED = 20_270_110;
const SEQUENCE_COUNT = 500;
const AMPLE_SPACE_BYTES = 1e9;

const APPS: FakeAppSpec[] = [
  MAPS,
  NOTES,
  { packageName: 'org.example.Notes', splitApkCount: 1 },
  { packageName: 'org.example.legacy', targetSdkVersion: 22 },
];

const packageNameArbitrary = fc.constantFrom(...getPackageNames(APPS));
const packageNamesArbitrary = fc.shuffledSubarray(getPackageNames(APPS), { minLength: 1 });
const interruptionArbitrary = fc.option(
  fc.record({
    kind: fc.constantFrom('ERROR', 'PROCESS_DEATH', 'REVOKED_ACCESS', 'FULL_DISK'),
    occurrence: fc.integer({ min: 1, max: 50 }),
    phase: fc.constantFrom('BEFORE', 'DURING', 'AFTER'),
  }),
  { freq: 2 },
);

const jobArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constantFrom('BACK_UP', 'BACK_UP', 'SAVE_THEN_UNINSTALL'),
      packageNames: packageNamesArbitrary,
    }),
  },
  fc.record({ kind: fc.constant('UNINSTALL'), packageNames: fc.tuple(packageNameArbitrary) }),
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constantFrom('RESTORE', 'ROLL_BACK', 'DELETE'),
      entryIndex: fc.nat(5),
    }),
  },
);

const commandArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      kind: fc.constant('JOB'),
      job: jobArbitrary,
      interruption: interruptionArbitrary,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('UPDATE'),
      packageName: packageNameArbitrary,
      keepsVersionCode: fc.boolean(),
      splitApkCount: fc.nat(3),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom('RESTART', 'REVOKE_ACCESS', 'FILL_DISK', 'FREE_DISK', 'TOGGLE_SPLITS'),
    }),
  },
);

type ArbitraryValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Command = ArbitraryValue<typeof commandArbitrary>;
type Job = ArbitraryValue<typeof jobArbitrary>;
type Interruption = NonNullable<ArbitraryValue<typeof interruptionArbitrary>>;

/** Reads the directory, not the index: some backup holds exactly the APKs of `app`. */
function hasBackupOf(device: FakeDevice, app: FakeApp): boolean {
  const { base, splits } = createApkSet(app);
  const expectedDigests = [base, ...splits].map((apk) => getContentDigest(apk).sha256).join();
  return device.files.listFiles().some((path) => {
    const stem = /^([^.].*)\.json$/.exec(path)?.[1];
    if (stem === undefined || !matchesChecksums(device, stem)) return false;
    const manifest = readManifestFile(device, stem);
    return [manifest.base, ...manifest.splits].map((apk) => apk.sha256).join() === expectedDigests;
  });
}

function addInterruption(device: FakeDevice, { kind, ...point }: Interruption & FaultPoint): void {
  if (kind === 'ERROR') return device.faults.failCall(point, 'UNKNOWN');
  void device.faults.runAtCall(point, () => {
    if (kind === 'FULL_DISK') return device.updateSettings({ freeSpaceBytes: 0 });
    // Android ends the process when it revokes access.
    if (kind === 'REVOKED_ACCESS') device.updateSettings({ hasStorageAccess: false });
    device.killProcess();
  });
}

function startJob(app: StartedStores, job: Job, stem: string): Promise<void> {
  switch (job.kind) {
    case 'BACK_UP':
      return app.backUpApps(job.packageNames);
    case 'UNINSTALL':
    case 'SAVE_THEN_UNINSTALL':
      app.answers.UNINSTALL_CONFIRMATION = job.kind;
      return app.uninstallApps(job.packageNames);
    case 'RESTORE':
      return app.restoreBackups([stem]);
    case 'ROLL_BACK':
      return app.rollBackToBackup(stem);
    case 'DELETE':
      return app.deleteBackups([stem]);
  }
}

async function runJob(app: StartedStores, job: Job, interruption: Interruption | null) {
  const { device } = app;
  const { entries } = app.backupStore.getState();
  const stem = 'entryIndex' in job ? entries[job.entryIndex % entries.length]?.stem : '';
  if (stem === undefined) return app;
  const previousApps = device.listApps();
  const retainedStems = getSavedStems(app).filter(
    (other) => matchesChecksums(device, other) && (job.kind !== 'DELETE' || other !== stem),
  );

  if (interruption) addInterruption(device, interruption);
  void startJob(app, job, stem);
  await flushPromises();
  device.faults.clear();
  const wasKilled =
    interruption?.kind === 'PROCESS_DEATH' || interruption?.kind === 'REVOKED_ACCESS';
  const nextApp = wasKilled ? await startStoresOn(device) : app;

  if (job.kind === 'SAVE_THEN_UNINSTALL' || job.kind === 'ROLL_BACK') {
    const removedApps = previousApps.filter((previous) => !device.getApp(previous.packageName));
    const lostApps = removedApps.filter(
      (removed) => removed.targetSdkVersion < 24 || !hasBackupOf(device, removed),
    );
    expect(lostApps).toEqual([]);
  }
  await nextApp.syncBackups();
  if (device.getSettings().hasStorageAccess) {
    expect(getSavedStems(nextApp)).toEqual(expect.arrayContaining(retainedStems));
  }
  return nextApp;
}

/** Returns the stores of the process that runs after `command`. */
async function runCommand(
  app: StartedStores,
  command: Command,
  index: number,
): Promise<StartedStores> {
  const { device } = app;
  switch (command.kind) {
    case 'JOB':
      return runJob(app, command.job, command.interruption);
    case 'UPDATE': {
      const { packageName, keepsVersionCode, splitApkCount } = command;
      const installedApp = device.getApp(packageName);
      if (!installedApp) return app;
      const versionCode = installedApp.versionCode + (keepsVersionCode ? 0 : 1);
      device.updateApp(packageName, { versionCode, splitApkCount, buildId: `build${index}` });
      await flushPromises();
      return app;
    }
    case 'FILL_DISK':
    case 'FREE_DISK':
      device.updateSettings({
        freeSpaceBytes: command.kind === 'FILL_DISK' ? 0 : AMPLE_SPACE_BYTES,
      });
      return app;
    case 'TOGGLE_SPLITS':
      app.settingsStore.setState((settings) => ({ savesSplitApks: !settings.savesSplitApks }));
      return app;
    case 'REVOKE_ACCESS':
      device.updateSettings({ hasStorageAccess: false });
      return startStoresOn(device);
    case 'RESTART':
      return startStoresOn(device);
  }
}

async function expectSavedBackupsToRestore(device: FakeDevice): Promise<void> {
  device.updateSettings({
    hasStorageAccess: true,
    freeSpaceBytes: AMPLE_SPACE_BYTES,
    sdkVersion: 33,
  });
  const app = await startStoresOn(device);
  for (const stem of getSavedStems(app)) {
    const { packageName, versionCode } = app.getEntry(stem);
    device.removeApp(packageName);
    await app.restoreBackups([stem]);
    expect(device.getApp(packageName)?.versionCode).toBe(versionCode);
  }
}

it('keeps every saved backup restorable through random jobs, updates and faults', async () => {
  const sequenceArbitrary = fc.array(commandArbitrary, { minLength: 4, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (commands) => {
      let app = await startStores({ apps: APPS, freeSpaceBytes: AMPLE_SPACE_BYTES });
      for (const [index, command] of commands.entries()) {
        app = await runCommand(app, command, index);
        expect(app.jobStore.getState().isBusy).toBe(false);
        // Without access the records cannot follow the files, and Backups shows Grant instead.
        if (app.device.getSettings().hasStorageAccess) expectSavedBackupsToMatchChecksums(app);
      }
      await expectSavedBackupsToRestore(app.device);
    }),
    { seed: SEED, numRuns: SEQUENCE_COUNT },
  );
}, 300_000);
