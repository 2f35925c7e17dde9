import { createApkContent } from '@/dev/device/apkContent';

import {
  CLOCK,
  CLOCK_STEM,
  createApps,
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
} from '../support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresOn,
  startStoresWithBackups,
} from '../support/startStores';

describe('sync', () => {
  it('removes the record whose file is gone', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES, CLOCK] });
    app.device.files.deletePath(`${NOTES_STEM}.apk`);

    expect((await startStoresOn(app.device)).getStates()).toEqual({ [CLOCK_STEM]: 'SAVED' });
  });

  it('keeps the records when the listing fails, and recovers on retry', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.faults.failCall({ name: 'listBackupFiles' }, 'STORAGE_UNAVAILABLE');
    await app.syncBackups();
    expect(app.backupStore.getState()).toMatchObject({
      syncStatus: 'FAILED',
      errorCode: 'STORAGE_UNAVAILABLE',
      entries: [{ stem: NOTES_STEM }],
    });
    await app.syncBackups();

    expect(app.backupStore.getState()).toMatchObject({ syncStatus: 'READY', errorCode: null });
  });

  it('keeps the records when access is revoked', async () => {
    const { device } = await startStoresWithBackups({ apps: [NOTES] });
    device.updateSettings({ hasStorageAccess: false });
    const app = await startStoresOn(device);

    expect(app.backupStore.getState()).toMatchObject({
      syncStatus: 'DENIED',
      entries: [{ stem: NOTES_STEM }],
    });
  });

  it('distrusts an empty listing when access is gone right after it', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.deletePath(`${NOTES_STEM}.apk`);
    void app.device.faults.runAtCall({ name: 'listBackupFiles', phase: 'AFTER' }, () =>
      app.device.updateSettings({ hasStorageAccess: false }),
    );
    await app.syncBackups();

    expect(app.backupStore.getState().entries).toHaveLength(1);
  });

  it('runs after storage access is granted', async () => {
    const app = await startStores({ hasStorageAccess: false });
    app.device.files.putFile('notes.apk', createApkContent(NOTES));
    app.device.updateSettings({ hasStorageAccess: true });
    await app.accessStore.getState().refreshAccess();
    await flushPromises();

    expect(app.getStates()).toEqual({ notes: 'UNCHECKED' });
  });

  it('lists the others when one backup cannot be read, and reads it again later', async () => {
    const { device } = await startStoresWithBackups({ apps: [NOTES, CLOCK] });
    device.storedValues.clear();
    device.faults.failCall({ name: 'readTextFile', argument: NOTES_STEM }, 'FILE_UNREADABLE');
    const app = await startStoresOn(device);
    expect(app.getStates()).toEqual({ [CLOCK_STEM]: 'SAVED', [NOTES_STEM]: 'UNREADABLE' });
    await app.syncBackups();

    expect(app.getEntry(NOTES_STEM).state).toBe('SAVED');
  });

  it('needs one listing and no read for 5,000 unchanged files', async () => {
    const { device } = await startStoresWithBackups({ apps: createApps(500) });
    for (const spec of createApps(4000)) {
      device.files.putFile(`${spec.packageName}.apk`, createApkContent(spec));
    }
    await startStoresOn(device);
    device.calls.length = 0;
    const app = await startStoresOn(device);

    expect(app.backupStore.getState().entries).toHaveLength(4500);
    expect(app.countCalls('listBackupFiles')).toBe(1);
    const readCalls = ['readTextFile', 'readApkInfo', 'hashFile', 'getFileInfo'] as const;
    expect(readCalls.map(app.countCalls)).toEqual([0, 0, 0, 0]);
  });

  it('neither stores nor derives anything when nothing changed', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    const { entries } = app.backupStore.getState();
    app.device.storedValues.clear();
    await app.syncBackups();

    expect(app.device.storedValues.size).toBe(0);
    expect(app.backupStore.getState().entries).toBe(entries);
  });

  it.each(['{"state":', '{"state":{"records":[{"id":1}]},"version":1}'])(
    'rebuilds the records and keeps the pins when the stored index is %s',
    async (storedIndex) => {
      const { device, backupStore } = await startStoresWithBackups({ apps: [NOTES] });
      backupStore.getState().setPinned(NOTES_STEM, true);
      await flushPromises();
      device.storedValues.set('backup-index', storedIndex);
      const app = await startStoresOn(device);

      expect(app.getEntry(NOTES_STEM)).toMatchObject({ state: 'SAVED', isPinned: true });
    },
  );
});

