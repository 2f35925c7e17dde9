import { APP_OPS } from '@/domain/gateway/specialAccess';
import type { CatalogApp } from '@/types/app';
import type { GrantState } from '@/types/permission';

import { getPermissionInfo } from './permissionTable';

const RUNTIME_PERMISSIONS_SDK_VERSION = 23;

// A switch in Settings controls each of these. The grant flag does not follow that switch, and
// the gateway does not query it.
const UNREPORTED_SPECIAL_PERMISSIONS = new Set([
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.INTERACT_ACROSS_PROFILES',
  'android.permission.MANAGE_CONTACTS',
  'android.permission.MANAGE_MEDIA',
  'android.permission.MANAGE_ONGOING_CALLS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.TURN_SCREEN_ON',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.USE_ICC_AUTH_WITH_DEVICE_IDENTIFIER',
  'android.permission.WRITE_SETTINGS',
]);

/** State of a permission that `app` requests. */
export function getGrantState(app: CatalogApp, permissionName: string): GrantState {
  const appOp = APP_OPS.find(({ permission }) => permission === permissionName);
  if (appOp) return app.specialAccess[appOp.kind] ?? 'UNKNOWN';
  if (UNREPORTED_SPECIAL_PERMISSIONS.has(permissionName)) return 'UNKNOWN';
  if (!app.grantedPermissions.includes(permissionName)) return 'DENIED';
  // For an app that predates runtime permissions, the flag stays set after the user revokes one.
  const isLegacyApp = app.targetSdkVersion < RUNTIME_PERMISSIONS_SDK_VERSION;
  return isLegacyApp && getPermissionInfo(permissionName)?.dangerous ? 'UNKNOWN' : 'GRANTED';
}

/** GRANTED when `app` holds any of `permissionNames`. DENIED only when it surely holds none. */
export function getCombinedGrantState(app: CatalogApp, permissionNames: string[]): GrantState {
  const states = permissionNames
    .filter((name) => app.requestedPermissions.includes(name))
    .map((name) => getGrantState(app, name));
  if (states.includes('GRANTED')) return 'GRANTED';
  return states.includes('UNKNOWN') ? 'UNKNOWN' : 'DENIED';
}
