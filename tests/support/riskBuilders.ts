import { createCatalogApp } from '@/domain/apps/appCatalog';
import type { CatalogApp, InstalledApp } from '@/types/app';
import type { SpecialAccessStates } from '@/types/permission';

import { createInstalledApp } from './builders';

/** Prefixes each of `shortNames` with `android.permission.`. */
export function qualifyPermissions(...shortNames: string[]): string[] {
  return shortNames.map((shortName) => `android.permission.${shortName}`);
}

export function createAssessedApp(
  overrides: Partial<InstalledApp> = {},
  specialAccess: SpecialAccessStates = {},
): CatalogApp {
  return createCatalogApp(createInstalledApp(overrides), specialAccess);
}