describe('verification', () => {
  it('marks the backup with one wrong byte and passes the others', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS, NOTES] });
    app.device.files.corruptFile(MAPS_SPLIT_PATH);
    app.device.files.putFile('clock.apk', createApkContent(CLOCK));
    await app.verifyBackups([MAPS_STEM, NOTES_STEM, 'clock']);

    expect(app.getOutcomes()).toEqual(['BACKUP_DAMAGED', 'SUCCEEDED', 'NO_MANIFEST']);
    expect(app.getStates()).toEqual({
      [MAPS_STEM]: 'DAMAGED',
      [NOTES_STEM]: 'SAVED',
      clock: 'UNCHECKED',
    });
  });

  it('keeps the damaged mark across syncs and restarts', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.corruptFile(MAPS_SPLIT_PATH);
    await app.verifyBackups([MAPS_STEM]);
    await app.syncBackups();

    expect((await startStoresOn(app.device)).getStates()).toEqual({ [MAPS_STEM]: 'DAMAGED' });
  });

  it('keeps the damaged mark when only the modification time changes', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    const { files } = app.device;
    files.corruptFile(MAPS_SPLIT_PATH);
    await app.verifyBackups([MAPS_STEM]);
    files.putFile(MAPS_SPLIT_PATH, files.readFile(MAPS_SPLIT_PATH));
    await app.syncBackups();

    expect(app.getEntry(MAPS_STEM).state).toBe('DAMAGED');
  });

  it('clears the damaged mark when the original file is put back', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    const originalContent = app.device.files.readFile(MAPS_SPLIT_PATH);
    app.device.files.corruptFile(MAPS_SPLIT_PATH);
    await app.verifyBackups([MAPS_STEM]);
    app.device.files.putFile(MAPS_SPLIT_PATH, originalContent);
    await app.syncBackups();

    expect(app.getEntry(MAPS_STEM).state).toBe('SAVED');
  });

  it('shows a backup as unchecked once its manifest is corrupt', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.files.corruptFile(`${NOTES_STEM}.json`);
    await app.verifyBackups([NOTES_STEM]);

    expect(app.getEntry(NOTES_STEM).state).toBe('UNCHECKED');
  });

  it('does not show a backup as saved while its file cannot be read', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES] });
    app.device.faults.failCall({ name: 'hashFile', isRepeating: true }, 'FILE_UNREADABLE');
    await app.verifyBackups([NOTES_STEM]);

    expect(app.getEntry(NOTES_STEM).state).toBe('UNREADABLE');
  });
});

describe('deletion', () => {
  it('removes the files, the record and the pin', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.backupStore.getState().setPinned(MAPS_STEM, true);
    await app.deleteBackups([MAPS_STEM]);
    expect(app.device.files.listFiles()).toEqual([]);
    expect(app.getStates()).toEqual({});
    await app.backUpApps([MAPS.packageName]);

    expect(app.getEntry(MAPS_STEM).isPinned).toBe(false);
  });

  it('names the apps that lose their last copy, and deletes nothing when declined', async () => {
    const app = await startStoresWithBackups({ apps: [NOTES, CLOCK] });
    app.device.updateApp(CLOCK.packageName);
    await app.backUpApps([CLOCK.packageName]);
    app.answers.DELETE_CONFIRMATION = null;
    await app.deleteBackups([NOTES_STEM, CLOCK_STEM]);

    expect(app.prompts.at(-1)?.details).toEqual({
      labels: ['Notes', 'Clock'],
      totalBytes: 20e6,
      lastCopyLabels: ['Notes'],
    });
    expect(app.backupStore.getState().entries).toHaveLength(3);
  });

  it('counts a missing file as deleted', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.files.deletePath(`${MAPS_STEM}.apk`);
    await app.deleteBackups([MAPS_STEM]);

    expect(app.getOutcomes()).toEqual(['SUCCEEDED']);
    expect(app.device.files.listFiles()).toEqual([]);
  });

  it('finishes on retry after the splits could not be deleted', async () => {
    const app = await startStoresWithBackups({ apps: [MAPS] });
    app.device.faults.failCall({ name: 'deleteDirectory' }, 'STORAGE_UNAVAILABLE');
    await app.deleteBackups([MAPS_STEM]);
    expect(app.getStates()).toEqual({});
    await app.retryFailedItems();

    expect(app.device.files.listFiles()).toEqual([]);
  });
});
