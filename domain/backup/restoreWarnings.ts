import type { ApkInfo, AppApkFiles, DeviceInfo } from '@/types/gateway';
import type { RestoreWarning } from '@/types/prompt';

import { haveConflictingSigners } from './records';
import { getRequiredSpaceBytes } from './space';
import { getSplitAbi } from './splitNames';

export interface RestoreFacts {
  apkInfo: ApkInfo;
  splitFileNames: string[];
  isBaseOnly: boolean;
  sizeBytes: number;
  /** Null when the app is not installed, or is uninstalled before the restore. */
  installedApp: Pick<AppApkFiles, 'versionCode' | 'signerDigests'> | null;
  freeSpaceBytes: number;
}

/** Android 14 (API 34) refuses targets below API 23, and later releases those below API 24. */
export function isTargetSdkTooOld(targetSdkVersion: number, deviceSdkVersion: number): boolean {
  if (deviceSdkVersion < 34) return false;
  return targetSdkVersion < (deviceSdkVersion === 34 ? 23 : 24);
}

function hasAbiMismatch({ apkInfo, splitFileNames }: RestoreFacts, supportedAbis: string[]) {
  const abis = [
    ...apkInfo.nativeAbis,
    ...splitFileNames.flatMap((name) => getSplitAbi(name) ?? []),
  ];
  return abis.length > 0 && !abis.some((abi) => supportedAbis.includes(abi));
}

export function getRestoreWarnings(facts: RestoreFacts, deviceInfo: DeviceInfo): RestoreWarning[] {
  const { apkInfo, installedApp } = facts;
  const conditions: [RestoreWarning, boolean][] = [
    [
      'INSTALL_CONFLICT',
      haveConflictingSigners(apkInfo.signerDigests, installedApp?.signerDigests ?? []),
    ],
    ['INSTALL_DOWNGRADE', installedApp !== null && apkInfo.versionCode < installedApp.versionCode],
    [
      'INSTALL_TARGET_SDK_TOO_OLD',
      isTargetSdkTooOld(apkInfo.targetSdkVersion, deviceInfo.sdkVersion),
    ],
    ['INSTALL_MIN_SDK_TOO_NEW', apkInfo.minSdkVersion > deviceInfo.sdkVersion],
    ['INSTALL_ABI_MISMATCH', hasAbiMismatch(facts, deviceInfo.supportedAbis)],
    [
      'INSTALL_MISSING_SPLITS',
      facts.isBaseOnly || (apkInfo.requiresSplits && facts.splitFileNames.length === 0),
    ],
    ['STORAGE_FULL', facts.freeSpaceBytes < getRequiredSpaceBytes(facts.sizeBytes)],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([warning]) => warning);
}
