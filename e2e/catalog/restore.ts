import type { CatalogEntry } from './catalogEntry';
import {
  BANK,
  CHAT,
  createTypicalBackups,
  getBaseApkPath,
  saveApps,
  SCANNER,
  SNAKE,
} from './deviceStates';
import { openBackupSheet, pressBackupAction } from './steps';

const BROWSER = 'com.android.browser';

export const RESTORE_ENTRIES: CatalogEntry[] = [
  {
    name: 'restore-overwrite-dialog',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressBackupAction(app, BANK, 'backups.actions.reinstall');
      await app.waitForText('prompt.overwrite.title');
    },
  },
  {
    name: 'restore-install-access-dialog',
    config: { canInstallPackages: false },
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressBackupAction(app, SCANNER, 'backups.actions.reinstall');
      await app.waitForText('prompt.installAccess.title');
    },
  },
  {
    name: 'restore-warnings-dialog',
    async prepareDevice(device) {
      await saveApps(device, [SNAKE]);
      device.removeApp(SNAKE);
    },
    async runSteps(app) {
      await pressBackupAction(app, SNAKE, 'backups.actions.reinstall');
      await app.waitForText('prompt.restoreWarnings.title');
    },
  },
  {
    name: 'restore-file-missing-dialog',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await openBackupSheet(app, SCANNER);
      await app.device.evaluate(
        ({ files }, packageName) =>
          files
            .listFiles()
            .filter((path) => path.startsWith(packageName))
            .forEach(files.deletePath),
        SCANNER,
      );
      await app.pressText('backups.actions.reinstall');
      await app.waitForText('prompt.fileMissing.title');
    },
  },
  {
    name: 'restore-waiting',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await app.holdCall({ name: 'installApk' });
      await pressBackupAction(app, SCANNER, 'backups.actions.reinstall');
      await app.waitForText('job.waitingHint.WAITING_FOR_INSTALLER');
    },
  },
  {
    name: 'restore-simulated-installer',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressBackupAction(app, SCANNER, 'backups.actions.reinstall');
      await app.waitForTestId('fake-prompt-confirm');
    },
  },
  {
    name: 'restore-failed',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await app.failCall({ name: 'installApk' }, 'INSTALL_CONFLICT');
      await pressBackupAction(app, SCANNER, 'backups.actions.reinstall');
      await app.waitForText('common.done');
    },
  },
  {
    name: 'restore-damaged-without-app',
    async prepareDevice(device) {
      await createTypicalBackups(device);
      device.files.corruptFile(getBaseApkPath(device, SCANNER));
    },
    async runSteps(app) {
      await pressBackupAction(app, SCANNER, 'backups.actions.reinstall');
      await app.waitForText('backups.damagedWithoutApp');
    },
  },
  {
    name: 'rollback-dialog',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressBackupAction(app, CHAT, 'backups.actions.rollBack');
      await app.waitForText('prompt.rollback.title');
    },
  },
  {
    name: 'rollback-failed',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressBackupAction(app, CHAT, 'backups.actions.rollBack');
      await app.pressText('prompt.rollback.confirm');
      await app.pressTestId('fake-prompt-confirm');
      await app.pressTestId('fake-prompt-dismiss');
      await app.waitForText('job.rollbackFailed');
    },
  },
  {
    name: 'rollback-system-app-dialog',
    async prepareDevice(device) {
      await saveApps(device, [BROWSER]);
      device.updateApp(BROWSER);
    },
    async runSteps(app) {
      await pressBackupAction(app, BROWSER, 'backups.actions.rollBack');
      await app.waitForText('prompt.systemAppRollback.title');
    },
  },
];
