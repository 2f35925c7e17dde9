import { APP_OPS } from '@/domain/gateway/specialAccess';
import type { InstalledApp } from '@/types/app';
import type { SpecialAccessStates } from '@/types/permission';
import { sumBy } from '@/utils/sumBy';

import { getDefaultSplitNames, getSplitType } from './splitNames';

export const OWN_PACKAGE_NAME = 'app.sparekeep';
const DEFAULT_BASE_APK_BYTES = 10_000_000;
const DEFAULT_SPLIT_SHARE = 0.4;

/** The facts that are part of a base APK's bytes, and therefore of its digest. */
export interface ApkManifest {
  packageName: string;
  label: string | null;
  versionName: string | null;
  versionCode: number;
  minSdkVersion: number;
  targetSdkVersion: number;
  requestedPermissions: string[] | null;
  launchable: boolean;
  /** Equal names stand for the same certificate. */
  signer: string;
  /** The ABI of the native code, which a split app keeps in its ABI split. */
  abi: string | null;
  requiredSplitTypes: string[];
  /** Distinguishes two builds that agree in every other field. */
  buildId: string;
}

export interface FakeApp extends ApkManifest, Omit<InstalledApp, keyof ApkManifest> {
  splitNames: string[];
  /** Indexed like `splitNames`. The base APK has the rest of `sizeBytes`. */
  splitSizesBytes: number[];
  baseApkFileName: string;
  specialAccess: SpecialAccessStates;
  lastUsedAt: string | null;
  dataBytes: number | null;
  hasUnreadableApk: boolean;
  hasFailingIcon: boolean;
  /** The copy survives an uninstall and still blocks another signer or an older version. */
  hasWorkProfileCopy: boolean;
  /** System apps and this app are always visible. */
  isVisibleWhenLimited: boolean;
  /** Part of the APK paths. Each install changes it. */
  revision: number;
}

export type FakeAppSpec = Partial<FakeApp> & { packageName: string };

function resolveSplits(spec: FakeAppSpec) {
  const splitApkCount =
    spec.splitNames?.length ?? spec.splitSizesBytes?.length ?? spec.splitApkCount ?? 0;
  const sizeBytes =
    spec.sizeBytes ?? DEFAULT_BASE_APK_BYTES + sumBy(spec.splitSizesBytes ?? [], (size) => size);
  const splitNames = spec.splitNames ?? getDefaultSplitNames(splitApkCount, spec.abi ?? null);
  return {
    sizeBytes,
    splitApkCount,
    splitNames,
    splitSizesBytes:
      spec.splitSizesBytes ??
      splitNames.map(() => Math.floor((sizeBytes * DEFAULT_SPLIT_SHARE) / splitApkCount)),
    requiredSplitTypes: spec.requiredSplitTypes ?? [...new Set(splitNames.map(getSplitType))],
  };
}

/** An app holds an app-op only if it requests the permission, whose grant flag stays off. */
function resolvePermissions({ requestedPermissions = [], ...spec }: FakeAppSpec) {
  const impliedPermissions = APP_OPS.filter(
    ({ kind, permission }) =>
      spec.specialAccess?.[kind] && !requestedPermissions?.includes(permission),
  ).map(({ permission }) => permission);
  return {
    requestedPermissions: requestedPermissions && [...requestedPermissions, ...impliedPermissions],
    grantedPermissions:
      spec.grantedPermissions ??
      (requestedPermissions ?? []).filter(
        (name) => !APP_OPS.some(({ permission }) => permission === name),
      ),
  };
}

/** Supplies a default for each absent field of `spec` and drops unknown fields. */
export function createFakeApp(spec: FakeAppSpec): FakeApp {
  const isSystem = spec.isSystem ?? spec.isUpdatedSystemApp ?? false;
  const {
    label = spec.packageName,
    versionName = '1.0',
    installedAt = '2025-03-03T12:00:00.000Z',
    installerPackageName = isSystem ? null : 'com.android.vending',
  } = spec;
  return {
    packageName: spec.packageName,
    label,
    versionName,
    versionCode: spec.versionCode ?? 1,
    isSystem,
    isUpdatedSystemApp: spec.isUpdatedSystemApp ?? false,
    isEnabled: spec.isEnabled ?? true,
    installedAt,
    updatedAt: spec.updatedAt ?? installedAt,
    hasUnreadablePermissions: spec.hasUnreadablePermissions ?? false,
    launchable: spec.launchable ?? true,
    installerPackageName,
    minSdkVersion: spec.minSdkVersion ?? Math.min(24, spec.targetSdkVersion ?? 24),
    targetSdkVersion: spec.targetSdkVersion ?? 35,
    signer: spec.signer ?? spec.packageName,
    abi: spec.abi ?? null,
    buildId: spec.buildId ?? '',
    baseApkFileName: spec.baseApkFileName ?? 'base.apk',
    specialAccess: spec.specialAccess ?? {},
    lastUsedAt: spec.lastUsedAt ?? null,
    dataBytes: spec.dataBytes ?? null,
    hasUnreadableApk: spec.hasUnreadableApk ?? false,
    hasFailingIcon: spec.hasFailingIcon ?? false,
    hasWorkProfileCopy: spec.hasWorkProfileCopy ?? false,
    isVisibleWhenLimited: spec.isVisibleWhenLimited ?? false,
    revision: spec.revision ?? 0,
    ...resolveSplits(spec),
    ...resolvePermissions(spec),
  };
}

/** Derives the split fields again when `changes` affects the app's files. */
export function applyAppChanges(app: FakeApp, changes: Partial<FakeApp>): FakeApp {
  const changesSplits = (['splitApkCount', 'splitNames', 'splitSizesBytes', 'abi'] as const).some(
    (field) => field in changes,
  );
  return createFakeApp({
    ...app,
    ...(changesSplits && { splitNames: undefined, requiredSplitTypes: undefined }),
    ...((changesSplits || 'sizeBytes' in changes) && { splitSizesBytes: undefined }),
    ...changes,
  });
}

export function getBaseApkSizeBytes(app: FakeApp): number {
  return app.sizeBytes - sumBy(app.splitSizesBytes, (sizeBytes) => sizeBytes);
}
