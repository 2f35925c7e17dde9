import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/appError';
import type { AccessStatus, PackageGateway } from '@/types/gateway';
import type { ShowNotice } from '@/types/notice';

interface AccessState {
  /** Null until the first query has succeeded. */
  status: AccessStatus | null;
  /** Never rejects. */
  refreshAccess(): Promise<void>;
}

export type AccessStore = ReturnType<typeof createAccessStore>;

export function createAccessStore(packageGateway: PackageGateway, showNotice: ShowNotice) {
  let latestRequestId = 0;
  return createStore<AccessState>()((set) => ({
    status: null,
    async refreshAccess() {
      const requestId = ++latestRequestId;
      try {
        const status = await packageGateway.getAccessStatus();
        if (requestId === latestRequestId) set({ status });
      } catch (error) {
        showNotice({ kind: 'ERROR', errorCode: getErrorCode(error) });
      }
    },
  }));
}
