import { Mutex } from 'async-mutex';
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

export function createAppStore(packageGateway: PackageGateway, showNotice: ShowNotice) {
  // Queries run in request order, so an older result never replaces a newer one.
  const mutex = new Mutex();
  let queuedScan: Promise<void> | null = null;
  let collator = new Intl.Collator();

  async function loadCatalogApps(apps: InstalledApp[]): Promise<CatalogApp[]> {
    const specialAccess = await packageGateway.getSpecialAccess(apps);
    return apps.map((app) => createCatalogApp(app, specialAccess.get(app.packageName) ?? {}));
  }

  return createStore<AppState>()((set, get) => {
    async function scanApps() {
      queuedScan = null;
      if (get().status === 'FAILED') set({ status: 'LOADING', errorCode: null });
      try {
        const { apps, isVisibilityLimited } = await packageGateway.listApps();
        const catalogApps = await loadCatalogApps(apps);
        set({
          status: 'READY',
          catalog: buildAppCatalog(catalogApps, collator),
          isVisibilityLimited,
        });
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (get().status === 'READY') showNotice({ kind: 'ERROR', errorCode });
        else set({ status: 'FAILED', errorCode });
      }
    }

    async function queryPackage(packageName: string) {
      try {
        const app = await packageGateway.getApp(packageName);
        const changedApps = app ? await loadCatalogApps([app]) : [];
        const otherApps = get().catalog.apps.filter((other) => other.packageName !== packageName);
        set({ catalog: buildAppCatalog([...otherApps, ...changedApps], collator) });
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
      // A scan that has not started yet also serves later requests.
      refreshApps: () => (queuedScan ??= mutex.runExclusive(scanApps)),
      refreshPackage: (packageName) => mutex.runExclusive(() => queryPackage(packageName)),
      setLocale(locale) {
        collator = new Intl.Collator(locale);
        set({ catalog: buildAppCatalog(get().catalog.apps, collator) });
      },
    };
  });
}
