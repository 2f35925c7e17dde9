import type { AppUsage, CatalogApp } from '@/types/app';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface AppWithUsage extends CatalogApp {
  /** Undefined without usage access, and null when Android has no record. */
  lastUsedAt?: string | null;
}

/** Adds each app's last use, and adds its data and cache to `sizeBytes`. */
export function addUsage(
  apps: CatalogApp[],
  usageByPackageName: Map<string, AppUsage>,
): AppWithUsage[] {
  return apps.map((app) => {
    const usage = usageByPackageName.get(app.packageName);
    return {
      ...app,
      lastUsedAt: usage?.lastUsedAt ?? null,
      sizeBytes: app.sizeBytes + (usage?.dataBytes ?? 0),
    };
  });
}

/** An app that was installed within `dayCount` days is not unused. */
export function filterUnusedApps(
  apps: AppWithUsage[],
  dayCount: number,
  nowMs: number,
): AppWithUsage[] {
  const cutoffDate = new Date(nowMs - dayCount * DAY_MS).toISOString();
  return apps.filter((app) => app.installedAt < cutoffDate && (app.lastUsedAt ?? '') < cutoffDate);
}
