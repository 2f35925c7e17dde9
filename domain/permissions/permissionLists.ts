import type { InstalledApp } from '@/types/app';

import { getPermissionInfo, PERMISSIONS } from './permissionTable';

/** Scored permissions by descending weight, then the rest of the table, then unlisted ones. */
export function sortPermissionNames(permissionNames: Iterable<string>): string[] {
  const uniqueNames = new Set(permissionNames);
  const listedNames = PERMISSIONS.filter(({ name }) => uniqueNames.has(name))
    .sort((first, second) => second.weight - first.weight)
    .map(({ name }) => name);
  const unlistedNames = [...uniqueNames].filter((name) => !getPermissionInfo(name)).sort();
  return [...listedNames, ...unlistedNames];
}

/** Has an entry for each permission in the table and each that an app in `apps` requests. */
export function countAppsByPermission(apps: InstalledApp[]): Map<string, number> {
  const appCounts = new Map(PERMISSIONS.map(({ name }) => [name, 0]));
  for (const app of apps) {
    for (const name of app.requestedPermissions) {
      appCounts.set(name, (appCounts.get(name) ?? 0) + 1);
    }
  }
  return appCounts;
}
