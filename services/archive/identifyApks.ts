import { AppError, getErrorCode } from '@/domain/appError';
import { hasAndroidManifest } from '@/domain/archive/entryNames';
import { haveSameDigests, type BackupManifest } from '@/domain/backup/manifest';
import type { ApkInfo, FileDigest } from '@/types/gateway';

import type { JobContext } from '../jobContext';
import { listEntries } from './readArchive';

export interface ExtractedApk extends FileDigest {
  /** The entry name, which never becomes a path. */
  name: string;
  path: string;
}

export interface IdentifiedApks {
  base: ExtractedApk;
  splits: ExtractedApk[];
  apkInfo: Omit<ApkInfo, 'requestedPermissions'>;
}

async function assertIsApk(context: JobContext, { name, path }: ExtractedApk): Promise<void> {
  const entries = await listEntries(context, path).catch((error: unknown) => {
    if (getErrorCode(error).startsWith('ZIP_')) return [];
    throw error;
  });
  if (!hasAndroidManifest(entries)) {
    throw new AppError('ZIP_ENTRY_CORRUPT', `Entry ${name} is not an APK.`);
  }
}

/** Reading the signers makes Android verify the signature, which a damaged APK fails. */
function readSignedApkInfo({ packageGateway }: JobContext, base: ExtractedApk) {
  return packageGateway.readApkInfo(base.path, { includesSigners: true });
}

function createUnreadableError(base: ExtractedApk): AppError {
  return new AppError('APK_UNREADABLE', `Android cannot verify base APK ${base.name}.`);
}

/** Finds the base APK by content: it is the only one that Android parses on its own. */
export async function identifyApks(
  context: JobContext,
  apks: ExtractedApk[],
  declaredMinSdkVersion: number | null,
): Promise<IdentifiedApks> {
  const bases: ExtractedApk[] = [];
  for (const apk of apks) {
    if (await context.packageGateway.readApkInfo(apk.path, { includesSigners: false })) {
      bases.push(apk);
    }
  }
  const [base] = bases;
  if (!base) {
    const needsNewerAndroid = (declaredMinSdkVersion ?? 0) > context.deviceInfo.sdkVersion;
    const errorCode = needsNewerAndroid ? 'INSTALL_MIN_SDK_TOO_NEW' : 'IMPORT_NO_BASE_APK';
    throw new AppError(errorCode, `None of ${apks.length} APKs is a parsable base APK.`);
  }
  if (bases.length > 1) {
    throw new AppError('IMPORT_MULTIPLE_BASE_APKS', `Found ${bases.length} base APKs.`);
  }

  // Android refuses a session that holds one split twice.
  const splitsByDigest = new Map(
    apks.filter((apk) => apk !== base).map((apk) => [apk.sha256, apk]),
  );
  const splits = [...splitsByDigest.values()];
  for (const split of splits) await assertIsApk(context, split);
  const apkInfo = await readSignedApkInfo(context, base);
  if (!apkInfo) throw createUnreadableError(base);
  return { base, splits, apkInfo };
}

/** Checks `apks`, which start with the base APK, against the checksums and app of `manifest`. */
export async function matchApksToManifest(
  context: JobContext,
  [base, ...splits]: ExtractedApk[],
  manifest: BackupManifest,
): Promise<IdentifiedApks> {
  const createDamagedError = () =>
    new AppError(
      'BACKUP_DAMAGED',
      `The APKs do not match the manifest of ${manifest.packageName}.`,
    );
  if (base?.sha256 !== manifest.base.sha256 || !haveSameDigests(splits, manifest.splits)) {
    throw createDamagedError();
  }

  const apkInfo = await readSignedApkInfo(context, base);
  if (!apkInfo) {
    // Android cannot parse an APK whose minimum SDK is above its own, so only the manifest tells.
    if (manifest.minSdkVersion <= context.deviceInfo.sdkVersion) throw createUnreadableError(base);
    return { base, splits, apkInfo: { ...manifest, requiresSplits: manifest.isBaseOnly } };
  }
  if (
    apkInfo.packageName !== manifest.packageName ||
    apkInfo.versionCode !== manifest.versionCode
  ) {
    throw createDamagedError();
  }
  return { base, splits, apkInfo: { ...apkInfo, label: manifest.label } };
}
