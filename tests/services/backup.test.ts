import { createApkContent } from '@/dev/device/apkContent';

import {
  CLOCK,
  CLOCK_STEM,
  createApps,
  getPackageNames,
  MAPS,
  MAPS_STEM,
  matchesChecksums,
  NOTES,
  NOTES_STEM,
  readManifestFile,
} from '../support/backupChecks';
import { startStores, startStoresOn, startStoresWithBackups } from '../support/startStores';

const THREE_APPS = [NOTES, MAPS, CLOCK];

describe('backing up apps', () => {
  it('writes the base APK, every split and a manifest with their checksums', async () => {
    const app = await startStores({ apps: [MAPS] });
    await app.backUpApps([MAPS.packageName]);

    expect(app.device.files.listFiles()).toEqual([
      `${MAPS_STEM}.apk`,
      `${MAPS_STEM}.json`,
      `${MAPS_STEM}.splits/split_config.arm64_v8a.apk`,
      `${MAPS_STEM}.splits/split_config.en.apk`,
      `${MAPS_STEM}.splits/split_config.xxhdpi.apk`,
    ]);
    expect(matchesChecksums(app.device, MAPS_STEM)).toBe(true);
    expect(app.getEntry(MAPS_STEM)).toMatchObject({
      state: 'SAVED',
      fileSizeBytes: 10_000_000,
      verifiedAt: expect.any(String),
    });
    expect(app.getJob().items[0]?.result).toEqual({
      status: 'SUCCEEDED',
      apkCount: 4,
      isBaseOnly: false,
    });
  });

  it('saves a system app and records its source', async () => {
    const app = await startStores({ apps: [{ ...CLOCK, isSystem: true }] });
    await app.backUpApps([CLOCK.packageName]);

    expect(app.getEntry(CLOCK_STEM)).toMatchObject({ state: 'SAVED', sourceWasSystem: true });
  });

  it('continues after a copy fails halfway, and leaves no partial file', async () => {
    const app = await startStores({ apps: THREE_APPS });
    app.device.faults.failCall(
      { name: 'copyFile', occurrence: 2, phase: 'DURING' },
      'STORAGE_UNAVAILABLE',
    );
    await app.backUpApps(getPackageNames(THREE_APPS));

    expect(app.getOutcomes()).toEqual(['SUCCEEDED', 'STORAGE_UNAVAILABLE', 'SUCCEEDED']);
    expect(app.getJob().failedItems).toMatchObject([{ label: 'Maps' }]);
    expect(app.device.files.listFiles()).toHaveLength(4);
  });

  it('names the app whose APK is unreadable', async () => {
    const app = await startStores({ apps: [{ ...NOTES, hasUnreadableApk: true }, CLOCK] });
    await app.backUpApps([NOTES.packageName, CLOCK.packageName]);

    expect(app.getOutcomes()).toEqual(['FILE_UNREADABLE', 'SUCCEEDED']);
    expect(app.getStates()).toEqual({ [CLOCK_STEM]: 'SAVED' });
  });

  it('fails a copy that differs from its source', async () => {
    const app = await startStores({ apps: [NOTES] });
    app.device.faults.failCall({ name: 'copyBaseApk', phase: 'AFTER' }, 'COPY_MISMATCH');
    await app.backUpApps([NOTES.packageName]);

    expect(app.getOutcomes()).toEqual(['COPY_MISMATCH']);
    expect(app.device.files.listFiles()).toEqual([]);
  });

  it('fails an empty copy', async () => {
    const app = await startStores({ apps: [{ ...NOTES, sizeBytes: 0 }] });
    await app.backUpApps([NOTES.packageName]);

    expect(app.getOutcomes()).toEqual(['COPY_MISMATCH']);
    expect(app.getStates()).toEqual({});
  });

  it('keeps the label out of file names', async () => {
    const app = await startStores({ apps: [{ ...NOTES, label: 'Import/Export: Pro' }] });
    await app.backUpApps([NOTES.packageName]);

    expect(app.device.files.listFiles()).toEqual([`${NOTES_STEM}.apk`, `${NOTES_STEM}.json`]);
    expect(app.getEntry(NOTES_STEM).label).toBe('Import/Export: Pro');
  });

  it('rebuilds every record from the files after the app data is cleared', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    const { createdAt } = readManifestFile(app.device, MAPS_STEM);
    app.device.storedValues.clear();
    const restarted = await startStoresOn(app.device);

    expect(restarted.getEntry(MAPS_STEM)).toMatchObject({
      state: 'SAVED',
      createdAt,
      splitApkCount: 3,
      hasManifest: true,
    });
  });

  it('shows one notice when the summary is dismissed', async () => {
    const app = await startStores({ apps: [NOTES, CLOCK] });
    await app.backUpApps([NOTES.packageName, CLOCK.packageName]);
    app.dismissJob();
    app.answers.BACKUP_EXISTS = { action: 'SKIP', appliesToAll: false };
    await app.backUpApps([NOTES.packageName]);
    app.dismissJob();

    expect(app.notices).toEqual([
      { kind: 'BACKUPS_SAVED', count: 2 },
      { kind: 'BACKUPS_SKIPPED', count: 1 },
    ]);
  });
});

