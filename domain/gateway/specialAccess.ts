import type { InstalledApp } from '@/types/app';
import type { AppOpQuery, PrivilegedPackages, SpecialAccessFacts } from '@/types/nativeFacts';
import type { GrantState, SpecialAccessKind, SpecialAccessStates } from '@/types/permission';

/** `AppOpsManager` modes. */
export const APP_OP_MODE = { ALLOWED: 0, IGNORED: 1, ERRORED: 2, DEFAULT: 3 } as const;

export const APP_OPS = [
  {
    kind: 'OVERLAY',
    permission: 'android.permission.SYSTEM_ALERT_WINDOW',
    operation: 'android:system_alert_window',
  },
  {
    kind: 'ALL_FILES',
    permission: 'android.permission.MANAGE_EXTERNAL_STORAGE',
    operation: 'android:manage_external_storage',
  },
  {
    kind: 'INSTALL_APPS',
    permission: 'android.permission.REQUEST_INSTALL_PACKAGES',
    operation: 'android:request_install_packages',
  },
  {
    kind: 'USAGE',
    permission: 'android.permission.PACKAGE_USAGE_STATS',
    operation: 'android:get_usage_stats',
  },
] as const;

const COMPONENT_KINDS: [keyof PrivilegedPackages, SpecialAccessKind][] = [
  ['accessibilityServices', 'ACCESSIBILITY'],
  ['deviceAdmins', 'DEVICE_ADMIN'],
  ['notificationListeners', 'NOTIFICATION_LISTENER'],
  ['keyboards', 'KEYBOARD'],
];

function getRequestedAppOps(app: InstalledApp) {
  return APP_OPS.filter(({ permission }) => app.requestedPermissions.includes(permission));
}

function getQueryKey({ packageName, operation }: AppOpQuery): string {
  return `${packageName} ${operation}`;
}

/** The default mode defers to the permission's grant flag. Every other mode overrides it. */
export function getAppOpState(mode: number | null, hasGrantFlag: boolean): GrantState {
  switch (mode) {
    case APP_OP_MODE.ALLOWED:
      return 'GRANTED';
    case APP_OP_MODE.IGNORED:
    case APP_OP_MODE.ERRORED:
      return 'DENIED';
    case APP_OP_MODE.DEFAULT:
      return hasGrantFlag ? 'GRANTED' : 'DENIED';
    default:
      return 'UNKNOWN';
  }
}

/** One query for each special permission that an app requests. */
export function getAppOpQueries(apps: InstalledApp[]): AppOpQuery[] {
  return apps.flatMap((app) =>
    getRequestedAppOps(app).map(({ operation }) => ({ packageName: app.packageName, operation })),
  );
}

/** Has one entry per app in `apps`, by package name. */
export function getSpecialAccessStates(
  apps: InstalledApp[],
  facts: SpecialAccessFacts,
): Map<string, SpecialAccessStates> {
  const modes = new Map(facts.appOpResults.map((result) => [getQueryKey(result), result.mode]));
  const statesByPackageName = new Map<string, SpecialAccessStates>();
  for (const app of apps) {
    const states: SpecialAccessStates = {};
    for (const { kind, permission, operation } of getRequestedAppOps(app)) {
      const mode = modes.get(getQueryKey({ packageName: app.packageName, operation })) ?? null;
      states[kind] = getAppOpState(mode, app.grantedPermissions.includes(permission));
    }
    statesByPackageName.set(app.packageName, states);
  }
  for (const [componentType, kind] of COMPONENT_KINDS) {
    for (const packageName of facts.privilegedPackages[componentType]) {
      const states = statesByPackageName.get(packageName);
      if (states) states[kind] = 'GRANTED';
    }
  }
  return statesByPackageName;
}
