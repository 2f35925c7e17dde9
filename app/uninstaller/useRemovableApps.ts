import { useEffect } from 'react';
import { useStore } from 'zustand';

import { canUninstallApp, getPackageName } from '@/domain/apps/appFacts';
import { addUsage, type AppWithUsage } from '@/domain/apps/usage';
import { useAccessStore, useAppStore, useStores } from '@/providers/StoresProvider';

interface RemovableApps {
  apps: AppWithUsage[];
  /** Null without usage access, and until usage has been read. */
  usageMeasuredAtMs: number | null;
  includesAppData: boolean;
}

export function useRemovableApps(): RemovableApps {
  const { deviceInfo, usageStore, jobStore } = useStores();
  const userApps = useAppStore((state) => state.catalog.userApps);
  const hasUsageAccess = useAccessStore((state) => state.status?.hasUsageAccess === true);
  const isJobRunning = useStore(jobStore, (state) => state.job?.state === 'RUNNING');
  const report = useStore(usageStore, (state) => state.report);

  // Measuring takes seconds, so it waits for the end of a job that removes app after app.
  useEffect(() => {
    if (hasUsageAccess && !isJobRunning)
      void usageStore.getState().refreshUsage(userApps.map(getPackageName));
  }, [hasUsageAccess, isJobRunning, usageStore, userApps]);

  const apps = userApps.filter((app) => canUninstallApp(app, deviceInfo.ownPackageName));
  if (!hasUsageAccess || !report) return { apps, usageMeasuredAtMs: null, includesAppData: false };
  return {
    apps: addUsage(apps, report.usageByPackageName),
    usageMeasuredAtMs: report.measuredAtMs,
    // Android reports data sizes from API 26.
    includesAppData: [...report.usageByPackageName.values()].some(
      (usage) => usage.dataBytes !== null,
    ),
  };
}
