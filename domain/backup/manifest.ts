import * as v from 'valibot';

import type { FileDigest } from '@/types/gateway';

import { getSplitPath, type ApkPaths } from './paths';
import { SPLIT_FILE_NAME_PATTERN } from './splitNames';

export const MANIFEST_FORMAT_VERSION = 1;

const integerSchema = v.pipe(v.number(), v.integer());
const digestEntries = {
  sizeBytes: v.pipe(integerSchema, v.minValue(1)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
};

const splitsSchema = v.pipe(
  v.array(
    v.object({ fileName: v.pipe(v.string(), v.regex(SPLIT_FILE_NAME_PATTERN)), ...digestEntries }),
  ),
  v.check(
    (splits) => new Set(splits.map((split) => split.fileName.toLowerCase())).size === splits.length,
  ),
);

const manifestSchema = v.object({
  formatVersion: v.literal(MANIFEST_FORMAT_VERSION),
  packageName: v.pipe(v.string(), v.regex(/^\w[\w.-]*$/)),
  label: v.string(),
  versionName: v.string(),
  versionCode: integerSchema,
  minSdkVersion: integerSchema,
  targetSdkVersion: integerSchema,
  nativeAbis: v.array(v.string()),
  signerDigests: v.array(v.string()),
  createdAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
  ),
  origin: v.picklist(['DEVICE', 'IMPORT']),
  sourceWasSystem: v.boolean(),
  isBaseOnly: v.boolean(),
  base: v.object(digestEntries),
  splits: splitsSchema,
});

const manifestTextSchema = v.pipe(v.string(), v.parseJson(), manifestSchema);

export type BackupManifest = v.InferOutput<typeof manifestSchema>;

/** The APKs of one backup. */
export type ApkDigests = Pick<BackupManifest, 'base' | 'splits'>;

export interface ManifestApk extends FileDigest {
  path: string;
}

/** Null for a manifest that is malformed, from another format version, or names a path. */
export function parseManifest(text: string): BackupManifest | null {
  const result = v.safeParse(manifestTextSchema, text);
  return result.success ? result.output : null;
}

/** Throws for a manifest that `parseManifest` would reject, so that none is ever committed. */
export function serializeManifest(manifest: BackupManifest): string {
  return `${JSON.stringify(v.parse(manifestSchema, manifest), null, 2)}\n`;
}

/** The base APK, then the splits. */
export function listManifestApks({ base, splits }: ApkDigests, paths: ApkPaths): ManifestApk[] {
  return [
    { ...base, path: paths.basePath },
    ...splits.map(({ fileName, ...digest }) => ({
      ...digest,
      path: getSplitPath(paths, fileName),
    })),
  ];
}

/** Whether both lists hold the same contents, in any order. */
export function haveSameDigests(first: FileDigest[], second: FileDigest[]): boolean {
  const joinDigests = (digests: FileDigest[]) =>
    digests
      .map((digest) => digest.sha256)
      .sort()
      .join();
  return joinDigests(first) === joinDigests(second);
}
