import { getHeldSpecialAccess } from '@/domain/permissions/specialAccess';
import type { CatalogApp } from '@/types/app';
import {
  SPECIAL_ACCESS_KINDS,
  type PermissionChange,
  type PermissionChangeDetail,
  type SpecialAccessKind,
} from '@/types/permission';

import { assessRisk } from './assessRisk';

// A package is missing from a scan while Android updates it, and must not return as a new app.
export const MAX_ABSENT_APP_COUNT = 100;

interface AppSnapshot {
  packageName: string;
  /** Distinguishes a reinstallation from an update. */
  installedAt: string;
  /** Permissions with a weight above 0. Null until they have been readable once. */
  permissions: string[] | null;
  /** Kinds that were granted, or whose state has never been known. */
  specialAccess: SpecialAccessKind[];
}

export interface PermissionSnapshot {
  /** True once a scan has listed every app. Until then an unlisted app is not known to be new. */
  isComplete: boolean;
  apps: AppSnapshot[];
}

interface AppScan {
  userApps: CatalogApp[];
  isVisibilityLimited: boolean;
  scannedAt: string;
  ownPackageName: string;
}

function createAppSnapshot(app: CatalogApp, previous: AppSnapshot | undefined): AppSnapshot {
  if (app.risk === null && previous) return previous;
  const specialAccess = SPECIAL_ACCESS_KINDS.filter((kind) => {
    if (app.specialAccess[kind] !== 'UNKNOWN') return app.specialAccess[kind] === 'GRANTED';
    return previous?.permissions ? previous.specialAccess.includes(kind) : true;
  });
  return {
    packageName: app.packageName,
    installedAt: app.installedAt,
    permissions: app.risk?.topPermissions ?? null,
    specialAccess,
  };
}

function findAddedPermissions(app: CatalogApp, previousNames: string[]): PermissionChangeDetail[] {
  if (app.risk === null) return [];
  const addedPermissions = app.risk.topPermissions.filter((name) => !previousNames.includes(name));
  if (addedPermissions.length === 0) return [];
  const previousRisk = assessRisk(app.packageName, previousNames);
  const addedAreas = app.risk.areaScores
    .map(({ area }) => area)
    .filter((area) => !previousRisk.requestedAreas.includes(area));
  return [
    {
      kind: 'PERMISSIONS_ADDED',
      addedPermissions,
      addedAreas,
      previousLevel: previousRisk.level,
      level: app.risk.level,
    },
  ];
}

function findGainedAccess(
  app: CatalogApp,
  previousKinds: SpecialAccessKind[],
): PermissionChangeDetail[] {
  if (app.risk === null) return [];
  const gainedKinds = getHeldSpecialAccess(app).filter((kind) => !previousKinds.includes(kind));
  return gainedKinds.length > 0 ? [{ kind: 'SPECIAL_ACCESS_GAINED', gainedKinds }] : [];
}

function findUpdateChanges(app: CatalogApp, previous: AppSnapshot): PermissionChangeDetail[] {
  if (previous.permissions === null) return [];
  return [
    ...findAddedPermissions(app, previous.permissions),
    ...findGainedAccess(app, previous.specialAccess),
  ];
}

/** `stored` is the snapshot of an earlier installation of the same package. */
function findInstallChanges(
  app: CatalogApp,
  stored: AppSnapshot | undefined,
  ownPackageName: string,
): PermissionChangeDetail[] {
  const gainedAccess = findGainedAccess(app, []);
  // An app that the user restored from a backup is not new to them.
  if (app.installerPackageName === ownPackageName) {
    const addedPermissions = stored?.permissions
      ? findAddedPermissions(app, stored.permissions)
      : [];
    return [...addedPermissions, ...gainedAccess];
  }
  if (app.risk?.level !== 'HIGH') return gainedAccess;
  return [{ kind: 'HIGH_RISK_APP_INSTALLED' }, ...gainedAccess];
}

/** Compares `scan` with `snapshot`, and returns the differences and the next snapshot. */
export function compareWithSnapshot(
  snapshot: PermissionSnapshot,
  { userApps, isVisibilityLimited, scannedAt, ownPackageName }: AppScan,
): { snapshot: PermissionSnapshot; changes: PermissionChange[] } {
  const unmatchedApps = new Map(snapshot.apps.map((app) => [app.packageName, app]));
  const presentApps: AppSnapshot[] = [];
  const changes: PermissionChange[] = [];

  for (const app of userApps) {
    const { packageName, label } = app;
    const stored = unmatchedApps.get(packageName);
    unmatchedApps.delete(packageName);
    const isSameInstallation = app.risk === null || stored?.installedAt === app.installedAt;
    const previous = isSameInstallation ? stored : undefined;
    presentApps.push(createAppSnapshot(app, previous));

    if (!previous && !snapshot.isComplete) continue;
    const details = previous
      ? findUpdateChanges(app, previous)
      : findInstallChanges(app, stored, ownPackageName);
    for (const detail of details) {
      changes.push({ packageName, label, detectedAt: scannedAt, detail });
    }
  }

  const absentAppLimit = isVisibilityLimited ? Infinity : MAX_ABSENT_APP_COUNT;
  const absentApps = [...unmatchedApps.values()].slice(0, absentAppLimit);
  return {
    snapshot: {
      isComplete: snapshot.isComplete || !isVisibilityLimited,
      apps: [...presentApps, ...absentApps],
    },
    changes,
  };
}
