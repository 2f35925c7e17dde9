import type { CatalogEntry } from './catalogEntry';

export const SETTINGS_ENTRIES: CatalogEntry[] = [
  {
    name: 'settings',
    isLong: true,
    async runSteps(app) {
      await app.pressTestId('home-settings');
      await app.waitForText('settings.promise');
    },
  },
  {
    name: 'settings-split-warning',
    async runSteps(app) {
      await app.pressTestId('home-settings');
      await app.pressText('settings.saveSplits');
      await app.waitForText('settings.saveSplitsWarning');
    },
  },
  {
    name: 'settings-theme-sheet',
    async runSteps(app) {
      await app.pressTestId('home-settings');
      await app.pressText('settings.theme');
    },
  },
  {
    name: 'settings-language-sheet',
    async runSteps(app) {
      await app.pressTestId('home-settings');
      await app.pressText('settings.language');
    },
  },
  {
    name: 'licenses',
    async runSteps(app) {
      await app.pressTestId('home-settings');
      await app.pressText('licenses.title');
      await app.waitForText('licenses.introduction');
    },
  },
  {
    name: 'license-sheet',
    async runSteps(app) {
      await app.pressTestId('home-settings');
      await app.pressText('licenses.title');
      await app.page.getByRole('button', { name: 'MIT' }).first().click();
    },
  },
  {
    name: 'how-to-use',
    isLong: true,
    async runSteps(app) {
      await app.pressTestId('home-tile-help');
      await app.waitForText('howToUse.sections.backup');
    },
  },
  {
    name: 'about-permissions',
    config: { hasStorageAccess: false, hasUsageAccess: false },
    isLong: true,
    async runSteps(app) {
      await app.pressTestId('home-about-permissions');
      await app.waitForText('ownPermissions.privacyTitle');
    },
  },
];
