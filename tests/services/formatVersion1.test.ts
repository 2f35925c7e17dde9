import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeDevice } from '@/dev/device/createFakeDevice';
import { BACKUP_DIRECTORY } from '@/dev/device/paths';
import type { PackageGateway } from '@/types/gateway';

import { startStoresOn } from '../support/startStores';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/format-v1');
const MODIFIED_AT_MS = Date.UTC(2027, 0, 7);

const INTACT_STATES = {
  'org.example.game_3': 'BASE_ONLY',
  'org.example.maps_42': 'NOT_INSTALLED',
  'org.example.notes_7': 'NOT_INSTALLED',
  'org.example.notes_7~2': 'NOT_INSTALLED',
  'org.example.radio_5': 'NOT_INSTALLED',
  'torch (1)': 'UNCHECKED',
};

/** The fake device holds the fixture's bytes, and hashes them with real SHA-256. */
async function startWithFixture({ hasStoredState }: { hasStoredState: boolean }) {
  const device = createFakeDevice();
  const backupDirectory = join(FIXTURE_DIRECTORY, 'Sparekeep');
  for (const name of readdirSync(backupDirectory, { recursive: true, encoding: 'utf8' })) {
    const path = join(backupDirectory, name);
    if (!statSync(path).isFile()) continue;
    device.files.putFile(name.replaceAll('\\', '/'), readFileSync(path, 'utf8'), MODIFIED_AT_MS);
  }
  if (hasStoredState) {
    const storedState = JSON.parse(
      readFileSync(join(FIXTURE_DIRECTORY, 'stored-state.json'), 'utf8'),
    );
    for (const [key, value] of Object.entries(storedState)) {
      device.storedValues.set(key, JSON.stringify(value));
    }
  }

  const installApk = jest.fn(async () => undefined);
  const overrides: Partial<PackageGateway> = {
    installApk,
    readApkInfo: async (path) => JSON.parse(device.files.readText(path)),
    async hashFile(path) {
      const bytes = Buffer.from(device.files.readText(path));
      return { sizeBytes: bytes.length, sha256: createHash('sha256').update(bytes).digest('hex') };
    },
  };
  function restartProcess() {
    const services = device.restartProcess();
    return { ...services, packageGateway: { ...services.packageGateway, ...overrides } };
  }
  return { ...(await startStoresOn({ ...device, restartProcess })), installApk };
}

describe('a format version 1 backup directory', () => {
  it('is listed with its metadata, and its staged backup is completed', async () => {
    const app = await startWithFixture({ hasStoredState: false });

    expect(app.getStates()).toMatchObject(INTACT_STATES);
    expect(app.getEntry('org.example.notes_7~2')).toMatchObject({
      label: 'Notizen für alle',
      versionName: '7.0',
      createdAt: '2027-01-03T12:00:00.000Z',
      isImported: true,
    });
  });

  it('verifies, except for the backup with a wrong byte', async () => {
    const app = await startWithFixture({ hasStoredState: false });
    await app.verifyBackups(Object.keys(app.getStates()));

    expect(app.getStates()).toEqual({ ...INTACT_STATES, 'org.example.clock_1': 'DAMAGED' });
  });

  it('restores a split app', async () => {
    const app = await startWithFixture({ hasStoredState: false });
    await app.restoreBackups(['org.example.maps_42']);

    const prefix = `${BACKUP_DIRECTORY}/org.example.maps_42`;
    expect(app.installApk).toHaveBeenCalledWith(`${prefix}.apk`, [
      `${prefix}.splits/split_config.arm64_v8a.apk`,
      `${prefix}.splits/split_config.en.apk`,
    ]);
  });
});

describe('version 1 stored state', () => {
  it('keeps the damaged mark, the pin and the uninstalled packages', async () => {
    const app = await startWithFixture({ hasStoredState: true });

    expect(app.getStates()).toEqual({ ...INTACT_STATES, 'org.example.clock_1': 'DAMAGED' });
    expect(app.getEntry('org.example.notes_7').isPinned).toBe(true);
    expect(app.backupStore.getState().uninstalledPackageNames).toEqual(['org.example.game']);
  });

  it('keeps the settings', async () => {
    const app = await startWithFixture({ hasStoredState: true });

    expect(app.settingsStore.getState()).toMatchObject({
      sortOrder: 'DESC',
      savesSplitApks: false,
    });
  });

  it('keeps the permission history', async () => {
    const app = await startWithFixture({ hasStoredState: true });

    expect(app.permissionChangeStore.getState()).toMatchObject({
      changes: [{ label: 'Radio', detail: { addedAreas: ['SMS'] } }],
      unseenCount: 1,
    });
  });

  it('reports the interrupted job', async () => {
    const app = await startWithFixture({ hasStoredState: true });

    expect(app.prompts).toMatchObject([{ kind: 'JOB_INTERRUPTED', details: { label: 'Radio' } }]);
  });
});
