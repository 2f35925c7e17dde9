import { BACKUP_DIRECTORY } from '@/dev/device/paths';
import {
  MAPS,
  MAPS_SPLIT_PATH,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
  readManifestFile,
} from '@/tests/support/backupChecks';
import {
  flushPromises,
  startStores,
  startStoresOn,
  startStoresWithBackups,
} from '@/tests/support/startStores';

import {
  exportApps,
  getSharedFile,
  getZipEntries,
  listCacheFiles,
  readJsonEntry,
} from './archiveFlows';

async function startWithSplitBackup() {
  const stores = await startStoresWithBackups({ apps: [MAPS] });
  stores.answers.SHARE_FORMAT = 'ALL_APKS';
  return { ...stores, shareBackup: () => stores.archiveActions.shareBackups([MAPS_STEM]) };
}

describe('sharing a single APK', () => {
  it('shares the stored file without a prompt, a job or free space', async () => {
    const stores = await startStoresWithBackups({ apps: [NOTES] });
    stores.device.updateSettings({ freeSpaceBytes: 0 });
    await stores.archiveActions.shareBackups([NOTES_STEM]);

    expect(getSharedFile(stores.device)).toMatchObject({
      path: `${BACKUP_DIRECTORY}/${NOTES_STEM}.apk`,
      mimeType: 'application/vnd.android.package-archive',
    });
    expect([stores.prompts, stores.notices, stores.jobStore.getState().job]).toEqual([
      [],
      [],
      null,
    ]);
  });

  it('opens one share sheet and shows no error for repeated taps', async () => {
    const { archiveActions, device, notices } = await startStoresWithBackups({ apps: [NOTES] });
    device.prompts.setPolicy('WAIT');
    const shares = [1, 2].map(() => archiveActions.shareBackups([NOTES_STEM]));
    await device.prompts.waitForPrompt();
    shares.push(archiveActions.shareBackups([NOTES_STEM]));
    await flushPromises();
    device.prompts.confirm();
    await Promise.all(shares);

    expect(device.sharedFiles).toHaveLength(1);
    expect(notices).toEqual([]);
  });

  it('shares again after the share sheet has closed', async () => {
    const { archiveActions, device } = await startStoresWithBackups({ apps: [NOTES] });
    await archiveActions.shareBackups([NOTES_STEM]);
    await archiveActions.shareBackups([NOTES_STEM]);
    expect(device.sharedFiles).toHaveLength(2);
  });

  it.each([
    ['BACKUP_DAMAGED', 'corruptFile'],
    ['FILE_MISSING', 'deletePath'],
  ] as const)('reports %s with the label and shares nothing', async (errorCode, damage) => {
    const stores = await startStoresWithBackups({ apps: [NOTES] });
    stores.device.files[damage](`${NOTES_STEM}.apk`);
    await stores.archiveActions.shareBackups([NOTES_STEM]);

    expect(stores.notices).toEqual([{ kind: 'ERROR', errorCode, label: 'Notes' }]);
    expect(stores.device.sharedFiles).toEqual([]);
    expect(stores.getStates()).toEqual({ [NOTES_STEM]: 'DAMAGED' });
  });

  it('refuses an unreadable file that has no manifest', async () => {
    const stores = await startStores({});
    stores.device.files.putFile('broken.apk', 'not an APK');
    await stores.archiveActions.shareBackups(['broken']);

    expect(stores.notices).toMatchObject([{ errorCode: 'APK_UNREADABLE' }]);
    expect(stores.device.sharedFiles).toEqual([]);
  });

  it('shares nothing when the warning for a base-only backup is dismissed', async () => {
    const stores = await startStores({ apps: [MAPS] });
    stores.settingsStore.setState({ savesSplitApks: false });
    await stores.backUpApps([MAPS.packageName]);
    stores.answers.SHARE_BASE_ONLY_WARNING = null;
    await stores.archiveActions.shareBackups([MAPS_STEM]);

    expect(stores.getPromptKinds()).toEqual(['SHARE_BASE_ONLY_WARNING']);
    expect(stores.device.sharedFiles).toEqual([]);
  });
});

