import { MAX_METADATA_BYTES } from '@/config/limits';
import { getErrorCode } from '@/domain/appError';
import { listManifestApks, parseManifest, type BackupManifest } from '@/domain/backup/manifest';
import type { ApkPaths } from '@/domain/backup/paths';
import type { FileDigest, PackageGateway, ProgressListener } from '@/types/gateway';

/** Whether `error` concerns the whole volume, and so says nothing about one backup. */
export function isVolumeError(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return errorCode === 'STORAGE_DENIED' || errorCode === 'STORAGE_UNAVAILABLE';
}

/** Null when the manifest is missing, oversized or not trusted. */
export async function readManifest(
  packageGateway: PackageGateway,
  manifestPath: string,
): Promise<BackupManifest | null> {
  try {
    return parseManifest(await packageGateway.readTextFile(manifestPath, MAX_METADATA_BYTES));
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'FILE_MISSING' || errorCode === 'SIZE_LIMIT_EXCEEDED') return null;
    throw error;
  }
}

/** False when the file is missing or differs from `expectedDigest`. */
export async function matchesDigest(
  packageGateway: PackageGateway,
  path: string,
  expectedDigest: FileDigest,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const fileInfo = await packageGateway.getFileInfo(path);
  if (fileInfo?.sizeBytes !== expectedDigest.sizeBytes) return false;
  return (await packageGateway.hashFile(path, onProgress)).sha256 === expectedDigest.sha256;
}

/** Whether every APK has its checksum, and the base APK is the app that `manifest` describes. */
export async function matchesManifest(
  packageGateway: PackageGateway,
  paths: ApkPaths,
  manifest: BackupManifest,
  onProgress?: ProgressListener,
): Promise<boolean> {
  let hashedBytes = 0;
  for (const apk of listManifestApks(manifest, paths)) {
    const reportBytes = (completedBytes: number) => onProgress?.(hashedBytes + completedBytes);
    if (!(await matchesDigest(packageGateway, apk.path, apk, reportBytes))) return false;
    hashedBytes += apk.sizeBytes;
  }
  // Null is not a mismatch: Android cannot parse an APK whose minimum SDK is above its own.
  const apkInfo = await packageGateway.readApkInfo(paths.basePath, { includesSigners: false });
  return (
    apkInfo === null ||
    (apkInfo.packageName === manifest.packageName && apkInfo.versionCode === manifest.versionCode)
  );
}
