import { createApkContent } from '@/dev/device/apkContent';
import {
  CLOCK,
  CLOCK_STEM,
  MAPS,
  MAPS_STEM,
  NOTES,
  NOTES_STEM,
} from '@/tests/support/backupChecks';
import { qualifyPermissions } from '@/tests/support/riskBuilders';
import { flushPromises, startStores } from '@/tests/support/startStores';

import { exportApps, importDocuments } from './archiveFlows';

const requestedPermissions = qualifyPermissions('READ_SMS', 'SEND_SMS', 'READ_CONTACTS');
const APPS = [NOTES, { ...MAPS, requestedPermissions }, CLOCK];
const STEMS = [NOTES_STEM, MAPS_STEM, CLOCK_STEM];

async function startWithImportedApps() {
  const { file } = await exportApps(APPS);
  return importDocuments(await startStores({}), [file]);
}

describe('restoring several imported backups', () => {
  it('asks once for all of them', async () => {
    const stores = await startWithImportedApps();
    await stores.restoreBackups(STEMS);

    expect(stores.getPromptKinds()).toEqual(['IMPORTED_BATCH_RISK']);
    expect(stores.getOutcomes()).toEqual(['SUCCEEDED', 'SUCCEEDED', 'SUCCEEDED']);
  });

  it('installs nothing when the user declines', async () => {
    const stores = await startWithImportedApps();
    stores.answers.IMPORTED_BATCH_RISK = null;
    await stores.restoreBackups(STEMS);

    expect(stores.countCalls('installApk')).toBe(0);
  });

  it('fails only the backup whose APK is missing', async () => {
    const stores = await startWithImportedApps();
    stores.device.files.deletePath(`${NOTES_STEM}.apk`);
    await stores.restoreBackups(STEMS);

    expect(stores.getOutcomes()).toEqual(['FILE_MISSING', 'SUCCEEDED', 'SUCCEEDED']);
  });

  it('asks again for an APK that has another risk level when its item runs', async () => {
    const stores = await startWithImportedApps();
    stores.answers.IMPORTED_BATCH_RISK = 'WAIT';
    const restore = stores.restoreBackups(STEMS);
    await flushPromises();
    const { files } = stores.device;
    files.deletePath(`${NOTES_STEM}.json`);
    files.putFile(`${NOTES_STEM}.apk`, createApkContent({ ...NOTES, requestedPermissions }));
    stores.promptStore.getState().prompt?.submitAnswer('CONFIRM' as never);
    await restore;

    expect(stores.prompts.slice(1)).toMatchObject([
      { kind: 'IMPORTED_APP_RISK', details: { label: 'Notes', risk: { level: 'HIGH' } } },
    ]);
  });
});
