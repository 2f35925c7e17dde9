import {
  FLAG_PERMISSION_GRANTED,
  FLAG_SYSTEM,
  FLAG_UPDATED_SYSTEM_APP,
} from '@/domain/gateway/packageFacts';
import { APP_OP_MODE, APP_OPS } from '@/domain/gateway/specialAccess';
import type { ApkFacts, PackageFacts, PrivilegedPackages } from '@/types/nativeFacts';
import type { SpecialAccessKind } from '@/types/permission';

import { getNativeAbis, getSignerDigest } from '../apkContent';
import { type ApkManifest, type FakeApp, getBaseApkSizeBytes } from '../fakeApp';
import type { BaseApkContent } from '../fileContent';

const APP_OP_MODES = { GRANTED: APP_OP_MODE.ALLOWED, DENIED: APP_OP_MODE.ERRORED, UNKNOWN: null };

export function getPromptSubject(app: Pick<ApkManifest, 'packageName' | 'label'>) {
  return { packageName: app.packageName, label: app.label || app.packageName };
}

export function getPackageFacts(app: FakeApp): PackageFacts {
  const requestedPermissions = app.hasUnreadablePermissions ? null : app.requestedPermissions;
  const grantedPermissions = new Set(app.grantedPermissions);
  return {
    packageName: app.packageName,
    label: app.label,
    versionName: app.versionName,
    versionCode: app.versionCode,
    applicationFlags:
      (app.isSystem ? FLAG_SYSTEM : 0) | (app.isUpdatedSystemApp ? FLAG_UPDATED_SYSTEM_APP : 0),
    isEnabled: app.isEnabled,
    baseApkSizeBytes: getBaseApkSizeBytes(app),
    splitApkSizesBytes: app.splitApkCount > 0 ? app.splitSizesBytes : null,
    installedAtMs: new Date(app.installedAt).getTime(),
    updatedAtMs: new Date(app.updatedAt).getTime(),
    requestedPermissions,
    requestedPermissionFlags:
      requestedPermissions?.map((name) =>
        grantedPermissions.has(name) ? FLAG_PERMISSION_GRANTED : 0,
      ) ?? null,
    hasUnreadablePermissions: app.hasUnreadablePermissions,
    // A disabled app has no launch intent.
    launchable: app.launchable && app.isEnabled,
    installerPackageName: app.installerPackageName,
    minSdkVersion: app.minSdkVersion,
    targetSdkVersion: app.targetSdkVersion,
  };
}

export function getApkFacts(apk: BaseApkContent, includesSigners: boolean): ApkFacts {
  const { manifest } = apk;
  return {
    packageName: manifest.packageName,
    label: manifest.label,
    versionName: manifest.versionName,
    versionCode: manifest.versionCode,
    minSdkVersion: manifest.minSdkVersion,
    targetSdkVersion: manifest.targetSdkVersion,
    requestedPermissions: manifest.requestedPermissions,
    requiresSplits: manifest.requiredSplitTypes.length > 0,
    nativeAbis: getNativeAbis(apk),
    signerDigests: includesSigners ? [getSignerDigest(manifest.signer)] : [],
  };
}

export function getPrivilegedPackages(apps: FakeApp[]): PrivilegedPackages {
  const listHolders = (kind: SpecialAccessKind) =>
    apps.filter((app) => app.specialAccess[kind] === 'GRANTED').map((app) => app.packageName);
  return {
    accessibilityServices: listHolders('ACCESSIBILITY'),
    deviceAdmins: listHolders('DEVICE_ADMIN'),
    notificationListeners: listHolders('NOTIFICATION_LISTENER'),
    keyboards: listHolders('KEYBOARD'),
  };
}

export function getAppOpMode(app: FakeApp | null, operation: string): number | null {
  const kind = APP_OPS.find((appOp) => appOp.operation === operation)?.kind;
  if (!app || !kind) return null;
  const state = app.specialAccess[kind];
  return state ? APP_OP_MODES[state] : APP_OP_MODE.DEFAULT;
}
