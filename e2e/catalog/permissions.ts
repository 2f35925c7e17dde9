import type { CatalogEntry } from './catalogEntry';
import { createPermissionChanges } from './deviceStates';

export const PERMISSION_ENTRIES: CatalogEntry[] = [
  {
    name: 'risk-apps',
    async runSteps(app) {
      await app.pressTestId('home-tile-risk');
      await app.waitForTestId(/^app-row-/);
    },
  },
  {
    name: 'risk-apps-empty',
    config: { scenario: 'empty' },
    async runSteps(app) {
      await app.pressTestId('home-tile-risk');
      await app.pressTestId('risk-tab-HIGH');
      await app.waitForText('risk.empty.HIGH');
    },
  },
  {
    name: 'risk-apps-score-dialog',
    async runSteps(app) {
      await app.pressTestId('home-tile-risk');
      await app.pressLabel('risk.method.title');
    },
  },
  {
    name: 'permission-manager',
    isLong: true,
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.waitForTestId('permission-area-SMS');
    },
  },
  {
    name: 'permission-apps',
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.pressTestId('permission-area-SMS');
      await app.waitForTestId(/^app-row-/);
    },
  },
  {
    name: 'permission-apps-empty',
    config: { apps: [] },
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.pressTestId('permission-area-NFC');
      await app.waitForText('permissions.noApps');
    },
  },
  {
    name: 'permission-list',
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.pressText('permissions.allTitle');
      await app.waitForTestId(/^permission-row-/);
    },
  },
  {
    name: 'permission-list-no-matches',
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.pressText('permissions.allTitle');
      await app.typeQuery('zzz');
      await app.waitForText('permissions.noMatches');
    },
  },
  {
    name: 'special-access',
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.pressText('specialAccess.title');
      await app.waitForTestId(/^app-row-/);
    },
  },
  {
    name: 'worth-a-look',
    async runSteps(app) {
      await app.pressTestId('home-worth-a-look');
      await app.waitForTestId(/^app-row-/);
    },
  },
  {
    name: 'worth-a-look-empty',
    config: { scenario: 'empty' },
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.pressText('worthALook.title');
      await app.waitForText('worthALook.emptyTitle');
    },
  },
  {
    name: 'what-changed',
    prepareDevice: createPermissionChanges,
    async runSteps(app) {
      await app.pressTestId('home-what-changed');
      await app.waitForTestId(/^change-row-/);
    },
  },
  {
    name: 'what-changed-empty',
    async runSteps(app) {
      await app.pressTestId('home-tile-permissions');
      await app.pressText('changes.title');
      await app.waitForText('changes.emptyTitle');
    },
  },
  {
    name: 'what-changed-clear-dialog',
    prepareDevice: createPermissionChanges,
    async runSteps(app) {
      await app.pressTestId('home-what-changed');
      await app.pressLabel('changes.clear');
    },
  },
];
