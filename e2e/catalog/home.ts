import type { CatalogEntry } from './catalogEntry';
import {
  createPermissionChanges,
  createProblemBackups,
  createTypicalBackups,
} from './deviceStates';
import { restartWithFailedScan, restartWithPendingScan, searchApps } from './steps';

export const HOME_ENTRIES: CatalogEntry[] = [
  {
    name: 'home',
    prepareDevice: createTypicalBackups,
    isLong: true,
    runSteps: (app) => app.waitForTestId('home-risk-summary'),
  },
  {
    name: 'home-backup-problems',
    prepareDevice: createProblemBackups,
    runSteps: (app) => app.waitForTestId('home-tile-backups'),
  },
  {
    name: 'home-loading',
    runSteps: (app) => restartWithPendingScan(app),
  },
  {
    name: 'home-error',
    runSteps: (app) => restartWithFailedScan(app),
  },
  {
    name: 'home-limited-visibility',
    config: { isVisibilityLimited: true },
    runSteps: (app) => app.waitForText('visibility.title'),
  },
  {
    name: 'home-changes',
    prepareDevice: createPermissionChanges,
    runSteps: (app) => app.waitForTestId('home-what-changed'),
  },
  {
    name: 'recovery',
    async runSteps(app) {
      await app.failCall({ name: 'getDeviceInfo' }, 'UNKNOWN');
      await app.restartApp();
      await app.waitForText('recovery.title');
    },
  },
  {
    name: 'search-introduction',
    async runSteps(app) {
      await app.pressTestId('home-search');
      await app.waitForText('search.introTitle');
    },
  },
  {
    name: 'search-results',
    async runSteps(app) {
      await searchApps(app, 'ca');
      await app.waitForTestId(/^app-row-/);
    },
  },
  {
    name: 'search-no-matches',
    async runSteps(app) {
      await searchApps(app, 'zzz');
      await app.waitForText('common.noAppsMatch');
    },
  },
];
