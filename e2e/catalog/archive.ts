import type { CatalogEntry } from './catalogEntry';
import { CHAT, COOKBOOK, createProblemBackups, createTypicalBackups, TORCH } from './deviceStates';
import { getBackupRowId, pressBackupAction, pressMenuAction } from './steps';
import type { AppDriver } from '../support/appDriver';

async function importDocuments(app: AppDriver, fileNames: string[]): Promise<void> {
  await pressMenuAction(app, 'backups.actions.importHint');
  for (const fileName of fileNames) await app.pressTestId(`fake-document-${fileName}`);
  await app.pressTestId('fake-prompt-confirm');
}

export const ARCHIVE_ENTRIES: CatalogEntry[] = [
  {
    name: 'share-format-sheet',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await pressBackupAction(app, CHAT, 'backups.actions.share');
      await app.waitForText('share.format.title');
    },
  },
  {
    name: 'share-base-only-dialog',
    prepareDevice: createProblemBackups,
    async runSteps(app) {
      await pressBackupAction(app, CHAT, 'backups.actions.share');
      await app.waitForText('share.baseOnly.confirm');
    },
  },
  {
    name: 'share-unusable-dialog',
    prepareDevice: createProblemBackups,
    async runSteps(app) {
      await app.pressTestId('home-tile-backups');
      await app.longPressTestId(getBackupRowId(TORCH));
      await app.pressTestId(getBackupRowId(COOKBOOK));
      await app.pressText('backups.actions.share');
      await app.waitForText('share.unusable.message');
    },
  },
  {
    name: 'import-simulated-picker',
    async runSteps(app) {
      await pressMenuAction(app, 'backups.actions.importHint');
      await app.waitForTestId('fake-prompt-confirm');
    },
  },
  {
    name: 'import-game-data-dialog',
    async runSteps(app) {
      await importDocuments(app, ['Sky Racer.xapk']);
      await app.waitForText('importGameData.title');
    },
  },
  {
    name: 'import-summary',
    async runSteps(app) {
      await importDocuments(app, ['Photo Lab.apks', 'Truncated.apks', 'Shopping list.txt']);
      await app.waitForText('common.done');
    },
  },
  {
    name: 'import-risk-dialog',
    async runSteps(app) {
      await importDocuments(app, ['Voice Notes.apkm']);
      await app.pressText('common.done');
      await app.pressTestId(/^backup-row-/);
      await app.pressText('backups.actions.reinstall');
      await app.waitForText('prompt.importedRisk.title');
    },
  },
  {
    name: 'import-batch-risk-dialog',
    async runSteps(app) {
      await importDocuments(app, ['Voice Notes.apkm', 'Photo Lab.apks']);
      await app.pressText('common.done');
      await app.longPressTestId(getBackupRowId('org.sample.photolab'));
      await app.pressLabel('selection.selectAll');
      await app.pressText('backups.actions.reinstall');
      await app.waitForText('prompt.importedRisk.batchMessage');
    },
  },
];
