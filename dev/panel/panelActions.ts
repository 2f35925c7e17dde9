import { createApkContent } from '../device/apkContent';
import type { FakeDevice } from '../device/createFakeDevice';
import { createGarbageContent } from '../device/fileContent';
import { DEFAULT_FREE_SPACE_BYTES } from '../device/settings';
import { parsePermissionNames } from '../scenarios/sampleDevice';

const UPDATED_PACKAGE_NAME = 'com.brightlabs.torch';
const LOW_SPACE_BYTES = 50_000_000;

export interface PanelAction {
  label: string;
  /** Returns the text that the panel shows as the result. */
  run(device: FakeDevice): string;
}

function updateAppWithSms(device: FakeDevice): string {
  const app =
    device.getApp(UPDATED_PACKAGE_NAME) ?? device.listApps().find(({ isSystem }) => !isSystem);
  if (!app) return 'No user app is installed.';
  const smsPermissions = parsePermissionNames('READ_SMS RECEIVE_SMS SEND_SMS');
  device.updateApp(app.packageName, {
    versionName: `${app.versionName}.1`,
    requestedPermissions: [...new Set([...(app.requestedPermissions ?? []), ...smsPermissions])],
  });
  return `${app.label} was updated and asks to send and receive SMS.`;
}

function damageBackup(device: FakeDevice): string {
  const path = device.files
    .listFiles()
    .find((candidate) => device.files.readFile(candidate).kind === 'BASE_APK');
  if (!path) return 'No intact backup exists.';
  device.files.corruptFile(path);
  return `One byte of ${path} was changed. Its size is the same.`;
}

function addUnmanagedFiles({ files }: FakeDevice): string {
  const apk = createApkContent({ packageName: 'org.sample.tidetable', label: 'Tide Table' });
  files.putFile('Tide Table (1).APK', apk);
  files.putFile('download.apk', createGarbageContent(2_400_000));
  files.putFile('org.sample.removed_7.splits/split_config.en.apk', createGarbageContent(800_000));
  files.putFile('notes.txt', 'Copied from the old phone.');
  return 'Added a renamed APK, an unreadable APK, leftover splits and a text file.';
}

function createSpaceAction(label: string, freeSpaceBytes: number): PanelAction {
  return {
    label,
    run(device) {
      device.updateSettings({ freeSpaceBytes });
      return `${label} on the phone.`;
    },
  };
}

function createFaultAction(label: string, addFault: (device: FakeDevice) => void): PanelAction {
  return {
    label,
    run(device) {
      addFault(device);
      return `Set: ${label}.`;
    },
  };
}

export const EVENT_ACTIONS: PanelAction[] = [
  { label: 'Update an app', run: updateAppWithSms },
  { label: 'Damage a backup', run: damageBackup },
  { label: 'Add stray files', run: addUnmanagedFiles },
  createSpaceAction('50 MB free', LOW_SPACE_BYTES),
  createSpaceAction('41.3 GB free', DEFAULT_FREE_SPACE_BYTES),
  {
    label: 'Restart Sparekeep',
    run(device) {
      device.restartProcess();
      return 'The process was restarted.';
    },
  },
];

const MID_COPY = {
  matches: ({ name }: { name: string }) => name.startsWith('copy'),
  phase: 'DURING',
} as const;

export const FAULT_ACTIONS: PanelAction[] = [
  createFaultAction('Disk fills in next copy', ({ faults }) =>
    faults.failCall(MID_COPY, 'STORAGE_FULL'),
  ),
  createFaultAction('Next copy differs', ({ faults }) =>
    faults.failCall({ ...MID_COPY, phase: 'AFTER' }, 'COPY_MISMATCH'),
  ),
  createFaultAction('Process ends in next copy', (device) => {
    void device.faults.killAtCall(MID_COPY).then(device.restartProcess);
  }),
  createFaultAction('App list fails', ({ faults }) =>
    faults.failCall({ name: 'listApps', isRepeating: true }, 'PACKAGE_QUERY_FAILED'),
  ),
  createFaultAction('Backup listing fails', ({ faults }) =>
    faults.failCall({ name: 'listBackupFiles', isRepeating: true }, 'STORAGE_UNAVAILABLE'),
  ),
  createFaultAction('State writes fail', ({ faults }) => faults.setRejectsStorageWrites(true)),
  createFaultAction('No faults', ({ faults }) => faults.clear()),
];
