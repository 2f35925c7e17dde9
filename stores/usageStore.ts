import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/appError';
import type { AppUsage } from '@/types/app';
import type { PackageGateway } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';

export interface UsageReport {
  usageByPackageName: Map<string, AppUsage>;
  measuredAtMs: number;
}

interface UsageState {
  /** Null until usage has been read, and after a failure. */
  report: UsageReport | null;
  /** Requires usage access. Never rejects. */
  refreshUsage(packageNames: string[]): Promise<void>;
}

export type UsageStore = ReturnType<typeof createUsageStore>;

export function createUsageStore(packageGateway: PackageGateway, showNotice: ShowNotice) {
  let latestRequestId = 0;
  return createStore<UsageState>()((set) => ({
    report: null,
    async refreshUsage(packageNames) {
      const requestId = ++latestRequestId;
      try {
        const usageByPackageName = await packageGateway.getUsageStats(packageNames);
        if (requestId === latestRequestId)
          set({ report: { usageByPackageName, measuredAtMs: Date.now() } });
      } catch (error) {
        if (requestId !== latestRequestId) return;
        set({ report: null });
        showNotice({ kind: 'ERROR', errorCode: getErrorCode(error) });
      }
    },
  }));
}
