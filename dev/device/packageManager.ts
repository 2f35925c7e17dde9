import { AppError } from '@/domain/appError';
import type { SpecialAccessStates } from '@/types/permission';

import { createApkSet, getSplitFileName } from './apkContent';
import { getTimestampMs } from './clock';
import {
  applyAppChanges,
  createFakeApp,
  type FakeApp,
  type FakeAppSpec,
  OWN_PACKAGE_NAME,
} from './fakeApp';
import type { BaseApkContent, SplitApkContent } from './fileContent';
import { consumeSpace, type DeviceSettings } from './settings';

// An update broadcasts PACKAGE_REMOVED, PACKAGE_ADDED and PACKAGE_REPLACED.
const UPDATE_EVENT_COUNT = 3;
const APK_PATH_PATTERN = /^\/(?:data|system)\/app\/([^/]+)-\w+\/[^/]+$/;

interface InstalledApk {
  path: string;
  content: BaseApkContent | SplitApkContent;
}

/** Differences from the configured apps. Null marks a removed package. */
export type AppChanges = [packageName: string, app: FakeApp | null][];

export type PackageManager = ReturnType<typeof createPackageManager>;

export function getInstalledApks(app: FakeApp): { base: InstalledApk; splits: InstalledApk[] } {
  const partition = app.isSystem && !app.isUpdatedSystemApp ? 'system' : 'data';
  const directory = `/${partition}/app/${app.packageName}-${app.revision.toString(36)}`;
  const { base, splits } = createApkSet(app);
  return {
    base: { path: `${directory}/${app.baseApkFileName}`, content: base },
    splits: splits.map((content) => ({
      path: `${directory}/${getSplitFileName(content)}`,
      content,
    })),
  };
}

export function createPackageManager(
  settings: DeviceSettings,
  specs: FakeAppSpec[],
  savedChanges: AppChanges,
  listeners: { onPackageEvent(packageName: string): void; onChange(): void },
) {
  const apps = new Map(specs.map((spec) => [spec.packageName, createFakeApp(spec)]));
  const changes = new Map<string, FakeApp | null>();
  const workProfileApps = new Map<string, FakeApp>();

  function storeApp(packageName: string, app: FakeApp | null): void {
    const previous = apps.get(packageName);
    if (previous?.hasWorkProfileCopy) workProfileApps.set(packageName, previous);
    if (app) apps.set(packageName, app);
    else apps.delete(packageName);
    changes.set(packageName, app);
  }
  savedChanges.forEach(([packageName, app]) => storeApp(packageName, app));

  function replaceApp(packageName: string, app: FakeApp | null, eventCount: number): void {
    const previous = apps.get(packageName);
    consumeSpace(settings, (app?.sizeBytes ?? 0) - (previous?.sizeBytes ?? 0));
    if (!app) consumeSpace(settings, -(previous?.dataBytes ?? 0));
    storeApp(packageName, app);
    listeners.onChange();
    const changedApp = app ?? previous;
    if (!changedApp || !isVisible(changedApp)) return;
    for (let index = 0; index < eventCount; index += 1) listeners.onPackageEvent(packageName);
  }

  function isVisible(app: FakeApp): boolean {
    if (!settings.isVisibilityLimited) return true;
    return app.isSystem || app.isVisibleWhenLimited || app.packageName === OWN_PACKAGE_NAME;
  }

  function getVisibleApp(packageName: string): FakeApp | null {
    const app = apps.get(packageName);
    return app && isVisible(app) ? app : null;
  }

  function requireApp(packageName: string, app = apps.get(packageName) ?? null): FakeApp {
    if (!app) throw new AppError('PACKAGE_NOT_FOUND', `Package ${packageName} was not found`);
    return app;
  }

  function changeApp(packageName: string, appChanges: Partial<FakeApp>, eventCount: number): void {
    replaceApp(packageName, applyAppChanges(requireApp(packageName), appChanges), eventCount);
  }

  /** Null when `path` is not a current APK path. */
  function readInstalledApk(path: string): InstalledApk['content'] | null {
    const app = apps.get(APK_PATH_PATTERN.exec(path)?.[1] ?? '');
    if (!app) return null;
    if (app.hasUnreadableApk) throw new AppError('FILE_UNREADABLE', `Cannot read ${path}`);
    const { base, splits } = getInstalledApks(app);
    return [base, ...splits].find((apk) => apk.path === path)?.content ?? null;
  }

  const controls = {
    getApp: (packageName: string) => apps.get(packageName) ?? null,
    listApps: () => [...apps.values()],
    /** Adds or replaces an app without the installer's checks. */
    installApp(spec: FakeAppSpec): void {
      const revision = getTimestampMs();
      const app = createFakeApp({
        installedAt: new Date(revision).toISOString(),
        ...spec,
        revision,
      });
      replaceApp(app.packageName, app, apps.has(app.packageName) ? UPDATE_EVENT_COUNT : 1);
    },
    /** Changes the APK paths and the update time, and by default adds 1 to the version code. */
    updateApp(packageName: string, appChanges: Partial<FakeApp> = {}): void {
      const { versionCode, isSystem } = requireApp(packageName);
      const revision = getTimestampMs();
      const defaults = {
        versionCode: versionCode + 1,
        updatedAt: new Date(revision).toISOString(),
        isUpdatedSystemApp: isSystem,
        revision,
      };
      changeApp(packageName, { ...defaults, ...appChanges }, UPDATE_EVENT_COUNT);
    },
    removeApp: (packageName: string) => replaceApp(packageName, null, 1),
    /** For state outside the APK, such as grants. Only `isEnabled` causes a package event. */
    setAppState(packageName: string, appChanges: Partial<FakeApp>): void {
      changeApp(packageName, appChanges, 'isEnabled' in appChanges ? 1 : 0);
    },
    setSpecialAccess(packageName: string, specialAccess: SpecialAccessStates): void {
      changeApp(packageName, { specialAccess }, 0);
    },
  };

  return {
    controls,
    getVisibleApp,
    requireVisibleApp: (packageName: string) => requireApp(packageName, getVisibleApp(packageName)),
    listVisibleApps: () => [...apps.values()].filter(isVisible),
    /** The package that a new APK must be compatible with, in any profile. */
    getConflictCandidate: (packageName: string) =>
      apps.get(packageName) ?? workProfileApps.get(packageName) ?? null,
    readInstalledApk,
    getChanges: (): AppChanges => [...changes],
  };
}
