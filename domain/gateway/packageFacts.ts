import type { AppUsage, InstalledApp } from '@/types/app';
import type { ApkInfo } from '@/types/gateway';
import type { ApkFacts, PackageFacts, UsageFacts } from '@/types/nativeFacts';
import { sumBy } from '@/utils/sumBy';

import { isPlaceholderDate } from '../apps/appFacts';

export const FLAG_SYSTEM = 1;
export const FLAG_UPDATED_SYSTEM_APP = 128;
export const FLAG_PERMISSION_GRANTED = 2;

function hasFlag(flags: number, flag: number): boolean {
  return (flags & flag) !== 0;
}

function getUniqueNames(names: string[] | null | undefined): string[] {
  return [...new Set(names)];
}

function getDisplayText(facts: ApkFacts | PackageFacts) {
  return {
    label: facts.label?.trim() || facts.packageName,
    versionName: facts.versionName?.trim() || String(facts.versionCode),
  };
}

export function toInstalledApp(facts: PackageFacts): InstalledApp {
  const splitApkSizesBytes = facts.splitApkSizesBytes ?? [];
  const grantedPermissions = facts.requestedPermissions?.filter((_name, index) =>
    hasFlag(facts.requestedPermissionFlags?.[index] ?? 0, FLAG_PERMISSION_GRANTED),
  );
  return {
    packageName: facts.packageName,
    ...getDisplayText(facts),
    versionCode: facts.versionCode,
    isSystem: hasFlag(facts.applicationFlags, FLAG_SYSTEM | FLAG_UPDATED_SYSTEM_APP),
    isUpdatedSystemApp: hasFlag(facts.applicationFlags, FLAG_UPDATED_SYSTEM_APP),
    isEnabled: facts.isEnabled,
    sizeBytes: facts.baseApkSizeBytes + sumBy(splitApkSizesBytes, (sizeBytes) => sizeBytes),
    installedAt: new Date(facts.installedAtMs).toISOString(),
    updatedAt: new Date(facts.updatedAtMs).toISOString(),
    requestedPermissions: getUniqueNames(facts.requestedPermissions),
    grantedPermissions: getUniqueNames(grantedPermissions),
    hasUnreadablePermissions: facts.hasUnreadablePermissions,
    splitApkCount: splitApkSizesBytes.length,
    launchable: facts.launchable,
    installerPackageName: facts.installerPackageName || null,
    minSdkVersion: facts.minSdkVersion,
    targetSdkVersion: facts.targetSdkVersion,
  };
}

export function toApkInfo(facts: ApkFacts): ApkInfo {
  return {
    ...facts,
    ...getDisplayText(facts),
    requestedPermissions: getUniqueNames(facts.requestedPermissions),
  };
}

export function toAppUsage(facts: UsageFacts): AppUsage {
  const lastUsedAt = new Date(facts.lastUsedAtMs ?? 0).toISOString();
  return {
    lastUsedAt: isPlaceholderDate(lastUsedAt) ? null : lastUsedAt,
    dataBytes: facts.dataBytes,
  };
}
