export const STAGING_DIRECTORY_NAME = '.staging';

const GENERATED_STEM_PATTERN = /^\w+(\.\w+)+_\d+(~\d+)?$/;
const COLLISION_SUFFIX_PATTERN = /~\d+$/;

export interface ApkPaths {
  basePath: string;
  splitsDirectory: string;
}

export interface BackupPaths extends ApkPaths {
  manifestPath: string;
}

export interface StagingPaths extends ApkPaths {
  directory: string;
}

/** Shared storage ignores letter case, so stems are compared by this key. */
export function getStemKey(stem: string): string {
  return stem.toLowerCase();
}

/** `ordinal` counts from 1. Later ordinals resolve name collisions. */
export function createStem(packageName: string, versionCode: number, ordinal: number): string {
  const stem = `${packageName}_${versionCode}`;
  return ordinal === 1 ? stem : `${stem}~${ordinal}`;
}

/** Whether `createStem` returns `stem` for some ordinal, ignoring case. */
export function isStemOfVersion(stem: string, packageName: string, versionCode: number): boolean {
  const firstStem = stem.replace(COLLISION_SUFFIX_PATTERN, '');
  return getStemKey(firstStem) === getStemKey(createStem(packageName, versionCode, 1));
}

export function isGeneratedStem(stem: string): boolean {
  return GENERATED_STEM_PATTERN.test(stem);
}

/** The stem under which a staging directory that cannot be completed is listed. */
export function getStagingStem(stagingId: string): string {
  return `${STAGING_DIRECTORY_NAME}/${stagingId}`;
}

export function isStagingStem(stem: string): boolean {
  return stem.startsWith(`${STAGING_DIRECTORY_NAME}/`);
}

export function getBackupPaths(backupDirectory: string, stem: string): BackupPaths {
  const prefix = `${backupDirectory}/${stem}`;
  return {
    basePath: `${prefix}.apk`,
    splitsDirectory: `${prefix}.splits`,
    manifestPath: `${prefix}.json`,
  };
}

/** Staged APKs have fixed names, because an import learns its stem from the staged base APK. */
export function getStagingPaths(backupDirectory: string, stagingId: string): StagingPaths {
  const directory = `${backupDirectory}/${getStagingStem(stagingId)}`;
  return { directory, basePath: `${directory}/base.apk`, splitsDirectory: `${directory}/splits` };
}

export function getStagedManifestPath(staging: StagingPaths, stem: string): string {
  return `${staging.directory}/${stem}.json`;
}

export function getSplitPath(paths: ApkPaths, fileName: string): string {
  return `${paths.splitsDirectory}/${fileName}`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
