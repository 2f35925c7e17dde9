import { assessRisk } from '@/domain/risk/assessRisk';
import type { AppCatalog, CatalogApp, InstalledApp } from '@/types/app';
import { PERMISSION_AREAS, RISK_LEVELS, type SpecialAccessStates } from '@/types/permission';

import { createSearchText } from './search';

export function createCatalogApp(
  app: InstalledApp,
  specialAccess: SpecialAccessStates,
): CatalogApp {
  // Without a JIT compiler, this is about twice as fast as a spread followed by more properties.
  return Object.assign({}, app, {
    risk: app.hasUnreadablePermissions
      ? null
      : assessRisk(app.packageName, app.requestedPermissions),
    specialAccess,
    searchText: createSearchText(app.label, app.packageName),
  });
}

function createAppIndex<Key extends string>(keys: readonly Key[]) {
  const entries = keys.map((key): [Key, CatalogApp[]] => [key, []]);
  return Object.fromEntries(entries) as Record<Key, CatalogApp[]>;
}

export function buildAppCatalog(apps: CatalogApp[], collator: Intl.Collator): AppCatalog {
  const { compare } = collator;
  const sortedApps = [...apps].sort(
    (first, second) =>
      compare(first.label, second.label) || compare(first.packageName, second.packageName),
  );
  const catalog: AppCatalog = {
    apps: sortedApps,
    userApps: [],
    systemApps: [],
    appsByPackageName: new Map(),
    appsByRiskLevel: createAppIndex(RISK_LEVELS),
    unknownRiskApps: [],
    appsByArea: createAppIndex(PERMISSION_AREAS),
  };
  for (const app of sortedApps) {
    catalog.appsByPackageName.set(app.packageName, app);
    (app.isSystem ? catalog.systemApps : catalog.userApps).push(app);
    if (app.risk === null) {
      catalog.unknownRiskApps.push(app);
      continue;
    }
    catalog.appsByRiskLevel[app.risk.level].push(app);
    for (const area of app.risk.requestedAreas) catalog.appsByArea[area].push(app);
  }
  return catalog;
}
