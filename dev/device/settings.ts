import type { AccessStatus, DevicePermissionText } from '@/types/gateway';

export const DEFAULT_FREE_SPACE_BYTES = 41_300_000_000;

export interface DeviceSettings extends AccessStatus {
  freeSpaceBytes: number;
  isVisibilityLimited: boolean;
  /** Delay of each call and of each chunk of a copy. At 0 the device uses no timers. */
  latencyMs: number;
  sdkVersion: number;
  supportedAbis: string[];
  /** The device's own text for a permission, by permission name. */
  permissionTexts: Record<string, DevicePermissionText>;
  /** The ROM rejects installer sessions. The intent-based installer still works. */
  rejectsInstallSessions: boolean;
  /** A device policy blocks every install although installs are allowed. */
  blocksInstallsByPolicy: boolean;
  /** A dismissed installer sends no status, so `installApk` waits for `cancelInstall`. */
  omitsStatusOnDismiss: boolean;
  /** A confirmed uninstall prompt reports the opposite of what happens to the package. */
  uninstallerBehavior: 'STANDARD' | 'REPORTS_SUCCESS_AND_KEEPS' | 'REPORTS_CANCEL_AND_REMOVES';
}

export function resolveSettings(settings: Partial<DeviceSettings>): DeviceSettings {
  return {
    hasStorageAccess: settings.hasStorageAccess ?? true,
    canInstallPackages: settings.canInstallPackages ?? true,
    hasUsageAccess: settings.hasUsageAccess ?? true,
    freeSpaceBytes: settings.freeSpaceBytes ?? DEFAULT_FREE_SPACE_BYTES,
    isVisibilityLimited: settings.isVisibilityLimited ?? false,
    latencyMs: settings.latencyMs ?? 0,
    sdkVersion: settings.sdkVersion ?? 35,
    supportedAbis: settings.supportedAbis ?? ['arm64-v8a', 'armeabi-v7a'],
    permissionTexts: settings.permissionTexts ?? {},
    rejectsInstallSessions: settings.rejectsInstallSessions ?? false,
    blocksInstallsByPolicy: settings.blocksInstallsByPolicy ?? false,
    omitsStatusOnDismiss: settings.omitsStatusOnDismiss ?? false,
    uninstallerBehavior: settings.uninstallerBehavior ?? 'STANDARD',
  };
}

/** A negative `sizeBytes` returns space. */
export function consumeSpace(settings: DeviceSettings, sizeBytes: number): void {
  settings.freeSpaceBytes = Math.max(0, settings.freeSpaceBytes - sizeBytes);
}
