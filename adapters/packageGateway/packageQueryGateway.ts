import { AppError } from '@/domain/appError';
import { toApkInfo, toAppUsage, toInstalledApp } from '@/domain/gateway/packageFacts';
import { getAppOpQueries, getSpecialAccessStates } from '@/domain/gateway/specialAccess';
import { isVisibilityLimited } from '@/domain/gateway/visibility';
import { nativeModule } from '@/modules/package-gateway';
import type { InstalledApp } from '@/types/app';
import type { AppApkFiles, AppListResult, PackageQueryGateway } from '@/types/gateway';

import { toFileUri } from '../fileUri';
import { mapErrors } from '../nativeErrors';
import { accessGateway, VENDOR_LIST_PERMISSION } from './accessGateway';

const QUERY_ALL_PACKAGES_PERMISSION = 'android.permission.QUERY_ALL_PACKAGES';
const PACKAGE_REMOVED_ACTION = 'android.intent.action.PACKAGE_REMOVED';

async function listApps(): Promise<AppListResult> {
  const [packages, hasQueryAllPackagesPermission, hasVendorListPermission, { ownPackageName }] =
    await Promise.all([
      nativeModule.listPackages(),
      nativeModule.isPermissionGranted(QUERY_ALL_PACKAGES_PERMISSION),
      nativeModule.isPermissionGranted(VENDOR_LIST_PERMISSION),
      nativeModule.getDeviceInfo(),
    ]);
  return {
    apps: packages.map(toInstalledApp),
    isVisibilityLimited: isVisibilityLimited({
      hasQueryAllPackagesPermission,
      hasVendorListPermission,
      ownPackageName,
      listedPackageNames: packages.map(({ packageName }) => packageName),
    }),
  };
}

async function getApp(packageName: string) {
  const facts = await nativeModule.getPackage(packageName);
  return facts && toInstalledApp(facts);
}

async function getAppApkFiles(packageName: string): Promise<AppApkFiles> {
  const { splits, updatedAtMs, ...facts } = await nativeModule.getPackageApks(packageName);
  return { ...facts, splits: splits ?? [], updatedAt: new Date(updatedAtMs).toISOString() };
}

async function resolveIconUri(pendingPath: Promise<string | null>): Promise<string | null> {
  const path = await pendingPath.catch(() => null);
  return path && toFileUri(path);
}

async function readApkInfo(path: string, options: { includesSigners: boolean }) {
  const facts = await nativeModule.readApk(path, options.includesSigners);
  return facts && toApkInfo(facts);
}

async function getPermissionDescription(permissionName: string) {
  const text = await nativeModule.getPermissionText(permissionName);
  if (!text) return null;
  // loadLabel returns the permission's name when it has no label.
  const label = text.label === permissionName ? null : text.label;
  return { label: label?.trim() || null, description: text.description?.trim() || null };
}

async function getSpecialAccess(apps: InstalledApp[]) {
  const [privilegedPackages, appOpResults] = await Promise.all([
    nativeModule.getPrivilegedPackages(),
    nativeModule.getAppOpResults(getAppOpQueries(apps)),
  ]);
  return getSpecialAccessStates(apps, { privilegedPackages, appOpResults });
}

async function getUsageStats(packageNames: string[]) {
  // Without access, Android returns no records instead of an error.
  const { hasUsageAccess } = await accessGateway.getAccessStatus();
  if (!hasUsageAccess) throw new AppError('USAGE_ACCESS_DENIED', 'hasUsageAccess is false');
  const usageFacts = await nativeModule.getUsageFacts(packageNames);
  return new Map(usageFacts.map((facts) => [facts.packageName, toAppUsage(facts)]));
}

export const packageQueryGateway: PackageQueryGateway = {
  listApps: mapErrors(listApps, 'PACKAGE_QUERY_FAILED'),
  getApp: mapErrors(getApp, 'PACKAGE_QUERY_FAILED'),
  launchApp: mapErrors((packageName) => nativeModule.launchApp(packageName)),
  getAppApkFiles: mapErrors(getAppApkFiles),
  getAppIconUri: (packageName) => resolveIconUri(nativeModule.getAppIconPath(packageName)),
  getApkIconUri: (path) => resolveIconUri(nativeModule.getApkIconPath(path)),
  readApkInfo: mapErrors(readApkInfo),
  getDeviceInfo: mapErrors(() => nativeModule.getDeviceInfo()),
  getPermissionDescription: mapErrors(getPermissionDescription),
  getSpecialAccess: mapErrors(getSpecialAccess),
  getUsageStats: mapErrors(getUsageStats),
  addPackageChangeListener(listener) {
    const subscription = nativeModule.addListener('onPackageChange', (event) => {
      // During an update the package is briefly absent. PACKAGE_ADDED follows.
      if (event.action === PACKAGE_REMOVED_ACTION && event.isReplacing) return;
      listener(event.packageName);
    });
    return () => subscription.remove();
  },
};
