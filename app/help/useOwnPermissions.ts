import type { OwnPermissionGroup } from '@/config/ownPermissions';
import { useAccessStore, useAppStore, useStores } from '@/providers/StoresProvider';

export interface OwnPermissionStatus {
  /** Null until the device has reported it. */
  state: 'GRANTED' | 'DENIED' | 'AUTOMATIC' | null;
  /** Defined only while `state` is DENIED. */
  requestAccess?(): Promise<void>;
}

export function useOwnPermissions(): Record<OwnPermissionGroup['id'], OwnPermissionStatus> {
  const { deviceActions } = useStores();
  const access = useAccessStore((state) => state.status);
  const canSeeAllApps = useAppStore((state) =>
    state.status === 'READY' ? !state.isVisibilityLimited : undefined,
  );
  return {
    APP_LIST: getStatus(canSeeAllApps, deviceActions.requestVisibilityAccess),
    STORAGE: getStatus(access?.hasStorageAccess, deviceActions.requestStorageAccess),
    INSTALL: getStatus(access?.canInstallPackages, () =>
      deviceActions.openSettingsPage({ kind: 'UNKNOWN_SOURCES' }),
    ),
    UNINSTALL: { state: 'AUTOMATIC' },
    USAGE: getStatus(access?.hasUsageAccess, () =>
      deviceActions.openSettingsPage({ kind: 'USAGE_ACCESS' }),
    ),
  };
}

function getStatus(
  isGranted: boolean | undefined,
  requestAccess: () => Promise<void>,
): OwnPermissionStatus {
  if (isGranted === undefined) return { state: null };
  return isGranted ? { state: 'GRANTED' } : { state: 'DENIED', requestAccess };
}