describe('sharing a split backup', () => {
  it('packs the metadata and every APK in the layout of SAI', async () => {
    const { file } = await exportApps([{ ...MAPS, label: '../Maps: "Pro"' }]);

    expect(file).toMatchObject({ name: `${MAPS_STEM}.apks`, mimeType: 'application/octet-stream' });
    expect(getZipEntries(file).map(({ name }) => name)).toEqual([
      'meta.sai_v2.json',
      'meta.sai_v1.json',
      'base.apk',
      'split_config.arm64_v8a.apk',
      'split_config.en.apk',
      'split_config.xxhdpi.apk',
    ]);
  });

  it('describes the app in both metadata versions', async () => {
    const { file, device } = await exportApps([MAPS]);
    const version1 = {
      package: MAPS.packageName,
      label: 'Maps',
      version_name: '1.0',
      version_code: 1,
      export_timestamp: Date.parse(readManifestFile(device, MAPS_STEM).createdAt),
    };

    expect(readJsonEntry(file, 'meta.sai_v1.json')).toEqual(version1);
    expect(readJsonEntry(file, 'meta.sai_v2.json')).toEqual({
      ...version1,
      meta_version: 2,
      split_apk: true,
      min_sdk: 24,
      target_sdk: 35,
      backup_components: [{ type: 'apk_files', size: 10_000_000 }],
    });
  });

  it('warns before it shares the base APK alone', async () => {
    const stores = await startWithSplitBackup();
    stores.answers.SHARE_FORMAT = 'BASE_APK';
    await stores.shareBackup();

    expect(stores.getPromptKinds()).toEqual(['SHARE_FORMAT', 'SHARE_BASE_ONLY_WARNING']);
    expect(getSharedFile(stores.device).name).toBe(`${MAPS_STEM}.apk`);
  });

  it('states the required space before it writes anything', async () => {
    const stores = await startWithSplitBackup();
    stores.device.updateSettings({ freeSpaceBytes: 10_999_999 });
    await stores.shareBackup();

    expect(stores.notices).toMatchObject([{ kind: 'INSUFFICIENT_SPACE', requiredBytes: 11e6 }]);
    expect(stores.countCalls('writeZip')).toBe(0);
  });

  it('reports packing as the second half of its progress', async () => {
    const stores = await startWithSplitBackup();
    const hold = stores.device.faults.holdCall({ name: 'writeZip', phase: 'DURING' });
    void stores.shareBackup();
    await hold.reached;

    const { progress } = stores.jobStore.getState();
    expect(progress).toEqual({ step: 'PACKING', completedBytes: expect.closeTo(7_500_000, -4) });
  });

  it('fails for a damaged split', async () => {
    const stores = await startWithSplitBackup();
    stores.device.files.corruptFile(MAPS_SPLIT_PATH);
    await stores.shareBackup();

    expect(stores.getOutcomes()).toEqual(['BACKUP_DAMAGED']);
    expect(stores.device.sharedFiles).toEqual([]);
  });

  it('fails for a split that changes between verification and packing', async () => {
    const stores = await startWithSplitBackup();
    const { faults, files } = stores.device;
    void faults.runAtCall({ name: 'writeZip' }, () => files.putFile(MAPS_SPLIT_PATH, 'other'));
    await stores.shareBackup();

    expect(stores.getOutcomes()).toEqual(['BACKUP_DAMAGED']);
    expect(listCacheFiles(stores.device)).toEqual([]);
  });

  it('deletes the archive and opens no share sheet after Cancel', async () => {
    const stores = await startWithSplitBackup();
    void stores.device.faults.runAtCall({ name: 'writeZip', phase: 'DURING' }, stores.cancelJob);
    await stores.shareBackup();

    expect([stores.device.sharedFiles, listCacheFiles(stores.device)]).toEqual([[], []]);
  });

  it('opens the share sheet when Retry succeeds after a failed write', async () => {
    const stores = await startWithSplitBackup();
    stores.device.faults.failCall({ name: 'writeZip', phase: 'DURING' }, 'STORAGE_FULL');
    await stores.shareBackup();
    await stores.retryFailedItems();
    await flushPromises();

    expect(getSharedFile(stores.device).name).toBe(`${MAPS_STEM}.apks`);
    expect(listCacheFiles(stores.device)).toHaveLength(1);
  });

  it('waits for the foreground before it opens the share sheet', async () => {
    const { device, shareBackup, notices } = await startWithSplitBackup();
    void device.faults.runAtCall({ name: 'writeZip' }, device.moveToBackground);
    const sharing = shareBackup();
    await flushPromises();
    device.moveToForeground();
    await sharing;

    expect([device.sharedFiles.length, notices]).toEqual([1, []]);
  });

  it('reports no interrupted job when the process ends behind the share sheet', async () => {
    const { device, shareBackup } = await startWithSplitBackup();
    device.prompts.setPolicy('WAIT');
    void shareBackup();
    await device.prompts.waitForPrompt();

    expect((await startStoresOn(device)).prompts).toEqual([]);
  });
});

describe('temporary archives', () => {
  it('outlast the share sheet and later shares, until the next launch', async () => {
    const { device, shareBackup } = await startWithSplitBackup();
    await shareBackup();
    await shareBackup();
    expect(listCacheFiles(device)).toHaveLength(2);

    await startStoresOn(device);
    expect(listCacheFiles(device)).toEqual([]);
  });

  it('are written only after a slow deletion at launch has ended', async () => {
    const { device } = await startWithSplitBackup();
    const deletion = device.faults.holdCall({ name: 'deleteDirectory' });
    const stores = await startStoresOn(device);
    stores.answers.SHARE_FORMAT = 'ALL_APKS';
    const sharing = stores.archiveActions.shareBackups([MAPS_STEM]);
    await flushPromises();
    deletion.release();
    await sharing;
    await flushPromises();

    expect(device.files.hasPath(getSharedFile(device).path)).toBe(true);
  });
});
