import { AppError } from '@/domain/appError';
import type { InstalledApp } from '@/types/app';
import type { AppApkFiles, PackageGateway } from '@/types/gateway';

/** An app and its APK files at one moment. */
export interface AppSnapshot {
  app: InstalledApp;
  apkFiles: AppApkFiles;
}

function createAppChangedError(packageName: string): AppError {
  return new AppError('APP_CHANGED', `Package ${packageName} was updated during the operation.`);
}

/** Queries the device, because the catalog can be older than the last update. */
export async function loadAppSnapshot(
  packageGateway: PackageGateway,
  packageName: string,
): Promise<AppSnapshot> {
  const app = await packageGateway.getApp(packageName);
  if (!app) throw new AppError('PACKAGE_NOT_FOUND', `Package ${packageName} is not installed.`);
  const apkFiles = await packageGateway.getAppApkFiles(packageName);
  if (apkFiles.versionCode !== app.versionCode) throw createAppChangedError(packageName);
  return { app, apkFiles };
}

function getRevision({ base, splits, versionCode, updatedAt }: AppApkFiles): string {
  return [versionCode, updatedAt, base.path, ...splits.map((split) => split.path)].join('\n');
}

/** Rejects with APP_CHANGED or PACKAGE_NOT_FOUND. */
export async function assertAppUnchanged(
  packageGateway: PackageGateway,
  { app, apkFiles }: AppSnapshot,
): Promise<void> {
  const currentApkFiles = await packageGateway.getAppApkFiles(app.packageName);
  if (getRevision(currentApkFiles) !== getRevision(apkFiles)) {
    throw createAppChangedError(app.packageName);
  }
}

/**
 * Runs `readApkFiles` and confirms that the app did not change meanwhile. An update removes the
 * old paths, so APP_CHANGED also replaces the error of a failed read.
 */
export async function readUnchangedApp<Result>(
  packageGateway: PackageGateway,
  snapshot: AppSnapshot,
  readApkFiles: () => Promise<Result>,
): Promise<Result> {
  try {
    return await readApkFiles();
  } finally {
    await assertAppUnchanged(packageGateway, snapshot);
  }
}
