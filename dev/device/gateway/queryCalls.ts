import { AppError } from '@/domain/appError';
import { toApkInfo, toAppUsage, toInstalledApp } from '@/domain/gateway/packageFacts';
import { getAppOpQueries, getSpecialAccessStates } from '@/domain/gateway/specialAccess';
import { isVisibilityLimited } from '@/domain/gateway/visibility';
import type { PackageQueryGateway } from '@/types/gateway';

import type { CallContext, FakeCalls } from './callContext';
import { readContent } from './fileAccess';
import {
  getApkFacts,
  getAppOpMode,
  getPackageFacts,
  getPrivilegedPackages,
  getPromptSubject,
} from './packageFacts';
import { getSignerDigest } from '../apkContent';
import { OWN_PACKAGE_NAME } from '../fakeApp';
import { type FileContent, getUncorruptedContent } from '../fileContent';
import { getIconUri } from '../icons';
import { getInstalledApks } from '../packageManager';
import { BACKUP_DIRECTORY, CACHE_DIRECTORY, isSharedPath } from '../paths';

const PLATFORM_PERMISSION_PREFIX = 'android.permission.';

function parseBaseApk({ settings }: CallContext, content: FileContent) {
  const apk = getUncorruptedContent(content);
  return apk.kind === 'BASE_APK' && apk.manifest.minSdkVersion <= settings.sdkVersion ? apk : null;
}

export const queryCalls: FakeCalls<Omit<PackageQueryGateway, 'addPackageChangeListener'>> = {
  listApps: ({ packages, settings }) => ({
    apps: packages.listVisibleApps().map((app) => toInstalledApp(getPackageFacts(app))),
    isVisibilityLimited: isVisibilityLimited({
      hasQueryAllPackagesPermission: true,
      hasVendorListPermission: !settings.isVisibilityLimited,
      ownPackageName: OWN_PACKAGE_NAME,
      // Every device has these two, although a configuration need not list them.
      listedPackageNames: ['android', OWN_PACKAGE_NAME],
    }),
  }),

  getApp({ packages }, packageName) {
    const app = packages.getVisibleApp(packageName);
    return app && toInstalledApp(getPackageFacts(app));
  },

  launchApp({ packages, appProcess }, packageName) {
    const app = packages.getVisibleApp(packageName);
    if (!app?.launchable || !app.isEnabled) {
      throw new AppError('ACTIVITY_NOT_FOUND', `${packageName} has no launch intent`);
    }
    // startActivity returns at once, while the other app stays in front.
    void appProcess.runPrompt({ kind: 'LAUNCH', ...getPromptSubject(app) }, () => undefined);
  },

  getAppApkFiles({ packages }, packageName) {
    const app = packages.requireVisibleApp(packageName);
    const { base, splits } = getInstalledApks(app);
    const toApkFile = ({ path, content }: typeof base) => ({ path, sizeBytes: content.sizeBytes });
    return {
      base: toApkFile(base),
      splits: splits.map(toApkFile),
      versionCode: app.versionCode,
      updatedAt: new Date(app.updatedAt).toISOString(),
      signerDigests: [getSignerDigest(app.signer)],
    };
  },

  getAppIconUri({ packages }, packageName) {
    const app = packages.getVisibleApp(packageName);
    return app && !app.hasFailingIcon ? getIconUri(packageName) : null;
  },

  getApkIconUri(context, path) {
    const content = context.fileSystem.getNode(path)?.content;
    const isReadable = context.settings.hasStorageAccess || !isSharedPath(path);
    const apk = content && isReadable ? parseBaseApk(context, content) : null;
    return apk && getIconUri(apk.manifest.packageName);
  },

  readApkInfo(context, path, { includesSigners }) {
    const content = readContent(context, path);
    // Damage outside the manifest fails only signature verification.
    if (includesSigners && content.kind === 'CORRUPTED') return null;
    const apk = parseBaseApk(context, content);
    return apk && toApkInfo(getApkFacts(apk, includesSigners));
  },

  getDeviceInfo: ({ settings }) => ({
    sdkVersion: settings.sdkVersion,
    supportedAbis: settings.supportedAbis,
    ownPackageName: OWN_PACKAGE_NAME,
    ownVersionName: '1.0.0',
    backupDirectory: BACKUP_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
  }),

  // Most platform permissions that the app does not describe have no description in Android either.
  getPermissionDescription({ settings }, permissionName) {
    const isPlatformPermission = permissionName.startsWith(PLATFORM_PERMISSION_PREFIX);
    const undescribedText = isPlatformPermission ? { label: null, description: null } : null;
    return settings.permissionTexts[permissionName] ?? undescribedText;
  },

  getSpecialAccess: ({ packages }, apps) =>
    getSpecialAccessStates(apps, {
      privilegedPackages: getPrivilegedPackages(packages.listVisibleApps()),
      appOpResults: getAppOpQueries(apps).map((query) => ({
        ...query,
        mode: getAppOpMode(packages.getVisibleApp(query.packageName), query.operation),
      })),
    }),

  getUsageStats({ packages, settings }, packageNames) {
    if (!settings.hasUsageAccess) throw new AppError('USAGE_ACCESS_DENIED', 'No usage access');
    return new Map(
      packageNames.map((packageName) => {
        const { lastUsedAt = null, dataBytes = null } = packages.getVisibleApp(packageName) ?? {};
        const lastUsedAtMs = lastUsedAt ? Date.parse(lastUsedAt) : null;
        return [packageName, toAppUsage({ packageName, lastUsedAtMs, dataBytes })];
      }),
    );
  },
};
