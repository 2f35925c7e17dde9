import { Mutex } from 'async-mutex';
import isDeepEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/appError';
import { buildAppCatalog, createCatalogApp } from '@/domain/apps/appCatalog';
import type { AppCatalog, CatalogApp, InstalledApp } from '@/types/app';
import type { ErrorCode } from '@/types/errors';
import type { PackageGateway } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';

export interface AppState {
  /** READY from the first successful scan on; a later failure keeps the catalog. */
  status: 'LOADING' | 'READY' | 'FAILED';
  errorCode: ErrorCode | null;
  /** Keeps its identity, as each of its apps does, while the device reports no change. */
  catalog: AppCatalog;
  isVisibilityLimited: boolean;
  /** Scans every package. Never rejects. */
  refreshApps(): Promise<void>;
  /** Queries one package. Never rejects. */
  refreshPackage(packageName: string): Promise<void>;
  /** Sorts the catalog in the order of `locale`. */
  setLocale(locale: string): void;
}

export type AppStore = ReturnType<typeof createAppStore>;

// No package name contains this character.
const FULL_SCAN_KEY = '*';

export function createAppStore(packageGateway: PackageGateway, showNotice: ShowNotice) {
  const mutex = new Mutex();
  const waitingQueries = new Map<string, Promise<void>>();
  let collator = new Intl.Collator();

  /**
   * Queries run in request order, so an older result never replaces a newer one. A query that has
   * not started yet also serves later requests with the same `key`.
   */
  function enqueueQuery(key: string, runQuery: () => Promise<void>): Promise<void> {
    const query =
      waitingQueries.get(key) ??
      mutex.runExclusive(() => {
        waitingQueries.delete(key);
        return runQuery();
      });
    waitingQueries.set(key, query);
    return query;
  }

  return createStore<AppState>()((set, get) => {
    async function loadCatalogApps(apps: InstalledApp[]): Promise<CatalogApp[]> {
      const specialAccessByPackageName = await packageGateway.getSpecialAccess(apps);
      const { appsByPackageName } = get().catalog;
      return apps.map((app) => {
        const specialAccess = specialAccessByPackageName.get(app.packageName) ?? {};
        const knownApp = appsByPackageName.get(app.packageName);
        const isUnchanged =
          knownApp && isDeepEqual(knownApp, { ...knownApp, ...app, specialAccess });
        return isUnchanged ? knownApp : createCatalogApp(app, specialAccess);
      });
    }

    function getUpdatedCatalog(apps: CatalogApp[]): AppCatalog {
      const { catalog } = get();
      const isUnchanged =
        apps.length === catalog.apps.length &&
        apps.every((app) => catalog.appsByPackageName.get(app.packageName) === app);
      return isUnchanged ? catalog : buildAppCatalog(apps, collator);
    }

    async function scanApps() {
      if (get().status === 'FAILED') set({ status: 'LOADING', errorCode: null });
      try {
        const { apps, isVisibilityLimited } = await packageGateway.listApps();
        const catalog = getUpdatedCatalog(await loadCatalogApps(apps));
        set({ status: 'READY', catalog, isVisibilityLimited });
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (get().status === 'READY') showNotice({ kind: 'ERROR', errorCode });
        else set({ status: 'FAILED', errorCode });
      }
    }

    async function queryPackage(packageName: string) {
      try {
        const app = await packageGateway.getApp(packageName);
        const queriedApps = app ? await loadCatalogApps([app]) : [];
        const otherApps = get().catalog.apps.filter((other) => other.packageName !== packageName);
        set({ catalog: getUpdatedCatalog([...otherApps, ...queriedApps]) });
      } catch (error) {
        const label = get().catalog.appsByPackageName.get(packageName)?.label ?? packageName;
        showNotice({ kind: 'ERROR', errorCode: getErrorCode(error), label });
      }
    }

    return {
      status: 'LOADING',
      errorCode: null,
      catalog: buildAppCatalog([], collator),
      isVisibilityLimited: false,
      refreshApps: () => enqueueQuery(FULL_SCAN_KEY, scanApps),
      refreshPackage: (packageName) => enqueueQuery(packageName, () => queryPackage(packageName)),
      setLocale(locale) {
        collator = new Intl.Collator(locale);
        set({ catalog: buildAppCatalog(get().catalog.apps, collator) });
      },
    };
  });
}
