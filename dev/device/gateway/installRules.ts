import { AppError } from '@/domain/appError';
import { getInstallErrorCode, INSTALL_STATUS } from '@/domain/gateway/installErrors';
import { sumBy } from '@/utils/sumBy';

import type { CallContext } from './callContext';
import { type ApkSet, getNativeAbis } from '../apkContent';
import type { FileContent } from '../fileContent';
import { getSplitType } from '../splitNames';

export function createInstallError(status: keyof typeof INSTALL_STATUS, message: string): AppError {
  return new AppError(getInstallErrorCode(INSTALL_STATUS[status], message), message);
}

function getMinimumTargetSdkVersion(sdkVersion: number): number {
  if (sdkVersion >= 35) return 24;
  return sdkVersion === 34 ? 23 : 0;
}

export function getApkSetSizeBytes({ base, splits }: ApkSet): number {
  return sumBy([base, ...splits], (apk) => apk.sizeBytes);
}

/** The checks that Android makes on a session's files before it asks the user. */
export function parseApkSet(contents: FileContent[]): ApkSet {
  const [base, ...otherBases] = contents.filter((content) => content.kind === 'BASE_APK');
  const splits = contents.filter((content) => content.kind === 'SPLIT_APK');
  if (!base || otherBases.length > 0 || splits.length !== contents.length - 1) {
    throw createInstallError('INVALID', 'INSTALL_PARSE_FAILED_NOT_APK');
  }
  const { manifest } = base;
  const hasForeignSplit = splits.some(
    (split) =>
      split.packageName !== manifest.packageName ||
      split.versionCode !== manifest.versionCode ||
      split.signer !== manifest.signer,
  );
  if (hasForeignSplit || new Set(splits.map((split) => split.splitName)).size < splits.length) {
    throw createInstallError('INVALID', 'INSTALL_FAILED_INVALID_APK: inconsistent splits');
  }
  const splitTypes = splits.map((split) => getSplitType(split.splitName));
  if (!manifest.requiredSplitTypes.every((type) => splitTypes.includes(type))) {
    throw createInstallError('INCOMPATIBLE', 'INSTALL_FAILED_MISSING_SPLIT');
  }
  return { base, splits };
}

/** The checks that Android makes after the user confirms. */
export function assertInstallable({ settings, packages }: CallContext, apkSet: ApkSet): void {
  const { manifest } = apkSet.base;
  const abis = [apkSet.base, ...apkSet.splits].flatMap(getNativeAbis);
  const existingApp = packages.getConflictCandidate(manifest.packageName);
  if (settings.blocksInstallsByPolicy) {
    throw createInstallError('BLOCKED', 'INSTALL_FAILED_USER_RESTRICTED');
  }
  if (manifest.minSdkVersion > settings.sdkVersion) {
    throw createInstallError('INCOMPATIBLE', 'INSTALL_FAILED_OLDER_SDK');
  }
  if (manifest.targetSdkVersion < getMinimumTargetSdkVersion(settings.sdkVersion)) {
    throw createInstallError('INCOMPATIBLE', 'INSTALL_FAILED_DEPRECATED_SDK_VERSION');
  }
  if (abis.length > 0 && !abis.some((abi) => settings.supportedAbis.includes(abi))) {
    throw createInstallError('INCOMPATIBLE', 'INSTALL_FAILED_NO_MATCHING_ABIS');
  }
  if (existingApp && existingApp.versionCode > manifest.versionCode) {
    throw createInstallError('INVALID', 'INSTALL_FAILED_VERSION_DOWNGRADE');
  }
  if (existingApp && existingApp.signer !== manifest.signer) {
    throw createInstallError('CONFLICT', 'INSTALL_FAILED_UPDATE_INCOMPATIBLE');
  }
  if (getApkSetSizeBytes(apkSet) > settings.freeSpaceBytes) {
    throw createInstallError('STORAGE', 'INSTALL_FAILED_INSUFFICIENT_STORAGE');
  }
}
