import type { ParseKeys } from 'i18next';

import type { AppDriver } from '../support/appDriver';

export function getBackupRowId(packageName: string): RegExp {
  return new RegExp(`^backup-row-${packageName}_`);
}

export async function searchApps(app: AppDriver, query: string): Promise<void> {
  await app.pressTestId('home-search');
  await app.typeQuery(query);
}

export async function openAppDetails(app: AppDriver, packageName: string): Promise<void> {
  await searchApps(app, packageName);
  await app.pressTestId(`app-row-${packageName}`);
  await app.waitForTestId('risk-card');
}

export async function selectUserApps(app: AppDriver, packageNames: string[]): Promise<void> {
  await app.pressTestId('home-tile-user-apps');
  for (const [index, packageName] of packageNames.entries()) {
    const pressRow = index === 0 ? app.longPressTestId : app.pressTestId;
    await pressRow(`app-row-${packageName}`);
  }
}

export async function openBackupSheet(app: AppDriver, packageName: string): Promise<void> {
  await app.pressTestId('home-tile-backups');
  await app.pressTestId(getBackupRowId(packageName));
  await app.waitForText('backups.actions.delete');
}

export async function pressBackupAction(app: AppDriver, packageName: string, key: ParseKeys) {
  await openBackupSheet(app, packageName);
  await app.pressText(key);
}

export async function openBackupsMenu(app: AppDriver): Promise<void> {
  await app.pressTestId('home-tile-backups');
  await app.pressLabel('backups.moreOptions');
}

export async function pressMenuAction(app: AppDriver, key: ParseKeys): Promise<void> {
  await openBackupsMenu(app);
  await app.pressText(key);
}

export async function restartWithPendingScan(app: AppDriver): Promise<void> {
  await app.holdCall({ name: 'listApps', isRepeating: true });
  await app.restartApp();
  await app.waitForSkeleton();
}

export async function restartWithFailedScan(app: AppDriver): Promise<void> {
  await app.failCall({ name: 'listApps', isRepeating: true }, 'PACKAGE_QUERY_FAILED');
  await app.restartApp();
  await app.waitForText('apps.loadFailed');
}
