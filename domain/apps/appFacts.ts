import type { IconSource, InstalledApp } from '@/types/app';
import type { AppTypeFilter } from '@/types/settings';

// System images stamp their apps with the epoch or with a fixed date in 2008 or 2009.
const EARLIEST_REAL_DATE = '2010-01-01';

export function isPlaceholderDate(isoDate: string): boolean {
  return isoDate < EARLIEST_REAL_DATE;
}

export function canUninstallApp(app: InstalledApp, ownPackageName: string): boolean {
  return !app.isSystem && app.packageName !== ownPackageName;
}

export function canLaunchApp(app: InstalledApp): boolean {
  return app.launchable && app.isEnabled;
}

export function getAppIconSource(app: InstalledApp): IconSource {
  return { kind: 'APP', packageName: app.packageName, revision: app.updatedAt };
}

export function filterByAppType<App extends InstalledApp>(
  apps: App[],
  filter: AppTypeFilter,
): App[] {
  if (filter === 'ALL') return apps;
  return apps.filter((app) => getAppType(app) === filter);
}

export function getPackageName(app: InstalledApp): string {
  return app.packageName;
}

export function getAppType(app: InstalledApp): Exclude<AppTypeFilter, 'ALL'> {
  return app.isSystem ? 'SYSTEM' : 'USER';
}
