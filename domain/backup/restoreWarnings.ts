import type { ApkInfo, AppApkFiles, DeviceInfo } from '@/types/gateway';
import type { RestoreWarning } from '@/types/prompt';

import { getDeviceRequirements, getIncompatibilities } from './compatibility';
import { haveConflictingSigners } from './records';
import { getRequiredSpaceBytes } from './space';

export interface RestoreFacts {
  apkInfo: ApkInfo;
  splitFileNames: string[];
  isBaseOnly: boolean;
  sizeBytes: number;
  /** Null when the app is not installed, or is uninstalled before the restore. */
  installedApp: Pick<AppApkFiles, 'versionCode' | 'signerDigests'> | null;
  freeSpaceBytes: number;
}

export function getRestoreWarnings(facts: RestoreFacts, deviceInfo: DeviceInfo): RestoreWarning[] {
  const { apkInfo, installedApp, splitFileNames } = facts;
  const warnings: RestoreWarning[] = [];
  if (haveConflictingSigners(apkInfo.signerDigests, installedApp?.signerDigests ?? [])) {
    warnings.push('INSTALL_CONFLICT');
  }
  if (installedApp && apkInfo.versionCode < installedApp.versionCode) {
    warnings.push('INSTALL_DOWNGRADE');
  }
  warnings.push(
    ...getIncompatibilities(getDeviceRequirements(apkInfo, splitFileNames), deviceInfo),
  );
  if (facts.isBaseOnly || (apkInfo.requiresSplits && splitFileNames.length === 0)) {
    warnings.push('INSTALL_MISSING_SPLITS');
  }
  if (facts.freeSpaceBytes < getRequiredSpaceBytes(facts.sizeBytes)) warnings.push('STORAGE_FULL');
  return warnings;
}
