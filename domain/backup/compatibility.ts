import type { DeviceRequirements, Incompatibility } from '@/types/backup';
import type { DeviceInfo } from '@/types/gateway';

import { getSplitAbi } from './splitNames';

export type DeviceCapabilities = Pick<DeviceInfo, 'sdkVersion' | 'supportedAbis'>;

/** The requirements of a base APK together with its splits. */
export function getDeviceRequirements(
  { minSdkVersion, targetSdkVersion, nativeAbis }: DeviceRequirements,
  splitFileNames: string[],
): DeviceRequirements {
  const splitAbis = splitFileNames.flatMap((name) => getSplitAbi(name) ?? []);
  return {
    minSdkVersion,
    targetSdkVersion,
    nativeAbis: [...new Set([...nativeAbis, ...splitAbis])],
  };
}

/** Android 14 (API 34) refuses targets below API 23, and later releases those below API 24. */
export function isTargetSdkTooOld(targetSdkVersion: number, deviceSdkVersion: number): boolean {
  if (deviceSdkVersion < 34) return false;
  return targetSdkVersion < (deviceSdkVersion === 34 ? 23 : 24);
}

export function getIncompatibilities(
  { minSdkVersion, targetSdkVersion, nativeAbis }: DeviceRequirements,
  { sdkVersion, supportedAbis }: DeviceCapabilities,
): Incompatibility[] {
  const incompatibilities: Incompatibility[] = [];
  if (isTargetSdkTooOld(targetSdkVersion, sdkVersion)) {
    incompatibilities.push('INSTALL_TARGET_SDK_TOO_OLD');
  }
  if (minSdkVersion > sdkVersion) incompatibilities.push('INSTALL_MIN_SDK_TOO_NEW');
  if (nativeAbis.length > 0 && !nativeAbis.some((abi) => supportedAbis.includes(abi))) {
    incompatibilities.push('INSTALL_ABI_MISMATCH');
  }
  return incompatibilities;
}