describe('checks before a backup', () => {
  it('counts splits in the space that it needs, and states that space', async () => {
    const game = { ...MAPS, splitSizesBytes: [30e6, 30e6, 30e6] };
    const app = await startStores({ apps: [game], freeSpaceBytes: 50e6 });
    await app.backUpApps([MAPS.packageName]);

    expect(app.notices).toEqual([
      { kind: 'INSUFFICIENT_SPACE', requiredBytes: 110e6, freeBytes: 50e6 },
    ]);
    expect(app.jobStore.getState()).toMatchObject({ job: null, isBusy: false });
  });

  it('starts when the free space is exactly 1.1 times the total', async () => {
    const app = await startStores({ apps: [NOTES], freeSpaceBytes: 11e6 });
    await app.backUpApps([NOTES.packageName]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
    expect(app.backupStore.getState().freeSpaceBytes).toBeLessThan(1e6);
  });

  it('continues after storage access is granted', async () => {
    const app = await startStores({ apps: [NOTES], hasStorageAccess: false });
    await app.backUpApps([NOTES.packageName]);

    expect(app.getPromptKinds()).toEqual(['STORAGE_ACCESS']);
    expect(app.getStates()).toEqual({ [NOTES_STEM]: 'SAVED' });
    expect(app.accessStore.getState().status?.hasStorageAccess).toBe(true);
  });

  it('explains why nothing was saved when storage access stays denied', async () => {
    const app = await startStores({
      apps: [NOTES],
      hasStorageAccess: false,
      promptPolicy: 'DISMISS',
    });
    await app.backUpApps([NOTES.packageName]);

    expect(app.notices).toEqual([{ kind: 'ERROR', errorCode: 'STORAGE_DENIED' }]);
    expect(app.jobStore.getState().job).toBeNull();
  });

  it('saves 387 apps in consecutive batches with one summary', async () => {
    const apps = createApps(387);
    const app = await startStores({ apps });
    await app.backUpApps(getPackageNames(apps));

    expect(app.prompts).toMatchObject([
      { kind: 'BATCH_LIMIT', details: { itemCount: 387, batchCount: 4 } },
    ]);
    expect(app.getOutcomes()).toEqual(Array(387).fill('SUCCEEDED'));
    expect(app.backupStore.getState().entries).toHaveLength(387);
  });

  it('saves nothing when the batch limit prompt is dismissed', async () => {
    const apps = createApps(101);
    const app = await startStores({ apps });
    app.answers.BATCH_LIMIT = null;
    await app.backUpApps(getPackageNames(apps));

    expect(app.device.files.listFiles()).toEqual([]);
  });
});

describe('keeping backups current', () => {
  it('backs up the user apps that have no current backup', async () => {
    const app = await startStores({ apps: [NOTES, MAPS, { ...CLOCK, isSystem: true }] });
    await app.backUpApps([NOTES.packageName]);
    await app.backUpAllUserApps();

    expect(app.getJob().items).toMatchObject([{ id: MAPS.packageName }]);
  });

  it('updates outdated backups and keeps the old versions', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES, CLOCK] });
    app.device.updateApp(NOTES.packageName);
    await app.appStore.getState().refreshApps();
    expect(app.getEntry(NOTES_STEM).state).toBe('OUTDATED');
    await app.updateOutdatedBackups();

    expect(app.getStates()).toEqual({
      [CLOCK_STEM]: 'SAVED',
      [NOTES_STEM]: 'OLDER_VERSION',
      'org.example.notes_2': 'SAVED',
    });
  });

  it('says so when everything is current', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    await app.backUpAllUserApps();

    expect(app.notices).toEqual([{ kind: 'BACKUPS_CURRENT' }]);
  });

  it('does not call the backups current when the apps cannot be listed', async () => {
    const { device } = await startStores({ apps: [NOTES] });
    device.faults.failCall({ name: 'listApps', isRepeating: true }, 'PACKAGE_QUERY_FAILED');
    const app = await startStoresOn(device);
    await app.backUpAllUserApps();

    expect(app.notices).toEqual([{ kind: 'ERROR', errorCode: 'PACKAGE_QUERY_FAILED' }]);
  });

  it('replaces a damaged backup and keeps a file without a manifest, without asking', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.installApp(CLOCK);
    app.device.files.truncateFile(`${NOTES_STEM}.apk`);
    app.device.files.putFile(`${CLOCK_STEM}.apk`, createApkContent(CLOCK));
    await app.backUpAllUserApps();

    expect(app.prompts).toEqual([]);
    expect(app.getStates()).toEqual({
      [NOTES_STEM]: 'SAVED',
      [CLOCK_STEM]: 'UNCHECKED',
      [`${CLOCK_STEM}~2`]: 'SAVED',
    });
  });
});
