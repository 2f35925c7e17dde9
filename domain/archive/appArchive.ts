import * as v from 'valibot';

import { AppError } from '@/domain/appError';
import { getSplitAbi } from '@/domain/backup/splitNames';
import type { ZipEntryInfo } from '@/types/gateway';

import { assertEntryCount, getEntryFileName, hasAndroidManifest } from './entryNames';

const METADATA_FILE_NAMES = ['manifest.json', 'info.json', 'meta.sai_v2.json', 'meta.sai_v1.json'];

const sdkVersionSchema = v.optional(v.pipe(v.union([v.number(), v.string()]), v.transform(Number)));
const metadataSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    min_sdk: sdkVersionSchema,
    min_sdk_version: sdkVersionSchema,
    min_api: sdkVersionSchema,
  }),
);

/** An `.apks`, `.xapk` or `.apkm` file, or any other ZIP archive with the APKs of one app. */
export interface AppArchive {
  apkEntries: ZipEntryInfo[];
  metadataEntries: ZipEntryInfo[];
  hasGameData: boolean;
}

function assertSupportedLayout(entries: ZipEntryInfo[]): void {
  if (hasAndroidManifest(entries)) {
    throw new AppError('IMPORT_NO_BASE_APK', 'The file is a split APK or an unparsable base APK.');
  }
  const fileNames = new Set(entries.map(getEntryFileName));
  if (fileNames.has('bundleconfig.pb')) {
    throw new AppError('IMPORT_APP_BUNDLE', 'The archive has a BundleConfig.pb entry.');
  }
  if (fileNames.has('toc.pb')) {
    throw new AppError('IMPORT_BUNDLETOOL_ARCHIVE', 'The archive has a toc.pb entry.');
  }
  assertEntryCount(entries.length);
}

/** Without a split for any of `supportedAbis` all are kept, and the restore warns about them. */
function omitOtherAbis(apkEntries: ZipEntryInfo[], supportedAbis: string[]): ZipEntryInfo[] {
  const abis = apkEntries.map((entry) => getSplitAbi(getEntryFileName(entry)));
  const preferredAbi = supportedAbis.find((abi) => abis.includes(abi));
  if (!preferredAbi) return apkEntries;
  return apkEntries.filter((_entry, index) => (abis[index] ?? preferredAbi) === preferredAbi);
}

/** Selects the entries to import from a file that is not a base APK. Throws the refusal. */
export function inspectAppArchive(entries: ZipEntryInfo[], supportedAbis: string[]): AppArchive {
  assertSupportedLayout(entries);
  const apkEntries = entries.filter((entry) => getEntryFileName(entry).endsWith('.apk'));
  if (apkEntries.length === 0) {
    throw new AppError('IMPORT_NO_BASE_APK', 'The archive has no APK entry.');
  }
  // Entries are read by name, so only the first of two equal names could be extracted.
  if (new Set(apkEntries.map((entry) => entry.name)).size < apkEntries.length) {
    throw new AppError('ZIP_ENTRY_CORRUPT', 'The archive has two APK entries with one name.');
  }
  return {
    apkEntries: omitOtherAbis(apkEntries, supportedAbis),
    metadataEntries: entries.filter((entry) =>
      METADATA_FILE_NAMES.includes(getEntryFileName(entry)),
    ),
    hasGameData: entries.some((entry) => getEntryFileName(entry).endsWith('.obb')),
  };
}

/** Null when `metadataText` is malformed or declares none. */
export function parseMinSdkVersion(metadataText: string): number | null {
  const result = v.safeParse(metadataSchema, metadataText);
  if (!result.success) return null;
  return result.output.min_sdk ?? result.output.min_sdk_version ?? result.output.min_api ?? null;
}
