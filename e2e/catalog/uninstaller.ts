import type { CatalogEntry } from './catalogEntry';
import { CALL_GUARD, CHAT, createTypicalBackups, TORCH } from './deviceStates';
import { selectUserApps } from './steps';
import type { AppDriver } from '../support/appDriver';

async function openUninstallConfirmation(app: AppDriver): Promise<void> {
  await selectUserApps(app, [CHAT, TORCH, CALL_GUARD]);
  await app.pressText('common.uninstall');
  await app.waitForText('prompt.uninstall.dataWarning');
}

export const UNINSTALLER_ENTRIES: CatalogEntry[] = [
  {
    name: 'uninstaller',
    async runSteps(app) {
      await app.pressTestId('home-tile-uninstaller');
      await app.waitForText('uninstaller.filterAll');
    },
  },
  {
    name: 'uninstaller-selection',
    async runSteps(app) {
      await app.pressTestId('home-tile-uninstaller');
      await app.pressText('uninstaller.filterUnused');
      await app.pressLabel('selection.selectAll');
    },
  },
  {
    name: 'uninstaller-empty',
    config: { scenario: 'empty' },
    async runSteps(app) {
      await app.pressTestId('home-tile-uninstaller');
      await app.waitForText('uninstaller.emptyTitle');
    },
  },
  {
    name: 'uninstaller-no-unused-apps',
    async runSteps(app) {
      await app.pressTestId('home-tile-uninstaller');
      await app.typeQuery(CHAT);
      await app.pressText('uninstaller.filterUnused');
      await app.waitForText('uninstaller.noUnusedTitle');
    },
  },
  {
    name: 'uninstaller-no-usage-access',
    config: { hasUsageAccess: false },
    async runSteps(app) {
      await app.pressTestId('home-tile-uninstaller');
      await app.waitForText('uninstaller.usageAction');
    },
  },
  {
    name: 'uninstaller-usage-dialog',
    config: { hasUsageAccess: false },
    async runSteps(app) {
      await app.pressTestId('home-tile-uninstaller');
      await app.pressText('uninstaller.usageAction');
    },
  },
  {
    name: 'uninstall-confirmation',
    prepareDevice: createTypicalBackups,
    runSteps: (app) => openUninstallConfirmation(app),
  },
  {
    name: 'uninstall-confirmation-no-usage-access',
    config: { hasUsageAccess: false },
    async runSteps(app) {
      await openUninstallConfirmation(app);
      await app.waitForText('prompt.uninstall.freesOnlyData_other');
    },
  },
  {
    name: 'uninstall-confirmation-many',
    async runSteps(app) {
      await app.pressTestId('home-tile-uninstaller');
      await app.pressLabel('selection.selectAll');
      await app.pressText('uninstaller.uninstallCount');
      await app.waitForText('prompt.uninstall.notReinstallable');
    },
  },
  {
    name: 'uninstall-waiting',
    async runSteps(app) {
      await app.holdCall({ name: 'requestUninstall' });
      await openUninstallConfirmation(app);
      await app.pressText('common.uninstall');
      await app.waitForText('job.waitingHint.WAITING_FOR_UNINSTALLER');
    },
  },
  {
    name: 'uninstall-summary',
    async runSteps(app) {
      await openUninstallConfirmation(app);
      await app.pressText('prompt.uninstall.saveThenUninstall');
      await app.pressTestId('fake-prompt-confirm');
      await app.pressTestId('fake-prompt-confirm');
      await app.pressTestId('fake-prompt-dismiss');
      await app.waitForText('common.done');
    },
  },
];
