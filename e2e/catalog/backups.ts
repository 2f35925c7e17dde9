import type { CatalogEntry } from './catalogEntry';
import {
  CHAT,
  COOKBOOK,
  createOlderBackups,
  createProblemBackups,
  createTypicalBackups,
  saveApps,
  SCANNER,
  SNAKE,
  TORCH,
} from './deviceStates';
import {
  getBackupRowId,
  openBackupSheet,
  openBackupsMenu,
  pressBackupAction,
  pressMenuAction,
} from './steps';

export const BACKUP_ENTRIES: CatalogEntry[] = [
  {
    name: 'backups',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await app.pressTestId('home-tile-backups');
      await app.waitForTestId(/^backup-row-/);
    },
  },
  {
    name: 'backups-problems',
    prepareDevice: createProblemBackups,
    isLong: true,
    async runSteps(app) {
      await app.pressTestId('home-tile-backups');
      await app.waitForTestId(/^backup-row-/);
    },
  },
  {
    name: 'backups-empty',
    async runSteps(app) {
      await app.pressTestId('home-tile-backups');
      await app.waitForText('backups.empty.title');
    },
  },
  {
    name: 'backups-loading',
    async runSteps(app) {
      await app.holdCall({ name: 'listBackupFiles', isRepeating: true });
      await app.restartApp();
      await app.pressTestId('home-tile-backups');
      await app.waitForSkeleton();
    },
  },
  {
    name: 'backups-denied',
    config: { hasStorageAccess: false },
    async runSteps(app) {
      await app.pressTestId('home-tile-backups');
      await app.waitForText('backups.denied.title');
    },
  },
  {
    name: 'backups-error',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await app.failCall({ name: 'listBackupFiles', isRepeating: true }, 'STORAGE_UNAVAILABLE');
      await app.restartApp();
      await app.pressTestId('home-tile-backups');
      await app.waitForText('backups.syncFailed');
    },
  },
  {
    name: 'backups-selection',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await app.pressTestId('home-tile-backups');
      await app.longPressTestId(getBackupRowId(CHAT));
      await app.pressTestId(getBackupRowId(TORCH));
    },
  },
  {
    name: 'backups-menu',
    prepareDevice: createTypicalBackups,
    runSteps: (app) => openBackupsMenu(app),
  },
  {
    name: 'backup-sheet',
    prepareDevice: createTypicalBackups,
    runSteps: (app) => openBackupSheet(app, CHAT),
  },
  {
    name: 'backup-sheet-damaged',
    prepareDevice: createProblemBackups,
    runSteps: (app) => openBackupSheet(app, TORCH),
  },
  {
    name: 'backup-sheet-incompatible',
    prepareDevice: (device) => saveApps(device, [SNAKE]),
    runSteps: (app) => openBackupSheet(app, SNAKE),
  },
  {
    name: 'backup-delete-dialog',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressBackupAction(app, SCANNER, 'backups.actions.delete');
      await app.waitForText('prompt.delete.lastCopyMessage');
    },
  },
  {
    name: 'checklist-missing-apps',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressMenuAction(app, 'backups.actions.restoreMissingHint');
      await app.waitForTestId(/^checklist-row-/);
    },
  },
  {
    name: 'checklist-older-versions',
    prepareDevice: (device) => createOlderBackups(device, [CHAT, COOKBOOK]),
    async runSteps(app) {
      await pressMenuAction(app, 'backups.actions.removeOlderHint');
      await app.waitForTestId(/^checklist-row-/);
    },
  },
  {
    name: 'checklist-empty',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressMenuAction(app, 'backups.actions.removeOlderHint');
      await app.waitForText('backups.checklist.REMOVE_OLDER.emptyTitle');
    },
  },
];
