import type { CatalogEntry } from './catalogEntry';
import { CHAT, COOKBOOK, createTypicalBackups, LONG_LABEL_APP, TORCH } from './deviceStates';
import {
  openAppDetails,
  restartWithFailedScan,
  restartWithPendingScan,
  selectUserApps,
} from './steps';

export const APP_ENTRIES: CatalogEntry[] = [
  {
    name: 'user-apps',
    prepareDevice: createTypicalBackups,
    async runSteps(app) {
      await app.pressTestId('home-tile-user-apps');
      await app.waitForTestId(/^app-row-/);
    },
  },
  {
    name: 'user-apps-loading',
    async runSteps(app) {
      await restartWithPendingScan(app);
      await app.pressTestId('home-tile-user-apps');
      await app.waitForText('apps.title.USER');
    },
  },
  {
    name: 'user-apps-error',
    async runSteps(app) {
      await restartWithFailedScan(app);
      await app.pressTestId('home-tile-user-apps');
      await app.waitForText('apps.loadFailed');
    },
  },
  {
    name: 'user-apps-empty',
    config: { apps: [] },
    async runSteps(app) {
      await app.pressTestId('home-tile-user-apps');
      await app.waitForText('apps.empty.USER');
    },
  },
  {
    name: 'user-apps-limited-visibility',
    config: { isVisibilityLimited: true },
    async runSteps(app) {
      await app.pressTestId('home-tile-user-apps');
      await app.waitForText('visibility.title');
    },
  },
  {
    name: 'user-apps-unusual-labels',
    async runSteps(app) {
      await app.pressTestId('home-tile-user-apps');
      await app.pressLabel('sort.title');
      await app.pressText('sort.NAME.DESC');
      await app.typeQuery('ra');
      await app.waitForTestId(`app-row-${LONG_LABEL_APP}`);
    },
  },
  {
    name: 'user-apps-selection',
    runSteps: (app) => selectUserApps(app, [CHAT, TORCH, COOKBOOK]),
  },
  {
    name: 'user-apps-sort-sheet',
    async runSteps(app) {
      await app.pressTestId('home-tile-user-apps');
      await app.pressLabel('sort.title');
    },
  },
  {
    name: 'user-apps-options-sheet',
    async runSteps(app) {
      await app.pressTestId('home-tile-user-apps');
      await app.pressTestId(`app-row-${CHAT}`);
    },
  },
  {
    name: 'system-apps',
    async runSteps(app) {
      await app.pressTestId('home-tile-system-apps');
      await app.waitForTestId(/^app-row-/);
    },
  },
  {
    name: 'app-details',
    prepareDevice: createTypicalBackups,
    isLong: true,
    runSteps: (app) => openAppDetails(app, TORCH),
  },
  {
    name: 'app-details-special-access',
    isLong: true,
    async runSteps(app) {
      await openAppDetails(app, 'com.devicesync.service');
      await app.pressTestId(/^permission-row-/);
    },
  },
  {
    name: 'app-details-long-label',
    runSteps: (app) => openAppDetails(app, LONG_LABEL_APP),
  },
  {
    name: 'app-details-unreadable',
    config: {
      apps: [
        {
          packageName: TORCH,
          label: 'Bright Torch',
          hasUnreadablePermissions: true,
          isEnabled: false,
        },
      ],
    },
    runSteps: (app) => openAppDetails(app, TORCH),
  },
  {
    name: 'app-details-removed',
    async runSteps(app) {
      await openAppDetails(app, TORCH);
      await app.device.evaluate((device, packageName) => device.removeApp(packageName), TORCH);
      await app.waitForText('details.missingTitle');
    },
  },
];
